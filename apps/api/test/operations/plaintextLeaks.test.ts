import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listTables } from '../../src/db/introspection';
import { findEncryptedColumns } from '../../src/models/encryptedValues';
import { normalizePhoto } from '../../src/pipeline/image/normalizePhoto';
import { createBackup } from '../../src/services/operations/backup';
import { collectStateMetrics } from '../../src/services/operations/stateMetrics';
import { readAccountView } from './accountView';
import { assertNoLeakInStore, findLeaks } from './leakDetection';
import { runSentinelScenario } from './sentinelScenario';
import { createTemporaryStore, dumpDatabase } from './storageSteps';

const { server, owner, photo, secrets, paths } = await runSentinelScenario();
const { context } = server;
const view = await readAccountView(server, owner, paths);

test('the detector finds a sentinel in responses, in any encoding, and finds an image', async () => {
  assert.ok(findLeaks(JSON.stringify(view), secrets).includes('センチネル'));
  for (const text of ['Sentinel', 'a Sentinel', 'an sentinel', 'the sentinel!']) {
    for (const encoding of ['base64', 'hex'])
      assert.deepEqual(findLeaks(Buffer.from(text).toString(encoding), secrets), ['sentinel']);
  }
  assert.equal(findLeaks(await normalizePhoto(photo), []).length, 1);
});

test('every table has a row, and none holds a sentinel', async () => {
  for (const [table, rows] of Object.entries(await dumpDatabase(context))) {
    assert.ok(rows.length > 0, `${table} has no row. Use its feature in sentinelScenario.ts.`);
    for (const [column, value] of rows.flatMap(Object.entries)) {
      assert.deepEqual(
        findLeaks(Buffer.isBuffer(value) ? value : JSON.stringify(value), secrets),
        [],
        `${table}.${column}`,
      );
    }
  }
});

test('every table follows the conventions that rotation and backup rely on', async () => {
  for (const table of await listTables(context.db)) {
    const columns = findEncryptedColumns(table);
    assert.notDeepEqual(table.primaryKey, [], table.name);
    if (columns.length > 0) assert.deepEqual(table.primaryKey, ['id'], table.name);
    const indexColumns = columns.flatMap(({ indexColumn }) => indexColumn ?? []);
    assert.deepEqual(
      table.columns.filter((name) => name.endsWith('_index')),
      indexColumns,
      table.name,
    );
  }
});

test('the media store and a backup hold no sentinel and no readable file', async () => {
  const backupStore = await createTemporaryStore();
  await createBackup({ ...context, backupStore }, 30);
  for (const store of [context.mediaStore, backupStore]) await assertNoLeakInStore(store, secrets);
});

test('logs and metrics hold no sentinel, even when an error quotes one', async ({ mock }) => {
  mock.method(context.mailer, 'sendMail', ({ to }) =>
    Promise.reject(Object.assign(new Error(`Rejected ${to}`), { to })),
  );
  await server.runJobs();
  const logs = server.logLines.join('');
  const metrics = (await context.metrics.registry.metrics()) + (await (await collectStateMetrics(context)).metrics());
  assert.match(logs, /Job failed/);
  assert.match(metrics, /route="\/c\/:slug"/);
  assert.match(metrics, /^deckle_unfinished_cards\{status="review"\} 1$/m);
  assert.deepEqual(findLeaks(logs + metrics, secrets), []);
});
