import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/time';
import { createManualCard, getCard, scanCard } from '../support/cards';
import { createMember, renewAccessToken } from '../support/clients';
import { DEFAULT_LINES } from '../support/fakeOcrEngine';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function patchCard(member, card, body) {
  return member.api.patch(`/cards/${card.id}`).send(body);
}

test('a manual card is ready, with its input normalised', async () => {
  const card = await createManualCard(await createMember(server), {
    fullName: ' 𠮷田\u3000花子 ',
    phone: '０３－５５５０－０１００',
    mobile: '415.555.0134',
    title: '',
  });
  assert.equal(card.status, 'ready');
  assert.deepEqual(card.fields, { fullName: '𠮷田 花子', phone: '03-5550-0100', mobile: '415-555-0134' });
});

test('invalid fields are reported by key', async () => {
  const { api } = await createMember(server);
  const fields = { fullName: 'x'.repeat(501), email: 'nobody', phone: 'call me', website: 'javascript:alert(1)' };
  const { body } = await api.post('/cards').send({ fields }).expect(400);
  assert.deepEqual(Object.keys(body.fieldErrors).sort(), ['email', 'fullName', 'phone', 'website']);
  const unnamed = await api
    .post('/cards')
    .send({ fields: { title: 'Chef' } })
    .expect(400);
  assert.equal(unnamed.body.fieldErrors.fullName, 'Enter a name or a company.');
});

test('an edit changes the source of changed fields only, and null clears a field', async () => {
  const member = await createMember(server);
  const card = await scanCard(server, member);
  const { body } = await patchCard(member, card, {
    fields: { title: 'Director', fullName: card.fields.fullName, website: null },
  }).expect(200);
  assert.deepEqual([body.fieldStates.title.source, body.fieldStates.fullName.source], ['user_edited', 'ocr']);
  assert.equal('website' in body.fields || 'website' in body.fieldStates, false);
  await patchCard(member, card, { fields: { fullName: null, company: null } }).expect(400);
});

test('concurrent edits of different fields both survive, and a replayed edit applies once', async () => {
  const member = await createMember(server);
  const card = await createManualCard(member);
  const edit = { editId: randomUUID(), fields: { title: 'Analyst' } };
  await Promise.all([
    patchCard(member, card, edit).expect(200),
    patchCard(member, card, { fields: { company: 'Kite' } }).expect(200),
  ]);
  assert.deepEqual((await getCard(member, card.id)).fields, { ...card.fields, title: 'Analyst', company: 'Kite' });
  await patchCard(member, card, { fields: { title: 'Director' } });
  assert.equal((await patchCard(member, card, edit).expect(200)).body.fields.title, 'Director');
});

test('memos are added once, edited and deleted, up to 2,000 characters', async () => {
  const member = await createMember(server, { displayName: 'Ada' });
  const { id: cardId } = await createManualCard(member);
  const listMemos = async () => (await member.api.get('/memos').query({ cardId })).body.items;
  const request = { id: randomUUID(), cardId, text: '😀'.repeat(2000) };
  await Promise.all([1, 2].map(() => member.api.post('/memos').send(request).expect(201)));
  for (const text of ['x'.repeat(2001), ' ']) await member.api.post('/memos').send({ cardId, text }).expect(400);
  await member.api.patch(`/memos/${request.id}`).send({ text: 'one\r\ntwo' }).expect(200);
  assert.deepEqual(
    (await listMemos()).map(({ text, authorName }) => [text, authorName]),
    [['one\ntwo', 'Ada']],
  );
  await member.api.delete(`/memos/${request.id}`).expect(204);
  assert.deepEqual(await listMemos(), []);
});

test('a second scan of a person offers a merge that keeps memos, both images and replaced values', async () => {
  const member = await createMember(server);
  const original = await scanCard(server, member);
  server.engine.lines = DEFAULT_LINES.with(2, 'Sales Director');
  const duplicate = await scanCard(server, member);
  server.engine.lines = DEFAULT_LINES;
  assert.deepEqual([original.duplicateOfId, duplicate.duplicateOfId], [null, original.id]);
  await patchCard(member, duplicate, { confirmedFields: ['title'] }).expect(200);
  for (const { id } of [original, duplicate]) await member.api.post('/memos').send({ cardId: id, text: id });

  const { body: merged } = await member.api
    .post(`/cards/${duplicate.id}/merge`)
    .send({ targetId: original.id })
    .expect(200);
  await server.runJobs();
  assert.equal(merged.fields.title, 'Sales Director');
  assert.deepEqual(
    merged.history.map(({ fieldKey, value }) => [fieldKey, value]),
    [['title', 'Sales Manager']],
  );
  assert.equal((await member.api.get('/memos').query({ cardId: original.id })).body.items.length, 2);
  const paths = [merged.frontRectifiedPath, ...merged.mergedImagePaths];
  assert.deepEqual(paths, [duplicate.frontRectifiedPath, original.frontRectifiedPath]);
  const { body } = await member.api.post('/media/urls').send({ paths });
  for (const url of Object.values(body.urls)) assert.equal((await fetch(url)).status, 200);
  await member.api.get(`/cards/${duplicate.id}`).expect(404);
});

test('a deleted card can be restored for 30 days, and is then purged with its images and memos', async () => {
  const member = await createMember(server);
  const card = await scanCard(server, member);
  const listIds = async (path) => (await member.api.get(path).expect(200)).body.items.map(({ id }) => id);
  await member.api.post('/memos').send({ cardId: card.id, text: 'memo' });
  await member.api.delete(`/cards/${card.id}`).expect(204);
  await member.api.get(`/cards/${card.id}`).expect(404);
  assert.equal((await fetch(card.frontImageUrl)).status, 404);
  assert.deepEqual([await listIds('/cards'), await listIds('/trash')], [[], [card.id]]);

  server.advanceClock(29 * DAY_MS);
  await server.runJobs();
  await renewAccessToken(member);
  const { body: restored } = await member.api.post(`/cards/${card.id}/restore`).expect(200);
  assert.equal((await fetch(restored.frontImageUrl)).status, 200);

  await member.api.delete(`/cards/${card.id}`).expect(204);
  server.advanceClock(30 * DAY_MS);
  await server.runJobs();
  await renewAccessToken(member);
  await member.api.post(`/cards/${card.id}/restore`).expect(404);
  assert.deepEqual(
    await server.context.db.selectFrom('memos').select('id').where('cardId', '=', card.id).execute(),
    [],
  );
  const storedPaths = await readdir(server.mediaDirectory);
  for (const path of [card.frontImagePath, card.frontRectifiedPath, card.thumbnailPath])
    assert.ok(!storedPaths.includes(path));
});
