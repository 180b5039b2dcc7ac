import { matchDomainName, matchMailbox } from '../crossChecks';
import { getNameWords, isWordOf, KANA_ONLY, romanizeName } from '../personNames';
import { countMatches } from '../text/scripts';
import { endsWithTerm, getCoverage, hasTerm, startsWithTerm, tagText } from '../vocabulary/terms';
import { hasPostalCode, hasStreet } from './addressModel';
import type { Candidate, Phrase } from './candidates';
import {
  countLineBreaks,
  countSeparators,
  measureProminence,
  measureProximity,
  measureSizeChange,
  type Features,
  type FieldModel,
  type SideContext,
} from './features';
import { hasCommonNounEnding, isListItem, isNotice, measureProse } from './textCues';

const CAPITALIZED_WORD = /^(?:d['’])?\p{Lu}[\p{L}'’.-]*$|^["“(]\p{L}+["”)]$/u;
const KANJI_NAME =
  /^\p{Script=Han}[\p{Script=Han}ヶケノ]{0,3}(?:\p{Script=Han}{1,2}|[\p{Script=Hiragana}\p{Script=Katakana}ー]{2,4}\p{Script=Han}?)$/u;
const KANA_NAME =
  /^[\p{Script=Hiragana}\p{Script=Katakana}ー]{2,8}[\s・]+[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}ー・]{1,10}$/u;

function hasLatinNameShape({ text, isCjk }: Candidate): boolean {
  if (isCjk || /\d/.test(text)) return false;
  const words = getNameWords(text).filter(
    (word, index, all) => index === 0 || index === all.length - 1 || !isWordOf(word, 'particles'),
  );
  const isCapitalized = words.every((word) => CAPITALIZED_WORD.test(word)) || /^\p{Ll}+ \p{Ll}+$/u.test(text);
  return words.length >= 2 && words.length <= 4 && isCapitalized && /\p{L}{2}/u.test(text);
}

function hasCjkNameShape({ text }: Candidate): boolean {
  return KANJI_NAME.test(text.replace(/\s/g, '')) || KANA_NAME.test(text);
}

function measureCjkFamilyName(candidate: Candidate, { language }: SideContext): number {
  if (!hasCjkNameShape(candidate)) return 0;
  if (startsWithTerm(candidate, 'japaneseFamilyNames')) return 1;
  const isChineseName = candidate.tokens.length <= 4 && startsWithTerm(candidate, 'chineseFamilyNames');
  return Number(isChineseName) * (language === 'zh' ? 1 : 0.2);
}

function measureMailboxMatch({ text }: Candidate, { mailboxes }: SideContext): number {
  return Math.max(0, ...mailboxes.map((mailbox) => matchMailbox(romanizeName(text), mailbox)));
}

function isInAddressLine({ row, text }: Phrase): boolean {
  const column = tagText(row.text.split('\t').find((columnText) => columnText.includes(text)) ?? '');
  return hasStreet(column) || hasPostalCode(column);
}

/** Evidence that text is something other than a person's name, in any script. */
const OTHER_FIELD_FEATURES: Features<SideContext> = {
  digits: [-4, ({ text }) => /\d/.test(text)],
  ampersand: [-3, ({ text }) => /[&+]/.test(text)],
  legalForm: [-6, (candidate) => hasTerm(candidate, 'legalForms')],
  businessWord: [-3.5, (candidate) => hasTerm(candidate, 'businessWords', 'businessFunctions', 'departmentUnits')],
  titleWord: [-5, (candidate) => hasTerm(candidate, 'titles')],
  inAddressLine: [-3.5, ({ phrases }) => phrases.some(isInAddressLine)],
  placeName: [-3, (candidate) => getCoverage(candidate, 'regions', 'streetWords', 'buildingWords') > 0.6],
  prose: [-3.5, measureProse],
  commonNounEnding: [-1.5, hasCommonNounEnding],
  listItem: [-2.5, isListItem],
  notice: [-3, isNotice],
};

