import { warpQuad } from '../../image/raster';
import type { RasterImage } from '../../types';
import { findInkRuns, type InkRun } from './findInkRuns';
import { getRegionQuad, isColumn, resizeRegion, type TextRegion } from './textRegion';

const ROW_COUNT = 48;
const MAX_COLUMN_COUNT = 400;
/** The thickness that is examined, relative to the detector's estimate. */
const SEARCH_THICKNESS = 1.8;
const MIN_INK_LEVEL = 0.09;
/** How far an end may move, and the widest gap that it may cross, in units of the line's thickness. */
const END_REACH = 1.5;
const MAX_END_GAP = 0.25;
/** In a column, 一 is one thin stroke in the middle of its square. */
const MAX_COLUMN_END_GAP = 0.95;

/** Returns, for each row, the mean step between neighbouring pixels. Weak steps, which are noise, count less. */
export function measureRowActivity({ data, width, height }: RasterImage): number[] {
  return Array.from({ length: height }, (_, row) => {
    let sum = 0;
    for (let offset = 3 * row * width; offset < 3 * ((row + 1) * width - 2); offset++) {
      const step = Math.abs(data[offset + 6]! - data[offset]!);
      sum += step * Math.sqrt(step);
    }
    return sum / width;
  });
}

/** Returns how many rows of `levels`, which run outwards from the line's middle, belong to the line. */
function countInkRows(levels: number[]): number {
  const minRowCount = Math.round((0.22 * ROW_COUNT) / SEARCH_THICKNESS);
  let valleyIndex = minRowCount;
  for (let index = minRowCount; index < levels.length; index++) {
    if (levels[index]! < MIN_INK_LEVEL) return index;
    if (levels[index]! < levels[valleyIndex]!) valleyIndex = index;
    // The next line begins.
    if (levels[valleyIndex]! < 0.3 && levels[index]! > levels[valleyIndex]! + 0.2) break;
  }
  return valleyIndex;
}

function fitThickness(image: RasterImage, region: TextRegion): TextRegion {
  const thickness = SEARCH_THICKNESS * region.thickness;
  const width = Math.min(MAX_COLUMN_COUNT, Math.ceil((ROW_COUNT * region.length) / thickness));
  const activities = measureRowActivity(
    warpQuad(image, getRegionQuad({ ...region, thickness }), { width, height: ROW_COUNT }),
  );
  const floor = Math.min(...activities);
  const peak = Math.max(...activities.slice(ROW_COUNT / 3, -ROW_COUNT / 3));
  const levels = activities.map((activity) => ((activity - floor) / (peak - floor)) ** 0.75);
  const above = countInkRows(levels.slice(0, ROW_COUNT / 2).reverse());
  const below = countInkRows(levels.slice(ROW_COUNT / 2));
  const rowHeight = thickness / ROW_COUNT;
  return resizeRegion(region, [-region.length / 2, -above * rowHeight, region.length / 2, below * rowHeight]);
}

/** Follows `runs`, which are in ascending order, outwards from the region's end for as long as they are close. */
function findEnd(runs: InkRun[], region: TextRegion): number {
  const { length, thickness } = region;
  const getMaxGap = ({ start, end }: InkRun): number =>
    thickness * (isColumn(region) && end - start < 0.3 * thickness ? MAX_COLUMN_END_GAP : MAX_END_GAP);
  const lastIndex = runs.findLastIndex(({ start }) => start < length / 2);
  let end = runs[lastIndex]?.end ?? length / 2;
  for (const run of runs.slice(lastIndex + 1)) if (run.start - end < getMaxGap(run)) end = run.end;
  // Faint print can hide the last marks, so the region never shrinks by much.
  return Math.max(end, length / 2 - Math.min(0.2 * thickness, length / 4));
}

/**
 * Moves the sides of `region` onto the extent of its ink. The detector's thickness is often a third off, and it
 * misses thin marks at the ends, such as `+` and `ー`.
 */
export function fitRegionToInk(image: RasterImage, detectedRegion: TextRegion): TextRegion {
  const region = fitThickness(image, detectedRegion);
  const runs = findInkRuns(image, region, END_REACH * region.thickness);
  const mirroredRuns = runs.map(({ start, end }) => ({ start: -end, end: -start })).reverse();
  return resizeRegion(region, [
    -findEnd(mirroredRuns, region),
    -region.thickness / 2,
    findEnd(runs, region),
    region.thickness / 2,
  ]);
}
