import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { normalizeLineText, normalizeMultilineText } from '../src/text';
import { createVCard, createVCardFileName, splitNameReading, splitPersonName } from '../src/vcard';

describe('splitPersonName', () => {
  const expectedParts = {
    '山田 太郎': { familyName: '山田', givenName: '太郎' },
    '𠮷田 花': { familyName: '𠮷田', givenName: '花' },
    山田太郎: { familyName: '山田太郎' },
    '山 田 太 郎': { familyName: '山田太郎' },
    'ジョン・スミス': { familyName: 'スミス', givenName: 'ジョン' },
    'YAMADA Taro': { familyName: 'YAMADA', givenName: 'Taro' },
    'MARY ANN LEE': { familyName: 'LEE', givenName: 'MARY ANN' },
    "Dana R. O'Neil": { familyName: "O'Neil", givenName: 'Dana', middleName: 'R.' },
    'Anke van der Berg': { familyName: 'van der Berg', givenName: 'Anke' },
    'HADDAD, NOOR': { familyName: 'HADDAD', givenName: 'NOOR' },
    'Prof. Dr. Jörg Roth Jr., PhD': { familyName: 'Roth', givenName: 'Jörg', prefix: 'Prof. Dr.', suffix: 'Jr., PhD' },
  };
  for (const [fullName, expected] of Object.entries(expectedParts)) {
    it(`splits ${fullName}`, () => {
      const parts = Object.entries(splitPersonName(fullName)).filter(([, part]) => part);
      assert.deepEqual(Object.fromEntries(parts), expected);
    });
  }
});

describe('splitNameReading', () => {
  it('finds the family name in either order', () => {
    for (const [fullName, nameReading] of [
      ['山田 太郎', 'ヤマダ タロウ'],
      ['Taro Yamada', 'タロウ ヤマダ'],
      ['Taro Yamada', 'ヤマダ タロウ'],
    ]) {
      assert.deepEqual(splitNameReading({ fullName, nameReading }), { familyName: 'ヤマダ', givenName: 'タロウ' });
    }
  });
});

describe('createVCard', () => {
  it('is read back by ical.js, in lines of at most 75 octets that split no character', () => {
    const unit = fc.constantFrom(...'an ;,:"\\\né山𠮷😀ア', 'END:VCARD');
    // ical.js takes an escaped backslash before a component separator for an escaped separator.
    const text = fc.string({ unit, maxLength: 120, size: 'max' }).map((value) => `${value}x`);
    const line = text.map(normalizeLineText);
    // It also keeps the backslash of an escaped semicolon in a single-valued property, so the next test covers that.
    const singleValue = line.map((value) => value.replaceAll(';', ','));
    const cards = fc.record({
      fullName: singleValue,
      company: line,
      department: line,
      title: singleValue,
      nameReading: singleValue,
      address: text.map(normalizeMultilineText),
      email: fc.emailAddress(),
      website: fc.webUrl({ withQueryParameters: true }),
    });
    fc.assert(
      fc.property(fc.uuid(), cards, (uid, fields) => {
        const vCard = Buffer.from(createVCard({ uid, fields })).toString();
        assert.ok(vCard.split('\r\n').every((physicalLine) => Buffer.byteLength(physicalLine) <= 75));
        const component = new ICAL.Component(ICAL.parse(vCard));
        const expectedValues = {
          uid,
          fn: fields.fullName,
          org: [fields.company, fields.department],
          title: fields.title,
          'sort-string': fields.nameReading,
          adr: ['', '', fields.address, '', '', '', ''],
          email: fields.email,
          url: fields.website,
        };
        for (const [name, expected] of Object.entries(expectedValues)) {
          assert.deepEqual(component.getFirstPropertyValue(name), expected);
        }
      }),
      { seed: 6, numRuns: 300 },
    );
  });

  it('escapes text as RFC 2426 requires', () => {
    const vCard = createVCard({ uid: '1', fields: { title: 'a;b,c\\' } });
    assert.ok(vCard.includes(String.raw`TITLE:a\;b\,c\\`));
  });

  it('writes the parts of the name and of its reading', () => {
    const vCard = createVCard({ uid: '1', fields: { fullName: '髙橋 美咲', nameReading: 'タカハシ ミサキ' } });
    assert.match(vCard, /^N:髙橋;美咲;;;$/m);
    assert.match(vCard, /^X-PHONETIC-LAST-NAME:タカハシ\r\nX-PHONETIC-FIRST-NAME:ミサキ$/m);
  });

  it('shows a card without a name as a company', () => {
    assert.match(createVCard({ uid: '1', fields: { company: 'Kite Labs' } }), /N:;;;;\r\nFN:Kite Labs.*:COMPANY/s);
  });
});

describe('createVCardFileName', () => {
  it('drops path separators and punctuation', () => {
    assert.equal(createVCardFileName({ company: '../A/B "青葉"' }), 'A B 青葉.vcf');
    assert.equal(createVCardFileName({}), 'contact.vcf');
  });
});
