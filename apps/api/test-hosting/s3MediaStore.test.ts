import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createS3MediaStore } from '../src/adapters/s3MediaStore';
import { isOutageError } from '../src/lib/outage';
import { defineMediaStoreTests } from '../test/support/mediaStoreContract';
import { createAuthority } from './support/certificates';
import { startS3Server } from './support/s3Server';

const authority = await createAuthority();
const s3 = await startS3Server(authority, await authority.issueCertificate('localhost'));

defineMediaStoreTests(async () => (await s3.createBucket()).store);

test('a missing bucket fails the health check', async () => {
  const store = createS3MediaStore({ ...s3.options, bucket: 'missing' });
  await assert.rejects(store.checkHealth(), { name: 'NotFound' });
});

test('an unreachable server is an outage, not a missing object', async () => {
  s3.relay.stop();
  const store = createS3MediaStore({ ...s3.options, bucket: 'any', endpoint: `https://localhost:${s3.relay.port}` });
  await assert.rejects(store.getObject('object'), isOutageError);
});
