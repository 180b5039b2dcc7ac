import { cardEndpoints, cardErrors, createFileTooLargeError, MAX_IMAGE_BYTES } from '@deckle/shared';
import { callApi } from '../api/client';
import { ApiError, createApiError, getErrorMessage, getRetryAfterMs, hasErrorStatus, isRejection } from '../api/errors';
import { reportError } from '../lib/crashReporting';
import { createId } from '../lib/ids';
import { shrinkPhoto } from '../lib/photos';
import { getBackoffMs } from '../lib/scheduler';
import { runWithTabLock } from '../lib/tabs';
import { scanCardCreated, scanUpdated, scanUploaded } from './actions';
import { createCard } from './outbox';
import { scanImageStore } from './scanQueue';
import { selectScans } from './selectors';
import type { SessionScope } from './sessionScope';
import type { QueuedScan, ScanPhoto } from './types';

const MAX_QUEUE_BACKOFF_MS = 30_000;
const MAX_SCAN_BACKOFF_MS = 15 * 60_000;

function findUnsentPhoto({ getState }: SessionScope, scanId: string): ScanPhoto | undefined {
  return getState().scans[scanId]?.photos.find(({ isUploaded }) => !isUploaded);
}

function replacePhoto({ getState, dispatch }: SessionScope, id: string, newPhoto: ScanPhoto): void {
  const photos = getState().scans[id]?.photos.map((photo) => (photo.side === newPhoto.side ? newPhoto : photo));
  if (photos) dispatch(scanUpdated({ id, photos }));
}

async function uploadScan(scope: SessionScope, { id, bookId, photos, isCardCreated }: QueuedScan): Promise<void> {
  const { dispatch, signal } = scope;
  if (!isCardCreated)
    dispatch(scanCardCreated(await createCard({ id, bookId, imageSides: photos.map(({ side }) => side) }, signal)));
  for (const photo of photos.filter(({ isUploaded }) => !isUploaded)) {
    const file = await scanImageStore.getBlob(photo.imageKey);
    if (!file) throw createApiError(cardErrors.photo_missing);
    if (file.size > MAX_IMAGE_BYTES) throw createApiError(createFileTooLargeError(MAX_IMAGE_BYTES));
    const body = { side: photo.side, outline: photo.outline?.flat().join(',') };
    await callApi(cardEndpoints.uploadImage, { params: { id }, body, file, signal });
    replacePhoto(scope, id, { ...photo, isUploaded: true });
  }
  dispatch(scanUploaded(id));
}

/** Replaces the photo that got a 413 with a smaller copy. A format that the device cannot decode stays as it is. */
async function shrinkUnsentPhoto(scope: SessionScope, scanId: string): Promise<void> {
  const photo = findUnsentPhoto(scope, scanId);
  const uri = photo && (await scanImageStore.getUri(photo.imageKey));
  const smallerPhoto = uri && (await shrinkPhoto(uri).catch(() => null));
  if (!photo || !smallerPhoto || scope.signal.aborted) return;
  const imageKey = createId();
  await scanImageStore.copy(imageKey, smallerPhoto.uri);
  replacePhoto(scope, scanId, { ...photo, imageKey });
}

/**
 * Returns the scheduler task that uploads the scan queue, oldest first. A 413 or a 500 delays only its own scan. A 429
 * or a connection failure pauses the queue. Any other 4xx parks the scan until the user retries or discards it.
 */
export function createUploadTask(scope: SessionScope): () => Promise<number> {
  const backoffs = new Map<string, { failureCount: number; retryTime: number }>();
  let queueFailureCount = 0;
  let resumeTime = 0;

  function getRetryTime({ id, uploadState, errorMessage }: QueuedScan): number {
    if (uploadState === 'rejected') return Infinity;
    return errorMessage ? (backoffs.get(id)?.retryTime ?? 0) : 0;
  }

  /** Records the failure on the scan, and throws `error` again if it concerns the whole queue. */
  async function handleFailure({ id }: QueuedScan, error: unknown): Promise<void> {
    const errorMessage = getErrorMessage(error);
    const isTooLarge = hasErrorStatus(error, 413);
    if (isTooLarge || hasErrorStatus(error, 500)) {
      const failureCount = (backoffs.get(id)?.failureCount ?? 0) + 1;
      backoffs.set(id, { failureCount, retryTime: Date.now() + getBackoffMs(failureCount + 1, MAX_SCAN_BACKOFF_MS) });
      scope.dispatch(scanUpdated({ id, uploadState: isTooLarge ? 'tooLarge' : 'queued', errorMessage }));
      if (isTooLarge) await shrinkUnsentPhoto(scope, id);
    } else if (isRejection(error)) {
      scope.dispatch(scanUpdated({ id, uploadState: 'rejected', errorMessage }));
    } else {
      const uploadState = hasErrorStatus(error, 429) ? 'rateLimited' : 'queued';
      scope.dispatch(scanUpdated({ id, uploadState, errorMessage: undefined }));
      throw error;
    }
  }

  /** Returns whether a scan was due. */
  async function uploadNextScan(): Promise<boolean> {
    const scan = selectScans(scope.getState()).find((candidate) => getRetryTime(candidate) <= Date.now());
    if (!scan || scope.signal.aborted) return false;
    await uploadScan(scope, scan).catch((error: unknown) => handleFailure(scan, error));
    await scope.flush();
    return true;
  }

  return async () => {
    if (Date.now() < resumeTime) return resumeTime - Date.now();
    try {
      while (await runWithTabLock('scans', uploadNextScan)) queueFailureCount = 0;
      return Math.min(...selectScans(scope.getState()).map(getRetryTime)) - Date.now();
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      const retryAfterMs = getRetryAfterMs(error);
      resumeTime = Date.now() + (retryAfterMs ?? 0);
      return retryAfterMs ?? getBackoffMs(++queueFailureCount, MAX_QUEUE_BACKOFF_MS);
    }
  };
}
