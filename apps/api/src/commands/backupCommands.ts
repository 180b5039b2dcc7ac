import { Command } from 'commander';
import { databaseSettings, readSettings, retentionSettings } from '../config';
import { grantRuntimePrivileges } from '../db/privileges';
import { OperationalError } from '../lib/operationalError';
import { createBackup, type BackupResult } from '../services/operations/backup';
import { listBackups, type BackupContext, type BackupManifest } from '../services/operations/backupArchive';
import { restoreBackup } from '../services/operations/restore';
import { INCOMPLETE_EXIT_CODE, openBackupStore, openMediaStore, openStore } from './commandContext';

async function openBackupContext(): Promise<BackupContext> {
  return { ...(await openStore()), mediaStore: await openMediaStore(), backupStore: await openBackupStore() };
}

function describeBackup({ id, tables, media, keyIds }: BackupManifest): string {
  const rowCount = tables.reduce((total, { itemCount }) => total + itemCount, 0);
  return `${id}: ${rowCount} rows, ${media.itemCount} objects, needs key ${keyIds.join(' and ')}`;
}

function printResult(verb: string, { manifest, copiedCount, missingCount }: BackupResult): void {
  console.log(`${verb} ${describeBackup(manifest)}. Copied ${copiedCount} objects.`);
  if (missingCount === 0) return;
  console.error(`${missingCount} objects were missing. verify-storage lists them.`);
  process.exitCode = INCOMPLETE_EXIT_CODE;
}

async function runBackup(): Promise<void> {
  const { BACKUP_RETENTION_DAYS } = readSettings(retentionSettings);
  printResult('Created', await createBackup(await openBackupContext(), BACKUP_RETENTION_DAYS));
}

async function printBackups(): Promise<void> {
  for (const { id, manifest } of await listBackups(await openBackupContext())) {
    console.log(manifest ? describeBackup(manifest) : `${id}: ENCRYPTION_KEYS cannot open it`);
  }
}

async function runRestore(requestedId: string): Promise<void> {
  const context = await openBackupContext();
  const backup = (await listBackups(context)).findLast(({ id }) => [id, 'latest'].includes(requestedId));
  if (!backup) throw new OperationalError(`There is no backup ${requestedId}. See list-backups.`);
  if (!backup.manifest) throw new OperationalError(`ENCRYPTION_KEYS: none of the keys opens backup ${backup.id}`);
  const result = await restoreBackup(context, backup.id);
  await grantRuntimePrivileges(context.db, readSettings(databaseSettings).DATABASE_RUNTIME_USER);
  printResult('Restored', result);
}

export const backupCommands = [
  new Command('backup').description('write an encrypted backup and delete expired ones').action(runBackup),
  new Command('list-backups').description('list the backups, oldest first').action(printBackups),
  new Command('restore')
    .description("restore a backup into an empty database (needs the owner's account)")
    .argument('<id>', 'a backup ID, or "latest"')
    .action(runRestore),
];
