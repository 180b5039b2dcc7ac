import { cardSnapshotSchema, PERSONAL_BOOK_ID, type Card, type SyncedCard, type SyncResponse } from '@deckle/shared';
import type { UnknownAction } from '@reduxjs/toolkit';
import { replaceEqualDeep } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import {
  cardsReceived,
  changeAccepted,
  profileCardReceived,
  scanCardCreated,
  syncReceived,
  type ChangeResult,
} from './actions';
import { getBookId, upsertMemo } from './localCards';
import type { Change, RootState } from './types';

// These reducers copy the collection once per action. Immer drafts cost several times as much at 10,000 cards.
type Cards = RootState['cards'];

function isOutdated(card: Pick<SyncedCard, 'id' | 'revision'>, cards: Cards): boolean {
  return card.revision < (cards[card.id]?.revision ?? 0);
}

/** Stores cards from an endpoint other than `/sync`. These have no memos, so the cached memos are kept. */
function storeCards(cards: Cards, receivedCards: Card[]): Cards {
  const newerCards = receivedCards
    .filter((card) => card.revision > (cards[card.id]?.revision ?? -1) && !card.deletedAt)
    .map((card) => [card.id, { ...cardSnapshotSchema.parse(card), memos: cards[card.id]?.memos ?? [] }]);
  return newerCards.length > 0 ? { ...cards, ...Object.fromEntries(newerCards) } : cards;
}

function storeChangeResult(cards: Cards, change: Change, { card, memo }: ChangeResult): Cards {
  const { [change.cardId]: cachedCard, ...otherCards } = cards;
  if (change.type === 'deleteCard') return otherCards;
  if (change.type === 'restoreCard' && change.card && card)
    return storeCards({ [card.id]: change.card, ...cards }, [card]);
  if (card) return storeCards(cards, [card]);
  if (!cachedCard || !('memoId' in change)) return cards;
  const memos = memo ? upsertMemo(cachedCard.memos, memo) : cachedCard.memos.filter(({ id }) => id !== change.memoId);
  return { ...cards, [change.cardId]: { ...cachedCard, memos } };
}

function applySync(state: RootState, { books, changes, hasMore }: SyncResponse): RootState {
  const readableBookIds = new Set([PERSONAL_BOOK_ID, ...books.map(({ id }) => id)]);
  const versions = Object.fromEntries([
    ...Object.entries(state.sync.versions).filter(([bookId]) => readableBookIds.has(bookId)),
    ...changes.map(({ bookId, version }) => [bookId, version]),
  ]);
  const sync = replaceEqualDeep(state.sync, { books, versions, hasSynced: state.sync.hasSynced || !hasMore });

  const changedCards = changes.flatMap(({ cards }) => cards).filter((card) => !isOutdated(card, state.cards));
  const removedIdsByBook = new Map(changes.map(({ bookId, removedCardIds }) => [bookId, new Set(removedCardIds)]));
  // A card that moved is listed as removed from its old book, which does not concern its copy in the new one.
  const isRemoved = (card: SyncedCard): boolean =>
    !readableBookIds.has(getBookId(card)) || removedIdsByBook.get(getBookId(card))?.has(card.id) === true;
  const removedCards = Object.values(state.cards).filter(isRemoved);
  if (changedCards.length + removedCards.length === 0) return sync === state.sync ? state : { ...state, sync };

  const cards = { ...state.cards };
  for (const card of removedCards) delete cards[card.id];
  for (const card of changedCards) cards[card.id] = card;
  return { ...state, cards, sync };
}

/** Maintains `cards`, `sync` and `profile`, which hold only what the server has confirmed. */
export function cacheReducer(state: RootState, action: UnknownAction): RootState {
  if (syncReceived.match(action) || cardsReceived.match(action)) {
    if (!shallowEqual(action.payload.baseVersions, state.sync.versions)) return state;
    if (syncReceived.match(action)) return applySync(state, action.payload);
    return { ...state, cards: storeCards(state.cards, action.payload.cards) };
  }
  if (profileCardReceived.match(action)) return { ...state, profile: { card: action.payload } };
  if (scanCardCreated.match(action)) return { ...state, cards: storeCards(state.cards, [action.payload]) };
  if (changeAccepted.match(action)) {
    return { ...state, cards: storeChangeResult(state.cards, action.payload.entry.change, action.payload) };
  }
  return state;
}
