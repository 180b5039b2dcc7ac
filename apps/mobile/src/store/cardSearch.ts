import {
  createSearchText,
  createValueSearchText,
  findMatchRanges,
  matchesSearchQuery,
  parseSearchQuery,
  PHONE_FIELD_KEYS,
} from '@deckle/shared';
import Fuse, { type FuseIndex } from 'fuse.js';
import { shallowEqual } from 'react-redux';
import { memoizeByIdentity } from '../lib/collections';
import type { LocalCard, LocalMemo } from './types';

const MIN_PHONE_DIGITS = 3;
const FUSE_OPTIONS = { useExtendedSearch: true, isCaseSensitive: true, shouldSort: false };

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

interface TermMatches {
  alternatives: string[];
  /** The fuse.js index records of the cards that contain one of `alternatives`. */
  records: ReturnType<FuseIndex<string>['toJSON']>['records'];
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

/** The digits of a card's phone numbers in one string, for the same purpose. */
const getPhoneDigits = memoizeByIdentity((fields: LocalCard['fields']) =>
  extractDigits(PHONE_FIELD_KEYS.map((key) => fields[key]).join('')),
);

const getIndex = memoizeByIdentity((cards: LocalCard[]) => {
  const searchTexts = cards.map(({ fields }) => getCardSearchText(fields));
  return {
    searchTexts,
    records: Fuse.createIndex([], searchTexts).toJSON().records,
    otherSearchTexts: cards.map(getOtherSearchText),
    phoneDigits: cards.map(({ fields }) => getPhoneDigits(fields)),
    /** The matches of each term of the last query. */
    lastMatches: [] as TermMatches[],
  };
});

/** Normalises the text of `cards` ahead of time, so that the first keystroke does not pay for it. */
export function prepareSearchText(cards: LocalCard[]): void {
  for (const card of cards) {
    getCardSearchText(card.fields);
    getOtherSearchText(card);
    getPhoneDigits(card.fields);
  }
}

export function prepareSearchIndex(cards: LocalCard[]): void {
  getIndex(cards);
}

/**
 * A keystroke usually extends one term and leaves the others unchanged, so only the last matches of that term are
 * searched again. The `'` operator is an exact substring match.
 */
function findTermMatches(cards: LocalCard[], alternatives: string[]): TermMatches {
  const index = getIndex(cards);
  const unchangedMatches = index.lastMatches.find((matches) => shallowEqual(matches.alternatives, alternatives));
  if (unchangedMatches) return unchangedMatches;

  const { records } =
    index.lastMatches.find((matches) =>
      alternatives.every((text) => matchesSearchQuery(text, [matches.alternatives])),
    ) ?? index;
  const fuse = new Fuse(index.searchTexts, FUSE_OPTIONS, Fuse.parseIndex({ keys: [], records }));
  const pattern = alternatives.map((text) => `'${escapeOperators(text)}`).join(' | ');
  const cardIndexes = new Set(fuse.search(pattern).map(({ refIndex }) => refIndex));
  return { alternatives, records: records.filter((record) => cardIndexes.has(record.i)) };
}

/** Returns, per card, the number of `terms` that it lacks. */
function countMissingTerms(cards: LocalCard[], terms: string[][]): Uint16Array {
  const index = getIndex(cards);
  index.lastMatches = terms.map((alternatives) => findTermMatches(cards, alternatives));
  const missingCounts = new Uint16Array(cards.length).fill(terms.length);
  for (const { records } of index.lastMatches) {
    for (const { i: cardIndex } of records) missingCounts[cardIndex] = (missingCounts[cardIndex] ?? 0) - 1;
  }
  return missingCounts;
}

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns `null` if `query` is no phone number. `pattern` matches its digits with any separators between them, and the
 * digits of every match include `requiredDigits`.
 */
function parsePhoneQuery(query: string): { pattern: RegExp; requiredDigits: string } | null {
  const text = query.normalize('NFKC');
  const digits = extractDigits(text);
  if (digits.length < MIN_PHONE_DIGITS || !/^[\d\s+().\-‐−ー]+$/.test(text)) return null;
  // A leading 0 is a trunk prefix, which the international form replaces with the country code.
  return {
    pattern: new RegExp([...digits].join('\\D*').replace(/^0(?!\\D\*0)/, '(?:0|\\+\\d{1,3})')),
    requiredDigits: digits.replace(/^0/, ''),
  };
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

  const phoneQuery = parsePhoneQuery(query);
  const missingCounts = countMissingTerms(cards, terms);
  const { otherSearchTexts, phoneDigits } = getIndex(cards);
  const result: CardSearchResult = {
    cards: [],
    otherMatches: [],
    getMatchRanges(text, kind) {
      if (kind !== 'phone') return findMatchRanges(text, terms);
      const match = phoneQuery?.pattern.exec(text);
      return match ? [[match.index, match.index + match[0].length]] : [];
    },
  };
  cards.forEach((card, index) => {
    if (missingCounts[index] === 0) return result.cards.push(card);
    const otherMatch =
      (matchesSearchQuery(otherSearchTexts[index] ?? '', terms) && findTextMatch(card, terms)) ||
      (phoneQuery &&
        phoneDigits[index]?.includes(phoneQuery.requiredDigits) &&
        findPhoneMatch(card, phoneQuery.pattern));
    if (otherMatch) result.otherMatches.push(otherMatch);
  });
  return result;
}

function findNoRanges(): [] {
  return [];
}
