import { distance } from 'fastest-levenshtein';
import { getLatinWords } from './text/scripts';

/** Removes the differences between ASCII spellings of one name: "Müller" and "mueller", "Satō" and "satou". */
function simplifySpelling(word: string): string {
  return word
    .replace(/([aou])e/g, '$1')
    .replace(/o[uoh](?![aeiou])/g, 'o')
    .replace(/uu/g, 'u');
}

export function getSimilarity(first: string, second: string): number {
  return 1 - distance(first, second) / Math.max(1, first.length, second.length);
}

/** Returns how well the local part `mailbox` spells `name`: 1 for two of its words or a word and an initial. */
export function matchMailbox(name: string, mailbox: string): number {
  const words = getLatinWords(name).map(simplifySpelling);
  const letters = getLatinWords(mailbox).map(simplifySpelling).join('');
  const spelledWords = words.filter((word) => word.length >= 2 && letters.includes(word));
  const remainder = spelledWords.reduce((text, word) => text.replace(word, ''), letters);
  const initials = words.filter((word) => !spelledWords.includes(word)).map((word) => word.charAt(0));
  if (spelledWords.length > 0 && remainder.length <= 2 && [...remainder].every((letter) => initials.includes(letter))) {
    return spelledWords.length + remainder.length > 1 ? 1 : 0.8;
  }
  if (spelledWords.some((word) => word.length >= 4)) return 0.5;
  if (letters.length >= 2 && letters === initials.join('')) return 0.5;
  const spellings = [words.join(''), `${words[0]?.charAt(0)}${words.at(-1)}`];
  return spellings.some((spelling) => getSimilarity(spelling, letters) >= 0.75) ? 0.7 : 0;
}

/** Returns how well `domainName`, a domain without its public suffix, spells `company`, from 0 to 1. */
export function matchDomainName(company: string, domainName: string): number {
  const words = getLatinWords(company).map(simplifySpelling);
  const letters = getLatinWords(domainName).map(simplifySpelling).join('');
  if (letters.length < 2 || words.length === 0) return 0;
  const prefixes = words.map((_word, index) => words.slice(0, index + 1).join(''));
  if (prefixes.includes(letters)) return 1;
  if (prefixes.some((prefix) => getSimilarity(prefix, letters) >= 0.75)) return 0.8;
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

function toComparisonForm(value: string): string {
  return value
    .normalize('NFKC')
    .toLowerCase()
    .replace(/^https?:\/\/(?:www\.)?|[^\p{L}\p{N}@]/gu, '');
}

/** Returns the similarity of two field values, from 0 to 1, ignoring case, spacing and punctuation. */
export function compareValues(first: string, second: string): number {
  return getSimilarity(toComparisonForm(first), toComparisonForm(second));
}
