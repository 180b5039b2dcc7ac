import { exchangeErrors, MAX_IMPORT_ROWS } from '@deckle/shared';
import { ApiError } from '../lib/apiError';
import { classifyColumns, scoreHeaderRow } from './columns';
import { MAX_ROW_LENGTH, type ContactRow, type RowFault } from './contact';
import { readRowContact } from './rowContact';

/** The header is looked for among this many leading non-empty rows. */
const HEADER_SEARCH_ROWS = 20;
/** Bounds a table while it is read, before its title and header rows are known. */
const MAX_TABLE_ROWS = MAX_IMPORT_ROWS + HEADER_SEARCH_ROWS;
export const MAX_COLUMNS = 512;
/** The last row of a sheet, joined with spaces, when it only adds up the others. */
const TOTAL_ROW = /^ *(?:(?:grand )?total|合計|総計)[\d .,:]*$/i;

/** A non-empty row. `row` counts from 1 and includes empty rows, as a spreadsheet's row numbers do. */
export interface TableRow {
  row: number;
  cells: string[];
  fault?: RowFault;
}

export interface Table {
  rows: TableRow[];
  sheetName?: string;
  /** True for delimited text, where a cell past the header means that an unquoted delimiter shifted the row. */
  isDelimited: boolean;
}

/** Appends `row` to `table` unless it is empty or a rule such as "-----". Throws as soon as the table has too many rows. */
export function addTableRow({ rows }: Table, { row, cells, fault }: TableRow): void {
  const lastIndex = cells.findLastIndex((cell) => /[\p{L}\p{N}]/u.test(cell));
  if (lastIndex < 0 && !fault) return;
  if (rows.length === MAX_TABLE_ROWS) throw new ApiError(exchangeErrors.import_too_many_rows);
  const isTooLong = lastIndex >= MAX_COLUMNS || cells.reduce((sum, cell) => sum + cell.length, 0) > MAX_ROW_LENGTH;
  rows.push(isTooLong ? { row, cells: [], fault: 'tooLong' } : { row, cells: cells.slice(0, MAX_COLUMNS), fault });
}

/** Returns the index and the score of the row of `rows` that is most like a header. A score of 0 means none is. */
export function findHeaderRow(rows: { cells: string[] }[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }) => scoreHeaderRow(cells));
  const score = Math.max(0, ...scores);
  return { index: scores.indexOf(score), score };
}

/** Yields one result for each row of `table` below its header. Repetitions of the header are skipped. */
export function* readTableContacts({ rows, sheetName, isDelimited }: Table): Generator<ContactRow> {
  const header = findHeaderRow(rows);
  if (header.score === 0) {
    if (rows[0]) yield { row: rows[0].row, sheetName, fault: 'headerMissing' };
    return;
  }
  const headerCells = rows[header.index]?.cells ?? [];
  const columns = classifyColumns(headerCells);
  for (const { row, cells, fault } of rows.slice(header.index + 1)) {
    if (fault) yield { row, sheetName, fault };
    else if (isDelimited && cells.slice(columns.length).some(Boolean)) yield { row, fault: 'extraCells' };
    else if (row === rows.at(-1)?.row && TOTAL_ROW.test(cells.join(' '))) yield { row, sheetName, fault: 'total' };
    else if (cells.some((cell, index) => cell !== headerCells[index])) {
      yield { row, sheetName, contact: readRowContact(columns, cells) };
    }
  }
}

/** Throws if `tables` have more than `MAX_IMPORT_ROWS` rows below their headers. */
export function assertRowLimit(tables: Table[]): void {
  if (tables.reduce((sum, { rows }) => sum + rows.length, 0) <= MAX_IMPORT_ROWS) return;
  const dataRowCount = tables.reduce((sum, { rows }) => sum + rows.length - findHeaderRow(rows).index - 1, 0);
  if (dataRowCount > MAX_IMPORT_ROWS) throw new ApiError(exchangeErrors.import_too_many_rows);
}
