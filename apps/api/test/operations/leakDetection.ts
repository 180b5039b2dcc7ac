import assert from 'node:assert/strict';

const FILE_SIGNATURES = ['ffd8ffdb0043', 'ffd8ffdb0084', 'ffd8ffe00010', '89504e470d0a1a0a', '504b03041400'];

/** Returns how `secret` looks as text, percent-encoded, in hexadecimal, and in base64 at each of its three offsets. */
function listEncodings(secret) {
  const bytes = Buffer.from(secret);
  const base64Forms = [0, 1, 2].map((offset) => bytes.subarray(offset).toString('base64').replace(/.=+$/, ''));
  const utf16Form = Buffer.from(secret, 'utf16le').toString('latin1');
  return [bytes.toString('latin1'), utf16Form, encodeURIComponent(secret), bytes.toString('hex'), ...base64Forms];
}

/** Returns those of `secrets`, and the image and ZIP signatures, that `content` holds. Letter case is ignored. */
export function findLeaks(content, secrets) {
  const bytes = Buffer.from(content);
  const text = bytes.toString('latin1').toLowerCase();
  const isInText = (secret) => listEncodings(secret).some((form) => text.includes(form.toLowerCase()));
  return [
    ...secrets.filter((secret) => isInText(secret) || isInText(secret[0].toUpperCase() + secret.slice(1))),
    ...FILE_SIGNATURES.filter((signature) => bytes.includes(signature, 'hex')),
  ];
}

export async function assertNoLeakInStore(store, secrets) {
  let objectCount = 0;
  for await (const { path } of store.listObjects()) {
    assert.deepEqual(
      [path, (await store.getObject(path)) ?? ''].flatMap((content) => findLeaks(content, secrets)),
      [],
      path,
    );
    objectCount++;
  }
  assert.ok(objectCount > 0, 'The store is empty');
}