export const NAME_MODEL: FieldModel = {
  isEligible: ({ phrases, tokens, text }) => phrases.length <= 2 && tokens.length <= 16 && !/\d\d/.test(text),
  bias: -3.5,
  features: {
    ...OTHER_FIELD_FEATURES,
    nameShape: [3.5, (candidate) => hasLatinNameShape(candidate) || hasCjkNameShape(candidate)],
    givenName: [2.5, (candidate) => (candidate.isCjk ? endsWithTerm : hasTerm)(candidate, 'givenNames')],
    unknownSingleWord: [-2, (candidate) => candidate.tokens.length === 1 && !hasTerm(candidate, 'givenNames')],
    familyName: [1.5, (candidate) => hasTerm(candidate, 'familyNames')],
    cjkFamilyName: [3, measureCjkFamilyName],
    halfOfJapaneseName: [
      -2.5,
      ({ tokens, isCjk, text }, { language }) => isCjk && language === 'ja' && tokens.length < 3 && !/\s/.test(text),
    ],
    onlyFamilyName: [-5, (candidate) => getCoverage(candidate, 'japaneseFamilyNames') === 1],
    onlyCjkGivenName: [-3, (candidate) => candidate.isCjk && getCoverage(candidate, 'givenNames') === 1],
    honorificOrPostNominal: [
      2,
      (candidate) =>
        hasLatinNameShape(candidate) && getNameWords(candidate.text).length < candidate.text.split(/[\s,]+/).length,
    ],
    spelledByMailbox: [5, measureMailboxMatch],
    spelledByDomain: [
      -2,
      ({ text }, { domainNames }) => Math.max(0, ...domainNames.map((name) => matchDomainName(text, name))),
    ],
    furigana: [
      -6,
      (candidate, context) => KANA_ONLY.test(candidate.text) && measureProminence(candidate, context) < 0.2,
    ],
    noTitleOnCard: [-2, (_candidate, { hasTitleWord }) => !hasTitleWord],
    monogram: [-5, ({ text }) => /^[A-Z]{1,2}[\t\n]/.test(text)],
    prominence: [2.5, measureProminence],
    largestText: [1, ({ extent }, { maxTextSize }) => extent.textSize > 0.9 * maxTextSize],
    latinOnCjkCard: [-2, ({ isCjk }, { language }) => !isCjk && language !== 'en'],
    cjkOnLatinCard: [-2, ({ isCjk }, { language }) => isCjk && language === 'en'],
    twoScripts: [-3, ({ isCjk, text }) => isCjk && /[A-Za-z]{2}/.test(text)],
    departmentSuffix: [-3, (candidate) => endsWithTerm(candidate, 'departmentSuffixes')],
    separators: [-3, (candidate) => !hasCjkNameShape(candidate) && countSeparators(candidate)],
    letterSpacing: [2.5, (candidate) => hasCjkNameShape(candidate) && countSeparators(candidate)],
    longKanjiName: [-2, ({ text }) => countMatches(text, /\p{Script=Han}/gu) > 5],
    lineBreaks: [-2.5, countLineBreaks],
    wrappedHeadline: [
      3.5,
      ({ phrases }, { medianTextSize }) =>
        phrases.length === 2 && phrases.every(({ extent }) => extent.textSize > 1.35 * medianTextSize),
    ],
    sizeChange: [-4, measureSizeChange],
    tooLong: [-1, ({ tokens, isCjk }) => Math.max(0, tokens.length - (isCjk ? 10 : 6))],
  },
  relations: {},
};

/** Furigana or a romanisation beside a name in kanji. */
export const NAME_READING_MODEL: FieldModel = {
  isEligible: ({ phrases, text }, { language }) =>
    language !== 'en' && phrases.length === 1 && !/[\p{Script=Han}\d]/u.test(text),
  bias: -7.5,
  features: {
    ...OTHER_FIELD_FEATURES,
    kana: [5, ({ text }) => KANA_ONLY.test(text)],
    hiragana: [2, ({ text }) => /^[\p{Script=Hiragana}\s]+$/u.test(text)],
    latinNameShape: [5, hasLatinNameShape],
    knownName: [3, (candidate) => !candidate.isCjk && hasTerm(candidate, 'givenNames', 'familyNames')],
    spelledByMailbox: [4, measureMailboxMatch],

    rubySpacing: [2, (candidate) => KANA_ONLY.test(candidate.text) && countSeparators(candidate)],
  },
  relations: {
    noCjkName: [-20, (_candidate, { fullName }) => !fullName?.isCjk],
    incomplete: [
      -6,
      ({ tokens, isCjk }, { fullName }) =>
        isCjk && tokens.length < 1.25 * countMatches(fullName?.text ?? '', /\p{Script=Han}/gu),
    ],
    nearName: [5.5, (candidate, { fullName }) => measureProximity(candidate, fullName)],
    largeFurigana: [
      -8,
      ({ extent, isCjk }, { fullName }) => isCjk && extent.textSize > 0.75 * (fullName?.extent.textSize ?? 0),
    ],
  },
};
