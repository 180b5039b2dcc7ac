import { join } from 'node:path';
import { createFilesystemMediaStore } from '../apps/api/src/adapters/filesystemMediaStore';
import { createKeyring } from '../apps/api/src/adapters/keyring';
import { createSmtpMailer } from '../apps/api/src/adapters/mailer';
import { connectDatabase, getDatabaseName } from '../apps/api/src/db/connection';
import { createLogger } from '../apps/api/src/lib/logger';
import { createServiceContext, DEFAULT_REVIEW_POLICY, type ServiceContext } from '../apps/api/src/services/context';
import { DATABASE_URL } from './database';
import { LOOPBACK_POLICY } from './outboundPolicy';
import { ROOT_DIRECTORY } from './paths';

/** Public, and readable text, which is how production recognises and refuses it. */
export const DEV_MASTER_KEY = { id: 1, secret: Buffer.from('deckle-development-key-not-safe!') };

export interface DevAddresses {
  publicUrl: string;
  smtpPort: number;
  databaseUrl?: string;
  mediaDirectory?: string;
}

/** Hands the stand-ins to the services: media on disk, and mail to the local capture. */
export async function createDevContext({
  publicUrl,
  smtpPort,
  databaseUrl = DATABASE_URL,
  mediaDirectory = process.env.MEDIA_DIRECTORY || join(ROOT_DIRECTORY, '.data', getDatabaseName(databaseUrl)),
}: DevAddresses): Promise<ServiceContext> {
  return createServiceContext({
    database: connectDatabase(databaseUrl),
    keyring: createKeyring([DEV_MASTER_KEY]),
    mediaStore: await createFilesystemMediaStore(mediaDirectory),
    mailer: createSmtpMailer({ host: '127.0.0.1', port: smtpPort }, 'Deckle <no-reply@deckle.example>'),
    logger: createLogger(process.env.LOG_LEVEL || 'warn'),
    publicUrl,
    outboundPolicy: LOOPBACK_POLICY,
    reviewPolicy: {
      timeoutHours: Number(process.env.REVIEW_TIMEOUT_HOURS || DEFAULT_REVIEW_POLICY.timeoutHours),
      allowsSoleOperator: true,
      knownAnswerShare: Number(process.env.KNOWN_ANSWER_SHARE || 0),
    },
  });
}
