import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createKeyring } from '../../src/adapters/keyring';
import { DAY_MS } from '../../src/lib/time';
import { createBackup } from '../../src/services/operations/backup';
import { listBackups } from '../../src/services/operations/backupArchive';
import { restoreBackup } from '../../src/services/operations/restore';
import { importFile } from '../exchange/steps';
import { scanCard } from '../support/cards';
import { createMember, PASSWORD } from '../support/clients';
import { listPaths } from '../support/mediaStoreContract';
import { startTestServer } from '../support/testServer';
import { readAccountView } from './accountView';
import { runSentinelScenario } from './sentinelScenario';
import {
  createRestoreTarget,
  createTemporaryStore,
  dumpDatabase,
  listStorageProblems,
  NEW_KEY,
  OLD_KEY,
  startRestoredServer,
} from './storageSteps';

const RETENTION_DAYS = 30;

async function startServerWithCard() {
  const server = await startTestServer({ keyring: createKeyring([OLD_KEY]) });
  const member = await createMember(server);
  await scanCard(server, member);
  return { server, member, context: { ...server.context, backupStore: await createTemporaryStore() } };
}

async function deleteAccount(server, member) {
  await member.api.delete('/account').send({ password: PASSWORD }).expect(204);
  await server.runJobs();
}

test('a restore has every row and object as they were when the backup began, whatever changed during it', async ({
  mock,
}) => {
  const { server, owner, colleague, paths } = await runSentinelScenario({ keyring: createKeyring([OLD_KEY]) });
  const context = { ...server.context, backupStore: await createTemporaryStore() };
  const names = Array.from({ length: 1100 }, (_, index) => `Company ${index}`);
  await importFile(colleague, ['Company', ...names].join('\n')).expect(200);
  const expectedView = await readAccountView(server, owner, paths);
  const expectedDump = await dumpDatabase(context);
  const { putObject } = context.backupStore;
  mock.method(context.backupStore, 'putObject').mock.mockImplementationOnce(async (...args) => {
    await assert.rejects(createBackup(context, RETENTION_DAYS), /A backup is running/);
    await deleteAccount(server, owner);
    await scanCard(server, colleague);
    await putObject(...args);
  });
  const { manifest, missingCount } = await createBackup(context, RETENTION_DAYS);
  assert.equal(missingCount, 0);

  // The backup predates a rotation, so its key is no longer the active one.
  const restored = await startRestoredServer({ ...context, keyring: createKeyring([NEW_KEY, OLD_KEY]) }, manifest.id);
  const dump = await dumpDatabase(restored.context);
  assert.equal(dump.audit_events.pop().action, 'backup.restored');
  assert.deepEqual(dump, expectedDump);
  assert.deepEqual(await listStorageProblems(restored.context), []);
  assert.deepEqual(await readAccountView(restored, owner, paths), expectedView);
});

test('a restore refuses a database with rows and a damaged backup, and can then be run again', async () => {
  const { context } = await startServerWithCard();
  const { id } = (await createBackup(context, RETENTION_DAYS)).manifest;
  await assert.rejects(restoreBackup(context, id), /DATABASE_URL: the database is not empty/);

  const target = await createRestoreTarget(context);
  const path = `chunks/${id}/users/0`;
  const chunk = await context.backupStore.getObject(path);
  await context.backupStore.putObject(path, await context.backupStore.getObject(`chunks/${id}/cards/0`));
  await assert.rejects(restoreBackup(target, id), { name: 'DecryptionError' });
  await context.backupStore.deleteObject(path);
  await assert.rejects(restoreBackup(target, id), /has no object at chunks/);
  assert.deepEqual(Object.values(await dumpDatabase(target)).flat(), []);

  await context.backupStore.putObject(path, chunk);
  await restoreBackup(target, id);
  assert.equal((await dumpDatabase(target)).cards.length, 1);
});

test('backups share media, and deleted data leaves the backup store with the last backup that holds it', async () => {
  const { server, member, context } = await startServerWithCard();
  const { backupStore, mediaStore } = context;
  await scanCard(server, await createMember(server));
  const objectCount = (await listPaths(mediaStore)).length;
  assert.equal((await createBackup(context, RETENTION_DAYS)).copiedCount, objectCount);
  await deleteAccount(server, member);
  await backupStore.putObject('chunks/interrupted/users/0', Buffer.from('chunk'));

  server.advanceClock(20 * DAY_MS);
  const second = await createBackup(context, RETENTION_DAYS);
  assert.equal(second.copiedCount, 0);
  assert.equal((await listPaths(backupStore, 'media/')).length, objectCount);

  server.advanceClock(20 * DAY_MS);
  const expectedIds = [second.manifest.id, (await createBackup(context, RETENTION_DAYS)).manifest.id];
  assert.deepEqual(
    (await listBackups(context)).map(({ id }) => id),
    expectedIds,
  );
  assert.deepEqual(
    [...new Set((await listPaths(backupStore, 'chunks/')).map((path) => path.split('/')[1]))],
    expectedIds,
  );
  const remainingPaths = await listPaths(mediaStore);
  assert.equal(remainingPaths.length, objectCount / 2);
  assert.deepEqual(
    await listPaths(backupStore, 'media/'),
    remainingPaths.map((path) => `media/${path}`),
  );
});

test('a lost object is counted, and does not prevent the backup', async () => {
  const { context } = await startServerWithCard();
  await context.mediaStore.deleteObject((await listPaths(context.mediaStore))[0]);
  assert.equal((await createBackup(context, RETENTION_DAYS)).missingCount, 1);
  assert.equal((await listBackups(context)).length, 1);
});
