import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyCardEdit,
  createCardContent,
  FIELD_KEYS,
  FIELD_SCHEMAS,
  isValidFieldValue,
  normalizeFieldValue,
  overwriteFields,
} from '../src';

test('input as people type or paste it gives the clean value', () => {
  const cases = [
    ['phone', '（０３）５５５０ー０１００', '(03)5550-0100'],
    ['phone', '415.555.0134', '415-555-0134'],
    ['mobile', '\u202a+44\u00a07700\u00a0900123\u202c', '+44 7700 900123'],
    ['fax', 'tel:+1–415–555–0134', '+1-415-555-0134'],
    ['email', ' ａｄａ＠example.com\u200b', 'ada@example.com'],
    ['email', 'mailto:ada@example.com', 'ada@example.com'],
    ['website', 'Https://example.com/Team', 'https://example.com/Team'],
    ['fullName', 'Jose\u0301\tNúñez', 'José Núñez'],
    ['fullName', '\ufa19田 太郎', '\ufa19田 太郎'],
    ['title', `x${'\u0301'.repeat(50_000)}`, `x${'\u0301'.repeat(30)}`],
    ['address', '1 High St\r\nLeeds', '1 High St\nLeeds'],
  ];
  for (const [fieldKey, input, expected] of cases) assert.equal(FIELD_SCHEMAS[fieldKey].parse(input), expected);
});

test('values that break their field rule are invalid', () => {
  const cases = {
    phone: ['call me', '+-()', '555 x12'],
    email: ['ada', 'ada@example', 'a b@example.com', 'a@example.com,b@example.com'],
    website: ['example.com', 'ftp://example.com', 'https://', 'https://a b'],
  };
  for (const [fieldKey, values] of Object.entries(cases)) {
    for (const value of values) assert.equal(isValidFieldValue(fieldKey, value), false, value);
  }
});

test('normalisation is idempotent', () => {
  fc.assert(
    fc.property(fc.constantFrom(...FIELD_KEYS), fc.string({ unit: 'grapheme' }), (fieldKey, text) => {
      const value = normalizeFieldValue(fieldKey, text);
      assert.equal(normalizeFieldValue(fieldKey, value), value);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

const fieldsArbitrary = fc.dictionary(fc.constantFrom(...FIELD_KEYS), fc.constantFrom('a', 'b', 'c'), {
  noNullPrototype: true,
});

test('an edit marks exactly the changed fields as user_edited, and repeating it changes nothing', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fieldsArbitrary, (original, fields) => {
      const edited = applyCardEdit(createCardContent(original, 'ocr'), { fields });
      for (const [fieldKey, value] of Object.entries(edited.fields)) {
        assert.equal(edited.fieldStates[fieldKey].source, value === original[fieldKey] ? 'ocr' : 'user_edited');
      }
      assert.deepEqual(applyCardEdit(edited, { fields }), edited);
    }),
    { seed: 1 },
  );
});

test('overwriting loses no value: each is still a field or in the history', () => {
  fc.assert(
    fc.property(fieldsArbitrary, fieldsArbitrary, (older, newer) => {
      const replacement = { reason: 'merged', replacedAt: '2027-01-01T00:00:00.000Z' };
      const { fields, history } = overwriteFields(
        createCardContent(older, 'ocr'),
        createCardContent(newer, 'ocr'),
        replacement,
      );
      assert.deepEqual(fields, { ...older, ...newer });
      for (const [fieldKey, value] of Object.entries(older)) {
        assert.notEqual(
          fields[fieldKey] === value,
          history.some((entry) => entry.fieldKey === fieldKey && entry.value === value),
        );
      }
    }),
    { seed: 1 },
  );
});
