import { PAPER_LEVEL, type LineImage } from './lineImage';

// Costs are relative to that of crossing one black pixel.
const SIDESTEP_COST = 0.03;
const OFF_CENTER_COST = 0.06;
/** A column with no darker pixel is blank. */
const MIN_BLANK_LEVEL = 170;

/** Returns the widest run of blank columns from `from` to `to`, in card coordinates, or that range if it has none. */
export function findWidestGap({ pixels, box }: LineImage, from: number, to: number): [from: number, to: number] {
  let widestGap: [number, number] | undefined;
  for (let start = Math.round(from), end = start; end <= to; end++) {
    const levels = Array.from({ length: box.height }, (_level, y) => pixels[y * box.width + end - box.left] ?? 0);
    if (Math.min(...levels) < MIN_BLANK_LEVEL) start = end + 1;
    else if (!widestGap || end - start > widestGap[1] - widestGap[0]) widestGap = [start, end];
  }
  return widestGap ?? [from, to];
}

/**
 * Returns, for each row of `line`, the column of the path with the least ink between the character centres `from`
 * and `to`, given in card coordinates. The path bends around italic and kerned letters.
 */
export function findSeam({ pixels, box }: LineImage, from: number, to: number): number[] {
  const clampColumn = (position: number): number =>
    Math.max(0, Math.min(box.width - 1, Math.round(position - box.left)));
  const start = clampColumn(from);
  const columnCount = Math.max(1, clampColumn(to) - start + 1);
  const chooseParent = (costs: number[], column: number): { column: number; cost: number } =>
    [column, column - 1, column + 1]
      .map((parent) => ({
        column: parent,
        cost: (costs[parent] ?? Infinity) + (parent === column ? 0 : SIDESTEP_COST),
      }))
      .reduce((best, other) => (other.cost < best.cost ? other : best));

  const costRows: number[][] = [];
  let costs = Array<number>(columnCount).fill(0);
  for (let y = 0; y < box.height; y++) {
    costs = costs.map((_cost, column, previousCosts) => {
      const ink = 1 - (pixels[y * box.width + start + column] ?? PAPER_LEVEL) / PAPER_LEVEL;
      const centerOffset = (2 * column + 1) / columnCount - 1;
      return chooseParent(previousCosts, column).cost + ink ** 2 + OFF_CENTER_COST * centerOffset ** 2;
    });
    costRows.unshift(costs);
  }
  let column = costs.indexOf(Math.min(...costs));
  return costRows.map((rowCosts) => start + (column = chooseParent(rowCosts, column).column)).reverse();
}
