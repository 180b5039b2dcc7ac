import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import { DecryptionError } from '../../src/adapters/cipher';
import { createKeyring } from '../../src/adapters/keyring';

const [oldKey, newKey] = [1, 2].map((id) => ({ id, secret: randomBytes(32) }));
const keyring = createKeyring([newKey, oldKey]);

test('a ciphertext decrypts only whole, unaltered and with its own associated data', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.string(), fc.nat(), (bytes, associatedData, position) => {
      const ciphertext = keyring.encrypt(Buffer.from(bytes), associatedData);
      assert.deepEqual(keyring.decrypt(ciphertext, associatedData), Buffer.from(bytes));
      assert.throws(() => keyring.decrypt(ciphertext, `${associatedData}x`), DecryptionError);
      const index = position % ciphertext.length;
      assert.throws(() => keyring.decrypt(ciphertext.subarray(0, index), associatedData), DecryptionError);
      ciphertext[index] ^= 1 << (position % 8);
      assert.throws(() => keyring.decrypt(ciphertext, associatedData), DecryptionError);
    }),
    { seed: 1 },
  );
});

test('no nonce is used twice, across batches of random bytes', () => {
  const plaintext = Buffer.from('Ada');
  const ciphertexts = Array.from({ length: 1000 }, () => keyring.encrypt(plaintext, 'row'));
  assert.equal(new Set(ciphertexts.map((ciphertext) => ciphertext.toString('hex'))).size, 1000);
  for (const ciphertext of ciphertexts) assert.deepEqual(keyring.decrypt(ciphertext, 'row'), plaintext);
});

test('an older key still reads, and only the active key writes', () => {
  const oldKeyring = createKeyring([oldKey]);
  const plaintext = Buffer.from('Ada');
  assert.deepEqual(keyring.decrypt(oldKeyring.encrypt(plaintext, 'row'), 'row'), plaintext);
  assert.throws(() => oldKeyring.decrypt(keyring.encrypt(plaintext, 'row'), 'row'), /Key 2 is not in the keyring/);
});

test('a blind index depends on the key, the scope and the value', () => {
  const indexes = [
    ['a', 'x', 2],
    ['a', 'x', 1],
    ['b', 'x', 2],
    ['a', 'y', 2],
  ].map((args) => keyring.computeBlindIndex(...args).toString('hex'));
  assert.equal(new Set(indexes).size, 4);
  assert.equal(keyring.computeBlindIndex('a', 'x').toString('hex'), indexes[0]);
});
