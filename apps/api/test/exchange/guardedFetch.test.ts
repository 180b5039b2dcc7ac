import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import {
  AddressRefusedError,
  PUBLIC_HTTPS_POLICY,
  resolveAllowedAddresses,
  withGuardedFetch,
} from '../../src/adapters/guardedFetch';
import { startHttpServer } from './cardDavStandIn';

const PUBLIC_ADDRESSES = ['93.184.215.14', '2606:2800:21f:cb07::1'];
const PRIVATE_ADDRESSES = `0.0.0.0 127.0.0.1 10.0.0.1 172.16.0.1 192.168.0.1 169.254.0.1 100.64.0.1 198.18.0.1 224.0.0.1
  :: ::1 fe80::1 fd00::1 fec0::1 ::ffff:10.0.0.1 ::a00:1 64:ff9b::a00:1 2002:a00:1::1`.split(/\s+/);

/** Applies the production policy to an injected DNS answer. It opens no socket. */
function checkAddresses(addresses, target = {}) {
  const policy = { ...PUBLIC_HTTPS_POLICY, resolveHostname: async () => addresses };
  return resolveAllowedAddresses(policy, { protocol: 'https:', hostname: 'dav.test', ...target });
}

/** Both host names lead to the test's own server, but the policy admits only the address of the first. */
function createLocalPolicy(resolvedHostnames = []) {
  return {
    protocols: ['http:'],
    isAddressAllowed: (address) => address === '127.0.0.1',
    async resolveHostname(hostname) {
      resolvedHostnames.push(hostname);
      return [{ 'allowed.localhost': '127.0.0.1', 'refused.localhost': '::ffff:127.0.0.1' }[hostname]];
    },
  };
}

test('production admits only HTTPS to hosts whose every address is public', async () => {
  assert.deepEqual(await checkAddresses(PUBLIC_ADDRESSES), PUBLIC_ADDRESSES);
  await assert.rejects(checkAddresses(PUBLIC_ADDRESSES, { protocol: 'http:' }), AddressRefusedError);
  for (const address of PRIVATE_ADDRESSES) {
    await assert.rejects(checkAddresses([...PUBLIC_ADDRESSES, address]), AddressRefusedError, address);
    await assert.rejects(checkAddresses(PUBLIC_ADDRESSES, { hostname: address }), AddressRefusedError, address);
  }
});

test('a connection uses the checked address, and a redirect is checked again', async () => {
  const requestedPaths = [];
  const resolvedHostnames = [];
  const port = await startHttpServer((request, response) => {
    requestedPaths.push(request.url);
    response.writeHead(307, { Location: `http://refused.localhost:${port}/redirected` }).end();
  });
  await assert.rejects(
    withGuardedFetch(createLocalPolicy(resolvedHostnames), (fetch) => fetch(`http://allowed.localhost:${port}/`)),
    (error) => error.cause instanceof AddressRefusedError,
  );
  assert.deepEqual(requestedPaths, ['/']);
  assert.deepEqual(resolvedHostnames, ['allowed.localhost', 'refused.localhost']);
});

test('a response is limited after decompression', async () => {
  const port = await startHttpServer((_request, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(Buffer.alloc(3 * 2 ** 20))),
  );
  await assert.rejects(
    withGuardedFetch(createLocalPolicy(), (fetch) => fetch(`http://allowed.localhost:${port}/`)),
    /response exceeds/,
  );
});
