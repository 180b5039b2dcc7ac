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

/** The e-mail address and the memos of a card in one string, which rules out most cards with one comparison. */
const getOtherSearchText = memoizeByIdentity(({ fields, memos }: LocalCard) =>
  [getEmailSearchText(fields), ...memos.map(getMemoSearchText)].join(''),
);

const getIndex = memoizeByIdentity((cards: LocalCard[]) => ({
  fuse: new Fuse(
    cards.map(({ fields }) => getCardSearchText(fields)),
    { useExtendedSearch: true, isCaseSensitive: true, shouldSort: false },
  ),
  otherSearchTexts: cards.map(getOtherSearchText),
  /** The matching card indexes for each pattern of the last query. A keystroke changes only one of them. */
  lastMatches: new Map<string, number[]>(),
}));

/** Normalises the text of `cards` ahead of time, so that the first keystroke does not pay for it. */
export function prepareSearchText(cards: LocalCard[]): void {
  for (const card of cards) {
    getCardSearchText(card.fields);
    getOtherSearchText(card);
  }
}

export function prepareSearchIndex(cards: LocalCard[]): void {
  getIndex(cards);
}

/** Returns, per card, the number of distinct `terms` that it lacks. The `'` operator is an exact substring match. */
function countMissingTerms(cards: LocalCard[], terms: string[][]): Uint16Array {
  const index = getIndex(cards);
  const patterns = terms.map((alternatives) => alternatives.map((text) => `'${escapeOperators(text)}`).join(' | '));
  const findMatches = (pattern: string): number[] =>
    index.lastMatches.get(pattern) ?? index.fuse.search(pattern).map(({ refIndex }) => refIndex);
  index.lastMatches = new Map(patterns.map((pattern) => [pattern, findMatches(pattern)]));

  const missingCounts = new Uint16Array(cards.length).fill(index.lastMatches.size);
  for (const cardIndexes of index.lastMatches.values()) {
    for (const cardIndex of cardIndexes) missingCounts[cardIndex] = (missingCounts[cardIndex] ?? 0) - 1;
  }
  return missingCounts;
}

/** Returns a pattern for the digits of `query` with any separators between them, or `null` if it is no phone number. */
function createPhonePattern(query: string): RegExp | null {
  const text = query.normalize('NFKC');
  const digits = text.match(/\d/g) ?? [];
  if (digits.length < MIN_PHONE_DIGITS || !/^[\d\s+().\-‐−ー]+$/.test(text)) return null;
  // A leading 0 is a trunk prefix, which the international form replaces with the country code.
  return new RegExp(digits.join('\\D*').replace(/^0(?!\\D\*0)/, '(?:0|\\+\\d{1,3})'));
}

function findTextMatch(card: LocalCard, terms: string[][]): OtherMatch | undefined {
  const memo = card.memos.find((candidate) => matchesSearchQuery(getMemoSearchText(candidate), terms));
  if (memo) return { card, kind: 'memo', text: memo.text };
  const { email } = card.fields;
  return email && matchesSearchQuery(getEmailSearchText(card.fields), terms)
    ? { card, kind: 'email', text: email }
    : undefined;
}

function findPhoneMatch(card: LocalCard, pattern: RegExp): OtherMatch | undefined {
  const text = PHONE_FIELD_KEYS.map((key) => card.fields[key]).find((value) => value && pattern.test(value));
  return text ? { card, kind: 'phone', text } : undefined;
}

/** Searches `cards`, keeping their order. `result.cards` is what the server's search returns for `query`. */
export function searchCards(cards: LocalCard[], query: string): CardSearchResult {
  const terms = parseSearchQuery(query);
  if (terms.length === 0) return { cards, otherMatches: [], getMatchRanges: findNoRanges };

  const phonePattern = createPhonePattern(query);
  const missingCounts = countMissingTerms(cards, terms);
  const { otherSearchTexts } = getIndex(cards);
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
    if (missingCounts[index] === 0) return result.cards.push(card);
    const otherMatch =
      (matchesSearchQuery(otherSearchTexts[index] ?? '', terms) && findTextMatch(card, terms)) ||
      (phonePattern && findPhoneMatch(card, phonePattern));
    if (otherMatch) result.otherMatches.push(otherMatch);
  });
  return result;
}

function findNoRanges(): [] {
  return [];
}
