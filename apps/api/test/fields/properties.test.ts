import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELD_KEYS, isValidFieldValue, normalizeFieldValue } from '@deckle/shared';
import fc from 'fast-check';
import { assignFields } from '../../src/pipeline/fields/assignFields';
import { getCoverage, tagText } from '../../src/pipeline/fields/vocabulary/terms';
import type { FieldAssignment } from '../../src/pipeline/types';
import { createSide } from './cardLayout';

const OPTIONS = { seed: 20260108, numRuns: 100 };
const CARD_TEXTS = [
  'Jane Okoro',
  'Wexley Holdings Ltd',
  'Head of Sales',
  'Research Division',
  'Tel: 020 7946 0018',
  'M +44 7400 123456',
  'ext. 12',
  'jane@wexley.com',
  'jane@',
  'www.wexley.com',
  '14 Cooper Street',
  'Leeds LS1 4AP',
  '株式会社サンプル',
  '㈱山三',
  '営業部 課長',
  '𠮷田 太郎',
  'よしだ たろう',
  '〒100-0001',
  '東京都港区芝1-2-3',
  '電話 〇三（一二三四）五六七八',
  '☎',
  '📍',
  '\uFFFD',
];

const textArbitrary = fc
  .tuple(
    fc.array(
      fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom(...CARD_TEXTS) },
        fc.string(),
        fc.string({ unit: 'binary', maxLength: 4 }),
      ),
      { maxLength: 3 },
    ),
    fc.constantFrom(' ', ' | ', ', ', '      ', ''),
  )
  .map(([parts, separator]) => parts.join(separator));

const lineArbitrary = fc.record(
  {
    text: textArbitrary,
    size: fc.integer({ min: 1, max: 70 }),
    left: fc.nat(600),
    top: fc.nat(500),
    isVertical: fc.boolean(),
    confidence: fc.double({ min: 0, max: 1, noNaN: true }),
  },
  { requiredKeys: ['text'] },
);
const layoutArbitrary = fc.array(lineArbitrary, { maxLength: 10 });

const doubtfulLayoutArbitrary = fc.array(
  fc.tuple(lineArbitrary, fc.nat(12), fc.string({ maxLength: 2 })).map(([line, index, text]) => ({
    ...line,
    characters: { [index]: { confidence: 0.5, alternatives: [{ text, confidence: 0.5 }] } },
  })),
  { maxLength: 10 },
);

function listSpans({ fields, unassigned }: FieldAssignment) {
  return [...Object.values(fields).flatMap(({ spans }) => spans), ...unassigned.map(({ span }) => span)];
}

test('every value is valid, normalised and has a probability, and every suspect is in review', () => {
  fc.assert(
    fc.property(doubtfulLayoutArbitrary, fc.string(), (layout, qrText) => {
      const { fields, unassigned, reviewFields } = assignFields([
        createSide(layout, 'front', [qrText, `MECARD:N:${qrText}`]),
      ]);
      for (const fieldKey of FIELD_KEYS) {
        const field = fields[fieldKey];
        if (!field) continue;
        assert.ok(field.value !== '' && isValidFieldValue(fieldKey, field.value) && !field.value.includes('\uFFFD'));
        assert.equal(field.value, normalizeFieldValue(fieldKey, field.value));
        assert.ok(field.confidence >= 0 && field.confidence <= 1);
      }
      for (const { suspectedFieldKey } of unassigned) {
        assert.ok(!suspectedFieldKey || (reviewFields.includes(suspectedFieldKey) && !fields[suspectedFieldKey]));
      }
    }),
    OPTIONS,
  );
});

test('every span is a non-empty range of its line', () => {
  fc.assert(
    fc.property(doubtfulLayoutArbitrary, (layout) => {
      const side = createSide(layout);
      for (const { lineIndex, startIndex, endIndex } of listSpans(assignFields([side]))) {
        assert.ok(startIndex >= 0 && startIndex < endIndex && endIndex <= side.lines[lineIndex]!.characters.length);
      }
    }),
    OPTIONS,
  );
});

test('no character of legible text is in two spans, and only labels and lone characters are in none', () => {
  fc.assert(
    fc.property(layoutArbitrary, (layout) => {
      const side = createSide(layout.map((line) => ({ ...line, confidence: 1 })));
      const remainingLines = side.lines.map(({ characters }) => characters.map(({ text }): string | null => text));
      for (const { lineIndex, startIndex, endIndex } of listSpans(assignFields([side]))) {
        assert.ok(!remainingLines[lineIndex]!.slice(startIndex, endIndex).includes(null));
        remainingLines[lineIndex]!.fill(null, startIndex, endIndex);
      }
      for (const characters of remainingLines) {
        const text = characters
          .map((character) => character ?? ' ')
          .join('')
          .replace(/[^\p{L}\p{N}]+/gu, ' ')
          .replace(/(?<!\S)\S(?!\S)/gu, '')
          .trim();
        const labelCoverage = getCoverage(
          tagText(text),
          'phone',
          'mobile',
          'fax',
          'lineQualifiers',
          'email',
          'website',
          'address',
        );
        assert.ok(text === '' || labelCoverage === 1, `lost "${text}"`);
      }
    }),
    OPTIONS,
  );
});

test('a number labelled as fax is never the phone or mobile number', () => {
  const faxLineArbitrary = fc
    .tuple(
      fc.constantFrom('Fax', 'FAX', 'F', 'Telefax', 'Direct Fax', 'ファックス', '传真', '📠'),
      fc.constantFrom(' ', ': ', '. ', '      '),
      fc.constantFrom('+1 415 555 9876', '090-5555-9876', '(11) 5555.9876'),
    )
    .map((parts) => ({ text: parts.join(''), top: 2000 }));
  fc.assert(
    fc.property(layoutArbitrary, faxLineArbitrary, (layout, faxLine) => {
      const { phone, mobile } = assignFields([createSide([...layout, faxLine])]).fields;
      assert.doesNotMatch(`${phone?.value} ${mobile?.value}`, /9876/);
    }),
    OPTIONS,
  );
});

test('the back never changes a field of the front', () => {
  fc.assert(
    fc.property(layoutArbitrary, layoutArbitrary, (frontLayout, backLayout) => {
      const front = createSide(frontLayout);
      const { fields } = assignFields([front, createSide(backLayout, 'back')]);
      assert.deepEqual({ ...fields, ...assignFields([front]).fields }, fields);
    }),
    { ...OPTIONS, numRuns: 40 },
  );
});
