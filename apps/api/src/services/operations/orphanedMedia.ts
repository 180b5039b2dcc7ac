import { z } from 'zod';
import { forEachConcurrently, splitIntoBatches } from '../../lib/asyncIterables';
import { addMilliseconds, DAY_MS } from '../../lib/time';
import { findFirstEventTime } from '../../models/auditEvents';
import { findUnknownPaths } from '../../models/mediaInventory';
import type { ServiceContext } from '../context';

/** Leaves time to notice that the wrong backup was restored before newer objects are deleted. */
export const ORPHAN_GRACE_MS = 7 * DAY_MS;
const BATCH_SIZE = 1000;
const mediaPathSchema = z.uuid();

/**
 * An object that is older than the database's first audit event is never a candidate, so a worker that is started on
 * a new, empty database deletes nothing from an existing bucket.
 */
async function* listCandidatePaths(context: ServiceContext): AsyncIterable<string> {
  const cutoff = addMilliseconds(context.getNow(), -ORPHAN_GRACE_MS);
  const firstEventTime = await findFirstEventTime(context);
  if (!firstEventTime || firstEventTime > cutoff) return;
  for await (const { path, modifiedAt } of context.mediaStore.listObjects()) {
    if (modifiedAt > firstEventTime && modifiedAt < cutoff && mediaPathSchema.safeParse(path).success) yield path;
  }
}

/** Deletes objects that have no row, and so no data key, such as those written after the backup that was restored. */
export async function deleteOrphanedMedia(context: ServiceContext): Promise<void> {
  for await (const paths of splitIntoBatches(listCandidatePaths(context), BATCH_SIZE)) {
    await forEachConcurrently(await findUnknownPaths(context, paths), (path) => context.mediaStore.deleteObject(path));
  }
}
