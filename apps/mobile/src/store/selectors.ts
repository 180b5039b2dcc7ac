import type { User } from '@deckle/shared';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { compareByNewest } from './cardOrder';
import { applyQueues, getBookId } from './localCards';
import type { LocalCard, OutboxEntry, QueueEntry, RootState } from './types';

// The default memoiser keeps the results for every state object that is still reachable; one result is enough here.
const createSelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize }).withTypes<RootState>();

function listInOrder<Entry extends QueueEntry>(queue: Record<string, Entry>): Entry[] {
  return Object.values(queue).sort((first, second) => first.sequence - second.sequence);
}

/** Returns the signed-in user, or `null` if there is none or the session has expired. */
export function selectUser({ session }: RootState): User | null {
  return session.isExpired ? null : session.user;
}

export const selectBooks = createSelector([(state) => state.sync.books], (books) =>
  [...books].sort((first, second) => first.name.localeCompare(second.name)),
);

export const selectScans = createSelector([(state) => state.scans], (scans) => listInOrder(scans));

export const selectPendingEntries = createSelector([(state) => state.outbox], (outbox) =>
  listInOrder(outbox).filter((entry) => entry.errorMessage === undefined),
);

export const selectRejectedEntries = createSelector([(state) => state.outbox], (outbox) =>
  listInOrder(outbox).filter((entry): entry is Required<OutboxEntry> => entry.errorMessage !== undefined),
);

const selectAffectedCards = createSelector(
  [(state) => state.cards, selectScans, selectPendingEntries, (state) => state.session.user],
  applyQueues,
);

export const selectCachedCards = createSelector([(state) => state.cards], (cards) =>
  Object.values(cards).sort(compareByNewest),
);

export function selectCard(state: RootState, cardId: string): LocalCard | undefined {
  const card = selectAffectedCards(state).get(cardId) ?? state.cards[cardId];
  // The ID check keeps out properties of Object.prototype, since `cardId` can come from a URL.
  return card?.id === cardId && !card.deletedAt ? card : undefined;
}

/** Returns the cards of every book, newest first. */
export const selectCards = createSelector(
  [selectCachedCards, selectAffectedCards],
  (cards, affectedCards): LocalCard[] => {
    if (affectedCards.size === 0) return cards;
    return [...affectedCards.values(), ...cards.filter(({ id }) => !affectedCards.has(id))]
      .filter((card) => !card.deletedAt)
      .sort(compareByNewest);
  },
);

export const selectCardCounts = createSelector([selectCards], (cards) => {
  const cardCounts: Record<string, number | undefined> = {};
  for (const card of cards) cardCounts[getBookId(card)] = (cardCounts[getBookId(card)] ?? 0) + 1;
  return cardCounts;
});

export function selectUnsentCount({ outbox, scans }: RootState): number {
  return Object.keys(outbox).length + Object.keys(scans).length;
}
