import type { FieldKey } from '@deckle/shared';
import { distance } from 'fastest-levenshtein';
import { getDomain, getDomainWithoutSuffix } from 'tldts';
import { isPhoneField, toComparisonForm } from './fieldValues';
import { romanizeName } from './personNames';
import { getLatinWords } from './text/scripts';

const MIN_SIMILARITY = 0.75;
const MIN_NATIONAL_DIGIT_COUNT = 8;

/** Removes the differences between ASCII spellings of one name: "Müller" and "mueller", "Satō" and "satou". */
function simplifySpelling(word: string): string {
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/o[uo]|oh(?![aeiou])/g, 'o')
    .replace(/uu/g, 'u');
}

function getSimplifiedWords(text: string): string[] {
  return getLatinWords(text).map(simplifySpelling);
}

/** Returns the first word, the first two words joined, and so on. */
function listPrefixes(words: string[]): string[] {
  return words.map((_word, index) => words.slice(0, index + 1).join(''));
}

function getSimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(1, first.length, second.length);
}

/** Returns how well the local part `mailbox` spells `name`: 1 for two of its words or a word and an initial. */
export function matchMailbox(name: string, mailbox: string): number {
  const words = getSimplifiedWords(name);
  const letters = getSimplifiedWords(mailbox).join('');
  const spelledWords = words.filter((word) => word.length >= 2 && letters.includes(word));
  const remainder = spelledWords.reduce((text, word) => text.replace(word, ''), letters);
  const initials = words.filter((word) => !spelledWords.includes(word)).map((word) => word.charAt(0));
  if (spelledWords.length > 0 && remainder.length <= 2 && [...remainder].every((letter) => initials.includes(letter))) {
    return spelledWords.length + remainder.length > 1 ? 1 : 0.8;
  }
  if (spelledWords.some((word) => word.length >= 4)) return 0.5;
  if (letters.length >= 2 && letters === initials.join('')) return 0.5;
  const spellings = [words.join(''), `${words[0]?.charAt(0)}${words.at(-1)}`];
  return spellings.some((spelling) => getSimilarity(spelling, letters) >= MIN_SIMILARITY) ? 0.7 : 0;
}

/** Returns how well `domainName`, a domain without its public suffix, spells `company`, from 0 to 1. */
export function matchDomainName(company: string, domainName: string): number {
  const words = getSimplifiedWords(company);
  const letters = getSimplifiedWords(domainName).join('');
  if (letters.length < 2 || words.length === 0) return 0;
  const prefixes = listPrefixes(words);
  if (prefixes.includes(letters)) return 1;
  if (prefixes.some((prefix) => getSimilarity(prefix, letters) >= MIN_SIMILARITY)) return 0.8;
  if (
    words.length > 1 &&
    words
      .map((word) => word.charAt(0))
      .join('')
      .startsWith(letters)
  )
    return 0.7;
  const spelledWords = words.filter((word) => word.length >= 3 && letters.includes(word));
  const coverage = Math.min(1, spelledWords.join('').length / letters.length);
  return coverage < 0.3 ? 0 : coverage * (spelledWords[0] === words[0] ? 1 : 0.6);
}

/** Returns the similarity of two values of one field, from 0 to 1. A country code makes no difference. */
export function compareValues(fieldKey: FieldKey, first: string, second: string): number {
  const [shorter = '', longer = ''] = [first, second]
    .map((value) => toComparisonForm(fieldKey, value))
    .sort((a, b) => a.length - b.length);
  const isNationalForm =
    isPhoneField(fieldKey) && shorter.length >= MIN_NATIONAL_DIGIT_COUNT && longer.endsWith(shorter.replace(/^0/, ''));
  return isNationalForm ? 1 : getSimilarity(shorter, longer);
}

/** `similar` means that two fields nearly spell the same thing, so that one of them is probably misread. */
export type Agreement = 'same' | 'similar' | 'unrelated';

interface CrossCheck {
  /** What both fields spell. */
  subject: 'person' | 'domain';
  fieldKey: FieldKey;
  otherFieldKey: FieldKey;
  compare: (value: string, otherValue: string) => Agreement;
}

function compareSpellings(spellings: string[], letters: string): Agreement {
  if (letters.length < 3) return 'unrelated';
  if (spellings.includes(letters)) return 'same';
  return spellings.some(
    (spelling) => getSimilarity(spelling, letters) >= MIN_SIMILARITY && distance(spelling, letters) <= 2,
  )
    ? 'similar'
    : 'unrelated';
}

function compareNameWithEmail(name: string, email: string): Agreement {
  const words = getSimplifiedWords(romanizeName(name));
  const mailboxWords = getSimplifiedWords(email.replace(/@.*/, ''));
  // Of a name in kanji only the family name can be romanised, so the rest of the local part may be anything.
  if (/\p{Script=Han}/u.test(name)) {
    return words.some((word) => mailboxWords.join('').includes(word))
      ? 'same'
      : compareSpellings(mailboxWords, words.join(''));
  }
  const parts = ['', ...words, ...words.map((word) => word.charAt(0))];
  const spellings = words.flatMap((word) => parts.flatMap((part) => [word + part, part + word]));
  return compareSpellings([words.join(''), ...spellings], mailboxWords.join(''));
}

/** A domain may abbreviate any word of the company but the first. */
function compareCompanyWithDomain(company: string, address: string): Agreement {
  const prefixes = listPrefixes(getSimplifiedWords(company));
  const letters = getSimplifiedWords(getDomainWithoutSuffix(address) ?? '').join('');
  const abbreviation = prefixes.at(-1)?.slice(0, Math.max(letters.length, prefixes[0]?.length ?? 0)) ?? '';
  const withoutConnectives = listPrefixes(
    getSimplifiedWords(company.replace(/ (?:and|of|the|und|et|y|e|d[aeo]) /gi, ' ')),
  );
  return compareSpellings([...prefixes, ...withoutConnectives, abbreviation], letters);
}

function compareDomains(email: string, website: string): Agreement {
  return compareSpellings([getDomain(email) ?? ''], getDomain(website) ?? '');
}

const FIELD_PAIRS: CrossCheck[] = [
  { subject: 'person', fieldKey: 'fullName', otherFieldKey: 'email', compare: compareNameWithEmail },
  { subject: 'person', fieldKey: 'nameReading', otherFieldKey: 'email', compare: compareNameWithEmail },
  { subject: 'domain', fieldKey: 'company', otherFieldKey: 'email', compare: compareCompanyWithDomain },
  { subject: 'domain', fieldKey: 'company', otherFieldKey: 'website', compare: compareCompanyWithDomain },
  { subject: 'domain', fieldKey: 'email', otherFieldKey: 'website', compare: compareDomains },
];

/** The pairs of fields that often spell the same thing, each in both directions. */
export const CROSS_CHECKS = FIELD_PAIRS.flatMap((check): CrossCheck[] => [
  check,
  {
    subject: check.subject,
    fieldKey: check.otherFieldKey,
    otherFieldKey: check.fieldKey,
    compare: (value, otherValue) => check.compare(otherValue, value),
  },
]);
