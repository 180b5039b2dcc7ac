import { assignFields } from './fields/assignFields';
import { rotateCorners, roundQuad, scaleQuad } from './image/geometry';
import { decodePhoto, readPhotoSize, rotateImage } from './image/raster';
import { readQrCodes } from './image/readQrCodes';
import { PREVIEW_LENGTH, rectifyRegion } from './image/rectifyRegion';
import { locateCard } from './locateCard';
import { traceStage } from './traceStage';
import type { CardSide, DigitizedCard, DigitizedSide, OcrEngine } from './types';

async function digitizeSide(engine: OcrEngine, side: CardSide, jpeg: Buffer): Promise<DigitizedSide> {
  const preview = await traceStage('decode', () => decodePhoto(jpeg, PREVIEW_LENGTH));
  const location = await locateCard(engine, preview);
  const card = await traceStage('rectify', () => rectifyRegion(jpeg, preview, location.region));
  const { rotation, lines } = await engine.recognizePage(card);
  const image = await rotateImage(card, rotation);
  const qrTexts = await traceStage('qr', () => readQrCodes(image));

  const scale = (await readPhotoSize(jpeg)).width / preview.width;
  const corners = location.corners ? roundQuad(scaleQuad(rotateCorners(location.corners, rotation / 90), scale)) : null;
  return { side, width: image.width, height: image.height, lines, qrTexts, image, corners };
}

/** Reads a card from its photos, which are results of `normalizePhoto`. A photo with no text gives no lines. */
export async function digitizeCard(
  engine: OcrEngine,
  photos: { front: Buffer; back?: Buffer },
): Promise<DigitizedCard> {
  const sides = [await digitizeSide(engine, 'front', photos.front)];
  if (photos.back) sides.push(await digitizeSide(engine, 'back', photos.back));
  return { ...(await traceStage('assign', async () => assignFields(sides))), sides };
}
