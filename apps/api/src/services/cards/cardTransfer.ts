import type { cardEndpoints, CardImages, ParsedEndpointInput } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../../db/store';
import { recordAuditEvent } from '../../models/auditEvents';
import { retainMedia } from '../../models/mediaObjects';
import { insertMemos, listVisibleMemos, setMemoPrivacy } from '../../models/memos';
import { buildCard, listImagePaths, type StoredCard } from '../../models/storedCard';
import { requireAccess } from '../accessPolicy';
import type { ServiceContext } from '../context';
import { readMedia } from '../media';
import { getAccessibleCard, resolveBookId } from './cardAccess';
import { stageCardImage } from './cardImages';
import { applyCardEvent, requireRecognizedCard } from './cardStatus';
import { insertCard, saveCard } from './cardWrites';

type TransferRequest = ParsedEndpointInput<typeof cardEndpoints.transferCards>['body'];

interface Transfer {
  userId: string;
  bookId: string;
  includeMemos: boolean;
}

/** Moves a locked card. Memos that do not go along stay on it, visible to the mover alone. */
export async function moveCard(
  transaction: ServiceContext,
  card: StoredCard,
  { userId, bookId, includeMemos }: Transfer,
): Promise<StoredCard> {
  if (bookId === card.bookId) return card;
  await requireAccess(transaction, userId, { type: 'card', action: 'remove', card });
  const isPersonalBook = bookId === userId;
  await setMemoPrivacy(transaction, card.id, userId, !isPersonalBook && !includeMemos);
  await recordAuditEvent(transaction, { action: 'card.moved', actorId: userId, subjectId: card.id, bookId });
  return saveCard(transaction, card, {
    ...card,
    bookId,
    ownerId: isPersonalBook ? userId : card.ownerId,
    duplicateOfId: null,
  });
}

/** Returns an unsaved copy whose images are staged objects of its own, so that each card can be purged alone. */
async function stageCopy(
  context: ServiceContext,
  source: StoredCard,
  { userId, bookId }: Transfer,
): Promise<StoredCard> {
  const id = randomUUID();
  const copiedPaths = new Map<string, string>();
  for (const path of listImagePaths(source.images))
    copiedPaths.set(path, await stageCardImage(context, id, await readMedia(context, path)));
  const mapPath = (path: string): string => copiedPaths.get(path) ?? path;
  const { fields, fieldStates, unassignedText, history, status, failureReason, expectedSides } = structuredClone(
    applyCardEvent(source, { type: 'reviewEnded' }),
  );
  for (const { region } of Object.values(fieldStates)) if (region) region.imagePath = mapPath(region.imagePath);
  const images = Object.fromEntries(
    Object.entries(source.images).map(([key, path]) => [
      key,
      Array.isArray(path) ? path.map(mapPath) : path && mapPath(path),
    ]),
  ) as CardImages;
  const content = { fields, fieldStates, unassignedText, history, linkedFields: source.linkedFields };
  return buildCard(context.getNow(), {
    ...content,
    id,
    bookId,
    ownerId: userId,
    images,
    status,
    failureReason,
    expectedSides,
  });
}

async function insertCopy(
  transaction: ServiceContext,
  sourceId: string,
  copy: StoredCard,
  transfer: Transfer,
): Promise<StoredCard> {
  const card = await insertCard(transaction, copy);
  await retainMedia(transaction, listImagePaths(card.images));
  const memos = transfer.includeMemos ? await listVisibleMemos(transaction, [sourceId], transfer.userId) : [];
  await insertMemos(
    transaction,
    memos.map((memo) => ({ ...memo, id: randomUUID(), cardId: card.id, privateUserId: null })),
  );
  return card;
}

export async function transferCards(
  context: ServiceContext,
  userId: string,
  request: TransferRequest,
): Promise<StoredCard[]> {
  const transfer = {
    userId,
    bookId: await resolveBookId(context, userId, request.bookId),
    includeMemos: request.includeMemos,
  };
  const cardIds = [...new Set(request.cardIds)];
  const copies = new Map<string, StoredCard>();
  for (const cardId of request.mode === 'copy' ? cardIds : []) {
    const source = await getAccessibleCard(context, userId, cardId);
    requireRecognizedCard(source);
    copies.set(cardId, await stageCopy(context, source, transfer));
  }
  return runTransaction(context, async (transaction) => {
    const cards: StoredCard[] = [];
    for (const cardId of cardIds) {
      const source = await getAccessibleCard(transaction, userId, cardId);
      const copy = copies.get(cardId);
      cards.push(
        await (copy ? insertCopy(transaction, cardId, copy, transfer) : moveCard(transaction, source, transfer)),
      );
    }
    return cards;
  });
}
