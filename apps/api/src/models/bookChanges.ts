import { sql } from 'kysely';
import type { Store } from '../db/store';
import { findCards } from './cards';
import type { StoredCard } from './storedCard';

export interface ChangeBatch {
  /** The book version of the last change in the batch. */
  version: number;
  cards: StoredCard[];
  removedCardIds: string[];
}

/**
 * Gives each card a new version in its book, for sync and the search cache. The books' rows stay locked until the
 * transaction ends, so versions become visible in order.
 */
export async function recordBookChanges(store: Store, cards: Pick<StoredCard, 'id' | 'bookId'>[]): Promise<void> {
  const bookIds = [...new Set(cards.map((card) => card.bookId))];
  const books = await store.db
    .selectFrom('books')
    .select(['id', 'version'])
    .where('id', 'in', bookIds)
    .forUpdate()
    .execute();
  // Following the clock keeps versions above those that devices hold, even after a backup was restored.
  const versions = new Map(books.map(({ id, version }) => [id, Math.max(version, store.getNow().getTime())]));
  const changes = cards.map(({ id, bookId }) => {
    const version = (versions.get(bookId) ?? 0) + 1;
    versions.set(bookId, version);
    return { bookId, cardId: id, version };
  });
  await store.db
    .insertInto('bookChanges')
    .values(changes)
    .onDuplicateKeyUpdate({ version: sql`VALUES(version)` })
    .execute();
  const versionCases = [...versions].map(([bookId, version]) => sql`WHEN ${bookId} THEN ${version}`);
  await store.db
    .updateTable('books')
    .set({ version: sql`CASE id ${sql.join(versionCases, sql` `)} END` })
    .where('id', 'in', bookIds)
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
