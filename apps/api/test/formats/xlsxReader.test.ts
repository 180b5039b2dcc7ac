import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { describe, it } from 'node:test';
import ExcelJS from 'exceljs';
import { ZipFile } from 'yazl';
import { readContacts, readFields, readRows, summarizeRows } from './readRows';

function createZip(entries) {
  const zipFile = new ZipFile();
  for (const [path, content] of Object.entries(entries)) zipFile.addBuffer(Buffer.from(content), path);
  zipFile.end();
  return buffer(zipFile.outputStream);
}

function createPackage(sheetData) {
  return createZip({
    'xl/_rels/workbook.xml.rels': '<Relationships><Relationship Id="r1" Target="/xl/sheet.xml"/></Relationships>',
    'xl/workbook.xml': '<workbook><sheet name="A" r:id="r1"/></workbook>',
    'xl/sheet.xml': `<worksheet><row><c t="inlineStr"><is><t>氏名</t></is></c></row>${sheetData}</worksheet>`,
  });
}

describe('XLSX import', () => {
  it('reads cells as they are shown', async () => {
    const workbook = new ExcelJS.Workbook();
    const sheet = workbook.addWorksheet('Fair');
    sheet.addRow(['Name', 'Company', 'Phone', 'Mobile', 'E-mail', 'Met']);
    sheet
      .addRow([
        { richText: [{ text: 'Ann ' }, { text: 'Lee', font: { bold: true } }] },
        { formula: 'Z1', result: 'Kite & Co' },
        442079460018,
        9055500142,
        { text: 'ann@kite.example', hyperlink: 'mailto:ann@kite.example' },
        new Date('2026-11-04'),
      ])
      .getCell(4).numFmt = '000\\-0000\\-0000';
    const [contact] = await readContacts(await workbook.xlsx.writeBuffer());
    assert.deepEqual(contact.fields, {
      fullName: 'Ann Lee',
      company: 'Kite & Co',
      phone: '442079460018',
      mobile: '090-5550-0142',
      email: 'ann@kite.example',
    });
    assert.deepEqual(contact.unassignedText, ['Met: 2026-11-04']);
  });

  it('reads every visible sheet, with its own row numbers', async () => {
    const workbook = new ExcelJS.Workbook();
    workbook.addWorksheet('Cover').addRow(['Our customers']);
    workbook.addWorksheet('East').addRows([['Fair'], [], [null, 'Name'], [], [null, 'Ann']]);
    workbook.addWorksheet('Old', { state: 'hidden' }).addRows([['Name'], ['Bo']]);
    assert.deepEqual(await summarizeRows(await workbook.xlsx.writeBuffer()), [
      [1, 'headerMissing'],
      [5, 'Ann'],
    ]);
  });

  it('omits phonetic runs and splits no character between chunks', async () => {
    const row = '<row><c t="inlineStr"><is><t>𠮷田 髙子</t><rPh><t>ヨシダ</t></rPh></is></c></row>';
    assert.deepEqual(
      await readFields(await createPackage(row.repeat(5000))),
      Array(5000).fill({ fullName: '𠮷田 髙子' }),
    );
  });

  it('refuses a ZIP bomb, also one that understates its size', async () => {
    const bytes = await createPackage(' '.repeat(20 * 2 ** 20));
    await assert.rejects(readRows(bytes), /import_workbook_too_large/);
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(1000, uncompressedSizeOffset);
    await assert.rejects(readRows(bytes), /import_corrupt_workbook/);
  });

  it('refuses a truncated workbook and another kind of archive', async () => {
    await assert.rejects(readRows((await createPackage('')).subarray(0, 200)), /import_corrupt_workbook/);
    await assert.rejects(readRows(await createZip({ 'notes.txt': 'text' })), /import_corrupt_workbook/);
  });
});
