import { accountErrors, commonErrors, STAFF_IDLE_TIMEOUT_MINUTES, type StaffMember } from '@deckle/shared';
import { TOTP } from 'otpauth';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction, type Store } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/time';
import { generateToken } from '../../lib/tokens';
import { recordAuditEvent } from '../../models/auditEvents';
import { findStaffByEmail, lockStaffMember, recordStaffSignIn } from '../../models/staff';
import { deleteStaffSessions, insertStaffSession, touchStaffSession } from '../../models/staffSessions';
import { releaseLeases } from '../../models/transcriptionTasks';
import type { Caller } from '../accounts/caller';
import { limitSignInFailures } from '../accounts/signIn';
import type { ServiceContext } from '../context';
import { hashPassword, verifyPassword } from '../passwords';

const SESSION_LIFETIME_MS = 12 * HOUR_MS;
const FAILURES_PER_ACCOUNT_AND_CLIENT: RateLimit = { name: 'staff_sign_in', maxCount: 5, windowMs: 15 * MINUTE_MS };
/** Counts from every client, but only after the right password, so a stranger cannot exhaust it. */
const WRONG_CODES_PER_ACCOUNT: RateLimit = { name: 'staff_totp', maxCount: 5, windowMs: 15 * MINUTE_MS };

interface StaffSignIn {
  email: string;
  password: string;
  totpCode: string;
}

interface StaffSession {
  member: StaffMember;
  token: string;
}

/** Returns the time step, within one of the current step, whose code is `token`. */
function findTotpCounter(secret: string, token: string, now: Date): number | undefined {
  const totp = new TOTP({ secret });
  const timestamp = now.getTime();
  const delta = totp.validate({ token, timestamp, window: 1 });
  return delta === null ? undefined : totp.counter({ timestamp }) + delta;
}

async function rejectSignIn(context: ServiceContext, staffId?: string): Promise<never> {
  context.metrics.signInFailures.inc({ audience: 'staff' });
  await recordAuditEvent(context, { action: 'staff.sign_in_failed', subjectId: staffId });
  throw new ApiError(accountErrors.invalid_staff_credentials);
}

/** Returns the new session's token, unless the code was used or the account changed while its password was checked. */
function startStaffSession(
  context: ServiceContext,
  staffId: string,
  passwordHash: string,
  totpCounter: number,
): Promise<string | undefined> {
  return runTransaction(context, async (transaction) => {
    if (!(await recordStaffSignIn(transaction, staffId, passwordHash, totpCounter))) return undefined;
    const token = generateToken();
    await insertStaffSession(transaction, staffId, token, addMilliseconds(context.getNow(), SESSION_LIFETIME_MS));
    await recordAuditEvent(transaction, { action: 'staff.signed_in', actorId: staffId });
    return token;
  });
}

async function attemptSignIn(
  context: ServiceContext,
  { email, password, totpCode }: StaffSignIn,
): Promise<StaffSession> {
  const staff = await findStaffByEmail(context, email);
  // An unknown address takes as long as a wrong password.
  if (!staff) return hashPassword(password).then(() => rejectSignIn(context));
  const { member, passwordHash, totpSecret } = staff;
  if (!(await verifyPassword(passwordHash, password)) || !member.isEnabled) return rejectSignIn(context, member.id);
  // The hash is part of the subject, so that resetting the account ends its lockout.
  return context.rateLimiter.limitFailures(WRONG_CODES_PER_ACCOUNT, `${member.id} ${passwordHash}`, async () => {
    const counter = findTotpCounter(totpSecret, totpCode, context.getNow());
    const token = counter !== undefined && (await startStaffSession(context, member.id, passwordHash, counter));
    return token ? { member, token } : rejectSignIn(context, member.id);
  });
}

export function signInStaff(context: ServiceContext, caller: Caller, request: StaffSignIn): Promise<StaffSession> {
  return limitSignInFailures(context, FAILURES_PER_ACCOUNT_AND_CLIENT, { ...caller, ...request }, () =>
    attemptSignIn(context, request),
  );
}

export async function authenticateStaff(context: ServiceContext, token: string): Promise<StaffMember> {
  const member = await touchStaffSession(
    context,
    token,
    addMilliseconds(context.getNow(), -STAFF_IDLE_TIMEOUT_MINUTES * MINUTE_MS),
  );
  if (!member) throw new ApiError(commonErrors.unauthenticated);
  return member;
}

/** Ends every session of `staffId`, and returns their tasks to the queue. */
export async function endStaffSessions(transaction: Store, staffId: string): Promise<void> {
  await lockStaffMember(transaction, staffId);
  await deleteStaffSessions(transaction, staffId);
  await releaseLeases(transaction, staffId);
}

export function signOutStaff(context: ServiceContext, staffId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await endStaffSessions(transaction, staffId);
    await recordAuditEvent(transaction, { action: 'staff.signed_out', actorId: staffId });
  });
}
