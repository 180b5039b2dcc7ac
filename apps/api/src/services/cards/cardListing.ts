import { matchesSearchQuery, parseSearchQuery, type Page, type PageQuery } from '@deckle/shared';
import { compareNewestFirst, decodeCursor, mergePages, type SortKey } from '../../lib/pagination';
import { listReadableBooks, type ReadableBook } from '../../models/books';
import { findCards, listBookCards } from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { resolveBookId } from './cardAccess';

interface Search {
  terms: string[][];
  after: SortKey | undefined;
  limit: number;
}

async function searchBook(
  context: ServiceContext,
  book: ReadableBook,
  { terms, after, limit }: Search,
): Promise<SortKey[]> {
  const matches: SortKey[] = [];
  for (const entry of await context.searchCache.getEntries(context, book)) {
    if (matchesSearchQuery(entry.searchText, terms) && (!after || compareNewestFirst(after, entry) < 0))
      matches.push(entry);
    if (matches.length > limit) break;
  }
  return matches;
}

async function searchBooks(context: ServiceContext, books: ReadableBook[], search: Search): Promise<Page<StoredCard>> {
  const page = mergePages(await Promise.all(books.map((book) => searchBook(context, book, search))), search.limit);
  const cards = await findCards(
    context,
    page.items.map((match) => match.id),
  );
  // A card can be moved or deleted between the two reads.
  const readableCards = cards.filter((card) => !card.deletedAt && books.some((book) => book.bookId === card.bookId));
  return { ...page, items: readableCards.sort(compareNewestFirst) };
}

export async function listCards(
  context: ServiceContext,
  userId: string,
  query: PageQuery & { q?: string; bookId?: string },
): Promise<Page<StoredCard>> {
  const { limit } = query;
  const after = decodeCursor(query.cursor);
  const selectedBookId = query.bookId && (await resolveBookId(context, userId, query.bookId));
  const books = (await listReadableBooks(context, userId)).filter(
    (book) => !selectedBookId || book.bookId === selectedBookId,
  );
  const terms = parseSearchQuery(query.q ?? '');
  if (terms.length > 0) return searchBooks(context, books, { terms, after, limit });
  return mergePages(
    await Promise.all(books.map(({ bookId }) => listBookCards(context, { bookId, after, limit: limit + 1 }))),
    limit,
  );
}
