import { MAX_IMAGE_PIXELS } from '@deckle/shared';
import sharp, { type Sharp } from 'sharp';
import { decodeHeic } from './decodeHeic';
import { ImageError } from './imageError';

/** Each of eight cards in one photo keeps about 1,000 pixels along its long side. */
const MAX_SIDE_LENGTH = 4096;
const JPEG_QUALITY = 93;
const SIGNATURE_LENGTH = 12;

/** Signatures are checked first, so that no other libvips loader (SVG, TIFF, GIF) sees an upload. */
const JPEG_PNG_WEBP_SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG\r\n|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(?:hei[cx]|hev[cx]|mif1|msf1)/s;

async function assertPixelLimit(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new ImageError('tooManyPixels', `Image of ${width}x${height} exceeds ${MAX_IMAGE_PIXELS} pixels`);
  }
}

async function openPhoto(bytes: Buffer): Promise<Sharp> {
  const signature = bytes.toString('latin1', 0, SIGNATURE_LENGTH);
  const isHeic = HEIC_SIGNATURE.test(signature);
  if (!isHeic && !JPEG_PNG_WEBP_SIGNATURE.test(signature)) {
    throw new ImageError('unsupportedFormat', 'Input is not a JPEG, PNG, WebP or HEIC image');
  }
  await assertPixelLimit(bytes);
  // Some cameras write JPEGs that decode correctly with warnings, so only errors and truncation are refused.
  if (!isHeic) return sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { data, width, height } = await decodeHeic(bytes);
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/**
 * Converts an uploaded JPEG, PNG, WebP or HEIC file to an upright, opaque sRGB JPEG with no metadata.
 *
 * @throws {ImageError} If `bytes` is another format, is damaged, or has more than `MAX_IMAGE_PIXELS` pixels.
 */
export async function normalizePhoto(bytes: Buffer): Promise<Buffer> {
  try {
    const photo = await openPhoto(bytes);
    return await photo
      .resize(MAX_SIDE_LENGTH, MAX_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: JPEG_QUALITY, optimiseCoding: false })
      .toBuffer();
  } catch (error) {
    if (error instanceof ImageError) throw error;
    throw new ImageError('corrupt', 'Image data is truncated or corrupt', { cause: error });
  }
}
