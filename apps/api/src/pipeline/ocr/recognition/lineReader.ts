import { blurImage, resizeImage, warpQuad } from '../../image/raster';
import type { RasterImage } from '../../types';
import { getRegionQuad, isColumn, type TextRegion } from '../detection/textRegion';
import { loadModel } from '../models/loadModel';
import { MODEL_FILES } from '../models/modelFiles';
import { ALPHABET } from './alphabet';
import { FEATURE_COUNT, type Backbone, type EncodedStrip } from './backbone';
import type { Framing } from './framing';
import { FRAME_WIDTH, normalizeStrip, STRIP_HEIGHT } from './lineStrip';
import { searchReadings, type Reading } from './searchReadings';

const MIN_FRAME_COUNT = 3;
const MAX_FRAME_COUNT = 400;
/** The square of a 一 at the end of a column extends this far beyond its ink, relative to the thickness. */
const COLUMN_END_MARGIN = 0.4;
const MIN_LOG_PROBABILITY = -10;

/** The result of running the recogniser once on one line. */
export interface LinePass extends EncodedStrip {
  readings: Reading[];
  /** `frameCount` rows with one probability per class of `ALPHABET`. */
  classProbabilities: Float32Array;
  /** The probability that the glyphs in the strip need 0, 1, 2 or 3 clockwise quarter turns to be upright. */
  orientationProbabilities: Float32Array;
  /** The length that one frame covers in the image, in pixels. The frames are centred on the region. */
  frameLength: number;
}

export interface LineReader {
  readLine(image: RasterImage, region: TextRegion, framing: Framing): Promise<LinePass>;
  close(): Promise<void>;
}

async function cropLine(image: RasterImage, crop: TextRegion, width: number): Promise<RasterImage> {
  // Point sampling would drop the hairlines of large type.
  const factor = Math.min(3, Math.ceil(crop.thickness / STRIP_HEIGHT - 0.4)) || 1;
  const sampled = warpQuad(image, getRegionQuad(crop), { width: factor * width, height: factor * STRIP_HEIGHT });
  return factor === 1 ? sampled : resizeImage(sampled, { width, height: STRIP_HEIGHT });
}

function exponentiateInPlace(values: Float32Array): Float32Array {
  for (let index = 0; index < values.length; index++) {
    values[index] = values[index]! < MIN_LOG_PROBABILITY ? 0 : Math.exp(values[index]!);
  }
  return values;
}

export async function loadLineReader(backbone: Backbone): Promise<LineReader> {
  const head = await loadModel<'classes' | 'orientation'>(MODEL_FILES.sequenceHead);

  async function readLine(image: RasterImage, region: TextRegion, framing: Framing): Promise<LinePass> {
    const scale = framing.inkHeight / region.thickness;
    const endMargin = framing.endMargin + (isColumn(region) ? COLUMN_END_MARGIN : 0);
    const length = region.length + 2 * endMargin * region.thickness;
    const idealFrameCount = Math.round((length * scale * framing.stretch) / FRAME_WIDTH);
    const frameCount = Math.max(MIN_FRAME_COUNT, Math.min(MAX_FRAME_COUNT, idealFrameCount));
    const crop = await cropLine(
      image,
      { ...region, length, thickness: STRIP_HEIGHT / scale },
      frameCount * FRAME_WIDTH,
    );
    const encoded = await backbone.encodeStrip(
      normalizeStrip(framing.blurSigma ? await blurImage(crop, framing.blurSigma) : crop),
    );
    const { classes, orientation } = await head.run(encoded.features, [frameCount, 1, FEATURE_COUNT]);
    const classProbabilities = exponentiateInPlace(classes.data);
    return {
      ...encoded,
      readings: searchReadings(classProbabilities, ALPHABET.length),
      classProbabilities,
      orientationProbabilities: exponentiateInPlace(orientation.data),
      frameLength: length / frameCount,
    };
  }

  return { readLine, close: head.close };
}
