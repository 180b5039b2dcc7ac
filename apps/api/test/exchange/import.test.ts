import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, MAX_MEMO_LENGTH } from '@deckle/shared';
import { createMember, createTeam } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { importFile } from './steps';

const server = await startTestServer();
const readSample = (name) => readFileSync(new URL(`../formats/samples/${name}`, import.meta.url));
const listCards = async ({ api }, query = {}) => (await api.get('/cards').query({ limit: 1000, ...query })).body.items;

async function countImported(member, content, parts) {
  const { body } = await importFile(member, content, parts).expect(200);
  return [body.importedCount, body.duplicateCount];
}

for (const { file, encoding = 'utf-8', cards, errorRows = [] } of JSON.parse(readSample('expected.json'))) {
  test(`${file} imports once, with the expected fields`, async () => {
    const member = await createMember(server);
    const { body } = await importFile(member, readSample(file), { encoding }).expect(200);
    assert.deepEqual(
      body.errors.map(({ row }) => row),
      errorRows,
    );
    assert.deepEqual(await countImported(member, readSample(file), { encoding }), [0, cards.length]);
    assert.deepEqual(
      (await listCards(member)).map(({ fields }) => fields),
      cards,
    );
  });
}

test('a row is a duplicate only if it adds nothing', async () => {
  const member = await createMember(server);
  const text = 'Name,Title,Notes\nAnn,Buyer,Expo\nAnn,Buyer,Expo\nAnn,Buyer,\nAnn,buyer,\nAnn,,\nAnn,Buyer,Lunch';
  assert.deepEqual(await countImported(member, text), [4, 2]);
  assert.deepEqual(await countImported(member, text), [0, 6]);
});

test('concurrent imports of one file into a shared book add each card once', async () => {
  const { book, members } = await createTeam(server);
  const text = ['Name', ...Array.from({ length: 600 }, (_, index) => `Person ${index}`)].join('\n');
  await Promise.all(members.map((member) => countImported(member, text, { bookId: book.id })));
  assert.equal((await listCards(members[0], { bookId: book.id })).length, 600);
  await importFile(await createMember(server), text, { bookId: book.id }).expect(403);
});

test("a row stays a duplicate after a linked member's profile overwrote its card", async () => {
  const [member, linkedMember] = [await createMember(server), await createMember(server)];
  const fields = { fullName: 'Ann Lee', title: 'Director', company: 'Kite Labs', email: linkedMember.email };
  await linkedMember.api.put('/profile-card').send({ fields, allowLinking: true }).expect(200);
  const text = `Name,Title,E-mail\nAnn Lee,Buyer,${linkedMember.email}`;
  assert.deepEqual(await countImported(member, text), [1, 0]);
  assert.deepEqual((await listCards(member))[0].fields, fields);
  assert.deepEqual(await countImported(member, text), [0, 1]);
});

test('a long note becomes several memos', async () => {
  const member = await createMember(server);
  const paragraphs = ['Met at the expo.', '𠮷'.repeat(MAX_MEMO_LENGTH + 1)];
  const text = `Name,Notes\nAnn,"${paragraphs.join('\n\n')}"`;
  await countImported(member, text);
  const { body } = await member.api.get('/memos').query({ cardId: (await listCards(member))[0].id });
  assert.deepEqual(body.items.map((memo) => memo.text).reverse(), [paragraphs[0], '𠮷'.repeat(MAX_MEMO_LENGTH), '𠮷']);
  assert.deepEqual(await countImported(member, text), [0, 1]);
});

test('a refused file names the cause and adds no card', async () => {
  const member = await createMember(server);
  const { body } = await importFile(member, readSample('japanese-shift-jis.csv')).expect(400);
  assert.match(body.message, /encoding is not UTF-8/);
  await importFile(member, Buffer.alloc(MAX_IMPORT_BYTES + 1, 'Name\n')).expect(413);
  await importFile(member, `Name\n${'Ann\n'.repeat(MAX_IMPORT_ROWS + 1)}`).expect(413);
  assert.deepEqual(await listCards(member), []);
});
