import {
  applyCardEdit,
  hasNameOrCompany,
  type cardEndpoints,
  type CardEdit,
  type ParsedEndpointInput,
} from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { createFieldError } from '../../lib/apiError';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { getAccessibleCard, resolveBookId } from './cardAccess';
import { applyCardEvent } from './cardStatus';
import { moveCard } from './cardTransfer';
import { saveCard } from './cardWrites';

type CardUpdate = ParsedEndpointInput<typeof cardEndpoints.updateCard>['body'];

const MAX_APPLIED_EDIT_IDS = 20;

function applyUserEdit(card: StoredCard, edit: CardEdit): StoredCard {
  const editedCard = applyCardEvent(applyCardEdit(card, edit), { type: 'fieldsChanged' });
  const needsNameOrCompany = hasNameOrCompany(card.fields) || (edit.fields !== undefined && card.status === 'failed');
  if (needsNameOrCompany && !hasNameOrCompany(editedCard.fields)) throw createFieldError('fullName', 'nameOrCompany');
  return editedCard;
}

export function updateCard(
  context: ServiceContext,
  userId: string,
  cardId: string,
  update: CardUpdate,
): Promise<StoredCard> {
  return runTransaction(context, async (transaction) => {
    const card = await getAccessibleCard(transaction, userId, cardId);
    const { editId, includeMemos, duplicateOfId = card.duplicateOfId } = update;
    if (editId && card.appliedEditIds.includes(editId)) return card;
    const appliedEditIds = card.appliedEditIds.concat(editId ?? []).slice(-MAX_APPLIED_EDIT_IDS);
    const editedCard = await saveCard(transaction, card, {
      ...applyUserEdit(card, update),
      appliedEditIds,
      duplicateOfId,
    });
    if (update.bookId === undefined) return editedCard;
    const bookId = await resolveBookId(transaction, userId, update.bookId);
    return moveCard(transaction, editedCard, { userId, bookId, includeMemos });
  });
}
