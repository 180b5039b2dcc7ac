import { createConnection } from 'mysql2/promise';
import { randomBytes } from 'node:crypto';
import { getDatabaseName } from '../apps/api/src/db/connection';

export const DATABASE_URL = process.env.DATABASE_URL || 'mysql://root@127.0.0.1:3306/deckle_dev';

const CONNECT_TIMEOUT_MS = 3000;

/** A problem with this machine's set-up. Its message is printed with no stack trace. */
export class SetupError extends Error {}

/** Runs `statement`, in which `??` is the name of the database, on the server of `databaseUrl`. */
async function runServerStatement(databaseUrl: string, statement: string): Promise<void> {
  if (!/^mysql:\/\//.test(databaseUrl) || !URL.canParse(databaseUrl)) {
    throw new SetupError('DATABASE_URL must have the form mysql://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  const serverUrl = new URL(databaseUrl);
  serverUrl.pathname = '';
  try {
    const connection = await createConnection({ uri: serverUrl.href, connectTimeout: CONNECT_TIMEOUT_MS });
    await connection.query(statement, [getDatabaseName(databaseUrl)]).finally(() => connection.end());
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(
      `Cannot use MySQL at ${serverUrl.hostname}:${serverUrl.port || 3306}: ${message || code}\n` +
        'Start MySQL there, or set DATABASE_URL to mysql://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}

export function checkDatabaseServer(): Promise<void> {
  return runServerStatement(DATABASE_URL, 'SELECT 1');
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runServerStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ?? CHARACTER SET utf8mb4');
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runServerStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}

/** Creates an empty database on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const url = new URL(DATABASE_URL);
  url.pathname = `deckle_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(url.href);
  return url.href;
}

export function exitOnSetupError(error: unknown): never {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
