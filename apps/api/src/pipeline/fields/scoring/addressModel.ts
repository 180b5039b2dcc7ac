import { FIELD_LABELS } from '../contacts/labels';
import { countMatches, hasCjk } from '../text/scripts';
import { findTerms, getCoverage, hasTerm, startsWithTerm, tagText, type TaggedText } from '../vocabulary/terms';
import { COLUMN_SEPARATOR } from './boundaries';
import type { Candidate } from './candidates';
import { countSeparators, measureProminence, measureSizeChange, sumCutCohesion, type FieldModel } from './features';
import { isNotice, measureProse } from './textCues';

const NUMERAL = '[\\d〇一二三四五六七八九十]';
const ANY_NUMERAL = new RegExp(NUMERAL);
const POSTAL_CODE = new RegExp(
  [
    `(?<!${NUMERAL}|-)${NUMERAL}{3}[\\p{Pd}ー−]${NUMERAL}{4}(?![\\d-])`, // Japan
    '\\b\\d{4,5}-\\d{3,4}\\b', // Brazil, Portugal, ZIP+4
    '\\b[A-Z]{1,2}\\d[A-Z\\d]? ?\\d[A-Z\\d][A-Z]\\b', // United Kingdom
    '\\b[A-Z]\\d[A-Z] ?\\d[A-Z]\\d\\b', // Canada
    '\\b(?:NSW|VIC|QLD|WA|SA|TAS|ACT|NT),? ?\\d{4}\\b', // Australia
    '(?<=\\p{L}[.,]?[ :–-]{0,3})(?:\\d{5,6}|\\d{3} \\d{3})(?![\\d:-])', // after a state or city
    '(?<=^|[,\\n\\t|•·–-] ?|\\d )(?:\\d{5}|\\d{3} \\d\\d|\\d\\d-\\d{3}|\\d{4} ?[A-Z]{2}|\\d{4}(?= \\p{L}+(?: \\p{Lu})?$)) (?=\\p{Lu})', // before a city
  ].join('|'),
  'gu',
);
const CJK_DISTRICT = /[^\s\d][都道府県省市区區郡町村镇鎮县縣乡]/gu;
const CJK_BLOCK_NUMBER = new RegExp(
  `(?<!第\\d*)${NUMERAL} ?(?:丁目|番|[号號])|\\p{L} ?${NUMERAL}{1,4}[\\p{Pd}ー−の]${NUMERAL}{1,3}(?!${NUMERAL})`,
  'u',
);

const CJK_LOT_NUMBER = new RegExp(`\\p{L}[市区郡]\\p{L}{2,}${NUMERAL}$`, 'mu');

export function hasPostalCode({ text }: TaggedText): boolean {
  return text.includes('〒') || countMatches(text, POSTAL_CODE) > 0;
}

/** Whether the text has a street with a house number, or a CJK block number. */
export function hasStreet(tagged: TaggedText): boolean {
  if (hasCjk(tagged.text)) return CJK_BLOCK_NUMBER.test(tagged.text) || CJK_LOT_NUMBER.test(tagged.text);
  return /\d|\bs\/n\b/i.test(tagged.text) && hasTerm(tagged, 'streetWords');
}

function hasRegion(tagged: TaggedText): boolean {
  const hasStateCode = findTerms(tagged, 'stateCodes').some(
    ({ start, end }) =>
      /^[A-Z]+$/.test(tagged.text.slice(start, end)) &&
      /\p{L} ?[,/–-] ?$|^\p{Lu}\p{Ll}+ $/u.test(tagged.text.slice(0, start)),
  );
  return hasStateCode || hasTerm(tagged, 'regions') || countMatches(tagged.text, CJK_DISTRICT) >= 2;
}

function hasBuilding(tagged: TaggedText): boolean {
  return hasTerm(tagged, 'buildingWords') || /\d ?\/?F\b|#\d/.test(tagged.text);
}

function hasHouseNumber({ text }: TaggedText): boolean {
  return /^\d{1,5}[a-z]?(?:[/-]\d+)?,? \p{Lu}[\p{L}'-]+ \p{L}|\p{L}{3},? (?:n[º°o.]+ ?)?\d{1,3} ?[a-z]?(?:$|[,\n])/u.test(
    text,
  );
}

