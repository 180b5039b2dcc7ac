import { accountErrors, type Session } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { MINUTE_MS } from '../../lib/time';
import { isSameSecret } from '../../lib/tokens';
import { recordAuditEvent } from '../../models/auditEvents';
import { insertBook } from '../../models/books';
import { findEmailClaims, findVerifiedEmail, replaceUserEmail } from '../../models/userEmails';
import { findUsers, insertUser } from '../../models/users';
import type { ServiceContext } from '../context';
import { hashPassword, readSalt } from '../passwords';
import type { Caller } from './caller';
import { generateVerificationCode, sendVerificationCode } from './emailVerification';
import { startSession, type CheckedPassword } from './sessions';

// No limit counts by e-mail address alone, since that would let a stranger lock its owner out.
const FAILURES_PER_ACCOUNT_AND_CLIENT: RateLimit = { name: 'sign_in', maxCount: 10, windowMs: 15 * MINUTE_MS };
const FAILURES_PER_CLIENT: RateLimit = { name: 'sign_in_client', maxCount: 300, windowMs: 15 * MINUTE_MS };
/** High, because a whole conference hall can share one IP address. */
const SIGN_UPS_PER_CLIENT: RateLimit = { name: 'sign_up', maxCount: 300, windowMs: 15 * MINUTE_MS };

interface Credentials {
  email: string;
  password: string;
}

interface PasswordMatch {
  userId: string | undefined;
  /** The password's hash under the salt of the accounts that were tried. */
  passwordHash: string;
}

/**
 * Any number of unverified accounts can claim one address. They share a salt, so one Argon2 run tests them all, and
 * it takes the same time when there is none.
 */
async function matchPassword(
  context: ServiceContext,
  { email, password }: Credentials,
  isVerified: boolean,
): Promise<PasswordMatch> {
  const claims = (await findEmailClaims(context, [email])).filter(
    (claim) => claim.kind === 'account' && claim.isVerified === isVerified,
  );
  let users = await findUsers(
    context,
    claims.map((claim) => claim.userId),
  );
  for (;;) {
    const salt = users[0] && readSalt(users[0].passwordHash);
    const passwordHash = await hashPassword(password, salt);
    const userId = users.find((user) => isSameSecret(user.passwordHash, passwordHash))?.id;
    // Only concurrent first sign-ups leave more than one salt.
    users = users.filter((user) => !salt?.equals(readSalt(user.passwordHash)));
    if (userId || users.length === 0) return { userId, passwordHash };
  }
}

async function verifyCredentials(context: ServiceContext, credentials: Credentials): Promise<CheckedPassword> {
  const matches = await Promise.all([true, false].map((isVerified) => matchPassword(context, credentials, isVerified)));
  for (const { userId, passwordHash } of matches) if (userId) return { userId, passwordHash };
  context.metrics.signInFailures.inc({ audience: 'member' });
  const subjectId = (await findVerifiedEmail(context, credentials.email))?.userId;
  await recordAuditEvent(context, { action: 'member.sign_in_failed', subjectId });
  throw new ApiError(accountErrors.invalid_credentials);
}

/** Limits failed sign-ins by `accountLimit` for the pair of client and address, and by a higher limit per client. */
export function limitSignInFailures<Result>(
  { rateLimiter }: ServiceContext,
  accountLimit: RateLimit,
  { clientAddress, email }: { clientAddress: string; email: string },
  attempt: () => Promise<Result>,
): Promise<Result> {
  return rateLimiter.limitFailures(FAILURES_PER_CLIENT, clientAddress, () =>
    rateLimiter.limitFailures(accountLimit, `${clientAddress} ${email}`, attempt),
  );
}

export async function signIn(
  context: ServiceContext,
  caller: Caller,
  credentials: Credentials,
): Promise<Required<Session>> {
  const checkedPassword = await limitSignInFailures(
    context,
    FAILURES_PER_ACCOUNT_AND_CLIENT,
    { ...caller, ...credentials },
    () => verifyCredentials(context, credentials),
  );
  return startSession(context, checkedPassword);
}

/** Repeating a sign-up before the address is verified returns the same account. */
export async function signUp(
  context: ServiceContext,
  caller: Caller,
  request: Credentials & { displayName: string },
): Promise<Required<Session>> {
  const { email: address, displayName } = request;
  const { language } = caller;
  await context.rateLimiter.consume(SIGN_UPS_PER_CLIENT, caller.clientAddress);
  if (await findVerifiedEmail(context, address)) throw new ApiError(accountErrors.email_taken);
  const code = await generateVerificationCode(context, caller, address);
  const { userId: existingUserId, passwordHash } = await matchPassword(context, request, false);
  const userId = existingUserId ?? randomUUID();
  return runTransaction(context, async (transaction) => {
    if (!existingUserId) {
      const settings = {
        displayName,
        language,
        isOperatorReviewEnabled: true,
        isReviewMailEnabled: true,
        isExchangeMailEnabled: true,
      };
      await insertUser(transaction, { id: userId, passwordHash, settings, orgId: null, createdAt: context.getNow() });
      await replaceUserEmail(transaction, { userId, kind: 'account', address, isVerified: false });
      await insertBook(transaction, { id: userId, adminId: userId });
    }
    await sendVerificationCode(transaction, language, { userId, kind: 'account', address, code });
    return startSession(transaction, { userId, passwordHash });
  });
}
