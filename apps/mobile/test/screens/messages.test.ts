import { selectLanguage } from '../../src/i18n';
import { namespaces } from '../../src/i18n/namespaces';

/** Returns `[key, text]` pairs, with the English plural suffixes removed from the keys. */
function listMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key.replace(/_(one|other)$/, ''), value]]
      : listMessages(value, `${prefix}${key}.`),
  );
}

/** Returns the variables that each key interpolates. `count` may be spelled out in one language. */
function getVariablesByKey(tree) {
  const getVariables = (text) => new Set([...text.matchAll(/{{(?!count\b)(\w+)/g)].map(([, name]) => name));
  return Object.fromEntries(listMessages(tree).map(([key, text]) => [key, getVariables(text)]));
}

test.each(Object.entries(namespaces))('%s has the same keys and variables in both languages', (_name, { en, ja }) => {
  expect(getVariablesByKey(ja)).toEqual(getVariablesByKey(en));
  expect([...listMessages(en), ...listMessages(ja)].filter(([, text]) => text.trim() === '')).toEqual([]);
});

test.each([
  [['fr', 'ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['de', null], 'en'],
])('the device languages %j select %s', (languageCodes, expectedLanguage) => {
  expect(selectLanguage(languageCodes.map((languageCode) => ({ languageCode })))).toBe(expectedLanguage);
});
