import type { AccountSettings } from '@deckle/shared';
import type { Selectable } from 'kysely';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

export interface StoredUser {
  id: string;
  passwordHash: string;
  settings: AccountSettings;
  orgId: string | null;
  createdAt: Date;
}

const settingsColumn = defineEncryptedColumn<AccountSettings>('users', 'settings');

function decodeUser(store: Store, { settingsEncrypted, ...row }: Selectable<Tables['users']>): StoredUser {
  return { ...row, settings: settingsColumn.decrypt(store, row.id, settingsEncrypted) };
}

export async function insertUser(store: Store, { settings, ...user }: StoredUser): Promise<void> {
  await store.db
    .insertInto('users')
    .values({ ...user, settingsEncrypted: settingsColumn.encrypt(store, user.id, settings) })
    .execute();
}

export async function findUsers(store: Store, userIds: string[]): Promise<StoredUser[]> {
  if (userIds.length === 0) return [];
  const rows = await store.db.selectFrom('users').selectAll().where('id', 'in', userIds).execute();
  return rows.map((row) => decodeUser(store, row));
}

/** Throws Kysely's `NoResultError` if the account was deleted. */
export async function getUser(store: Store, userId: string, { forUpdate = false } = {}): Promise<StoredUser> {
  const row = await store.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .$if(forUpdate, (query) => query.forUpdate())
    .executeTakeFirstOrThrow();
  return decodeUser(store, row);
}

export async function updateUser(
  store: Store,
  userId: string,
  { settings, ...changes }: Partial<Pick<StoredUser, 'passwordHash' | 'settings' | 'orgId'>>,
): Promise<void> {
  const settingsEncrypted = settings && settingsColumn.encrypt(store, userId, settings);
  await store.db
    .updateTable('users')
    .set({ ...changes, settingsEncrypted })
    .where('id', '=', userId)
    .execute();
}

export async function listOrganisationUserIds(store: Store, orgId: string): Promise<string[]> {
  const rows = await store.db.selectFrom('users').select('id').where('orgId', '=', orgId).execute();
  return rows.map((row) => row.id);
}

export async function deleteUser(store: Store, userId: string): Promise<void> {
  await store.db.deleteFrom('users').where('id', '=', userId).execute();
}

/** Locks the user's row, if there is one. */
export async function lockUser(store: Store, userId: string): Promise<void> {
  await store.db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
}
