import type { Box, OcrLine, RasterImage } from '../types';

/** The pixels around one line in greyscale, dark on light, transposed if needed so that the text runs along x. */
export interface LineImage {
  pixels: Uint8ClampedArray;
  /** The covered part of the card image, in the same transposed coordinates. */
  box: Box;
}

/** The margin around a line's box, as a share of its thickness. */
const MARGIN_RATIO = 0.25;
const INK_LEVEL = 20;
export const PAPER_LEVEL = 255;

/** Swaps the axes of `box` if `isVertical`. */
export function orientBox(box: Box, isVertical: boolean): Box {
  return isVertical ? { left: box.top, top: box.left, width: box.height, height: box.width } : box;
}

/** Returns the box of `line` with a margin that ends halfway to any neighbouring line. */
function getPaddedBox(image: RasterImage, lines: OcrLine[], line: OcrLine): Box {
  const bounds = orientBox({ left: 0, top: 0, width: image.width, height: image.height }, line.isVertical);
  const box = orientBox(line.box, line.isVertical);
  const [boxRight, boxBottom] = [box.left + box.width, box.top + box.height];
  const margin = MARGIN_RATIO * box.height;
  let [left, right] = [Math.max(0, box.left - margin), Math.min(bounds.width, boxRight + margin)];
  let [top, bottom] = [Math.max(0, box.top - margin), Math.min(bounds.height, boxBottom + margin)];
  for (const otherLine of lines.filter((candidate) => candidate !== line)) {
    const other = orientBox(otherLine.box, line.isVertical);
    const [otherRight, otherBottom] = [other.left + other.width, other.top + other.height];
    if (otherRight <= left || other.left >= right || otherBottom <= top || other.top >= bottom) continue;
    if (otherBottom < box.top + box.height / 2) top = Math.max(top, (otherBottom + box.top) / 2);
    else if (other.top > box.top + box.height / 2) bottom = Math.min(bottom, (other.top + boxBottom) / 2);
    else if (other.left < box.left) left = Math.max(left, Math.min(box.left, otherRight));
    else right = Math.min(right, Math.max(boxRight, other.left));
  }
  [left, top] = [Math.floor(left), Math.floor(top)];
  return { left, top, width: Math.max(1, Math.ceil(right) - left), height: Math.max(1, Math.ceil(bottom) - top) };
}

function readChannel(image: RasterImage, box: Box, isVertical: boolean, channel: number): Uint8ClampedArray {
  const [columnStride, rowStride] = isVertical ? [3 * image.width, 3] : [3, 3 * image.width];
  const origin = box.left * columnStride + box.top * rowStride + channel;
  const pixels = new Uint8ClampedArray(box.width * box.height);
  for (let y = 0; y < box.height; y++) {
    for (let x = 0; x < box.width; x++)
      pixels[y * box.width + x] = image.data[origin + x * columnStride + y * rowStride] ?? PAPER_LEVEL;
  }
  return pixels;
}

function findQuantile(pixels: Uint8ClampedArray, share: number): number {
  const counts = new Uint32Array(256);
  for (const level of pixels) counts[level] = (counts[level] ?? 0) + 1;
  let remainingCount = share * pixels.length;
  return counts.findIndex((count) => (remainingCount -= count) < 0);
}

function getWindowStep({ height }: Box): number {
  return Math.ceil(height / 2);
}

/** Returns overlapping squares along the line. Most of each is paper, evenly lit even where the line has a shadow. */
function listWindows(pixels: Uint8ClampedArray, box: Box): Uint8ClampedArray[] {
  const { width, height } = box;
  const step = getWindowStep(box);
  return Array.from({ length: Math.ceil(width / step) + 1 }, (_window, index) => {
    const [start, end] = [Math.max(0, (index - 1) * step), Math.min(width, (index + 1) * step)];
    const window = new Uint8ClampedArray((end - start) * height);
    for (let y = 0; y < height; y++) window.set(pixels.subarray(y * width + start, y * width + end), y * (end - start));
    return window;
  });
}

function sumDeviationsFromMedian(pixels: Uint8ClampedArray): number {
  return pixels.reduce((sum, level) => sum + level, 0) - findQuantile(pixels, 0.5) * pixels.length;
}

/** Returns the colour channel with the most contrast, inverted if the text is lighter than the paper. */
function readBestChannel(image: RasterImage, box: Box, isVertical: boolean): Uint8ClampedArray {
  const { pixels } = [0, 1, 2]
    .map((channel) => readChannel(image, box, isVertical, channel))
    .map((pixels) => ({ pixels, contrast: findQuantile(pixels, 0.98) - findQuantile(pixels, 0.02) }))
    .reduce((best, other) => (other.contrast > best.contrast ? other : best));
  const inkSum = listWindows(pixels, box).reduce((sum, window) => sum + sumDeviationsFromMedian(window), 0);
  return inkSum > 0 ? pixels.map((level) => PAPER_LEVEL - level) : pixels;
}

/** Returns the paper's level in each column, interpolated between windows. */
function estimatePaperLevels(pixels: Uint8ClampedArray, box: Box): number[] {
  const step = getWindowStep(box);
  const samples = listWindows(pixels, box).map((window) => findQuantile(window, 0.65));
  return Array.from({ length: box.width }, (_level, x) => {
    const [before = 0, after = before] = samples.slice(Math.floor(x / step));
    return before + ((after - before) * (x % step)) / step;
  });
}

/** Cuts out `line` and removes its colours and lighting, which would tell which crops share a card. */
export function extractLineImage(image: RasterImage, lines: OcrLine[], line: OcrLine): LineImage {
  const box = getPaddedBox(image, lines, line);
  const levels = readBestChannel(image, box, line.isVertical);
  const paperLevels = estimatePaperLevels(levels, box);
  const ink = levels.map((level, index) => (paperLevels[index % box.width] ?? 0) - level);
  const gain = (PAPER_LEVEL - INK_LEVEL) / Math.max(1, findQuantile(ink, 0.99));
  return { box, pixels: ink.map((amount) => PAPER_LEVEL - gain * amount) };
}
