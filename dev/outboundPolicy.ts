import { PUBLIC_HTTPS_POLICY, type OutboundPolicy } from '../apps/api/src/adapters/guardedFetch';

/** Also admits plain HTTP and loopback, for a CardDAV server on this machine. */
export const LOOPBACK_POLICY: OutboundPolicy = {
  ...PUBLIC_HTTPS_POLICY,
  protocols: ['https:', 'http:'],
  isAddressAllowed: (address) =>
    ['127.0.0.1', '::1'].includes(address) || PUBLIC_HTTPS_POLICY.isAddressAllowed(address),
};
