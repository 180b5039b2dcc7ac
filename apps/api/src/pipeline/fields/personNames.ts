import { toRomaji } from 'wanakana';
import { hasCjk } from './text/scripts';
import { findTerms, getCoverage, tagText, type Term } from './vocabulary/terms';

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

function findJapaneseFamilyName(text: string): Term | undefined {
  return findTerms(tagText(text), 'japaneseFamilyNames').find(({ start }) => start === 0);
}

/** Closes up a letter-spaced CJK name, keeping a space after the family name if that is known. */
export function formatName(text: string): string {
  const words = text.split(/\s+/);
  if (words.length < 3 || !words.every(hasCjk) || words.every((word) => word.length > 1)) return text;
  const name = words.join('');
  const familyNameEnd = findJapaneseFamilyName(name)?.end ?? 0;
  return `${name.slice(0, familyNameEnd)} ${name.slice(familyNameEnd)}`;
}

/** Returns the Latin spelling of a name as far as it is known: of a name in kanji, only the family name. */
export function romanizeName(text: string): string {
  return (
    findJapaneseFamilyName(text)?.reading ?? (KANA_ONLY.test(text) ? toRomaji(text) : getNameWords(text).join(' '))
  );
}
