import ipaddr from 'ipaddr.js';
import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { Agent, buildConnector, fetch, type RequestInit } from 'undici';
import { SECOND_MS } from '../lib/time';

const MAX_RESPONSE_BYTES = 2 * 2 ** 20;
const SESSION_TIMEOUT_MS = 20 * SECOND_MS;
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Decides where the server may connect on a user's behalf. */
export interface OutboundPolicy {
  protocols: string[];
  isAddressAllowed(address: string): boolean;
  resolveHostname(hostname: string): Promise<string[]>;
}

export class AddressRefusedError extends Error {
  override readonly name = 'AddressRefusedError';
}

export const PUBLIC_HTTPS_POLICY: OutboundPolicy = {
  protocols: ['https:'],
  isAddressAllowed(address) {
    const parsedAddress = ipaddr.parse(address);
    return (
      parsedAddress.range() === 'unicast' && (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE))
    );
  },
  resolveHostname: async (hostname) => (await lookup(hostname, { all: true })).map(({ address }) => address),
};

/** Returns the addresses of `hostname`, or throws AddressRefusedError unless `policy` allows all of them. */
export async function resolveAllowedAddresses(
  policy: OutboundPolicy,
  { protocol, hostname }: { protocol: string; hostname: string },
): Promise<string[]> {
  if (!policy.protocols.includes(protocol)) throw new AddressRefusedError(`The protocol ${protocol} is not allowed`);
  const addresses = isIP(hostname) ? [hostname] : await policy.resolveHostname(hostname);
  if (addresses.length > 0 && addresses.every((address) => policy.isAddressAllowed(address))) return addresses;
  throw new AddressRefusedError('The hostname resolves to an address that is not allowed');
}

/** Each socket, a redirect's included, connects to the addresses that were checked: there is no second look-up. */
function createGuardedAgent(policy: OutboundPolicy): Agent {
  return new Agent({
    connect(options, callback) {
      resolveAllowedAddresses(policy, options)
        .then((addresses) => {
          const entries = addresses.map((address) => ({ address, family: isIP(address) }));
          const connect = buildConnector({
            autoSelectFamily: true,
            minVersion: 'TLSv1.2',
            lookup: (_hostname, _options, onResolved) => onResolved(null, entries),
          });
          connect(options, callback);
        })
        .catch((error: Error) => callback(error, null));
    },
  });
}

async function readLimitedBody(body: AsyncIterable<Uint8Array>): Promise<string> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of body) {
    byteCount += chunk.length;
    if (byteCount > MAX_RESPONSE_BYTES) throw new Error(`The response exceeds ${MAX_RESPONSE_BYTES} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks).toString();
}

/** Runs `operation` with a `fetch` for text that obeys `policy` and is bounded in total time and in response size. */
export async function withGuardedFetch<Result>(
  policy: OutboundPolicy,
  operation: (guardedFetch: typeof globalThis.fetch) => Promise<Result>,
): Promise<Result> {
  const dispatcher = createGuardedAgent(policy);
  const signal = AbortSignal.timeout(SESSION_TIMEOUT_MS);
  try {
    return await operation(async (url, init) => {
      const { body, status, headers } = await fetch(String(url), { ...(init as RequestInit), dispatcher, signal });
      return new Response(body && (await readLimitedBody(body)), { status, headers: [...headers] });
    });
  } finally {
    await dispatcher.destroy();
  }
}
