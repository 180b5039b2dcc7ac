import type { Store } from './store';

// Schema convention, on which key rotation and storage verification rely:
// - `NAME_encrypted` holds JSON, bound to its table, column and the row's `id`.
// - `NAME_index`, beside it, is the blind index of that same value, which is then a string.

type KeyringHolder = Pick<Store, 'keyring'>;

export interface EncryptedColumn<Value> {
  encrypt(store: KeyringHolder, rowId: string, value: Value): Buffer;
  decrypt(store: KeyringHolder, rowId: string, ciphertext: Buffer): Value;
}

export interface IndexedColumn extends EncryptedColumn<string> {
  computeIndex(store: KeyringHolder, value: string): Buffer;
  /** Returns the index under every key, so that a look-up also finds rows that a rotation has not reached. */
  computeLookupIndexes(store: KeyringHolder, value: string): Buffer[];
}

/** `table` and `name` are SQL names, `name` without the `_encrypted` suffix. */
export function defineEncryptedColumn<Value>(table: string, name: string): EncryptedColumn<Value> {
  const getAssociatedData = (rowId: string): string => `${table}.${name}:${rowId}`;
  return {
    encrypt: ({ keyring }, rowId, value) =>
      keyring.encrypt(Buffer.from(JSON.stringify(value)), getAssociatedData(rowId)),
    decrypt: ({ keyring }, rowId, ciphertext) =>
      JSON.parse(keyring.decrypt(ciphertext, getAssociatedData(rowId)).toString()),
  };
}

export function defineIndexedColumn(table: string, name: string): IndexedColumn {
  const scope = `${table}.${name}`;
  return {
    ...defineEncryptedColumn<string>(table, name),
    computeIndex: ({ keyring }, value) => keyring.computeBlindIndex(scope, value),
    computeLookupIndexes: ({ keyring }, value) =>
      keyring.keyIds.map((keyId) => keyring.computeBlindIndex(scope, value, keyId)),
  };
}
