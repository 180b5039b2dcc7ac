import { Command } from 'commander';
import { once } from 'node:events';
import { z } from 'zod';
import { databaseSettings, readSettings } from '../config';
import { migrateDatabase, MIGRATION_NAMES } from '../db/migrate';
import { grantRuntimePrivileges } from '../db/privileges';
import { readAuditPages } from '../models/auditEvents';
import { openDatabase } from '../runtime/connections';
import { verifyStorage } from '../services/operations/storageVerification';
import { createArgumentParser, INCOMPLETE_EXIT_CODE, openMediaStore, openStore } from './commandContext';

const timeSchema = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], 'Use an ISO 8601 date, or a time with its offset.')
  .transform((text) => new Date(text));

async function runMigrations(): Promise<void> {
  const { DATABASE_URL, DATABASE_RUNTIME_USER } = readSettings(databaseSettings);
  const { db } = await openDatabase(DATABASE_URL);
  await migrateDatabase(db);
  await grantRuntimePrivileges(db, DATABASE_RUNTIME_USER);
  console.log(`The schema is at ${MIGRATION_NAMES.at(-1)}, and ${DATABASE_RUNTIME_USER} has its privileges.`);
}

async function runVerification(): Promise<void> {
  const context = { ...(await openStore()), mediaStore: await openMediaStore() };
  let problemCount = 0;
  const { rowCount, objectCount } = await verifyStorage(context, ({ type, location }) => {
    problemCount++;
    console.log(`${type} ${location}`);
  });
  console.log(`Checked ${rowCount} rows and ${objectCount} objects. Problems: ${problemCount}.`);
  if (problemCount > 0) process.exitCode = INCOMPLETE_EXIT_CODE;
}

async function printAuditLog({ since = new Date(0) }: { since?: Date }): Promise<void> {
  const database = await openDatabase(readSettings(databaseSettings).DATABASE_URL);
  for await (const events of readAuditPages(database, since)) {
    const lines = events.map((event) => `${JSON.stringify(event)}\n`);
    if (!process.stdout.write(lines.join(''))) await once(process.stdout, 'drain');
  }
}

export const databaseCommands = [
  new Command('migrate')
    .description("apply pending migrations and grant the runtime account its privileges (needs the owner's account)")
    .action(runMigrations),
  new Command('verify-storage')
    .description('check that every value and media object exists and decrypts')
    .action(runVerification),
  new Command('audit-log')
    .description('print the audit log as JSON lines')
    .option(
      '--since <time>',
      'the earliest event, in ISO 8601; a date alone is in UTC',
      createArgumentParser(timeSchema),
    )
    .action(printAuditLog),
];
