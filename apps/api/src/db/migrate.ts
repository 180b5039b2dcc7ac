import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS } from './migrations';
import { hasErrorCode } from './store';
import type { Tables } from './tables';

export const MIGRATION_NAMES = Object.keys(MIGRATIONS);

function createMigration(statements: string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** Applies those of `names` that are pending, under a MySQL advisory lock, so that concurrent callers take turns. */
export async function migrateDatabase(db: Kysely<Tables>, names = MIGRATION_NAMES): Promise<void> {
  const migrations = Object.entries(MIGRATIONS)
    .filter(([name]) => names.includes(name))
    .map(([name, statements]) => [name, createMigration(statements)]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

export async function listAppliedMigrations(db: Kysely<Tables>): Promise<string[]> {
  try {
    const query = sql<{ name: string }>`SELECT name FROM ${sql.table(DEFAULT_MIGRATION_TABLE)} ORDER BY name`;
    return (await query.execute(db)).rows.map(({ name }) => name);
  } catch (error) {
    if (hasErrorCode(error, 'ER_NO_SUCH_TABLE')) return [];
    throw error;
  }
}
