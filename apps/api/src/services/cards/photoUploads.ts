import { cardErrors, MAX_SCANS_PER_MINUTE, type CardOutline, type CardSide } from '@deckle/shared';
import type { RateLimit } from '../../adapters/rateLimiter';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { MINUTE_MS } from '../../lib/time';
import { hashSha256 } from '../../lib/tokens';
import type { StoredCard } from '../../models/storedCard';
import { extractCardPhoto, findCardOutlines } from '../../pipeline/image/findCardOutlines';
import { ImageError } from '../../pipeline/image/imageError';
import { normalizePhoto } from '../../pipeline/image/normalizePhoto';
import { readPhotoSize } from '../../pipeline/image/raster';
import type { ServiceContext } from '../context';
import { getAccessibleCard } from './cardAccess';
import { replaceImages, stageCardImage } from './cardImages';
import { saveCard } from './cardWrites';
import { hasAllPhotos, startDigitization } from './digitizationQueue';

const UPLOADS_PER_SIDE: RateLimit = { name: 'scan', maxCount: MAX_SCANS_PER_MINUTE, windowMs: MINUTE_MS };
const OUTLINE_SEARCHES: RateLimit = { name: 'outline', maxCount: 2 * MAX_SCANS_PER_MINUTE, windowMs: MINUTE_MS };

const IMAGE_ERRORS = {
  unsupportedFormat: cardErrors.unsupported_image,
  corrupt: cardErrors.corrupt_image,
  tooManyPixels: cardErrors.too_many_pixels,
};

interface PhotoUpload {
  cardId: string;
  side: CardSide;
  bytes: Buffer;
  outline?: CardOutline;
}

/** Returns an upright JPEG with no metadata, or throws the API error that names what is wrong with `bytes`. */
export async function decodeUpload(bytes: Buffer): Promise<Buffer> {
  try {
    return await normalizePhoto(bytes);
  } catch (error) {
    throw error instanceof ImageError ? new ApiError(IMAGE_ERRORS[error.reason]) : error;
  }
}

function scaleOutline(outline: CardOutline, xFactor: number, yFactor: number): CardOutline {
  return outline.map(([x, y]) => [x * xFactor, y * yFactor]) as CardOutline;
}

async function cropToOutline(photo: Buffer, outline: CardOutline): Promise<Buffer> {
  const { width, height } = await readPhotoSize(photo);
  return extractCardPhoto(photo, scaleOutline(outline, width, height));
}

export async function findOutlines(context: ServiceContext, userId: string, bytes: Buffer): Promise<CardOutline[]> {
  await context.rateLimiter.consume(OUTLINE_SEARCHES, userId);
  const { width, height, outlines } = await findCardOutlines(await decodeUpload(bytes));
  return outlines.map((outline) => scaleOutline(outline, 1 / width, 1 / height));
}

/** Returns the stored path if this upload is a repeat. Only a failed card lets another photo replace a side. */
function findRepeatedUpload(card: StoredCard, side: CardSide, digest: string): string | undefined {
  const path = card.images[`${side}ImagePath`];
  if (path && card.uploadDigests[side] === digest) return path;
  if (path && card.status !== 'failed') throw new ApiError(cardErrors.unexpected_image);
  return undefined;
}

/** Stores one side of a card and returns its path. When this resolves, the photo and its job are durable. */
export async function uploadPhoto(
  context: ServiceContext,
  userId: string,
  { cardId, side, bytes, outline }: PhotoUpload,
): Promise<string> {
  const digest = hashSha256(bytes).toString('base64url');
  const storedPath = findRepeatedUpload(await getAccessibleCard(context, userId, cardId), side, digest);
  if (storedPath) return storedPath;
  await context.rateLimiter.consume(UPLOADS_PER_SIDE, `${userId} ${side}`);
  const photo = await decodeUpload(bytes);
  const path = await stageCardImage(context, cardId, outline ? await cropToOutline(photo, outline) : photo);
  return runTransaction(context, async (transaction) => {
    const card = await getAccessibleCard(transaction, userId, cardId);
    const concurrentPath = findRepeatedUpload(card, side, digest);
    if (concurrentPath) return concurrentPath;
    const uploadDigests = { ...card.uploadDigests, [side]: digest };
    const next = await replaceImages(transaction, { ...card, uploadDigests }, { [`${side}ImagePath`]: path });
    await saveCard(transaction, card, hasAllPhotos(next) ? await startDigitization(transaction, next) : next);
    return path;
  });
}
