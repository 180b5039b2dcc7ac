import { createCipheriv, createDecipheriv, randomBytes, type CipherKey } from 'node:crypto';

// Ciphertext layout: format version (1 byte), key ID (2, big-endian), nonce (12), AES-256-GCM output, tag (16).
const FORMAT_VERSION = 1;
const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const NONCE_BATCH_SIZE = 256;
const TAG_LENGTH = 16;
export const HEADER_LENGTH = 3;
export const KEY_LENGTH = 32;

export class DecryptionError extends Error {
  override readonly name = 'DecryptionError';
}

/** Returns the prefix of every ciphertext and blind index that is written with `keyId`. */
export function createHeader(keyId: number): Buffer {
  const header = Buffer.alloc(HEADER_LENGTH, FORMAT_VERSION);
  header.writeUInt16BE(keyId, 1);
  return header;
}

export function readKeyId(ciphertext: Buffer): number {
  if (ciphertext.length < HEADER_LENGTH || ciphertext[0] !== FORMAT_VERSION) {
    throw new DecryptionError(`Unsupported ciphertext format version ${ciphertext[0]}`);
  }
  return ciphertext.readUInt16BE(1);
}

let unusedNonceBytes = Buffer.alloc(0);

/** Returns random bytes that no other call gets. A `randomBytes` call costs half as much as encrypting a short value. */
function takeNonce(): Buffer {
  if (unusedNonceBytes.length === 0) unusedNonceBytes = randomBytes(NONCE_LENGTH * NONCE_BATCH_SIZE);
  const nonce = unusedNonceBytes.subarray(0, NONCE_LENGTH);
  unusedNonceBytes = unusedNonceBytes.subarray(NONCE_LENGTH);
  return nonce;
}

export function encryptBytes(key: CipherKey, keyId: number, plaintext: Buffer, associatedData: string): Buffer {
  const header = createHeader(keyId);
  const nonce = takeNonce();
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.concat([header, Buffer.from(associatedData)]));
  return Buffer.concat([header, nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

export function decryptBytes(key: CipherKey, ciphertext: Buffer, associatedData: string): Buffer {
  const bodyOffset = HEADER_LENGTH + NONCE_LENGTH;
  try {
    const nonce = ciphertext.subarray(HEADER_LENGTH, bodyOffset);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_LENGTH })
      .setAAD(Buffer.concat([ciphertext.subarray(0, HEADER_LENGTH), Buffer.from(associatedData)]))
      .setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(ciphertext.subarray(bodyOffset, -TAG_LENGTH));
    decipher.final();
    return plaintext;
  } catch (cause) {
    throw new DecryptionError(`The ciphertext of ${associatedData} failed authentication`, { cause });
  }
}
