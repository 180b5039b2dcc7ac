import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCard, scanCard } from '../support/cards';
import { createMember } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { listStorageProblems } from './storageSteps';

const server = await startTestServer();
const { db, mediaStore, metrics } = server.context;
const member = await createMember(server);

async function assertNewProblems(expectedProblems, damageStorage) {
  const previousProblems = await listStorageProblems(server.context);
  await damageStorage();
  assert.deepEqual(await listStorageProblems(server.context), [...previousProblems, ...expectedProblems].sort());
}

async function createCardRow(fields) {
  const { id } = await createManualCard(member, fields);
  return db.selectFrom('cards').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

function updateCardRow({ id }, columns) {
  return db.updateTable('cards').set(columns).where('id', '=', id).execute();
}

test('an object that is altered, swapped or missing is reported and never served', async () => {
  const cards = [];
  for (let index = 0; index < 4; index++) cards.push(await scanCard(server, member));
  assert.deepEqual(await listStorageProblems(server.context), []);
  const [altered, swapped, missing, unlisted] = cards.map((card) => card.frontImagePath);
  const expectedProblems = [
    `undecryptable_object ${altered}`,
    `undecryptable_object ${swapped}`,
    `missing_object ${missing}`,
    `missing_media_row ${unlisted}`,
  ];
  await assertNewProblems(expectedProblems, async () => {
    const bytes = await mediaStore.getObject(altered);
    await mediaStore.putObject(swapped, bytes);
    bytes[100] ^= 1;
    await mediaStore.putObject(altered, bytes);
    await mediaStore.deleteObject(missing);
    await db.deleteFrom('mediaObjects').where('id', '=', unlisted).execute();
  });
  const statuses = await Promise.all(cards.map(async (card) => (await fetch(card.frontImageUrl)).status));
  assert.deepEqual(statuses, [500, 500, 500, 404]);
});

test('a blind index of another value is reported', async () => {
  const row = await createCardRow({ fullName: 'Ann Lee', email: 'ann@acme.example' });
  const { emailIndex } = await createCardRow({ fullName: 'Bob Ray', email: 'bob@acme.example' });
  await assertNewProblems([`wrong_blind_index cards.email_encrypted:${row.id}`], () =>
    updateCardRow(row, { emailIndex }),
  );
});

test('a ciphertext that is altered, or copied to another row, is rejected, counted and reported', async () => {
  const [altered, copied] = [await createCardRow({ fullName: 'Cy Orr' }), await createCardRow({ fullName: 'Di Fox' })];
  const expectedProblems = [altered, copied].map(({ id }) => `undecryptable_value cards.content_encrypted:${id}`);
  await assertNewProblems(expectedProblems, async () => {
    const { contentEncrypted } = altered;
    await updateCardRow(copied, { contentEncrypted });
    contentEncrypted[20] ^= 1;
    await updateCardRow(altered, { contentEncrypted });
  });
  metrics.decryptionFailures.reset();
  for (const { id } of [altered, copied]) await member.api.get(`/cards/${id}`).expect(500);
  assert.equal((await metrics.decryptionFailures.get()).values[0].value, 2);
});
