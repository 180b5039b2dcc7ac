import { sql, type SelectQueryBuilder } from 'kysely';
import { defineEncryptedColumn, defineIndexedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import type { SortKey } from '../lib/pagination';
import { getLookupValues, type CardDocument, type StoredCard } from './storedCard';

type CardRow = Tables['cards'];
type CardQuery = SelectQueryBuilder<Tables, 'cards', object>;

const PLAINTEXT_COLUMNS = [
  'id',
  'bookId',
  'ownerId',
  'status',
  'linkedUserId',
  'revision',
  'createdAt',
  'updatedAt',
  'deletedAt',
] as const;

const contentColumn = defineEncryptedColumn<CardDocument>('cards', 'content');
const nameColumn = defineIndexedColumn('cards', 'name');
export const cardEmailColumn = defineIndexedColumn('cards', 'email');

function encodeCard(store: Store, card: StoredCard): CardRow {
  const { id, bookId, ownerId, status, linkedUserId, revision, createdAt, updatedAt, deletedAt, ...document } = card;
  const { email, name } = getLookupValues(card.fields);
  return {
    ...{ id, bookId, ownerId, status, linkedUserId, revision, createdAt, updatedAt, deletedAt },
    contentEncrypted: contentColumn.encrypt(store, id, document),
    emailEncrypted: email ? cardEmailColumn.encrypt(store, id, email) : null,
    emailIndex: email ? cardEmailColumn.computeIndex(store, email) : null,
    nameEncrypted: name ? nameColumn.encrypt(store, id, name) : null,
    nameIndex: name ? nameColumn.computeIndex(store, name) : null,
  };
}

/** Returns the decrypted cards of the query that `refineQuery` builds. */
export async function selectCards(store: Store, refineQuery: (query: CardQuery) => CardQuery): Promise<StoredCard[]> {
  const rows = await refineQuery(store.db.selectFrom('cards'))
    .select([...PLAINTEXT_COLUMNS, 'contentEncrypted'])
    .execute();
  return rows.map(({ contentEncrypted, ...row }) =>
    Object.assign(contentColumn.decrypt(store, row.id, contentEncrypted), row),
  );
}

/** Includes cards in the trash. */
export async function findCards(store: Store, cardIds: string[], { forUpdate = false } = {}): Promise<StoredCard[]> {
  if (cardIds.length === 0) return [];
  return selectCards(store, (query) => (forUpdate ? query.forUpdate() : query).where('id', 'in', cardIds));
}

export async function findCard(
  store: Store,
  cardId: string,
  options?: { forUpdate: boolean },
): Promise<StoredCard | undefined> {
  return (await findCards(store, [cardId], options))[0];
}

export async function insertCardRows(store: Store, cards: StoredCard[]): Promise<void> {
  await store.db
    .insertInto('cards')
    .values(cards.map((card) => encodeCard(store, card)))
    .execute();
}

/** Rewrites existing, locked cards in one statement. */
export async function updateCardRows(store: Store, cards: StoredCard[]): Promise<void> {
  const rows = cards.map((card) => encodeCard(store, card));
  const assignments = Object.keys(rows[0] ?? {}).map((column) => [column, sql`VALUES(${sql.ref(column)})`]);
  await store.db.insertInto('cards').values(rows).onDuplicateKeyUpdate(Object.fromEntries(assignments)).execute();
}

export async function deleteCardRows(store: Store, cardIds: string[]): Promise<void> {
  await store.db.deleteFrom('cards').where('id', 'in', cardIds).execute();
}

export interface CardListFilter {
  bookId: string;
  /** Only cards that sort after this key. */
  after?: SortKey;
  limit: number;
  /** List the cards that were deleted after this time, instead of the live ones. */
  deletedAfter?: Date;
  ownerId?: string;
}

/** Returns cards of one book, newest first. */
export function listBookCards(
  store: Store,
  { bookId, after, limit, deletedAfter, ownerId }: CardListFilter,
): Promise<StoredCard[]> {
  return selectCards(store, (allCards) => {
    let query = allCards.where('bookId', '=', bookId);
    query = deletedAfter ? query.where('deletedAt', '>', deletedAfter) : query.where('deletedAt', 'is', null);
    if (ownerId) query = query.where('ownerId', '=', ownerId);
    if (after) {
      query = query.where(
        sql<boolean>`(created_at < ${after.createdAt} OR (created_at = ${after.createdAt} AND id < ${after.id}))`,
      );
    }
    return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit);
  });
}

const MAX_SIMILAR_CARDS = 50;

/** Returns other live cards of the same book that have the name or the e-mail address of `card`, oldest first. */
export async function listSimilarCards(store: Store, card: StoredCard): Promise<StoredCard[]> {
  const { email = '', name = '' } = getLookupValues(card.fields);
  const lookups = [
    ['nameIndex', nameColumn.computeLookupIndexes(store, name)],
    ['emailIndex', cardEmailColumn.computeLookupIndexes(store, email)],
  ] as const;
  const cards: StoredCard[] = [];
  for (const [column, indexes] of lookups) {
    cards.push(
      ...(await selectCards(store, (query) =>
        query.where(column, 'in', indexes).where('bookId', '=', card.bookId).limit(MAX_SIMILAR_CARDS),
      )),
    );
  }
  return cards
    .filter(({ id, deletedAt }) => id !== card.id && !deletedAt)
    .sort((left, right) => +left.createdAt - +right.createdAt);
}

export type CardIdFilter = { bookId: string; ownerId?: string } | { deletedBefore: Date };

/**
 * Includes cards in the trash. Call it once per transaction and filter: a second call scans every index entry that the
 * transaction has removed since, so a loop of limited calls takes quadratic time.
 */
export async function lockCardIds(store: Store, filter: CardIdFilter, limit?: number): Promise<string[]> {
  const query = store.db
    .selectFrom('cards')
    .select('id')
    .where((where) => ('deletedBefore' in filter ? where('deletedAt', '<=', filter.deletedBefore) : where.and(filter)))
    .forUpdate();
  const rows = await (limit === undefined ? query : query.limit(limit)).execute();
  return rows.map((row) => row.id);
}

export async function moveCardRowsToPersonalBook(store: Store, cardIds: string[], userId: string): Promise<void> {
  await store.db
    .updateTable('cards')
    .set({ bookId: userId, ownerId: userId, revision: sql`revision + 1`, updatedAt: store.getNow() })
    .where('id', 'in', cardIds)
    .execute();
}

/** Locks the cards that `userId` added or wrote a memo on. */
export async function lockContributedCardIds(store: Store, userId: string): Promise<string[]> {
  const contributions = await store.db
    .selectFrom('cards')
    .select('id')
    .where('ownerId', '=', userId)
    .union(store.db.selectFrom('memos').select('cardId as id').where('authorId', '=', userId))
    .execute();
  const cardIds = contributions.map(({ id }) => id);
  if (cardIds.length > 0)
    await store.db.selectFrom('cards').select('id').where('id', 'in', cardIds).forUpdate().execute();
  return cardIds;
}
