import {
  bookEndpoints,
  bookErrors,
  cardEndpoints,
  cardErrors,
  memoEndpoints,
  organisationEndpoints,
  syncEndpoints,
} from '@deckle/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFails } from './contractClient';

export function defineBookCases({ createMember }) {
  async function createSharedBook() {
    const [admin, colleague] = [await createMember(), await createMember()];
    for (const { call } of [admin, colleague])
      await call(organisationEndpoints.joinOrganisation, { body: { name: 'Acme' } });
    const book = await admin.call(bookEndpoints.createBook, { body: { name: 'Sales' } });
    await admin.call(bookEndpoints.addBookMember, { params: book, body: { userId: colleague.id } });
    const card = await admin.call(cardEndpoints.createCard, { body: { fields: { company: 'Kite Labs' } } });
    await admin.call(cardEndpoints.transferCards, { body: { cardIds: [card.id], bookId: book.id, mode: 'move' } });
    return { admin, colleague, book, card };
  }

  test('a book needs an organisation and admits only its members', async () => {
    const { admin, book } = await createSharedBook();
    const stranger = await createMember('other.example');
    await assertFails(
      stranger.call(bookEndpoints.createBook, { body: { name: 'Mine' } }),
      bookErrors.organisation_required,
    );
    await assertFails(
      admin.call(bookEndpoints.addBookMember, { params: book, body: { userId: stranger.id } }),
      bookErrors.different_organisation,
    );
    const { items } = await admin.call(bookEndpoints.listBookMembers, { params: book });
    assert.deepEqual(items.map(({ role }) => role).sort(), ['admin', 'member']);
  });

  test("a member cannot rename the book, delete another's card or change another's memo", async () => {
    const { admin, colleague, book, card } = await createSharedBook();
    const memo = await admin.call(memoEndpoints.createMemo, { body: { cardId: card.id, text: 'Call in May' } });
    await assertFails(
      colleague.call(bookEndpoints.renameBook, { params: book, body: { name: 'Mine' } }),
      bookErrors.book_admin_only,
    );
    await assertFails(colleague.call(cardEndpoints.deleteCard, { params: card }), cardErrors.card_contributor_only);
    await assertFails(
      colleague.call(memoEndpoints.updateMemo, { params: memo, body: { text: 'Never' } }),
      cardErrors.memo_author_only,
    );
  });

  test('removal ends access to the book and drops it from sync', async () => {
    const { admin, colleague, book, card } = await createSharedBook();
    const { books, changes } = await colleague.call(syncEndpoints.syncCards, { body: {} });
    assert.deepEqual(books, [{ ...book, memberCount: 2 }]);
    assert.deepEqual(
      changes.map(({ bookId, cards }) => [bookId, cards[0].id]),
      [[book.id, card.id]],
    );

    await admin.call(bookEndpoints.removeBookMember, { params: { id: book.id, userId: colleague.id } });
    assert.deepEqual(await colleague.call(syncEndpoints.syncCards, { body: {} }), {
      books: [],
      changes: [],
      hasMore: false,
    });
    await assertFails(colleague.call(cardEndpoints.getCard, { params: card }), cardErrors.card_not_found);
    await assertFails(
      colleague.call(cardEndpoints.createCard, { body: { bookId: book.id, imageSides: ['front'] } }),
      bookErrors.book_forbidden,
    );
  });
}
