import { withBackupLock } from '../../db/backupLock';
import { listTables } from '../../db/introspection';
import { listAppliedMigrations } from '../../db/migrate';
import { forEachConcurrently, subtractByPath } from '../../lib/asyncIterables';
import { addMilliseconds, DAY_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import { listRegisteredKeys } from '../../models/encryptionKeys';
import { readMediaPages } from '../../models/mediaInventory';
import { countRows, readRowPages } from '../../models/rawRows';
import {
  CHUNK_PREFIX,
  copyMedia,
  createBackupId,
  getMediaMirror,
  listBackupMedia,
  listBackups,
  MANIFEST_PREFIX,
  MEDIA_SERIES,
  writeManifest,
  writeSeries,
  type BackupContext,
  type BackupManifest,
  type MediaCopyResult,
} from './backupArchive';
import { requireRegisteredKeys } from './keyRegistry';

export const BACKUP_ACTION = 'backup.created';

export interface BackupResult extends MediaCopyResult {
  manifest: BackupManifest;
}

async function writeSnapshot(snapshot: BackupContext): Promise<BackupManifest> {
  const id = createBackupId(snapshot.getNow());
  const migrations = await listAppliedMigrations(snapshot.db);
  const registeredKeys = await listRegisteredKeys(snapshot);
  const keyIds = [...new Set([snapshot.keyring.activeKeyId, ...registeredKeys.map((key) => key.id)])];
  const tables = [];
  for (const table of await listTables(snapshot.db)) {
    const series = await writeSeries(snapshot, id, table.name, readRowPages(snapshot, table));
    const rowCount = await countRows(snapshot, table.name);
    if (series.itemCount !== rowCount) throw new Error(`Read ${series.itemCount} of ${rowCount} rows of ${table.name}`);
    tables.push(series);
  }
  const media = await writeSeries(snapshot, id, MEDIA_SERIES, readMediaPages(snapshot));
  return { id, migrations, keyIds, tables, media };
}

/** Deletes expired backups, the chunks of interrupted ones, and the media copies that no remaining backup lists. */
async function pruneBackups(context: BackupContext, cutoffId: string): Promise<void> {
  const { backupStore } = context;
  for (const { id } of await listBackups(context))
    if (id < cutoffId) await backupStore.deleteObject(MANIFEST_PREFIX + id);
  const backups = await listBackups(context);
  await forEachConcurrently(backupStore.listObjects(CHUNK_PREFIX), async ({ path }) => {
    if (!backups.some(({ id }) => path.startsWith(`${CHUNK_PREFIX}${id}/`))) await backupStore.deleteObject(path);
  });
  const mirror = getMediaMirror(context);
  let unlistedObjects = mirror.listObjects();
  for (const { manifest } of backups) {
    // A backup whose key is kept elsewhere may list any of them.
    if (!manifest) return;
    unlistedObjects = subtractByPath(unlistedObjects, listBackupMedia(context, manifest));
  }
  await forEachConcurrently(unlistedObjects, ({ path }) => mirror.deleteObject(path));
}

/**
 * Backs up one consistent snapshot while the service runs. The backup lock defers the deletion of media objects until
 * those of the snapshot are copied.
 */
export async function createBackup(context: BackupContext, retentionDays: number): Promise<BackupResult> {
  await requireRegisteredKeys(context);
  const cutoffId = createBackupId(addMilliseconds(context.getNow(), -retentionDays * DAY_MS));
  return withBackupLock(context.db, async (connection) => {
    const manifest = await connection
      .transaction()
      .setIsolationLevel('repeatable read')
      .setAccessMode('read only')
      .execute((db) => writeSnapshot({ ...context, db }));
    const copyResult = await copyMedia(listBackupMedia(context, manifest), context.mediaStore, getMediaMirror(context));
    await writeManifest(context, manifest);
    // This fails if the connection, and with it the lock, was lost. Pruning would then race with another backup.
    await recordAuditEvent({ ...context, db: connection }, { action: BACKUP_ACTION });
    await pruneBackups(context, cutoffId);
    return { manifest, ...copyResult };
  });
}
