import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

function createMigration(statements: string[]): Migration {
  return {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  };
}

/** Applies the pending migrations under a MySQL advisory lock, so that concurrent callers take turns. */
export async function migrateDatabase(db: Kysely<Tables>): Promise<void> {
  const migrations = Object.entries(MIGRATIONS).map(([name, statements]) => [name, createMigration(statements)]);
  const provider = { getMigrations: async () => Object.fromEntries(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
