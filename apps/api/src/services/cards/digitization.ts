import { FIELD_KEYS, type CardContent, type CardImages, type FieldRegion } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { findCard } from '../../models/cards';
import type { StoredCard } from '../../models/storedCard';
import { digitizeCard } from '../../pipeline/digitizeCard';
import { createThumbnail, encodeJpeg } from '../../pipeline/image/encodeImage';
import type { DigitizedCard, OcrEngine, TextSpan } from '../../pipeline/types';
import { reportError, type ServiceContext } from '../context';
import { readMedia } from '../media';
import { replaceImages, stageCardImage } from './cardImages';
import { applyCardEvent } from './cardStatus';
import { saveCard } from './cardWrites';
import { abortDigitization } from './digitizationQueue';
import { findDuplicateId } from './duplicates';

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

function getRegion({ sides }: DigitizedCard, images: CardImages, spans: TextSpan[]): FieldRegion | undefined {
  const side = sides.find((candidate) => candidate.side === spans[0]?.side);
  const imagePath = side && images[`${side.side}RectifiedPath`];
  if (!imagePath) return undefined;
  const boxes = spans.flatMap((span) => (span.side === side.side ? (side.lines[span.lineIndex]?.box ?? []) : []));
  const left = Math.round(Math.min(...boxes.map((box) => box.left)));
  const top = Math.round(Math.min(...boxes.map((box) => box.top)));
  const width = Math.round(Math.max(...boxes.map((box) => box.left + box.width))) - left;
  const height = Math.round(Math.max(...boxes.map((box) => box.top + box.height))) - top;
  return { imagePath, imageWidth: side.width, imageHeight: side.height, left, top, width, height };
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
      const region = getRegion(result, card.images, field?.spans ?? []);
      content.fieldStates[fieldKey] = { source: 'ocr', verification: needsReview ? 'unverified' : 'verified', region };
    }
  }
  return { ...card, ...content, unassignedText: result.unassigned.map(({ text }) => text) };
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
  const rectifiedImages = await stageRectifiedImages(context, cardId, result);
  await runTransaction(context, async (transaction) => {
    const card = await findCard(transaction, cardId, { forUpdate: true });
    const hasSamePhotos = card?.images.frontImagePath === frontImagePath && card.images.backImagePath === backImagePath;
    if (card?.status !== 'processing' || !hasSamePhotos) return;
    const recognizedCard = applyRecognition(await replaceImages(transaction, card, rectifiedImages), result);
    const hasText = result.sides.some((side) => side.lines.length + side.qrTexts.length > 0);
    const next = applyCardEvent(
      recognizedCard,
      hasText ? { type: 'recognized' } : { type: 'aborted', reason: 'no_text' },
    );
    await saveCard(transaction, card, { ...next, duplicateOfId: await findDuplicateId(transaction, next) });
  });
}
