import { listTables, type RawRow } from '../../db/introspection';
import { listAppliedMigrations, migrateDatabase, MIGRATION_NAMES } from '../../db/migrate';
import { runTransaction } from '../../db/store';
import { OperationalError } from '../../lib/operationalError';
import { recordAuditEvent } from '../../models/auditEvents';
import { countRows, insertRows, withoutForeignKeyChecks } from '../../models/rawRows';
import type { BackupResult } from './backup';
import {
  copyMedia,
  getMediaMirror,
  listBackupMedia,
  readManifest,
  readSeries,
  type BackupContext,
  type BackupManifest,
} from './backupArchive';
import { requireRegisteredKeys } from './keyRegistry';

async function requireRestorable(context: BackupContext, { id, keyIds, migrations }: BackupManifest): Promise<void> {
  const absentKeyId = keyIds.find((keyId) => !context.keyring.keyIds.includes(keyId));
  if (absentKeyId) throw new OperationalError(`ENCRYPTION_KEYS: backup ${id} needs key ${absentKeyId}`);
  if (migrations.some((name) => !MIGRATION_NAMES.includes(name))) {
    throw new OperationalError(`Backup ${id} was written by a newer release. Restore it with that release.`);
  }
  const hasNewerSchema = (await listAppliedMigrations(context.db)).some((name) => !migrations.includes(name));
  const rowCounts = await Promise.all((await listTables(context.db)).map(({ name }) => countRows(context, name)));
  if (hasNewerSchema || rowCounts.some((rowCount) => rowCount > 0)) {
    throw new OperationalError('DATABASE_URL: the database is not empty. Restore into a new database.');
  }
}

async function insertSnapshot(transaction: BackupContext, { id, tables }: BackupManifest): Promise<void> {
  await withoutForeignKeyChecks(transaction, async () => {
    for (const table of tables) {
      for await (const rows of readSeries<RawRow>(transaction, id, table))
        await insertRows(transaction, table.name, rows);
    }
  });
  await requireRegisteredKeys(transaction);
}

/**
 * Restores a backup into an empty database and migrates it to this release. The rows are inserted last and in one
 * transaction, so an interrupted restore leaves none and can be run again.
 */
export async function restoreBackup(context: BackupContext, backupId: string): Promise<BackupResult> {
  const manifest = await readManifest(context, backupId);
  await requireRestorable(context, manifest);
  const copyResult = await copyMedia(listBackupMedia(context, manifest), getMediaMirror(context), context.mediaStore);
  await migrateDatabase(context.db, manifest.migrations);
  await runTransaction(context, (transaction) => insertSnapshot(transaction, manifest));
  await migrateDatabase(context.db);
  await recordAuditEvent(context, { action: 'backup.restored' });
  return { manifest, ...copyResult };
}
