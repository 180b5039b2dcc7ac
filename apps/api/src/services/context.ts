import type { Logger } from 'pino';
import { DecryptionError } from '../adapters/cipher';
import type { Keyring } from '../adapters/keyring';
import type { Mailer } from '../adapters/mailer';
import type { MediaStore } from '../adapters/mediaStore';
import { createRateLimiter, type RateLimiter } from '../adapters/rateLimiter';
import type { DatabaseConnection } from '../db/connection';
import type { Store } from '../db/store';
import { createMetrics, type Metrics } from '../lib/metrics';
import { createSearchCache, type SearchCache } from '../models/searchCache';

export interface ReviewPolicy {
  /** How long after OCR a card leaves `review` at the latest. */
  timeoutHours: number;
  /** Create every task whatever the staffing, and let the only active operator take them all. Never in production. */
  allowsSoleOperator: boolean;
}

export const DEFAULT_REVIEW_POLICY: ReviewPolicy = { timeoutHours: 23, allowsSoleOperator: false };

/** What an entry point hands in. */
export interface Dependencies {
  database: DatabaseConnection;
  keyring: Keyring;
  mediaStore: MediaStore;
  mailer: Mailer;
  logger: Logger;
  /** The API's external origin, with no trailing slash. */
  publicUrl: string;
  reviewPolicy: ReviewPolicy;
  getNow?: () => Date;
}

/** The first parameter of every service function. */
export interface ServiceContext extends Store, Omit<Dependencies, 'database' | 'getNow'> {
  rateLimiter: RateLimiter;
  searchCache: SearchCache;
  metrics: Metrics;
}

export function createServiceContext({
  database,
  getNow = () => new Date(),
  ...dependencies
}: Dependencies): ServiceContext {
  return {
    ...dependencies,
    db: database.db,
    getNow,
    rateLimiter: createRateLimiter(database, dependencies.keyring),
    searchCache: createSearchCache(),
    metrics: createMetrics(),
  };
}

/** Logs an unexpected error. `properties` may hold IDs and counts only. */
export function reportError(context: ServiceContext, error: unknown, message: string, properties: object = {}): void {
  if (error instanceof DecryptionError) context.metrics.decryptionFailures.inc();
  context.logger.error({ ...properties, error }, message);
}
