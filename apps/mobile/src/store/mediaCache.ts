import { commonErrors, MAX_BATCH_SIZE, mediaEndpoints, type CardImages, type SyncedCard } from '@deckle/shared';
import { callApi, downloadBytes } from '../api/client';
import { createApiError, isRejection } from '../api/errors';
import { memoizeByIdentity, splitIntoBatches } from '../lib/collections';
import { createImageStore } from '../lib/imageStore';
import { SCAN_PATH_PREFIX } from './localCards';
import { scanImageStore } from './scanQueue';
import { selectCachedCards } from './selectors';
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

/** The paths that need no download, per session. Listing thousands of files at each change would block the UI. */
const getPrefetchedPaths = memoizeByIdentity(async (_scope: SessionScope) => new Set(await mediaImageStore.listKeys()));

export async function prefetchThumbnails(scope: SessionScope): Promise<void> {
  const { getState, signal } = scope;
  const prefetchedPaths = await getPrefetchedPaths(scope);
  const requiredPaths = new Set(
    selectCachedCards(getState())
      .slice(0, PREFETCHED_CARD_COUNT)
      .flatMap(({ thumbnailPath }) => thumbnailPath ?? []),
  );
  for (const path of prefetchedPaths) if (!requiredPaths.has(path)) prefetchedPaths.delete(path);
  const missingPaths = [...requiredPaths].filter((path) => !prefetchedPaths.has(path));
  const skipRejection = (error: unknown): void => {
    if (!isRejection(error)) throw error;
  };
  for (const paths of splitIntoBatches(missingPaths, MAX_BATCH_SIZE)) {
    const { urls } = await callApi(mediaEndpoints.signMediaUrls, { body: { paths }, signal });
    for (const concurrentPaths of splitIntoBatches(paths, PREFETCH_CONCURRENCY)) {
      await Promise.all(concurrentPaths.map((path) => downloadImage(path, urls[path], signal).catch(skipRejection)));
      for (const path of concurrentPaths) prefetchedPaths.add(path);
    }
  }
}

function listImagePaths(card: CardImages): string[] {
  const paths = [card.frontImagePath, card.backImagePath, card.frontRectifiedPath, card.backRectifiedPath];
  return [...paths, card.thumbnailPath, ...card.mergedImagePaths].filter((path) => path !== null);
}

/** Deletes the images that the cache stopped referring to between `previousState` and `state`. Returns their paths. */
export async function pruneImages(previousState: RootState, state: RootState): Promise<string[]> {
  // Losing a book or the account also concerns images of no cached card, such as My Card's portrait.
  const hasLostAccess =
    state.session.user?.id !== previousState.session.user?.id ||
    previousState.sync.books.some((book) => !state.sync.books.some(({ id }) => id === book.id));
  if (!hasLostAccess && state.cards === previousState.cards) return [];

  const listDroppedPaths = (card: SyncedCard): string[] => {
    const nextCard = state.cards[card.id];
    return nextCard === card
      ? []
      : listImagePaths(card).filter((path) => !nextCard || !listImagePaths(nextCard).includes(path));
  };
  const candidatePaths = hasLostAccess
    ? await mediaImageStore.listKeys()
    : Object.values(previousState.cards).flatMap(listDroppedPaths);
  if (candidatePaths.length === 0) return [];
  const referencedPaths = new Set(Object.values(state.cards).flatMap(listImagePaths));
  const orphanedPaths = candidatePaths.filter((path) => !referencedPaths.has(path));
  await mediaImageStore.delete(orphanedPaths);
  return orphanedPaths;
}
