import type { Store } from '../db/store';
import { hashSha256 } from '../lib/tokens';

export async function insertPasswordReset(store: Store, userId: string, code: string, expiresAt: Date): Promise<void> {
  await store.db
    .insertInto('passwordResets')
    .values({ codeHash: hashSha256(code), userId, expiresAt })
    .execute();
}

/** Locks an unexpired reset code and returns its user's ID. */
export async function lockPasswordReset(store: Store, code: string): Promise<string | undefined> {
  const row = await store.db
    .selectFrom('passwordResets')
    .select('userId')
    .where('codeHash', '=', hashSha256(code))
    .where('expiresAt', '>', store.getNow())
    .forUpdate()
    .executeTakeFirst();
  return row?.userId;
}

export async function deletePasswordResets(store: Store, userId: string): Promise<void> {
  await store.db.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}
