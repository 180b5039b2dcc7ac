import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import { assignCard, readCard, type LineLayout } from './cardLayout';

const HEADER = [{ text: 'Wexley Holdings Ltd', size: 32 }, '', { text: 'Jane Okoro', size: 44 }, 'Director', ''];

function createDoubtfulLine(text: string, index: number, alternative: string, size?: number): LineLayout {
  return {
    text,
    size,
    characters: { [index]: { confidence: 0.7, alternatives: [{ text: alternative, confidence: 0.3 }] } },
  };
}

test('sends a number with a doubtful digit to review', () => {
  assert.deepEqual(assignCard([...HEADER, createDoubtfulLine('Tel 020 7946 0018', 16, '3')]).reviewFields, ['phone']);
});

test('sends a number that lacks a digit and a name that lacks its given name to review', () => {
  const { reviewFields } = assignCard([
    '株式会社サンプル',
    '',
    '部長',
    { text: '渡辺', size: 54 },
    '',
    'TEL 03-5550-112',
  ]);

  assert.ok(reviewFields.includes('phone') && reviewFields.includes('fullName'));
});

test('keeps a connective that the domain omits', () => {
  const layout = [createDoubtfulLine('Peña y Muñoz Abogados', 5, '', 34), '', 'info@penamunoz.es'];

  assert.equal(readCard(layout).company, 'Peña y Muñoz Abogados');
});

test('ignores doubt about a label', () => {
  assert.deepEqual(assignCard([...HEADER, createDoubtfulLine('Tel: 020 7946 0018', 3, '.')]).reviewFields, []);
});

test('repairs an e-mail address from the name and the company', () => {
  assert.equal(
    readCard([...HEADER, createDoubtfulLine('jane.okcro@wexley.com', 7, 'o')]).email,
    'jane.okoro@wexley.com',
  );
  assert.equal(readCard([...HEADER, createDoubtfulLine('jane@wex1ey.com', 8, 'l')]).email, 'jane@wexley.com');
});

test('keeps the initial before the romanised family name of a name in kanji', () => {
  const assignment = assignCard(['株式会社サンプル', '', { text: '山田 恵美', size: 54 }, '', 'e.yamada@sample.co.jp']);

  assert.equal(assignment.fields.email?.value, 'e.yamada@sample.co.jp');
  assert.deepEqual(assignment.reviewFields, []);
});

test('keeps the doubt about a letter that the vocabulary would drop', () => {
  assert.deepEqual(assignCard([...HEADER, createDoubtfulLine('www.falexis.com', 4, '')]).reviewFields, ['website']);
});

test('repairs a word from the vocabulary before assigning it', () => {
  assert.equal(
    readCard([createDoubtfulLine('株式会杜サンプル', 3, '社'), '', { text: '山田 太郎', size: 54 }]).company,
    '株式会社サンプル',
  );
});

test('sends an e-mail address that nearly spells the website to review, unchanged', () => {
  const assignment = assignCard([...HEADER, 'jane@wexlay.com', 'www.wexley.com']);

  assert.equal(assignment.fields.email?.value, 'jane@wexlay.com');
  assert.ok(assignment.reviewFields.includes('email'));
});

test('never settles a doubt between a kanji and its variant silently', () => {
  const assignment = assignCard([
    '株式会社サンプル',
    '',
    createDoubtfulLine('髙木 誠', 0, '高', 54),
    '',
    'takagi@sample.co.jp',
  ]);

  assert.equal(assignment.fields.fullName?.value, '髙木 誠');
  assert.ok(assignment.reviewFields.includes('fullName'));
});

test('reports an invalid e-mail address as a suspect and stores no value', () => {
  const { fields, reviewFields, unassigned } = assignCard([...HEADER, 'jane@wexley']);

  assert.equal(fields.email, undefined);
  assert.deepEqual(reviewFields, ['email']);
  assert.deepEqual(unassigned, [
    {
      text: 'jane@wexley',
      suspectedFieldKey: 'email',
      span: { side: 'front', lineIndex: 3, startIndex: 0, endIndex: 11 },
    },
  ]);
});

test('sends an unreadable script to review and stores none of it', () => {
  const assignment = assignCard([
    { text: '\uFFFD \uFFFD', size: 50, confidence: 0 },
    { text: '\uFFFD \uFFFD \uFFFD', size: 32, confidence: 0 },
    '',
    'Tel +82-2-555-1234',
    'kim@hanbit.co.kr',
  ]);

  assert.deepEqual(getFieldValues(assignment), { phone: '+82-2-555-1234', email: 'kim@hanbit.co.kr' });
  assert.equal(assignment.language, 'other');
  assert.deepEqual(
    assignment.unassigned.map(({ text, suspectedFieldKey }) => [text, suspectedFieldKey]),
    [
      ['', 'fullName'],
      ['', 'company'],
    ],
  );
  assert.ok(assignment.reviewFields.includes('fullName') && assignment.reviewFields.includes('company'));
});

test('assigns nothing on a receipt, but takes a lone logo for a company', () => {
  const lines = ['MILK 2.49', 'BREAD 3.10', 'TAX', 'TOTAL', 'THANK YOU'];
  const { fields, reviewFields, unassigned } = assignCard(lines);

  assert.deepEqual([fields, reviewFields, unassigned.map(({ text }) => text)], [{}, [], lines]);
  assert.deepEqual(readCard([{ text: 'WEXLEY', size: 60 }, 'Rooms that feel like you']), { company: 'WEXLEY' });
});

test('returns nothing for a side without text', () => {
  assert.deepEqual(assignCard([]), { fields: {}, reviewFields: [], unassigned: [], language: 'en' });
});
