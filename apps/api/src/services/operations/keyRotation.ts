import { DecryptionError } from '../../adapters/cipher';
import { listTables } from '../../db/introspection';
import { hasErrorCode, runTransaction, type Store } from '../../db/store';
import { addMilliseconds } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import {
  countValuesByKey,
  findEncryptedColumns,
  listStaleIds,
  lockEncryptedValues,
  updateEncryptedValues,
  type DiscoveredColumn,
  type EncryptedValue,
} from '../../models/encryptedValues';
import { listRegisteredKeys, unregisterKey } from '../../models/encryptionKeys';
import { readPages } from '../../lib/asyncIterables';
import { KEY_HEARTBEAT_TIMEOUT_MS, registerActiveKey } from './keyRegistry';

const BATCH_SIZE = 200;

/** What in the database still needs a key other than the active one. */
export interface KeyUsage {
  keyId: number;
  /** Values, with their blind indexes. The wrapped data key of each media object is one of them. */
  valueCount: number;
  /** Whether a running process has it as its active key. */
  hasWriter: boolean;
}

export interface RotationResult {
  rotatedCount: number;
  oldKeys: KeyUsage[];
}

/** Returns nothing for a value that does not decrypt, which then stays in `valueCount`. */
function reencryptValue(store: Store, column: DiscoveredColumn, { id, ciphertext }: EncryptedValue): EncryptedValue[] {
  try {
    const value = column.decrypt(store, id, ciphertext);
    const index = column.indexColumn ? column.computeIndex(store, value) : undefined;
    return [{ id, ciphertext: column.encrypt(store, id, value), index }];
  } catch (error) {
    if (error instanceof DecryptionError) return [];
    throw error;
  }
}

/** Reads and rewrites under row locks, so that no concurrent write is lost. Returns the number of values rewritten. */
async function rotateBatch(store: Store, column: DiscoveredColumn, ids: string[]): Promise<number> {
  try {
    return await runTransaction(store, async (transaction) => {
      const lockedValues = await lockEncryptedValues(transaction, column, ids);
      const values = lockedValues.flatMap((value) => reencryptValue(store, column, value));
      await updateEncryptedValues(transaction, column, values);
      return values.length;
    });
  } catch (error) {
    // A unique index cannot see that two rows hold one value under two keys. Such a row must not block its batch.
    if (!hasErrorCode(error, 'ER_DUP_ENTRY')) throw error;
    let rotatedCount = 0;
    if (ids.length > 1) for (const id of ids) rotatedCount += await rotateBatch(store, column, [id]);
    return rotatedCount;
  }
}

/** Unregisters each old key that nothing in the database needs, after which a process can start without it. */
async function retireUnusedKeys(store: Store, columns: DiscoveredColumn[]): Promise<KeyUsage[]> {
  // Writers are read before values are counted, so a count of zero with no writer cannot rise again.
  const heartbeatCutoff = addMilliseconds(store.getNow(), -KEY_HEARTBEAT_TIMEOUT_MS);
  const registeredKeys = await listRegisteredKeys(store);
  const valueCounts = new Map(store.keyring.keyIds.map((keyId) => [keyId, 0]));
  for (const column of columns) {
    for (const { keyId, valueCount } of await countValuesByKey(store, column)) {
      valueCounts.set(keyId, (valueCounts.get(keyId) ?? 0) + valueCount);
    }
  }
  valueCounts.delete(store.keyring.activeKeyId);
  const usages: KeyUsage[] = [];
  for (const [keyId, valueCount] of valueCounts) {
    const key = registeredKeys.find(({ id }) => id === keyId);
    const hasWriter = key !== undefined && key.lastActiveAt > heartbeatCutoff;
    if (key && !hasWriter && valueCount === 0) await unregisterKey(store, key);
    usages.push({ keyId, valueCount, hasWriter });
  }
  return usages;
}

/**
 * Rewrites every value and blind index under the active key while the service runs. It keeps no state, so running it
 * again resumes an interrupted run and picks up the rows that were locked.
 */
export async function rotateKeys(store: Store): Promise<RotationResult> {
  await registerActiveKey(store);
  const columns = (await listTables(store.db)).flatMap(findEncryptedColumns);
  let rotatedCount = 0;
  for (const column of columns) {
    for await (const ids of readPages<string>((lastId = '') => listStaleIds(store, column, lastId, BATCH_SIZE))) {
      rotatedCount += await rotateBatch(store, column, ids);
    }
  }
  await recordAuditEvent(store, { action: 'keys.rotated' });
  return { rotatedCount, oldKeys: await retireUnusedKeys(store, columns) };
}
