import { FIELD_LABELS } from '../contacts/labels';
import type { CardLocale } from '../locale';
import { clampValue, getDistance, getMisalignment, getSizeRatio } from '../text/geometry';
import { countMatches, hasCjk } from '../text/scripts';
import { measureIllegibility } from '../text/segments';
import { endsWithTerm, getCoverage, hasTerm, startsWithTerm, type TaggedText } from '../vocabulary/terms';
import { COLUMN_SEPARATOR } from './boundaries';
import type { Candidate, Phrase } from './candidates';

/** The fields that have no pattern, in the order in which the search assigns them. */
export const TEXT_FIELD_KEYS = [
  'address',
  'fullName',
  'nameReading',
  'company',
  'companyReading',
  'title',
  'department',
] as const;

export type TextFieldKey = (typeof TEXT_FIELD_KEYS)[number];
export type Selection = Partial<Record<TextFieldKey, Candidate>>;

/** What the features know about the whole side. */
export interface SideContext extends CardLocale {
  /** The local parts of personal e-mail addresses. */
  mailboxes: string[];
  /** Domains without their public suffix, free-mail domains excluded. */
  domainNames: string[];
  hasTitleWord: boolean;
  /** The rows that have CJK text. */
  cjkText: TaggedText;
  medianTextSize: number;
  maxTextSize: number;
}

/** Named features. Each adds `weight` times its value, where `true` is 1, to a score in log-odds. */
export type Features<Context> = Record<
  string,
  [weight: number, measure: (candidate: Candidate, context: Context) => number | boolean]
>;

export interface FieldModel {
  /** A quick test that spares hopeless candidates the features. */
  isEligible: (candidate: Candidate, context: SideContext) => boolean;
  /** The score of a candidate with no feature. Leaving the field empty scores 0. */
  bias: number;
  features: Features<SideContext>;
  /** Features that depend on the fields earlier in `TEXT_FIELD_KEYS`. */
  relations: Features<Selection>;
}

export function sumFeatures<Context>(features: Features<Context>, candidate: Candidate, context: Context): number {
  return Object.values(features).reduce(
    (sum, [weight, measure]) => sum + weight * Number(measure(candidate, context)),
    0,
  );
}

/** Returns 0 for body text, up to 1 for text of twice that size, and down to -0.5 for fine print. */
export function measureProminence({ extent }: Candidate, { medianTextSize }: SideContext): number {
  return clampValue(Math.log2(extent.textSize / medianTextSize), -0.5, 1);
}

/** Returns 1 for neighbouring text, falling to 0 at a distance of four lines. */
export function measureProximity(candidate: Candidate, other: Candidate | undefined): number {
  return other ? clampValue((4 - getDistance(candidate.extent, other.extent)) / 2.5, 0, 1) : 0;
}

export function countSeparators({ text }: Candidate): number {
  return countMatches(text, COLUMN_SEPARATOR);
}

export function sumCutCohesion({ phrases }: Candidate): number {
  return phrases.reduce((sum, { opening, closing }) => sum + opening.cohesion + closing.cohesion, 0);
}

export function countLineBreaks({ phrases }: Candidate): number {
  return phrases.length - 1;
}

/** Returns the sum of `measure` over each pair of consecutive lines. */
export function sumLinePairs({ phrases }: Candidate, measure: (upper: Phrase, lower: Phrase) => number): number {
  return phrases.reduce((sum, lower, index) => {
    const upper = phrases[index - 1];
    return upper ? sum + measure(upper, lower) : sum;
  }, 0);
}

export function measureSizeChange(candidate: Candidate): number {
  return sumLinePairs(candidate, (upper, lower) =>
    clampValue((0.8 - getSizeRatio(upper.extent, lower.extent)) * 4, 0, 1),
  );
}

export function isFollowedByComma({ segment }: Phrase): boolean {
  const last = segment.characters.at(-1);
  return last?.line.characters[last.characterIndex + 1]?.text === ',';
}

/** Whether a line break falls inside a phrase, as in "Head of / Sales" and "Senior / Engineer". */
function isWrapped(first: Phrase, second: Phrase): boolean {
  return (
    first.text.endsWith('-') ||
    (hasTerm(first, 'titles') && isFollowedByComma(first)) ||
    endsWithTerm(first, 'connectives') ||
    startsWithTerm(second, 'connectives') ||
    getCoverage(first, 'titleModifiers') === 1
  );
}

/** Features of every field. */
export const COMMON_FEATURES: Features<SideContext> = {
  cutsCohesiveText: [-8, sumCutCohesion],
  misalignedLines: [
    -1.5,
    (candidate) =>
      sumLinePairs(candidate, (upper, lower) => clampValue(getMisalignment(upper.extent, lower.extent) - 1, 0, 1)),
  ],
  wrapped: [3.5, (candidate) => sumLinePairs(candidate, (upper, lower) => Number(isWrapped(upper, lower)))],
  danglingConnective: [
    -3,
    (candidate) => endsWithTerm(candidate, 'connectives') && !hasTerm(candidate, 'stateCodes', 'postNominals'),
  ],
  leadingConnective: [-3, ({ text }) => /^(?:of|and|&|de|da|do|und|et) /.test(text)],
  unbalancedBrackets: [-4, ({ text }) => text.includes('(') !== text.includes(')')],
  onlyLabel: [-4, (candidate) => getCoverage(candidate, ...FIELD_LABELS) === 1],
  linesInTwoScripts: [
    -6,
    ({ phrases, isCjk }) => isCjk && phrases.some(({ text }) => !hasCjk(text) && /\p{L}{2}/u.test(text)),
  ],
  singleCharacter: [-6, ({ text }) => countMatches(text, /[\p{L}\p{N}]/gu) < 2],
  illegible: [-6, ({ segment }) => measureIllegibility(segment)],
};
