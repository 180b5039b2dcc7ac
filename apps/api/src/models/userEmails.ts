import type { EmailKind } from '@deckle/shared';
import type { Selectable } from 'kysely';
import { randomUUID } from 'node:crypto';
import { defineIndexedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

export interface UserEmail {
  userId: string;
  kind: EmailKind;
  /** In lower case. */
  address: string;
  isVerified: boolean;
}

const addressColumn = defineIndexedColumn('user_emails', 'address');

function decodeUserEmail(store: Store, row: Selectable<Tables['userEmails']>): UserEmail {
  const address = addressColumn.decrypt(store, row.id, row.addressEncrypted);
  return { userId: row.userId, kind: row.kind, address, isVerified: row.verifiedAt !== null };
}

export async function deleteUserEmail(store: Store, userId: string, kind: EmailKind): Promise<void> {
  await store.db.deleteFrom('userEmails').where('userId', '=', userId).where('kind', '=', kind).execute();
}

/** Replaces the user's address of that kind. Call this in a transaction. */
export async function replaceUserEmail(store: Store, { userId, kind, address, isVerified }: UserEmail): Promise<void> {
  const id = randomUUID();
  await deleteUserEmail(store, userId, kind);
  await store.db
    .insertInto('userEmails')
    .values({
      id,
      userId,
      kind,
      addressEncrypted: addressColumn.encrypt(store, id, address),
      addressIndex: addressColumn.computeIndex(store, address),
      verifiedAt: isVerified ? store.getNow() : null,
    })
    .execute();
}

/** Returns the addresses of `userIds`, work addresses first. */
export async function listUserEmails(store: Store, userIds: string[]): Promise<UserEmail[]> {
  if (userIds.length === 0) return [];
  const rows = await store.db
    .selectFrom('userEmails')
    .selectAll()
    .where('userId', 'in', userIds)
    .orderBy('kind', 'desc')
    .execute();
  return rows.map((row) => decodeUserEmail(store, row));
}

/** Returns every claim on `addresses`, which are in lower case. At most one claim per address is verified. */
export async function findEmailClaims(store: Store, addresses: string[]): Promise<UserEmail[]> {
  if (addresses.length === 0) return [];
  const indexes = addresses.flatMap((address) => addressColumn.computeLookupIndexes(store, address));
  const rows = await store.db.selectFrom('userEmails').selectAll().where('addressIndex', 'in', indexes).execute();
  return rows.map((row) => decodeUserEmail(store, row)).filter((claim) => addresses.includes(claim.address));
}

export async function findVerifiedEmail(store: Store, address: string): Promise<UserEmail | undefined> {
  return (await findEmailClaims(store, [address])).find((claim) => claim.isVerified);
}
