import { distance } from 'fastest-levenshtein';
import { getExtent, isNextLine } from '../text/geometry';
import { foldText, hasCjk, hasIcon } from '../text/scripts';
import { splitSegment, type Segment } from '../text/segments';
import { findTerms, getCoverage, tagText, type Term, type TermCategory } from '../vocabulary/terms';

export interface Label {
  /** More than one for a combined label such as "Tel/Fax". */
  terms: Term[];
  start: number;
  end: number;
}

export const FIELD_LABELS: TermCategory[] = ['phone', 'mobile', 'fax', 'email', 'website', 'address'];

const COMMON_LABELS = findTerms(
  tagText('fax telefax 传真 tel phone telephone 電話 mobile 携帯 手机'),
  'fax',
  'phone',
  'mobile',
);
const ONLY_PUNCTUATION = /^[^\p{L}\p{N}]*$/u;

/** Rejects the "F" of "6F" and the "C" of "Block C" in the column to the left. */
function isStandalone(text: string, term: Term): boolean {
  if (term.end - term.start > 2 || hasCjk(term.text)) return true;
  const textBefore = text.slice(0, term.start);
  return !/[\d-]$/.test(textBefore) && !(/[\p{L}\d] $/u.test(textBefore) && text.includes('\t', term.end));
}

/** Returns the run of label terms at the end of `text`, which is what precedes a value on its row. */
export function findLabelBefore(text: string, categories: TermCategory[]): Label | undefined {
  const candidates = findTerms(tagText(text), ...categories).filter((term) => isStandalone(text, term));
  const terms: Term[] = [];
  let start = text.length;
  for (;;) {
    const term = candidates.find(({ end }) => end <= start && ONLY_PUNCTUATION.test(text.slice(end, start)));
    if (!term || (terms.length > 0 && /[\t|]/.test(text.slice(term.end, start)))) break;
    terms.unshift(term);
    start = term.start;
  }
  return terms.length > 0 ? { terms, start, end: text.length } : undefined;
}

/** Returns the label terms on the line above `value`, if that line holds nothing else. */
export function findLabelAbove(value: Segment, rows: Segment[], categories: TermCategory[]): Term[] {
  const extent = getExtent(value);
  const label = rows
    .flatMap((row) => splitSegment(row, /\t/g))
    .filter((cell) => cell.text.length > 2 && isNextLine(getExtent(cell), extent))
    .map((cell) => tagText(cell.text))
    .find((tagged) => getCoverage(tagged, ...categories) === 1);
  return label ? findTerms(label, ...categories) : [];
}

/** Returns the label at the start of `text`, which is what follows a value on its row. */
export function findLabelAfter(text: string, categories: TermCategory[]): Label | undefined {
  const [term] = findTerms(tagText(text), ...categories);
  return term && !hasIcon(term.text) && /^[ ([-]*$/.test(text.slice(0, term.start))
    ? { terms: [term], start: 0, end: term.end }
    : undefined;
}

/** Returns the label that the lone word in the last column of `text` misspells by one letter, such as "EAX". */
export function findMisspelledLabel(text: string): Term[] {
  const word = /(?:^|[\t|]) ?(\p{L}{3,}|\p{L}\d\p{L}|\p{Lo}{2})\W*$/u.exec(text)?.[1] ?? '';
  return COMMON_LABELS.filter((term) => distance(term.text, foldText(word)) === 1).slice(0, 1);
}
