import { exchangeErrors } from '@deckle/shared';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { ApiError } from '../lib/apiError';
import { forEachTimeSliced } from '../lib/timeSlicing';
import { MAX_ROW_LENGTH } from './contact';
import { removeFormulaGuard } from './formulaGuard';
import { addTableRow, assertRowLimit, findHeaderRow, type Table, type TableRow } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const BATCH_ROWS = 100;
const SAMPLE_BYTES = 64 * 1024;
/** A spreadsheet's own row limit. A file with more lines is refused before it is parsed. */
const MAX_LINE_COUNT = 2 ** 20;

interface CsvRecord {
  cells: string[];
  /** The offset in the input at which the next record starts. */
  endOffset: number;
}

/** Parses up to `BATCH_ROWS` records, and stops before the first malformed one. */
function parseLeadingRecords(
  bytes: Buffer,
  options: Pick<Options, 'delimiter' | 'relax_quotes' | 'trim'>,
): CsvRecord[] {
  const records: CsvRecord[] = [];
  try {
    parse(bytes, {
      ...options,
      record_delimiter: '\n',
      relax_column_count: true,
      to: BATCH_ROWS,
      on_record: (cells, info) => {
        records.push({ cells, endOffset: info.bytes });
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
  }
  return records;
}

/** Reads a line with stray quotes on its own, so that an unclosed quote cannot swallow the rows after it. */
function parseMalformedLine(line: Buffer, delimiter: string): Omit<TableRow, 'row'> {
  if (line.length >= MAX_ROW_LENGTH) return { cells: [], fault: 'tooLong' };
  const [record] = parseLeadingRecords(line, { delimiter, relax_quotes: true });
  return { cells: record?.cells ?? [], fault: !record && line.includes('"') ? 'unclosedQuote' : undefined };
}

/** `bytes` is UTF-8 in which every line ends with LF. */
function* parseRows(bytes: Buffer, delimiter: string): Generator<TableRow> {
  let offset = 0;
  let row = 0;
  while (offset < bytes.length) {
    const wholeLines = bytes.subarray(offset, bytes.lastIndexOf('\n', offset + MAX_ROW_LENGTH) + 1);
    const records = parseLeadingRecords(wholeLines, { delimiter, trim: true });
    for (const { cells } of records) yield { row: ++row, cells };
    const lastRecord = records.at(-1);
    const endOffset = lastRecord ? offset + lastRecord.endOffset : bytes.indexOf('\n', offset) + 1;
    if (!lastRecord) yield { row: ++row, ...parseMalformedLine(bytes.subarray(offset, endOffset), delimiter) };
    offset = endOffset;
  }
}

/** Returns the delimiter with which the first rows contain the best header. */
function detectDelimiter(bytes: Buffer): string {
  const scores = DELIMITERS.map((delimiter) => {
    const records = parseLeadingRecords(bytes.subarray(0, SAMPLE_BYTES), { delimiter, relax_quotes: true });
    return findHeaderRow(records.filter(({ cells }) => cells.some(Boolean))).score;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export async function readCsvTable(text: string): Promise<Table> {
  const lines = text.trimEnd().split(/\r{0,2}\n|\r/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw new ApiError(exchangeErrors.import_too_many_rows);
  const bytes = Buffer.from(`${lines.join('\n')}\n`);
  const table: Table = { rows: [], isDelimited: true };
  await forEachTimeSliced(parseRows(bytes, detectDelimiter(bytes)), (row) =>
    addTableRow(table, { ...row, cells: row.cells.map(removeFormulaGuard) }),
  );
  assertRowLimit([table]);
  return table;
}
