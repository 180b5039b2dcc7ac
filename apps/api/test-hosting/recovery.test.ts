import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { KEY_HEARTBEAT_TIMEOUT_MS } from '../src/services/operations/keyRegistry';
import { readAccountView, signInMember } from '../test/operations/accountView';
import { assertNoLeakInStore } from '../test/operations/leakDetection';
import { runMemberScenario } from '../test/operations/sentinelScenario';
import { createCounterStep, runUnderLoad } from '../test/operations/storageSteps';
import { createManualCard, scanCard } from '../test/support/cards';
import { createMember, waitUntil } from '../test/support/clients';
import { startDeployment } from './support/deployment';
import { createSmallPhoto } from './support/scans';

const deployment = await startDeployment();
const { apis, workers, mysql, environment, runAdmin } = deployment;
const photo = await createSmallPhoto('english-desk');
const { owner, paths, secrets } = await runMemberScenario(deployment, photo);
await waitUntil(async () => (await mysql.queryAsRoot('SELECT id FROM deckle.jobs WHERE id <> type')).length === 0);
const expectedView = await readAccountView(deployment, owner, paths);
const writer = await createMember(deployment);
const incrementCounter = createCounterStep(writer, (await createManualCard(writer)).id);
const LOAD_STEPS = [
  () => Promise.all([incrementCounter(), setTimeout(100)]),
  // The pause keeps the writer under the scan limit.
  () => Promise.all([scanCard(deployment, writer, { photo }), setTimeout(3000)]),
];
const oldKey = environment.ENCRYPTION_KEYS;
const newKey = (await runAdmin(['generate-key', '2'])).stdout.trim();
const backupIds = [];

async function createBackup() {
  backupIds.push(/^Created (\S+):/.exec((await runAdmin(['backup'])).stdout)[1]);
}

async function rollOutKeys(keys) {
  environment.ENCRYPTION_KEYS = keys.join();
  for (const index of [0, 1]) {
    await Promise.all(
      [apis[index], workers[index]].map((replica) => replica.program.stop().then(() => replica.start())),
    );
  }
}

async function destroyStorage() {
  await Promise.all(deployment.listReplicas().map(({ program }) => program.stop('SIGKILL')));
  await mysql.queryAsRoot('DROP DATABASE deckle; DROP USER deckle_owner, deckle_app');
  await mysql.createAccounts();
  Object.assign(environment, (await deployment.s3.createBucket()).environment, { DATABASE_URL: mysql.runtimeUrl });
}

async function assertAllDataReadable() {
  assert.match((await runAdmin(['verify-storage'])).stdout, /^Checked [1-9]\d* rows and [1-9]\d* objects. Problems: 0/);
  assert.deepEqual(await readAccountView(deployment, owner, paths), expectedView);
}

async function restoreAndCompare(backupId) {
  await runAdmin(['restore', backupId], { DATABASE_URL: mysql.ownerUrl });
  await Promise.all(deployment.listReplicas().map((replica) => replica.start()));
  await deployment.waitForReadiness();
  await assertAllDataReadable();
}

test('a backup under load holds no plaintext', async () => {
  await runUnderLoad(LOAD_STEPS, createBackup);
  await assertNoLeakInStore(deployment.backups.store, secrets);
});

test('keys rotate under load with no failed request, and everything reads without the old key', async () => {
  await runUnderLoad(LOAD_STEPS, async () => {
    await rollOutKeys([oldKey, newKey]);
    const earlyRun = await runAdmin(['rotate-keys'], { ENCRYPTION_KEYS: `${newKey},${oldKey}`, expectedCodes: [2] });
    assert.match(earlyRun.stdout, /Key 1 is still needed: a process/);
    await rollOutKeys([newKey, oldKey]);
    writer.api = await signInMember(deployment, writer);
    await runAdmin(['rotate-keys'], { expectedCodes: [0, 2] });
    await setTimeout(KEY_HEARTBEAT_TIMEOUT_MS);
    const { stdout } = await runAdmin(['rotate-keys']);
    assert.ok(stdout.includes(`Key 1 is needed only to restore these backups: ${backupIds[0]}.`), stdout);
    await rollOutKeys([newKey]);
    await assertAllDataReadable();
    await createBackup();
  });
  assert.match((await runAdmin(['list-backups'])).stdout, /^.*cannot open it\n.*needs key 2\n$/);
});

test('after the database and the bucket are destroyed, the latest backup restores them', async () => {
  await destroyStorage();
  await restoreAndCompare('latest');
});

test('a backup from before the rotation restores only with the old key', async () => {
  await destroyStorage();
  const refusal = await runAdmin(['restore', backupIds[0]], { DATABASE_URL: mysql.ownerUrl, expectedCodes: [1] });
  assert.match(refusal.output, /^ENCRYPTION_KEYS: /m);
  environment.ENCRYPTION_KEYS = `${newKey},${oldKey}`;
  await restoreAndCompare(backupIds[0]);
  await deployment.backups.store.deleteObject(`manifests/${backupIds[0]}`);
  await waitUntil(async () =>
    (await runAdmin(['rotate-keys'], { expectedCodes: [0, 2] })).stdout.includes('Key 1 can be destroyed'),
  );
});
