import { createDecodingError, exchangeErrors, MAX_IMPORT_ROWS } from '@deckle/shared';
import { ApiError } from '../lib/apiError';
import type { ContactRow } from './contact';
import { readCsvTable } from './csvReader';
import { decodeText } from './decoding';
import { findHeaderRow, readTableContacts, type Table } from './table';
import { isVCardText, readVCard, splitVCards } from './vCardReader';
import { readXlsxTables } from './xlsxReader';

const ZIP_SIGNATURE = '504b0304';
/** XLS or a password-protected XLSX, PDF, PNG and JPEG. */
const UNSUPPORTED_SIGNATURE = /^(?:d0cf11e0|25504446|89504e47|ffd8ff)/;

function decodeFile(bytes: Buffer, encoding: string): string {
  try {
    const text = decodeText(bytes, encoding);
    // UTF-16 can decode without an error in another encoding, but leaves a NUL beside each line feed.
    if (!text.includes('\n\0') && !text.includes('\0\n')) return text;
  } catch (error) {
    if (error instanceof RangeError) throw new ApiError(exchangeErrors.unknown_encoding);
  }
  throw new ApiError(createDecodingError(encoding));
}

function* readVCardRows(text: string, encoding: string): Generator<ContactRow> {
  const vCardTexts = splitVCards(text, MAX_IMPORT_ROWS + 1);
  if (vCardTexts.length === 0) throw new ApiError(exchangeErrors.import_unsupported_format);
  if (vCardTexts.length > MAX_IMPORT_ROWS) throw new ApiError(exchangeErrors.import_too_many_rows);
  const charset = /^utf-16/i.test(encoding) ? 'utf-8' : encoding;
  for (const [index, vCardText] of vCardTexts.entries()) yield readVCard(vCardText, index + 1, charset);
}

function* readTableRows(tables: Table[]): Generator<ContactRow> {
  if (tables.every(({ rows }) => rows.length === 0)) throw new ApiError(exchangeErrors.import_empty);
  if (tables.every(({ rows }) => !findHeaderRow(rows).score)) throw new ApiError(exchangeErrors.import_header_missing);
  for (const table of tables) yield* readTableContacts(table);
}

/**
 * Reads a vCard, CSV or XLSX file, recognised by its content. Rows are converted as they are iterated.
 * A fault of the whole file throws an ApiError before the first row.
 */
export async function readContactFile(bytes: Buffer, encoding: string): Promise<Iterable<ContactRow>> {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === ZIP_SIGNATURE) return readTableRows(await readXlsxTables(bytes));
  if (UNSUPPORTED_SIGNATURE.test(signature)) throw new ApiError(exchangeErrors.import_unsupported_format);
  const text = decodeFile(bytes, encoding);
  return isVCardText(text) ? readVCardRows(text, encoding) : readTableRows([await readCsvTable(text)]);
}
