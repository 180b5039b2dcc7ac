import { toRomaji } from 'wanakana';
import { findTerms, getCoverage, tagText } from './vocabulary/terms';

export const KANA_ONLY = /^[\p{Script=Hiragana}\p{Script=Katakana}ー・\s]+$/u;

export function isWordOf(word: string, category: 'honorifics' | 'postNominals' | 'particles'): boolean {
  return [word, word.replaceAll('.', '')].some((spelling) => getCoverage(tagText(spelling), category) === 1);
}

/** Returns the words of a Latin name without its honorifics and post-nominals. */
export function getNameWords(text: string): string[] {
  const words = text
    .replace(/(?<=\S\s+\S+)(?:,\s*(?:\p{Lu}\p{Ll}{0,2}\.?){2,5}®?|,?\s[JS]r\.?)+$/u, '')
    .split(/[\s,]+/);
  while (words.length > 1 && isWordOf(words[0] ?? '', 'honorifics')) words.shift();
  while (words.length > 2 && isWordOf(words.at(-1) ?? '', 'postNominals')) words.pop();
  return words;
}

/** Returns the Latin spelling of a name as far as it is known: of a name in kanji, only the family name. */
export function romanizeName(text: string): string {
  const familyName = findTerms(tagText(text), 'japaneseFamilyNames').findLast(({ start }) => start === 0);
  return familyName?.reading ?? (KANA_ONLY.test(text) ? toRomaji(text) : getNameWords(text).join(' '));
}
