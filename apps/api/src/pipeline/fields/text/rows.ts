import type { OcrLine } from '../../types';
import { correctSpelling } from '../repair/spelling';
import { getExtent, getOrientedExtent, getSizeRatio, type Extent } from './geometry';
import { hasCjk, hasIcon } from './scripts';
import { createSegment, joinSegments, measureIllegibility, type Segment } from './segments';
import { restoreSpacing } from './spacing';
import { estimateTextSize } from './textSize';

/** Gaps between OCR lines, in multiples of the text size. */
const MAX_ROW_GAP = 4;
const MAX_SPACE_GAP = 0.5;
const MAX_OVERLAP = 0.6;
const MIN_SIZE_RATIO = 0.5;
const FURIGANA = /^[\p{Script=Hiragana}\s]+$/u;
const COMPATIBILITY_FORMS = /[\u3000！-～℡№㈱㈲ﬀ-ﬆ]/g;

interface Fragment {
  segment: Segment;
  extent: Extent;
}

function readLine(line: OcrLine, lineIndex: number): Segment {
  const textSize = estimateTextSize(line);
  const characters = line.characters.map((character, characterIndex) => ({
    ...character,
    text: character.text.replace(COMPATIBILITY_FORMS, (form) => form.normalize('NFKC')),
    line,
    lineIndex,
    characterIndex,
    textSize,
  }));
  return createSegment(restoreSpacing(correctSpelling(characters)));
}

function getGap(first: Extent, second: Extent): number {
  return (second.start - first.end) / Math.max(first.textSize, second.textSize);
}

function continuesRow({ segment: row, extent: last }: Fragment, { segment, extent: next }: Fragment): boolean {
  const overlap = Math.min(last.after, next.after) - Math.max(last.before, next.before);
  const gap = getGap(last, next);
  if (overlap < 0.6 * Math.min(last.textSize, next.textSize) || gap < -MAX_OVERLAP) return false;
  // Furigana is spread over the much larger characters of the name, and small kana differ widely in size.
  if (FURIGANA.test(row.text + segment.text)) return gap < 3 * MAX_ROW_GAP;
  const isSpeck =
    segment.text.length === 1 && !hasCjk(segment.text) && !hasIcon(segment.text) && measureIllegibility(segment) === 1;
  return !isSpeck && getSizeRatio(last, next) > MIN_SIZE_RATIO && gap < MAX_ROW_GAP;
}

function chainSegments(segments: Segment[], isVertical: boolean): Segment[] {
  const fragments = segments
    .map((segment) => ({ segment, extent: getOrientedExtent(segment, isVertical) }))
    .sort((first, second) => first.extent.start - second.extent.start);
  // The extent of a row is that of its last fragment, so that a slightly skewed row stays together.
  const rows: Fragment[] = [];
  for (const { segment, extent } of fragments) {
    const [row] = rows
      .filter((candidate) => continuesRow(candidate, { segment, extent }))
      .sort((first, second) => getSizeRatio(second.extent, extent) - getSizeRatio(first.extent, extent));
    if (row) {
      const isWordGap = getGap(row.extent, extent) < MAX_SPACE_GAP && getSizeRatio(row.extent, extent) > 0.7;
      row.segment = joinSegments([row.segment, segment], isWordGap ? ' ' : '\t');
      row.extent = extent;
    } else {
      rows.push({ segment, extent });
    }
  }
  return rows.sort((first, second) => first.extent.before - second.extent.before).map(({ segment }) => segment);
}

/**
 * Joins the OCR lines that lie on one baseline, such as a label and its value or the characters of a letter-spaced
 * name. Returns the rows in reading order, vertical ones first.
 */
export function buildRows(lines: OcrLine[]): Segment[] {
  const segments = lines.map(readLine).filter((segment) => segment.text !== '');
  const isMostlyVertical = lines.filter((line) => line.isVertical).length > lines.length / 3;
  // A single character has no direction of its own.
  const isVertical = (segment: Segment): boolean =>
    segment.text.length === 1 ? isMostlyVertical : getExtent(segment).isVertical;
  return [true, false].flatMap((direction) =>
    chainSegments(
      segments.filter((segment) => isVertical(segment) === direction),
      direction,
    ),
  );
}
