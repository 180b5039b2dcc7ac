import { CamelCasePlugin, Kysely, MysqlDialect } from 'kysely';
import { createPool, type Pool, type PoolOptions } from 'mysql2';
import type { Tables } from './tables';

export interface DatabaseConnection {
  db: Kysely<Tables>;
  pool: Pool;
  databaseName: string;
}

const POOL_SIZE = 16;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Creates a lazy connection pool. `db.destroy()` closes it. */
export function connectDatabase(databaseUrl: string, options: PoolOptions = {}): DatabaseConnection {
  const pool = createPool({
    uri: databaseUrl,
    connectionLimit: POOL_SIZE,
    timezone: 'Z',
    charset: 'utf8mb4',
    ...options,
  });
  const db = new Kysely<Tables>({ dialect: new MysqlDialect({ pool }), plugins: [new CamelCasePlugin()] });
  return { db, pool, databaseName: getDatabaseName(databaseUrl) };
}
