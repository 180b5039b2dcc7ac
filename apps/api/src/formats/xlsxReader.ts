// ExcelJS is not used for reading: its streaming reader spools worksheets to unencrypted temporary files and decodes
// each chunk separately, which breaks multi-byte characters, and its other reader has no bound on time or memory.
import { exchangeErrors, MAX_IMPORT_BYTES } from '@deckle/shared';
import { format, isDateFormat } from 'numfmt';
import { ApiError } from '../lib/apiError';
import { addTableRow, assertRowLimit, MAX_COLUMNS, type Table } from './table';
import { openXlsxPackage, type XlsxPackage, type XmlAttributes } from './xlsxPackage';
import { readWorkbook, RichTextCollector, unescapeCellText, type Workbook } from './xlsxWorkbook';

/** Any number of cells can refer to one long shared string, so the unpacked size does not bound the text. */
const MAX_TEXT_LENGTH = 3 * MAX_IMPORT_BYTES;

/** Returns a number as its cell shows it, which keeps the zeros of "000-0000". Dates become ISO 8601. */
function formatNumber(value: number, numberFormat = 'General'): string {
  if (/^(?:general|@)$|E\+/i.test(numberFormat)) return String(value);
  return format(isDateFormat(numberFormat) ? 'yyyy-mm-dd' : numberFormat, value, {
    throws: false,
    invalid: String(value),
  });
}

function resolveCellValue(workbook: Workbook, { t: type = 'n', s: styleIndex }: XmlAttributes, value: string): string {
  if (value === '') return '';
  if (type === 's') return workbook.sharedStrings[Number(value)] ?? '';
  return type === 'n'
    ? formatNumber(Number(value), workbook.numberFormats[Number(styleIndex)])
    : unescapeCellText(value);
}

/** Returns the zero-based column of a reference such as "AB12". */
function parseColumnIndex(reference: string): number {
  return [...reference.replace(/\d+$/, '')].reduce((column, letter) => column * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

async function visitSheetRows(
  xlsx: XlsxPackage,
  workbook: Workbook,
  path: string,
  visitRow: (row: number, cells: string[]) => void,
): Promise<void> {
  const richText = new RichTextCollector();
  let row = 0;
  let cells: string[] = [];
  let columnIndex = -1;
  let cellAttributes: XmlAttributes = {};

  function setCellText(text: string): void {
    const index = Math.min(columnIndex, MAX_COLUMNS);
    while (cells.length < index) cells.push('');
    cells[index] = text;
  }

  await xlsx.visitPart(path, {
    onOpen(name, attributes) {
      if (name === 'c') {
        columnIndex = attributes.r ? parseColumnIndex(attributes.r) : columnIndex + 1;
        cellAttributes = attributes;
      } else if (name === 'row') {
        row = Number(attributes.r) || row + 1;
        cells = [];
        columnIndex = -1;
      } else richText.onOpen(name);
    },
    onClose(name, text) {
      if (name === 'v') setCellText(resolveCellValue(workbook, cellAttributes, text));
      else if (name === 'is') setCellText(richText.takeText());
      else if (name === 'row') visitRow(row, cells);
      else richText.onClose(name, text);
    },
  });
}

async function readVisibleSheets(xlsx: XlsxPackage): Promise<Table[]> {
  const workbook = await readWorkbook(xlsx);
  const tables: Table[] = [];
  let textLength = 0;
  for (const { name, path } of workbook.visibleSheets) {
    const table: Table = {
      rows: [],
      isDelimited: false,
      sheetName: workbook.visibleSheets.length > 1 ? name : undefined,
    };
    tables.push(table);
    await visitSheetRows(xlsx, workbook, path, (row, cells) => {
      for (const cell of cells) textLength += cell.length + 1;
      if (textLength > MAX_TEXT_LENGTH) throw new ApiError(exchangeErrors.import_workbook_too_large);
      addTableRow(table, { row, cells });
    });
    assertRowLimit(tables);
  }
  return tables;
}

/** Returns one table for each visible worksheet. */
export async function readXlsxTables(bytes: Buffer): Promise<Table[]> {
  try {
    return await readVisibleSheets(await openXlsxPackage(bytes));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError(exchangeErrors.import_corrupt_workbook);
  }
}
