import { accountErrors, type EmailKind, type Language, type User } from '@deckle/shared';
import type { RateLimit } from '../../adapters/rateLimiter';
import { hasErrorCode, runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../lib/time';
import { generateCode, isSameSecret } from '../../lib/tokens';
import { listPendingVerifications, replaceEmailVerification } from '../../models/emailVerifications';
import { renderVerificationMail } from '../../views/mail/accountMail';
import type { ServiceContext } from '../context';
import { enqueueMail } from '../mail';
import type { Caller } from './caller';
import { adoptVerifiedAddress, requireUnclaimedAddress, type AddressClaim } from './emailAddresses';
import { getUserView } from './userView';

const DIGITS = '0123456789';
export const CODE_LIFETIME_MS = HOUR_MS;
const MAILS_PER_ADDRESS_AND_CLIENT: RateLimit = { name: 'account_mail', maxCount: 8, windowMs: HOUR_MS };
const SHORT_CODES_PER_ADDRESS: RateLimit = { name: 'short_code', maxCount: 12, windowMs: DAY_MS };
const CODE_MAILS_PER_USER: RateLimit = { name: 'code_mail', maxCount: 8, windowMs: HOUR_MS };
const CODE_ATTEMPTS_PER_USER: RateLimit = { name: 'code_attempt', maxCount: 10, windowMs: HOUR_MS };

/** Limits the account mail that one client can cause to `address`. */
export function consumeMailQuota(context: ServiceContext, caller: Caller, address: string): Promise<void> {
  return context.rateLimiter.consume(MAILS_PER_ADDRESS_AND_CLIENT, `${caller.clientAddress} ${address}`);
}

/**
 * Returns six digits, or twelve for an address that has had many codes today. Guessing through many accounts then
 * fails, and the address's owner is still never refused a code.
 */
export async function generateVerificationCode(
  context: ServiceContext,
  caller: Caller,
  address: string,
): Promise<string> {
  await consumeMailQuota(context, caller, address);
  try {
    await context.rateLimiter.consume(SHORT_CODES_PER_ADDRESS, address);
    return generateCode(DIGITS, 6);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return generateCode(DIGITS, 12);
  }
}

/** Replaces any earlier code of that kind. A code works only for the account that asked for it. */
export function sendVerificationCode(
  context: ServiceContext,
  language: Language,
  { code, ...claim }: AddressClaim & { code: string },
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await replaceEmailVerification(transaction, {
      ...claim,
      code,
      expiresAt: addMilliseconds(context.getNow(), CODE_LIFETIME_MS),
    });
    await enqueueMail(transaction, { to: claim.address, ...renderVerificationMail(language, code) });
  });
}

export async function requestAddress(context: ServiceContext, caller: Caller, claim: AddressClaim): Promise<User> {
  await context.rateLimiter.consume(CODE_MAILS_PER_USER, claim.userId);
  await requireUnclaimedAddress(context, claim);
  const code = await generateVerificationCode(context, caller, claim.address);
  const { email } = await getUserView(context, claim.userId);
  await sendVerificationCode(context, caller.language, {
    ...claim,
    code,
    kind: claim.address === email ? 'account' : claim.kind,
  });
  return getUserView(context, claim.userId);
}

export async function resendCode(
  context: ServiceContext,
  caller: Caller,
  userId: string,
  kind: EmailKind,
): Promise<void> {
  const user = await getUserView(context, userId);
  const address = kind === 'work' ? user.pendingWorkEmail : (user.pendingEmail ?? user.email);
  if (!address) throw new ApiError(accountErrors.invalid_code);
  await requestAddress(context, caller, { userId, kind, address });
}

export async function verifyEmail(context: ServiceContext, userId: string, code: string): Promise<User> {
  await context.rateLimiter.consume(CODE_ATTEMPTS_PER_USER, userId);
  const verification = (await listPendingVerifications(context, userId)).find((pending) =>
    isSameSecret(code, pending.code),
  );
  if (!verification) throw new ApiError(accountErrors.invalid_code);
  try {
    await adoptVerifiedAddress(context, verification);
  } catch (error) {
    throw hasErrorCode(error, 'ER_DUP_ENTRY') ? new ApiError(accountErrors.email_taken) : error;
  }
  return getUserView(context, userId);
}
