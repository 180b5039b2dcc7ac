import { memoizeByIdentity } from '../lib/collections';
import type { CardSortOrder, LocalCard } from './types';

const collator = new Intl.Collator('ja', { sensitivity: 'base' });

/** Japanese directories file a company under its name, not under its legal form. */
const LEGAL_FORM_PREFIX =
  /^(?:(?:株式|有限|合同|合資|合名)会社|(?:一般|公益)?[社財]団法人|[(（][株有同][)）]|[㈱㈲]|カブシキ[ガカ]イシャ|かぶしき[がか]いしゃ)\s*/;

const SORT_KEY_GETTERS = {
  name: ({ fields }: LocalCard) => fields.nameReading ?? fields.fullName,
  company: ({ fields }: LocalCard) => (fields.companyReading ?? fields.company)?.replace(LEGAL_FORM_PREFIX, ''),
};

export function compareByNewest(first: LocalCard, second: LocalCard): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

function sortByKey(cards: LocalCard[], getKey: (card: LocalCard) => string | undefined): LocalCard[] {
  return cards
    .map((card) => ({ card, key: getKey(card) ?? '' }))
    .sort((first, second) => Number(!first.key) - Number(!second.key) || collator.compare(first.key, second.key))
    .map(({ card }) => card);
}

const getSortCache = memoizeByIdentity((_cards: LocalCard[]): Partial<Record<CardSortOrder, LocalCard[]>> => ({}));

/** Sorts `cards`, which must be newest first, by reading where there is one. Cards without the value come last. */
export function sortCards(cards: LocalCard[], sortOrder: CardSortOrder): LocalCard[] {
  if (sortOrder === 'newest') return cards;
  return (getSortCache(cards)[sortOrder] ??= sortByKey(cards, SORT_KEY_GETTERS[sortOrder]));
}
