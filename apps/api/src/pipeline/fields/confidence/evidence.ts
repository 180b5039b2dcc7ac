import { PHONE_FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { CROSS_CHECKS, type Agreement } from '../crossChecks';
import type { FieldDraft, SideDraft } from '../drafts';
import { isWellFormed } from '../fieldValues';
import { hasOtherAccents, rateOddities } from '../repair/spelling';
import { clampValue, getDistance, getExtent, getOrientedExtent, getSizeRatio } from '../text/geometry';
import { hasCjk } from '../text/scripts';
import type { Segment, SourceCharacter } from '../text/segments';
import { getCoverage, tagText, type TermCategory } from '../vocabulary/terms';

export interface FieldInContext {
  fieldKey: FieldKey;
  draft: FieldDraft;
  side: SideDraft;
}

/** Feature values or their weights, by name, for the two ways in which a field can be wrong. */
export type Evidence = Record<'reading' | 'assignment', Record<string, number>>;

type Measures = Record<string, (field: FieldInContext) => number | boolean>;

/** However sure the OCR engine is, a value that its format or another field contradicts may well be misread. */
const MAX_CONTRADICTED_PROBABILITY = 0.5;

const KNOWN_WORDS: TermCategory[] = [
  'titles',
  'titleModifiers',
  'departmentUnits',
  'departmentSuffixes',
  'businessFunctions',
  'businessWords',
  'legalForms',
  'connectives',
  'givenNames',
  'familyNames',
  'japaneseFamilyNames',
  'chineseFamilyNames',
];

/** Returns the log-odds of `probability`, scaled to about the range of the other features. */
function toScaledLogOdds(probability: number): number {
  const clamped = clampValue(probability, 0.01, 0.9995);
  return Math.log(clamped / (1 - clamped)) / 4;
}

function isField(...fieldKeys: FieldKey[]): (field: FieldInContext) => boolean {
  return ({ fieldKey }) => fieldKeys.includes(fieldKey);
}

function hasAgreement({ fieldKey, draft, side }: FieldInContext, agreement: Agreement): boolean {
  return CROSS_CHECKS.some((check) => {
    const other = side.drafts[check.otherFieldKey];
    return check.fieldKey === fieldKey && other && check.compare(draft.value, other.value) === agreement;
  });
}

function isMalformed({ fieldKey, draft, side }: FieldInContext): boolean {
  return !isWellFormed(fieldKey, draft.value, side.locale);
}

function hasNeighboringLeftover({ draft, side }: FieldInContext): boolean {
  const extent = getExtent(draft.segment);
  return side.leftovers

    .map(getExtent)
    .some((other) => getDistance(extent, other) < 1 && getSizeRatio(extent, other) > 0.5);
}

/** Whether unassigned text continues the same OCR line, so that it may be a part of the value or an unknown label. */
function hasTouchingLeftover({ draft, side }: FieldInContext): boolean {
  const { characters } = draft.labeledSegment ?? draft.segment;
  const isFollowedBy = (first?: SourceCharacter, second?: SourceCharacter): boolean =>
    first !== undefined && first.line === second?.line && [1, 2].includes(second.characterIndex - first.characterIndex);
  return side.leftovers.some(
    (leftover) =>
      isFollowedBy(leftover.characters.at(-1), characters[0]) ||
      isFollowedBy(characters.at(-1), leftover.characters[0]),
  );
}

/** Whether the detector split the end of the line off as a box of its own. */
function hasDetachedEnding({ draft, side }: FieldInContext): boolean {
  const { end, before, after, textSize, isVertical } = getExtent(draft.segment);
  return side.leftovers.some((leftover) => {
    const other = getOrientedExtent(leftover, isVertical);
    const middle = (other.before + other.after) / 2;
    return (
      leftover.text.length <= 3 && before < middle && middle < after && Math.abs(other.start - end) < 0.6 * textSize
    );
  });
}

function sumLengths(segments: Segment[]): number {
  return segments.reduce((sum, { text }) => sum + text.length, 0);
}

const FIELD_MEASURES: Measures = {
  bias: () => 1,
  isName: isField('fullName', 'nameReading'),
  isCompany: isField('company', 'companyReading'),
  isTitle: isField('title'),
  isDepartment: isField('department'),
  isAddress: isField('address'),
  isNumber: isField(...PHONE_FIELD_KEYS),
  isInternetAddress: isField('email', 'website'),
};

const READING_MEASURES: Measures = {
  ...FIELD_MEASURES,
  readingProbability: (field) =>
    toScaledLogOdds(
      Math.min(
        field.draft.readingProbability,
        hasAgreement(field, 'similar') || isMalformed(field) ? MAX_CONTRADICTED_PROBABILITY : 1,
      ),
    ),
  confirmed: (field) => hasAgreement(field, 'same'),
  contradicted: (field) => hasAgreement(field, 'similar'),
  oddSpelling: ({ draft }) => rateOddities(draft.segment.text) < 0,
  accentedLanguage: ({ draft, side }) => side.locale.accents !== '' && /\p{L} |^\p{L}+$/u.test(draft.value),
  missingAccent: ({ draft: { value } }) =>
    tagText(value).terms.some(
      (term) => !/[@/]/.test(value) && hasOtherAccents(value.slice(term.start, term.end), term),
    ),

  ocrProbability: ({ draft }) => toScaledLogOdds(draft.ocrProbability),

  wholeSide: ({ side }) => {
    const characters = side.rows.flatMap((row) => row.characters);
    return toScaledLogOdds(characters.reduce((sum, { confidence }) => sum + confidence, 0) / characters.length);
  },
  truncated: ({ draft }) => /-$/m.test(draft.value),
  cjk: ({ draft }) => hasCjk(draft.value),
  vertical: ({ draft }) => getExtent(draft.segment).isVertical,
  knownWords: ({ draft }) => getCoverage(tagText(draft.value), ...KNOWN_WORDS) === 1,
  malformed: isMalformed,
};

const ASSIGNMENT_MEASURES: Measures = {
  ...FIELD_MEASURES,
  searchProbability: ({ draft }) => toScaledLogOdds(draft.assignmentProbability),
  partialName: ({ fieldKey, draft }) =>
    fieldKey === 'fullName' &&
    (getCoverage(tagText(draft.value), 'japaneseFamilyNames') === 1 || tagText(draft.value).tokens.length < 2),
  weakEvidence: ({ draft: { score = Infinity } }) => clampValue(1 - score / 3, 0, 1.5),
  neighboringLeftover: hasNeighboringLeftover,
  touchingLeftover: hasTouchingLeftover,
  leftoverTouchingContact: (field) => field.draft.score === undefined && hasTouchingLeftover(field),
  latinOnCjkCard: (field) =>
    field.side.locale.language !== 'en' &&
    !hasCjk(field.draft.value) &&
    isField('fullName', 'company', 'title', 'department')(field),
  detachedEnding: hasDetachedEnding,
  leftoverShare: ({ side }) => sumLengths(side.leftovers) / sumLengths(side.rows),
};

export function measureEvidence(field: FieldInContext): Evidence {
  const applyMeasures = (measures: Measures): Record<string, number> =>
    Object.fromEntries(Object.entries(measures).map(([name, measure]) => [name, Number(measure(field))]));
  return { reading: applyMeasures(READING_MEASURES), assignment: applyMeasures(ASSIGNMENT_MEASURES) };
}
