import { scaleQuad } from './image/geometry';
import { alignToText } from './image/outline/alignToText';
import { chooseEvidentOutline, chooseOutline } from './image/outline/chooseOutline';
import { findOutlineCandidates } from './image/outline/findOutlineCandidates';
import { resizeImage } from './image/raster';
import { traceStage } from './traceStage';
import type { OcrEngine, Quad, RasterImage } from './types';

const SEARCH_PIXEL_COUNT = 120_000;
const EDGE_LINE_COUNT = 50;

export interface CardLocation {
  corners?: Quad;
  /** The part of the photo to read. */
  region: Quad;
}

/** Finds the card in `photo` from its edges and, unless they leave no doubt, from where the text is. */
export async function locateCard(engine: OcrEngine, photo: RasterImage): Promise<CardLocation> {
  const scale = Math.sqrt((photo.width * photo.height) / SEARCH_PIXEL_COUNT);
  const reduced = await resizeImage(photo, {
    width: Math.ceil(photo.width / scale),
    height: Math.ceil(photo.height / scale),
  });
  const enlargeQuad = (quad: Quad): Quad => scaleQuad(quad, photo.width / reduced.width, photo.height / reduced.height);

  const candidates = await traceStage('outline', () => findOutlineCandidates(reduced, EDGE_LINE_COUNT));
  const evidentOutline = chooseEvidentOutline(candidates, reduced);
  const textQuads = evidentOutline ? [] : await traceStage('locate', () => engine.locateText(reduced));
  const outline = evidentOutline ?? chooseOutline(candidates, textQuads, reduced);
  if (!outline) return { region: enlargeQuad(alignToText(textQuads, reduced)) };
  return { corners: enlargeQuad(outline.corners), region: enlargeQuad(outline.region) };
}
