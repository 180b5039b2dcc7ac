import { matchDomainName } from '../crossChecks';
import { getSizeRatio, isNextLine } from '../text/geometry';
import {
  endsWithTerm,
  findTerms,
  getCoverage,
  hasTerm,
  startsWithTerm,
  tagText,
  type TaggedText,
} from '../vocabulary/terms';
import { measureAddressEvidence } from './addressModel';
import type { Candidate } from './candidates';
import { hasLegalForm } from './companyModel';
import {
  countLineBreaks,
  countSeparators,
  isFollowedByComma,
  measureProminence,
  measureProximity,
  measureSizeChange,
  type Features,
  type FieldModel,
  type SideContext,
} from './features';
import { isListItem, isNotice, measureProse } from './textCues';

/** Endings of words for people who do something. They stand in for titles that the vocabulary lacks. */
const AGENT_NOUN =
  /\p{L}{3}(?:er|or|ist|ian|ant|eur|euse|rice|iste|ista|ora|eir[oa]|erin|are|tore)(?!\p{L})|[ァ-ヶ]{3}(?:ー|スト)$|[長士師員家役官者长师员理监]$/iu;

function hasUnknownAgentNoun(candidate: Candidate): boolean {
  const offset = candidate.text.search(AGENT_NOUN);
  const isKnownWord = !candidate.isCjk && candidate.terms.some(({ start, end }) => start <= offset && offset < end);
  return offset >= 0 && !isKnownWord && !hasTerm(candidate, 'titles', 'departmentSuffixes');
}

function hasUnit(tagged: TaggedText): boolean {
  return hasTerm(tagged, 'departmentUnits') || findTerms(tagged, 'departmentSuffixes').some(({ start }) => start > 0);
}

function isUnitName(tagged: TaggedText): boolean {
  return hasUnit(tagged) && (hasTerm(tagged, 'departmentUnits') || endsWithTerm(tagged, 'departmentSuffixes'));
}

/** "Director, Product Marketing" is one title, whereas "Engineer, Research Division" is a title and a department. */
function isRankWithScope(candidate: Candidate): boolean {
  const [rank = '', scope] = candidate.text.split(', ');
  return scope !== undefined && !hasUnit(candidate) && getCoverage(tagText(rank), 'ranks') === 1;
}

const OTHER_FIELD_FEATURES: Features<SideContext> = {
  legalForm: [-6, hasLegalForm],
  spelledByDomain: [-2.5, ({ text }, { domainNames }) => domainNames.some((name) => matchDomainName(text, name) > 0.7)],
  address: [-5, (candidate) => candidate.phrases.some((phrase) => measureAddressEvidence(phrase) === 1)],
  digits: [-2, ({ text }) => /\d\d/.test(text)],
  noLetters: [-6, ({ text }) => !/\p{L}/u.test(text)],
  tooShort: [
    -4,
    (candidate) => !candidate.isCjk && candidate.text.length <= 3 && !hasTerm(candidate, 'titles', 'businessFunctions'),
  ],
  furigana: [-3, ({ text }) => /^[\p{Script=Hiragana}\s]+$/u.test(text)],

  onlyPostNominals: [-3, (candidate) => getCoverage(candidate, 'postNominals') === 1],
  prose: [-5, measureProse],
  listItem: [-2.5, isListItem],
  notice: [-2, isNotice],
  prominence: [-1, (candidate, context) => Math.max(0, measureProminence(candidate, context))],
  latinOnCjkCard: [-1.5, ({ isCjk }, { language }) => !isCjk && language !== 'en'],
  cjkOnLatinCard: [-3, ({ isCjk }, { language }) => isCjk && language === 'en'],
  twoScripts: [-3, ({ isCjk, text }) => isCjk && /[a-z]{4}/.test(text)],
  columnGaps: [-2, ({ text }) => text.includes('\t')],
  sizeChange: [-3, measureSizeChange],
  tooLong: [-0.7, ({ tokens, isCjk }) => Math.max(0, tokens.length - (isCjk ? 30 : 7))],
};

