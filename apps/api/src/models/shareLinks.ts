import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import { hashSha256 } from '../lib/tokens';

export interface StoredShareLink extends Omit<Tables['shareLinks'], 'tokenHash' | 'tokenEncrypted'> {
  token: string;
}

const tokenColumn = defineEncryptedColumn<string>('share_links', 'token');

export async function insertShareLink(store: Store, { token, ...link }: StoredShareLink): Promise<void> {
  await store.db
    .insertInto('shareLinks')
    .values({ ...link, tokenHash: hashSha256(token), tokenEncrypted: tokenColumn.encrypt(store, link.id, token) })
    .execute();
}

/** An expired link is not found. */
export function findShareLink(store: Store, token: string): Promise<{ cardId: string; userId: string } | undefined> {
  return store.db
    .selectFrom('shareLinks')
    .select(['cardId', 'userId'])
    .where('tokenHash', '=', hashSha256(token))
    .where('expiresAt', '>', store.getNow())
    .executeTakeFirst();
}

/** Returns the unexpired links that `userId` created to `cardId`, newest first. */
export async function selectShareLinks(store: Store, userId: string, cardId: string): Promise<StoredShareLink[]> {
  const rows = await store.db
    .selectFrom('shareLinks')
    .selectAll()
    .where('cardId', '=', cardId)
    .where('userId', '=', userId)
    .where('expiresAt', '>', store.getNow())
    .orderBy('createdAt', 'desc')
    .execute();
  return rows.map(({ tokenHash, tokenEncrypted, ...link }) => ({
    ...link,
    token: tokenColumn.decrypt(store, link.id, tokenEncrypted),
  }));
}

/** Returns whether `userId` had a link with this ID. */
export async function deleteShareLink(store: Store, userId: string, linkId: string): Promise<boolean> {
  const result = await store.db
    .deleteFrom('shareLinks')
    .where('id', '=', linkId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return result.numDeletedRows > 0;
}

export async function deleteExpiredShareLinks(store: Store): Promise<void> {
  await store.db.deleteFrom('shareLinks').where('expiresAt', '<=', store.getNow()).execute();
}
