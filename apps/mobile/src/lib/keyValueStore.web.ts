import { clear, createStore, delMany, entries, setMany } from 'idb-keyval';

// AsyncStorage is localStorage on web, which holds only about five million characters.
const database = createStore('deckle-store', 'rows');

/** Each record has its own row, so that two tabs never overwrite each other's records. */
export function getShardId(recordId: string): string {
  return recordId;
}

export function readRows(): Promise<[key: string, value: unknown][]> {
  return entries(database);
}

export async function writeRows(rows: [key: string, value: unknown][], deletedKeys: string[]): Promise<void> {
  // Transactions on one object store commit in the order of their creation.
  await Promise.all([delMany(deletedKeys, database), setMany(rows, database)]);
}

export function clearRows(): Promise<void> {
  return clear(database);
}
