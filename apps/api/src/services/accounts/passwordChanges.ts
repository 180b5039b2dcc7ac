import { accountErrors, type Language } from '@deckle/shared';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../lib/time';
import { generateCode } from '../../lib/tokens';
import { recordAuditEvent } from '../../models/auditEvents';
import { deleteEmailVerification } from '../../models/emailVerifications';
import { enqueueJob, type JobDefinition } from '../../models/jobs';
import { deletePasswordResets, insertPasswordReset, lockPasswordReset } from '../../models/passwordResets';
import { deleteUserSessions } from '../../models/sessions';
import { findVerifiedEmail } from '../../models/userEmails';
import { getUser, updateUser } from '../../models/users';
import { renderPasswordResetMail } from '../../views/mail/accountMail';
import type { ServiceContext } from '../context';
import { enqueueMail } from '../mail';
import { hashPassword, readSalt, verifyPassword } from '../passwords';
import type { Caller, MemberPrincipal } from './caller';
import { CODE_LIFETIME_MS, consumeMailQuota } from './emailVerification';
import { requireUnchangedPassword } from './sessions';

/** Twelve of these make 58 bits, so a reset code needs no per-account attempt limit that a stranger could exhaust. */
const RESET_CODE_ALPHABET = 'ABCDEFGHJKMNPQRSTVWXYZ23456789';
const RESET_CODE_LENGTH = 12;
const RESET_REQUESTS_PER_CLIENT: RateLimit = { name: 'reset_request', maxCount: 60, windowMs: HOUR_MS };
const RESET_ATTEMPTS_PER_CLIENT: RateLimit = { name: 'reset_attempt', maxCount: 60, windowMs: HOUR_MS };
const PASSWORD_FAILURES_PER_SESSION: RateLimit = { name: 'password_check', maxCount: 10, windowMs: 15 * MINUTE_MS };

export interface ResetRequest {
  address: string;
  language: Language;
}

export const sendResetCodeJob: JobDefinition<ResetRequest> = { type: 'sendResetCode', queue: 'default' };

/** Confirms the password before a sensitive change, and returns its hash. */
export function requirePassword(
  context: ServiceContext,
  principal: MemberPrincipal,
  password: string,
): Promise<string> {
  return context.rateLimiter.limitFailures(PASSWORD_FAILURES_PER_SESSION, principal.sessionId, async () => {
    const { passwordHash } = await getUser(context, principal.userId);
    if (!(await verifyPassword(passwordHash, password))) throw new ApiError(accountErrors.wrong_password);
    return passwordHash;
  });
}

async function replacePassword(
  transaction: ServiceContext,
  userId: string,
  passwordHash: string,
  retainedSessionId?: string,
): Promise<void> {
  await updateUser(transaction, userId, { passwordHash });
  await deletePasswordResets(transaction, userId);
  await deleteEmailVerification(transaction, userId, 'account');
  await deleteUserSessions(transaction, userId, retainedSessionId);
  await recordAuditEvent(transaction, { action: 'password.changed', actorId: userId });
}

export async function changePassword(
  context: ServiceContext,
  principal: MemberPrincipal,
  { password, newPassword }: { password: string; newPassword: string },
): Promise<void> {
  const { userId, sessionId } = principal;
  const passwordHash = await requirePassword(context, principal, password);
  // The salt stays, because the unverified accounts of one address share it.
  const newPasswordHash = await hashPassword(newPassword, readSalt(passwordHash));
  await runTransaction(context, async (transaction) => {
    await requireUnchangedPassword(transaction, { userId, passwordHash });
    await replacePassword(transaction, userId, newPasswordHash, sessionId);
  });
}

/** A job looks the address up, so neither the response nor its timing depends on whether an account exists. */
export async function requestPasswordReset(context: ServiceContext, caller: Caller, address: string): Promise<void> {
  await context.rateLimiter.consume(RESET_REQUESTS_PER_CLIENT, caller.clientAddress);
  await consumeMailQuota(context, caller, address);
  await enqueueJob(context, sendResetCodeJob, { address, language: caller.language });
}

export function sendResetCode(context: ServiceContext, { address, language }: ResetRequest): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const email = await findVerifiedEmail(transaction, address);
    if (email?.kind !== 'account') return;
    const code = generateCode(RESET_CODE_ALPHABET, RESET_CODE_LENGTH);
    await insertPasswordReset(transaction, email.userId, code, addMilliseconds(context.getNow(), CODE_LIFETIME_MS));
    await enqueueMail(transaction, { to: address, ...renderPasswordResetMail(language, code) });
  });
}

export async function resetPassword(
  context: ServiceContext,
  caller: Caller,
  { code, password }: { code: string; password: string },
): Promise<void> {
  await context.rateLimiter.consume(RESET_ATTEMPTS_PER_CLIENT, caller.clientAddress);
  const passwordHash = await hashPassword(password);
  await runTransaction(context, async (transaction) => {
    const userId = await lockPasswordReset(transaction, code);
    if (!userId) throw new ApiError(accountErrors.invalid_code);
    await replacePassword(transaction, userId, passwordHash);
  });
}
