import type { CardOutline } from '@deckle/shared';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getOutlineCrop, getPreviewCrop, rescaleOutline, type CropRectangle, type Size } from './cropGeometry';

/** The longer side of a photo of one card. Recognition gains nothing from more pixels. */
export const MAX_CARD_PHOTO_SIDE = 2560;
/** The longer side of a photo of several cards. */
const MAX_GROUP_PHOTO_SIDE = 4096;
const SHRINK_RATIO = 0.7;
export const JPEG_QUALITY = 0.88;

/** A local image. The size is 0 by 0 where it is unknown. */
export interface Photo extends Size {
  uri: string;
  /** The card that is meant, where the photo shows parts of its neighbours. */
  outline?: CardOutline;
}

export interface CardPhotos {
  front: Photo;
  back?: Photo;
}

/** Decodes `uri`, which applies its EXIF orientation, and frees the bitmap once `readImage` has finished. */
async function withDecodedImage<Result>(uri: string, readImage: (image: ImageRef) => Promise<Result>): Promise<Result> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

async function saveJpeg(source: ImageRef, maxSide: number, crop?: CropRectangle): Promise<Photo> {
  const context = ImageManipulator.manipulate(source);
  const size = crop ?? source;
  if (crop) context.crop(crop);
  if (Math.max(size.width, size.height) > maxSide)
    context.resize(size.width > size.height ? { width: maxSide } : { height: maxSide });
  const image = await context.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return { uri, width, height };
}

/** Crops a camera picture to what the viewfinder showed. */
export function cropToPreview(uri: string, previewSize: Size): Promise<Photo> {
  return withDecodedImage(uri, (image) => saveJpeg(image, MAX_CARD_PHOTO_SIDE, getPreviewCrop(image, previewSize)));
}

/** Returns an upright JPEG of a photo of several cards that is within the upload limit. */
export function normalizeGroupPhoto(uri: string): Promise<Photo> {
  return withDecodedImage(uri, (image) => saveJpeg(image, MAX_GROUP_PHOTO_SIDE));
}

/** Returns one photo per outline, so that each card uploads only its own part of the photo. */
export function cropOutlines(uri: string, outlines: CardOutline[]): Promise<Photo[]> {
  return withDecodedImage(uri, async (image) => {
    const photos: Photo[] = [];
    for (const outline of outlines) {
      const crop = getOutlineCrop(image, outline);
      photos.push({
        ...(await saveJpeg(image, MAX_CARD_PHOTO_SIDE, crop)),
        outline: rescaleOutline(outline, image, crop),
      });
    }
    return photos;
  });
}

/** Returns a smaller copy of a photo that was too large to upload, or `null` if a smaller one would lose legibility. */
export function shrinkPhoto(uri: string): Promise<Photo | null> {
  return withDecodedImage(uri, async (image) => {
    const maxSide = Math.min(MAX_CARD_PHOTO_SIDE, Math.round(Math.max(image.width, image.height) * SHRINK_RATIO));
    return maxSide < MAX_CARD_PHOTO_SIDE / 2 ? null : saveJpeg(image, maxSide);
  });
}
