import { CHARACTER_VARIANTS } from './characterVariants';

/** Separates words in search text. It is not white space, so an alternative that contains it stays one token. */
export const WORD_BOUNDARY = '\u001f';

const NON_ASCII_CHARACTER = /[^ -~]/;
const NON_ASCII_CHARACTERS = /[^ -~]/gu;
const IGNORED_CHARACTERS = /[\u0300-\u036f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|(?!\s)[\p{Cc}\p{Cf}]/gu;
const JAPANESE_RANGES = '々ぁ-ー㐀-鿿\\uf900-\\ufaff\\u{20000}-\\u{3ffff}';
const SCRIPT_RUNS = new RegExp(`[${JAPANESE_RANGES}][${JAPANESE_RANGES}\\s]*|[^${JAPANESE_RANGES}\\s]+`, 'gu');

/** Removes differences of case, accent, width, kana script and kanji variant. Voiced kana stay distinct. */
export function foldCharacters(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(NON_ASCII_CHARACTERS, (character) => CHARACTER_VARIANTS.get(character) ?? character);
}

/**
 * Joins the words of `foldedText` with `WORD_BOUNDARY`. Spaces are optional in Japanese, so those inside Japanese text
 * are dropped, and a change between Japanese and another script is always a boundary.
 */
export function markWordBoundaries(foldedText: string): string {
  if (!NON_ASCII_CHARACTER.test(foldedText)) return foldedText.replaceAll(' ', WORD_BOUNDARY);
  return (foldedText.match(SCRIPT_RUNS) ?? []).join(WORD_BOUNDARY).replace(/\s/g, '');
}
