import { foldCharacters, type CardFields } from '@deckle/shared';
import { memoizeByIdentity } from '../lib/collections';
import type { CardSortOrder, LocalCard } from './types';

/** Japanese directories file a company under its name, not under its legal form. */
const LEGAL_FORM_PREFIX =
  /^(?:(?:株式|有限|合同|合資|合名)会社|(?:一般|公益)?[社財]団法人|[(（][株有同][)）]|[㈱㈲]|カブシキ[ガカ]イシャ|かぶしき[がか]いしゃ)\s*/;

const KANA_VOICING_MARKS = /[\u3099\u309a]/g;
const LAST_SORT_KEY = '\uffff';

/** Returns a key that compares with `<`. On Hermes, `Intl.Collator` makes a native call for each comparison. */
function createSortKey(text: string | undefined): string {
  return text ? foldCharacters(text).normalize('NFD').replace(KANA_VOICING_MARKS, '') : LAST_SORT_KEY;
}

const SORT_KEY_GETTERS = {
  name: memoizeByIdentity((fields: CardFields) => createSortKey(fields.nameReading ?? fields.fullName)),
  company: memoizeByIdentity((fields: CardFields) =>
    createSortKey((fields.companyReading ?? fields.company)?.replace(LEGAL_FORM_PREFIX, '')),
  ),
};

export function compareByNewest(first: LocalCard, second: LocalCard): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

function needsChecking({ status, fieldStates, duplicateOfId }: LocalCard): boolean {
  const hasDoubtfulField = Object.values(fieldStates).some(({ verification }) => verification !== 'verified');
  return hasDoubtfulField || status === 'failed' || duplicateOfId !== null;
}

function sortByKey(cards: LocalCard[], getKey: (fields: CardFields) => string): LocalCard[] {
  return cards
    .map((card) => ({ card, key: getKey(card.fields) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ card }) => card);
}

const getSortCache = memoizeByIdentity((_cards: LocalCard[]): Partial<Record<CardSortOrder, LocalCard[]>> => ({}));

/** Sorts `cards`, which must be newest first, by reading where there is one. Cards without the value come last. */
export function sortCards(cards: LocalCard[], sortOrder: CardSortOrder): LocalCard[] {
  if (sortOrder === 'newest') return cards;
  return (getSortCache(cards)[sortOrder] ??=
    sortOrder === 'unchecked'
      ? [...cards.filter(needsChecking), ...cards.filter((card) => !needsChecking(card))]
      : sortByKey(cards, SORT_KEY_GETTERS[sortOrder]));
}
