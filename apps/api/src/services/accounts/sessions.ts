import { accountErrors, commonErrors, type Session } from '@deckle/shared';
import { jwtVerify, SignJWT, type JWTVerifyGetKey } from 'jose';
import { randomUUID, type KeyObject } from 'node:crypto';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../../lib/time';
import { generateToken } from '../../lib/tokens';
import { recordAuditEvent } from '../../models/auditEvents';
import {
  deleteSession,
  deleteUserSessions,
  hasSession,
  lockSessionByRefreshToken,
  saveSession,
  type StoredSession,
} from '../../models/sessions';
import { getUser } from '../../models/users';
import type { ServiceContext } from '../context';
import type { MemberPrincipal } from './caller';
import { getUserView } from './userView';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 60 * DAY_MS;
/** How long a rotated refresh token still works, for a client that never received the response. */
const ROTATION_GRACE_MS = 30 * SECOND_MS;
const TOKEN_AUDIENCE = 'deckle-member';

async function issueTokens(
  context: ServiceContext,
  session: Omit<StoredSession, 'expiresAt'>,
): Promise<Required<Session>> {
  const { keyring } = context;
  const refreshToken = generateToken();
  await saveSession(
    context,
    { ...session, expiresAt: addMilliseconds(context.getNow(), REFRESH_TOKEN_LIFETIME_MS) },
    refreshToken,
  );
  const accessToken = await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256', kid: String(keyring.activeKeyId) })
    .setSubject(session.userId)
    .setAudience(TOKEN_AUDIENCE)
    .setJti(randomUUID())
    .setIssuedAt(context.getNow())
    .setExpirationTime(addMilliseconds(context.getNow(), ACCESS_TOKEN_LIFETIME_MS))
    .sign(getSigningKey(context, keyring.activeKeyId));
  return { accessToken, refreshToken, user: await getUserView(context, session.userId) };
}

function getSigningKey(context: ServiceContext, keyId: number): KeyObject {
  const key = context.keyring.findSigningKey(keyId);
  if (!key) throw new ApiError(commonErrors.unauthenticated);
  return key;
}

export interface CheckedPassword {
  userId: string;
  passwordHash: string;
}

/** Locks the user, and fails if their password has changed since it was checked outside the transaction. */
export async function requireUnchangedPassword(transaction: ServiceContext, checked: CheckedPassword): Promise<void> {
  const { passwordHash } = await getUser(transaction, checked.userId, { forUpdate: true });
  if (passwordHash !== checked.passwordHash) throw new ApiError(accountErrors.invalid_credentials);
}

export function startSession(context: ServiceContext, checked: CheckedPassword): Promise<Required<Session>> {
  const { userId } = checked;
  return runTransaction(context, async (transaction) => {
    await requireUnchangedPassword(transaction, checked);
    await recordAuditEvent(transaction, { action: 'member.signed_in', actorId: userId });
    return issueTokens(transaction, { id: randomUUID(), userId, generation: 0, rotatedAt: context.getNow() });
  });
}

/** Rotates the refresh token. Reuse of an older token outside the grace period ends the session. */
export async function refreshSession(context: ServiceContext, refreshToken: string): Promise<Required<Session>> {
  const tokens = await runTransaction(context, async (transaction) => {
    const match = await lockSessionByRefreshToken(transaction, refreshToken);
    if (!match) return undefined;
    const { tokenGeneration, ...session } = match;
    const now = context.getNow();
    if (tokenGeneration === session.generation) {
      return issueTokens(transaction, { ...session, generation: session.generation + 1, rotatedAt: now });
    }
    if (tokenGeneration === session.generation - 1 && now < addMilliseconds(session.rotatedAt, ROTATION_GRACE_MS)) {
      return issueTokens(transaction, session);
    }
    await deleteSession(transaction, session.id);
    await recordAuditEvent(transaction, { action: 'refresh_token.reused', subjectId: session.userId });
    return undefined;
  });
  if (!tokens) throw new ApiError(commonErrors.unauthenticated);
  return tokens;
}

export function endSession(context: ServiceContext, refreshToken: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const session = await lockSessionByRefreshToken(transaction, refreshToken);
    if (session) await deleteSession(transaction, session.id);
  });
}

export function endAllSessions(context: ServiceContext, userId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await deleteUserSessions(transaction, userId);
    await recordAuditEvent(transaction, { action: 'member.signed_out_everywhere', actorId: userId });
  });
}

/** Verifies an access token and that its session still exists, so that signing out takes effect at once. */
export async function authenticateMember(context: ServiceContext, accessToken: string): Promise<MemberPrincipal> {
  const getKey: JWTVerifyGetKey = ({ kid }) => getSigningKey(context, Number(kid));
  const options = { algorithms: ['HS256'], audience: TOKEN_AUDIENCE, currentDate: context.getNow() };
  const token = await jwtVerify<{ sub: string; sid: string }>(accessToken, getKey, options).catch(() => undefined);
  if (!token || !(await hasSession(context, token.payload.sid))) throw new ApiError(commonErrors.unauthenticated);
  return { userId: token.payload.sub, sessionId: token.payload.sid };
}
