import { setImmediate } from 'node:timers/promises';
import type { Quad, RasterImage } from '../../types';
import { computeArea, estimateAspectRatio, rotateCorners, type Size } from '../geometry';
import { EdgeLine } from './edgeLine';
import { findEdgeSegments } from './findEdgeSegments';
import { computeGradientField } from './gradientField';

const MIN_SIDE_LENGTH = 36;
const MIN_SIDE_SUPPORT = 0.4;
const MIN_MEAN_SUPPORT = 0.65;
/** Perspective keeps opposite sides within 35 degrees of parallel, and adjacent sides over 50 degrees apart. */
const MAX_OPPOSITE_SINE = 0.57;
const MIN_ADJACENT_SINE = 0.77;
/** The range of distances past a corner in which a card's edge must have ended. */
const OVERSHOOT_RANGE = [4, 14] as const;
const MAX_CANDIDATE_COUNT = 3000;

export interface OutlineCandidate {
  quad: Quad;
  /** The mean evidence of an edge along the sides, from 0 to 1. */
  support: number;
  /** `support`, less a penalty for edges that continue past the corners, as those of a panel within a card do. */
  quality: number;
  /** The long side over the short side, corrected for perspective. */
  elongation: number;
}

/** The part of `line` between two other lines. */
interface Side {
  line: EdgeLine;
  start: number;
  end: number;
  support: number;
}

type Sides = [Side, Side, Side, Side];

/** Business cards range from 85 x 55 mm to 90 x 50 mm. The margins allow for an unknown focal length. */
export function isCardShaped(elongation: number): boolean {
  return elongation > 1.42 && elongation < 2;
}

export function computeElongation(aspectRatio: number): number {
  return Math.max(aspectRatio, 1 / aspectRatio);
}

function findSide(line: EdgeLine, from: EdgeLine, to: EdgeLine): Side | undefined {
  const start = line.findIntersection(from);
  const end = line.findIntersection(to);
  const length = Math.abs(end - start);
  const halfSegment = line.segment.length / 2;
  const overlap = Math.min(Math.max(start, end), halfSegment) - Math.max(Math.min(start, end), -halfSegment);
  if (length < MIN_SIDE_LENGTH || overlap < 0.15 * length) return undefined;
  const support = line.measureSupport(start, end);
  return support < MIN_SIDE_SUPPORT ? undefined : { line, start, end, support };
}

/** Lists the quadrilaterals that have `first` and `second` as opposite sides. */
function closeQuadrilaterals(first: EdgeLine, second: EdgeLine, linesAcrossFirst: EdgeLine[]): Sides[] {
  const crossings = linesAcrossFirst
    .map((line) => (Math.abs(line.computeSine(second)) > MIN_ADJACENT_SINE ? findSide(line, first, second) : undefined))
    .filter((side) => side !== undefined);
  const quadrilaterals: Sides[] = [];
  for (const [index, near] of crossings.entries()) {
    for (const far of crossings.slice(index + 1)) {
      const firstSide = findSide(first, near.line, far.line);
      const secondSide = firstSide && findSide(second, near.line, far.line);
      if (!secondSide || Math.abs(near.line.computeSine(far.line)) > MAX_OPPOSITE_SINE) continue;
      quadrilaterals.push([near, far, firstSide, secondSide]);
    }
  }
  return quadrilaterals;
}

function measureOvershoot({ line, start, end }: Side): number {
  const [low, high] = [Math.min(start, end), Math.max(start, end)];
  const [near, far] = OVERSHOOT_RANGE;
  return (line.measureSupport(low - far, low - near) + line.measureSupport(high + near, high + far)) / 2;
}

/** Returns the corners clockwise, starting with the side that points most nearly to the right. */
function getCorners([near, far]: Sides): Quad {
  const corners: Quad = [
    near.line.getPoint(near.start),
    near.line.getPoint(near.end),
    far.line.getPoint(far.end),
    far.line.getPoint(far.start),
  ];
  if (computeArea(corners) < 0) corners.reverse();
  const measureTilt = ([a, b, c, d]: Quad): number =>
    Math.abs(Math.atan2(b[1] - a[1] + c[1] - d[1], b[0] - a[0] + c[0] - d[0]));
  return [1, 2, 3]
    .map((quarterTurnCount) => rotateCorners(corners, quarterTurnCount))
    .reduce((best, quad) => (measureTilt(quad) < measureTilt(best) ? quad : best), corners);
}

function isMostlyVisible(quad: Quad, { width, height }: Size): boolean {
  return quad.every(([x, y]) => Math.abs(x / width - 0.5) < 0.65 && Math.abs(y / height - 0.5) < 0.65);
}

/**
 * Finds the quadrilaterals whose sides follow four of the `lineCount` longest straight edges of `photo`, best `quality`
 * first. Lengths are tuned to a photo that is reduced until a card is 150 to 400 pixels long.
 */
export async function findOutlineCandidates(photo: RasterImage, lineCount: number): Promise<OutlineCandidate[]> {
  const field = computeGradientField(photo);
  const lines = findEdgeSegments(field, lineCount).map((segment) => new EdgeLine(segment, field));
  // The API process runs this search too, so other requests get a turn between its halves.
  await setImmediate();

  return lines
    .flatMap((first, index) => {
      // `first` is the earliest line of each quadrilateral, so none is listed twice.
      const laterLines = lines.slice(index + 1);
      const linesAcross = laterLines.filter((line) => Math.abs(first.computeSine(line)) > MIN_ADJACENT_SINE);
      return laterLines
        .filter((line) => Math.abs(first.computeSine(line)) < MAX_OPPOSITE_SINE)
        .flatMap((second) => closeQuadrilaterals(first, second, linesAcross));
    })
    .map((sides) => {
      const support = sides.reduce((sum, side) => sum + side.support, 0) / 4;
      const overshoot = sides.reduce((sum, side) => sum + measureOvershoot(side), 0) / 4;
      return { sides, support, quality: support - overshoot / 2 };
    })
    .filter(({ support }) => support >= MIN_MEAN_SUPPORT)
    .sort((first, second) => second.quality - first.quality)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ sides, support, quality }) => {
      const quad = getCorners(sides);
      return { quad, support, quality, elongation: computeElongation(estimateAspectRatio(quad, photo)) };
    })
    .filter(({ quad }) => isMostlyVisible(quad, photo));
}
