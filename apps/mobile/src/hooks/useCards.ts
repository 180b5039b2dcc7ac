import { isFinalStatus } from '@deckle/shared';
import { useMemo, useState } from 'react';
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

/**
 * Returns a card from the cache, and polls it until it is final. A card that the cache lacks is fetched, unless it
 * left the cache while this hook showed it: then it was deleted, merged or unshared.
 */
export function useCard(cardId: string | undefined): { card: LocalCard | undefined; isLoading: boolean } {
  const card = useAppSelector((state) => (cardId ? selectCard(state, cardId) : undefined));
  const [shownCardId, setShownCardId] = useState(card?.id);
  if (card && card.id !== shownCardId) setShownCardId(card.id);
  const requiresPolling = card ? !isFinalStatus(card.status) && !card.uploadState : cardId !== shownCardId;
  const { isLoading } = useCardPolling(requiresPolling ? cardId : undefined);
  return { card, isLoading: !card && isLoading };
}

/** Returns the earlier card that `card` seems to duplicate, while both are in one book. */
export function useMergeTarget({ duplicateOfId, bookId }: LocalCard): LocalCard | undefined {
  const target = useAppSelector((state) => (duplicateOfId ? selectCard(state, duplicateOfId) : undefined));
  return target?.bookId === bookId ? target : undefined;
}
