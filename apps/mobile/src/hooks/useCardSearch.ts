import { PERSONAL_BOOK_ID } from '@deckle/shared';
import { useEffect, useMemo } from 'react';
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

/** Searches the cache. */
export function useCardSearch(query: string, bookId?: string, sortOrder?: CardSortOrder): CardSearchResult {
  const cards = useCards(bookId, sortOrder);
  useSearchPreparation(cards);
  return useMemo(() => searchCards(cards, query), [cards, query]);
}

/**
 * Adds the server's matches for `query` to the cache where that may be incomplete: before the first sync, and for
 * shared books, to which colleagues may have added cards since the last one.
 */
export function useServerMatches(query: string, bookId: string | undefined): void {
  const mayBeIncomplete = useAppSelector(
    ({ sync }) => !sync.hasSynced || (bookId !== PERSONAL_BOOK_ID && sync.books.length > 0),
  );
  useServerSearch(useDebouncedValue(mayBeIncomplete ? query : ''), bookId);
}
