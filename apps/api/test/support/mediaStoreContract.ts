import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { forEachConcurrently } from '../../src/lib/asyncIterables';

export async function listPaths(store, prefix) {
  const paths = [];
  for await (const { path } of store.listObjects(prefix)) paths.push(path);
  return paths;
}

/** Defines the tests that every `MediaStore` must pass. `createStore` returns an empty one. */
export function defineMediaStoreTests(createStore) {
  test('returns the bytes that were put last, from none to 12 MB', async () => {
    const store = await createStore();
    for (const bytes of [randomBytes(12_000_000), randomBytes(1), Buffer.alloc(0)]) {
      await store.putObject('object', bytes);
      assert.ok((await store.getObject('object')).equals(bytes), `${bytes.length} bytes`);
    }
    await store.checkHealth();
  });

  test('a deleted object is undefined, and deleting it again succeeds', async () => {
    const store = await createStore();
    await store.putObject('a/b', Buffer.from('bytes'));
    await store.deleteObject('a/b');
    await store.deleteObject('a/b');
    assert.equal(await store.getObject('a/b'), undefined);
    assert.deepEqual(await listPaths(store), []);
  });

  test('concurrent writes to one path leave one whole version', async () => {
    const store = await createStore();
    const versions = Array.from({ length: 5 }, () => randomBytes(1_000_000));
    await Promise.all(versions.map((bytes) => store.putObject('object', bytes)));
    const storedBytes = await store.getObject('object');
    assert.ok(versions.some((bytes) => bytes.equals(storedBytes)));
  });

  test('lists more than one page, by prefix, in ascending order and with modification times', async () => {
    const store = await createStore();
    const startTime = Date.now() - 2000;
    const paths = Array.from({ length: 1010 }, () => `media/${randomBytes(8).toString('hex')}`);
    await forEachConcurrently(['z', ...paths, 'chunks/1/0'], (path) => store.putObject(path, Buffer.from(path)));
    assert.deepEqual(await listPaths(store, 'media/'), paths.toSorted());
    assert.deepEqual(await listPaths(store), ['chunks/1/0', ...paths.toSorted(), 'z']);
    for await (const { modifiedAt } of store.listObjects()) assert.ok(modifiedAt.getTime() >= startTime);
  });
}
