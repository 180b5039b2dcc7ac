import { toRomaji } from 'wanakana';
import { WORD_BOUNDARY } from './folding';

/** Limits the spellings of one query word, whose count is exponential in its vowels. */
const MAX_SPELLING_COUNT = 27;

/** Rewrites of Kunrei, passport and keyboard spellings to the Hepburn that `romanizeKana` returns. */
const HEPBURN_REWRITES: [RegExp, string][] = [
  [/sy|s(?=i)/g, 'sh'],
  [/[tc]y|t(?=i)/g, 'ch'],
  [/[zj]y|[zd](?=i)/g, 'j'],
  [/tu/g, 'tsu'],
  [/dz?u/g, 'zu'],
  [/(^|[^sc])hu/g, '$1fu'],
  [/tch/g, 'cch'],
  [/m(?=[bmp])|n['-]|nn(?![aiueoy])/g, 'n'],
  [/([aiueo])-/g, '$1$1'],
];

const romajiByMora = new Map<string, string>();

function romanizeMora(mora: string): string {
  let romaji = romajiByMora.get(mora);
  if (romaji === undefined) {
    const [base = '', glide] = [...mora].map((kana) => toRomaji(kana));
    romaji = glide ? `${base.slice(0, -1) || 'w'}${glide}`.replace(/(sh|ch|j)y/, '$1') : base;
    romajiByMora.set(mora, romaji);
  }
  return romaji;
}

/** Converts the hiragana of `foldedText` to Hepburn with every vowel written out: さとう is "satou". */
export function romanizeKana(foldedText: string): string {
  return foldedText
    .replace(/[ぁ-ぢつ-ゔ][ぁぃぅぇぉゃゅょ]?/g, romanizeMora)
    .replace(/っ+([a-z]?)|([aiueo]?)ー+/g, '$1$1$2$2');
}

/** Writes each long vowel once, as passports and most cards do: "satou" is "sato". */
export function shortenLongVowels(romaji: string): string {
  return romaji.replace(/(o)[ou]|([aiue])\2/g, '$1$2');
}

function expandSpellings(romaji: string, listOptions: (token: string) => string[]): string[] {
  const tokens = romaji.match(/o[ou]|oh(?![aiueoy])|uu|./g) ?? [];
  return tokens.reduce(
    (prefixes, token) =>
      listOptions(token)
        .flatMap((option) => prefixes.map((prefix) => prefix + option))
        .slice(0, MAX_SPELLING_COUNT),
    [''],
  );
}

/** Lists the ways in which kana may spell the vowels of `romaji`. A vowel typed long never matches a short one. */
function expandVowels(romaji: string): string[] {
  if (!/o[ouh]|uu/.test(romaji)) return [romaji];
  return expandSpellings(romaji, (token) => {
    if (token.startsWith('o')) return [...new Set([token, 'ou', 'oo'])];
    return token === 'u' ? ['u', 'uu'] : [token];
  });
}

/** Lists `romaji` as a whole word followed by the start of another, for a name typed without its space. */
function listWordSplits(romaji: string): string[] {
  return [...romaji.matchAll(/[aiueon](?=.)/g)]
    .filter(({ index }) => index >= 2)
    .map(({ index }) => WORD_BOUNDARY + romaji.slice(0, index + 1) + WORD_BOUNDARY + romaji.slice(index + 1));
}

/** Lists the outputs of `romanizeKana` or `shortenLongVowels` that the typed `romaji` may stand for. */
export function listKanaSpellings(romaji: string): string[] {
  const hepburn = HEPBURN_REWRITES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), romaji);
  return [romaji, ...expandVowels(hepburn), ...listWordSplits(shortenLongVowels(hepburn))];
}

/** Lists the Latin spellings of `kana`. Each starts a word, so that it does not match inside an English word. */
export function listLatinSpellings(kana: string): string[] {
  const romaji = romanizeKana(kana);
  if (!romaji) return [];
  const shortRomaji = shortenLongVowels(romaji);
  const hasLongEnding = /(ou|([aiueo])\2)$/.test(romaji);
  const spellings = [
    ...expandSpellings(romaji, (token) => (/^o[ou]$/.test(token) ? [token, 'oh'] : [token])),
    // さとう is "Sato" only where the word ends, and not in "Satoshi".
    ...(hasLongEnding ? [shortRomaji + WORD_BOUNDARY, `${shortRomaji},`] : [shortRomaji]),
  ];
  return spellings
    .flatMap((spelling) => [spelling, spelling.replace(/n(?=[bmp])/g, 'm').replaceAll('cch', 'tch')])
    .map((spelling) => WORD_BOUNDARY + spelling)
    .concat(listWordSplits(shortRomaji));
}
