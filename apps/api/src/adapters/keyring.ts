import { createHmac, createSecretKey, hkdfSync, type KeyObject } from 'node:crypto';
import { createHeader, decryptBytes, DecryptionError, encryptBytes, KEY_LENGTH, readKeyId } from './cipher';

export interface MasterKey {
  /** From 1 to 65535. */
  id: number;
  secret: Buffer;
}

export interface Keyring {
  /** The key that new data is written with. Every other key only reads. */
  activeKeyId: number;
  keyIds: number[];
  encrypt(plaintext: Buffer, associatedData: string): Buffer;
  decrypt(ciphertext: Buffer, associatedData: string): Buffer;
  /** Returns the header and 128 bits of HMAC-SHA-256. `scope` keeps equal values in different columns unrelated. */
  computeBlindIndex(scope: string, value: string, keyId?: number): Buffer;
  findSigningKey(keyId: number): KeyObject | undefined;
}

type Subkeys = Record<'encryption' | 'index' | 'signing', KeyObject>;

const BLIND_INDEX_LENGTH = 16;

function deriveSubkeys(secret: Buffer): Subkeys {
  const deriveKey = (purpose: string): KeyObject =>
    createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', `deckle/${purpose}`, KEY_LENGTH)));
  return { encryption: deriveKey('encryption'), index: deriveKey('index'), signing: deriveKey('signing') };
}

/** The first of `masterKeys` is the active key. */
export function createKeyring(masterKeys: [MasterKey, ...MasterKey[]]): Keyring {
  const activeKeyId = masterKeys[0].id;
  const subkeysById = new Map(masterKeys.map(({ id, secret }) => [id, deriveSubkeys(secret)]));

  function getSubkeys(keyId: number): Subkeys {
    const subkeys = subkeysById.get(keyId);
    if (!subkeys) throw new DecryptionError(`Key ${keyId} is not in the keyring`);
    return subkeys;
  }

  return {
    activeKeyId,
    keyIds: [...subkeysById.keys()],
    encrypt: (plaintext, associatedData) =>
      encryptBytes(getSubkeys(activeKeyId).encryption, activeKeyId, plaintext, associatedData),
    decrypt: (ciphertext, associatedData) =>
      decryptBytes(getSubkeys(readKeyId(ciphertext)).encryption, ciphertext, associatedData),
    computeBlindIndex(scope, value, keyId = activeKeyId) {
      const digest = createHmac('sha256', getSubkeys(keyId).index).update(`${scope}\0${value}`).digest();
      return Buffer.concat([createHeader(keyId), digest.subarray(0, BLIND_INDEX_LENGTH)]);
    },
    findSigningKey: (keyId) => subkeysById.get(keyId)?.signing,
  };
}
