import type { ProfilePhoto } from '@deckle/shared';
import sharp, { type ResizeOptions } from 'sharp';
import type { RateLimit } from '../../adapters/rateLimiter';
import { MINUTE_MS } from '../../lib/time';
import { decodeUpload } from '../cards/photoUploads';
import type { ServiceContext } from '../context';
import { stageMedia, type NewMedia } from '../media';

const UPLOADS_PER_USER: RateLimit = { name: 'profile_upload', maxCount: 10, windowMs: MINUTE_MS };

const PHOTO_SIZES: Record<ProfilePhoto['kind'], ResizeOptions> = {
  portrait: { width: 480, height: 480, position: sharp.strategy.attention },
  card: { width: 1200, height: 1200, fit: 'inside', withoutEnlargement: true },
};

export async function decodeProfileUpload(context: ServiceContext, userId: string, bytes: Buffer): Promise<Buffer> {
  await context.rateLimiter.consume(UPLOADS_PER_USER, userId);
  return decodeUpload(bytes);
}

/** Stages an image that only `userId` can fetch by its path. */
export function stageProfileImage(
  context: ServiceContext,
  userId: string,
  bytes: Buffer,
  options: Partial<Pick<NewMedia, 'contentType' | 'expiresAt'>> = {},
): Promise<string> {
  return stageMedia(context, bytes, {
    kind: 'profile_image',
    resourceId: userId,
    userId,
    contentType: 'image/jpeg',
    ...options,
  });
}

export async function stageProfilePhoto(
  context: ServiceContext,
  userId: string,
  kind: ProfilePhoto['kind'],
  jpeg: Buffer,
): Promise<ProfilePhoto> {
  const resizedJpeg = await sharp(jpeg).resize(PHOTO_SIZES[kind]).jpeg().toBuffer();
  return { kind, path: await stageProfileImage(context, userId, resizedJpeg) };
}
