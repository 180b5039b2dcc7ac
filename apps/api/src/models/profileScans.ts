import type { ProfileScan } from '@deckle/shared';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';

export interface StoredProfileScan {
  scan: ProfileScan;
  userId: string;
  expiresAt: Date;
}

const contentColumn = defineEncryptedColumn<ProfileScan>('profile_scans', 'content');

export async function insertProfileScan(store: Store, { scan, ...row }: StoredProfileScan): Promise<void> {
  await store.db
    .insertInto('profileScans')
    .values({ ...row, id: scan.id, contentEncrypted: contentColumn.encrypt(store, scan.id, scan) })
    .execute();
}

/** An expired scan is not found, even before it is deleted. */
export async function findProfileScan(store: Store, scanId: string): Promise<StoredProfileScan | undefined> {
  const row = await store.db
    .selectFrom('profileScans')
    .selectAll()
    .where('id', '=', scanId)
    .where('expiresAt', '>', store.getNow())
    .executeTakeFirst();
  if (!row) return undefined;
  const { userId, expiresAt, contentEncrypted } = row;
  return { userId, expiresAt, scan: contentColumn.decrypt(store, scanId, contentEncrypted) };
}

export async function updateProfileScan(store: Store, scan: ProfileScan): Promise<void> {
  await store.db
    .updateTable('profileScans')
    .set({ contentEncrypted: contentColumn.encrypt(store, scan.id, scan) })
    .where('id', '=', scan.id)
    .execute();
}

export async function deleteExpiredProfileScans(store: Store): Promise<void> {
  await store.db.deleteFrom('profileScans').where('expiresAt', '<=', store.getNow()).execute();
}
