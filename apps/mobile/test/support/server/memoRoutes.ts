import { cardErrors, memoEndpoints, type User } from '@deckle/shared';
import { createPage } from './Database';
import { HttpError } from './HttpError';
import type { MemoryServer } from './MemoryServer';

export function addMemoRoutes(server: MemoryServer) {
  const { database } = server;

  /** Returns the memo and records a change of its card. */
  function requireOwnMemo(user: User, memoId: string, isAdminAllowed: boolean) {
    const memo = database.memos.get(memoId);
    if (!memo) throw new HttpError(cardErrors.memo_not_found);
    const card = database.requireCard(user, memo.cardId);
    const isAdmin = database.books.get(card.bookId ?? '')?.adminId === user.id;
    if (memo.authorId !== user.id && !(isAdminAllowed && isAdmin)) throw new HttpError(cardErrors.memo_author_only);
    database.updateCard(card);
    return memo;
  }

  server.route(memoEndpoints.listMemos, ({ user, query }) =>
    createPage(database.listMemos(database.requireCard(user, query.cardId).id), query),
  );
  server.route(memoEndpoints.createMemo, ({ user, body }) => {
    const card = database.requireCard(user, body.cardId);
    return database.memos.get(body.id ?? '') ?? database.addMemo(user, card, body.text, body.id);
  });
  server.route(memoEndpoints.updateMemo, ({ user, params, body }) =>
    Object.assign(requireOwnMemo(user, params.id, false), body, { updatedAt: database.getTimestamp() }),
  );
  server.route(memoEndpoints.deleteMemo, ({ user, params }) => {
    database.memos.delete(requireOwnMemo(user, params.id, true).id);
  });
}
