import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, sql, type Kysely } from 'kysely';
import type { Tables } from './tables';

export type RawRow = Record<string, unknown>;
export type RawDatabase = Kysely<Record<string, RawRow>>;

/** All names are SQL names. */
export interface TableSchema {
  name: string;
  /** Excludes generated columns. */
  columns: string[];
  primaryKey: string[];
}

/** Returns `db` for queries on tables that are discovered at run time, with SQL names and no camelCase mapping. */
export function getRawDatabase(db: Kysely<Tables>): RawDatabase {
  return db.withoutPlugins() as unknown as RawDatabase;
}

/** Describes the application's tables as they are in the database, whichever release created them. */
export async function listTables(db: Kysely<Tables>): Promise<TableSchema[]> {
  const { rows } = await sql<{ tableName: string; columnName: string; keyPosition: number | null }>`
    SELECT c.table_name AS table_name, c.column_name AS column_name, k.seq_in_index AS key_position
    FROM information_schema.columns c
    LEFT JOIN information_schema.statistics k ON k.table_schema = DATABASE() AND k.index_name = 'PRIMARY'
      AND k.table_name = c.table_name AND k.column_name = c.column_name
    WHERE c.table_schema = DATABASE() AND c.generation_expression = ''
      AND c.table_name NOT IN (${DEFAULT_MIGRATION_TABLE}, ${DEFAULT_MIGRATION_LOCK_TABLE})
    ORDER BY c.table_name, k.seq_in_index, c.ordinal_position`.execute(db);
  const tables = new Map<string, TableSchema>();
  for (const { tableName, columnName, keyPosition } of rows) {
    const table = tables.get(tableName) ?? { name: tableName, columns: [], primaryKey: [] };
    table.columns.push(columnName);
    if (keyPosition !== null) table.primaryKey.push(columnName);
    tables.set(tableName, table);
  }
  return [...tables.values()];
}
