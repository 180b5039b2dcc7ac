import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  applyFieldChanges,
  createVCard,
  hasNameOrCompany,
  LANGUAGES,
  normalizeLineText,
  normalizeMultilineText,
} from '@deckle/shared';
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import fc from 'fast-check';
import { writeCsv, writeGoogleCsv } from '../../src/formats/csvWriter';
import { joinMemos } from '../../src/formats/exportColumns';
import { writeXlsx } from '../../src/formats/xlsxWriter';
import { readContacts } from './readRows';

const WRITERS = {
  xlsx: writeXlsx,
  csv: writeCsv,
  'google-csv': writeGoogleCsv,
  vcf: (records) =>
    records.map((record) => createVCard({ ...record, uid: record.id, note: joinMemos(record) })).join(''),
};

const unit = fc.constantFrom(
  ...'  aZn0=+-@\'";,:\\\n\t<&é山𠮷ア・',
  'Dr. ',
  'SATO',
  ' van ',
  '_x000A_',
  ':::',
  'BEGIN:VCARD',
  'END:VCARD',
);
const text = fc.string({ unit, maxLength: 12 }).map(normalizeMultilineText);
const line = text.map(normalizeLineText);
const phone = fc.constantFrom('', '0355500110', '+81-3-5550-0110', '(312) 555-0148');
const fields = fc
  .record({
    fullName: line,
    company: line,
    department: line,
    title: line,
    nameReading: line,
    companyReading: line,
    address: text,
    phone,
    mobile: phone,
    fax: phone,
    email: fc.emailAddress(),
    website: fc.webUrl({ withQueryParameters: true }),
  })
  .map((values) => applyFieldChanges({}, values))
  .filter(hasNameOrCompany);
const exportRecord = fc.record({
  id: fc.uuid(),
  fields,
  unassignedText: fc.array(line.filter(Boolean), { maxLength: 3 }),
  bookName: line,
  memos: fc.array(fc.record({ text: text.filter(Boolean) }), { maxLength: 2 }),
  createdAt: fc.constant(new Date('2026-11-04T09:30:00Z')),
});
const records = fc.sample(exportRecord, { seed: 6, numRuns: 500 });

async function loadSheet(bytes) {
  return (await new ExcelJS.Workbook().xlsx.load(bytes)).worksheets[0];
}

describe('export writers', () => {
  for (const [format, writeFile] of Object.entries(WRITERS)) {
    it(`${format} imports as the same fields, unassigned text and memos`, async () => {
      for (const language of LANGUAGES) {
        const contacts = await readContacts(await writeFile(records, language));
        for (const [index, record] of records.entries()) {
          const { fields, unassignedText } = record;
          assert.deepEqual(contacts[index], { fields, unassignedText, note: joinMemos(record), invalidFieldKeys: [] });
        }
      }
    });
  }

  it('writes CSV with a byte order mark and no cell that starts a formula', () => {
    for (const bytes of [writeCsv(records, 'en'), writeGoogleCsv(records, 'en')]) {
      assert.equal(bytes.toString('hex', 0, 3), 'efbbbf');
      const formulas = parse(bytes, { bom: true })
        .flat()
        .filter((cell) => /^[=+\-@\t]/.test(cell));
      assert.deepEqual(formulas, []);
    }
  });

  it('writes XLSX values as text cells', async () => {
    const fields = { fullName: '=1+1', phone: '0355500110', mobile: '+81-90-5550-0142' };
    const sheet = await loadSheet(await writeXlsx([{ ...records[0], fields }], 'en'));
    const cells = ['A2', 'E2', 'F2'].map((address) => [sheet.getCell(address).value, sheet.getCell(address).numFmt]);
    assert.deepEqual(
      cells,
      Object.values(fields).map((value) => [value, '@']),
    );
  });

  it("continues memos that exceed Excel's cell limit in further cells", async () => {
    const record = { ...records[0], memos: Array(20).fill({ text: '𠮷'.repeat(2000) }) };
    const memoCells = (await loadSheet(await writeXlsx([record], 'en'))).getRow(2).values.slice(17);
    assert.ok(memoCells.every((cell) => cell.length <= 32_767));
    assert.equal(memoCells.join(''), joinMemos(record));
  });
});
