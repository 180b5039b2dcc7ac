import { authEndpoints, SESSION_TRANSPORT_HEADER, type Session } from '@deckle/shared';
import type { Request } from 'express';
import { getCookie } from '../middleware/requestInfo';
import { resendCode, verifyEmail } from '../services/accounts/emailVerification';
import { requestPasswordReset, resetPassword } from '../services/accounts/passwordChanges';
import { endAllSessions, endSession, REFRESH_TOKEN_LIFETIME_MS, refreshSession } from '../services/accounts/sessions';
import { signIn, signUp } from '../services/accounts/signIn';
import { clearMemberHintCookie, setMemberHintCookie } from './memberHint';
import { defineMemberRoute, definePublicRoute, getCookieOptions, type HttpExchange } from './route';

const REFRESH_COOKIE_NAME = 'deckle_refresh';
const REFRESH_COOKIE_PATH = '/auth';

/** The header needs a CORS preflight, so a page of another origin cannot make the server read or set the cookie. */
function usesCookieTransport(request: Request): boolean {
  return request.get(SESSION_TRANSPORT_HEADER) === 'cookie';
}

function readRefreshToken({ request, body }: HttpExchange & { body: { refreshToken?: string } }): string {
  return usesCookieTransport(request) ? getCookie(request, REFRESH_COOKIE_NAME) : (body.refreshToken ?? '');
}

function deliverSession(exchange: HttpExchange, session: Required<Session>): Session {
  const { context, request, response } = exchange;
  if (!usesCookieTransport(request)) return session;
  const { refreshToken, ...body } = session;
  response.cookie(REFRESH_COOKIE_NAME, refreshToken, {
    ...getCookieOptions(context, REFRESH_COOKIE_PATH),
    maxAge: REFRESH_TOKEN_LIFETIME_MS,
  });
  setMemberHintCookie(exchange, REFRESH_TOKEN_LIFETIME_MS);
  return body;
}

function clearSessionCookies(exchange: HttpExchange): void {
  exchange.response.clearCookie(REFRESH_COOKIE_NAME, getCookieOptions(exchange.context, REFRESH_COOKIE_PATH));
  clearMemberHintCookie(exchange);
}

export const authRoutes = [
  definePublicRoute(authEndpoints.signUp, async (input) =>
    deliverSession(input, await signUp(input.context, input.caller, input.body)),
  ),
  definePublicRoute(authEndpoints.signIn, async (input) =>
    deliverSession(input, await signIn(input.context, input.caller, input.body)),
  ),
  definePublicRoute(authEndpoints.refreshSession, async (input) =>
    deliverSession(input, await refreshSession(input.context, readRefreshToken(input))),
  ),
  definePublicRoute(authEndpoints.signOut, async (input) => {
    await endSession(input.context, readRefreshToken(input));
    if (usesCookieTransport(input.request)) clearSessionCookies(input);
  }),
  defineMemberRoute(authEndpoints.signOutEverywhere, ({ context, userId }) => endAllSessions(context, userId)),
  defineMemberRoute(authEndpoints.verifyEmail, ({ context, userId, body }) => verifyEmail(context, userId, body.code)),
  defineMemberRoute(authEndpoints.resendCode, ({ context, caller, userId, body }) =>
    resendCode(context, caller, userId, body.kind),
  ),
  definePublicRoute(authEndpoints.requestPasswordReset, ({ context, caller, body }) =>
    requestPasswordReset(context, caller, body.email),
  ),
  definePublicRoute(authEndpoints.resetPassword, ({ context, caller, body }) => resetPassword(context, caller, body)),
];
