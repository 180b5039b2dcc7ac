import type { Quad, RasterImage } from '../../types';
import { computeArea, computeCenter, computeSkew, containsPoint, createRectangle, expandQuad } from '../geometry';
import { isBoxOnScan } from './chooseOutline';
import { countPrintPixels } from './countPrintPixels';
import { isCardShaped, type OutlineCandidate } from './findOutlineCandidates';

const MIN_QUALITY = 0.45;
const MIN_SUPPORT = 0.78;
const MIN_AREA_FRACTION = 0.015;
/** Cards are all about one size. Perspective accounts for most of this ratio to the median card's area. */
const MAX_AREA_RATIO = 1.7;
const MAX_CANDIDATE_COUNT = 250;
/** The least share of a card's pixels that is print. A gap between cards, a tile or a blank panel has less. */
const MIN_PRINT_FRACTION = 0.001;
/** Wider than `isCardShaped`, because cards near the border of a photo are more distorted. */
const MIN_ELONGATION = 1.3;
const MAX_ELONGATION = 2.1;

function isOverlapping(first: Quad, second: Quad): boolean {
  const reachesInto = (quad: Quad, other: Quad): boolean =>
    [computeCenter(quad), ...expandQuad(quad, -0.12)].some((point) => containsPoint(other, point));
  return reachesInto(first, second) || reachesInto(second, first);
}

function rateCard({ quad, quality, support, elongation }: OutlineCandidate): number {
  return quality ** 0.5 * support ** 4 * computeArea(quad) ** 0.4 * (isCardShaped(elongation) ? 1 : 0.93);
}

/** Greedily collects the best candidates of about `area` that do not overlap. */
function collectLayout(candidates: OutlineCandidate[], area: number): OutlineCandidate[] {
  const layout: OutlineCandidate[] = [];
  for (const candidate of candidates) {
    const hasSimilarArea = Math.abs(Math.log(computeArea(candidate.quad) / area)) < Math.log(MAX_AREA_RATIO);
    if (hasSimilarArea && !layout.some(({ quad }) => isOverlapping(quad, candidate.quad))) layout.push(candidate);
  }
  return layout;
}

function isBoxOnCard(box: Quad, card: Quad): boolean {
  const isParallel = Math.abs(computeSkew(box) - computeSkew(card)) < 0.08;
  return isParallel && box.every((corner) => containsPoint(expandQuad(card, -0.015), corner));
}

/** Print around `boxes` shows that they are part of the design of one card, which is `surface`. */
function hasPrintAround(photo: RasterImage, surface: Quad, boxes: Quad[]): boolean {
  const insideCount = boxes.reduce((sum, box) => sum + countPrintPixels(photo, box), 0);
  return countPrintPixels(photo, surface, boxes) > 0.05 * insideCount;
}

/** Chooses the set of equal-sized, separate cards that best explains the edges of `photo`. */
export function chooseSeparateCards(allCandidates: OutlineCandidate[], photo: RasterImage): Quad[] {
  const candidates = allCandidates
    .filter(({ quality, support }) => quality >= MIN_QUALITY && support >= MIN_SUPPORT)
    .filter(({ elongation }) => elongation >= MIN_ELONGATION && elongation <= MAX_ELONGATION)
    .filter(({ quad }) => computeArea(quad) >= MIN_AREA_FRACTION * photo.width * photo.height)
    .slice(0, MAX_CANDIDATE_COUNT)
    .filter(({ quad }) => countPrintPixels(photo, quad) > MIN_PRINT_FRACTION * computeArea(quad))
    .sort((first, second) => rateCard(second) - rateCard(first));
  const rateLayout = (layout: OutlineCandidate[]): number => layout.reduce((sum, card) => sum + rateCard(card), 0);
  const cards = candidates
    .map(({ quad }) => collectLayout(candidates, computeArea(quad)))
    .reduce((best, layout) => (rateLayout(layout) > rateLayout(best) ? layout : best), [])
    .map(({ quad }) => quad);

  const enclosingCard = candidates.find(({ quad }) => cards.every((card) => isBoxOnCard(card, quad)))?.quad;
  if (enclosingCard && hasPrintAround(photo, enclosingCard, cards)) return [enclosingCard];
  const frame = createRectangle(0, 0, photo.width, photo.height);
  return cards.every((card) => isBoxOnScan(card, photo)) && hasPrintAround(photo, frame, cards) ? [] : cards;
}
