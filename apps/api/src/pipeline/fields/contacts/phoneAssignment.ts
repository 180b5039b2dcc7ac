import { PHONE_FIELD_KEYS } from '@deckle/shared';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';
import type { AssignedTexts } from '../drafts';
import type { PhoneNumber } from './phoneNumbers';

type PhoneFieldKey = (typeof PHONE_FIELD_KEYS)[number];

interface Option {
  number: PhoneNumber;
  fieldKey: PhoneFieldKey;
  probability: number;
}

/** Mobile prefixes, for numbers outside the ranges that libphonenumber knows to be allocated. */
const MOBILE_PREFIX = /^\+(?:81[789]0\d{8}|447\d{9}|55(?:\d\d)?(?:9\d{8}|[6-9]\d{7})|861\d{10})$/;

export function getLineType(value: string, country: CountryCode | undefined): 'mobile' | 'fixed' | 'unknown' {
  const parsed = parsePhoneNumberFromString(value, country);
  const type = parsed?.getType();
  if (type === 'MOBILE' || MOBILE_PREFIX.test(parsed?.number ?? '')) return 'mobile';
  return type === undefined || type === 'FIXED_LINE_OR_MOBILE' ? 'unknown' : 'fixed';
}

/** Returns the probability of each field that `number` may fill. A number labelled only as fax fills no other. */
function getFieldProbabilities(
  { value, labelTerms }: PhoneNumber,
  country: CountryCode | undefined,
): Partial<Record<PhoneFieldKey, number>> {
  const hasLabel = (category: string): boolean => labelTerms.some((term) => term.category === category);
  if (hasLabel('fax')) return hasLabel('phone') ? { phone: 0.97, fax: 0.97 } : { fax: 0.999 };
  if (hasLabel('mobile')) return { mobile: 0.999 };
  const lineType = getLineType(value, country);
  if (labelTerms.length > 0) return lineType === 'mobile' ? { phone: 0.8, mobile: 0.79 } : { phone: 0.999 };
  if (lineType === 'mobile') return { mobile: 0.99 };
  return lineType === 'fixed' ? { phone: 0.99 } : { phone: 0.97, mobile: 0.75 };
}

/** Fills phone, mobile and fax, most certain first. Of equally certain numbers, the first on the card wins. */
export function assignPhoneNumbers(numbers: PhoneNumber[], country: CountryCode | undefined): AssignedTexts {
  const options = numbers.flatMap((number): Option[] => {
    const probabilities = getFieldProbabilities(number, country);
    return PHONE_FIELD_KEYS.map((fieldKey) => ({ number, fieldKey, probability: probabilities[fieldKey] ?? 0 }));
  });
  const texts: AssignedTexts = {};
  const takenValues = new Set<string>();
  for (const { number, fieldKey, probability } of options.sort(
    (first, second) => second.probability - first.probability,
  )) {
    const isTaken = fieldKey !== 'fax' && takenValues.has(number.value);
    if (probability === 0 || isTaken || texts[fieldKey]) continue;
    texts[fieldKey] = { ...number, assignmentProbability: probability };
    if (fieldKey !== 'fax') takenValues.add(number.value);
  }
  return texts;
}
