import { commonErrors } from '@deckle/shared';
import { RateLimiterMySQL, RateLimiterRes } from 'rate-limiter-flexible';
import type { DatabaseConnection } from '../db/connection';
import { ApiError } from '../lib/apiError';
import { SECOND_MS } from '../lib/time';
import type { Keyring } from './keyring';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counters in MySQL, shared by all replicas. They use their own connection: never call these in a transaction. */
export interface RateLimiter {
  /** Counts one use, and throws a 429 past the limit. */
  consume(limit: RateLimit, subject: string): Promise<void>;
  /** Counts `attempt` before it runs, so that concurrent attempts cannot pass the limit, and uncounts it on success. */
  limitFailures<Result>(limit: RateLimit, subject: string, attempt: () => Promise<Result>): Promise<Result>;
}

export function createRateLimiter({ pool, databaseName }: DatabaseConnection, keyring: Keyring): RateLimiter {
  const getCounter = ({ name, maxCount, windowMs }: RateLimit): RateLimiterMySQL =>
    new RateLimiterMySQL({
      storeClient: pool,
      storeType: 'pool',
      dbName: databaseName,
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: maxCount,
      duration: windowMs / SECOND_MS,
    });
  // Subjects include e-mail and IP addresses, which must not be stored in plain text.
  const hashSubject = (subject: string): string =>
    keyring.computeBlindIndex('rate_limits', subject).toString('base64url');

  return {
    async consume(limit, subject) {
      try {
        await getCounter(limit).consume(hashSubject(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new ApiError(commonErrors.rate_limited, {
          retryAfterSeconds: Math.max(1, Math.ceil(error.msBeforeNext / SECOND_MS)),
        });
      }
    },
    async limitFailures(limit, subject, attempt) {
      await this.consume(limit, subject);
      const result = await attempt();
      await getCounter(limit).reward(hashSubject(subject));
      return result;
    },
  };
}
