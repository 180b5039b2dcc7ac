import type { Store } from '../../db/store';
import { OperationalError } from '../../lib/operationalError';
import { SECOND_MS } from '../../lib/time';
import { listRegisteredKeys, touchActiveKey } from '../../models/encryptionKeys';

/** How often a running process reports its active key. */
export const KEY_HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
/** After this long with no report, no process counts as writing with the key. */
export const KEY_HEARTBEAT_TIMEOUT_MS = 3 * KEY_HEARTBEAT_INTERVAL_MS;

/** Throws unless the keyring holds every key that the database's rows may be encrypted with. */
export async function requireRegisteredKeys(store: Store): Promise<void> {
  const absentKey = (await listRegisteredKeys(store)).find((key) => !key.isInKeyring);
  if (!absentKey) return;
  const problem = store.keyring.keyIds.includes(absentKey.id)
    ? 'differs from the key with that ID that this database uses'
    : 'is missing, and rotate-keys has not retired it';
  throw new OperationalError(`ENCRYPTION_KEYS: key ${absentKey.id} ${problem}`);
}

/** Call this before a process writes anything with its active key. */
export async function registerActiveKey(store: Store): Promise<void> {
  // The first check keeps a refused process from registering its key. The second catches a concurrent registration.
  await requireRegisteredKeys(store);
  await touchActiveKey(store);
  await requireRegisteredKeys(store);
}
