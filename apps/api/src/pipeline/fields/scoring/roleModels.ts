import { matchDomainName } from '../crossChecks';
import { endsWithTerm, findTerms, getCoverage, hasTerm, type TaggedText } from '../vocabulary/terms';
import { hasPostalCode, hasStreet } from './addressModel';
import type { Candidate } from './candidates';
import { hasLegalForm } from './companyModel';
import {
  countLineBreaks,
  countSeparators,
  isNotice,
  measureProminence,
  measureProse,
  measureProximity,
  measureSizeChange,
  type Features,
  type FieldModel,
  type SideContext,
} from './features';

/** Whether the text names an organisational unit. The 部 of 部長 belongs to a title and does not count. */
function hasUnit(tagged: TaggedText): boolean {
  const otherTerms = findTerms(tagged, 'titles', 'japaneseFamilyNames', 'businessWords');
  const isOwnWord = (start: number, end: number): boolean =>
    !otherTerms.some((term) => term.start <= start && end <= term.end);
  return (
    hasTerm(tagged, 'departmentUnits') ||
    findTerms(tagged, 'departmentSuffixes').some(({ start, end }) => start > 0 && isOwnWord(start, end))
  );
}

function isUnitName(tagged: TaggedText): boolean {
  return hasUnit(tagged) && (hasTerm(tagged, 'departmentUnits') || endsWithTerm(tagged, 'departmentSuffixes'));
}

/** Whether a line break falls inside a phrase, as in "Head of / Sales" and "Senior / Engineer". */
function isWrapped({ phrases: [first, second] }: Candidate): boolean {
  if (!first || !second) return false;
  return (
    endsWithTerm(first, 'connectives') ||
    /^(?:of|and|&|de) /i.test(second.text) ||
    getCoverage(first, 'titleModifiers') === 1
  );
}

const OTHER_FIELD_FEATURES: Features<SideContext> = {
  legalForm: [-6, hasLegalForm],
  spelledByDomain: [-2.5, ({ text }, { domainNames }) => domainNames.some((name) => matchDomainName(text, name) > 0.7)],
  address: [-5, (candidate) => hasPostalCode(candidate) || hasStreet(candidate)],
  digits: [-3, ({ text }) => /\d{3}/.test(text)],
  prose: [-3, measureProse],
  notice: [-2, isNotice],
  prominence: [-1, (candidate, context) => Math.max(0, measureProminence(candidate, context))],
  latinOnCjkCard: [-2, ({ isCjk }, { language }) => !isCjk && language !== 'en'],
  cjkOnLatinCard: [-3, ({ isCjk }, { language }) => isCjk && language === 'en'],
  twoScripts: [-3, ({ isCjk, text }) => isCjk && /[a-z]{4}/.test(text)],
  columnGaps: [-2, ({ text }) => text.includes('\t')],
  sizeChange: [-3, measureSizeChange],
  tooLong: [-0.7, ({ tokens, isCjk }) => Math.max(0, tokens.length - (isCjk ? 30 : 7))],
};

export const TITLE_MODEL: FieldModel = {
  bias: -3.5,
  features: {
    ...OTHER_FIELD_FEATURES,
    titleWord: [6.5, (candidate) => hasTerm(candidate, 'titles')],
    roleVocabulary: [
      1.5,
      (candidate) => getCoverage(candidate, 'titles', 'titleModifiers', 'businessFunctions', 'connectives'),
    ],
    textAfterCjkTitle: [-3, (candidate) => candidate.isCjk && !endsWithTerm(candidate, 'titles')],
    unit: [-2.5, hasUnit],
    separators: [-1, countSeparators],
    severalTitles: [
      2,
      (candidate) =>
        countSeparators(candidate) > 0 && findTerms(candidate, 'titles').length > countSeparators(candidate),
    ],
    lineBreaks: [-3, countLineBreaks],
    titleOnEachLine: [3, ({ phrases }) => phrases.length === 2 && phrases.every((phrase) => hasTerm(phrase, 'titles'))],
    wrapped: [5, isWrapped],
  },
  relations: {
    nearName: [
      2.5,
      (candidate, { fullName, nameReading }) =>
        Math.max(measureProximity(candidate, fullName), measureProximity(candidate, nameReading)),
    ],
    noName: [-2.5, (_candidate, { fullName }) => !fullName],
  },
};

export const DEPARTMENT_MODEL: FieldModel = {
  bias: -4,
  features: {
    ...OTHER_FIELD_FEATURES,
    unitName: [6.5, isUnitName],
    businessFunction: [1.5, (candidate) => hasTerm(candidate, 'businessFunctions')],
    onlyBusinessFunctions: [
      2,
      (candidate) =>
        !candidate.isCjk &&
        getCoverage(candidate, 'businessFunctions', 'departmentUnits', 'titleModifiers', 'connectives'),
    ],
    titleWord: [-5, (candidate) => hasTerm(candidate, 'titles')],
    separators: [-1, countSeparators],
    lineBreaks: [-3, countLineBreaks],
    unitOnEachLine: [5, (candidate) => candidate.phrases.every(isUnitName) && countLineBreaks(candidate)],
  },
  relations: {
    nearTitleOrName: [
      2.5,
      (candidate, { title, fullName }) =>
        Math.max(measureProximity(candidate, title), 0.8 * measureProximity(candidate, fullName)),
    ],
    noName: [-2.5, (_candidate, { fullName }) => !fullName],
  },
};
