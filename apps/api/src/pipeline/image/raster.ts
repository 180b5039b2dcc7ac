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

export async function rotateImage(image: RasterImage, clockwiseDegrees: number): Promise<RasterImage> {
  return clockwiseDegrees === 0 ? image : readRaster(openRaster(image).rotate(clockwiseDegrees));
}

/** Maps `quad` to an image of `size` by bilinear sampling. Beyond its border, `image` repeats its edge pixels. */
export function warpQuad(image: RasterImage, quad: Quad, { width, height }: Size): RasterImage {
  const [a, b, c, d, e, f, g, h] = createHomography(quad);
  const source = image.data;
  const rowLength = 3 * image.width;
  const [maxX, maxY] = [image.width - 1.001, image.height - 1.001];
  const data = new Uint8Array(3 * width * height);
  for (let row = 0, target = 0; row < height; row++) {
    const v = (row + 0.5) / height;
    for (let column = 0; column < width; column++) {
      const u = (column + 0.5) / width;
      const scale = 1 / (g * u + h * v + 1);
      const x = (a * u + b * v + c) * scale - 0.5;
      const y = (d * u + e * v + f) * scale - 0.5;
      // Fixed point with 8 fractional bits.
      const fixedX = (256 * (x < 0 ? 0 : x > maxX ? maxX : x)) | 0;
      const fixedY = (256 * (y < 0 ? 0 : y > maxY ? maxY : y)) | 0;
      const rightWeight = fixedX & 255;
      const lowerWeight = fixedY & 255;
      const start = (fixedY >> 8) * rowLength + 3 * (fixedX >> 8);
      for (let offset = start; offset < start + 3; offset++) {
        const upper = source[offset]! * (256 - rightWeight) + source[offset + 3]! * rightWeight;
        const lower = source[offset + rowLength]! * (256 - rightWeight) + source[offset + rowLength + 3]! * rightWeight;
        data[target++] = (upper * (256 - lowerWeight) + lower * lowerWeight + 32768) >> 16;
      }
    }
  }
  return { data, width, height };
}
