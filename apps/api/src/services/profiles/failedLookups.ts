import type { RateLimit } from '../../adapters/rateLimiter';
import { MINUTE_MS } from '../../lib/time';
import type { ServiceContext } from '../context';

export const FAILED_LOOKUPS_PER_CLIENT: RateLimit = { name: 'card_lookup', maxCount: 30, windowMs: MINUTE_MS };

/**
 * Counts a look-up that found no public card, and throws a 429 past the limit. Look-ups that succeed are never
 * limited, because the visitors of a conference or an office share one address.
 */
export function countFailedLookup(context: ServiceContext, clientAddress: string): Promise<void> {
  return context.rateLimiter.consume(FAILED_LOOKUPS_PER_CLIENT, clientAddress);
}
