import type { Store } from '../db/store';
import { lockBook } from './books';
import { findCards } from './cards';
import type { StoredCard } from './storedCard';

export interface ChangeBatch {
  /** The book version of the last change in the batch. */
  version: number;
  cards: StoredCard[];
  removedCardIds: string[];
}

/**
 * Gives each card a new version in its book, for sync and the search cache. The book's row stays locked until the
 * transaction ends, so versions become visible in order.
 */
export async function recordBookChanges(store: Store, bookId: string, cardIds: string[]): Promise<void> {
  const book = await lockBook(store, bookId);
  // Following the clock keeps versions above those that devices hold, even after a backup was restored.
  const baseVersion = Math.max(book?.version ?? 0, store.getNow().getTime());
  const changes = cardIds.map((cardId, index) => ({ bookId, cardId, version: baseVersion + index + 1 }));
  await store.db.deleteFrom('bookChanges').where('bookId', '=', bookId).where('cardId', 'in', cardIds).execute();
  await store.db.insertInto('bookChanges').values(changes).execute();
  await store.db
    .updateTable('books')
    .set({ version: baseVersion + cardIds.length })
    .where('id', '=', bookId)
    .execute();
}

/** Returns up to `limit` changes after `sinceVersion`, oldest first. */
export async function listBookChanges(
  store: Store,
  bookId: string,
  sinceVersion: number,
  limit: number,
): Promise<ChangeBatch> {
  const changes = await store.db
    .selectFrom('bookChanges')
    .select(['cardId', 'version'])
    .where('bookId', '=', bookId)
    .where('version', '>', sinceVersion)
    .orderBy('version')
    .limit(limit)
    .execute();
  const changedIds = new Set(changes.map((change) => change.cardId));
  const cards = (await findCards(store, [...changedIds])).filter((card) => card.bookId === bookId && !card.deletedAt);
  for (const card of cards) changedIds.delete(card.id);
  return { version: changes.at(-1)?.version ?? sinceVersion, cards, removedCardIds: [...changedIds] };
}
