import { clearRows, getShardId, readRows, writeRows } from '../lib/keyValueStore';

type Collection = Record<string, unknown>;
type Collections = Record<string, Collection>;

export interface RecordStorage {
  getItem: () => Promise<Collections>;
  setItem: (key: string, state: Collections) => Promise<void>;
  removeItem: () => Promise<void>;
  /** Rejects if the last write failed, which redux-persist's own `flush` does not report. */
  waitForWrites: () => Promise<void>;
}

/** Returns the new content of each shard in which `next` differs from `previous`. Records are compared by identity. */
function collectChangedShards(previous: Collection, next: Collection): Map<string, Collection> {
  const shards = new Map<string, Collection>();
  if (previous === next) return shards;
  for (const id in next) if (next[id] !== previous[id]) shards.set(getShardId(id), {});
  for (const id in previous) if (!(id in next)) shards.set(getShardId(id), {});
  for (const id in next) {
    const shard = shards.get(getShardId(id));
    if (shard) shard[id] = next[id];
  }
  return shards;
}

/**
 * Returns a redux-persist storage engine, for use with `serialize: false`, that writes only the records that changed.
 * Each top-level property of the state must be an object; its properties are the records.
 */
export function createRecordStorage(): RecordStorage {
  let storedState: Collections = {};
  let lastOperation = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  async function writeChanges(state: Collections): Promise<void> {
    const rows: [string, Collection][] = [];
    const deletedKeys: string[] = [];
    for (const [name, collection] of Object.entries(state)) {
      for (const [shardId, shard] of collectChangedShards(storedState[name] ?? {}, collection)) {
        if (Object.keys(shard).length > 0) rows.push([`${name}/${shardId}`, shard]);
        else deletedKeys.push(`${name}/${shardId}`);
      }
    }
    await writeRows(rows, deletedKeys);
    storedState = state;
  }

  return {
    async getItem() {
      const state: Collections = {};
      for (const [key, shard] of await readRows()) Object.assign((state[key.slice(0, key.indexOf('/'))] ??= {}), shard);
      storedState = state;
      return state;
    },
    setItem(_key, state) {
      // redux-persist mutates the object that it passes.
      const snapshot = { ...state };
      return enqueueOperation(() => writeChanges(snapshot));
    },
    removeItem: () =>
      enqueueOperation(async () => {
        await clearRows();
        storedState = {};
      }),
    waitForWrites: () => lastOperation,
  };
}
