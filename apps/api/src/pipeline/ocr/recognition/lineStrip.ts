import type { RasterImage } from '../../types';

/** The height in pixels of the recogniser's input. */
export const STRIP_HEIGHT = 48;

/** The recogniser emits one frame per this many pixels of a strip's width. */
export const FRAME_WIDTH = 8;

const MARGIN_ROW_COUNT = 7;
const BLOCK_WIDTH = 40;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;
/** Less contrast than this, in grey levels, is not stretched to the full range, so noise does not become ink. */
const MIN_CONTRAST = 24;

/** One line of text, `STRIP_HEIGHT` rows high, with ink near -1 and paper near 1. */
export interface LineStrip {
  pixels: Float32Array;
  width: number;
}

type Color = [number, number, number];

/** Returns the colour direction, of unit L1 norm, along which strokes differ most from their surroundings. */
function findContrastAxis({ data }: RasterImage): Color {
  const neighborOffset = 3 * 3;
  let axis: Color = [0.3, 0.5, 0.2];
  for (let iteration = 0; iteration < 2; iteration++) {
    let [red, green, blue] = axis;
    for (let offset = 0; offset < data.length - neighborOffset - 2; offset += 7 * 3) {
      const redStep = data[offset + neighborOffset]! - data[offset]!;
      const greenStep = data[offset + neighborOffset + 1]! - data[offset + 1]!;
      const blueStep = data[offset + neighborOffset + 2]! - data[offset + 2]!;
      const projection = redStep * axis[0] + greenStep * axis[1] + blueStep * axis[2];
      red += projection * redStep;
      green += projection * greenStep;
      blue += projection * blueStep;
    }
    const norm = Math.abs(red) + Math.abs(green) + Math.abs(blue);
    axis = [red / norm, green / norm, blue / norm];
  }
  return axis;
}

function computeMean(values: Float32Array): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum / values.length;
}

function hasLightInk(pixels: Float32Array, width: number): boolean {
  const marginLength = MARGIN_ROW_COUNT * width;
  const marginMean = (computeMean(pixels.subarray(0, marginLength)) + computeMean(pixels.subarray(-marginLength))) / 2;
  return computeMean(pixels.subarray(2 * marginLength, -2 * marginLength)) > marginMean;
}

/** Returns the paper's level, and its contrast with the darker ink, in each block of columns. */
function measureBlocks(pixels: Float32Array, width: number): { papers: number[]; contrasts: number[] } {
  const blockCount = Math.max(1, Math.round(width / BLOCK_WIDTH));
  const samples = new Float32Array(4 * STRIP_HEIGHT);
  const blocks = Array.from({ length: blockCount }, (_, blockIndex) => {
    for (let index = 0; index < samples.length; index++) {
      const x = Math.floor(((blockIndex + ((index * GOLDEN_RATIO) % 1)) * width) / blockCount);
      samples[index] = pixels[(index >> 2) * width + x]!;
    }
    samples.sort();
    const paper = samples[Math.floor(0.85 * samples.length)]!;
    return { paper, contrast: paper - samples[Math.floor(0.02 * samples.length)]! };
  });
  const contrasts = blocks.map(({ contrast }) => contrast);
  const minContrast = Math.max(MIN_CONTRAST, 0.45 * Math.max(...contrasts));
  return {
    papers: blocks.map(({ paper }) => paper),
    contrasts: contrasts.map((_, index) =>
      Math.max(minContrast, ...contrasts.slice(Math.max(0, index - 1), index + 2)),
    ),
  };
}

/** Interpolates between the centres of blocks. `position` runs from 0 to 1 over all of them. */
function interpolateBlocks(values: number[], position: number): number {
  const index = Math.max(0, Math.min(values.length - 1, position * values.length - 0.5));
  return values[Math.floor(index)]! * (1 - (index % 1)) + values[Math.ceil(index)]! * (index % 1);
}

/** Converts a line image of any ink, paper and lighting to dark text on even, light paper at full contrast. */
export function normalizeStrip(image: RasterImage): LineStrip {
  const { data, width, height } = image;
  const [red, green, blue] = findContrastAxis(image);
  const pixels = new Float32Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = data[3 * index]! * red + data[3 * index + 1]! * green + data[3 * index + 2]! * blue;
  }
  if (hasLightInk(pixels, width)) for (let index = 0; index < pixels.length; index++) pixels[index]! *= -1;
  const { papers, contrasts } = measureBlocks(pixels, width);
  for (let x = 0; x < width; x++) {
    const paper = interpolateBlocks(papers, x / width);
    const gain = 2 / interpolateBlocks(contrasts, x / width);
    for (let index = x; index < pixels.length; index += width) {
      pixels[index] = Math.max(-1, Math.min(1, 1 + (pixels[index]! - paper) * gain));
    }
  }
  return { pixels, width };
}
