import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

export const FIXTURE_DIRECTORY = join(import.meta.dirname, '../fixtures');

export function readCardPhoto(name: string) {
  return readFileSync(join(FIXTURE_DIRECTORY, `cards/images/${name}.jpg`));
}

export function createPlainImage(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns the upright English scan, whose name is Ora Waters, as a transparent overlay `width` pixels wide. */
export async function createCardOverlay(width: number, degrees = 0, name = 'english-sideways-scan') {
  const upright = await sharp(readCardPhoto(name))
    .rotate(name === 'english-sideways-scan' ? 90 : 0)
    .resize(width)
    .toBuffer();
  return sharp(upright).rotate(degrees, { background: 'transparent' }).png().toBuffer();
}
