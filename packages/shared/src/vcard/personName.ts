import type { CardFields } from '../cards/fields';
import { createValueSearchText, matchesSearchQuery, parseSearchQuery } from '../search';

/** The parts of a name that address books store. A part that the name lacks is empty. */
export interface PersonName {
  familyName: string;
  givenName: string;
  middleName: string;
  prefix: string;
  suffix: string;
}

export type NameReading = Pick<PersonName, 'familyName' | 'givenName'>;

const EMPTY_NAME: PersonName = { familyName: '', givenName: '', middleName: '', prefix: '', suffix: '' };
const EAST_ASIAN_LETTER = /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Hangul}]/u;
const PREFIXES = /^(?:(?:dr|prof|mr|mrs|ms|mx|rev|sir|dipl\.-\w+|dr\.-ing)\.? )+/i;
const SUFFIXES = /(?:,? (?:[JS]r|II|III|IV|Esq|Ph\.?D|M\.?D|MBA|CPA)\.?|, (?:[A-Z]\.?){2,5}|, [BM]Sc)+$/;
const FAMILY_NAME_PARTICLE = /^(?:van|von|de|del|della|der|den|di|da|dos|du|la|le|ter|ten|zu|bin|al|el|st\.)$/i;
const INITIAL = /^\p{Lu}\.?$/u;
const UPPER_CASE_WORD = /^\p{Lu}[\p{Lu}'-]{2,}$/u;

/** East Asian names put the family name first, except foreign names in katakana, which have a middle dot. */
function isFamilyNameFirst(name: string): boolean {
  return EAST_ASIAN_LETTER.test([...name][0] ?? '') && !name.includes('・');
}

function splitWords(words: string[], isFamilyFirst: boolean): NameReading {
  return isFamilyFirst
    ? { familyName: words[0] ?? '', givenName: words.slice(1).join(' ') }
    : { familyName: words.at(-1) ?? '', givenName: words.slice(0, -1).join(' ') };
}

function splitWesternName(name: string): Partial<PersonName> {
  const [beforeComma, ...afterComma] = name.split(/, ?/);
  if (afterComma.length > 0) return { familyName: beforeComma, givenName: afterComma.join(' ') };
  const words = name.split(/[ ・]/);
  // "YAMADA Taro": capitals mark the family name.
  if (UPPER_CASE_WORD.test(words[0] ?? '') && /\p{Ll}/u.test(name)) return splitWords(words, true);
  const familyIndex = words.findIndex(
    (word, index) => index === words.length - 1 || (index > 0 && FAMILY_NAME_PARTICLE.test(word)),
  );
  const middleIndex = words.findIndex((word, index) => index === familyIndex || (index > 0 && INITIAL.test(word)));
  return {
    givenName: words.slice(0, middleIndex).join(' '),
    middleName: words.slice(middleIndex, familyIndex).join(' '),
    familyName: words.slice(familyIndex).join(' '),
  };
}

/** Splits a stored `fullName`. A name without a space is not guessed at: all of it becomes the family name. */
export function splitPersonName(fullName = ''): PersonName {
  if (isFamilyNameFirst(fullName)) {
    const isLetterSpaced = /^(?:. ){2,}.$/u.test(fullName);
    const words = isLetterSpaced ? [fullName.replaceAll(' ', '')] : fullName.split(' ');
    return { ...EMPTY_NAME, ...splitWords(words, true) };
  }
  const prefix = PREFIXES.exec(fullName)?.[0] ?? '';
  const suffix = SUFFIXES.exec(fullName.slice(prefix.length).replace(/^\S+/, ''))?.[0] ?? '';
  return {
    ...EMPTY_NAME,
    ...splitWesternName(fullName.slice(prefix.length, fullName.length - suffix.length)),
    prefix: prefix.trim(),
    suffix: suffix.replace(/^,? /, ''),
  };
}

/** Joins the parts of `name` in the order of its script, or in the order of `fullName` if they are its reading. */
export function joinPersonName(name: Partial<PersonName>, fullName?: string): string {
  const { prefix, givenName, middleName, familyName, suffix } = name;
  const parts = isFamilyNameFirst(fullName || familyName || '')
    ? [prefix, familyName, middleName, givenName, suffix]
    : [prefix, givenName, middleName, familyName, suffix];
  return parts.filter(Boolean).join(' ');
}

/** Splits `nameReading` in the order of `fullName`, unless its first word reads as a romanised family name. */
export function splitNameReading({ fullName, nameReading = '' }: CardFields): NameReading {
  const words = nameReading.split(' ');
  const isFamilyFirst =
    isFamilyNameFirst(fullName ?? nameReading) ||
    matchesSearchQuery(createValueSearchText(splitPersonName(fullName).familyName), parseSearchQuery(words[0] ?? ''));
  return splitWords(words, isFamilyFirst);
}
