import { CJK_CLASS, hasCjk, ICON_CLASS, listMatches } from '../text/scripts';
import { findTerms, tagText, type TaggedText, type TermCategory } from '../vocabulary/terms';

/** A position in a row where one field may end and another begin. The separator runs from `start` to `end`. */
export interface Boundary {
  start: number;
  end: number;
  /** How strongly the text on both sides belongs together, from 0 at a column gap to 1. */
  cohesion: number;
  /** Set when the separator is a label such as "Address:" or "Name:". */
  label?: TermCategory;
}

/** Column gaps, bars, bullets, and dashes and slashes between spaces. */
export const COLUMN_SEPARATOR = /\s*[\t|•·●■◆]\s*| [/・\p{Pd}] /gu;

const SEPARATORS: Record<string, [cohesion: number, pattern: RegExp]> = {
  column: [0, COLUMN_SEPARATOR],
  spaceBetweenScripts: [
    0.1,
    new RegExp(`(?<=[${CJK_CLASS}]) (?=[A-Za-z]{4})|(?<=[A-Za-z.]{4}) (?=[${CJK_CLASS}])`, 'gu'),
  ],
  afterMonogram: [0.3, /(?<=^\(?(?:[\p{L}\d]|[A-Z]{2})\)?) (?=\p{Lu})|(?<=^\(?[A-Z]{1,2} ?\)) ?/gu],
  punctuation: [0.3, / ?[,:;/–—] ?| (?=\()|(?<=\p{L})(?:- | -)(?=\p{L})/gu],
  spaceInCjk: [0.4, new RegExp(`(?<=[${CJK_CLASS}]) | (?=[${CJK_CLASS}〒])`, 'gu')],
  scriptChange: [0.6, new RegExp(`(?<=[${CJK_CLASS}])(?=[A-Z(])|(?<=[A-Za-z]{3})(?=[${CJK_CLASS}])|(?=〒)|・`, 'gu')],
  caseChange: [0.9, /(?<=\p{Lu}{4}) (?=\p{Lu}?\p{Ll})|(?<=\p{Ll}{2}) (?=\p{Lu}{3})/gu],
};
const CJK_TERM_EDGE_COHESION = 0.6;
const LATIN_TERM_EDGE_COHESION = 0.9;
const ICON = new RegExp(`\\s?[${ICON_CLASS}]+\\s?`, 'gu');

/** A field can end after certain terms with no separator, in CJK text even with no space. */
function findTermEdges(row: TaggedText): Boundary[] {
  if (hasCjk(row.text)) {
    const terms = findTerms(row, 'titles', 'departmentSuffixes', 'legalForms');
    return terms.map(({ end }) => ({ start: end, end, cohesion: CJK_TERM_EDGE_COHESION }));
  }
  return findTerms(row, 'familyNames', 'legalForms').map((term) => {
    const end = term.end + Number(row.text[term.end] === '.');
    return { start: end, end, cohesion: LATIN_TERM_EDGE_COHESION };
  });
}

function findMatches(text: string, pattern: RegExp, cohesion: number): Boundary[] {
  return listMatches(text, pattern).map(({ 0: separator, index }) => ({
    start: index,
    end: index + separator.length,
    cohesion,
  }));
}

function findIcons(text: string): Boundary[] {
  return findMatches(text, ICON, 0).map((icon) => ({
    ...icon,
    label: tagText(text.slice(icon.start, icon.end)).terms[0]?.category,
  }));
}

function findLabels(row: TaggedText): Boundary[] {
  return findTerms(row, 'address', 'captions').flatMap(({ category, text, start, end }) => {
    const textAfter = row.text.slice(end);
    const separator = (text.length === 1 ? /^(?:\s?[:.|]\s?|\t| (?![A-Za-z]))/ : /^[.\s]*[:|】\])]?\s*/).exec(
      textAfter,
    )?.[0];
    if (separator === undefined || !/(?:^|[\t|] ?)[【[(]?$/.test(row.text.slice(0, start))) return [];
    const precedesAddress = category === 'address' && (/[\d市〒]/.test(textAfter) || /^add?r/.test(text));
    return precedesAddress || separator.includes(':')
      ? { start, end: end + separator.length, cohesion: 0, label: category }
      : [];
  });
}

/** Returns the boundaries of a row in order, its two ends included. */
export function findBoundaries(text: string): Boundary[] {
  const row = tagText(text);
  const proposals = [
    ...findIcons(text),
    ...findLabels(row),
    ...findMatches(text, /^|$/g, 0),
    ...Object.values(SEPARATORS).flatMap(([cohesion, pattern]) => findMatches(text, pattern, cohesion)),
    ...findTermEdges(row),
  ];
  const boundaries: Boundary[] = [];
  for (const proposal of proposals) {
    if (!boundaries.some(({ start, end }) => start <= proposal.end && proposal.start <= end)) boundaries.push(proposal);
  }
  return boundaries.sort((first, second) => first.start - second.start);
}
