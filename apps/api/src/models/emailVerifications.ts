import type { EmailKind } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';

interface Challenge {
  address: string;
  code: string;
}

export interface EmailVerification extends Challenge {
  userId: string;
  kind: EmailKind;
  expiresAt: Date;
}

const challengeColumn = defineEncryptedColumn<Challenge>('email_verifications', 'challenge');

export async function deleteEmailVerification(store: Store, userId: string, kind: EmailKind): Promise<void> {
  await store.db.deleteFrom('emailVerifications').where('userId', '=', userId).where('kind', '=', kind).execute();
}

export async function replaceEmailVerification(
  store: Store,
  { address, code, ...row }: EmailVerification,
): Promise<void> {
  const id = randomUUID();
  await store.db
    .replaceInto('emailVerifications')
    .values({ ...row, id, challengeEncrypted: challengeColumn.encrypt(store, id, { address, code }) })
    .execute();
}

export async function listPendingVerifications(store: Store, userId: string): Promise<EmailVerification[]> {
  const rows = await store.db
    .selectFrom('emailVerifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', store.getNow())
    .execute();
  return rows.map(({ id, challengeEncrypted, ...row }) => ({
    ...row,
    ...challengeColumn.decrypt(store, id, challengeEncrypted),
  }));
}
