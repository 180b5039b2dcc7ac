import type { CardDavConnection } from '../adapters/cardDav';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';

const contentColumn = defineEncryptedColumn<CardDavConnection>('carddav_accounts', 'content');

export async function upsertCardDavConnection(
  store: Store,
  userId: string,
  connection: CardDavConnection,
): Promise<void> {
  const contentEncrypted = contentColumn.encrypt(store, userId, connection);
  await store.db
    .insertInto('carddavAccounts')
    .values({ id: userId, contentEncrypted })
    .onDuplicateKeyUpdate({ contentEncrypted })
    .execute();
}

export async function findCardDavConnection(store: Store, userId: string): Promise<CardDavConnection | undefined> {
  const row = await store.db.selectFrom('carddavAccounts').selectAll().where('id', '=', userId).executeTakeFirst();
  return row && contentColumn.decrypt(store, userId, row.contentEncrypted);
}

export async function deleteCardDavConnection(store: Store, userId: string): Promise<void> {
  await store.db.deleteFrom('carddavAccounts').where('id', '=', userId).execute();
}
