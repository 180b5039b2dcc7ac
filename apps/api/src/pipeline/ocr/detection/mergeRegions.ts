import { computeBounds, containsPoint } from '../../image/geometry';
import {
  convertToImagePoint,
  convertToLocalPoint,
  getRegionQuad,
  isColumn,
  resizeRegion,
  type TextRegion,
} from './textRegion';

/** Gaps are in units of the line's thickness. The pieces of a letter-spaced name may be much further apart. */
const MAX_WORD_GAP = 0.6;
const MAX_CHARACTER_GAP = 2.2;
const MAX_THICKNESS_RATIO = 1.5;
const MAX_SPACED_THICKNESS_RATIO = 1.25;
const MAX_OFFSET = 0.3;

interface Merge {
  pieces: TextRegion[];
  merged: TextRegion;
  cost: number;
}

function isSingleCharacter({ length, thickness }: TextRegion): boolean {
  return length < 1.45 * thickness;
}

/** Returns `region` as a row or as a column. Only a single character can be either. */
function orientRegion(region: TextRegion, asColumn: boolean): TextRegion | undefined {
  if (isColumn(region) === asColumn) return region;
  if (!isSingleCharacter(region)) return undefined;
  return { ...region, angle: asColumn ? Math.PI / 2 : 0, length: region.thickness, thickness: region.length };
}

function proposeMerge(pieces: TextRegion[], asColumn: boolean): Merge | undefined {
  const oriented = pieces.flatMap((piece) => orientRegion(piece, asColumn) ?? []);
  const [shorter, longer] = oriented.sort((first, second) => first.length - second.length);
  if (!shorter || !longer) return undefined;
  const thickness = Math.max(shorter.thickness, longer.thickness);
  const axis = longer.length > 5 * longer.thickness ? longer : { ...longer, angle: asColumn ? Math.PI / 2 : 0 };
  const [along, across] = convertToLocalPoint(axis, shorter.center);
  const gap = (Math.abs(along) - (shorter.length + longer.length) / 2) / thickness;
  const isLetterSpaced = isSingleCharacter(shorter) && longer.length < 9 * thickness;
  if (gap > (isLetterSpaced ? MAX_CHARACTER_GAP : MAX_WORD_GAP) || Math.abs(across) > MAX_OFFSET * thickness)
    return undefined;
  const maxRatio = gap > MAX_WORD_GAP ? MAX_SPACED_THICKNESS_RATIO : MAX_THICKNESS_RATIO;
  if (thickness > maxRatio * Math.min(shorter.thickness, longer.thickness)) return undefined;

  const [start, , end] = computeBounds(
    oriented.flatMap(getRegionQuad).map((point) => convertToLocalPoint(axis, point)),
  );
  const share = shorter.length / (shorter.length + longer.length);
  const halfThickness = (longer.thickness + share * (shorter.thickness - longer.thickness)) / 2;
  const merged = resizeRegion(axis, [start, share * across - halfThickness, end, share * across + halfThickness]);
  return { pieces, merged, cost: gap };
}

function mergeInDirection(regions: TextRegion[], asColumn: boolean): TextRegion[] {
  const [best] = regions
    .flatMap((first, index) =>
      regions.slice(index + 1).flatMap((second) => proposeMerge([first, second], asColumn) ?? []),
    )
    .sort((first, second) => first.cost - second.cost);
  if (!best) return regions;
  return mergeInDirection([...regions.filter((region) => !best.pieces.includes(region)), best.merged], asColumn);
}

/** Joins the words, and the widely spaced characters, that the detector returns as separate regions. */
export function mergeRegions(regions: TextRegion[]): TextRegion[] {
  const hasColumns = regions.some((region) => isColumn(region) && region.length > 3 * region.thickness);
  return mergeInDirection(hasColumns ? mergeInDirection(regions, true) : regions, false);
}

function isCovered(region: TextRegion, other: TextRegion): boolean {
  const coversPosition = (fraction: number): boolean =>
    containsPoint(getRegionQuad(other), convertToImagePoint(region, [fraction * region.length, 0]));
  if (region.length < other.thickness && other.length > region.length && coversPosition(0)) return true;
  // The detector also marks slivers between the characters of large, widely spaced type.
  if (other.thickness > 2 * region.thickness)
    return region.length < 3 * other.thickness && coversPosition(-0.4) !== coversPosition(0.4);
  const isCrossing = isColumn(other) !== isColumn(region) && region.length > 1.5 * other.thickness;
  return other.length > region.length && !isCrossing && coversPosition(0);
}

/** Drops each region whose ink belongs to a larger one, so that no text is read twice. */
export function removeCoveredRegions(regions: TextRegion[]): TextRegion[] {
  return regions.filter((region) => !regions.some((other) => isCovered(region, other)));
}
