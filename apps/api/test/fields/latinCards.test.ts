import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import { assignCard, readCard } from './cardLayout';

const NAME = { text: 'Jane Okoro', size: 44 };

test('assigns every field of a conventional card and leaves nothing over', () => {
  const assignment = assignCard([
    { text: 'Acme Widgets Inc.', size: 34 },
    '',
    NAME,
    'Senior Engineer | Research Division',
    '',
    'T +1 415 555 0100  F +1 415 555 0101',
    'M +1 415 555 0102',
    'E-mail: jane@acme.com',
    'www.acme.com',
    'Address: 1 Market Street, Suite 200',
    'San Francisco, CA 94105',
  ]);

  assert.deepEqual(getFieldValues(assignment), {
    fullName: 'Jane Okoro',
    company: 'Acme Widgets Inc.',
    department: 'Research Division',
    title: 'Senior Engineer',
    phone: '+1 415 555 0100',
    mobile: '+1 415 555 0102',
    fax: '+1 415 555 0101',
    email: 'jane@acme.com',
    address: '1 Market Street, Suite 200\nSan Francisco, CA 94105',
    website: 'https://www.acme.com',
  });
  assert.deepEqual(assignment.unassigned, []);
  assert.deepEqual(assignment.reviewFields, []);
  assert.equal(assignment.language, 'en');
});

for (const fullName of [
  'Dr. Zoë van der Meulen',
  'ØYVIND BRÅTEN',
  "Ciarán O'Dwyer, PhD",
  'Dra. Renata Kawasaki de Lima',
]) {
  test(`keeps the name ${fullName} as printed`, () => {
    assert.deepEqual(readCard([{ text: fullName, size: 40 }, 'Director', '', 'Tel 020 7946 0018']), {
      fullName,
      title: 'Director',
      phone: '020 7946 0018',
    });
  });
}

test('closes up a letter-spaced name', () => {
  assert.equal(readCard([{ text: 'J A N E   O K O R O', size: 40 }, 'Director']).fullName, 'JANE OKORO');
});

test('tells a name from a company without a legal form by the e-mail address', () => {
  const values = readCard([
    { text: 'Tolland Pryce', size: 44 },
    '',
    { text: 'Ifeoma Brandt', size: 30 },
    '',
    'ibrandt@tollandpryce.com',
  ]);

  assert.equal(values.fullName, 'Ifeoma Brandt');
  assert.equal(values.company, 'Tolland Pryce');
});

test('joins a brand with the trade below it, but not with its slogan', () => {
  const assignment = assignCard([
    { text: 'WEXLEY', size: 40 },
    { text: 'INTERIORS', size: 20 },
    { text: 'Rooms that feel like you', size: 18 },
    '',
    NAME,
    '',
    'ISO 9001:2015 Certified',
  ]);

  assert.deepEqual(getFieldValues(assignment), { fullName: 'Jane Okoro', company: 'WEXLEY INTERIORS' });
  assert.deepEqual(
    assignment.unassigned.map(({ text }) => text),
    ['Rooms that feel like you', 'ISO 9001:2015 Certified'],
  );
});

test('prefers the legal name to the logo that repeats it', () => {
  assert.equal(
    readCard([{ text: 'Wexley', size: 44 }, 'Wexley Holdings Ltd', '', NAME]).company,
    'Wexley Holdings Ltd',
  );
});

test('derives no company or website from a free-mail address', () => {
  assert.deepEqual(readCard([NAME, 'Illustrator', '', 'jane.okoro@gmail.com']), {
    fullName: 'Jane Okoro',
    title: 'Illustrator',
    email: 'jane.okoro@gmail.com',
  });
});

test('splits a name from the title on its line', () => {
  const values = readCard([{ text: "Joe's Plumbing & Heating", size: 50 }, '', 'Joe Marchetti, Owner']);

  assert.deepEqual(values, { fullName: 'Joe Marchetti', company: "Joe's Plumbing & Heating", title: 'Owner' });
});

test('continues a title after a comma at the end of its line', () => {
  assert.deepEqual(readCard([NAME, 'Director of Business Development,', 'Americas']), {
    fullName: NAME.text,
    title: 'Director of Business Development Americas',
  });
});

test('recognises a title outside the vocabulary by its ending and position', () => {
  assert.equal(
    readCard([NAME, 'Harpsichord Restorer', '', 'Wexley Ltd', 'jane@wexley.com']).title,
    'Harpsichord Restorer',
  );
});

test('keeps an address apart from the column beside it', () => {
  const values = readCard([
    NAME,
    { text: 'T 0161 496 0123', top: 400 },
    { text: 'E jane@wexley.co.uk', top: 432 },
    { text: 'Albion House', left: 330, top: 400 },
    { text: '14 Cooper Street', left: 330, top: 432 },
    { text: 'Manchester M2 2FW', left: 330, top: 464 },
  ]);

  assert.equal(values.address, 'Albion House\n14 Cooper Street\nManchester M2 2FW');
  assert.equal(values.phone, '0161 496 0123');
});

test('does not take a house number of five digits for a second postal code', () => {
  const lines = ['12500 Mill Boulevard, MS 8649', 'Dallas, Texas 75243'];

  assert.equal(readCard([NAME, '', ...lines]).address, lines.join('\n'));
});

test('takes the headline of a shop card for the company, not the trades below it', () => {
  const values = readCard([
    { text: 'Pet Shop', size: 50 },
    { text: 'Amigo Fiel', size: 60 },
    'Rações e Acessórios',
    'Clínica Veterinária',
    '',
    'Fone: 2683-1234',
  ]);

  assert.deepEqual(values, { company: 'Pet Shop Amigo Fiel', phone: '2683-1234' });
});

test('finds no person in the list of services on a shop card', () => {
  const values = readCard([
    { text: 'SERRALHERIA BOA VISTA', size: 60 },
    'Portões - Grades - Corrimãos - Estruturas Metálicas',
    '',
    'Fones: (11) 2741-3388 / 98765-1122',
    'Rua Itapura, 455 - Tatuapé - São Paulo - SP - CEP 03310-000',
  ]);

  assert.deepEqual(values, {
    company: 'SERRALHERIA BOA VISTA',
    phone: '(11) 2741-3388',
    mobile: '98765-1122',
    address: 'Rua Itapura, 455 - Tatuapé - São Paulo - SP - CEP 03310-000',
  });
});
