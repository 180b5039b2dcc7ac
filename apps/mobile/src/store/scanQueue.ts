import { cardSideSchema } from '@deckle/shared';
import { createId } from '../lib/ids';
import { createImageStore } from '../lib/imageStore';
import type { CardPhotos } from '../lib/photos';
import { scanDiscarded, scanRetried, scansQueued } from './actions';
import type { AppStore } from './createStore';
import { getCardBookId } from './localCards';
import { queueChanges } from './outbox';
import { getNextSequence } from './queueReducers';
import type { QueuedScan, RootState, ScanPhoto } from './types';

export const scanImageStore = createImageStore('scans', { isEvictable: false });

export interface ScanOptions {
  bookId?: string;
  /** A failed card that gets the photos, instead of a new card. */
  retakeCardId?: string;
}

async function storePhotos(photos: CardPhotos): Promise<ScanPhoto[]> {
  const storedPhotos: ScanPhoto[] = [];
  for (const side of cardSideSchema.options) {
    const photo = photos[side];
    if (!photo) continue;
    const imageKey = createId();
    await scanImageStore.copy(imageKey, photo.uri);
    storedPhotos.push({ side, imageKey, outline: photo.outline });
  }
  return storedPhotos;
}

/** Stores the photos of every card, or of none if one copy fails. */
async function storeAllPhotos(cards: CardPhotos[]): Promise<ScanPhoto[][]> {
  const photosByCard: ScanPhoto[][] = [];
  try {
    for (const photos of cards) photosByCard.push(await storePhotos(photos));
    return photosByCard;
  } catch (error) {
    await scanImageStore.delete(photosByCard.flat().map(({ imageKey }) => imageKey));
    throw error;
  }
}

/** Copies the photos of `cards` to durable storage, queues their uploads in one action and returns the card IDs. */
export async function queueScans(
  store: AppStore,
  cards: CardPhotos[],
  { bookId, retakeCardId }: ScanOptions = {},
): Promise<string[]> {
  const photosByCard = await storeAllPhotos(cards);
  const firstSequence = getNextSequence(store.getState().scans);
  const now = Date.now();
  const scans = photosByCard.map((photos, index): QueuedScan => ({
    id: retakeCardId ?? createId(),
    sequence: firstSequence + index,
    // Distinct times keep the batch in order in the list.
    createdAt: new Date(now + index).toISOString(),
    bookId: getCardBookId(bookId),
    photos,
    isCardCreated: retakeCardId !== undefined,
    uploadState: 'queued',
  }));
  store.dispatch(scansQueued(scans));
  await store.flush();
  return scans.map(({ id }) => id);
}

/** Queues a refused scan again. If its card is gone from the server, the photos become a new card. */
export function retryScan(store: AppStore, scan: QueuedScan): void {
  if (!scan.isCardCreated || store.getState().cards[scan.id]) return void store.dispatch(scanRetried(scan.id));
  const photos = scan.photos.map((photo) => ({ ...photo, isUploaded: false }));
  store.dispatch(
    scansQueued([
      { ...scan, id: createId(), photos, isCardCreated: false, uploadState: 'queued', errorMessage: undefined },
    ]),
  );
  store.dispatch(scanDiscarded(scan.id));
}

/** Drops a refused scan, along with the empty card that was created for it. */
export async function discardScan(store: AppStore, { id: cardId }: QueuedScan): Promise<void> {
  const card = store.getState().cards[cardId];
  if (card?.status === 'processing' && Object.keys(card.fields).length === 0)
    await queueChanges(store, [{ type: 'deleteCard', cardId }]);
  store.dispatch(scanDiscarded(cardId));
}

function listImageKeys(state: RootState): string[] {
  return [state, ...Object.values(state.suspendedQueues)]
    .flatMap(({ scans }) => Object.values(scans))
    .flatMap(({ photos }) => photos.map(({ imageKey }) => imageKey));
}

/** Deletes the photos that left the queue since `previousState`, once the queue on disk no longer refers to them. */
export async function deleteReleasedPhotos(store: AppStore, previousState: RootState): Promise<void> {
  // A sign-out also removes any photo that a crash left behind before it was queued.
  const candidateKeys = store.getState().session.user ? listImageKeys(previousState) : await scanImageStore.listKeys();
  const queuedKeys = new Set(listImageKeys(store.getState()));
  const releasedKeys = candidateKeys.filter((imageKey) => !queuedKeys.has(imageKey));
  if (releasedKeys.length === 0) return;
  await store.flush();
  await scanImageStore.delete(releasedKeys);
}
