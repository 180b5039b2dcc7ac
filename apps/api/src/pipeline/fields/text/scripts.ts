import { ICON_CHARACTERS } from '../../ocr/recognition/alphabet';

/** The body of a character class that matches kanji, hanzi and kana. */
export const CJK_CLASS = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}ー';

/** The body of a character class that matches the icons that the OCR engine reports. */
export const ICON_CLASS = Object.values(ICON_CHARACTERS).join('');

const CJK_CHARACTER = new RegExp(`[${CJK_CLASS}]`, 'u');
const UNDECOMPOSED_LETTERS: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i' };

/** Each variant kanji that names use, followed by its standard form. */
const KANJI_VARIANT_PAIRS =
  '髙高 﨑崎 𠮷吉 邊辺 邉辺 齋斉 齊斉 斎斉 澤沢 濱浜 濵浜 廣広 櫻桜 德徳 惠恵 眞真 嶋島 冨富 栁柳 瀨瀬 瀧滝 桒桑';
const STANDARD_KANJI = new Map(KANJI_VARIANT_PAIRS.split(' ').map((pair) => [pair.slice(0, -1), pair.slice(-1)]));
const FOLDABLE_CHARACTER = new RegExp(`[À-ɏḀ-ỿ${[...STANDARD_KANJI.keys()].join('')}]`, 'gu');

export function hasCjk(text: string): boolean {
  return CJK_CHARACTER.test(text);
}

export function hasIcon(text: string): boolean {
  return Object.values(ICON_CHARACTERS).some((icon) => text.includes(icon));
}

/** As `matchAll`, which copies the global `pattern` and so compiles it again after every major garbage collection. */
export function listMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
    if (match[0] === '') pattern.lastIndex += String.fromCodePoint(text.codePointAt(match.index) ?? 0).length;
  }
  return matches;
}

/** `pattern` must have the global flag. */
export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Returns `text` in lower case, without Latin diacritics and variant kanji. Kana keep their voicing marks. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(
      FOLDABLE_CHARACTER,
      (letter) => STANDARD_KANJI.get(letter) ?? UNDECOMPOSED_LETTERS[letter] ?? letter.normalize('NFD').charAt(0),
    );
}

/** Returns the folded runs of Latin letters in `text`. */
export function getLatinWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/['’]/g, '')
      .match(/[a-z]+/g) ?? []
  );
}
