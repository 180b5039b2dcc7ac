import { CARD_LANGUAGES, type CardLanguage, type StaffMember } from '@deckle/shared';
import type { Selectable } from 'kysely';
import { defineEncryptedColumn, defineIndexedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

export interface StaffCredentials {
  passwordHash: string;
  /** In base32. */
  totpSecret: string;
}

const emailColumn = defineIndexedColumn('staff', 'email');
const totpSecretColumn = defineEncryptedColumn<string>('staff', 'totp_secret');

export function decodeLanguages(column: string): CardLanguage[] {
  return CARD_LANGUAGES.filter((language) => column.split(',').includes(language));
}

export function decodeStaffMember(store: Store, row: Selectable<Tables['staff']>): StaffMember {
  return {
    id: row.id,
    email: emailColumn.decrypt(store, row.id, row.emailEncrypted),
    role: row.role,
    languages: decodeLanguages(row.languages),
    isEnabled: row.disabledAt === null,
  };
}

/** Inserts an enabled staff member, or replaces the role, languages and credentials of the one with that ID. */
export async function saveStaffMember(
  store: Store,
  member: Omit<StaffMember, 'isEnabled'> & StaffCredentials,
): Promise<void> {
  const { id, email, role, passwordHash } = member;
  const columns = {
    role,
    passwordHash,
    languages: member.languages.join(','),
    totpSecretEncrypted: totpSecretColumn.encrypt(store, id, member.totpSecret),
    lastTotpCounter: 0,
    disabledAt: null,
  };
  await store.db
    .insertInto('staff')
    .values({
      ...columns,
      id,
      emailEncrypted: emailColumn.encrypt(store, id, email),
      emailIndex: emailColumn.computeIndex(store, email),
      createdAt: store.getNow(),
    })
    .onDuplicateKeyUpdate(columns)
    .execute();
}

export async function findStaffByEmail(
  store: Store,
  email: string,
): Promise<({ member: StaffMember } & StaffCredentials) | undefined> {
  const row = await store.db
    .selectFrom('staff')
    .selectAll()
    .where('emailIndex', 'in', emailColumn.computeLookupIndexes(store, email))
    .executeTakeFirst();
  if (!row) return undefined;
  const totpSecret = totpSecretColumn.decrypt(store, row.id, row.totpSecretEncrypted);
  return { member: decodeStaffMember(store, row), passwordHash: row.passwordHash, totpSecret };
}

export async function listStaffMembers(store: Store): Promise<StaffMember[]> {
  const rows = await store.db.selectFrom('staff').selectAll().orderBy('createdAt').execute();
  return rows.map((row) => decodeStaffMember(store, row));
}

/** Serialises the requests of one staff member. Lock this row before a card. */
export async function lockStaffMember(store: Store, staffId: string): Promise<void> {
  await store.db.selectFrom('staff').select('id').where('id', '=', staffId).forUpdate().execute();
}

/**
 * Returns false, and records nothing, if the code of time step `totpCounter` or a later one was already used, or if the
 * account was reset or disabled since `passwordHash` was read.
 */
export async function recordStaffSignIn(
  store: Store,
  staffId: string,
  passwordHash: string,
  totpCounter: number,
): Promise<boolean> {
  const result = await store.db
    .updateTable('staff')
    .set({ lastTotpCounter: totpCounter, lastSignInAt: store.getNow() })
    .where('id', '=', staffId)
    .where('passwordHash', '=', passwordHash)
    .where('disabledAt', 'is', null)
    .where('lastTotpCounter', '<', totpCounter)
    .executeTakeFirst();
  return result.numUpdatedRows > 0;
}

export async function setStaffEnabled(store: Store, staffId: string, isEnabled: boolean): Promise<void> {
  await store.db
    .updateTable('staff')
    .set({ disabledAt: isEnabled ? null : store.getNow() })
    .where('id', '=', staffId)
    .execute();
}
