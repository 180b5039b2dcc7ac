import sharp from 'sharp';
import { STRIP_HEIGHT } from '../apps/api/src/pipeline/ocr/recognition/lineStrip';
import type { RasterImage } from '../apps/api/src/pipeline/types';
import { drawBoolean, drawInteger, drawNumber, drawWeighted } from './random';
import type { InkMask } from './renderLine';

const NOISE = Float32Array.from({ length: 65_537 }, () => drawNumber(-1, 1) + drawNumber(-1, 1) + drawNumber(-1, 1));

/** Applies ink spread or erosion and, on some lines, the dots of a halftone screen. */
function printInk({ data, width }: InkMask): Uint8Array {
  const gamma = Math.exp(drawNumber(-0.8, 0.6));
  const coverages = Float32Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** gamma);
  if (!drawBoolean(0.14)) return data.map((level) => coverages[level]!);
  const [frequency, depth] = [drawNumber(0.55, 1.4), drawNumber(0.25, 0.5)];
  return data.map((level, index) => {
    const screen = Math.sin(frequency * (index % width)) * Math.sin(frequency * Math.floor(index / width));
    return coverages[level]! * (1 - depth + depth * screen);
  });
}

/** Maps ink coverage to grey levels under uneven light, with a shadow's edge on some lines, and adds sensor noise. */
function exposeInk(coverages: Uint8Array, width: number): Uint8ClampedArray {
  const light = drawNumber(130, 250);
  const dark = light * drawNumber(0.05, 0.65);
  const [paper, ink] = drawBoolean(0.2) ? [dark, light] : [light, dark];
  const noiseLevel = (light - dark) * (drawBoolean(0.25) ? drawNumber(0.02, 0.07) : drawNumber(0, 0.02));
  const shadowDepth = drawBoolean(0.2) ? drawNumber(0.2, 0.55) : drawNumber(0, 0.12);
  const [shadowX, shadowSlope] = [drawNumber(0, width), drawNumber(-0.08, 0.08)];
  const gains = new Float32Array(width).map((_, x) => 1 - shadowDepth / (1 + Math.exp((x - shadowX) * shadowSlope)));
  const noiseOffset = drawInteger(0, NOISE.length);
  return new Uint8ClampedArray(coverages).map((coverage, index) => {
    const noise = noiseLevel * NOISE[(index + noiseOffset) % NOISE.length]!;
    return (paper + ((ink - paper) * coverage) / 255) * gains[index % width]! + noise;
  });
}

/** Simulates printing a line, photographing it at some resolution, and scaling the crop to `STRIP_HEIGHT`. */
export async function photographLine(mask: InkMask, minScale: number): Promise<RasterImage> {
  const scale = drawWeighted([
    [4, () => drawNumber(minScale, 0.6)],
    [5, () => drawNumber(0.6, 1)],
  ]);
  const [width, height] = [Math.round(mask.width * scale), Math.round(STRIP_HEIGHT * scale)];
  const sigma = scale * (drawBoolean(0.3) ? drawNumber(1.2, 2.3) : drawNumber(0.4, 1.2));
  const coverages = await sharp(printInk(mask), { raw: { width: mask.width, height: STRIP_HEIGHT, channels: 1 } })
    .resize(width, height, { fit: 'fill', kernel: 'cubic' })
    .blur({ sigma: Math.max(0.3, sigma), minAmplitude: 0.05, precision: 'float' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
  const exposure = sharp(exposeInk(coverages, width), { raw: { width, height, channels: 1 } });
  const sharpening = drawBoolean(0.2) ? drawNumber(0.2, 0.8) : 0;
  const kernel = [0, -1, 0, -1, 4, -1, 0, -1, 0].map((weight, index) => weight * sharpening + Number(index === 4));
  if (sharpening > 0) exposure.convolve({ width: 3, height: 3, kernel, scale: 1 });
  const jpeg = await exposure.jpeg({ quality: drawInteger(45, 95), optimiseCoding: false }).toBuffer();
  const data = await sharp(jpeg).resize(mask.width, STRIP_HEIGHT, { fit: 'fill', kernel: 'linear' }).raw().toBuffer();
  return { data, width: mask.width, height: STRIP_HEIGHT };
}
