import { PERSONAL_BOOK_ID } from '@deckle/shared';
import { useDeferredValue, useEffect, useMemo } from 'react';
import { useServerSearch } from '../api/cards';
import { prepareSearchIndex, prepareSearchText, searchCards, type CardSearchResult } from '../store/cardSearch';
import { useAppSelector } from '../store/DataProvider';
import type { CardSortOrder, LocalCard } from '../store/types';
import { useCards } from './useCards';
import { useDebouncedValue } from './useDebouncedValue';

const PREPARATION_BATCH_SIZE = 250;
const PREPARATION_INTERVAL_MS = 20;

/** Normalises `cards` in batches that are short enough not to drop frames. */
function useSearchPreparation(cards: LocalCard[]): void {
  useEffect(() => {
    let offset = 0;
    const timer = setInterval(() => {
      prepareSearchText(cards.slice(offset, (offset += PREPARATION_BATCH_SIZE)));
      if (offset < cards.length) return;
      clearInterval(timer);
      prepareSearchIndex(cards);
    }, PREPARATION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [cards]);
}

/**
 * Searches the cache at each keystroke. For shared books, where colleagues may have added cards since the last sync,
 * and before the first sync is complete, the server's matches are added to the cache as well.
 */
export function useCardSearch(query: string, bookId?: string, sortOrder?: CardSortOrder): CardSearchResult {
  const cards = useCards(bookId, sortOrder);
  const mayBeIncomplete = useAppSelector(
    ({ sync }) => !sync.hasSynced || (bookId !== PERSONAL_BOOK_ID && sync.books.length > 0),
  );
  const deferredQuery = useDeferredValue(query);
  useSearchPreparation(cards);
  useServerSearch(useDebouncedValue(mayBeIncomplete ? query : ''), bookId);
  return useMemo(() => searchCards(cards, deferredQuery), [cards, deferredQuery]);
}
