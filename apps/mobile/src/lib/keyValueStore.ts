import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_PREFIX = 'store/';

/**
 * Returns the row that holds a record. UUIDs spread over 256 rows per collection, which keeps each row far below
 * Android's 2 MB cursor window and the number of files that iOS opens at start-up small.
 */
export function getShardId(recordId: string): string {
  return recordId.slice(-2);
}

async function listKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

export async function readRows(): Promise<[key: string, value: unknown][]> {
  const keys = await listKeys();
  const rows = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return rows.map(([key, text]) => [key.slice(KEY_PREFIX.length), JSON.parse(text ?? 'null')]);
}

/** Deletes first, so that a sync cursor in `rows` is never stored ahead of the deletions that it covers. */
export async function writeRows(rows: [key: string, value: unknown][], deletedKeys: string[]): Promise<void> {
  if (deletedKeys.length > 0) await AsyncStorage.multiRemove(deletedKeys.map((key) => KEY_PREFIX + key));
  if (rows.length > 0)
    await AsyncStorage.multiSet(rows.map(([key, value]) => [KEY_PREFIX + key, JSON.stringify(value)]));
}

export async function clearRows(): Promise<void> {
  const keys = await listKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
