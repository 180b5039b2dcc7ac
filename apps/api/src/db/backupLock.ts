import { sql, type Kysely } from 'kysely';
import { OperationalError } from '../lib/operationalError';
import type { Tables } from './tables';

// Advisory locks are server-wide, and their names have at most 64 characters.
const LOCK_NAME = sql`LEFT(CONCAT('backup:', DATABASE()), 64)`;

/** Runs `operation` on one connection that holds the backup lock. MySQL releases the lock if the process dies. */
export function withBackupLock<Result>(
  db: Kysely<Tables>,
  operation: (connection: Kysely<Tables>) => Promise<Result>,
): Promise<Result> {
  return db.connection().execute(async (connection) => {
    const { rows } = await sql<{ acquired: number }>`SELECT GET_LOCK(${LOCK_NAME}, 0) AS acquired`.execute(connection);
    if (!rows[0]?.acquired) throw new OperationalError('A backup is running. Try again when it has ended.');
    try {
      return await operation(connection);
    } finally {
      await sql`DO RELEASE_LOCK(${LOCK_NAME})`.execute(connection);
    }
  });
}

export async function isBackupRunning(db: Kysely<Tables>): Promise<boolean> {
  const { rows } = await sql<{ free: number }>`SELECT IS_FREE_LOCK(${LOCK_NAME}) AS free`.execute(db);
  return !rows[0]?.free;
}
