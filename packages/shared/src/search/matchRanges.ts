import { createValueSearchText, matchesSearchQuery } from './searchText';

type Range = [start: number, end: number];

/** Returns the lowest integer in `low`..`high` that satisfies `predicate`, given that `high` does. */
function findLowerBound(low: number, high: number, predicate: (candidate: number) => boolean): number {
  while (low < high) {
    const middle = (low + high) >> 1;
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return high;
}

/** Normalisation changes offsets, so each match is located as the shortest slice of `value` that still matches. */
function findTermRanges(value: string, alternatives: string[]): Range[] {
  const offsets = [...value.matchAll(/[^][\p{M}ﾞﾟ]*/gu)].map(({ index }) => index);
  const characterCount = offsets.length;
  const getOffset = (characterIndex: number): number => offsets[characterIndex] ?? value.length;
  const matchesSlice = (start: number, end: number): boolean =>
    matchesSearchQuery(createValueSearchText(value.slice(getOffset(start), getOffset(end))), [alternatives]);

  const ranges: Range[] = [];
  let start = 0;
  while (start < characterCount && matchesSlice(start, characterCount)) {
    const end = findLowerBound(start + 1, characterCount, (candidate) => matchesSlice(start, candidate));
    const length = findLowerBound(1, end - start, (candidate) => matchesSlice(end - candidate, end));
    ranges.push([getOffset(end - length), getOffset(end)]);
    start = end;
  }
  return ranges;
}

function mergeRanges(ranges: Range[]): Range[] {
  const mergedRanges: Range[] = [];
  for (const [start, end] of ranges.sort(([first], [second]) => first - second)) {
    const previous = mergedRanges.at(-1);
    if (previous && start <= previous[1]) previous[1] = Math.max(previous[1], end);
    else mergedRanges.push([start, end]);
  }
  return mergedRanges;
}

/** Returns the sorted, disjoint `[start, end)` UTF-16 ranges of `value` that match any of `terms`. */
export function findMatchRanges(value: string, terms: string[][]): [number, number][] {
  const searchText = createValueSearchText(value);
  return mergeRanges(
    terms
      .map((alternatives) => alternatives.filter((alternative) => searchText.includes(alternative)))
      .filter((alternatives) => alternatives.length > 0)
      .flatMap((alternatives) => findTermRanges(value, alternatives)),
  );
}
