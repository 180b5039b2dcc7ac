import { FIELD_KEYS, type CardContent, type CardImages } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { findCard } from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import { getUser } from '../../models/users';
import { digitizeCard } from '../../pipeline/digitizeCard';
import { createThumbnail, encodeJpeg } from '../../pipeline/image/encodeImage';
import type { DigitizedCard, OcrEngine } from '../../pipeline/types';
import { reportError, type ServiceContext } from '../context';
import { readMedia } from '../media';
import { openReview, stageReview } from '../review/taskCreation';
import { replaceImages, stageCardImage } from './cardImages';
import { applyCardEvent } from './cardStatus';
import { saveCard } from './cardWrites';
import { abortDigitization } from './digitizationQueue';
import { findDuplicateId } from './duplicates';
import { findFieldRegion } from './fieldRegions';

async function stageRectifiedImages(
  context: ServiceContext,
  cardId: string,
  { sides }: DigitizedCard,
): Promise<Partial<CardImages>> {
  const images: Partial<CardImages> = {};
  for (const { side, image } of sides) {
    const jpeg = await encodeJpeg(image);
    images[`${side}RectifiedPath`] = await stageCardImage(context, cardId, jpeg);
    images.thumbnailPath ??= await stageCardImage(context, cardId, await createThumbnail(jpeg));
  }
  return images;
}

/** Replaces the card's earlier readings with `result`. Values that a user typed stay. */
function applyRecognition(card: StoredCard, result: DigitizedCard): StoredCard {
  const content: Pick<CardContent, 'fields' | 'fieldStates'> = { fields: {}, fieldStates: {} };
  for (const fieldKey of FIELD_KEYS) {
    const field = result.fields[fieldKey];
    const needsReview = result.reviewFields.includes(fieldKey);
    if (card.fieldStates[fieldKey]?.source === 'user_edited') {
      content.fields[fieldKey] = card.fields[fieldKey];
      content.fieldStates[fieldKey] = card.fieldStates[fieldKey];
    } else if (field || needsReview) {
      if (field) content.fields[fieldKey] = field.value;
      const region = findFieldRegion(result.sides, card.images, field?.spans ?? []);
      content.fieldStates[fieldKey] = { source: 'ocr', verification: needsReview ? 'unverified' : 'verified', region };
    }
  }
  return { ...card, ...content, unassignedText: result.unassigned.map(({ text }) => text).filter(Boolean) };
}

/** Stores `result` and opens its review, unless the photos or the status have changed since `queuedCard` was read. */
export async function storeRecognition(
  context: ServiceContext,
  queuedCard: StoredCard,
  result: DigitizedCard,
): Promise<void> {
  const { frontImagePath, backImagePath } = queuedCard.images;
  const rectifiedImages = await stageRectifiedImages(context, queuedCard.id, result);
  const review = await stageReview(context, queuedCard, result);
  const hasText = result.sides.some((side) => side.lines.length + side.qrTexts.length > 0);
  await runTransaction(context, async (transaction) => {
    // Turning review off takes the same lock, so it either precedes this review or ends it.
    if (queuedCard.ownerId && review.candidates.length > 0)
      await getUser(transaction, queuedCard.ownerId, { forUpdate: true });
    const card = await findCard(transaction, queuedCard.id, { forUpdate: true });
    const hasSamePhotos = card?.images.frontImagePath === frontImagePath && card.images.backImagePath === backImagePath;
    if (card?.status !== 'processing' || !hasSamePhotos) return;
    const recognizedCard = applyRecognition(await replaceImages(transaction, card, rectifiedImages), result);
    const next = applyCardEvent(
      await openReview(transaction, recognizedCard, review),
      hasText ? { type: 'recognized' } : { type: 'aborted', reason: 'no_text' },
    );
    await saveCard(transaction, card, { ...next, duplicateOfId: await findDuplicateId(transaction, next) });
  });
}

/** Runs OCR on a card's photos, outside any transaction, and stores the result. Safe to run twice. */
export async function digitizeStoredCard(context: ServiceContext, engine: OcrEngine, cardId: string): Promise<void> {
  const queuedCard = await findCard(context, cardId);
  if (queuedCard?.status !== 'processing' || !queuedCard.images.frontImagePath) return;
  const { frontImagePath, backImagePath } = queuedCard.images;
  const photos = {
    front: await readMedia(context, frontImagePath),
    back: backImagePath ? await readMedia(context, backImagePath) : undefined,
  };
  const result = await digitizeCard(engine, photos).catch((error) =>
    reportError(context, error, 'Recognition failed', { cardId }),
  );
  if (!result) return abortDigitization(context, cardId, 'unreadable_image');
  await storeRecognition(context, queuedCard, result);
}
