import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { createThumbnail } from '../../src/pipeline/image/encodeImage';
import { normalizePhoto } from '../../src/pipeline/image/normalizePhoto';
import { createPlainImage, FIXTURE_DIRECTORY, readCardPhoto } from './photos';

const heic = readFileSync(join(FIXTURE_DIRECTORY, 'red-blue.heic'));

/** Red on the left and blue on the right, 64 x 48. */
function createRedBlueImage() {
  return createPlainImage(32, 48, 'red').extend({ right: 32, background: 'blue' });
}

async function readCornerPixel(jpeg: Buffer) {
  return [...(await sharp(jpeg).extract({ left: 4, top: 4, width: 1, height: 1 }).raw().toBuffer())];
}

const encoders = {
  JPEG: () => createRedBlueImage().jpeg().toBuffer(),
  'CMYK JPEG': () => createRedBlueImage().toColourspace('cmyk').jpeg().toBuffer(),
  '16-bit PNG': () => createRedBlueImage().toColourspace('rgb16').png().toBuffer(),
  WebP: () => createRedBlueImage().webp().toBuffer(),
  HEIC: async () => heic,
};

for (const [name, encode] of Object.entries(encoders)) {
  test(`${name} becomes an sRGB JPEG with the same colours`, async () => {
    const jpeg = await normalizePhoto(await encode());
    const { format, space, width, height } = await sharp(jpeg).metadata();
    assert.deepEqual({ format, space, width, height }, { format: 'jpeg', space: 'srgb', width: 64, height: 48 });
    const [red, , blue] = await readCornerPixel(jpeg);
    assert.ok(red > 200 && blue < 60, `red ${red}, blue ${blue}`);
  });
}

test('a greyscale image gets three channels, and transparency becomes white', async () => {
  const grey = await createPlainImage(16, 16, 'black').toColourspace('b-w').jpeg().toBuffer();
  assert.equal((await sharp(await normalizePhoto(grey)).metadata()).channels, 3);
  const transparent = await createPlainImage(16, 16, 'black').ensureAlpha(0).png().toBuffer();
  assert.deepEqual(await readCornerPixel(await normalizePhoto(transparent)), [255, 255, 255]);
});

test('EXIF orientation is applied, and the GPS position is dropped', async () => {
  const photo = await createRedBlueImage()
    .withMetadata({ orientation: 8 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  const jpeg = await normalizePhoto(photo);
  const { width, height, exif, orientation } = await sharp(jpeg).metadata();
  assert.deepEqual([width, height, exif, orientation], [48, 64, undefined, undefined]);
  const [, , blue] = await readCornerPixel(jpeg);
  assert.ok(blue > 200);
});

test('a very large photo is reduced, and a thumbnail is 320 pixels long', async () => {
  const jpeg = await normalizePhoto(await createPlainImage(8192, 512, 'white').jpeg().toBuffer());
  assert.equal((await sharp(jpeg).metadata()).width, 4096);
  assert.equal((await sharp(await createThumbnail(jpeg)).metadata()).width, 320);
});

test('other formats are refused, including those that libvips could read', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  for (const bytes of [Buffer.alloc(0), Buffer.from('%PDF-1.7'), svg, await createRedBlueImage().gif().toBuffer()]) {
    await assert.rejects(normalizePhoto(bytes), { name: 'ImageError', reason: 'unsupportedFormat' });
  }
});

test('a truncated file of each format is corrupt', async () => {
  const card = sharp(readCardPhoto('english-desk')).resize(400);
  const files = await Promise.all(
    (['jpeg', 'png', 'webp'] as const).map((format) => card.clone().toFormat(format).toBuffer()),
  );
  for (const bytes of [...files, heic]) {
    for (const length of [20, Math.floor(bytes.length * 0.9)]) {
      await assert.rejects(normalizePhoto(bytes.subarray(0, length)), { reason: 'corrupt' });
    }
  }
});

test('too many pixels are refused from the header alone', async () => {
  const jpeg = await createRedBlueImage().jpeg().toBuffer();
  const sizeOffset = jpeg.indexOf('ffc0', 0, 'hex') + 5;
  jpeg.writeUInt16BE(11_000, sizeOffset);
  jpeg.writeUInt16BE(11_000, sizeOffset + 2);
  await assert.rejects(normalizePhoto(jpeg), { reason: 'tooManyPixels' });
});
