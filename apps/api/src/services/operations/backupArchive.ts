import { deserialize, serialize } from 'node:v8';
import { DecryptionError } from '../../adapters/cipher';
import type { MediaStore } from '../../adapters/mediaStore';
import type { Store } from '../../db/store';
import { forEachConcurrently, subtractByPath } from '../../lib/asyncIterables';
import type { MediaEntry } from '../../models/mediaInventory';

// Layout of the backup store:
//   manifests/ID        written last, so a backup that has one is complete
//   chunks/ID/SERIES/N  pages of one table's rows, or of the list of media objects
//   media/PATH          media objects as they are stored. They never change, so all backups share one copy.
// Manifests and chunks are encrypted by the keyring, with their path as associated data.
export const MANIFEST_PREFIX = 'manifests/';
export const CHUNK_PREFIX = 'chunks/';
const MEDIA_PREFIX = 'media/';
export const MEDIA_SERIES = 'media-list';

export interface BackupArchive extends Pick<Store, 'keyring'> {
  backupStore: MediaStore;
}

export interface BackupContext extends Store, BackupArchive {
  mediaStore: MediaStore;
}

export interface ChunkSeries {
  name: string;
  chunkCount: number;
  itemCount: number;
}

export interface BackupManifest {
  id: string;
  migrations: string[];
  /** The master keys that a restore needs. */
  keyIds: number[];
  tables: ChunkSeries[];
  media: ChunkSeries;
}

export interface MediaCopyResult {
  copiedCount: number;
  /** Retained objects that neither store holds. */
  missingCount: number;
}

/** IDs are UTC timestamps, so they sort by age. */
export function createBackupId(time: Date): string {
  return time.toISOString().replace(/[-:]/g, '');
}

async function writeDocument({ keyring, backupStore }: BackupArchive, path: string, value: unknown): Promise<void> {
  await backupStore.putObject(path, keyring.encrypt(serialize(value), path));
}

async function readDocument<Value>({ keyring, backupStore }: BackupArchive, path: string): Promise<Value> {
  const ciphertext = await backupStore.getObject(path);
  if (!ciphertext) throw new Error(`The backup store has no object at ${path}`);
  return deserialize(keyring.decrypt(ciphertext, path));
}

export async function writeSeries(
  archive: BackupArchive,
  backupId: string,
  name: string,
  pages: AsyncIterable<unknown[]>,
): Promise<ChunkSeries> {
  const series = { name, chunkCount: 0, itemCount: 0 };
  for await (const page of pages) {
    await writeDocument(archive, `${CHUNK_PREFIX}${backupId}/${name}/${series.chunkCount++}`, page);
    series.itemCount += page.length;
  }
  return series;
}

export async function* readSeries<Item>(
  archive: BackupArchive,
  backupId: string,
  { name, chunkCount }: ChunkSeries,
): AsyncIterable<Item[]> {
  for (let index = 0; index < chunkCount; index++) {
    yield readDocument<Item[]>(archive, `${CHUNK_PREFIX}${backupId}/${name}/${index}`);
  }
}

export function writeManifest(archive: BackupArchive, manifest: BackupManifest): Promise<void> {
  return writeDocument(archive, MANIFEST_PREFIX + manifest.id, manifest);
}

export function readManifest(archive: BackupArchive, backupId: string): Promise<BackupManifest> {
  return readDocument(archive, MANIFEST_PREFIX + backupId);
}

/** Lists the complete backups, oldest first. One that the keyring cannot open has no `manifest`. */
export async function listBackups(archive: BackupArchive): Promise<{ id: string; manifest?: BackupManifest }[]> {
  const backups = [];
  for await (const { path } of archive.backupStore.listObjects(MANIFEST_PREFIX)) {
    const id = path.slice(MANIFEST_PREFIX.length);
    const manifest = await readManifest(archive, id).catch((error): undefined => {
      if (!(error instanceof DecryptionError)) throw error;
    });
    backups.push({ id, manifest });
  }
  return backups;
}

export async function* listBackupMedia(archive: BackupArchive, manifest: BackupManifest): AsyncIterable<MediaEntry> {
  for await (const page of readSeries<MediaEntry>(archive, manifest.id, manifest.media)) yield* page;
}

/** Returns the backup store's copies of media objects, under the paths that they have in the media store. */
export function getMediaMirror({ backupStore }: BackupArchive): MediaStore {
  return {
    putObject: (path, bytes) => backupStore.putObject(MEDIA_PREFIX + path, bytes),
    getObject: (path) => backupStore.getObject(MEDIA_PREFIX + path),
    deleteObject: (path) => backupStore.deleteObject(MEDIA_PREFIX + path),
    async *listObjects(prefix = '') {
      for await (const object of backupStore.listObjects(MEDIA_PREFIX + prefix)) {
        yield { ...object, path: object.path.slice(MEDIA_PREFIX.length) };
      }
    },
    checkHealth: () => backupStore.checkHealth(),
  };
}

/** Copies those of `entries`, which ascend by path, that `target` lacks. */
export async function copyMedia(
  entries: AsyncIterable<MediaEntry>,
  source: MediaStore,
  target: MediaStore,
): Promise<MediaCopyResult> {
  const result = { copiedCount: 0, missingCount: 0 };
  await forEachConcurrently(subtractByPath(entries, target.listObjects()), async ({ path, isRetained }) => {
    const bytes = await source.getObject(path);
    if (bytes) {
      await target.putObject(path, bytes);
      result.copiedCount++;
    } else if (isRetained) {
      result.missingCount++;
    }
  });
  return result;
}
