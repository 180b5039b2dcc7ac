import { PERSONAL_BOOK_ID, syncEndpoints } from '@deckle/shared';
import type { MemoryServer } from './MemoryServer';

/** Change log entries per book and response. It is small so that tests exercise paging. */
const SYNC_PAGE_SIZE = 100;

export function addSyncRoutes(server: MemoryServer) {
  const { database } = server;

  server.route(syncEndpoints.syncCards, ({ user, body: { versions } }) => {
    const books = database.listBooks(user);
    const liveCards = database.listCards(user).filter(({ deletedAt }) => !deletedAt);
    const pages = [PERSONAL_BOOK_ID, ...books.map(({ id }) => id)].flatMap((bookId) => {
      const changeLog = database.getChangeLog(bookId === PERSONAL_BOOK_ID ? user.id : bookId);
      const start = versions[bookId] ?? 0;
      const version = Math.min(start + SYNC_PAGE_SIZE, changeLog.length);
      const changedIds = new Set(changeLog.slice(start, version));
      const cards = liveCards
        .filter((card) => (card.bookId ?? PERSONAL_BOOK_ID) === bookId && changedIds.delete(card.id))
        .map((card) => ({ ...card, memos: database.listMemos(card.id) }));
      return version === start
        ? []
        : [{ bookId, version, cards, removedCardIds: [...changedIds], hasMore: version < changeLog.length }];
    });
    return { books, changes: pages, hasMore: pages.some(({ hasMore }) => hasMore) };
  });
}
