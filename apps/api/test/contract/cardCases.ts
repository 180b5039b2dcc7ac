import {
  cardEndpoints,
  cardErrors,
  createFileTooLargeError,
  MAX_IMAGE_BYTES,
  mediaEndpoints,
  memoEndpoints,
  syncEndpoints,
} from '@deckle/shared';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createBlankPhoto } from '../support/cards';
import { assertFails } from './contractClient';

const { createCard, deleteCard, getCard, listCards, listTrash, mergeCard, restoreCard, updateCard, uploadImage } =
  cardEndpoints;
const { createMemo, deleteMemo, listMemos, updateMemo } = memoEndpoints;

const listIds = (items) => items.map(({ id }) => id);

export function defineCardCases({ createMember, download }) {
  async function createMemberWithCard() {
    const { call } = await createMember();
    const card = await call(createCard, { body: { fields: { fullName: 'Sarah Miller', company: 'Kite Labs' } } });
    return { call, card, params: { id: card.id } };
  }

  test('repeating a card ID returns the same card, and another member can neither take nor read it', async () => {
    const { call, card, params } = await createMemberWithCard();
    const body = { id: card.id, fields: { fullName: 'Someone Else' } };
    assert.deepEqual(await call(createCard, { body }), card);
    const stranger = await createMember();
    await assertFails(stranger.call(createCard, { body }), cardErrors.id_conflict);
    await assertFails(stranger.call(getCard, { params }), cardErrors.card_not_found);
  });

  test('lists are newest first, paged and searchable', async () => {
    const { call, card } = await createMemberWithCard();
    const newerCard = await call(createCard, { body: { fields: { fullName: 'サトウ' } } });
    const firstPage = await call(listCards, { query: { limit: 1 } });
    const secondPage = await call(listCards, { query: { cursor: firstPage.nextCursor } });
    assert.deepEqual([firstPage.items, secondPage], [[newerCard], { items: [card], nextCursor: null }]);
    assert.deepEqual((await call(listCards, { query: { q: 'satoh' } })).items, [newerCard]);
  });

  test('an edit applies once per edit ID, raises the revision and must leave a name or company', async () => {
    const { call, card, params } = await createMemberWithCard();
    const body = { editId: randomUUID(), fields: { title: 'Director', company: null } };
    assert.ok((await call(updateCard, { params, body })).revision > card.revision);
    await call(updateCard, { params, body: { fields: { title: 'President' } } });
    assert.deepEqual((await call(updateCard, { params, body })).fields, {
      fullName: 'Sarah Miller',
      title: 'President',
    });
    await assert.rejects(call(updateCard, { params, body: { fields: { fullName: null } } }), { status: 400 });
  });

  test('delete and restore can each be repeated', async () => {
    const { call, card, params } = await createMemberWithCard();
    await call(deleteCard, { params });
    await call(deleteCard, { params });
    await assertFails(call(updateCard, { params, body: { fields: { title: 'Director' } } }), cardErrors.card_not_found);
    assert.deepEqual(listIds((await call(listTrash)).items), [card.id]);
    await call(restoreCard, { params });
    const restoredCard = await call(restoreCard, { params });
    assert.ok(restoredCard.deletedAt === null && restoredCard.revision > card.revision);
  });

  test('a memo is created once per ID, and sync reports memos, removals and then nothing', async () => {
    const { call, card, params } = await createMemberWithCard();
    const versions = {};
    async function pullChanges() {
      const [change] = (await call(syncEndpoints.syncCards, { body: { versions } })).changes;
      if (change) versions[change.bookId] = change.version;
      return change;
    }
    assert.deepEqual(listIds((await pullChanges()).cards), [card.id]);

    const body = { id: randomUUID(), cardId: card.id, text: 'First' };
    assert.deepEqual(await call(createMemo, { body }), await call(createMemo, { body }));
    await call(createMemo, { body: { cardId: card.id, text: 'Second' } });
    await call(updateMemo, { params: body, body: { text: 'Edited' } });
    assert.deepEqual(
      (await pullChanges()).cards[0].memos.map(({ text }) => text),
      ['Second', 'Edited'],
    );
    await call(deleteMemo, { params: body });
    await assertFails(call(deleteMemo, { params: body }), cardErrors.memo_not_found);
    await assertFails(call(updateMemo, { params: body, body: { text: 'Late' } }), cardErrors.memo_not_found);
    assert.equal((await pullChanges()).cards[0].memos.length, 1);

    await call(deleteCard, { params });
    assert.deepEqual((await pullChanges()).removedCardIds, [card.id]);
    assert.equal(await pullChanges(), undefined);
  });

  test('a merge keeps the memos and the replaced values', async () => {
    const { call, card } = await createMemberWithCard();
    const source = await call(createCard, { body: { fields: { company: 'Kite Holdings' } } });
    const memo = await call(createMemo, { body: { cardId: source.id, text: 'New employer' } });
    const { fields, history } = await call(mergeCard, { params: source, body: { targetId: card.id } });
    assert.deepEqual([fields, history[0].value], [{ fullName: 'Sarah Miller', company: 'Kite Holdings' }, 'Kite Labs']);
    assert.deepEqual(listIds((await call(listMemos, { query: { cardId: card.id } })).items), [memo.id]);
    await assertFails(call(getCard, { params: source }), cardErrors.card_not_found);
  });

  test('an upload is checked, can be repeated, and is served through a signed URL', async () => {
    const { call } = await createMember();
    const card = await call(createCard, { body: { imageSides: ['front', 'back'] } });
    const upload = (file) => call(uploadImage, { params: card, body: { side: 'front' }, file });
    assert.equal(card.status, 'processing');
    await assertFails(upload('Not an image'), cardErrors.unsupported_image);
    await assertFails(upload(Buffer.alloc(MAX_IMAGE_BYTES + 1)), createFileTooLargeError(MAX_IMAGE_BYTES));

    const photo = await createBlankPhoto();
    const { path } = await upload(photo);
    assert.deepEqual(await upload(photo), { path });
    await assertFails(upload(await createBlankPhoto()), cardErrors.unexpected_image);
    assert.equal((await call(getCard, { params: card })).frontImagePath, path);
    const { urls } = await call(mediaEndpoints.signMediaUrls, { body: { paths: [path] } });
    assert.deepEqual([(await download(urls[path])).ok, (await download(`/media/${path}`)).ok], [true, false]);
  });
}
