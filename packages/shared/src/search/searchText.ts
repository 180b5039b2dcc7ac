import type { CardFields } from '../cards/fields';
import { foldCharacters, markWordBoundaries, WORD_BOUNDARY } from './folding';
import { listKanaSpellings, listLatinSpellings, romanizeKana, shortenLongVowels } from './romaji';

const SEARCH_FIELD_KEYS = ['fullName', 'company', 'department', 'title', 'nameReading', 'companyReading'] as const;

const KANA_PHRASES = /[ぁ-ゔ][ぁ-ゔー ]*/g;
const KANA_WORD = /^[ぁ-ゔー]{1,20}$/;
const ROMAJI_WORD = /^[a-z][a-z'-]{0,39}$/;
/** Kana followed by letters that the input method has not converted yet. */
const COMPOSING_WORD = /^[ぁ-ゔー]+[a-z]{1,2}$/;

function createSection(text: string): string {
  return WORD_BOUNDARY + text + WORD_BOUNDARY;
}

/**
 * Returns the search text of one value: its folded form, in lower case, then the romaji of its kana, in upper case.
 * The case keeps the two apart, so the rules for romaji never apply to a word that was written in Latin letters.
 */
export function createValueSearchText(value: string): string {
  const foldedText = foldCharacters(value);
  const plainSection = createSection(markWordBoundaries(foldedText));
  const kanaPhrases = foldedText.match(KANA_PHRASES);
  if (!kanaPhrases) return plainSection;
  const romajiSection = createSection(romanizeKana(kanaPhrases.join('  ')).replaceAll(' ', WORD_BOUNDARY));
  const shortSection = shortenLongVowels(romajiSection);
  return plainSection + (shortSection === romajiSection ? romajiSection : romajiSection + shortSection).toUpperCase();
}

/** Returns the text in which `matchesSearchQuery` looks. It is case-sensitive and not meant for display. */
export function createSearchText(fields: CardFields): string {
  return SEARCH_FIELD_KEYS.map((fieldKey) => {
    const value = fields[fieldKey];
    return value ? createValueSearchText(value) : '';
  }).join('');
}

function listAlternatives(foldedWord: string): string[] {
  const plainForm = markWordBoundaries(foldedWord);
  if (KANA_WORD.test(foldedWord)) return [plainForm, ...listLatinSpellings(foldedWord)];
  if (!ROMAJI_WORD.test(foldedWord) && !COMPOSING_WORD.test(foldedWord)) return [plainForm];
  return [plainForm, ...listKanaSpellings(romanizeKana(foldedWord)).map((spelling) => spelling.toUpperCase())];
}

/** Lists `foldedWord` with a voicing mark on its last kana. In half-width text that mark is a character of its own. */
function listVoicedForms(foldedWord: string): string[] {
  return ['\u3099', '\u309a'].map((mark) => markWordBoundaries((foldedWord + mark).normalize('NFC')));
}

/** Returns, for each word of `query`, its alternative normalised forms. A blank query has no terms. */
export function parseSearchQuery(query: string): string[][] {
  const foldedWords = foldCharacters(query).match(/(?![\u3099\u309a])\S+/g) ?? [];
  const mayLackVoicingMark = /[ｦ-ﾝ]$/.test(query);
  return foldedWords.map((foldedWord, index) => {
    const voicedForms = mayLackVoicingMark && index === foldedWords.length - 1 ? listVoicedForms(foldedWord) : [];
    return [...new Set([...listAlternatives(foldedWord), ...voicedForms])];
  });
}

/** Tells whether `searchText` includes one alternative of each term. */
export function matchesSearchQuery(searchText: string, terms: string[][]): boolean {
  return terms.every((alternatives) => alternatives.some((alternative) => searchText.includes(alternative)));
}
