import sharp, { type Sharp } from 'sharp';
import type { Quad, RasterImage } from '../types';
import { createHomography, type Size } from './geometry';

// No image is processed twice, so libvips's operation cache would only hold memory.
sharp.cache(false);

export function openRaster({ data, width, height }: RasterImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

async function readRaster(pipeline: Sharp): Promise<RasterImage> {
  const { data, info } = await pipeline.raw().toBuffer({ resolveWithObject: true });
  // A plain Uint8Array, as everywhere else, keeps the pixel loops monomorphic.
  return { data: new Uint8Array(data.buffer, data.byteOffset, data.length), width: info.width, height: info.height };
}

export async function readPhotoSize(jpeg: Buffer): Promise<Size> {
  const { width, height } = await sharp(jpeg).metadata();
  return { width, height };
}

/** Decodes the result of `normalizePhoto`, reduced so that no side exceeds `maxSideLength`. */
export function decodePhoto(jpeg: Buffer, maxSideLength: number): Promise<RasterImage> {
  const options = { fit: 'inside', withoutEnlargement: true, kernel: 'cubic' } as const;
  return readRaster(sharp(jpeg).resize(maxSideLength, maxSideLength, options).removeAlpha());
}

export function resizeImage(image: RasterImage, { width, height }: Size): Promise<RasterImage> {
  return readRaster(openRaster(image).resize(width, height, { fit: 'fill', kernel: 'cubic' }));
}

export function blurImage(image: RasterImage, sigma: number): Promise<RasterImage> {
  return readRaster(openRaster(image).blur({ sigma, minAmplitude: 0.1 }));
}

export async function rotateImage(image: RasterImage, clockwiseDegrees: number): Promise<RasterImage> {
  return clockwiseDegrees === 0 ? image : readRaster(openRaster(image).rotate(clockwiseDegrees));
}

const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;

/** Mixes two packed 24-bit colours. `weight` is the share of `second`, out of 256. */
function blendColors(first: number, second: number, weight: number): number {
  const redBlue = Math.imul(first & RED_BLUE_MASK, 256 - weight) + Math.imul(second & RED_BLUE_MASK, weight);
  const green = (first & GREEN_MASK) * (256 - weight) + (second & GREEN_MASK) * weight;
  return (((redBlue + 0x800080) >>> 8) & RED_BLUE_MASK) | (((green + 0x8000) >>> 8) & GREEN_MASK);
}

/** Maps `quad` to an image of `size` by bilinear sampling. `image`, at least 2 x 2, repeats its edge pixels outwards. */
export function warpQuad(image: RasterImage, quad: Quad, { width, height }: Size): RasterImage {
  const [a, b, c, d, e, f, g, h] = createHomography(quad);
  const source = new DataView(image.data.buffer, image.data.byteOffset, image.data.length);
  // Each pixel is written as four bytes, so the last one needs a spare byte.
  const target = new DataView(new ArrayBuffer(3 * width * height + 1));
  const rowLength = 3 * image.width;
  const [maxX, maxY] = [256 * (image.width - 1) - 1, 256 * (image.height - 1) - 1];
  for (let row = 0, targetOffset = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++, targetOffset += 3) {
      const u = (column + 0.5) / width;
      // Coordinates are in fixed point with 8 fractional bits, measured from the first pixel's centre.
      const scale = 256 / (g * u + h * v + 1);
      const x = Math.max(0, Math.min(maxX, ((a * u + b * v + c) * scale - 127.5) | 0));
      const y = Math.max(0, Math.min(maxY, ((d * u + e * v + f) * scale - 127.5) | 0));
      const upperOffset = (y >> 8) * rowLength + 3 * (x >> 8);
      const lowerOffset = upperOffset + rowLength;
      const upper = blendColors(
        source.getInt32(upperOffset, true),
        source.getInt32(upperOffset + 2, true) >> 8,
        x & 255,
      );
      const lower = blendColors(
        source.getInt32(lowerOffset, true),
        source.getInt32(lowerOffset + 2, true) >> 8,
        x & 255,
      );
      target.setInt32(targetOffset, blendColors(upper, lower, y & 255), true);
    }
  }
  return { data: new Uint8Array(target.buffer, 0, 3 * width * height), width, height };
}
