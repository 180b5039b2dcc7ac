import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Variant forms that are common in Japanese names and missing from the official lists. */
export const NAME_VARIANTS = '髙﨑𠮷德濵邊邉齋齊澤濱廣國櫻眞惠嶋嶌冨栁瀨桒槗舘條龍萬與壽榮實淺藏會學禮靜';

const NOUN_KINDS = { names: '.name', places: '.place', organizations: '.org', common: '', verbal: '.verbal' };

export type JapaneseNouns = Record<keyof typeof NOUN_KINDS, string[]>;

/** A character with its relative frequency in each writing system. Zero means that it is not used there. */
export interface HanCharacter {
  character: string;
  japanese: number;
  simplified: number;
  traditional: number;
}

/** Reads the nouns of Debian's mecab-ipadic. */
export function readJapaneseNouns(shareDirectory: string): JapaneseNouns {
  const entries = Object.entries(NOUN_KINDS).map(([kind, infix]) => {
    const bytes = readFileSync(join(shareDirectory, `mecab/dic/ipadic/Noun${infix}.csv`));
    return [kind, new TextDecoder('euc-jp').decode(bytes).match(/^[^,\n]+/gm) ?? []];
  });
  return Object.fromEntries(entries);
}

function parseCodePoint(notation: string): string {
  return String.fromCodePoint(parseInt(notation.slice(2), 16));
}

function readUnihanProperties(shareDirectory: string): Map<string, Record<string, string>> {
  const paths = ['OtherMappings', 'Variants', 'DictionaryLikeData'].map((name) =>
    join(shareDirectory, `unicode/Unihan_${name}.txt.bz2`),
  );
  const text = execFileSync('bzcat', paths, { encoding: 'utf8', maxBuffer: 2 ** 26 });
  const properties = new Map<string, Record<string, string>>();
  for (const [, notation = '', name = '', value = ''] of text.matchAll(/^(U\+\w+)\t(\w+)\t(.*)$/gm)) {
    const character = parseCodePoint(notation);
    properties.set(character, { ...properties.get(character), [name]: value });
  }
  return properties;
}

/** Lists the classes of the Han head: the characters in everyday use, and in names, in Japanese and Chinese. */
export function listHanCharacters(shareDirectory: string, nouns: JapaneseNouns, dictionary: string[]): HanCharacter[] {
  const nounCounts = new Map<string, number>();
  for (const character of Object.values(nouns).flat().join('')) {
    nounCounts.set(character, (nounCounts.get(character) ?? 0) + 1);
  }
  const backboneCharacters = new Set(dictionary);
  return [...readUnihanProperties(shareDirectory)]
    .map(([character, { kJoyoKanji, kJinmeiyoKanji, kTGH, kGB0, kGB1, kBigFive, kFrequency }]) => {
      const nounCount = nounCounts.get(character) ?? 0;
      const listedCount = NAME_VARIANTS.includes(character) ? 400 : kJoyoKanji ? 30 : kJinmeiyoKanji ? 2 : 0;
      const standardRank = Number(kTGH?.split(':')[1] ?? Infinity);
      const isCommonSimplified = standardRank <= 3500 || Number(kGB0) < 5600;
      const isCommonTraditional = kBigFive !== undefined && kBigFive < 'C680' && Number(kGB1) < 5600;
      const chineseCount = kFrequency ? 3 ** (9 - Number(kFrequency)) : 20;
      const rareCount = backboneCharacters.has(character) ? 3 : 0;
      return {
        character,
        japanese: nounCount >= 3 || listedCount > 0 ? nounCount + listedCount : 0,
        simplified: isCommonSimplified ? chineseCount : kTGH ? rareCount : 0,
        traditional: isCommonTraditional ? chineseCount : kBigFive && kBigFive < 'C680' ? rareCount : 0,
      };
    })
    .filter(({ character }) => character.normalize('NFC') === character && !'一二三'.includes(character))
    .filter(({ japanese, simplified, traditional }) => japanese + simplified + traditional > 0);
}
