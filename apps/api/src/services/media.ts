import { randomBytes, randomUUID } from 'node:crypto';
import { decryptBytes, encryptBytes, KEY_LENGTH } from '../adapters/cipher';
import { isBackupRunning } from '../db/backupLock';
import { addMilliseconds, HOUR_MS } from '../lib/time';
import { enqueueJob, type JobDefinition } from '../models/jobs';
import {
  deleteMediaObjects,
  expireMediaObjects,
  findMediaObject,
  insertMediaObject,
  listExpiredMediaPaths,
  type MediaFilter,
  type MediaObject,
} from '../models/mediaObjects';
import type { ServiceContext } from './context';

/** In the header of an object, this ID stands for the object's own data key. */
const DATA_KEY_ID = 0;
const STAGING_LIFETIME_MS = HOUR_MS;
const DELETION_BATCH_SIZE = 50;

export const deleteExpiredMediaJob: JobDefinition<null> = { type: 'deleteExpiredMedia', queue: 'bulk' };

export class MissingMediaError extends Error {
  override readonly name = 'MissingMediaError';
}

export type NewMedia = Omit<MediaObject, 'path' | 'dataKey' | 'expiresAt'> & { expiresAt?: Date };

/**
 * Encrypts and stores `bytes`, and returns the path. Call this outside a transaction. The object expires at
 * `expiresAt`, by default in an hour, unless the transaction that refers to it calls `retainMedia`.
 */
export async function stageMedia(context: ServiceContext, bytes: Buffer, media: NewMedia): Promise<string> {
  const path = randomUUID();
  const dataKey = randomBytes(KEY_LENGTH);
  const expiresAt = media.expiresAt ?? addMilliseconds(context.getNow(), STAGING_LIFETIME_MS);
  await insertMediaObject(context, { ...media, path, expiresAt, dataKey: dataKey.toString('base64') });
  await context.mediaStore.putObject(path, encryptBytes(dataKey, DATA_KEY_ID, bytes, path));
  return path;
}

export async function readMediaObject(
  context: Pick<ServiceContext, 'mediaStore'>,
  media: Pick<MediaObject, 'path' | 'dataKey'>,
): Promise<Buffer> {
  const ciphertext = await context.mediaStore.getObject(media.path);
  if (!ciphertext) throw new MissingMediaError(`The media store has no object at ${media.path}`);
  return decryptBytes(Buffer.from(media.dataKey, 'base64'), ciphertext, media.path);
}

/** Reads an object with no access check. */
export async function readMedia(context: ServiceContext, path: string): Promise<Buffer> {
  const media = await findMediaObject(context, path);
  if (!media) throw new MissingMediaError(`No unexpired media row has the path ${path}`);
  return readMediaObject(context, media);
}

/** Makes the objects unreadable when the transaction commits. A job then deletes them from the media store. */
export async function discardMedia(context: ServiceContext, filter: MediaFilter): Promise<void> {
  if ((await expireMediaObjects(context, filter)) > 0) await enqueueJob(context, deleteExpiredMediaJob, null);
}

export async function deleteExpiredMedia(context: ServiceContext): Promise<void> {
  for (;;) {
    const paths = await listExpiredMediaPaths(context, DELETION_BATCH_SIZE);
    // A running backup may still have to copy these objects. One that starts after this check sees them as expired.
    if (paths.length === 0 || (await isBackupRunning(context.db))) return;
    await Promise.all(paths.map((path) => context.mediaStore.deleteObject(path)));
    await deleteMediaObjects(context, paths);
  }
}
