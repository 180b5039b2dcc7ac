import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '../../../../dev/database';
import { findFreePort, startDevProcess } from '../../../../dev/devProcess';
import logins from '../../../../dev/logins.json';
import { createClient, PASSWORD, waitUntil } from '../support/clients';

async function listSeededCards(server) {
  const { body: session } = await createClient(server).post('/auth/signin').send(logins.members[0]).expect(200);
  return (await createClient(server).get('/cards').auth(session.accessToken, { type: 'bearer' }).expect(200)).body
    .items;
}

test('the dev entry point seeds once, captures mail and keeps its data over a restart', async (t) => {
  const settings = {
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'deckle-media-')),
  };
  let server;
  t.after(async () => {
    await server?.stop();
    await Promise.all([dropDatabase(settings.DATABASE_URL), rm(settings.MEDIA_DIRECTORY, { recursive: true })]);
  });

  server = await startDevProcess(settings);
  const cards = await listSeededCards(server);
  assert.ok(cards.some(({ status }) => status === 'review'));
  const client = createClient(server);
  await client
    .post('/auth/signup')
    .send({ email: 'new@example.com', password: PASSWORD, displayName: 'New' })
    .expect(201);
  const mail = await waitUntil(async () =>
    (await client.get('/dev/mail.json')).body.find(({ to }) => to === 'new@example.com'),
  );
  assert.match(mail.text, /\b\d{6}\b/);

  await server.stop();
  server = await startDevProcess(settings);
  const restartedCards = await listSeededCards(server);
  assert.deepEqual(
    restartedCards.map(({ id }) => id),
    cards.map(({ id }) => id),
  );
  assert.equal((await fetch(restartedCards.find((card) => card.thumbnailUrl).thumbnailUrl)).status, 200);
});

test('with MySQL unreachable, it stops and names the address and the setting', async () => {
  const port = await findFreePort();
  const settings = { DATABASE_URL: `mysql://root:secret@127.0.0.1:${port}/deckle`, MEDIA_DIRECTORY: '' };
  await assert.rejects(
    startDevProcess(settings),
    new RegExp(`code 1: Cannot use MySQL at 127.0.0.1:${port}(?!.*secret).*DATABASE_URL`, 's'),
  );
});
