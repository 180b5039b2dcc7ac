import { sql, type RawBuilder } from 'kysely';
import { createHeader, HEADER_LENGTH } from '../adapters/cipher';
import { defineIndexedColumn, type IndexedColumn } from '../db/encryptedColumn';
import { getRawDatabase, type TableSchema } from '../db/introspection';
import type { Store } from '../db/store';

/** A column that follows the convention of `db/encryptedColumn.ts`. */
export interface DiscoveredColumn extends IndexedColumn {
  table: string;
  valueColumn: string;
  indexColumn: string | undefined;
}

export interface EncryptedValue {
  id: string;
  ciphertext: Buffer;
  index?: Buffer;
}

export function findEncryptedColumns({ name: table, columns }: TableSchema): DiscoveredColumn[] {
  return columns.flatMap((valueColumn) => {
    const name = /^(.+)_encrypted$/.exec(valueColumn)?.[1];
    const indexColumn = columns.find((column) => column === `${name}_index`);
    return name ? { table, valueColumn, indexColumn, ...defineIndexedColumn(table, name) } : [];
  });
}

function selectHeader({ valueColumn }: DiscoveredColumn): RawBuilder<Buffer> {
  return sql`LEFT(${sql.ref(valueColumn)}, ${HEADER_LENGTH})`;
}

/** Returns, in ascending order, up to `limit` IDs after `afterId` whose value is not under the active key. */
export async function listStaleIds(
  store: Store,
  column: DiscoveredColumn,
  afterId: string,
  limit: number,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM ${sql.table(column.table)}
    WHERE id > ${afterId} AND ${selectHeader(column)} <> ${createHeader(store.keyring.activeKeyId)}
    ORDER BY id LIMIT ${limit}`.execute(store.db);
  return rows.map(({ id }) => id);
}

/** Locks and returns the values of `ids`. It skips rows that another transaction holds, and so never waits. */
export async function lockEncryptedValues(
  transaction: Store,
  { table, valueColumn }: DiscoveredColumn,
  ids: string[],
): Promise<EncryptedValue[]> {
  const { rows } = await sql<EncryptedValue>`
    SELECT id, ${sql.ref(valueColumn)} AS ciphertext FROM ${sql.table(table)}
    WHERE id IN (${sql.join(ids)}) AND ${sql.ref(valueColumn)} IS NOT NULL
    FOR UPDATE SKIP LOCKED`.execute(transaction.db);
  return rows;
}

export async function updateEncryptedValues(
  store: Store,
  { table, valueColumn, indexColumn }: DiscoveredColumn,
  values: EncryptedValue[],
): Promise<void> {
  if (values.length === 0) return;
  const ids = values.map(({ id }) => id);
  const selectById = (property: 'ciphertext' | 'index'): RawBuilder<Buffer> =>
    sql`ELT(FIELD(id, ${sql.join(ids)}), ${sql.join(values.map((value) => value[property]))})`;
  await getRawDatabase(store.db)
    .updateTable(table)
    .set({ [valueColumn]: selectById('ciphertext'), ...(indexColumn && { [indexColumn]: selectById('index') }) })
    .where('id', 'in', ids)
    .execute();
}

export async function countValuesByKey(
  store: Store,
  column: DiscoveredColumn,
): Promise<{ keyId: number; valueCount: number }[]> {
  const { rows } = await sql<{ keyId: number; valueCount: number }>`
    SELECT CAST(CONV(HEX(RIGHT(${selectHeader(column)}, 2)), 16, 10) AS UNSIGNED) AS key_id, COUNT(*) AS value_count
    FROM ${sql.table(column.table)} WHERE ${sql.ref(column.valueColumn)} IS NOT NULL GROUP BY key_id`.execute(store.db);
  return rows;
}
