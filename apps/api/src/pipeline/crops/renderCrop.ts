import sharp from 'sharp';
import type { Box, DigitizedSide, OcrCharacter, OcrLine, TextSpan } from '../types';
import { findSeam, findWidestGap, getBoundaryRange } from './findSeam';
import { extractLineImage, orientBox, PAPER_LEVEL, type LineImage } from './lineImage';
import { uniteBoxes } from './spans';

type SideImage = Pick<DigitizedSide, 'side' | 'image' | 'lines'>;

/** The pixels of `lineImage` from `startColumns` up to `endColumns`, which have one entry per row. */
interface Cutout {
  line: OcrLine;
  lineImage: LineImage;
  startColumns: number[];
  endColumns: number[];
}

/** Every crop has this line thickness in pixels, so that its size says nothing about the photo. */
const LINE_THICKNESS = 72;
const MAX_CROP_LENGTH = 2000;
const BORDER_WIDTH = 24;

function isPrinted({ text }: OcrCharacter): boolean {
  return text.trim() !== '';
}

function cutOutSpan({ image, lines }: SideImage, { lineIndex, startIndex, endIndex }: TextSpan): Cutout {
  const line = lines[lineIndex];
  if (!line) throw new RangeError(`lineIndex ${lineIndex} is not below the line count ${lines.length}`);
  const lineImage = extractLineImage(image, lines, line);
  const findBoundary = (index: number, edgeColumn: number): number[] => {
    const before = line.characters.slice(0, index).findLast(isPrinted);
    const after = line.characters.slice(index).find(isPrinted);
    if (!before || !after) return Array<number>(lineImage.box.height).fill(edgeColumn);
    const isWordBreak = line.characters.indexOf(after) > line.characters.indexOf(before) + 1;
    const range = getBoundaryRange(lineImage, before, after);
    return findSeam(lineImage, isWordBreak ? findWidestGap(lineImage, range) : range);
  };
  return {
    line,
    lineImage,
    startColumns: findBoundary(startIndex, 0),
    endColumns: findBoundary(endIndex, lineImage.box.width),
  };
}

function getCutoutBox({ line, lineImage: { box }, startColumns, endColumns }: Cutout): Box {
  const start = Math.min(...startColumns);
  const width = Math.max(1, Math.max(...endColumns) - start);
  return orientBox({ ...box, left: box.left + start, width }, line.isVertical);
}

function drawCutout(canvas: Uint8Array, canvasBox: Box, { line, lineImage, startColumns, endColumns }: Cutout): void {
  const { pixels, box } = lineImage;
  const origin = orientBox(canvasBox, line.isVertical);
  const [columnStride, rowStride] = line.isVertical ? [canvasBox.width, 1] : [1, canvasBox.width];
  startColumns.forEach((startColumn, y) => {
    const rowOffset = (box.left - origin.left) * columnStride + (box.top - origin.top + y) * rowStride;
    pixels.subarray(y * box.width + startColumn, y * box.width + (endColumns[y] ?? 0)).forEach((level, x) => {
      const offset = rowOffset + (startColumn + x) * columnStride;
      canvas[offset] = Math.min(level, canvas[offset] ?? level);
    });
  });
}

/** Returns a greyscale PNG, with no metadata, that shows the characters of `spans` as laid out and nothing else. */
export function renderCrop(sides: SideImage[], spans: TextSpan[]): Promise<Buffer> {
  const side = sides.find((candidate) => candidate.side === spans[0]?.side);
  if (!side) throw new RangeError('spans is empty or refers to a side that is not in sides');
  const cutouts = spans.map((span) => cutOutSpan(side, span));
  const canvasBox = uniteBoxes(cutouts.map(getCutoutBox));
  const { width, height } = canvasBox;
  const canvas = new Uint8Array(width * height).fill(PAPER_LEVEL);
  for (const cutout of cutouts) drawCutout(canvas, canvasBox, cutout);

  const thickness = Math.max(...cutouts.map(({ line }) => orientBox(line.box, line.isVertical).height));
  const scale = Math.min(LINE_THICKNESS / thickness, MAX_CROP_LENGTH / Math.max(width, height));
  return sharp(canvas, { raw: { width, height, channels: 1 } })
    .resize(Math.ceil(scale * width), Math.ceil(scale * height), { fit: 'fill' })
    .extend({ top: BORDER_WIDTH, bottom: BORDER_WIDTH, left: BORDER_WIDTH, right: BORDER_WIDTH, background: 'white' })
    .toColourspace('b-w')
    .png()
    .toBuffer();
}
