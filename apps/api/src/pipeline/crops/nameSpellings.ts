import { foldCharacters, splitPersonName } from '@deckle/shared';
import { distance } from 'fastest-levenshtein';
import { toRomaji } from 'wanakana';
import { hasCjk } from '../fields/text/scripts';
import { findTerms, tagText } from '../fields/vocabulary/terms';
import { findNameCut } from './cutOffsets';
import type { Partition, PartitionRange } from './types';

/** One way to write a word of the name, folded, with the partition of the name part that it belongs to. */
export interface NameSpelling {
  text: string;
  partition: Partition;
}

/** A spelling matches with one misread character for every this many characters. */
const CHARACTERS_PER_ERROR = 5;
/** A shorter spelling matches only at the start or the end of a word. */
const MIN_EMBEDDED_LENGTH = 4;

function listWordSpellings(word: string): string[] {
  const foldedWord = foldCharacters(word);
  if (!hasCjk(word)) {
    const transcription = foldCharacters(word.normalize('NFD').replaceAll('\u0308', 'e'));
    return word.length > 1 ? [foldedWord, transcription] : [];
  }
  const readings = findTerms(tagText(word), 'japaneseFamilyNames')
    .filter((term) => term.end - term.start === word.length)
    .flatMap((term) => term.reading ?? []);
  const romaji = toRomaji(word);
  return [foldedWord, ...readings, romaji, romaji.replace(/(o)[ou]|(u)u/g, '$1$2')];
}

function listPartSpellings(part: string, partition: Partition): NameSpelling[] {
  const words = hasCjk(part) ? [part.replace(/\P{L}/gu, '')] : (part.replace(/['’]/g, '').match(/\p{L}+/gu) ?? []);
  return [...new Set(words.flatMap(listWordSpellings))].map((text) => ({ text, partition }));
}

/** Returns the spellings of the words of `name`, without its honorific and suffix. */
export function listNameSpellings(name: string): NameSpelling[] {
  const { prefix, suffix } = splitPersonName(name);
  const cutOffset = findNameCut(name);
  return [
    ...listPartSpellings(name.slice(prefix.length, cutOffset), 1),
    ...listPartSpellings(name.slice(cutOffset, name.length - suffix.length), 2),
  ];
}

/**
 * Returns the spellings that `text` adds to `spellings` if it is the name in another script: two words, of which
 * exactly one is already known. The other word is then the other part of the name.
 */
export function inferSpellings(text: string, spellings: NameSpelling[]): NameSpelling[] {
  const words = text.match(/\p{L}{2,}/gu) ?? [];
  const partitions = words.map((word) => findSpelledRanges(toRomaji(word), spellings, 'words')[0]?.partition);
  const [knownPartition, ...otherPartitions] = partitions.filter((partition) => partition !== undefined);
  if (words.length !== 2 || !knownPartition || otherPartitions.length > 0) return [];
  return words.flatMap((word, index) => listPartSpellings(word, partitions[index] ?? (knownPartition === 1 ? 2 : 1)));
}

/** `words` is text with spaces, where a spelling must be a whole word. `compound` is a local part or a domain. */
export type MatchMode = 'words' | 'compound';

function isAcceptablePosition(text: string, { start, end }: PartitionRange, mode: MatchMode): boolean {
  const isWordStart = !/\p{L}/u.test(text.charAt(start - 1));
  if (hasCjk(text.slice(start, end))) return end - start > 1 || isWordStart;
  const boundaries = [start - 1, end].filter((offset) => !/\p{Script=Latin}/u.test(text.charAt(offset)));
  if (mode === 'words' || boundaries.length === 2) return boundaries.length === 2;
  return end - start >= MIN_EMBEDDED_LENGTH || boundaries.length > 0;
}

/** Returns the disjoint ranges of `text` that spell a word of the name, allowing for misread characters. */
export function findSpelledRanges(text: string, spellings: NameSpelling[], mode: MatchMode): PartitionRange[] {
  const matches: (PartitionRange & { score: number })[] = [];
  for (const { text: spelling, partition } of spellings) {
    const maxErrorCount = Math.floor(spelling.length / CHARACTERS_PER_ERROR);
    for (const { index: start } of text.matchAll(/[\p{L}\p{N}]/gu)) {
      const lastEnd = Math.min(text.length, start + spelling.length + maxErrorCount);
      for (let end = start + spelling.length - maxErrorCount; end <= lastEnd; end++) {
        const errorCount = distance(spelling, foldCharacters(text.slice(start, end)));
        const match = { start, end, partition, score: end - start - 3 * errorCount };
        if (errorCount <= maxErrorCount && isAcceptablePosition(text, match, mode)) matches.push(match);
      }
    }
  }
  const ranges: PartitionRange[] = [];
  for (const { score, ...range } of matches.sort((first, second) => second.score - first.score)) {
    if (ranges.every(({ start, end }) => end <= range.start || range.end <= start)) ranges.push(range);
  }
  return ranges.sort((first, second) => first.start - second.start);
}
