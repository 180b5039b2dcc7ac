import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import { hashSha256 } from '../lib/tokens';

export type StoredSession = Tables['sessions'];

/** Inserts or updates `session`, and adds `refreshToken` to its current generation. */
export async function saveSession(store: Store, session: StoredSession, refreshToken: string): Promise<void> {
  const { id, generation, rotatedAt, expiresAt } = session;
  await store.db
    .insertInto('sessions')
    .values(session)
    .onDuplicateKeyUpdate({ generation, rotatedAt, expiresAt })
    .execute();
  await store.db
    .insertInto('refreshTokens')
    .values({ tokenHash: hashSha256(refreshToken), sessionId: id, generation, expiresAt })
    .execute();
}

export async function lockSessionByRefreshToken(
  store: Store,
  refreshToken: string,
): Promise<(StoredSession & { tokenGeneration: number }) | undefined> {
  return store.db
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .selectAll('sessions')
    .select('refreshTokens.generation as tokenGeneration')
    .where('tokenHash', '=', hashSha256(refreshToken))
    .where('refreshTokens.expiresAt', '>', store.getNow())
    .forUpdate()
    .executeTakeFirst();
}

export async function hasSession(store: Store, sessionId: string): Promise<boolean> {
  return Boolean(await store.db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst());
}

export async function deleteSession(store: Store, sessionId: string): Promise<void> {
  await store.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(store: Store, userId: string, retainedSessionId = ''): Promise<void> {
  await store.db.deleteFrom('sessions').where('userId', '=', userId).where('id', '!=', retainedSessionId).execute();
}
