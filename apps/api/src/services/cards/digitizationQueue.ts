import { cardErrors, type FailureReason } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, HOUR_MS } from '../../lib/time';
import { findCard, selectCards } from '../../models/cards';
import { enqueueJob, type JobDefinition } from '../../models/jobs';
import type { StoredCard } from '../../models/storedCard';
import type { ServiceContext } from '../context';
import { getAccessibleCard } from './cardAccess';
import { applyCardEvent } from './cardStatus';
import { saveCard } from './cardWrites';

/** A photo that arrives after this timeout restarts the card. */
const UPLOAD_TIMEOUT_MS = HOUR_MS;

export const digitizeCardJob: JobDefinition<{ cardId: string }> = { type: 'digitizeCard', queue: 'recognition' };

export function hasAllPhotos({ images, expectedSides }: StoredCard): boolean {
  return images.frontImagePath !== null && expectedSides.every((side) => images[`${side}ImagePath`] !== null);
}

/** Enqueues OCR for a new or failed card, and returns the card to save. */
export async function startDigitization(transaction: ServiceContext, card: StoredCard): Promise<StoredCard> {
  const next = applyCardEvent(card, { type: 'restarted' });
  if (next.status === 'processing') await enqueueJob(transaction, digitizeCardJob, { cardId: card.id });
  return next;
}

export function retryDigitization(context: ServiceContext, userId: string, cardId: string): Promise<StoredCard> {
  return runTransaction(context, async (transaction) => {
    const card = await getAccessibleCard(transaction, userId, cardId);
    if (card.status !== 'failed') return card;
    if (!card.images.frontImagePath) throw new ApiError(cardErrors.photo_missing);
    return saveCard(transaction, card, await startDigitization(transaction, { ...card, expectedSides: ['front'] }));
  });
}

export function abortDigitization(context: ServiceContext, cardId: string, reason: FailureReason): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const card = await findCard(transaction, cardId, { forUpdate: true });
    if (card?.status !== 'processing' || (reason === 'upload_incomplete' && hasAllPhotos(card))) return;
    await saveCard(transaction, card, applyCardEvent(card, { type: 'aborted', reason }));
  });
}

export async function abortIncompleteUploads(context: ServiceContext): Promise<void> {
  const cutoff = addMilliseconds(context.getNow(), -UPLOAD_TIMEOUT_MS);
  const cards = await selectCards(context, (query) =>
    query.where('status', '=', 'processing').where('createdAt', '<', cutoff),
  );
  for (const card of cards) if (!hasAllPhotos(card)) await abortDigitization(context, card.id, 'upload_incomplete');
}
