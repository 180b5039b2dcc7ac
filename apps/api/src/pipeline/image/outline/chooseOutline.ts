import type { Quad, RasterImage } from '../../types';
import {
  computeArea,
  computeBounds,
  computeCenter,
  computeDistance,
  computeSkew,
  containsPoint,
  createHomography,
  createRectangle,
  expandQuad,
  invertHomography,
  projectQuad,
  scaleQuad,
  type Size,
} from '../geometry';
import { countPrintPixels } from './countPrintPixels';
import { computeElongation, isCardShaped, type OutlineCandidate } from './findOutlineCandidates';

const MIN_AREA_FRACTION = 0.03;
const MIN_QUALITY = 0.55;
const MIN_EVIDENT_QUALITY = 0.8;
const MAX_STRAY_PIXEL_COUNT = 16;
const MAX_ELONGATION = 2.6;
/** Text within this fraction of the card's size from its outline may be on a part that blends into the desk. */
const NEARBY_WORD_DISTANCE = 0.2;
const NEARBY_LINE_DISTANCE = 0.7;
const MIN_LINE_ELONGATION = 4.5;
const MAX_PARALLEL_SKEW = 0.045;
const MAX_SCAN_SKEW = 0.025;

export interface CardOutline {
  corners: Quad;
  /** `corners`, extended in the card's plane over any text that may belong to the card. */
  region: Quad;
}

/** Returns the fraction of the text, by length, that lies in `quad`. */
function measureTextCoverage(quad: Quad, textQuads: Quad[]): number {
  const sumLengths = (quads: Quad[]): number =>
    quads.reduce((sum, [start, end]) => sum + computeDistance(start, end), 0);
  const covered = textQuads.filter((textQuad) => containsPoint(quad, computeCenter(textQuad)));
  return textQuads.length === 0 ? 1 : sumLengths(covered) / sumLengths(textQuads);
}

/** Tells whether `quad` is square to a card-shaped image, as a box printed on a scanned card is. */
export function isBoxOnScan(quad: Quad, photo: Size): boolean {
  const [a, b, c, d] = quad;
  const isSquareToImage = Math.max(Math.abs(computeSkew(quad)), Math.abs(computeSkew([b, c, d, a]))) < MAX_SCAN_SKEW;
  return isSquareToImage && isCardShaped(computeElongation(photo.width / photo.height));
}

function isLongLine([a, b, c]: Quad): boolean {
  return computeDistance(a, b) > MIN_LINE_ELONGATION * computeDistance(b, c);
}

/** Returns the lines that are parallel to a side of `corners`, in coordinates where the card is the unit square. */
function projectParallelText(corners: Quad, textQuads: Quad[]): Quad[] {
  const toCard = invertHomography(createHomography(corners));
  const aspectRatio = computeDistance(corners[0], corners[1]) / computeDistance(corners[1], corners[2]);
  return textQuads
    .map((textQuad) => projectQuad(toCard, textQuad))
    .filter((quad) => Math.abs(computeSkew(scaleQuad(quad, aspectRatio, 1))) < MAX_PARALLEL_SKEW);
}

/** Drops the text beside `card` that runs out of the photo, which belongs to something else. */
function removeCutOffText(textQuads: Quad[], card: Quad, { width, height }: Size): Quad[] {
  const interior = expandQuad(createRectangle(0, 0, width, height), -0.025);
  return textQuads.filter(
    (textQuad) =>
      containsPoint(card, computeCenter(textQuad)) || textQuad.every((corner) => containsPoint(interior, corner)),
  );
}

function rateCandidate(candidate: OutlineCandidate, textQuads: Quad[], photo: Size): number {
  const { quad, quality, elongation } = candidate;
  const areaFraction = computeArea(quad) / (photo.width * photo.height);
  if (areaFraction < MIN_AREA_FRACTION || quality < MIN_QUALITY || elongation > MAX_ELONGATION) return 0;
  // Only an unmistakable card may leave text out, such as that of a keyboard or of papers under it.
  const isUnmistakable = isCardShaped(elongation) && quality > 0.7 && !isBoxOnScan(quad, photo);
  const coverage = measureTextCoverage(quad, isUnmistakable ? removeCutOffText(textQuads, quad, photo) : textQuads);
  if (coverage < (isUnmistakable ? (areaFraction > 0.15 ? 0.35 : 0.6) : 0.98)) return 0;
  const lines = textQuads.filter((textQuad) => isLongLine(textQuad) && containsPoint(quad, computeCenter(textQuad)));
  const alignment = (1 + projectParallelText(quad, lines).length) / (1 + lines.length);
  return quality ** 4 * areaFraction ** 0.3 * coverage * alignment ** 0.5 * (isCardShaped(elongation) ? 1 : 0.6);
}

function extendOverText(corners: Quad, textQuads: Quad[]): Quad {
  const findNearbyText = (quads: Quad[], maxDistance: number): Quad[] =>
    projectParallelText(corners, quads).filter((quad) =>
      computeCenter(quad).every((value) => Math.abs(value - 0.5) < 0.5 + maxDistance),
    );
  const outlyingText = [
    ...findNearbyText(textQuads, NEARBY_WORD_DISTANCE),
    ...findNearbyText(textQuads.filter(isLongLine), NEARBY_LINE_DISTANCE),
  ]
    .map(computeBounds)
    .filter(([left, top, right, bottom]) => (left < 0 || right > 1) !== (top < 0 || bottom > 1))
    .flatMap(([left, top, right, bottom]) => createRectangle(left - 0.03, top - 0.05, right + 0.03, bottom + 0.05));
  const bounds = computeBounds([...createRectangle(0, 0, 1, 1), ...outlyingText]);
  return projectQuad(createHomography(corners), createRectangle(...bounds));
}

/** Chooses the outline of the one card in a photo, given where the photo has text. */
export function chooseOutline(candidates: OutlineCandidate[], textQuads: Quad[], photo: Size): CardOutline | undefined {
  const [best] = candidates
    .map((candidate) => ({ corners: candidate.quad, rating: rateCandidate(candidate, textQuads, photo) }))
    .filter(({ rating }) => rating > 0)
    .sort((first, second) => second.rating - first.rating);
  return (
    best && {
      corners: best.corners,
      region: extendOverText(best.corners, removeCutOffText(textQuads, best.corners, photo)),
    }
  );
}

/** Returns the outline of a clearly edged card with no print around it, for which the text need not be located. */
export function chooseEvidentOutline(candidates: OutlineCandidate[], photo: RasterImage): CardOutline | undefined {
  const outline = chooseOutline(candidates, [], photo);
  const best = candidates.find(({ quad }) => quad === outline?.corners);
  if (!best || best.quality < MIN_EVIDENT_QUALITY || !isCardShaped(best.elongation) || isBoxOnScan(best.quad, photo)) {
    return undefined;
  }
  const interior = expandQuad(best.quad, -0.03);
  const isInnerCard = ({ quad, quality, elongation }: OutlineCandidate): boolean =>
    quality >= MIN_EVIDENT_QUALITY &&
    isCardShaped(elongation) &&
    quad.every((corner) => containsPoint(interior, corner));
  if (candidates.some(isInnerCard)) return undefined;
  const frame = createRectangle(0, 0, photo.width, photo.height);
  return countPrintPixels(photo, frame, [best.quad]) <= MAX_STRAY_PIXEL_COUNT ? outline : undefined;
}
