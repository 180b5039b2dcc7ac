import { sql, type Expression, type SqlBool } from 'kysely';
import { getRawDatabase, type RawRow, type TableSchema } from '../db/introspection';
import type { Store } from '../db/store';
import { readPages } from '../lib/asyncIterables';

const PAGE_SIZE = 500;

/** Spells out `(a, b) > (x, y)`, for which MySQL would not use an index range. */
function createKeysetCondition([column, ...remainingColumns]: string[], row: RawRow): Expression<SqlBool> {
  if (column === undefined) return sql`FALSE`;
  const [reference, value] = [sql.ref(column), row[column]];
  return sql`(${reference} > ${value} OR (${reference} = ${value} AND ${createKeysetCondition(remainingColumns, row)}))`;
}

/** Reads a whole table in primary key order, one page at a time. */
export function readRowPages(store: Store, { name, columns, primaryKey }: TableSchema): AsyncIterable<RawRow[]> {
  const query = getRawDatabase(store.db)
    .selectFrom(name)
    .select(columns)
    .orderBy(sql.join(primaryKey.map(sql.ref)))
    .limit(PAGE_SIZE);
  return readPages<RawRow>((lastRow) =>
    (lastRow ? query.where(createKeysetCondition(primaryKey, lastRow)) : query).execute(),
  );
}

export async function countRows(store: Store, table: string): Promise<number> {
  const query = getRawDatabase(store.db)
    .selectFrom(table)
    .select(sql<number>`COUNT(*)`.as('count'));
  return (await query.executeTakeFirstOrThrow()).count;
}

export async function insertRows(store: Store, table: string, rows: RawRow[]): Promise<void> {
  await getRawDatabase(store.db).insertInto(table).values(rows).execute();
}

/** Lets `operation` insert the tables of a consistent snapshot in any order. `transaction` must be a transaction. */
export async function withoutForeignKeyChecks(transaction: Store, operation: () => Promise<void>): Promise<void> {
  await sql`SET foreign_key_checks = 0`.execute(transaction.db);
  try {
    await operation();
  } finally {
    await sql`SET foreign_key_checks = 1`.execute(transaction.db);
  }
}
