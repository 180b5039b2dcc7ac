import sharp from 'sharp';
import type { RasterImage } from '../types';
import { openRaster } from './raster';

const CARD_JPEG_QUALITY = 88;
const THUMBNAIL_SIDE_LENGTH = 320;
const THUMBNAIL_JPEG_QUALITY = 75;

export function encodeJpeg(image: RasterImage, quality = CARD_JPEG_QUALITY): Promise<Buffer> {
  return openRaster(image).jpeg({ quality }).toBuffer();
}

/** Returns a JPEG whose longer side is at most 320 pixels. */
export function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize(THUMBNAIL_SIDE_LENGTH, THUMBNAIL_SIDE_LENGTH, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: THUMBNAIL_JPEG_QUALITY })
    .toBuffer();
}
