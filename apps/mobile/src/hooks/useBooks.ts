import type { CardSnapshot, SharedBook } from '@deckle/shared';
import { useCallback } from 'react';
import { useAppSelector } from '../store/DataProvider';
import { selectBooks } from '../store/selectors';

export function useBooks(): SharedBook[] {
  return useAppSelector(selectBooks);
}

export function useBook(bookId: string | null | undefined): SharedBook | undefined {
  return useBooks().find(({ id }) => id === bookId);
}

/** Returns the predicate for whether the user may delete a card, move it out of its book or merge it away. */
export function useCanManageCard(): (card: Pick<CardSnapshot, 'ownerId' | 'bookId'>) => boolean {
  const books = useBooks();
  const userId = useAppSelector((state) => state.session.user?.id);
  return useCallback(
    ({ ownerId, bookId }) =>
      bookId === null || ownerId === userId || books.some(({ id, adminId }) => id === bookId && adminId === userId),
    [books, userId],
  );
}
