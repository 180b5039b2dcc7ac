import type { Language } from '@deckle/shared';
import { stringify, type Options } from 'csv-stringify/sync';
import { listExportColumns, type ExportRecord } from './exportColumns';
import { addFormulaGuard } from './formulaGuard';
import { createGoogleRow } from './googleColumns';

const CSV_OPTIONS: Options = {
  // Without a byte order mark, Excel reads the file in the system's legacy encoding.
  bom: true,
  header: true,
  record_delimiter: 'windows',
  quoted_match: /[\n\t;]/,
  cast: { string: addFormulaGuard, date: (date) => date.toISOString() },
};

export function writeCsv(records: ExportRecord[], language: Language): Buffer {
  const columns = listExportColumns(language);
  const rows = records.map((record) => columns.map((column) => column.getValue(record)));
  return Buffer.from(stringify(rows, { ...CSV_OPTIONS, columns: columns.map(({ header }) => header) }));
}

export function writeGoogleCsv(records: ExportRecord[], language: Language): Buffer {
  const columns = Object.keys(createGoogleRow({ fields: {}, unassignedText: [], memos: [] }, language));
  const rows = records.map((record) => Object.values(createGoogleRow(record, language)));
  return Buffer.from(stringify(rows, { ...CSV_OPTIONS, columns }));
}
