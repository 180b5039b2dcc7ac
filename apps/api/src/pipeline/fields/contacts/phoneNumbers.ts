import { countMatches, listMatches } from '../text/scripts';
import { sliceSegment, type Segment } from '../text/segments';
import { endsWithTerm, hasTerm, tagText, type Term, type TermCategory } from '../vocabulary/terms';
import type { Contact } from './contact';
import { findLabelAfter, findLabelBefore, findMisspelledLabel } from './labels';

export interface PhoneNumber extends Contact {
  labelTerms: Term[];
}

interface Range {
  start: number;
  end: number;
}

export const PHONE_LABELS: TermCategory[] = ['phone', 'mobile', 'fax', 'lineQualifiers'];

const KANJI_DIGITS = '〇一二三四五六七八九';
const DIGIT_LOOKALIKES: Record<string, string> = { O: '0', o: '0', '○': '0', l: '1', I: '1', S: '5', s: '5', B: '8' };
const DIGIT_RUN =
  /(?:\(? ?\+ ?|\()?\d(?:(?: ?[-.()] ?| |\) ?[-.(] ?|[-.]\(|(?<=\(0)xx ?)?\d|(?<=(?<![\d-] ?)0\d{1,4}) ?\/ ?\d)+/g;
/** Separates numbers that share one label. */
const LIST_SEPARATOR = /^ ?(?:[/,、]|e|ou|or) ?$/;
const COLUMN_END = /^\.? ?(?:[)\]\t|•·/,]|$)/;
const MIN_DIGIT_COUNT = 6;
const MIN_UNLABELED_DIGIT_COUNT = 7;
const MAX_DIGIT_COUNT = 15;
/** ZIP+4, Brazilian and Portuguese postal codes, year ranges, dates, Japanese block numbers and Brazilian tax IDs. */
const OTHER_NUMBER =
  /^(?:\d{5}-\d{3}|\d\d\.\d{3}-\d{3}|\d{4}-\d{3}|(?:19|20)\d\d ?- ?(?:19|20)\d\d|\d\d?[./]\d\d?[./]\d{4}|[1-9]\d?-\d\d?-\d\d?[- ]\d{3,4}|\d{2,3}\.\d{3}\.\d{3}-\d\d)$/;

function countDigits(text: string): number {
  return countMatches(text, /\d/g);
}

/** Returns `text`, at the same length, with kanji numerals, dashes and letters among digits replaced by ASCII. */
function normalizeDigits(text: string): string {
  return text
    .replace(/[〇○一二三四五六七八九][〇○O0一二三四五六七八九\p{Pd}ー−|丨()・ ]{7,}/gu, (run) =>
      run.replace(/[〇一二三四五六七八九]/g, (digit) => String(KANJI_DIGITS.indexOf(digit))).replace(/[|丨]/g, '-'),
    )
    .replace(/(?<=\+)[lI](?=[ (.-]*\d)/g, '1')
    .replace(/[\p{Pd}−]|(?<=\d)[ー一・·•](?=\d)/gu, '-')
    .replace(
      /(?<!\p{Script=Latin})(?:\d|[Oo○lISB](?=\d)|(?<=\d\)? )[OolISs])[\dOo○lISsB().-]{5,}(?!\p{Script=Latin})/gu,
      (run) => (countDigits(run) < 4 ? run : run.replace(/\D/g, (letter) => DIGIT_LOOKALIKES[letter] ?? letter)),
    );
}

/** Drops the slash after a German area code and the placeholder for the carrier in a Brazilian one. */
export function formatPhoneNumber(text: string): string {
  return normalizeDigits(text)
    .replace(/ ?\/ ?/, ' ')
    .replace(/0xx ?/, '');
}

/** Splits a run with too many digits for one number at the gap nearest its middle. */
function splitDigitRun(text: string, { start, end }: Range): Range[] {
  const run = text.slice(start, end);
  const maxDigitCount = /^\(? ?(?:\+|00)/.test(run) ? MAX_DIGIT_COUNT : 13;
  if (countDigits(run) <= maxDigitCount) return [{ start, end }];
  const [gap] = [...run.matchAll(run.includes(' - ') ? / - /g : /(?<=\d) (?=[\d(])/g)].sort(
    (first, second) => Math.abs(first.index - run.length / 2) - Math.abs(second.index - run.length / 2),
  );
  if (!gap) return [];
  return [
    ...splitDigitRun(text, { start, end: start + gap.index }),
    ...splitDigitRun(text, { start: start + gap.index + gap[0].length, end }),
  ];
}

function isPlausibleWithoutLabel(number: string, textBefore: string, textAfter: string, isJapanese: boolean): boolean {
  const digitCount = countDigits(number);
  if (digitCount < MIN_UNLABELED_DIGIT_COUNT || OTHER_NUMBER.test(number)) return false;
  if (/^[(+]/.test(number)) return true;
  const columnBefore = tagText((textBefore.split(/[\t|•·]/).at(-1) ?? '').replace(/\b(?:no|nr|n[º°])\W*$/i, ''));
  const isPostalCode = isJapanese
    ? digitCount < 9
    : digitCount === 9 && endsWithTerm(columnBefore, 'stateCodes', 'regions');
  const isIdentifier =
    hasTerm(columnBefore, 'noticeWords', 'socialNetworks') || /(?:[A-Z]{2}|[#第〒] ?)$/.test(textBefore);
  const isInsideText = /\p{L}{2}\W*$/u.test(columnBefore.text) || /^ ?\p{L}{2}|^\/\d{4}-\d\d\b/u.test(textAfter);
  const hasPhoneShape = digitCount >= 10 || /\d{4}[-.]\d{4}$/.test(number);
  return !isPostalCode && !isIdentifier && (hasPhoneShape || !isInsideText);
}

function findNumberRanges(text: string): Range[] {
  return listMatches(text, DIGIT_RUN)
    .flatMap(({ 0: run, index }) => splitDigitRun(text, { start: index + run.search(/\S/), end: index + run.length }))
    .filter(({ start, end }) => countDigits(text.slice(start, end)) >= MIN_DIGIT_COUNT);
}

/** Whether the row is set as "555-0100 office  555-0101 fax", with each label after its number. */
function hasTrailingLabels(text: string, ranges: Range[]): boolean {
  const lastText = text.slice(ranges.at(-1)?.end);
  return (
    (ranges.length === 1 || !findLabelBefore(text.slice(0, ranges[0]?.start), PHONE_LABELS)) &&
    ranges.every(({ end }) => findLabelAfter(text.slice(end), PHONE_LABELS)) &&
    COLUMN_END.test(lastText.slice(findLabelAfter(lastText, PHONE_LABELS)?.end))
  );
}

/** Finds the phone and fax numbers of a row, each with the label before or after it. */
export function findPhoneNumbers(row: Segment, isJapanese: boolean): PhoneNumber[] {
  const text = normalizeDigits(row.text);
  const ranges = findNumberRanges(text);
  const isTrailingStyle = ranges.length > 0 && hasTrailingLabels(text, ranges);
  const numbers: PhoneNumber[] = [];
  let consumedEnd = 0;
  for (const { start, end } of ranges) {
    const value = formatPhoneNumber(text.slice(start, end));
    const textBefore = text.slice(consumedEnd, start);
    const textAfter = text.slice(end);
    const labelBefore = findLabelBefore(textBefore, PHONE_LABELS);
    const labelAfter =
      isTrailingStyle || /^ ?[([]/.test(textAfter) ? findLabelAfter(textAfter, PHONE_LABELS) : undefined;
    // A list under "Phones" often holds a mobile number, so only the other labels carry over.
    const termsBefore = LIST_SEPARATOR.test(textBefore)
      ? numbers.at(-1)?.labelTerms.filter(({ category }) => category !== 'phone')
      : (labelBefore?.terms ?? findMisspelledLabel(textBefore));
    const labelTerms = [...(termsBefore ?? []), ...(labelAfter?.terms ?? [])];
    const hasWordLabel =
      labelTerms.some((term) => /\p{L}{2}/u.test(term.text)) && !(isJapanese && countDigits(value) === 7);
    if (!hasWordLabel && !isPlausibleWithoutLabel(value, textBefore, textAfter, isJapanese)) continue;

    const labeledStart = labelBefore ? consumedEnd + labelBefore.start : start;
    consumedEnd = end + (labelAfter?.end ?? 0);
    const labeledSegment = sliceSegment(row, labeledStart, consumedEnd);
    numbers.push({ value, segment: sliceSegment(row, start, end), labeledSegment, labelTerms });
  }
  return numbers;
}
