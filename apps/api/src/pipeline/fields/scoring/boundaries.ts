import { CJK_CLASS, hasCjk, ICON_CLASS } from '../text/scripts';
import { findTerms, hasTerm, tagText } from '../vocabulary/terms';

/** A position in a row where one field may end and another begin. The separator runs from `start` to `end`. */
export interface Boundary {
  start: number;
  end: number;
  /** How strongly the text on both sides belongs together: 0 at a column gap, 1 between two Latin words. */
  cohesion: number;
  /** Whether the separator is a label such as "Address:". */
  isAddressLabel?: boolean;
}

/** Column gaps, bars, bullets, and dashes and slashes between spaces. */
export const COLUMN_SEPARATOR = /\s*[\t|•·●■◆]\s*| [/\p{Pd}] /gu;

const SEPARATORS: [pattern: RegExp, cohesion: number][] = [
  [COLUMN_SEPARATOR, 0],
  [new RegExp(`(?<=[${CJK_CLASS}]) (?=[A-Za-z]{4})|(?<=[A-Za-z.]{4}) (?=[${CJK_CLASS}])`, 'gu'), 0.15],
  [/ ?[,:;/–—] ?| (?=\()/g, 0.3],
  [new RegExp(`(?<=[${CJK_CLASS}]) | (?=[${CJK_CLASS}〒])`, 'gu'), 0.35],
  [new RegExp(`(?<=[${CJK_CLASS}])(?=[A-Z(])|(?<=[a-z])(?=[${CJK_CLASS}])|(?=〒)|・`, 'gu'), 0.6],
  [/ /g, 1],
];
const TERM_EDGE_COHESION = 0.6;
const ICON = new RegExp(`\\s?[${ICON_CLASS}]+\\s?`, 'gu');

/** CJK text has no spaces, so the edges of titles, department suffixes and legal forms are boundaries too. */
function findTermEdges(text: string): Boundary[] {
  if (!hasCjk(text)) return [];
  const terms = findTerms(tagText(text), 'titles', 'departmentSuffixes', 'legalForms');
  return terms.map(({ end }) => ({ start: end, end, cohesion: TERM_EDGE_COHESION }));
}

function findIcons(text: string): Boundary[] {
  return [...text.matchAll(ICON)].map(({ 0: icon, index }) => ({
    start: index,
    end: index + icon.length,
    cohesion: 0,
    isAddressLabel: hasTerm(tagText(icon), 'address'),
  }));
}

function findAddressLabels(text: string): Boundary[] {
  return findTerms(tagText(text), 'address').flatMap(({ start, end }) => {
    const isLetter = end - start === 1;
    const separator = (isLetter ? /^(?:\s?[:.|]\s?|\t| (?=\d))/ : /^[.\s]*[:|】\])]?\s*/).exec(text.slice(end));
    const isLabel =
      separator &&
      /(?:^|[\t|] ?)[【[(]?$/.test(text.slice(0, start)) &&
      (/[\d市:]/.test(text.slice(end)) || /^add?r/i.test(text.slice(start)));
    return isLabel ? [{ start, end: end + separator[0].length, cohesion: 0, isAddressLabel: true }] : [];
  });
}

/** Returns the boundaries of a row in order, its two ends included. */
export function findBoundaries(text: string): Boundary[] {
  const proposals = [
    ...findIcons(text),
    ...findAddressLabels(text).reverse(),
    ...[0, text.length].map((offset) => ({ start: offset, end: offset, cohesion: 0 })),
    ...SEPARATORS.flatMap(([pattern, cohesion]) =>
      [...text.matchAll(pattern)].map(({ 0: separator, index }) => ({
        start: index,
        end: index + separator.length,
        cohesion,
      })),
    ),
    ...findTermEdges(text),
  ];
  const boundaries: Boundary[] = [];
  for (const proposal of proposals) {
    if (!boundaries.some(({ start, end }) => start <= proposal.end && proposal.start <= end)) boundaries.push(proposal);
  }
  return boundaries.sort((first, second) => first.start - second.start);
}
