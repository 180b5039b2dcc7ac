import type { Quad, RasterImage } from '../../types';
import { computeBounds, containsPoint, expandQuad } from '../geometry';

const SAMPLE_STEP = 2;
const MIN_CURVATURE = 14;
/** Keeps the edges of the quads themselves out of the count, as a fraction of their size. */
const EDGE_CLEARANCE = 0.04;

/** Estimates how many pixels of `surface`, outside `excluded`, belong to marks that are small in both directions. */
export function countPrintPixels({ data, width, height }: RasterImage, surface: Quad, excluded: Quad[] = []): number {
  const interior = expandQuad(surface, -EDGE_CLEARANCE);
  const holes = excluded.map((quad) => expandQuad(quad, EDGE_CLEARANCE));
  const [left, top, right, bottom] = computeBounds(interior);
  const isCurved = (offset: number, step: number): boolean =>
    Math.abs(2 * data[offset]! - data[offset - step]! - data[offset + step]!) > MIN_CURVATURE;
  let count = 0;
  for (let y = Math.max(2, Math.ceil(top)); y < Math.min(height - 2, bottom); y += SAMPLE_STEP) {
    for (let x = Math.max(2, Math.ceil(left)); x < Math.min(width - 2, right); x += SAMPLE_STEP) {
      const greenOffset = 3 * (y * width + x) + 1;
      if (!isCurved(greenOffset, 6) || !isCurved(greenOffset, 6 * width)) continue;
      if (containsPoint(interior, [x, y]) && !holes.some((hole) => containsPoint(hole, [x, y]))) count++;
    }
  }
  return count * SAMPLE_STEP ** 2;
}
