import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCard } from '../support/cards';
import { createMember, createTeam } from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listAllCards(member, query = {}) {
  const { body } = await member.api.get('/cards').query(query).expect(200);
  return body.nextCursor
    ? [...body.items, ...(await listAllCards(member, { ...query, cursor: body.nextCursor }))]
    : body.items;
}

async function searchNames(member, query) {
  return (await listAllCards(member, query)).map(({ fields }) => fields.fullName);
}

test('lists and searches page newest first, with no gap or repeat', async () => {
  const member = await createMember(server);
  const names = ['Ann', 'Bea', 'Cy', 'Di', 'Ed'];
  for (const fullName of names) await createManualCard(member, { fullName, company: 'Kite Labs' });
  assert.deepEqual(await searchNames(member, { limit: 2 }), names.toReversed());
  assert.deepEqual(await searchNames(member, { limit: 2, q: 'kite' }), names.toReversed());
  await member.api.get('/cards').query({ cursor: 'nonsense' }).expect(400);
});

test('search matches normalised substrings in readable books only, and follows edits at once', async () => {
  const { book, members } = await createTeam(server);
  const [owner, colleague] = members;
  const card = await createManualCard(owner, { fullName: 'Priya Raman', company: 'Kite Labs' });
  await createManualCard(owner, { fullName: 'Kate White', company: 'Kit Elabs' });
  await createManualCard(owner, { fullName: '山田 太郎', nameReading: 'ヤマダ タロウ' }, book.id);
  for (const q of ['kite', 'LABS priya', 'ｋｉｔｅ'])
    assert.deepEqual(await searchNames(owner, { q }), ['Priya Raman'], q);
  for (const q of ['yamada', '山田太郎']) assert.deepEqual(await searchNames(colleague, { q }), ['山田 太郎'], q);
  assert.deepEqual(await searchNames(colleague, { q: 'kite' }), []);
  assert.deepEqual(await searchNames(owner, { q: 'yamada', bookId: 'personal' }), []);
  assert.deepEqual(await searchNames(owner, { q: '%' }), []);
  await owner.api.patch(`/cards/${card.id}`).send({ fields: { company: 'Glider Works' } });
  assert.deepEqual(
    [await searchNames(owner, { q: 'kite' }), await searchNames(owner, { q: 'glider' })],
    [[], ['Priya Raman']],
  );
});

async function syncDevice(member, device) {
  const { body } = await member.api.post('/sync').send({ versions: device.versions }).expect(200);
  for (const { bookId, version, cards, removedCardIds } of body.changes) {
    device.versions[bookId] = version;
    for (const cardId of removedCardIds) device.cards.delete(`${bookId} ${cardId}`);
    for (const card of cards) device.cards.set(`${bookId} ${card.id}`, card);
  }
  return body;
}

test('after any operations, incremental sync and search agree with the card list', async () => {
  const { book, members } = await createTeam(server);
  const devices = members.map(() => ({ versions: {}, cards: new Map() }));
  const cardIds = [(await createManualCard(members[0])).id];
  const operations = {
    create: async (member) => cardIds.push((await createManualCard(member)).id),
    edit: ({ api }, id) => api.patch(`/cards/${id}`).send({ fields: { title: `Title ${cardIds.length}` } }),
    share: ({ api }, id) => api.patch(`/cards/${id}`).send({ bookId: book.id }),
    unshare: ({ api }, id) => api.patch(`/cards/${id}`).send({ bookId: null }),
    delete: ({ api }, id) => api.delete(`/cards/${id}`),
    restore: ({ api }, id) => api.post(`/cards/${id}/restore`),
    addMemo: ({ api }, cardId) => api.post('/memos').send({ cardId, text: 'memo' }),
  };
  const step = fc.tuple(fc.constantFrom(...Object.keys(operations)), fc.nat(1), fc.nat());
  const describeCards = (cards) =>
    cards.map(({ id, bookId, revision, fields }) => JSON.stringify([id, bookId, revision, fields])).sort();

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 4, maxLength: 12 }), async (steps) => {
      const results = await Promise.all(
        steps.map(([name, memberIndex, cardIndex]) =>
          operations[name](members[memberIndex], cardIds[cardIndex % cardIds.length]),
        ),
      );
      assert.ok(results.every(({ status = 200 }) => status < 500));
      for (const [index, member] of members.entries()) {
        await syncDevice(member, devices[index]);
        const cachedCards = [...devices[index].cards.values()];
        const expected = describeCards(await listAllCards(member));
        assert.deepEqual(describeCards(cachedCards), expected);
        assert.deepEqual(describeCards(await listAllCards(member, { q: 'byron' })), expected);
        for (const { id, memos } of cachedCards)
          assert.deepEqual(memos, (await member.api.get('/memos').query({ cardId: id })).body.items);
        assert.deepEqual((await syncDevice(member, devices[index])).changes, []);
      }
    }),
    { seed: 20270108, numRuns: 15, endOnFailure: true },
  );
});
