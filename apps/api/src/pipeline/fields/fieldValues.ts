import { isValidFieldValue, normalizeFieldValue, PHONE_FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { parse as parseHostname } from 'tldts';
import { formatEmailAddress, formatUrl } from './contacts/internetAddresses';
import { formatPhoneNumber } from './contacts/phoneNumbers';
import type { CardLocale } from './locale';
import { formatName } from './personNames';
import { CJK_CLASS } from './text/scripts';

const SPACE_BESIDE_CJK = new RegExp(` (?=[${CJK_CLASS}])|(?<=[${CJK_CLASS}]) `, 'gu');

const FORMATTERS: Partial<Record<FieldKey, (text: string) => string>> = {
  fullName: formatName,
  nameReading: formatName,
  phone: formatPhoneNumber,
  mobile: formatPhoneNumber,
  fax: formatPhoneNumber,
  email: formatEmailAddress,
  website: formatUrl,
  // Old-style figures make a zero look like a small o.
  address: (text) => text.replace(/\b\d[\doO]{3,}\b/g, (number) => number.replace(/o/gi, '0')),
};

export function isPhoneField(fieldKey: FieldKey): boolean {
  return PHONE_FIELD_KEYS.some((key) => key === fieldKey);
}

/** Returns the stored form of the printed `text`. It may be invalid. */
export function formatValue(fieldKey: FieldKey, text: string): string {
  const spacedText = text
    .replaceAll('\t', ' ')
    .replace(/(?<=[\p{sc=Latin}\d]-)\n/gu, '')
    .trim();
  return normalizeFieldValue(fieldKey, FORMATTERS[fieldKey]?.(spacedText) ?? spacedText);
}

/** Specimen and newly allocated numbers are invalid too, so only one that a digit more or less makes valid fails. */
function hasPlausibleLength(number: string, country: CardLocale['country']): boolean {
  const parsed = parsePhoneNumberFromString(number, country);
  if (!parsed || parsed.isValid()) return true;
  const neighbors = [`${number}0`, number.slice(0, -1)];
  return parsed.isPossible() && !neighbors.some((neighbor) => parsePhoneNumberFromString(neighbor, country)?.isValid());
}

/** Stricter than `isValidFieldValue`: a number must have a plausible length, and a domain a public suffix. */
export function isWellFormed(fieldKey: FieldKey, value: string, { country }: CardLocale): boolean {
  if (!isValidFieldValue(fieldKey, value)) return false;
  if (isPhoneField(fieldKey)) return hasPlausibleLength(value, country);
  if (fieldKey !== 'email' && fieldKey !== 'website') return true;
  const { isIcann, publicSuffix } = parseHostname(value);
  return /^[\w.+@:/~%?=&#-]+$/.test(value) && (isIcann === true || publicSuffix === 'example');
}

/** Returns the part of `value` that matters to its owner: not case, punctuation or the spacing of numbers and CJK. */
export function toComparisonForm(fieldKey: FieldKey, value: string): string {
  const text = value.toLowerCase();
  if (isPhoneField(fieldKey)) return text.replace(/\(0\)|\D/g, '');
  if (fieldKey === 'email' || fieldKey === 'website') return text.replace(/^https?:\/\/(?:www\.)?|\/$/g, '');
  return text
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(SPACE_BESIDE_CJK, '')
    .trim();
}
