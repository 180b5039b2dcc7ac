import { matchDomainName } from '../crossChecks';
import { KANA_ONLY } from '../personNames';
import { clampValue, getSizeRatio } from '../text/geometry';
import { hasCjk } from '../text/scripts';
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
import type { Candidate, Phrase } from './candidates';
import {
  countLineBreaks,
  countSeparators,
  measureProminence,
  measureProximity,
  sumLinePairs,
  type FieldModel,
  type SideContext,
} from './features';
import { hasCommonNounEnding, isListItem, isNotice, measureProse } from './textCues';

export function hasLegalForm(tagged: TaggedText): boolean {
  const hasShortForm =
    tagged.tokens.length > 1 && endsWithTerm(tagged, 'shortLegalForms') && /\p{Lu}\.?$/u.test(tagged.text);
  return hasShortForm || hasTerm(tagged, 'legalForms');
}

/** A legal form opens or closes a company's name, so text on both sides of it includes something else. */
function hasTextAroundLegalForm(candidate: Candidate): boolean {
  const isAtEdge =
    endsWithTerm(candidate, 'legalForms', 'shortLegalForms') ||
    (candidate.isCjk && startsWithTerm(candidate, 'legalForms'));
  return hasTerm(candidate, 'legalForms') && !isAtEdge;
}

function isLegalForm(tagged: TaggedText): boolean {
  return getCoverage(tagged, 'legalForms', 'shortLegalForms', 'connectives') === 1;
}

function isGeneric(tagged: TaggedText): boolean {
  return getCoverage(tagged, 'businessWords', 'legalForms', 'shortLegalForms', 'connectives') === 1;
}

function isTagline(phrase: Phrase): boolean {
  if (isNotice(phrase)) return true;
  return !hasLegalForm(phrase) && !isGeneric(phrase) && (measureProse(phrase) > 0 || /[,.] /.test(phrase.text));
}

/** Returns how likely `lower` is to continue the name on the line above it, from -1 to 1. */
function measureContinuation(upper: Phrase, lower: Phrase): number {
  const isRepetition = upper.tokens[0]?.text === lower.tokens[0]?.text;
  const isComplete = hasLegalForm(upper) && !isGeneric(upper) && !endsWithTerm(upper, 'connectives');
  if (isRepetition || (isComplete && !isLegalForm(lower)) || isTagline(lower)) return -1;
  if (isGeneric(upper) !== isGeneric(lower) || isLegalForm(lower)) return 1;
  const isSameSize = getSizeRatio(upper.extent, lower.extent) > 0.8;
  const isUpperCase = !/[\p{Ll}\p{Lo}\d]/u.test(upper.text + lower.text);
  const hasDescriptor = hasLegalForm(lower) || hasTerm(lower, 'businessWords');
  return Math.min(1, 0.55 * Number(isSameSize) + 0.55 * Number(isUpperCase) + 0.4 * Number(hasDescriptor));
}

/** A monogram that was read as a part of the line beside it, as in "WH Wexley Holdings". */
function hasLeadingInitials({ tokens: [first, ...others] }: Candidate): boolean {
  return (
    first !== undefined &&
    others
      .map(({ text }) => text.charAt(0))
      .join('')
      .startsWith(first.text) &&
    /^[a-z]/.test(first.text)
  );
}

/** A Latin word mark beside a CJK name that is complete without it. */
function hasWordMark({ text, isCjk }: Candidate): boolean {
  const remainder = text.replace(/^(?:[A-Za-z ]{4,}|\([A-Z]+\))\s|\s[A-Za-z .,]{4,}$/, '');
  return isCjk && remainder !== text && !isGeneric(tagText(remainder));
}

function measureBestMatch({ text, isCjk }: Candidate, names: string[]): number {
  return isCjk ? 0 : Math.max(0, ...names.map((name) => matchDomainName(text, name)));
}

/** Returns how clearly the text is a company's name, from 0.4 to 1, so that a list of trades gains nothing by length. */
function measureAnchor(candidate: Candidate, context: SideContext): number {
  if (hasLegalForm(candidate)) return 1;
  const evidence = Math.max(
    measureBestMatch(candidate, context.domainNames),
    2 * measureProminence(candidate, context),
  );
  return clampValue(evidence, 0.4, candidate.phrases.length > 2 ? 0.7 : 1);
}

