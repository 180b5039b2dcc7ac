import { matchDomainName } from '../crossChecks';
import { endsWithTerm, findTerms, getCoverage, hasTerm, startsWithTerm, type TaggedText } from '../vocabulary/terms';
import { hasPostalCode, hasStreet } from './addressModel';
import type { Candidate } from './candidates';
import {
  countLineBreaks,
  countSeparators,
  isNotice,
  measureProminence,
  measureProse,
  measureProximity,
  type FieldModel,
} from './features';
import { KANA_ONLY } from './nameModel';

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

function isGeneric(tagged: TaggedText): boolean {
  return getCoverage(tagged, 'businessWords', 'legalForms', 'shortLegalForms', 'connectives') === 1;
}

/** A brand above its trade or legal form, or below it, as in a logo. */
function isBrandWithDescriptor({ phrases }: Candidate): boolean {
  return phrases.length === 2 && phrases.filter(isGeneric).length === 1;
}

function measureBestMatch({ text }: Candidate, names: string[]): number {
  return Math.max(0, ...names.map((name) => matchDomainName(text, name)));
}

export const COMPANY_MODEL: FieldModel = {
  bias: -1.5,
  features: {
    legalForm: [7, hasLegalForm],
    textAroundLegalForm: [-3.5, hasTextAroundLegalForm],
    businessWord: [2.5, (candidate) => hasTerm(candidate, 'businessWords')],
    onlyGenericWords: [-2.5, isGeneric],
    onlyLegalForm: [-5, (candidate) => getCoverage(candidate, 'legalForms', 'shortLegalForms', 'connectives') === 1],
    spelledByDomain: [5, (candidate, { domainNames }) => measureBestMatch(candidate, domainNames)],
    spelledByMailbox: [
      2,
      (candidate, { mailboxes, domainNames }) => domainNames.length === 0 && measureBestMatch(candidate, mailboxes),
    ],
    prominence: [1.5, measureProminence],
    cjkLegalForm: [
      5,
      (candidate) => candidate.isCjk && findTerms(candidate, 'legalForms').some(({ text }) => !/^[a-z. ]+$/.test(text)),
    ],
    latinOnCjkCard: [-2, ({ isCjk }, { language }) => !isCjk && language !== 'en'],
    cjkOnLatinCard: [-3, ({ isCjk }, { language }) => isCjk && language === 'en'],
    monogram: [-3, ({ text }) => /(?:^|[\t\n])\p{Script=Latin}{1,2}(?:$|[\t\n])/u.test(text)],
    titleWord: [-4, (candidate) => hasTerm(candidate, 'titles')],
    departmentWord: [
      -4,
      (candidate) => hasTerm(candidate, 'departmentUnits') || endsWithTerm(candidate, 'departmentSuffixes'),
    ],
    address: [-4, (candidate) => hasPostalCode(candidate) || hasStreet(candidate)],
    placeName: [-2, (candidate) => getCoverage(candidate, 'regions', 'stateCodes') === 1],
    digits: [-2, ({ text }) => /\d\d/.test(text)],
    noLetters: [-6, ({ text }) => !/\p{L}/u.test(text)],
    prose: [-4, measureProse],
    notice: [-4, isNotice],
    separators: [-2.5, countSeparators],
    lineBreaks: [-3, countLineBreaks],
    brandWithDescriptor: [3, isBrandWithDescriptor],
    lineAfterLegalForm: [
      -4,
      ({ phrases }) => phrases.slice(0, -1).some((phrase) => hasLegalForm(phrase) && !isGeneric(phrase)),
    ],
    tooLong: [-0.7, ({ tokens, isCjk }) => Math.max(0, tokens.length - (isCjk ? 22 : 6))],
  },
  relations: {},
};

/** Furigana above a company's name. */
export const COMPANY_READING_MODEL: FieldModel = {
  bias: -12,
  features: {
    kana: [8, ({ text }) => KANA_ONLY.test(text)],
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
