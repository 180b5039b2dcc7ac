import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createVCard } from '@deckle/shared';
import { mergeVCards } from '../../src/formats/vCardMerge';
import { readContacts, readRows, summarizeRows } from './readRows';

const wrapVCard = (version, ...lines) => ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

describe('vCard import', () => {
  it('decodes quoted-printable in its own charset and skips photos', async () => {
    const [contact] = await readContacts(
      wrapVCard(
        '2.1',
        'N;CHARSET=SHIFT_JIS;QUOTED-PRINTABLE:=8ER=93c;=91=BE=98= ',
        'Y',
        'SOUND;X-IRMC-N:ﾔﾏﾀﾞ;ﾀﾛｳ;;;',
        'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
        'SkZJRg==',
        '',
        'NOTE:C:\\new',
      ),
    );
    assert.deepEqual(contact.fields, { fullName: '山田 太郎', nameReading: 'ﾔﾏﾀﾞ ﾀﾛｳ' });
    assert.deepEqual([contact.note, contact.unassignedText], ['C:\\new', []]);
  });

  it('prefers work values and keeps the others', async () => {
    const [contact] = await readContacts(
      wrapVCard(
        '4.0',
        'FN:Noor Haddad',
        'TEL;TYPE=home;PREF=1:415-555-0101',
        'TEL;VALUE=uri;TYPE=work:tel:+1-415-555-0132;ext=7',
        'item1.TEL:415-555-0177',
        'item1.X-ABLabel:_$!<Mobile>!$_',
        'ADR;TYPE=work:;Suite 4;1 Pier St;Oakland;CA;94607;USA',
        'BDAY:19800102',
      ),
    );
    assert.deepEqual(contact.fields, {
      fullName: 'Noor Haddad',
      phone: '+1-415-555-0132',
      mobile: '415-555-0177',
      address: '1 Pier St, Suite 4, Oakland, CA 94607, USA',
    });
    assert.deepEqual(contact.unassignedText, ['tel:+1-415-555-0132;ext=7', 'BDAY: 19800102', '415-555-0101']);
  });

  it('reports a truncated or undecodable vCard and reads the rest', async () => {
    const text = [
      wrapVCard('3.0', 'FN:Ann').trim(),
      'BEGIN:VCARD\nFN:Cut\n',
      wrapVCard('2.1', 'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E9=AB'),
      `\uFEFF${wrapVCard('3.0', 'FN:Bo').toLowerCase()}`,
    ].join('');
    assert.deepEqual(await summarizeRows(text), [
      [1, 'Ann'],
      [2, 'truncated'],
      [3, 'undecodable'],
      [4, 'bo'],
    ]);
  });

  it('limits the text of a vCard but not its photo', async () => {
    const value = 'A'.repeat(300_000);
    const text = wrapVCard('3.0', 'FN:Ann', `PHOTO;ENCODING=b:${value}`) + wrapVCard('3.0', 'FN:Bo', `NOTE:${value}`);
    assert.deepEqual(await summarizeRows(text), [
      [1, 'Ann'],
      [2, 'tooLong'],
    ]);
  });

  it('refuses more than 100,000 vCards', async () => {
    await assert.rejects(readRows(wrapVCard('3.0', 'FN:A').repeat(100_001)), /import_too_many_rows/);
  });
});

describe('mergeVCards', () => {
  it('replaces the fields and retains what the address book added', async () => {
    const storedVCard = wrapVCard(
      '3.0',
      'FN:Ann',
      'TITLE:Clerk',
      'TEL;type=WORK:111',
      'TEL;type=HOME:222',
      'NOTE:Likes',
      '  tea',
    );
    const fields = { fullName: 'Ann Lee', phone: '333' };
    const [contact] = await readContacts(mergeVCards(storedVCard, createVCard({ uid: '1', fields })));
    assert.deepEqual(contact, { fields, unassignedText: ['222'], note: 'Likes tea', invalidFieldKeys: [] });
  });
});