export const COMPANY_MODEL: FieldModel = {
  isEligible: ({ phrases, text }) => phrases.length <= (/\d{3}/.test(text) ? 2 : 4),
  bias: -1.2,
  features: {
    legalForm: [7, hasLegalForm],
    textAroundLegalForm: [-3.5, hasTextAroundLegalForm],
    businessWord: [2.5, (candidate) => hasTerm(candidate, 'businessWords')],
    ampersand: [1, ({ text }) => /\p{L} [&+] \p{L}/u.test(text)],
    onlyFunctionWords: [
      -2,
      (candidate) => getCoverage(candidate, 'businessFunctions', 'titleModifiers', 'connectives') === 1,
    ],
    onlyGenericWords: [-2.5, isGeneric],
    onlyLegalForm: [-8, isLegalForm],
    spelledByDomain: [5, (candidate, { domainNames }) => measureBestMatch(candidate, domainNames)],
    spelledByMailbox: [
      2,
      (candidate, { mailboxes, domainNames }) => domainNames.length === 0 && measureBestMatch(candidate, mailboxes),
    ],
    prominence: [2.2, measureProminence],
    translation: [
      -7,
      ({ isCjk }, { cjkText }) => !isCjk && findTerms(cjkText, 'legalForms').some(({ text }) => hasCjk(text)),
    ],
    latinOnCjkCard: [-2, ({ isCjk }, { language }) => !isCjk && language !== 'en'],
    cjkOnLatinCard: [-3, ({ isCjk }, { language }) => isCjk && language === 'en'],
    monogram: [
      -3,
      (candidate) =>
        /(?:^|[\t\n])\p{Script=Latin}{1,2}[\t\n]/u.test(candidate.text + (hasLegalForm(candidate) ? '' : '\n')),
    ],
    titleWord: [
      -4,
      (candidate) =>
        hasTerm(candidate, 'titles') &&
        !(candidate.isCjk && candidate.phrases.length === 1 && endsWithTerm(candidate, 'businessWords')),
    ],
    cjkShopSuffix: [1.5, ({ text }) => /..[店屋堂亭庵社館馆庄坊行]$/u.test(text)],
    departmentWord: [
      -4,
      (candidate) => hasTerm(candidate, 'departmentUnits') || endsWithTerm(candidate, 'departmentSuffixes'),
    ],
    address: [-6, (candidate) => candidate.phrases.some((phrase) => measureAddressEvidence(phrase) === 1)],
    onlyPostNominals: [-4, (candidate) => getCoverage(candidate, 'postNominals') === 1],
    placeName: [-2, (candidate) => getCoverage(candidate, 'regions', 'stateCodes') === 1],
    digits: [-2, ({ text }) => /\d\d/.test(text)],
    noLetters: [-6, ({ text }) => !/\p{L}/u.test(text)],
    prose: [-4, measureProse],
    commonNounEnding: [0.5, hasCommonNounEnding],
    listItem: [-5, isListItem],
    notice: [-6, isNotice],
    separators: [-2.5, countSeparators],
    wordMark: [-4, hasWordMark],
    leadingInitials: [-4, hasLeadingInitials],
    lineBreaks: [-2.5, countLineBreaks],
    continuedName: [
      6,
      (candidate, context) => measureAnchor(candidate, context) * sumLinePairs(candidate, measureContinuation),
    ],
    tooLong: [-0.7, ({ tokens, isCjk }) => Math.max(0, tokens.length - (isCjk ? 22 : 6))],
  },
  relations: {
    apartFromName: [
      0.8,
      (candidate, { fullName }) => fullName !== undefined && 1 - measureProximity(candidate, fullName),
    ],
  },
};

/** Furigana above a company's name. */
export const COMPANY_READING_MODEL: FieldModel = {
  isEligible: ({ phrases, text }) => phrases.length === 1 && KANA_ONLY.test(text),
  bias: -4,
  features: {
    roleWord: [-6, (candidate) => hasTerm(candidate, 'titles', 'departmentSuffixes', 'businessFunctions')],
    prose: [-4, measureProse],
  },
  relations: {
    rubyOfCompany: [
      6,
      (candidate, { company }) =>
        company !== undefined &&
        candidate.extent.before < company.extent.before &&
        candidate.extent.textSize < 0.7 * company.extent.textSize &&
        measureProximity(candidate, company),
    ],
  },
};
