import { collectDefaultMetrics } from 'prom-client';
import { createKeyring } from '../adapters/keyring';
import { bucketSettings, readSettings, type ServiceSettings } from '../config';
import type { DatabaseConnection } from '../db/connection';
import { listAppliedMigrations, MIGRATION_NAMES } from '../db/migrate';
import { canAlterAuditLog } from '../db/privileges';
import { createLogger } from '../lib/logger';
import { OperationalError } from '../lib/operationalError';
import { touchActiveKey } from '../models/encryptionKeys';
import { createServiceContext, DEFAULT_REVIEW_POLICY, reportError, type ServiceContext } from '../services/context';
import { KEY_HEARTBEAT_INTERVAL_MS, registerActiveKey } from '../services/operations/keyRegistry';
import { openBucket, openDatabase, openMailer } from './connections';

/** A schema that is ahead is accepted, so that the previous release keeps running during an upgrade. */
async function requireUsableDatabase({ db }: DatabaseConnection): Promise<void> {
  const appliedNames = await listAppliedMigrations(db);
  const pendingName = MIGRATION_NAMES.find((name) => !appliedNames.includes(name));
  if (pendingName)
    throw new OperationalError(`DATABASE_URL: migration ${pendingName} is pending. Run the migrate command.`);
  if (await canAlterAuditLog(db)) {
    throw new OperationalError(
      'DATABASE_URL: this account can alter the audit log. Use the runtime account, with only the privileges that the migrate command grants.',
    );
  }
}

/** Connects to and checks every dependency, and throws an `OperationalError` that names the setting at fault. */
export async function createProductionContext(settings: ServiceSettings): Promise<ServiceContext> {
  const bucketOptions = readSettings(bucketSettings);
  const logger = createLogger(settings.LOG_LEVEL);
  const database = await openDatabase(settings.DATABASE_URL);
  await requireUsableDatabase(database);
  const context = createServiceContext({
    database,
    logger,
    keyring: createKeyring(settings.ENCRYPTION_KEYS),
    mediaStore: await openBucket(bucketOptions),
    mailer: await openMailer(settings, logger),
    publicUrl: settings.PUBLIC_URL,
    reviewPolicy: {
      ...DEFAULT_REVIEW_POLICY,
      timeoutHours: settings.REVIEW_TIMEOUT_HOURS,
      knownAnswerShare: settings.KNOWN_ANSWER_SHARE,
    },
  });
  await registerActiveKey(context);
  setInterval(() => {
    touchActiveKey(context).catch((error) => reportError(context, error, 'The key heartbeat failed'));
  }, KEY_HEARTBEAT_INTERVAL_MS).unref();
  collectDefaultMetrics({ register: context.metrics.registry });
  return context;
}
