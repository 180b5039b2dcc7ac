import { NO_IMAGES } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../apps/api/src/db/store';
import { buildCard } from '../apps/api/src/models/storedCard';
import type { DigitizedCard } from '../apps/api/src/pipeline/types';
import { stageCardImage } from '../apps/api/src/services/cards/cardImages';
import { insertCard } from '../apps/api/src/services/cards/cardWrites';
import { storeRecognition } from '../apps/api/src/services/cards/digitization';
import type { ServiceContext } from '../apps/api/src/services/context';
import { createCardContent } from '@deckle/shared';

/**
 * Adds a scanned card to a member's personal book as the worker would after OCR gave `result`, and returns its ID.
 * The caller thereby decides which fields go to review.
 */
export async function addRecognizedCard(
  context: ServiceContext,
  userId: string,
  photo: Buffer,
  result: DigitizedCard,
): Promise<string> {
  const id = randomUUID();
  const card = buildCard(context.getNow(), {
    ...createCardContent({}, 'ocr'),
    id,
    bookId: userId,
    ownerId: userId,
    status: 'processing',
    expectedSides: ['front'],
    images: { ...NO_IMAGES, frontImagePath: await stageCardImage(context, id, photo) },
  });
  await storeRecognition(
    context,
    await runTransaction(context, (transaction) => insertCard(transaction, card)),
    result,
  );
  return id;
}
