import { randomUUID } from 'node:crypto';
import {
  applyCardEdit,
  applyFieldChanges,
  cardEndpoints,
  cardErrors,
  commonErrors,
  createSearchText,
  hasNameOrCompany,
  matchesSearchQuery,
  overwriteFields,
  parseSearchQuery,
  type User,
} from '@deckle/shared';
import { createPage, type StoredCard } from './Database';
import { HttpError } from './HttpError';
import type { MemoryServer } from './MemoryServer';

export function addCardRoutes(server: MemoryServer) {
  const { database } = server;
  const appliedEditIds = new Set<string>();

  function moveCard(user: User, cardId: string, bookId: string | null) {
    const targetBookId = database.resolveBookId(user, bookId);
    return database.updateCard(database.requireCard(user, cardId, { requiresManagement: true }), {
      bookId: targetBookId,
      ownerId: user.id,
    });
  }

  server.route(cardEndpoints.createCard, ({ user, body: { id = randomUUID(), bookId, fields = {}, imageSides } }) => {
    const existingCard = database.cards.get(id);
    if (existingCard?.ownerId === user.id) return existingCard;
    if (existingCard) throw new HttpError(cardErrors.id_conflict);
    if (!imageSides && !hasNameOrCompany(fields)) throw new HttpError(commonErrors.invalid_request);
    const scanState: Partial<StoredCard> = imageSides ? { status: 'processing', missingSides: imageSides } : {};
    return database.addCard(user, applyFieldChanges({}, fields), {
      id,
      bookId: database.resolveBookId(user, bookId),
      ...scanState,
    });
  });
  server.route(cardEndpoints.listCards, ({ user, query }) => {
    const bookId = database.resolveBookId(user, query.bookId);
    const terms = parseSearchQuery(query.q ?? '');
    const cards = database
      .listCards(user)
      .filter((card) => !card.deletedAt && (!query.bookId || card.bookId === bookId));
    return createPage(
      cards.filter(({ fields }) => matchesSearchQuery(createSearchText(fields), terms)),
      query,
    );
  });
  server.route(cardEndpoints.getCard, ({ user, params }) => database.requireCard(user, params.id));
  server.route(cardEndpoints.updateCard, ({ user, params, body }) => {
    const card = database.requireCard(user, params.id);
    if (body.editId && appliedEditIds.has(body.editId)) return card;
    const editedCard = applyCardEdit(card, body);
    const isNamed = hasNameOrCompany(editedCard.fields);
    if (card.status === 'ready' && !isNamed) throw new HttpError(commonErrors.invalid_request);
    if (card.status === 'failed' && isNamed) Object.assign(editedCard, { status: 'ready', failureReason: null });
    if (body.duplicateOfId === null) editedCard.duplicateOfId = null;
    if (body.editId) appliedEditIds.add(body.editId);
    database.updateCard(card, editedCard);
    return body.bookId === undefined ? card : moveCard(user, card.id, body.bookId);
  });
  server.route(cardEndpoints.deleteCard, ({ user, params }) => {
    const card = database.requireCard(user, params.id, { isDeletedAllowed: true, requiresManagement: true });
    database.updateCard(card, { deletedAt: card.deletedAt ?? database.getTimestamp() });
  });
  server.route(cardEndpoints.listTrash, ({ user, query }) =>
    createPage(
      database.listCards(user).filter(({ deletedAt }) => deletedAt),
      query,
    ),
  );
  server.route(cardEndpoints.restoreCard, ({ user, params }) =>
    database.updateCard(database.requireCard(user, params.id, { isDeletedAllowed: true, requiresManagement: true }), {
      deletedAt: null,
    }),
  );
  server.route(cardEndpoints.mergeCard, ({ user, params, body }) => {
    const source = database.requireCard(user, params.id, { requiresManagement: true });
    const target = database.requireCard(user, body.targetId);
    if (source === target || source.bookId !== target.bookId) throw new HttpError(cardErrors.merge_target_invalid);
    for (const memo of database.listMemos(source.id)) memo.cardId = target.id;
    database.cards.delete(database.updateCard(source).id);
    return database.updateCard(
      target,
      overwriteFields(target, source, { reason: 'merged', replacedAt: database.getTimestamp() }),
    );
  });
  server.route(cardEndpoints.transferCards, ({ user, body }) => ({
    items: body.cardIds.map((cardId) => {
      if (body.mode === 'move') return moveCard(user, cardId, body.bookId);
      const copy = database.addCard(user, database.requireCard(user, cardId).fields, {
        bookId: database.resolveBookId(user, body.bookId),
      });
      if (body.includeMemos)
        for (const { text } of database.listMemos(cardId).reverse()) database.addMemo(user, copy, text);
      return copy;
    }),
  }));
}
