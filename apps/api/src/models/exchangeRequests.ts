import type { ExchangeRequest } from '@deckle/shared';
import { sql, type SelectQueryBuilder } from 'kysely';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import type { SortKey } from '../lib/pagination';

export interface StoredExchangeRequest extends Omit<Tables['exchangeRequests'], 'messageEncrypted'> {
  message: string;
}

export type ExchangeParties = Pick<StoredExchangeRequest, 'requesterId' | 'expertId'>;

interface RequestListFilter extends Partial<Pick<ExchangeRequest, 'direction' | 'state'>> {
  after?: SortKey;
  limit: number;
}

type RequestQuery = SelectQueryBuilder<Tables, 'exchangeRequests', object>;

const PARTY_COLUMNS = { received: 'expertId', sent: 'requesterId' } as const;

const messageColumn = defineEncryptedColumn<string>('exchange_requests', 'message');

async function selectRequests(
  store: Store,
  refineQuery: (query: RequestQuery) => RequestQuery,
): Promise<StoredExchangeRequest[]> {
  const rows = await refineQuery(store.db.selectFrom('exchangeRequests')).selectAll().execute();
  return rows.map(({ messageEncrypted, ...row }) => ({
    ...row,
    message: messageColumn.decrypt(store, row.id, messageEncrypted),
  }));
}

/** Inside a transaction, the request is locked as well. */
export async function findExchangeRequest(
  store: Store,
  filter: { id: string } | ExchangeParties,
): Promise<StoredExchangeRequest | undefined> {
  const [request] = await selectRequests(store, (query) =>
    (store.db.isTransaction ? query.forUpdate() : query).where((where) => where.and(filter)),
  );
  return request;
}

/** Returns the requests to which `userId` is a party, newest first. */
export function listUserExchangeRequests(
  store: Store,
  userId: string,
  { direction, state, after, limit }: RequestListFilter,
): Promise<StoredExchangeRequest[]> {
  const columns = direction ? [PARTY_COLUMNS[direction]] : Object.values(PARTY_COLUMNS);
  return selectRequests(store, (allRequests) => {
    let query = allRequests.where((where) => where.or(columns.map((column) => where(column, '=', userId))));
    if (state) query = query.where('state', '=', state);
    if (after) query = query.where(sql<boolean>`(created_at, id) < (${after.createdAt}, ${after.id})`);
    return query.orderBy('createdAt', 'desc').orderBy('id', 'desc').limit(limit);
  });
}

export async function deleteExchangeRequest(store: Store, { requesterId, expertId }: ExchangeParties): Promise<void> {
  await store.db
    .deleteFrom('exchangeRequests')
    .where('requesterId', '=', requesterId)
    .where('expertId', '=', expertId)
    .execute();
}

/** Replaces any earlier request of the same requester to the same expert. Call this in a transaction. */
export async function replaceExchangeRequest(store: Store, { message, ...row }: StoredExchangeRequest): Promise<void> {
  await deleteExchangeRequest(store, row);
  await store.db
    .insertInto('exchangeRequests')
    .values({ ...row, messageEncrypted: messageColumn.encrypt(store, row.id, message) })
    .execute();
}

export async function updateExchangeAnswer(
  store: Store,
  { id, state, answeredAt }: StoredExchangeRequest,
): Promise<void> {
  await store.db.updateTable('exchangeRequests').set({ state, answeredAt }).where('id', '=', id).execute();
}
