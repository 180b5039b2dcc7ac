import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { CardFields } from '@deckle/shared';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import { assignCard, readCard } from './cardLayout';

const CASES: [description: string, lines: string[], expected: CardFields][] = [
  [
    'letter labels',
    ['P. 415.555.0100 | C. 415.555.0101 | F. 415.555.0102'],
    { phone: '415-555-0100', mobile: '415-555-0101', fax: '415-555-0102' },
  ],
  [
    'icons as labels',
    ['📠 415-555-0102 📱 415-555-0101', '☎ 415-555-0100'],
    { phone: '415-555-0100', mobile: '415-555-0101', fax: '415-555-0102' },
  ],
  [
    'labels after the numbers',
    ['415-555-0102 fax', '415-555-0101 (cell)', '415-555-0100 office'],
    { phone: '415-555-0100', mobile: '415-555-0101', fax: '415-555-0102' },
  ],
  [
    'labels after several numbers on one line',
    ['415-555-0102 fax 415-555-0100 tel'],
    { phone: '415-555-0100', fax: '415-555-0102' },
  ],
  [
    'labels above the numbers',
    ['FAX', '415-555-0102', 'PHONE', '415-555-0100'],
    { phone: '415-555-0100', fax: '415-555-0102' },
  ],
  [
    'a label that a column gap separates from its number',
    ['TEL 03-1234-5678 FAX        03-1234-5679'],
    { phone: '03-1234-5678', fax: '03-1234-5679' },
  ],
  ['a label that touches an e-mail address', ['E-mail.jane@wexley.com'], { email: 'jane@wexley.com' }],
  ['spaces after the dots of monospaced type', ['s. ito@sample. co. jp'], { email: 's.ito@sample.co.jp' }],
  [
    'no website in an abbreviation',
    ['Avda.de la Paz, 13, 29018 Málaga'],
    { address: 'Avda.de la Paz, 13, 29018 Málaga' },
  ],
  ['a space misread inside a labelled e-mail address', ['E-mail jane1 26@wexley.com'], { email: 'jane126@wexley.com' }],
  ['no mobile number in a pager number', ['Office: 585-555-0170', 'Pager: 585-555-0188'], { phone: '585-555-0170' }],
  [
    'no phone number in a romanised Japanese address',
    ['4-8-2 Chuo, Nishi-ku, Yokohama 220-0051, Japan'],
    { address: '4-8-2 Chuo, Nishi-ku, Yokohama 220-0051, Japan' },
  ],
  ['a shared phone and fax line', ['Tel/Fax: 020 7946 0018'], { phone: '020 7946 0018', fax: '020 7946 0018' }],
  ['a qualified fax label', ['Office Fax: 020 7946 0018'], { fax: '020 7946 0018' }],
  ['a misread fax label', ['EAX 020 7946 0018'], { fax: '020 7946 0018' }],
  ['a fax label with "No."', ['Fax No.: 020 7946 0018'], { fax: '020 7946 0018' }],
  ['two fax numbers under one label', ['Fax: 020 7946 0018 / 020 7946 0019'], { fax: '020 7946 0018' }],
  [
    'unlabelled numbers by their numbering plan',
    ['+44 7400 123456', '+44 (0)20 7946 0018'],
    { phone: '+44 (0)20 7946 0018', mobile: '+44 7400 123456' },
  ],
  ['a slash after a German area code', ['Telefon 069 / 90009-123'], { phone: '069 90009-123' }],
  ['letters misread for digits', ['Tel 4l5-555-O100'], { phone: '415-555-0100' }],
  [
    'a space or comma misread in a domain',
    ['jane @wexley. co.uk', 'www,wexley,com'],
    { email: 'jane@wexley.co.uk', website: 'https://www.wexley.com' },
  ],
  [
    'an e-mail address and a URL on one line',
    ['jane@wexley.com · http://wexley.com/team'],
    { email: 'jane@wexley.com', website: 'http://wexley.com/team' },
  ],
  [
    'a bare domain with the suffix of the e-mail address',
    ['jane@wexley.test', 'wexley.test'],
    { email: 'jane@wexley.test', website: 'https://wexley.test' },
  ],
  [
    'no phone number in registration numbers and opening hours',
    ['CNPJ 12.345.678/0001-90', 'Lic. No. 4482910', 'Mon-Fri 09.00-17.30'],
    {},
  ],
  [
    'a number after a postal code',
    ['12 Elm Street, Austin, TX 78701 512-555-0100'],
    { phone: '512-555-0100', address: '12 Elm Street, Austin, TX 78701' },
  ],
];

for (const [description, lines, expected] of CASES) {
  test(`reads ${description}`, () => {
    assert.deepEqual(readCard(lines), expected);
  });
}

test('keeps an extension, a second e-mail address and social profiles as unassigned text', () => {
  const assignment = assignCard([
    'Tel 415-555-0100 ext. 204',
    'jane@wexley.com',
    'sales@wexley.com',
    '@wexleyhome',
    'linkedin.com/in/janeokoro',
  ]);

  assert.deepEqual(getFieldValues(assignment), { phone: '415-555-0100', email: 'jane@wexley.com' });
  assert.deepEqual(
    assignment.unassigned.map(({ text }) => text),
    ['ext. 204', 'sales@wexley.com', '@wexleyhome', 'linkedin.com/in/janeokoro'],
  );
});

test('gives a span that excludes the label and the neighbouring number', () => {
  const { fax } = assignCard(['Tel: 415-555-0100 Fax: 415-555-0102']).fields;

  assert.deepEqual(fax?.spans, [{ side: 'front', lineIndex: 0, startIndex: 23, endIndex: 35 }]);
});