export const TITLE_MODEL: FieldModel = {
  isEligible: ({ phrases, text }) => phrases.length <= 2 && !/\d{3}/.test(text),
  bias: -3,
  features: {
    ...OTHER_FIELD_FEATURES,
    titleWord: [6, (candidate) => hasTerm(candidate, 'titles')],
    agentNoun: [2, (candidate) => hasUnknownAgentNoun(candidate)],
    roleVocabulary: [
      1.5,
      (candidate) => getCoverage(candidate, 'titles', 'titleModifiers', 'businessFunctions', 'connectives'),
    ],
    departmentOnly: [
      -3,
      (candidate) =>
        !hasTerm(candidate, 'titles') && (hasUnit(candidate) || endsWithTerm(candidate, 'businessFunctions')),
    ],
    textAfterCjkTitle: [
      -3,
      (candidate) => candidate.isCjk && !endsWithTerm(candidate, 'titles') && !AGENT_NOUN.test(candidate.text),
    ],
    unit: [-2.5, (candidate) => hasUnit(candidate) && (candidate.isCjk || /[,|]/.test(candidate.text))],
    translation: [-4, ({ isCjk }, { cjkText }) => !isCjk && hasTerm(cjkText, 'titles')],
    separators: [-1, countSeparators],
    opensWithUnit: [-6, ({ phrases }) => phrases.some((phrase) => startsWithTerm(phrase, 'departmentPrefixes'))],
    rankWithScope: [4.5, isRankWithScope],
    severalTitles: [
      2,
      (candidate) =>
        countSeparators(candidate) > 0 && findTerms(candidate, 'titles').length > countSeparators(candidate),
    ],
    lineBreaks: [-3, countLineBreaks],
    titleOnEachLine: [
      4.2,
      ({ phrases }) => phrases.length === 2 && phrases.every((phrase) => hasTerm(phrase, 'titles')),
    ],
  },
  relations: {
    nearName: [
      3.5,
      (candidate, { fullName, nameReading }) =>
        Math.max(measureProximity(candidate, fullName), measureProximity(candidate, nameReading)),
    ],
    noName: [-3.5, (_candidate, { fullName }) => !fullName],
  },
};

export const DEPARTMENT_MODEL: FieldModel = {
  isEligible: ({ phrases, text }) => phrases.length <= 3 && !/\d{3}/.test(text),
  bias: -3.5,
  features: {
    ...OTHER_FIELD_FEATURES,
    unitName: [6.5, isUnitName],
    translation: [-4, ({ isCjk }, { cjkText }) => !isCjk && hasUnit(cjkText)],
    cjkWithoutUnit: [-2, (candidate) => candidate.isCjk && !hasUnit(candidate)],
    nestedUnits: [2, (candidate) => findTerms(candidate, 'departmentSuffixes').length > candidate.phrases.length],
    opensWithUnit: [4, (candidate) => startsWithTerm(candidate, 'departmentPrefixes')],
    endsWithTitle: [
      -3,
      (candidate) => endsWithTerm(candidate, 'titles') && !startsWithTerm(candidate, 'departmentPrefixes'),
    ],
    onlyUnitWord: [-5, (candidate) => getCoverage(candidate, 'departmentUnits') === 1],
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
    continuesTitle: [
      -4,
      (candidate, { title }) =>
        title !== undefined &&
        title.phrases.some((phrase) => phrase.text.includes(',') || isFollowedByComma(phrase)) &&
        !hasUnit(candidate) &&
        isNextLine(title.extent, candidate.extent),
    ],
    styledAsTitle: [
      1.5,
      (candidate, { title }) =>
        title !== undefined && getSizeRatio(candidate.extent, title.extent) > 0.7 && measureProximity(candidate, title),
    ],
    nearTitleOrName: [
      2.5,
      (candidate, { title, fullName }) =>
        Math.max(measureProximity(candidate, title), 0.8 * measureProximity(candidate, fullName)),
    ],
    noName: [-3.5, (_candidate, { fullName }) => !fullName],
  },
};
