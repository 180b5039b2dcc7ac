import { isFinalStatus } from '@deckle/shared';
import { useMemo } from 'react';
import { useCardPolling } from '../api/cards';
import { sortCards } from '../store/cardOrder';
import { useAppSelector } from '../store/DataProvider';
import { getBookId } from '../store/localCards';
import { selectCard, selectCardCounts, selectCards } from '../store/selectors';
import type { CardSortOrder, LocalCard } from '../store/types';

/** Returns the cards of `bookId`, or of every book, with unsent changes and queued scans applied. */
export function useCards(bookId?: string, sortOrder: CardSortOrder = 'newest'): LocalCard[] {
  const cards = sortCards(useAppSelector(selectCards), sortOrder);
  return useMemo(() => (bookId ? cards.filter((card) => getBookId(card) === bookId) : cards), [cards, bookId]);
}

export function useCardCounts(): Record<string, number | undefined> {
  return useAppSelector(selectCardCounts);
}

/** Returns a card from the cache. It is fetched if the cache lacks it, and polled until it is final. */
export function useCard(cardId: string | null | undefined): { card: LocalCard | undefined; isLoading: boolean } {
  const card = useAppSelector((state) => (cardId ? selectCard(state, cardId) : undefined));
  const requiresPolling = !card || (!isFinalStatus(card.status) && !card.uploadState);
  const { isLoading } = useCardPolling(cardId && requiresPolling ? cardId : undefined);
  return { card, isLoading: !card && isLoading };
}
