import type { Quad } from '../../types';
import {
  computeArea,
  computeBounds,
  computeCenter,
  computeDistance,
  computeSkew,
  containsPoint,
  createHomography,
  createRectangle,
  invertHomography,
  projectQuad,
  type Size,
} from '../geometry';
import { computeElongation, isCardShaped, type OutlineCandidate } from './findOutlineCandidates';

const MIN_AREA_FRACTION = 0.03;
const MIN_QUALITY = 0.55;
const MAX_ELONGATION = 2.6;
/** Text within this fraction of the card's size from its outline may be on a part that blends into the desk. */
const NEARBY_TEXT_DISTANCE = 0.6;
const MAX_PARALLEL_SKEW = 0.07;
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

function rateCandidate({ quad, quality, elongation }: OutlineCandidate, textQuads: Quad[], photo: Size): number {
  const areaFraction = computeArea(quad) / (photo.width * photo.height);
  if (areaFraction < MIN_AREA_FRACTION || quality < MIN_QUALITY || elongation > MAX_ELONGATION) return 0;
  const coverage = measureTextCoverage(quad, textQuads);
  // Only an unmistakable card may leave text out, such as that of a keyboard or of papers under it.
  const isUnmistakable = isCardShaped(elongation) && quality > 0.7 && !isBoxOnScan(quad, photo);
  if (coverage < (isUnmistakable ? (areaFraction > 0.15 ? 0.25 : 0.6) : 0.98)) return 0;
  return quality ** 3 * areaFraction ** 0.35 * coverage * (isCardShaped(elongation) ? 1 : 0.6);
}

function extendOverText(corners: Quad, textQuads: Quad[]): Quad {
  const toPhoto = createHomography(corners);
  const toCard = invertHomography(toPhoto);
  const outlyingText = textQuads
    .filter(([a, b, c]) => computeDistance(a, b) > 2 * computeDistance(b, c))
    .map((textQuad) => projectQuad(toCard, textQuad))
    .filter((quad) => Math.abs(computeSkew(quad)) < MAX_PARALLEL_SKEW)
    .filter((quad) => computeCenter(quad).every((value) => Math.abs(value - 0.5) < 0.5 + NEARBY_TEXT_DISTANCE))
    .map(computeBounds)
    .filter(([left, top, right, bottom]) => (left < -0.02 || right > 1.02) !== (top < -0.02 || bottom > 1.02))
    .flatMap(([left, top, right, bottom]) => createRectangle(left - 0.03, top - 0.05, right + 0.03, bottom + 0.05));
  return projectQuad(toPhoto, createRectangle(...computeBounds([[0, 0], [1, 1], ...outlyingText])));
}

/** Chooses the outline of the one card in a photo, given where the photo has text. */
export function chooseOutline(candidates: OutlineCandidate[], textQuads: Quad[], photo: Size): CardOutline | undefined {
  const [best] = candidates
    .map((candidate) => ({ corners: candidate.quad, rating: rateCandidate(candidate, textQuads, photo) }))
    .filter(({ rating }) => rating > 0)
    .sort((first, second) => second.rating - first.rating);
  return best && { corners: best.corners, region: extendOverText(best.corners, textQuads) };
}
