import type { Language, LocalizedText } from '@deckle/shared';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { forEachTimeSliced } from '../lib/timeSlicing';
import { listExportColumns, type CellValue, type ExportRecord } from './exportColumns';

const SHEET_NAME: LocalizedText = { en: 'Cards', ja: '名刺' };
const COLUMN_WIDTH = 24;
const TEXT_STYLE = { numFmt: '@' };
const NUMBER_STYLE = { numFmt: '0' };
const DATE_STYLE = { numFmt: 'yyyy-mm-dd hh:mm' };
/** Excel rejects a cell of more than 32,767 UTF-16 code units; a code point takes at most two. */
const MAX_CELL_CHARACTERS = 16_000;
const CELL_CHUNK = new RegExp(`.{1,${MAX_CELL_CHARACTERS}}`, 'gsu');

/** Escapes text that reads as SpreadsheetML's `_xHHHH_`, and continues overlong text in cells after the last column. */
function encodeRow(values: (CellValue | undefined)[]): (CellValue | null)[] {
  const overflowChunks: string[] = [];
  const cells = values.map((value) => {
    if (typeof value !== 'string' || value.length <= MAX_CELL_CHARACTERS) return value;
    const [firstChunk, ...otherChunks] = value.match(CELL_CHUNK) ?? [];
    overflowChunks.push(...otherChunks);
    return firstChunk;
  });
  return [...cells, ...overflowChunks].map((cell = '') =>
    typeof cell === 'string' ? cell.replace(/_(?=x[\dA-Fa-f]{4}_)|[\uFFFE\uFFFF]/g, escapeCharacter) || null : cell,
  );
}

function escapeCharacter(character: string): string {
  return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

/** Writes users' text as string cells in the Text format, so that it stays as typed even when a cell is edited. */
export async function writeXlsx(records: ExportRecord[], language: Language): Promise<Buffer> {
  // Loaded on first use, since only the export job needs this large module.
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  const bytes = buffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true, useSharedStrings: true });
  const sheet = workbook.addWorksheet(SHEET_NAME[language], { views: [{ state: 'frozen', ySplit: 1 }] });
  const columns = listExportColumns(language);
  sheet.columns = columns.map(({ header }) => ({ header, width: COLUMN_WIDTH }));
  sheet.getRow(1).font = { name: 'Calibri', size: 11, bold: true };
  await forEachTimeSliced(records, (record) => {
    const row = sheet.addRow(encodeRow(columns.map((column) => column.getValue(record))));
    row.eachCell((cell) => {
      if (typeof cell.value === 'string') cell.style = TEXT_STYLE;
      else cell.style = cell.value instanceof Date ? DATE_STYLE : NUMBER_STYLE;
    });
    row.commit();
  });
  await workbook.commit();
  return bytes;
}
