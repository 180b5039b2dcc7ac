import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFilesystemMediaStore } from '../apps/api/src/adapters/filesystemMediaStore';
import { createKeyring } from '../apps/api/src/adapters/keyring';
import type { MailMessage } from '../apps/api/src/adapters/mailer';
import { createApiServer, type HttpOptions } from '../apps/api/src/app';
import { connectDatabase } from '../apps/api/src/db/connection';
import { migrateDatabase } from '../apps/api/src/db/migrate';
import { createLogger } from '../apps/api/src/lib/logger';
import {
  createServiceContext,
  DEFAULT_REVIEW_POLICY,
  type Dependencies,
  type ServiceContext,
} from '../apps/api/src/services/context';
import { createTemporaryDatabase, dropDatabase } from './database';
import { CLIENT_DIRECTORIES } from './paths';

export interface TemporaryServer {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
  context: ServiceContext;
  /** The mail that was sent, newest first. */
  mails: MailMessage[];
  /** Stops the server and deletes its database and media. */
  close(): Promise<void>;
}

/** Starts the real API on a free loopback port with an empty database, for tests and benchmarks. It runs no jobs. */
export async function startTemporaryServer(
  dependencies: Partial<Dependencies> = {},
  httpOptions: Partial<HttpOptions> = {},
): Promise<TemporaryServer> {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'deckle-media-'));
  // The clients share this event loop. After they block it, an idle timeout would reset the socket that they reuse.
  const server = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const mails: MailMessage[] = [];
  const context = createServiceContext({
    database: connectDatabase(databaseUrl),
    keyring: createKeyring([{ id: 1, secret: randomBytes(32) }]),
    mediaStore: await createFilesystemMediaStore(mediaDirectory),
    mailer: { sendMail: async (message) => void mails.unshift(message) },
    logger: createLogger('error'),
    publicUrl: url,
    reviewPolicy: DEFAULT_REVIEW_POLICY,
    ...dependencies,
  });
  await migrateDatabase(context.db);
  server.on(
    'request',
    createApiServer(context, { ...CLIENT_DIRECTORIES, corsOrigins: [], trustedProxyCount: 1, ...httpOptions }),
  );

  async function closeServer(): Promise<void> {
    server.close().closeAllConnections();
    await context.db.destroy();
    await Promise.all([dropDatabase(databaseUrl), rm(mediaDirectory, { recursive: true, force: true })]);
  }

  return { url, databaseUrl, mediaDirectory, context, mails, close: closeServer };
}
