import { hasNameOrCompany, MAX_REPORTED_IMPORT_ERRORS, type ImportResult, type Language } from '@deckle/shared';
import type { RateLimit } from '../../adapters/rateLimiter';
import type { ContactRow, ParsedContact } from '../../formats/contact';
import { readContactFile } from '../../formats/contactFile';
import { MINUTE_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import { describeInvalidFields, describeRowFault } from '../../views/importMessages';
import { resolveBookId } from '../cards/cardAccess';
import type { ServiceContext } from '../context';
import { ImportWriter } from './importWriter';

/** Rows are converted and encrypted on the event loop, which other requests get back after each batch. */
const BATCH_ROWS = 250;
const IMPORTS_PER_USER: RateLimit = { name: 'import', maxCount: 120, windowMs: 10 * MINUTE_MS };

interface ImportRequest {
  bytes: Buffer;
  encoding: string;
  bookId: string;
  language: Language;
}

/** Returns the contact to import, if any, and the message to report, if any. */
function checkRow(row: ContactRow, language: Language): { contact?: ParsedContact; message?: string } {
  if ('fault' in row) return { message: describeRowFault(row.fault, language) };
  const { fields, invalidFieldKeys } = row.contact;
  if (!hasNameOrCompany(fields)) {
    const isNameTooLong = invalidFieldKeys.includes('fullName') || invalidFieldKeys.includes('company');
    return { message: describeRowFault(isNameTooLong ? 'tooLong' : 'nameMissing', language) };
  }
  return {
    contact: row.contact,
    message: invalidFieldKeys.length > 0 ? describeInvalidFields(invalidFieldKeys, language) : undefined,
  };
}

/** An interrupted import keeps its finished batches, and importing the file again adds the rest. */
export async function importCards(
  context: ServiceContext,
  userId: string,
  request: ImportRequest,
): Promise<ImportResult> {
  const bookId = await resolveBookId(context, userId, request.bookId);
  await context.rateLimiter.consume(IMPORTS_PER_USER, userId);
  const rows = await readContactFile(request.bytes, request.encoding);
  const writer = new ImportWriter(context, userId, bookId);
  await writer.refreshIndex();

  const errors: ImportResult['errors'] = [];
  const contacts: ParsedContact[] = [];
  let errorCount = 0;
  let rowCount = 0;
  for (const row of rows) {
    const { contact, message } = checkRow(row, request.language);
    if (contact) contacts.push(contact);
    if (message && ++errorCount <= MAX_REPORTED_IMPORT_ERRORS) {
      errors.push({ row: row.row, message: row.sheetName ? `[${row.sheetName}] ${message}` : message });
    }
    if (++rowCount % BATCH_ROWS === 0) await writer.writeBatch(contacts.splice(0));
  }
  await writer.writeBatch(contacts);
  await recordAuditEvent(context, { action: 'cards.imported', actorId: userId, bookId });
  return { importedCount: writer.importedCount, duplicateCount: writer.duplicateCount, errorCount, errors };
}
