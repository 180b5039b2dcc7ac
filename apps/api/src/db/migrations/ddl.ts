export const UUID = 'CHAR(36) CHARACTER SET ascii COLLATE ascii_bin';
export const BLIND_INDEX = 'BINARY(19)';

/** MySQL commits each DDL statement, so a statement must be repeatable after an interrupted migration. */
export function createTable(name: string, definition: string): string {
  return `CREATE TABLE IF NOT EXISTS ${name} (${definition}) ENGINE=InnoDB CHARACTER SET utf8mb4 COLLATE utf8mb4_bin`;
}
