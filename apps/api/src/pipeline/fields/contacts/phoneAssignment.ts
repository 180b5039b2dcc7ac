import { PHONE_FIELD_KEYS } from '@deckle/shared';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import type { AssignedTexts } from '../drafts';
import { findTerms, tagText, type Term } from '../vocabulary/terms';
import { PHONE_LABELS, type PhoneNumber } from './phoneNumbers';

type PhoneFieldKey = (typeof PHONE_FIELD_KEYS)[number];
type LineType = 'mobile' | 'fixed' | 'unknown';
/** The relative likelihood of a piece of evidence for each kind of number. */
type Likelihoods = Record<PhoneFieldKey, number>;

/** One kind for each number, in the order of the numbers. */
interface Typing {
  fieldKeys: PhoneFieldKey[];
  weight: number;
}

/** Mobile prefixes, for numbers outside the ranges that libphonenumber knows to be allocated. */
const MOBILE_PREFIX =
  /^\+(?:81[789]0\d{8}|447\d{9}|(?:3[34][67]|614|3519|316)\d{8}|55(?:\d\d)?(?:9\d{8}|[6-9]\d{7})|861[3-9]\d{9})$/;

const LINE_TYPE_LIKELIHOODS: Record<LineType, Likelihoods> = {
  mobile: { phone: 0.02, mobile: 1, fax: 0.002 },
  fixed: { phone: 1, mobile: 0.005, fax: 1 },
  unknown: { phone: 1, mobile: 0.3, fax: 1 },
};
const LABEL_LIKELIHOODS: Record<PhoneFieldKey, Likelihoods> = {
  phone: { phone: 1, mobile: 0.002, fax: 0 },
  mobile: { phone: 0.0002, mobile: 1, fax: 0 },
  fax: { phone: 0, mobile: 0, fax: 1 },
};
const NO_LABEL_LIKELIHOODS: Likelihoods = { phone: 1, mobile: 1, fax: 0.02 };
/** How often an icon is taken for another although the OCR engine is sure of it. */
const ICON_ERROR_RATE = 0.03;
/** Prior odds of a second number of one kind, and of a phone number after a mobile or fax number. */
const REPEATED_KIND_ODDS = 0.05;
const UNUSUAL_ORDER_ODDS = 0.1;
const MAX_NUMBER_COUNT = 6;

export function getLineType(value: string, country: CountryCode | undefined): LineType {
  const parsed = parsePhoneNumberFromString(value, country);
  const type = parsed?.getType();
  if (type === 'MOBILE' || MOBILE_PREFIX.test(parsed?.number ?? '')) return 'mobile';
  if (type === undefined) return /^\+(?:81|44|55|86)/.test(parsed?.number ?? '') ? 'fixed' : 'unknown';
  return type === 'FIXED_LINE_OR_MOBILE' ? 'unknown' : 'fixed';
}

function hasLabel(terms: Term[], fieldKey: PhoneFieldKey): boolean {
  return terms.some((term) => term.category === fieldKey);
}

function isSharedWithFax(terms: Term[]): boolean {
  return hasLabel(terms, 'fax') && terms.some((term) => term.category === 'phone' && /\p{L}/u.test(term.text));
}

function getTermLikelihoods(terms: Term[]): Likelihoods {
  if (terms.length === 0) return NO_LABEL_LIKELIHOODS;
  if (hasLabel(terms, 'fax') && !isSharedWithFax(terms)) return LABEL_LIKELIHOODS.fax;
  return LABEL_LIKELIHOODS[hasLabel(terms, 'mobile') ? 'mobile' : 'phone'];
}

/** A label of one letter or icon is easily misread, so its alternatives count too, except against a fax label. */
function getLabelLikelihood({ labelTerms, labeledSegment }: PhoneNumber, fieldKey: PhoneFieldKey): number {
  const [character] = labeledSegment.characters;
  const isSymbol = labelTerms.length === 1 && labelTerms[0]?.text === character?.text.toLowerCase();
  if (!character || !isSymbol || (hasLabel(labelTerms, 'fax') && character.confidence > 0.9))
    return getTermLikelihoods(labelTerms)[fieldKey];
  const errorRate = /\p{L}/u.test(character.text) ? Number.EPSILON : ICON_ERROR_RATE;
  return [character, ...(character.alternatives ?? []), { text: '', confidence: errorRate }].reduce(
    (sum, { text, confidence }) =>
      sum + confidence * getTermLikelihoods(findTerms(tagText(text), ...PHONE_LABELS))[fieldKey],
    0,
  );
}

function listTypings(numbers: PhoneNumber[], country: CountryCode | undefined): Typing[] {
  let typings: Typing[] = [{ fieldKeys: [], weight: 1 }];
  for (const number of numbers) {
    const lineLikelihoods = LINE_TYPE_LIKELIHOODS[getLineType(number.value, country)];
    typings = PHONE_FIELD_KEYS.flatMap((fieldKey) => {
      const likelihood = getLabelLikelihood(number, fieldKey) * lineLikelihoods[fieldKey];
      return typings.map(({ fieldKeys, weight }) => {
        const orderOdds = fieldKey === 'phone' && fieldKeys.length > 0 ? UNUSUAL_ORDER_ODDS : 1;
        const priorOdds = fieldKeys.includes(fieldKey) ? REPEATED_KIND_ODDS : orderOdds;
        return { fieldKeys: [...fieldKeys, fieldKey], weight: weight * likelihood * priorOdds };
      });
    });
  }
  return typings.sort((first, second) => second.weight - first.weight);
}

function sumWeights(typings: Typing[]): number {
  return typings.reduce((sum, { weight }) => sum + weight, 0);
}

/**
 * Fills phone, mobile and fax, each with the first number of its kind. With `hasIcons`, an unlabelled number may have
 * an icon that was not read. Otherwise its kind is as unknown to a person as to this function, and is not in doubt.
 */
export function assignPhoneNumbers(
  allNumbers: PhoneNumber[],
  country: CountryCode | undefined,
  hasIcons: boolean,
): AssignedTexts {
  const numbers = allNumbers
    .filter(
      ({ value, labelTerms }, index) =>
        labelTerms.length > 0 || allNumbers.findIndex((other) => other.value === value) === index,
    )
    .slice(0, MAX_NUMBER_COUNT);
  const typings = listTypings(numbers, country);
  const hasLabels = hasIcons || numbers.some(({ labelTerms }) => labelTerms.length > 0 && !hasLabel(labelTerms, 'fax'));
  const texts: AssignedTexts = {};
  for (const fieldKey of PHONE_FIELD_KEYS) {
    const index = typings[0]?.fieldKeys.indexOf(fieldKey) ?? -1;
    const number = numbers[index];
    const probability =
      sumWeights(typings.filter(({ fieldKeys }) => fieldKeys.indexOf(fieldKey) === index)) / sumWeights(typings);
    if (number) texts[fieldKey] = { ...number, assignmentProbability: hasLabels ? probability : 0.99 };
  }
  const sharedNumber = numbers.find(({ labelTerms }) => isSharedWithFax(labelTerms));
  if (sharedNumber) texts.fax ??= { ...sharedNumber, assignmentProbability: 0.99 };
  return texts;
}
