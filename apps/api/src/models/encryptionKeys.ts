import type { Store } from '../db/store';

export interface RegisteredKey {
  id: number;
  lastActiveAt: Date;
  /** Whether the keyring holds the secret that was registered under this ID. */
  isInKeyring: boolean;
}

function computeCheckValue({ keyring }: Store, keyId: number): Buffer {
  return keyring.computeBlindIndex('encryption_keys', 'check_value', keyId);
}

/** Registers the active key, or records that it is still in use. */
export async function touchActiveKey(store: Store): Promise<void> {
  const id = store.keyring.activeKeyId;
  const lastActiveAt = store.getNow();
  await store.db
    .insertInto('encryptionKeys')
    .values({ id, checkValue: computeCheckValue(store, id), lastActiveAt })
    .onDuplicateKeyUpdate({ lastActiveAt })
    .execute();
}

export async function listRegisteredKeys(store: Store): Promise<RegisteredKey[]> {
  const rows = await store.db.selectFrom('encryptionKeys').selectAll().orderBy('id').execute();
  return rows.map(({ id, checkValue, lastActiveAt }) => ({
    id,
    lastActiveAt,
    isInKeyring: store.keyring.keyIds.includes(id) && checkValue.equals(computeCheckValue(store, id)),
  }));
}

/** Does nothing if a process has reported the key since `lastActiveAt`. */
export async function unregisterKey(store: Store, { id, lastActiveAt }: RegisteredKey): Promise<void> {
  await store.db.deleteFrom('encryptionKeys').where('id', '=', id).where('lastActiveAt', '=', lastActiveAt).execute();
}
