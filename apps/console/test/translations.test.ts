import { CARD_LANGUAGES, FIELD_KEYS } from '@deckle/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { en } from '../src/i18n/en';
import { ja } from '../src/i18n/ja';

function listMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(listMessages(messages).map(([key, text]) => [key, text.match(/\{\{.*?\}\}/g)?.sort()]));
}

test('English and Japanese have the same keys and placeholders', () => {
  assert.deepEqual(getPlaceholdersByKey(ja), getPlaceholdersByKey(en));
});

test('no Japanese message is empty or left in English', () => {
  const englishTexts = new Map(listMessages(en));
  assert.deepEqual(
    listMessages(ja).filter(([key, text]) => !text || text === englishTexts.get(key)),
    [],
  );
});

test('every field and card language has a name', () => {
  assert.deepEqual([Object.keys(en.fields), Object.keys(en.cardLanguages)], [FIELD_KEYS, CARD_LANGUAGES]);
});
