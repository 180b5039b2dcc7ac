import { sql } from 'kysely';
import type { Logger } from 'pino';
import { createSmtpMailer, type Mailer } from '../adapters/mailer';
import type { MediaStore } from '../adapters/mediaStore';
import { createS3MediaStore, type S3Options } from '../adapters/s3MediaStore';
import { VERIFIED_TLS, type ServiceSettings } from '../config';
import { connectDatabase, type DatabaseConnection } from '../db/connection';
import { hasErrorCode } from '../db/store';
import { OperationalError } from '../lib/operationalError';

interface ConnectionError extends NodeJS.ErrnoException {
  responseCode?: number;
  $metadata?: { httpStatusCode?: number };
}

function createConnectionError(settingNames: string, { message, code, $metadata }: ConnectionError): OperationalError {
  const reason = $metadata?.httpStatusCode ? `HTTP status ${$metadata.httpStatusCode}` : message || code;
  return new OperationalError(
    `${settingNames}: the connection, which requires verified TLS 1.2 or later, failed: ${reason}`,
  );
}

export async function openDatabase(databaseUrl: string): Promise<DatabaseConnection> {
  const database = connectDatabase(databaseUrl, { ssl: { ...VERIFIED_TLS, verifyIdentity: true } });
  await sql`SELECT 1`.execute(database.db).catch((error) => {
    if (!hasErrorCode(error, 'ER_DBACCESS_DENIED_ERROR')) throw createConnectionError('DATABASE_URL', error);
    throw new OperationalError(
      'DATABASE_URL: this account has no privileges on the database. Run the migrate command.',
    );
  });
  return database;
}

/** `prefix` is that of the settings that `options` were read from. */
export async function openBucket(options: S3Options, prefix = ''): Promise<MediaStore> {
  const store = createS3MediaStore(options);
  await store.checkHealth().catch((error: ConnectionError) => {
    const names = error.$metadata?.httpStatusCode
      ? ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']
      : ['S3_ENDPOINT'];
    throw createConnectionError(names.map((name) => prefix + name).join(' or '), error);
  });
  return store;
}

/** Nodemailer gives a refused connection and a bad certificate the same code, but only the first has a `syscall`. */
function isSmtpOutage({ code = '', syscall, responseCode }: ConnectionError): boolean {
  return (syscall !== undefined && syscall !== 'write') || ['ETIMEDOUT', 'EDNS'].includes(code) || responseCode === 421;
}

/** Refuses a server that fails TLS or authentication. One that is down is accepted, because mail waits in the queue. */
export async function openMailer({ SMTP_URL, MAIL_FROM }: ServiceSettings, logger: Logger): Promise<Mailer> {
  const mailer = createSmtpMailer(SMTP_URL, MAIL_FROM);
  await mailer.checkHealth().catch((error) => {
    if (!isSmtpOutage(error)) throw createConnectionError('SMTP_URL', error);
    logger.warn({ error }, 'The server of SMTP_URL is unreachable');
  });
  return mailer;
}
