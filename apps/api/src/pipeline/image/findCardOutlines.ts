import type { Quad } from '../types';
import { encodeJpeg } from './encodeImage';
import { computeBounds, computeCenter, expandQuad, roundQuad, scaleQuad, type Size } from './geometry';
import { chooseSeparateCards } from './outline/chooseSeparateCards';
import { findOutlineCandidates } from './outline/findOutlineCandidates';
import { decodePhoto, readPhotoSize } from './raster';
import { PREVIEW_LENGTH, rectifyRegion } from './rectifyRegion';

const SEARCH_LENGTH = 720;
const EDGE_LINE_COUNT = 220;
/** Trims the desk and any touching neighbour, and leaves no edge that could be taken for another outline. */
const EDGE_TRIM = 0.004;
const EXTRACTED_JPEG_QUALITY = 95;

export interface CardOutlines extends Size {
  outlines: Quad[];
}

/** Sorts by rows from the top, and from left to right within a row. */
function sortInReadingOrder(outlines: Quad[]): Quad[] {
  const [topmost] = outlines.toSorted((first, second) => computeCenter(first)[1] - computeCenter(second)[1]);
  if (!topmost) return [];
  const [, , , rowBottom] = computeBounds(topmost);
  const row = outlines.filter((outline) => computeCenter(outline)[1] <= rowBottom);
  row.sort((first, second) => computeCenter(first)[0] - computeCenter(second)[0]);
  return [...row, ...sortInReadingOrder(outlines.filter((outline) => !row.includes(outline)))];
}

/**
 * Finds the cards that lie side by side in a result of `normalizePhoto`. It runs no neural network. With fewer than
 * two outlines, digitise the whole photo: `digitizeCard` chooses a single outline better, since it knows the text.
 */
export async function findCardOutlines(photo: Buffer): Promise<CardOutlines> {
  const size = await readPhotoSize(photo);
  const preview = await decodePhoto(photo, SEARCH_LENGTH);
  const cards = chooseSeparateCards(await findOutlineCandidates(preview, EDGE_LINE_COUNT), preview);
  const outlines = cards.map((card) => roundQuad(scaleQuad(card, size.width / preview.width)));
  return { ...size, outlines: sortInReadingOrder(outlines) };
}

/** Returns the front view of the card within `outline`, as a JPEG that `digitizeCard` accepts. */
export async function extractCardPhoto(photo: Buffer, outline: Quad): Promise<Buffer> {
  const preview = await decodePhoto(photo, PREVIEW_LENGTH);
  const region = scaleQuad(expandQuad(outline, -EDGE_TRIM), preview.width / (await readPhotoSize(photo)).width);
  return encodeJpeg(await rectifyRegion(photo, preview, region), EXTRACTED_JPEG_QUALITY);
}
