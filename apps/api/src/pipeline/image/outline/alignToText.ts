import type { Quad } from '../../types';
import {
  computeBounds,
  computeDistance,
  computeSkew,
  createRectangle,
  mapQuad,
  rotatePoint,
  type Size,
} from '../geometry';
import { computeElongation, isCardShaped } from './findOutlineCandidates';

const MIN_SKEW = 0.012;
/** The margin kept around the text, as a fraction of its extent. It is wide because small print may be unlocated. */
const TEXT_MARGIN = 0.5;

/** Averages on the circle of four times the angle, since rows and columns of text show the same skew. */
function estimateSkew(textQuads: Quad[]): number {
  let [sineSum, cosineSum] = [0, 0];
  for (const quad of textQuads) {
    const weight = computeDistance(quad[0], quad[1]) ** 2;
    sineSum += weight * Math.sin(4 * computeSkew(quad));
    cosineSum += weight * Math.cos(4 * computeSkew(quad));
  }
  return Math.atan2(sineSum, cosineSum) / 4;
}

/** Returns the region to read in a photo with no card outline: a rectangle that is square to the text. */
export function alignToText(textQuads: Quad[], { width, height }: Size): Quad {
  const frame = createRectangle(0, 0, width, height);
  if (textQuads.length === 0) return frame;
  const measuredSkew = estimateSkew(textQuads);
  const skew = Math.abs(measuredSkew) < MIN_SKEW ? 0 : measuredSkew;
  const [frameLeft, frameTop, frameRight, frameBottom] = computeBounds(frame.map((point) => rotatePoint(point, -skew)));
  const [left, top, right, bottom] = computeBounds(textQuads.flat().map((point) => rotatePoint(point, -skew)));
  const extent = Math.max(right - left, bottom - top);
  const isScan = isCardShaped(computeElongation(width / height)) && extent > Math.max(width, height) / 4;
  const margin = isScan ? Infinity : TEXT_MARGIN * Math.max(extent, width / 3, height / 3);
  const region = createRectangle(
    Math.max(frameLeft, left - margin),
    Math.max(frameTop, top - margin),
    Math.min(frameRight, right + margin),
    Math.min(frameBottom, bottom + margin),
  );
  return mapQuad(region, (point) => rotatePoint(point, skew));
}
