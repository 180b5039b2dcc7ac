import fc from 'fast-check';
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { DEV_MASTER_KEY } from '../../../../dev/context';
import { generateMasterKey, masterKeysSchema } from '../../src/adapters/masterKeys';
import { bucketSettings, readSettings, serviceSettings } from '../../src/config';
import { hashSha256 } from '../../src/lib/tokens';

const KEY = generateMasterKey(1);
const VALID_ENVIRONMENT = {
  PUBLIC_URL: 'https://deckle.example/',
  DATABASE_URL: 'mysql://deckle_app:hunter2@db.example/deckle',
  ENCRYPTION_KEYS: KEY,
  SMTP_URL: 'smtp://me%40deckle.example:hunter2@smtp.example',
  MAIL_FROM: 'Deckle <no-reply@deckle.example>',
  S3_ENDPOINT: 'https://s3.example',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'hunter2',
};
const encodeKey = (bytes) => `1:${Buffer.from(bytes).toString('base64')}`;
const INVALID_VALUES = {
  ENCRYPTION_KEYS: [
    '',
    ',',
    'hunter2',
    KEY.slice(2),
    KEY.slice(0, 30),
    KEY.replace('1:', '0:'),
    `${KEY},${generateMasterKey(1)}`,
    `${KEY},${KEY.replace('1:', '2:')}`,
    `${generateMasterKey(2)},${encodeKey(DEV_MASTER_KEY.secret)}`,
    encodeKey(Buffer.alloc(32, 'deadbeef', 'hex')),
    encodeKey(Array.from({ length: 32 }, (_, index) => 200 + index)),
  ],
  PUBLIC_URL: ['', 'http://deckle.example', 'deckle.example', 'https://deckle.example/app'],
  DATABASE_URL: [
    '',
    'postgres://a:hunter2@db.example/deckle',
    'mysql://a:hunter2@db.example',
    'mysql://a:hunter2@db.example/deckle?ssl=false',
    'mysql://a:hunter2@10.0.0.5/deckle',
    'mysql://a:hunter2%@db.example/deckle',
  ],
  SMTP_URL: ['', 'smtp.example', 'smtp://a:hunter2@smtp.example?ignoreTLS=true'],
  S3_ENDPOINT: ['', 'http://s3.example'],
  S3_SECRET_ACCESS_KEY: [' '],
  CORS_ORIGINS: ['*', 'https://a.example, http://b.example'],
  PORT: ['eighty', '70000'],
  TLS_KEY_FILE: ['tls.key'],
};

function readAllSettings(overrides) {
  const options = { environment: { ...VALID_ENVIRONMENT, ...overrides } };
  return { ...readSettings(serviceSettings, options), bucket: readSettings(bucketSettings, options) };
}

for (const [name, values] of Object.entries(INVALID_VALUES)) {
  test(`a bad ${name} is refused by name, and no secret is printed`, () => {
    for (const value of values) {
      const isExpectedError = ({ message }) =>
        message.startsWith(`${name}: `) && !message.includes('hunter2') && !message.includes(KEY.slice(2, 20));
      assert.throws(() => readAllSettings({ [name]: value }), isExpectedError, value);
    }
  });
}

test('the defaults listen on loopback and require verified TLS everywhere', () => {
  const { HOST, PUBLIC_URL, SMTP_URL, CORS_ORIGINS, bucket } = readAllSettings();
  const tls = { minVersion: 'TLSv1.2', rejectUnauthorized: true };
  const auth = { user: 'me@deckle.example', pass: 'hunter2' };
  assert.deepEqual([HOST, PUBLIC_URL, CORS_ORIGINS, bucket.tls], ['127.0.0.1', 'https://deckle.example', [], tls]);
  assert.deepEqual(SMTP_URL, { host: 'smtp.example', port: 587, secure: false, requireTLS: true, tls, auth });
  assert.throws(() => readAllSettings({ HOST: '0.0.0.0' }), /TLS_CERT_FILE: is required/);
});

test('a setting is read from the file that NAME_FILE names', (context) => {
  const directory = mkdtempSync(join(tmpdir(), 'deckle-settings-'));
  context.after(() => rmSync(directory, { recursive: true }));
  const overrides = { ENCRYPTION_KEYS: '', ENCRYPTION_KEYS_FILE: join(directory, 'keys') };
  assert.throws(() => readAllSettings(overrides), /ENCRYPTION_KEYS_FILE: cannot read .* \(ENOENT\)/);
  writeFileSync(overrides.ENCRYPTION_KEYS_FILE, `${generateMasterKey(2)}\r\n${KEY}\n`);
  assert.deepEqual(
    readAllSettings(overrides).ENCRYPTION_KEYS.map(({ id }) => id),
    [2, 1],
  );
});

test('uniformly distributed bytes are accepted as a key, and ASCII text never is', () => {
  const property = fc.property(fc.string({ unit: 'grapheme-ascii', minLength: 32, maxLength: 32 }), (text) => {
    const secret = hashSha256(text);
    assert.deepEqual(masterKeysSchema.parse(encodeKey(secret)), [{ id: 1, secret }]);
    assert.equal(masterKeysSchema.safeParse(encodeKey(text)).success, false);
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
