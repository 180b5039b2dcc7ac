import type { Kysely } from 'kysely';
import { setTimeout } from 'node:timers/promises';
import type { Keyring } from '../adapters/keyring';
import type { Tables } from './tables';

/** What a model function needs. Inside `runTransaction`, `db` is the transaction. */
export interface Store {
  db: Kysely<Tables>;
  keyring: Keyring;
  getNow: () => Date;
}

const MAX_DEADLOCK_RETRIES = 6;
const DEADLOCK_BACKOFF_MS = 10;

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/**
 * Runs `operation` in a READ COMMITTED transaction, or in the enclosing one. A deadlock runs it again, so it must have
 * no effect outside the database.
 */
export async function runTransaction<Context extends Store, Result>(
  context: Context,
  operation: (transaction: Context) => Promise<Result>,
): Promise<Result> {
  if (context.db.isTransaction) return operation(context);
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await context.db
        .transaction()
        .setIsolationLevel('read committed')
        .execute((db) => operation({ ...context, db }));
    } catch (error) {
      if (!hasErrorCode(error, 'ER_LOCK_DEADLOCK') || retryCount === MAX_DEADLOCK_RETRIES) throw error;
      await setTimeout(Math.random() * DEADLOCK_BACKOFF_MS * 2 ** retryCount);
    }
  }
}
