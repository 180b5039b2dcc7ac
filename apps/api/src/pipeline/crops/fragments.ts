import { foldCharacters, isValidFieldValue, normalizeFieldValue, type FieldKey } from '@deckle/shared';
import { distance } from 'fastest-levenshtein';
import { CJK_CLASS } from '../fields/text/scripts';
import { createSegment, getSpans, type SourceCharacter } from '../fields/text/segments';
import { UNREADABLE_CHARACTER } from '../ocr/recognition/alphabet';
import type { RecognizedSide } from '../types';
import { CONTENT_CHARACTER } from './cutOffsets';
import { listSpanCharacters } from './spans';
import type { Fragment, FragmentText, Partition, PartitionRange, ReviewCandidate } from './types';

const TRAILING_MARK = /[@._/,·・-]$/;
const URL_SCHEME = /^https?:\/\//i;
const INSIGNIFICANT_SPACE = new RegExp(`(?<=[${CJK_CLASS}\\p{P}\\p{S}]) | (?=[${CJK_CLASS}\\p{P}\\p{S}])`, 'gu');

/** Maps `offset` in `text` to an index in `characters`, from which `text` differs by spacing and corrections. */
function findCharacterIndex(text: string, offset: number, characters: SourceCharacter[]): number {
  if (offset === 0 || offset === text.length) return offset && characters.length;
  const printedTexts = characters.map((character) => character.text);
  const measureDistance = (part: string, printedPart: string[]): number =>
    distance(foldCharacters(part.replace(/\s/g, '')), foldCharacters(printedPart.join('')));
  const costs = [...printedTexts, ''].map(
    (_text, index) =>
      measureDistance(text.slice(0, offset), printedTexts.slice(0, index)) +
      measureDistance(text.slice(offset), printedTexts.slice(index)),
  );
  return costs.indexOf(Math.min(...costs));
}

/** Returns the maximal ranges whose letters and digits share a partition. Each starts and ends with one. */
function groupByPartition(text: string, partitions: Partition[]): PartitionRange[] {
  const ranges: PartitionRange[] = [];
  for (const { 0: character, index } of text.matchAll(CONTENT_CHARACTER)) {
    const range = { start: index, end: index + character.length, partition: partitions[index] ?? 3 };
    const lastRange = ranges.at(-1);
    if (lastRange?.partition === range.partition) lastRange.end = range.end;
    else ranges.push(range);
  }
  return ranges;
}

function getLineText([first, ...others]: SourceCharacter[]): string {
  const last = others.at(-1) ?? first;
  const characters = first && last ? first.line.characters.slice(first.characterIndex, last.characterIndex + 1) : [];
  return characters.map(({ text }) => text).join('');
}

/** Returns `text` without a scheme that the pipeline added. If it is empty, as in an unreadable script, OCR's stands in. */
export function getPrintedText(text: string, characters: SourceCharacter[]): string {
  if (text === '') return getLineText(characters);
  return createSegment(characters).text.includes('//') ? text : text.replace(URL_SCHEME, '');
}

/**
 * Cuts `text` wherever `partitions` changes. Punctuation at a cut stays in a fragment: masking it would also hide a
 * character beside it that OCR missed. A fragment that cannot be located on `side` has no spans.
 */
export function cutFragments(
  side: RecognizedSide,
  { text, spans }: Pick<ReviewCandidate, 'text' | 'spans'>,
  partitions: Partition[],
): Fragment[] {
  const characters = listSpanCharacters(side, spans);
  const sliceCharacters = (start: number, end: number): SourceCharacter[] =>
    characters.slice(findCharacterIndex(text, start, characters), findCharacterIndex(text, end, characters));

  function findSeparator(gapStart: number, gapEnd: number): [start: number, end: number] {
    const gap = text.slice(gapStart, gapEnd);
    const match = /\s+/.exec(gap);
    const start = gapStart + (match?.index ?? gap.search(/\p{Ps}*$/u));
    return [start, start + (match?.[0].length ?? 0)];
  }

  let [separatorStart, start] = [0, 0];
  return groupByPartition(text, partitions).map(({ partition, end: contentEnd }, index, ranges) => {
    const nextRange = ranges[index + 1];
    const [end, nextStart] = nextRange ? findSeparator(contentEnd, nextRange.start) : [text.length, text.length];
    const fragment = {
      text: text.slice(start, end),
      separator: text.slice(separatorStart, start),
      partition,
      spans: getSpans(createSegment(sliceCharacters(start, end)), side.side),
    };
    [separatorStart, start] = [end, nextStart];
    return fragment;
  });
}

/** Appends the punctuation mark that ends the fragment `ocrText` if `answerText` has left it out. */
export function restoreTrailingMark(ocrText: string, answerText: string): string {
  const mark = TRAILING_MARK.exec(ocrText)?.[0];
  const isOmitted =
    mark && !TRAILING_MARK.test(answerText) && answerText.split(mark).length < ocrText.split(mark).length;
  return isOmitted ? answerText + mark : answerText;
}

/** Returns the value of `fieldKey` that `fragments` spell, or `undefined` if it breaks that field's rule. */
export function joinFragments(fieldKey: FieldKey, fragments: FragmentText[]): string | undefined {
  let joinedText = '';
  for (const { separator, text } of fragments) {
    const repeatsMark = TRAILING_MARK.test(joinedText) && text[0] === joinedText.at(-1);
    joinedText += separator + (repeatsMark ? text.slice(1) : text);
  }
  const value = fieldKey === 'website' && !URL_SCHEME.test(joinedText) ? `https://${joinedText}` : joinedText;
  const isValid = isValidFieldValue(fieldKey, value) && !value.includes(UNREADABLE_CHARACTER);
  return isValid ? normalizeFieldValue(fieldKey, value) : undefined;
}

function convertToComparisonText(fieldKey: FieldKey, text: string): string {
  switch (fieldKey) {
    case 'phone':
    case 'mobile':
    case 'fax':
      return text.replace(/[^\p{L}\p{N}+]/gu, '');
    case 'email':
    case 'website':
      return text
        .replace(URL_SCHEME, '')
        .replace(/\s|\/$/g, '')
        .toLowerCase();
    default:
      return (fieldKey === 'address' ? text.replace(/[,、·・•|]/g, ' ') : text)
        .replace(/\P{Script=Han}+/gu, (run) => run.normalize('NFKC'))
        .replace(/[\p{Pd}−]|(?<=[\p{N}\p{Script=Han}])ー/gu, '-')
        .replace(/[・•]/g, '·')
        .replace(/[‘’]/g, "'")
        .replace(/\s+/g, ' ')
        .replace(INSIGNIFICANT_SPACE, '')
        .trim();
  }
}

/** Compares two readings of one crop, ignoring differences that the print does not determine. */
export function isSameReading(fieldKey: FieldKey, first: string, second: string): boolean {
  return convertToComparisonText(fieldKey, first) === convertToComparisonText(fieldKey, second);
}
