import type { Quad, RasterImage } from '../types';
import { computeDistance, estimateAspectRatio, scaleQuad } from './geometry';
import { decodePhoto, resizeImage, warpQuad } from './raster';

/** Lines are sampled from the rectified card again, so a small card is enlarged to keep that from adding blur. */
const MIN_CARD_LENGTH = 1200;
const MAX_CARD_LENGTH = 1600;

/** The long side, in pixels, at which a photo is decoded first. libjpeg halves a 12-megapixel photo as it decodes. */
export const PREVIEW_LENGTH = 2000;

function measureLongestSide([a, b, c, d]: Quad): number {
  return Math.max(computeDistance(a, b), computeDistance(b, c), computeDistance(c, d), computeDistance(d, a));
}

/**
 * Returns the front view of `region`, which refers to `preview`, a reduced decoding of `jpeg`. If the region is small
 * there, `jpeg` is decoded again at a higher resolution.
 */
export async function rectifyRegion(jpeg: Buffer, preview: RasterImage, region: Quad): Promise<RasterImage> {
  if (Math.min(preview.width, preview.height) < 2) return resizeImage(preview, { width: 2, height: 2 });
  const regionLength = measureLongestSide(region);
  const hasLostDetail = Math.max(preview.width, preview.height) === PREVIEW_LENGTH && regionLength < PREVIEW_LENGTH / 2;
  const photo = hasLostDetail
    ? await decodePhoto(jpeg, Math.round((PREVIEW_LENGTH * MAX_CARD_LENGTH) / regionLength))
    : preview;
  const scale = photo.width / preview.width;
  const length = Math.max(MIN_CARD_LENGTH, Math.min(MAX_CARD_LENGTH, scale * regionLength));
  const aspectRatio = estimateAspectRatio(region, preview);
  const width = Math.max(2, Math.round(length * Math.min(1, aspectRatio)));
  const height = Math.max(2, Math.round(length / Math.max(1, aspectRatio)));
  return warpQuad(photo, scaleQuad(region, scale), { width, height });
}
