import { commonErrors, type StaffMember } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import { runTransaction, type Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { generateToken } from '../../lib/tokens';
import { recordAuditEvent } from '../../models/auditEvents';
import { findStaffByEmail, listStaffMembers, saveStaffMember, setStaffEnabled } from '../../models/staff';
import { hashPassword } from '../passwords';
import { endStaffSessions } from './staffSessions';

const GENERATED_PASSWORD_LENGTH = 24;

export interface StaffLogin {
  id: string;
  email: string;
  password: string;
  /** In base32. */
  totpSecret: string;
  /** The `otpauth:` URI for an authenticator app. */
  totpUri: string;
}

export type NewStaffMember = Pick<StaffMember, 'email' | 'role' | 'languages'> &
  Partial<Pick<StaffLogin, 'password' | 'totpSecret'>>;

/**
 * Creates a staff account, generating the credentials that `member` omits. For an existing address, this resets the
 * credentials and keeps the ID, and with it the record of which partitions the operator has seen.
 */
export async function provisionStaffMember(store: Store, member: NewStaffMember): Promise<StaffLogin> {
  const { email, role, languages } = member;
  const { password = generateToken().slice(0, GENERATED_PASSWORD_LENGTH), totpSecret = new Secret().base32 } = member;
  const passwordHash = await hashPassword(password);
  const id = (await findStaffByEmail(store, email))?.member.id ?? randomUUID();
  await runTransaction(store, async (transaction) => {
    await saveStaffMember(transaction, { id, email, role, languages, passwordHash, totpSecret });
    await endStaffSessions(transaction, id);
    await recordAuditEvent(transaction, { action: 'staff.provisioned', subjectId: id });
  });
  const totpUri = new TOTP({ issuer: 'Deckle', label: email, secret: totpSecret }).toString();
  return { id, email, password, totpSecret, totpUri };
}

/** `actorId` is the supervisor; an admin command has none. Disabling ends the member's sessions. */
export function changeStaffAccess(store: Store, staffId: string, isEnabled: boolean, actorId?: string): Promise<void> {
  return runTransaction(store, async (transaction) => {
    await setStaffEnabled(transaction, staffId, isEnabled);
    if (!isEnabled) await endStaffSessions(transaction, staffId);
    await recordAuditEvent(transaction, {
      action: isEnabled ? 'staff.enabled' : 'staff.disabled',
      actorId,
      subjectId: staffId,
    });
  });
}

export async function changeOperatorAccess(
  store: Store,
  supervisorId: string,
  operatorId: string,
  isEnabled: boolean,
): Promise<void> {
  const isOperator = (await listStaffMembers(store)).some(({ id, role }) => id === operatorId && role === 'operator');
  if (!isOperator) throw new ApiError(commonErrors.not_found);
  await changeStaffAccess(store, operatorId, isEnabled, supervisorId);
}
