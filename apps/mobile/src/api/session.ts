import { authEndpoints, type Session, type User } from '@deckle/shared';
import { runWithTabLock } from '../lib/tabs';
import { deleteTokens, readTokens, writeTokens } from '../lib/tokenStore';
import { hasErrorStatus } from './errors';
import { sendRequest } from './transport';

/** Receives the user of a new or refreshed session, or `null` when the server refuses to refresh it. */
type SessionListener = (user: User | null, cause: SessionCause) => void;
type SessionCause = 'signIn' | 'refresh';

const listeners = new Set<SessionListener>();
let lastOperation: Promise<unknown> = Promise.resolve();

export function subscribeToSession(listener: SessionListener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Serialises the operations that rotate the refresh token, within this tab and across tabs. */
function runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(() => runWithTabLock('session', operation));
  lastOperation = result.catch(() => undefined);
  return result;
}

async function storeSession(session: Session, cause: SessionCause): Promise<Session> {
  await writeTokens(session);
  for (const listener of listeners) listener(session.user, cause);
  return session;
}

export function startSession(requestSession: () => Promise<Session>): Promise<User> {
  return runExclusively(async () => (await storeSession(await requestSession(), 'signIn')).user);
}

/** Returns an access token other than `staleToken`. Concurrent callers share one refresh. */
export function refreshAccessToken(staleToken?: string): Promise<string> {
  return runExclusively(async () => {
    const tokens = await readTokens();
    if (tokens && tokens.accessToken !== staleToken) return tokens.accessToken;
    try {
      const body = { refreshToken: tokens?.refreshToken };
      return (await storeSession(await sendRequest(authEndpoints.refreshSession, { body }), 'refresh')).accessToken;
    } catch (error) {
      if (hasErrorStatus(error, 401)) {
        await deleteTokens();
        for (const listener of listeners) listener(null, 'refresh');
      }
      throw error;
    }
  });
}

/** Deletes the tokens from the device and returns the refresh token, for `revokeSession`. */
export function forgetSession(): Promise<string | undefined> {
  return runExclusively(async () => {
    const tokens = await readTokens();
    await deleteTokens();
    return tokens?.refreshToken;
  });
}

/**
 * Ends the session of `refreshToken`, or of the browser's cookie, on the server. `isStillRequired` is evaluated under
 * the lock, because a sign-in in the meantime replaces the cookie.
 */
export function revokeSession(refreshToken: string | undefined, isStillRequired: () => boolean): Promise<void> {
  return runExclusively(async () => {
    if (isStillRequired()) await sendRequest(authEndpoints.signOut, { body: { refreshToken } });
  });
}
