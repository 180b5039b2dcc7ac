import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { createFilesystemMediaStore } from '../../src/adapters/filesystemMediaStore';
import { MIGRATIONS } from '../../src/db/migrations';
import { addMilliseconds, MINUTE_MS } from '../../src/lib/time';
import { createClient, generateTotpCode } from '../support/clients';
import { readAccountView } from './accountView';
import { FIXTURE_KEYRING, RELEASE_FIXTURE_DIRECTORY } from './releaseFixture';
import { listStorageProblems, startRestoredServer } from './storageSteps';

/** A later release may add properties, but must keep every value. */
function assertSuperset(actual, expected, location) {
  if (typeof expected !== 'object' || expected === null)
    return assert.equal(actual, expected, `${location} has changed`);
  if (Array.isArray(expected)) assert.equal(actual?.length, expected.length, `${location} has another length`);
  for (const [key, value] of Object.entries(expected)) assertSuperset(actual?.[key], value, `${location}.${key}`);
}

for (const version of readdirSync(RELEASE_FIXTURE_DIRECTORY)) {
  test(`the database and media of release ${version} restore, migrate and open whole`, async () => {
    const directory = join(RELEASE_FIXTURE_DIRECTORY, version);
    const expected = JSON.parse(readFileSync(join(directory, 'expected.json'), 'utf8'));
    assertSuperset(MIGRATIONS, expected.migrations, 'MIGRATIONS');
    const backupStore = await createFilesystemMediaStore(join(directory, 'backup'));
    const getNow = () => addMilliseconds(new Date(expected.createdAt), MINUTE_MS);
    const server = await startRestoredServer({ keyring: FIXTURE_KEYRING, backupStore, getNow }, expected.backupId);

    assert.deepEqual(await listStorageProblems(server.context), []);
    assertSuperset(await readAccountView(server, expected.owner, expected.paths), expected.view, 'view');
    await createClient(server).post('/auth/refresh').send(expected.owner).expect(200);
    const operatorApi = createClient(server);
    const totpCode = generateTotpCode(server, expected.operator);
    await operatorApi
      .post('/ops/auth/signin')
      .send({ ...expected.operator, totpCode })
      .expect(200);
    const { body: task } = await operatorApi.get('/ops/tasks/next').expect(200);
    await operatorApi.get(new URL(task.cropUrl).pathname).expect(200);
    await server.runJobs();
    assert.ok(server.mails.some(({ to }) => to.startsWith('queued@')));
    assert.doesNotMatch(server.logLines.join(''), /"level":50/);
  });
}
