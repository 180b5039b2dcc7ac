import { measureCluster, takeCluster } from '../../image/pixelCluster';
import { resizeImage } from '../../image/raster';
import type { RasterImage } from '../../types';
import { createModel, readPaddleGraph } from '../models/loadModel';
import { DETECTOR_OUTPUT, MODEL_FILES } from '../models/modelFiles';
import type { TextRegion } from './textRegion';

const SIZE_MULTIPLE = 32;
const BGR_MEANS = [0.485, 0.456, 0.406];
const BGR_DEVIATIONS = [0.229, 0.224, 0.225];
const MIN_PIXEL_PROBABILITY = 0.25;
const MIN_PEAK_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 10;
/** The detector marks a shrunken core of each line. This is the factor of PaddleOCR's formula that restores its size. */
const UNCLIP_RATIO = 1.5;
/** A core with less elongation than this has no reliable direction. */
const MIN_ELONGATION = 3.5;
/** Bounds the time spent on a photo of a page of text. */
const MAX_REGION_COUNT = 100;

export interface TextDetector {
  /** Finds lines of text after scaling `image` to about `pixelCount` pixels. Regions refer to `image`. */
  detectRegions(image: RasterImage, pixelCount: number): Promise<TextRegion[]>;
  close(): Promise<void>;
}

/** Returns normalised BGR planes of `width` by `height`, padded with the image's edge pixels. */
function createInput(image: RasterImage, width: number, height: number): Float32Array {
  const { data, width: imageWidth } = image;
  const input = new Float32Array(3 * width * height);
  for (let plane = 0, target = 0; plane < 3; plane++) {
    const gain = 1 / (255 * BGR_DEVIATIONS[plane]!);
    const bias = -BGR_MEANS[plane]! / BGR_DEVIATIONS[plane]!;
    for (let y = 0; y < height; y++, target += width) {
      const rowOffset = 3 * Math.min(y, image.height - 1) * imageWidth + 2 - plane;
      for (let x = 0; x < imageWidth; x++) input[target + x] = data[rowOffset + 3 * x]! * gain + bias;
      input.fill(input[target + imageWidth - 1]!, target + imageWidth, target + width);
    }
  }
  return input;
}

function measureRegion(pixelIndexes: number[], width: number, scale: number): TextRegion {
  let axis = measureCluster(pixelIndexes, width);
  if (axis.length ** 2 < MIN_ELONGATION * pixelIndexes.length) {
    const [row, column] = [measureCluster(pixelIndexes, width, 0), measureCluster(pixelIndexes, width, Math.PI / 2)];
    axis = column.length > 1.8 * row.length ? column : row;
  }
  const thickness = pixelIndexes.length / axis.length;
  const growth = (UNCLIP_RATIO * pixelIndexes.length) / (axis.length + thickness);
  return {
    center: [axis.center[0] * scale, axis.center[1] * scale],
    angle: axis.angle < -Math.PI / 4 ? axis.angle + Math.PI : axis.angle,
    length: (axis.length + growth) * scale,
    thickness: (thickness + growth) * scale,
  };
}

function extractRegions(probabilities: Float32Array, width: number, scale: number): TextRegion[] {
  const mask = new Uint8Array(probabilities.length);
  for (let rowOffset = width; rowOffset < mask.length - width; rowOffset += width) {
    for (let index = rowOffset + 1; index < rowOffset + width - 1; index++) {
      if (probabilities[index]! > MIN_PIXEL_PROBABILITY) mask[index] = 1;
    }
  }
  const clusters: number[][] = [];
  for (let seedIndex = mask.indexOf(1); seedIndex >= 0; seedIndex = mask.indexOf(1, seedIndex)) {
    clusters.push(takeCluster(mask, width, seedIndex));
  }
  return clusters
    .filter((cluster) => cluster.length >= MIN_PIXEL_COUNT)
    .filter((cluster) => cluster.some((index) => probabilities[index]! > MIN_PEAK_PROBABILITY))
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_REGION_COUNT)
    .map((cluster) => measureRegion(cluster, width, scale));
}

export async function loadTextDetector(): Promise<TextDetector> {
  const graph = await readPaddleGraph(MODEL_FILES.detector);
  const model = await createModel<typeof DETECTOR_OUTPUT>(graph.encode([DETECTOR_OUTPUT]));

  async function detectRegions(image: RasterImage, pixelCount: number): Promise<TextRegion[]> {
    const longSide = Math.max(image.width, image.height);
    // The second bound keeps a sliver of an image from growing far beyond `pixelCount` by padding.
    const scale = Math.max(
      Math.sqrt((image.width * image.height) / pixelCount),
      longSide / (2 * Math.sqrt(pixelCount)),
    );
    const scaled = await resizeImage(image, {
      width: Math.ceil(image.width / scale),
      height: Math.ceil(image.height / scale),
    });
    const width = SIZE_MULTIPLE * Math.ceil(scaled.width / SIZE_MULTIPLE);
    const height = SIZE_MULTIPLE * Math.ceil(scaled.height / SIZE_MULTIPLE);
    const outputs = await model.run(createInput(scaled, width, height), [1, 3, height, width]);
    return extractRegions(
      outputs[DETECTOR_OUTPUT].data,
      width,
      (image.width + image.height) / (scaled.width + scaled.height),
    );
  }

  return { detectRegions, close: model.close };
}