/** Returns how much one line or column looks like a part of an address, from -1 to 1. Unknown place names give 0. */
export function measureAddressEvidence(part: TaggedText): number {
  if (hasStreet(part)) return 1;
  if (hasTerm(part, 'noticeWords', 'socialNetworks')) return -1;
  if (hasPostalCode(part)) return 1;
  if (hasTerm(part, 'legalForms', 'titles') || (startsWithTerm(part, ...FIELD_LABELS) && part.text.includes(':')))
    return -1;
  const hasNumber = ANY_NUMERAL.test(part.text);
  if (hasBuilding(part) && hasNumber) return 1;
  if (hasTerm(part, 'departmentUnits')) return -1;
  if (hasBuilding(part) || hasHouseNumber(part)) return 0.6;
  if (hasTerm(part, 'businessWords', 'businessFunctions', 'extension')) return -1;
  if (measureProse(part) === 1) return -1;
  if (hasRegion(part) || hasTerm(part, 'streetWords') || getCoverage(part, 'stateCodes') === 1) return 0.6;
  if (!/\p{L}{3}/u.test(part.text)) return hasNumber ? 0 : -0.5;
  return hasNumber ? 0.3 : 0;
}

/** Counts the first and last lines that nothing marks as parts of an address. */
function countUnmarkedEdges({ phrases }: Candidate): number {
  return [phrases[0], phrases.at(-1)].filter((phrase) => phrase && measureAddressEvidence(phrase) === 0).length;
}

function sumPartEvidence({ phrases }: Candidate): number {
  const parts = phrases.flatMap((phrase) => {
    const columns = phrase.text.split(COLUMN_SEPARATOR);
    return columns.length === 1 ? [phrase] : columns.map(tagText);
  });
  return parts.reduce((sum, part) => sum + measureAddressEvidence(part), 0);
}

/** Counts the lines that start a further address: a second postal code, or a second street. */
function countExtraAddresses({ phrases }: Candidate): number {
  // A house number of five digits looks like a postal code.
  const postalCodeCount = phrases.filter(
    (phrase) => hasPostalCode(phrase) && !(hasStreet(phrase) && /^\d{4,5} /.test(phrase.text)),
  ).length;
  const streetCount = phrases.filter(
    (phrase) => hasStreet(phrase) && !hasBuilding(phrase) && !hasPostalCode(phrase),
  ).length;
  return Math.max(1, postalCodeCount, streetCount) - 1;
}

function hasLabel({ phrases }: Candidate): boolean {
  return phrases.some(({ opening }) => opening.label === 'address');
}

export const ADDRESS_MODEL: FieldModel = {
  isEligible: (candidate) =>
    ANY_NUMERAL.test(candidate.text) ||
    hasRegion(candidate) ||
    hasTerm(candidate, 'streetWords', 'buildingWords') ||
    hasLabel(candidate),
  bias: -5.5,
  features: {
    label: [4, hasLabel],
    postalCode: [3, hasPostalCode],
    street: [3.5, hasStreet],
    region: [2.5, hasRegion],
    addressParts: [4.5, sumPartEvidence],
    houseNumberOnly: [2, (candidate) => candidate.phrases.some(hasHouseNumber) && !hasStreet(candidate)],
    separators: [1.5, countSeparators],
    columnGaps: [-3, ({ text }) => countMatches(text, /\t/g)],
    unmarkedEdges: [-1.2, countUnmarkedEdges],
    cutsInsideAddress: [-6, sumCutCohesion],
    unmarkedFirstColumn: [
      -2.5,
      ({ text }) => measureAddressEvidence(tagText(text.split(COLUMN_SEPARATOR)[0] ?? '')) === 0,
    ],
    extraAddresses: [-9, countExtraAddresses],
    notice: [-2, isNotice],
    legalForm: [-3, (candidate) => hasTerm(candidate, 'legalForms') && !/\bCO,? \d/.test(candidate.text)],
    prominence: [-2, (candidate, context) => Math.max(0, measureProminence(candidate, context) - 0.3)],
    sizeChange: [-2, measureSizeChange],
  },
  relations: {},
};
