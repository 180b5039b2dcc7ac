import type { Logger } from 'pino';
import { DecryptionError } from '../adapters/cipher';
import { PUBLIC_HTTPS_POLICY, type OutboundPolicy } from '../adapters/guardedFetch';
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
  /** The probability that a lease is a generated crop with a known answer. */
  knownAnswerShare: number;
}

export const DEFAULT_REVIEW_POLICY: ReviewPolicy = {
  timeoutHours: 23,
  allowsSoleOperator: false,
  knownAnswerShare: 0.05,
};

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
  /** Where CardDAV requests may go. The default is HTTPS to public addresses. */
  outboundPolicy?: OutboundPolicy;
  getNow?: () => Date;
}

/** The first parameter of every service function. */
export interface ServiceContext extends Store, Omit<Dependencies, 'database' | 'getNow'> {
  outboundPolicy: OutboundPolicy;
  rateLimiter: RateLimiter;
  searchCache: SearchCache;
  metrics: Metrics;
}

export function createServiceContext({
  database,
  getNow = () => new Date(),
  outboundPolicy = PUBLIC_HTTPS_POLICY,
  ...dependencies
}: Dependencies): ServiceContext {
  return {
    ...dependencies,
    db: database.db,
    getNow,
    outboundPolicy,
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
