import {
  createSearchText,
  createValueSearchText,
  findMatchRanges,
  matchesSearchQuery,
  parseSearchQuery,
  PHONE_FIELD_KEYS,
} from '@deckle/shared';
import Fuse from 'fuse.js';
import { memoizeByIdentity } from '../lib/collections';
import type { LocalCard, LocalMemo } from './types';

const MIN_PHONE_DIGITS = 3;

/** A match outside the fields that the server searches. `text` is the whole memo, address or number. */
export interface OtherMatch {
  card: LocalCard;
  kind: 'memo' | 'email' | 'phone';
  text: string;
}

export interface CardSearchResult {
  cards: LocalCard[];
  otherMatches: OtherMatch[];
  /** Returns the `[start, end)` ranges of `text` to highlight. */
  getMatchRanges: (text: string, kind?: OtherMatch['kind']) => [number, number][];
}

/** Replaces the characters that are syntax in an extended fuse.js pattern with ones that search text never holds. */
function escapeOperators(text: string): string {
  return text.replace(/["|]/g, (operator) => (operator === '"' ? '\u0001' : '\u0002'));
}

const getCardSearchText = memoizeByIdentity((fields: LocalCard['fields']) => escapeOperators(createSearchText(fields)));
const getEmailSearchText = memoizeByIdentity((fields: LocalCard['fields']) =>
  createValueSearchText(fields.email ?? ''),
);
const getMemoSearchText = memoizeByIdentity((memo: LocalMemo) => createValueSearchText(memo.text));

const getIndex = memoizeByIdentity(
  (cards: LocalCard[]) =>
    new Fuse(
      cards.map(({ fields }) => getCardSearchText(fields)),
      { useExtendedSearch: true, isCaseSensitive: true, shouldSort: false, ignoreFieldNorm: true },
    ),
);

/** Normalises the text of `cards` ahead of time, so that the first keystroke does not pay for it. */
export function prepareSearchText(cards: LocalCard[]): void {
  for (const { fields, memos } of cards) {
    getCardSearchText(fields);
    getEmailSearchText(fields);
    memos.forEach(getMemoSearchText);
  }
}

/** Returns, per card, the number of `terms` that it matches. The `'` operator is an exact substring match. */
function countMatchedTerms(cards: LocalCard[], terms: string[][]): Uint16Array {
  const matchCounts = new Uint16Array(cards.length);
  for (const [termIndex, alternatives] of terms.entries()) {
    const pattern = alternatives.map((alternative) => `'${escapeOperators(alternative)}`).join(' | ');
    const results = getIndex(cards)
      .search(pattern)
      .filter(({ refIndex }) => matchCounts[refIndex] === termIndex);
    for (const { refIndex } of results) matchCounts[refIndex] = termIndex + 1;
    if (results.length === 0) break;
  }
  return matchCounts;
}

/** Returns a pattern for the digits of `query` with any separators between them, or `null` if it is no phone number. */
function createPhonePattern(query: string): RegExp | null {
  const text = query.normalize('NFKC');
  const digits = text.match(/\d/g) ?? [];
  if (digits.length < MIN_PHONE_DIGITS || !/^[\d\s+().\-‐−ー]+$/.test(text)) return null;
  // A leading 0 is a trunk prefix, which the international form replaces with the country code.
  return new RegExp(digits.join('\\D*').replace(/^0(?!\\D\*0)/, '(?:0|\\+\\d{1,3})'));
}

function findOtherMatch(card: LocalCard, terms: string[][], phonePattern: RegExp | null): OtherMatch | undefined {
  const { fields, memos } = card;
  const memo = memos.find((candidate) => matchesSearchQuery(getMemoSearchText(candidate), terms));
  if (memo) return { card, kind: 'memo', text: memo.text };
  if (fields.email && matchesSearchQuery(getEmailSearchText(fields), terms))
    return { card, kind: 'email', text: fields.email };
  const phone =
    phonePattern && PHONE_FIELD_KEYS.map((key) => fields[key]).find((value) => value && phonePattern.test(value));
  return phone ? { card, kind: 'phone', text: phone } : undefined;
}

/** Searches `cards`, keeping their order. `result.cards` is what the server's search returns for `query`. */
export function searchCards(cards: LocalCard[], query: string): CardSearchResult {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return { cards, otherMatches: [], getMatchRanges: findNoRanges };

  const phonePattern = createPhonePattern(query);
  const matchCounts = countMatchedTerms(cards, terms);
  const result: CardSearchResult = {
    cards: [],
    otherMatches: [],
    getMatchRanges(text, kind) {
      if (kind !== 'phone') return findMatchRanges(text, terms);
      const match = phonePattern?.exec(text);
      return match ? [[match.index, match.index + match[0].length]] : [];
    },
  };
  cards.forEach((card, index) => {
    if (matchCounts[index] === terms.length) return result.cards.push(card);
    const otherMatch = findOtherMatch(card, terms, phonePattern);
    if (otherMatch) result.otherMatches.push(otherMatch);
  });
  return result;
}

function findNoRanges(): [] {
  return [];
}
