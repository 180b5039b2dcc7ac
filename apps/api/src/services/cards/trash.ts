import { cardErrors, TRASH_RETENTION_DAYS, type Page, type PageQuery } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { decodeCursor, mergePages } from '../../lib/pagination';
import { addMilliseconds, DAY_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import { listReadableBooks } from '../../models/books';
import { deleteCardRows, listBookCards, lockCardIds } from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { discardMedia } from '../media';
import { getAccessibleCard } from './cardAccess';
import { applyCardEvent } from './cardStatus';
import { saveCard } from './cardWrites';

export const PURGE_BATCH_SIZE = 500;

function getPurgeCutoff(context: ServiceContext): Date {
  return addMilliseconds(context.getNow(), -TRASH_RETENTION_DAYS * DAY_MS);
}

export function deleteCard(context: ServiceContext, userId: string, cardId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const card = await getAccessibleCard(transaction, userId, cardId, 'trash');
    if (card.deletedAt) return;
    await saveCard(transaction, card, {
      ...applyCardEvent(card, { type: 'reviewEnded' }),
      deletedAt: context.getNow(),
    });
    await recordAuditEvent(transaction, {
      action: 'card.deleted',
      actorId: userId,
      subjectId: cardId,
      bookId: card.bookId,
    });
  });
}

export function restoreCard(context: ServiceContext, userId: string, cardId: string): Promise<StoredCard> {
  return runTransaction(context, async (transaction) => {
    const card = await getAccessibleCard(transaction, userId, cardId, 'trash');
    if (!card.deletedAt) return card;
    if (card.deletedAt <= getPurgeCutoff(context)) throw new ApiError(cardErrors.card_not_found);
    await recordAuditEvent(transaction, {
      action: 'card.restored',
      actorId: userId,
      subjectId: cardId,
      bookId: card.bookId,
    });
    return saveCard(transaction, card, { ...card, deletedAt: null });
  });
}

export async function listTrash(
  context: ServiceContext,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<StoredCard>> {
  const filter = { after: decodeCursor(cursor), limit: limit + 1, deletedAfter: getPurgeCutoff(context) };
  const books = await listReadableBooks(context, userId);
  const lists = books.map(({ bookId, role }) =>
    listBookCards(context, { ...filter, bookId, ownerId: role === 'admin' ? undefined : userId }),
  );
  return mergePages(await Promise.all(lists), limit);
}

/** Deletes cards for good, with their images and crops. Foreign keys remove their memos and tasks. */
export async function purgeCards(transaction: ServiceContext, cardIds: string[]): Promise<void> {
  for (const kind of ['card_image', 'crop'] as const) await discardMedia(transaction, { resourceIds: cardIds, kind });
  await deleteCardRows(transaction, cardIds);
}

export async function purgeExpiredCards(context: ServiceContext): Promise<void> {
  for (let purgedCount = PURGE_BATCH_SIZE; purgedCount === PURGE_BATCH_SIZE;) {
    purgedCount = await runTransaction(context, async (transaction) => {
      const cardIds = await lockCardIds(transaction, { deletedBefore: getPurgeCutoff(context) }, PURGE_BATCH_SIZE);
      if (cardIds.length > 0) await purgeCards(transaction, cardIds);
      return cardIds.length;
    });
  }
}
