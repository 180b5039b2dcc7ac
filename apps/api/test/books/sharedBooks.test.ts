import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCard, getCard, scanCard } from '../support/cards';
import { createMember, createTeam } from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function listMemoTexts(member, cardId) {
  return (await member.api.get('/memos').query({ cardId }).expect(200)).body.items.map(({ text }) => text);
}

async function transferCard(member, card, request) {
  return (
    await member.api
      .post('/cards/transfer')
      .send({ cardIds: [card.id], ...request })
      .expect(200)
  ).body.items[0];
}

test('members with one verified domain join one organisation', async () => {
  const members = [
    await createMember(server, { domain: 'one.example', displayName: 'Zoë' }),
    await createMember(server, { domain: 'one.example' }),
  ];
  const [first, second] = await Promise.all(
    members.map(({ api }) => api.post('/organisation').send({ name: 'One' }).expect(200)),
  );
  assert.deepEqual(first.body, second.body);
  const { body } = await members[1].api.get('/organisation/members').query({ q: 'zoe' }).expect(200);
  assert.deepEqual(body.items, [{ userId: members[0].id, displayName: 'Zoë', email: members[0].email }]);
  const unverified = await createMember(server, { domain: 'one.example', isVerified: false });
  await unverified.api.post('/organisation').send({ name: 'One' }).expect(403);
  await unverified.api.post('/books').send({ name: 'Sales' }).expect(403);
});

test('only the admin manages a book, and only colleagues can be added', async () => {
  const { book, members } = await createTeam(server);
  const [admin, member] = members;
  const outsider = (await createTeam(server, 1)).members[0];
  await admin.api.post(`/books/${book.id}/members`).send({ userId: outsider.id }).expect(400);
  await admin.api.post(`/books/${admin.id}/members`).send({ userId: member.id }).expect(403);
  await member.api.patch(`/books/${book.id}`).send({ name: 'Mine' }).expect(403);
  await member.api.delete(`/books/${book.id}/members/${admin.id}`).expect(403);
  await member.api.delete(`/books/${book.id}`).expect(403);
  await admin.api
    .patch(`/books/${book.id}`)
    .send({ name: 'x'.repeat(61) })
    .expect(400);
  await admin.api.patch(`/books/${book.id}`).send({ name: 'Partners' }).expect(200);
  assert.deepEqual((await member.api.get('/books')).body.items, [{ ...book, name: 'Partners', memberCount: 2 }]);
});

test("removal ends access on the next request, also to the member's own cards, which stay", async () => {
  const { book, members } = await createTeam(server);
  const [admin, member] = members;
  const card = await scanCard(server, member, { bookId: book.id });
  assert.equal((await member.api.get('/cards').query({ q: 'kite' })).body.items.length, 1);
  await admin.api.delete(`/books/${book.id}/members/${member.id}`).expect(204);

  await member.api.get(`/cards/${card.id}`).expect(404);
  await member.api
    .post('/cards')
    .send({ id: card.id, imageSides: ['front'] })
    .expect(404);
  await member.api.get('/cards').query({ bookId: book.id }).expect(403);
  assert.deepEqual((await member.api.get('/cards').query({ q: 'kite' })).body.items, []);
  assert.deepEqual((await member.api.post('/sync')).body, { books: [], changes: [], hasMore: false });
  assert.equal((await fetch(card.frontImageUrl)).status, 404);
  assert.equal((await getCard(admin, card.id)).ownerId, member.id);
});

test("memos go along with a moved card only when asked, and otherwise stay the mover's", async () => {
  const { book, members } = await createTeam(server);
  const [owner, colleague] = members;
  for (const includeMemos of [false, true]) {
    const card = await createManualCard(owner);
    const { body: memo } = await owner.api.post('/memos').send({ cardId: card.id, text: 'note' });
    await transferCard(owner, card, { bookId: book.id, mode: 'move', includeMemos });
    assert.deepEqual(await listMemoTexts(owner, card.id), ['note']);
    assert.deepEqual(await listMemoTexts(colleague, card.id), includeMemos ? ['note'] : []);
    await colleague.api
      .patch(`/memos/${memo.id}`)
      .send({ text: 'changed' })
      .expect(includeMemos ? 403 : 404);
  }
});

test('a copy has images of its own, and memos only when asked', async () => {
  const { book, members } = await createTeam(server);
  const [owner, colleague] = members;
  const card = await scanCard(server, owner);
  await owner.api.post('/memos').send({ cardId: card.id, text: 'note' });
  const plainCopy = await transferCard(owner, card, { bookId: book.id, mode: 'copy' });
  const fullCopy = await transferCard(owner, card, { bookId: book.id, mode: 'copy', includeMemos: true });
  await owner.api.delete(`/cards/${card.id}`).expect(204);
  const { fields, frontImageUrl, fieldStates, frontRectifiedPath } = await getCard(colleague, plainCopy.id);
  assert.deepEqual(fields, card.fields);
  assert.equal(fieldStates.email.region.imagePath, frontRectifiedPath);
  assert.equal((await fetch(frontImageUrl)).status, 200);
  assert.deepEqual(
    [await listMemoTexts(colleague, plainCopy.id), await listMemoTexts(colleague, fullCopy.id)],
    [[], ['note']],
  );
});

test('any member edits a card, but only its contributor or the admin removes it, all or none', async () => {
  const { book, members } = await createTeam(server, 3);
  const [admin, contributor, other] = members;
  const card = await createManualCard(contributor, undefined, book.id);
  const ownCard = await createManualCard(other, undefined, book.id);
  await other.api
    .patch(`/cards/${card.id}`)
    .send({ fields: { title: 'Countess' } })
    .expect(200);
  await other.api.delete(`/cards/${card.id}`).expect(403);
  await other.api
    .post('/cards/transfer')
    .send({ cardIds: [ownCard.id, card.id], bookId: 'personal', mode: 'move' })
    .expect(403);
  assert.equal((await getCard(other, ownCard.id)).bookId, book.id);
  const moved = await transferCard(admin, card, { bookId: 'personal', mode: 'move' });
  assert.deepEqual([moved.bookId, moved.ownerId], [null, admin.id]);
  await contributor.api.get(`/cards/${card.id}`).expect(404);
});

test('deleting a book returns each card to its contributor if still a member, otherwise to the admin', async () => {
  const { book, members } = await createTeam(server, 3);
  const [admin, member, formerMember] = members;
  const memberCard = await createManualCard(member, undefined, book.id);
  const formerMemberCard = await createManualCard(formerMember, undefined, book.id);
  await formerMember.api.delete(`/books/${book.id}/members/${formerMember.id}`).expect(204);
  await admin.api.delete(`/books/${book.id}`).expect(204);
  const listSyncedIds = async ({ api }) =>
    (await api.post('/sync')).body.changes.flatMap(({ cards }) => cards.map(({ id }) => id));
  assert.deepEqual(await Promise.all(members.map(listSyncedIds)), [[formerMemberCard.id], [memberCard.id], []]);
});

test('the longest-standing member succeeds the admin, and the last to leave receives the cards', async () => {
  const { book, members } = await createTeam(server, 3);
  const [admin, second, third] = members;
  const card = await createManualCard(admin, undefined, book.id);
  await admin.api.delete('/organisation').expect(204);
  assert.equal((await third.api.get(`/books/${book.id}`)).body.adminId, second.id);
  for (const { api, id } of [second, third]) await api.delete(`/books/${book.id}/members/${id}`).expect(204);
  assert.equal((await getCard(third, card.id)).bookId, null);
});
