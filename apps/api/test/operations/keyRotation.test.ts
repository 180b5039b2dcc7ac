import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createKeyring } from '../../src/adapters/keyring';
import { runTransaction } from '../../src/db/store';
import { findCard } from '../../src/models/cards';
import { insertOrganisation } from '../../src/models/organisations';
import {
  KEY_HEARTBEAT_TIMEOUT_MS,
  registerActiveKey,
  requireRegisteredKeys,
} from '../../src/services/operations/keyRegistry';
import { rotateKeys } from '../../src/services/operations/keyRotation';
import { importFile } from '../exchange/steps';
import { createManualCard } from '../support/cards';
import { createMember, waitUntil } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { readAccountView } from './accountView';
import { runSentinelScenario } from './sentinelScenario';
import { createCounterStep, listStorageProblems, NEW_KEY, OLD_KEY, runUnderLoad } from './storageSteps';

/** Has the effect of restarting the server with other keys. */
function replaceKeys({ context }, keys) {
  Object.assign(context.keyring, createKeyring(keys));
}

async function countStaleValues({ context }) {
  return (await rotateKeys(context)).oldKeys[0].valueCount;
}

test('a rotation under load loses no write, and everything reads with the new key alone', async () => {
  const { server, owner, paths } = await runSentinelScenario({ keyring: createKeyring([OLD_KEY]) });
  const expectedView = await readAccountView(server, owner, paths);
  const writer = await createMember(server);
  const steps = [];
  for (let index = 0; index < 6; index++) steps.push(createCounterStep(writer, (await createManualCard(writer)).id));
  await runUnderLoad(steps, async () => {
    // The server still writes with the old key, so each pass rewrites the rows that it is changing.
    replaceKeys(server, [OLD_KEY, NEW_KEY]);
    const context = { ...server.context, keyring: createKeyring([NEW_KEY, OLD_KEY]) };
    for (let passCount = 0; passCount < 10; passCount++) await rotateKeys(context);
    replaceKeys(server, [NEW_KEY, OLD_KEY]);
  });
  await waitUntil(async () => (await countStaleValues(server)) === 0);
  for (const step of steps) await step();
  replaceKeys(server, [NEW_KEY]);
  assert.deepEqual(await listStorageProblems(server.context), []);
  assert.deepEqual(await readAccountView(server, owner, paths), expectedView);
});

test('a key is retired only after the last process that writes with it has stopped', async () => {
  let time = Date.now();
  const server = await startTestServer({ keyring: createKeyring([OLD_KEY]), getNow: () => new Date(time) });
  const contextWithoutOldKey = { ...server.context, keyring: createKeyring([NEW_KEY]) };
  await registerActiveKey(server.context);
  replaceKeys(server, [NEW_KEY, OLD_KEY]);
  assert.deepEqual((await rotateKeys(server.context)).oldKeys, [{ keyId: 1, valueCount: 0, hasWriter: true }]);
  await assert.rejects(requireRegisteredKeys(contextWithoutOldKey), /ENCRYPTION_KEYS: key 1 is missing/);
  time += KEY_HEARTBEAT_TIMEOUT_MS;
  assert.deepEqual((await rotateKeys(server.context)).oldKeys, [{ keyId: 1, valueCount: 0, hasWriter: false }]);
  await requireRegisteredKeys(contextWithoutOldKey);
});

test('a rotation resumes after an interruption, and reports the rows that it cannot rewrite', async ({ mock }) => {
  const server = await startTestServer({ keyring: createKeyring([OLD_KEY]) });
  const { context } = server;
  const member = await createMember(server);
  const names = Array.from({ length: 450 }, (_, index) => `Company ${index}`);
  await importFile(member, ['Company', ...names].join('\n')).expect(200);
  const [lockedCard, damagedCard] = [await createManualCard(member), await createManualCard(member)];
  await context.db
    .updateTable('cards')
    .set({ contentEncrypted: context.keyring.encrypt(Buffer.from('{}'), 'other') })
    .where('id', '=', damagedCard.id)
    .execute();
  const organisation = { name: 'Acme', emailDomain: 'acme.example' };
  await insertOrganisation(context, { ...organisation, id: randomUUID() });
  await insertOrganisation(context, { name: 'Other', emailDomain: 'other.example', id: randomUUID() });
  replaceKeys(server, [NEW_KEY, OLD_KEY]);
  await insertOrganisation(context, { ...organisation, id: randomUUID() });

  mock.method(context.keyring, 'encrypt').mock.mockImplementationOnce(() => assert.fail('Interrupted'), 300);
  await assert.rejects(rotateKeys(context), /Interrupted/);
  await runTransaction(context, async (transaction) => {
    await findCard(transaction, lockedCard.id, { forUpdate: true });
    assert.ok((await countStaleValues(server)) > 2);
  });
  // The damaged card and the duplicate domain remain.
  assert.equal(await countStaleValues(server), 2);
  assert.equal((await rotateKeys(context)).rotatedCount, 0);
});
