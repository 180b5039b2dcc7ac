import type { OcrCharacter } from '../types';
import { PAPER_LEVEL, type LineImage } from './lineImage';

/** Columns of a line image: where a cut is expected, and how far from there it may run. */
interface SearchRange {
  center: number;
  radius: number;
}

// Costs per row. That of ink is cubic, so that the grey between two blurred letters costs far less than a stroke.
const BLACK_PIXEL_COST = 5;
const SIDESTEP_COST = 0.1;
const OFF_CENTER_COST = 0.05;
/** A column with no darker pixel is blank. */
const MIN_BLANK_LEVEL = 170;
/** How far OCR may misplace the centre of a character, as a share of the line image's height. */
const CENTER_TOLERANCE = 0.06;

/** Returns the typical width of a character in em. */
function estimateWidth({ text }: OcrCharacter): number {
  if (/[fijlrtI.,:'()/-]/.test(text)) return 0.3;
  return /[@mwMW\u2E80-\u{3FFFF}]/u.test(text) ? 0.9 : 0.55;
}

/** Returns the range around the expected boundary of two adjacent characters. */
export function getBoundaryRange({ box }: LineImage, before: OcrCharacter, after: OcrCharacter): SearchRange {
  const distance = after.center - before.center;
  const share = estimateWidth(before) / (estimateWidth(before) + estimateWidth(after));
  return { center: before.center + share * distance - box.left, radius: distance / 2 + CENTER_TOLERANCE * box.height };
}

function listColumns({ box }: LineImage, { center, radius }: SearchRange): number[] {
  const clampColumn = (column: number): number => Math.max(0, Math.min(box.width - 1, Math.round(column)));
  const start = clampColumn(center - radius);
  return Array.from(
    { length: Math.max(1, clampColumn(center + radius) - start + 1) },
    (_column, index) => start + index,
  );
}

/** Narrows `range` to its widest run of blank columns, if it has one. */
export function findWidestGap(lineImage: LineImage, range: SearchRange): SearchRange {
  const { pixels, box } = lineImage;
  let widestGap: SearchRange | undefined;
  let radius = 0;
  for (const column of listColumns(lineImage, range)) {
    const levels = Array.from({ length: box.height }, (_level, y) => pixels[y * box.width + column] ?? 0);
    radius = Math.min(...levels) < MIN_BLANK_LEVEL ? 0 : radius + 0.5;
    if (radius > (widestGap?.radius ?? 0)) widestGap = { center: column + 0.5 - radius, radius };
  }
  return widestGap ?? range;
}

/** Returns, for each row, the column of the path through `range` with the least ink. It bends around kerned letters. */
export function findSeam(lineImage: LineImage, range: SearchRange): number[] {
  const { pixels, box } = lineImage;
  const columns = listColumns(lineImage, range);
  const chooseParent = (costs: number[], index: number): { index: number; cost: number } =>
    [index, index - 1, index + 1]
      .map((parent) => ({ index: parent, cost: (costs[parent] ?? Infinity) + (parent === index ? 0 : SIDESTEP_COST) }))
      .reduce((best, other) => (other.cost < best.cost ? other : best));

  const costRows: number[][] = [];
  let costs = columns.map(() => 0);
  for (let y = 0; y < box.height; y++) {
    costs = columns.map((column, index) => {
      const ink = 1 - (pixels[y * box.width + column] ?? PAPER_LEVEL) / PAPER_LEVEL;
      const centerOffset = (column - range.center) / Math.max(1, range.radius);
      return chooseParent(costs, index).cost + BLACK_PIXEL_COST * ink ** 3 + OFF_CENTER_COST * centerOffset ** 2;
    });
    costRows.unshift(costs);
  }
  let index = costs.indexOf(Math.min(...costs));
  const seam: number[] = [];
  for (const rowCosts of costRows) {
    index = chooseParent(rowCosts, index).index;
    seam.unshift(columns[index] ?? 0);
  }
  return seam;
}
