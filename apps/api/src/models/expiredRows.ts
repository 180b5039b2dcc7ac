import type { Store } from '../db/store';

const EXPIRING_TABLES = ['emailVerifications', 'passwordResets', 'refreshTokens', 'sessions', 'staffSessions'] as const;

export async function deleteExpiredRows(store: Store): Promise<void> {
  const now = store.getNow();
  for (const table of EXPIRING_TABLES) await store.db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  await store.db.deleteFrom('rateLimits').where('expire', '<', now.getTime()).execute();
}
