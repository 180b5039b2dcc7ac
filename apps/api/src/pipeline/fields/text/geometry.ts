import type { Box } from '../../types';
import { getBoxes, type Segment } from './segments';

/**
 * A bounding box in reading coordinates, so that one set of layout rules serves horizontal and vertical text.
 * `start` and `end` run along a line; `before` and `after` run from one line to the next.
 */
export interface Extent {
  start: number;
  end: number;
  before: number;
  after: number;
  /** The largest font size, in pixels. */
  textSize: number;
  isVertical: boolean;
}

function toExtent({ left, top, width, height }: Box, isVertical: boolean): Omit<Extent, 'textSize' | 'isVertical'> {
  return isVertical
    ? { start: top, end: top + height, before: -left - width, after: -left }
    : { start: left, end: left + width, before: top, after: top + height };
}

export function getExtent(segment: Segment): Extent {
  const isVertical = segment.characters.some(({ line }) => line.isVertical);
  return getOrientedExtent(segment, isVertical);
}

export function getOrientedExtent(segment: Segment, isVertical: boolean): Extent {
  const extents = getBoxes(segment).map((box) => toExtent(box, isVertical));
  return {
    start: Math.min(...extents.map(({ start }) => start)),
    end: Math.max(...extents.map(({ end }) => end)),
    before: Math.min(...extents.map(({ before }) => before)),
    after: Math.max(...extents.map(({ after }) => after)),
    textSize: Math.max(1, ...segment.characters.map(({ textSize }) => textSize)),
    isVertical,
  };
}

function toHorizontal(extent: Extent): Extent {
  if (!extent.isVertical) return extent;
  return { ...extent, start: -extent.after, end: -extent.before, before: extent.start, after: extent.end };
}

/** Returns the shortest distance between two extents, in multiples of the smaller text size. */
export function getDistance(firstExtent: Extent, secondExtent: Extent): number {
  const [first, second] = [toHorizontal(firstExtent), toHorizontal(secondExtent)];
  const horizontalGap = Math.max(0, first.start - second.end, second.start - first.end);
  const verticalGap = Math.max(0, first.before - second.after, second.before - first.after);
  return Math.hypot(horizontalGap, verticalGap) / Math.min(first.textSize, second.textSize);
}

/** Returns the smaller text size over the larger. */
export function getSizeRatio(first: Extent, second: Extent): number {
  return Math.min(first.textSize, second.textSize) / Math.max(first.textSize, second.textSize);
}

/** Returns the smallest offset between the starts, centres or ends, in multiples of the larger text size. */
export function getMisalignment(first: Extent, second: Extent): number {
  const startOffset = first.start - second.start;
  const endOffset = first.end - second.end;
  const offsets = [startOffset, endOffset, (startOffset + endOffset) / 2].map(Math.abs);
  return Math.min(...offsets) / Math.max(first.textSize, second.textSize);
}

/** Returns whether `second` is close enough below `first` to be the next line of the same block. */
export function isNextLine(first: Extent, second: Extent): boolean {
  const gap = (second.before - first.after) / Math.min(first.textSize, second.textSize);
  // A short last line may end before a first line that an icon indents.
  const hasOverlap = first.start - first.textSize < second.end && second.start < first.end;
  return first.isVertical === second.isVertical && hasOverlap && gap > -0.7 && gap < 1.3;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0;
}
