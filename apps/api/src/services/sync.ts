import { PERSONAL_BOOK_ID, type BookChanges, type SyncResponse } from '@deckle/shared';
import { listBookChanges } from '../models/bookChanges';
import { listReadableBooks, listSharedBooks } from '../models/books';
import { createCardSnapshot } from './cards/cardView';
import type { ServiceContext } from './context';
import { getMemosByCard } from './memos';

const MAX_CHANGES_PER_RESPONSE = 1000;

export async function syncCards(
  context: ServiceContext,
  userId: string,
  versions: Record<string, number>,
): Promise<SyncResponse> {
  const changes: BookChanges[] = [];
  let remainingCount = MAX_CHANGES_PER_RESPONSE;
  for (const book of await listReadableBooks(context, userId)) {
    const bookId = book.bookId === userId ? PERSONAL_BOOK_ID : book.bookId;
    const sinceVersion = versions[bookId] ?? 0;
    if (sinceVersion >= book.version || remainingCount === 0) continue;
    const { version, cards, removedCardIds } = await listBookChanges(
      context,
      book.bookId,
      sinceVersion,
      remainingCount,
    );
    const memosByCard = await getMemosByCard(
      context,
      userId,
      cards.map((card) => card.id),
    );
    const syncedCards = cards.map((card) => ({
      ...createCardSnapshot(userId, card),
      memos: memosByCard.get(card.id) ?? [],
    }));
    changes.push({ bookId, version, cards: syncedCards, removedCardIds });
    remainingCount -= cards.length + removedCardIds.length;
  }
  return { books: await listSharedBooks(context, userId), changes, hasMore: remainingCount === 0 };
}
