import {
  applyFieldChanges,
  cardErrors,
  createCardContent,
  hasNameOrCompany,
  type cardEndpoints,
  type ParsedEndpointInput,
} from '@deckle/shared';
import { hasErrorCode, runTransaction } from '../../db/store';
import { ApiError, createFieldError } from '../../lib/apiError';
import { findCard } from '../../models/cards';
import { buildCard, type StoredCard } from '../../models/storedCard';
import { requireAccess } from '../accessPolicy';
import type { ServiceContext } from '../context';
import { resolveBookId } from './cardAccess';
import { insertCard } from './cardWrites';

type NewCard = ParsedEndpointInput<typeof cardEndpoints.createCard>['body'];

async function findRepeatedCard(
  context: ServiceContext,
  userId: string,
  cardId?: string,
): Promise<StoredCard | undefined> {
  const card = cardId ? await findCard(context, cardId) : undefined;
  if (!card) return undefined;
  if (card.ownerId !== userId) throw new ApiError(cardErrors.id_conflict);
  await requireAccess(context, userId, { type: 'card', action: 'trash', card });
  return card;
}

export async function createCard(context: ServiceContext, userId: string, request: NewCard): Promise<StoredCard> {
  const { id, imageSides } = request;
  const repeatedCard = await findRepeatedCard(context, userId, id);
  if (repeatedCard) return repeatedCard;
  const bookId = await resolveBookId(context, userId, request.bookId);
  const fields = applyFieldChanges({}, request.fields ?? {});
  if (!imageSides && !hasNameOrCompany(fields)) throw createFieldError('fullName', 'nameOrCompany');
  const card = buildCard(context.getNow(), {
    ...createCardContent(fields, 'user_edited'),
    id,
    bookId,
    ownerId: userId,
    ...(imageSides && { status: 'processing', expectedSides: imageSides }),
  });
  try {
    return await runTransaction(context, (transaction) => insertCard(transaction, card));
  } catch (error) {
    const concurrentCard = hasErrorCode(error, 'ER_DUP_ENTRY') && (await findRepeatedCard(context, userId, id));
    if (!concurrentCard) throw error;
    return concurrentCard;
  }
}
