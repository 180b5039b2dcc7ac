import { warpQuad } from '../../image/raster';
import type { RasterImage } from '../../types';
import { findInkRuns } from './findInkRuns';
import { measureRowActivity } from './fitRegionToInk';
import { getRegionQuad, resizeRegion, type TextRegion } from './textRegion';

const ROW_COUNT = 32;
const MIN_INK_LEVEL = 0.08;
const MIN_GAP = 0.2;
const MIN_SIZE_RATIO = 0.28;
const MAX_SIZE_RATIO = 0.7;
/** The smaller part must hold two characters, so that a flat one such as 二 is not taken for small type. */
const MIN_SMALL_ELONGATION = 1.9;

function fitPart(image: RasterImage, region: TextRegion, start: number, end: number): TextRegion {
  const { thickness } = region;
  const part = resizeRegion(region, [start, -thickness / 2, end, thickness / 2]);
  const size = { width: Math.ceil((ROW_COUNT * part.length) / thickness), height: ROW_COUNT };
  const activities = measureRowActivity(warpQuad(image, getRegionQuad(part), size));
  const isInked = (activity: number): boolean => activity >= MIN_INK_LEVEL * Math.max(...activities);
  const getOffset = (row: number): number => (row / ROW_COUNT - 0.5) * thickness;
  const [top, bottom] = [getOffset(activities.findIndex(isInked)), getOffset(activities.findLastIndex(isInked) + 1)];
  return resizeRegion(region, [start, top, end, bottom]);
}

function isSmallerType(part: TextRegion, other: TextRegion): boolean {
  const ratio = part.thickness / other.thickness;
  return ratio > MIN_SIZE_RATIO && ratio < MAX_SIZE_RATIO && part.length > MIN_SMALL_ELONGATION * part.thickness;
}

/** Splits a line of Han characters or kana where its type size changes, as between a name and a title beside it. */
export function splitByTypeSize(image: RasterImage, region: TextRegion): TextRegion[] | undefined {
  const runs = findInkRuns(image, region, MIN_GAP * region.thickness);
  const splits = runs.slice(1).flatMap((run, previousIndex) => {
    const previousEnd = runs[previousIndex]!.end;
    if (run.start - previousEnd < MIN_GAP * region.thickness) return [];
    const before = fitPart(image, region, runs[0]!.start, previousEnd);
    const after = fitPart(image, region, run.start, runs.at(-1)!.end);
    const [small, large] = before.thickness < after.thickness ? [before, after] : [after, before];
    return isSmallerType(small, large) ? { small, large } : [];
  });
  const [best] = splits.sort((first, second) => second.small.length - first.small.length);
  return best && [best.large, best.small];
}
