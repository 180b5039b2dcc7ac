import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/time';
import { stageMedia } from '../../src/services/media';
import { ORPHAN_GRACE_MS } from '../../src/services/operations/orphanedMedia';
import { scanCard } from '../support/cards';
import { createMember } from '../support/clients';
import { defineMediaStoreTests, listPaths } from '../support/mediaStoreContract';
import { startTestServer } from '../support/testServer';
import { createTemporaryStore } from './storageSteps';

defineMediaStoreTests(createTemporaryStore);

test('staged and orphaned objects expire; foreign ones and those older than the database stay', async () => {
  const server = await startTestServer();
  const { mediaStore } = server.context;
  const card = await scanCard(server, await createMember(server));
  const [orphanPath, olderPath] = [randomUUID(), randomUUID()];
  for (const path of [orphanPath, olderPath, 'notes.txt']) await mediaStore.putObject(path, Buffer.from('bytes'));
  await utimes(join(server.mediaDirectory, olderPath), 1, 1);
  const expectedPaths = await listPaths(mediaStore);
  await stageMedia(server.context, Buffer.from('bytes'), {
    kind: 'crop',
    resourceId: card.id,
    contentType: 'image/png',
  });

  server.advanceClock(ORPHAN_GRACE_MS - DAY_MS);
  await server.runJobs();
  assert.deepEqual(await listPaths(mediaStore), expectedPaths);
  server.advanceClock(2 * DAY_MS);
  await server.runJobs();
  assert.deepEqual(
    await listPaths(mediaStore),
    expectedPaths.filter((path) => path !== orphanPath),
  );
});
