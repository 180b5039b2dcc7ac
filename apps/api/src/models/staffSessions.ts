import type { StaffMember } from '@deckle/shared';
import type { Store } from '../db/store';
import { hashSha256 } from '../lib/tokens';
import { decodeLanguages, decodeStaffMember } from './staff';

export async function insertStaffSession(store: Store, staffId: string, token: string, expiresAt: Date): Promise<void> {
  await store.db
    .insertInto('staffSessions')
    .values({ tokenHash: hashSha256(token), staffId, lastRequestAt: store.getNow(), expiresAt })
    .execute();
}

/** Records a request on an unexpired session that was last used after `idleCutoff`, and returns its enabled holder. */
export async function touchStaffSession(
  store: Store,
  token: string,
  idleCutoff: Date,
): Promise<StaffMember | undefined> {
  const tokenHash = hashSha256(token);
  const row = await store.db
    .selectFrom('staffSessions')
    .innerJoin('staff', 'staff.id', 'staffSessions.staffId')
    .selectAll('staff')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', store.getNow())
    .where('lastRequestAt', '>', idleCutoff)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
  if (!row) return undefined;
  await store.db
    .updateTable('staffSessions')
    .set({ lastRequestAt: store.getNow() })
    .where('tokenHash', '=', tokenHash)
    .execute();
  return decodeStaffMember(store, row);
}

export async function deleteStaffSessions(store: Store, staffId: string): Promise<void> {
  await store.db.deleteFrom('staffSessions').where('staffId', '=', staffId).execute();
}

/** Returns the enabled operators who signed in after `signedInAfter`. `lastRequestAt` is null without a session. */
export async function listOperatorActivity(
  store: Store,
  signedInAfter: Date,
): Promise<(Pick<StaffMember, 'id' | 'languages'> & { lastRequestAt: Date | null })[]> {
  const rows = await store.db
    .selectFrom('staff')
    .leftJoin('staffSessions', 'staffSessions.staffId', 'staff.id')
    .select(({ fn }) => ['id', 'languages', fn.max<Date | null>('lastRequestAt').as('lastRequestAt')])
    .where('role', '=', 'operator')
    .where('disabledAt', 'is', null)
    .where('lastSignInAt', '>', signedInAfter)
    .groupBy('id')
    .execute();
  return rows.map((row) => ({ ...row, languages: decodeLanguages(row.languages) }));
}
