import type { OcrPage } from '../types';
import { isColumn, type TextRegion } from './detection/textRegion';
import type { LinePass } from './recognition/lineReader';

const ROTATIONS = [0, 90, 180, 270] as const;
const SAMPLE_COUNT = 5;
const MAX_LINE_WEIGHT = 8;
/** Latin text on a vertical Japanese card lies on its side, and must not outvote the Japanese text. */
const VERTICAL_WRITING_WEIGHT = 4;

function countCharacters({ length, thickness }: TextRegion): number {
  return Math.min(MAX_LINE_WEIGHT, length / thickness);
}

/** Returns the most prominent lines, which are enough to tell the page's rotation. */
export function selectVotingRegions(regions: TextRegion[]): TextRegion[] {
  const rateProminence = (region: TextRegion): number => countCharacters(region) ** 2 * region.thickness;
  return regions.toSorted((first, second) => rateProminence(second) - rateProminence(first)).slice(0, SAMPLE_COUNT);
}

/** Finds the rotation that makes a page upright, by a vote of its lines. */
export function findRotation(passes: Map<TextRegion, LinePass>): OcrPage['rotation'] {
  const votes = ROTATIONS.map(() => 0);
  for (const [region, { orientationProbabilities }] of passes) {
    orientationProbabilities.forEach((probability, quarterTurnCount) => {
      // The strip of a column was already turned a quarter turn anticlockwise.
      const pageTurnCount = (quarterTurnCount + (isColumn(region) ? 3 : 0)) % 4;
      const weight = quarterTurnCount % 2 === 1 ? VERTICAL_WRITING_WEIGHT : 1;
      votes[pageTurnCount]! += probability ** 2 * weight * countCharacters(region);
    });
  }
  return ROTATIONS[votes.indexOf(Math.max(...votes))] ?? 0;
}
