import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { createTemporaryDatabase, dropDatabase } from '../../../../dev/database';
import { createFilesystemMediaStore } from '../../src/adapters/filesystemMediaStore';
import { connectDatabase } from '../../src/db/connection';
import { getRawDatabase, listTables } from '../../src/db/introspection';
import { restoreBackup } from '../../src/services/operations/restore';
import { verifyStorage } from '../../src/services/operations/storageVerification';
import { startTestServer } from '../support/testServer';

export const [OLD_KEY, NEW_KEY] = [1, 2].map((id) => ({ id, secret: randomBytes(32) }));

export async function createTemporaryStore() {
  const directory = await mkdtemp(join(tmpdir(), 'deckle-store-'));
  after(() => rm(directory, { recursive: true, force: true }));
  return createFilesystemMediaStore(directory);
}

/** Returns a `BackupContext` on a database with no tables and an empty media store. */
export async function createRestoreTarget({ keyring, backupStore, getNow }) {
  const databaseUrl = await createTemporaryDatabase();
  const { db } = connectDatabase(databaseUrl);
  after(() => db.destroy().then(() => dropDatabase(databaseUrl)));
  return { db, databaseUrl, keyring, backupStore, getNow, mediaStore: await createTemporaryStore() };
}

export async function startRestoredServer(source, backupId) {
  const target = await createRestoreTarget(source);
  await restoreBackup(target, backupId);
  const { keyring, mediaStore, getNow } = target;
  return startTestServer({ database: connectDatabase(target.databaseUrl), keyring, mediaStore, getNow });
}

/** Returns the rows of every table, by table name. */
export async function dumpDatabase({ db }) {
  const dump = {};
  for (const { name, primaryKey } of await listTables(db)) {
    const query = getRawDatabase(db).selectFrom(name).selectAll();
    dump[name] = await primaryKey.reduce((ordered, column) => ordered.orderBy(column), query).execute();
  }
  return dump;
}

export async function listStorageProblems(context) {
  const problems = [];
  await verifyStorage(context, ({ type, location }) => problems.push(`${type} ${location}`));
  return problems.sort();
}

/** Repeats each of `steps` until `operation` has ended, and returns its result. */
export async function runUnderLoad(steps, operation) {
  let isRunning = true;
  const loops = steps.map(async (step) => {
    while (isRunning) await step();
  });
  const [result] = await Promise.all([operation().finally(() => (isRunning = false)), ...loops]).finally(
    () => (isRunning = false),
  );
  return result;
}

/** Returns a step that increments a number in a card, after asserting that the previous write was not lost. */
export function createCounterStep(member, cardId) {
  let count;
  return async () => {
    const { body } = await member.api.get(`/cards/${cardId}`).expect(200);
    assert.equal(body.fields.title, count?.toString());
    count = (count ?? 0) + 1;
    await member.api
      .patch(`/cards/${cardId}`)
      .send({ fields: { title: String(count) } })
      .expect(200);
  };
}
