import type { CardOutline } from '@deckle/shared';

export interface Size {
  width: number;
  height: number;
}

export interface CropRectangle extends Size {
  originX: number;
  originY: number;
}

/** The margin around a crop, as a fraction of its longer side. The server needs some background to find the edges. */
const CROP_MARGIN_RATIO = 0.08;

/** Returns the whole pixels of `bounds` that `rectangle` covers once the margin is added. */
function expandRectangle({ originX, originY, width, height }: CropRectangle, bounds: Size): CropRectangle {
  const margin = Math.max(width, height) * CROP_MARGIN_RATIO;
  const left = Math.max(0, Math.floor(originX - margin));
  const top = Math.max(0, Math.floor(originY - margin));
  const right = Math.min(bounds.width, Math.ceil(originX + width + margin));
  const bottom = Math.min(bounds.height, Math.ceil(originY + height + margin));
  return { originX: left, originY: top, width: right - left, height: bottom - top };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/**
 * Returns the part of `photo` that a centred, filling preview of `previewSize` showed, plus a margin. The crop ignores
 * the guide on purpose: a card that overhangs it stays whole, and the server crops to the card's real outline.
 */
export function getPreviewCrop(photo: Size, previewSize: Size): CropRectangle {
  const { width, height } = fitSize(previewSize, photo);
  return expandRectangle(
    { originX: (photo.width - width) / 2, originY: (photo.height - height) / 2, width, height },
    photo,
  );
}

export function getOutlineCrop(photo: Size, outline: CardOutline): CropRectangle {
  const xValues = outline.map(([x]) => x * photo.width);
  const yValues = outline.map(([, y]) => y * photo.height);
  const originX = Math.min(...xValues);
  const originY = Math.min(...yValues);
  return expandRectangle(
    { originX, originY, width: Math.max(...xValues) - originX, height: Math.max(...yValues) - originY },
    photo,
  );
}

/** Converts `outline` from fractions of `photo` to fractions of its part `crop`. */
export function rescaleOutline(outline: CardOutline, photo: Size, crop: CropRectangle): CardOutline {
  return outline.map(([x, y]) => [
    (x * photo.width - crop.originX) / crop.width,
    (y * photo.height - crop.originY) / crop.height,
  ]) as CardOutline;
}
