import { commonErrors, MAX_BATCH_SIZE, mediaEndpoints, type CardImages } from '@deckle/shared';
import { callApi, downloadBytes } from '../api/client';
import { createApiError, isRejection } from '../api/errors';
import { splitIntoBatches } from '../lib/collections';
import { createImageStore } from '../lib/imageStore';
import { SCAN_PATH_PREFIX } from './localCards';
import { scanImageStore } from './scanQueue';
import { selectCards } from './selectors';
import type { SessionScope } from './sessionScope';
import type { RootState } from './types';

/** The thumbnails of this many of the newest cards are downloaded in advance. Other images are stored once viewed. */
const PREFETCHED_CARD_COUNT = 2000;
const PREFETCH_CONCURRENCY = 3;

const mediaImageStore = createImageStore('media', { isEvictable: true });

let openBatch: { paths: string[]; urls: Promise<Record<string, string>> } | undefined;

/** Returns a signed URL. The calls of one tick, such as those of a list's rows, share a request. */
async function signMediaPath(path: string): Promise<string | undefined> {
  if (!openBatch || openBatch.paths.length === MAX_BATCH_SIZE) {
    const paths: string[] = [];
    const urls = new Promise((resolve) => setTimeout(resolve, 0)).then(async () => {
      if (openBatch?.paths === paths) openBatch = undefined;
      return (await callApi(mediaEndpoints.signMediaUrls, { body: { paths } })).urls;
    });
    openBatch = { paths, urls };
  }
  openBatch.paths.push(path);
  return (await openBatch.urls)[path];
}

async function downloadImage(path: string, url: string | undefined, signal: AbortSignal): Promise<void> {
  if (!url) throw createApiError(commonErrors.not_found);
  const bytes = await downloadBytes(url, signal);
  if (!signal.aborted) await mediaImageStore.write(path, bytes);
}

/** Returns a local URI for the image at the media path `path`, which is downloaded unless it is on the device. */
export async function loadImageUri(path: string, signal: AbortSignal): Promise<string | null> {
  if (path.startsWith(SCAN_PATH_PREFIX)) return scanImageStore.getUri(path.slice(SCAN_PATH_PREFIX.length));
  const storedUri = await mediaImageStore.getUri(path);
  if (storedUri) return storedUri;
  await downloadImage(path, await signMediaPath(path), signal);
  return mediaImageStore.getUri(path);
}

export async function prefetchThumbnails({ getState, signal }: SessionScope): Promise<void> {
  const storedPaths = new Set(await mediaImageStore.listKeys());
  const missingPaths = selectCards(getState())
    .slice(0, PREFETCHED_CARD_COUNT)
    .flatMap(({ thumbnailPath, uploadState }) =>
      thumbnailPath && !uploadState && !storedPaths.has(thumbnailPath) ? [thumbnailPath] : [],
    );
  const skipRejection = (error: unknown): void => {
    if (!isRejection(error)) throw error;
  };
  for (const paths of splitIntoBatches(missingPaths, MAX_BATCH_SIZE)) {
    const { urls } = await callApi(mediaEndpoints.signMediaUrls, { body: { paths }, signal });
    for (const concurrentPaths of splitIntoBatches(paths, PREFETCH_CONCURRENCY)) {
      await Promise.all(concurrentPaths.map((path) => downloadImage(path, urls[path], signal).catch(skipRejection)));
    }
  }
}

function listImagePaths(card: CardImages): (string | null)[] {
  return [
    card.frontImagePath,
    card.backImagePath,
    card.frontRectifiedPath,
    card.backRectifiedPath,
    card.thumbnailPath,
    ...card.mergedImagePaths,
  ];
}

/** Deletes each stored image that no cached card refers to, and returns the deleted paths. */
export async function pruneImages(getState: () => RootState): Promise<string[]> {
  const storedPaths = await mediaImageStore.listKeys();
  const referencedPaths = new Set(Object.values(getState().cards).flatMap(listImagePaths));
  const orphanedPaths = storedPaths.filter((path) => !referencedPaths.has(path));
  await mediaImageStore.delete(orphanedPaths);
  return orphanedPaths;
}
