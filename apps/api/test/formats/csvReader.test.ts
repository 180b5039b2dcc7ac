import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { readContacts, readFields, readRows, summarizeRows } from './readRows';

describe('CSV import', () => {
  const expected = [{ fullName: 'Ann O’Lee', company: 'Kite, Inc.', phone: '03-5550-0110' }];
  const equivalentFiles = {
    commas: 'Name,Company,Phone\nAnn O’Lee,"Kite, Inc.",03-5550-0110',
    'semicolons and a title row':
      'Fair, Hall 2, 2026\r\n\r\nNAME;company; Phone \r\n;;\r\nAnn O’Lee;Kite, Inc.;03.5550.0110\r\n',
    'a title that is also a header': 'Company\nName\tCompany\tPhone\rAnn O’Lee\tKite, Inc.\t０３－５５５０－０１１０',
    'a separator hint': '\uFEFFsep=,\nＮａｍｅ, Company, Phone\nAnn\u00a0O’Lee, "Kite, Inc." , 03‑5550‑0110\n\n',
    'a repeated header': 'Name,Company,Phone\nAnn O’Lee,"Kite, Inc.",03-5550-0110,,\n-----\nName,Company,Phone',
    'a name in two columns': 'Vorname,Name,Firma,Telefon\nAnn,O’Lee,"Kite, Inc.",03-5550-0110',
  };
  for (const [description, text] of Object.entries(equivalentFiles)) {
    it(`reads a file with ${description}`, async () => assert.deepEqual(await readFields(text), expected));
  }

  it('decodes strictly, in the chosen encoding', async () => {
    const encodedFiles = {
      'windows-1252': Buffer.from(equivalentFiles.commas.replace('’', '\x92'), 'latin1'),
      'utf-16': Buffer.from(`\uFEFF${equivalentFiles.commas}`, 'utf16le'),
    };
    for (const [encoding, bytes] of Object.entries(encodedFiles)) {
      await assert.rejects(readRows(bytes), /import_decoding_failed/);
      assert.deepEqual(await readFields(bytes, encoding), expected);
    }
    await assert.rejects(readRows(encodedFiles['utf-16'], 'windows-1252'), /import_decoding_failed/);
    await assert.rejects(readRows('Name', 'klingon'), /unknown_encoding/);
  });

  it('numbers bad rows as a spreadsheet does and reads the rest', async () => {
    const text = 'Name,Notes\nAnn,"two\nlines"\n\nBo,"unclosed\nCy "C" Day,x\nDi,Kite, Inc.\nEd,"quoted"\n';
    assert.deepEqual(await summarizeRows(text), [
      [2, 'Ann'],
      [4, 'unclosedQuote'],
      [5, 'Cy "C" Day'],
      [6, 'extraCells'],
      [7, 'Ed'],
    ]);
  });

  it('reports an oversized row and a closing total', async () => {
    const text = `Name,Visits\n${'a'.repeat(300_000)}\nAnn,2\nTotal,2`;
    assert.deepEqual(await summarizeRows(text), [
      [2, 'tooLong'],
      [3, 'Ann'],
      [4, 'total'],
    ]);
  });

  it('keeps what has no field', async () => {
    const [contact] = await readContacts(
      'Title,Name,Job Title,Home Phone,Phone,E-mail,Website,Booth,Gender\n' +
        'Dr.,Ann,Buyer,415-555-0101,415-555-0132 x12,Ann <a@kite.example>; b@kite.example,none,B4,Unspecified',
    );
    assert.deepEqual(contact.fields, {
      fullName: 'Ann',
      title: 'Buyer',
      phone: '415-555-0132',
      email: 'a@kite.example',
    });
    assert.deepEqual(contact.invalidFieldKeys, ['website']);
    assert.deepEqual(contact.unassignedText.sort(), [
      'Booth: B4',
      'E-mail: Ann <a@kite.example>',
      'E-mail: b@kite.example',
      'Home Phone: 415-555-0101',
      'Phone: 415-555-0132 x12',
      'Title: Dr.',
      'Website: none',
    ]);
  });

  it('joins address parts without repeating them', async () => {
    const text =
      '氏名,郵便番号,住所(全て),都道府県,市区町村,番地\n甲,105-0022,東京都港区海岸9-9,東京都,港区,海岸9-9\n乙,105-0022,,東京都,港区,海岸9-9';
    const addresses = (await readFields(text)).map(({ address }) => address);
    assert.deepEqual(addresses, Array(2).fill('105-0022 東京都港区海岸9-9'));
  });

  it('keeps a city that its street is named after', async () => {
    const [{ address }] = await readFields('Name,Address,City,Postcode\nAnn,12 London Road,London,SE1 6JZ');
    assert.equal(address, '12 London Road, London, SE1 6JZ');
  });

  it('names the fault of a whole file', async () => {
    await assert.rejects(readRows(' \n'), /import_empty/);
    await assert.rejects(readRows('Ann,Kite Labs\nBo,Aoba'), /import_header_missing/);
    await assert.rejects(readRows(Buffer.from('d0cf11e0a1b11ae1', 'hex')), /import_unsupported_format/);
    await assert.rejects(readRows(`Name\n${'A\n'.repeat(100_001)}`), /import_too_many_rows/);
  });
});
