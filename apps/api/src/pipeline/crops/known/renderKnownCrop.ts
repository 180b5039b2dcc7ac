import { randomInt } from 'node:crypto';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { decodePhoto } from '../../image/raster';
import type { OcrLine } from '../../types';
import { renderCrop } from '../renderCrop';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

// The fonts come from packages, because a production image has no system fonts.
const SANS_SERIF_FONT = {
  family: 'Sawarabi Gothic',
  file: '@expo-google-fonts/sawarabi-gothic/400Regular/SawarabiGothic_400Regular.ttf',
};
const SERIF_FONT = {
  family: 'Sawarabi Mincho',
  file: '@expo-google-fonts/sawarabi-mincho/400Regular/SawarabiMincho_400Regular.ttf',
};
const SERIF_SHARE = 0.4;
const MARGIN = 16;

/** Prints `text`, degrades it as a photo would, and passes it through the same rendering as a real crop. */
export async function renderKnownCrop(text: string): Promise<Buffer> {
  const { family, file } = Math.random() < SERIF_SHARE ? SERIF_FONT : SANS_SERIF_FONT;
  const markup = text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
  const { data, info } = await sharp({
    text: {
      text: `<span letter_spacing="${randomInt(1500)}">${markup}</span>`,
      font: `${family} ${randomInt(26, 48)}`,
      fontfile: resolvePackageFile(file),
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  const size = { width: info.width + 2 * MARGIN, height: info.height + 2 * MARGIN };
  const noise = { type: 'gaussian', mean: 24, sigma: randomInt(1, 7) } as const;
  const photo = await sharp(data)
    .extend(MARGIN)
    .blur(0.6 + 0.6 * Math.random())
    .composite([{ input: { create: { ...size, channels: 3, background: 'black', noise } }, blend: 'add' }])
    .jpeg({ quality: randomInt(60, 90) })
    .toBuffer();

  const box = { left: MARGIN, top: MARGIN, width: info.width, height: info.height };
  const line: OcrLine = { text, characters: [], confidence: 1, box, isVertical: false, alternativeTexts: [] };
  const image = await decodePhoto(photo, Math.max(size.width, size.height));
  return renderCrop(
    [{ side: 'front', image, lines: [line] }],
    [{ side: 'front', lineIndex: 0, startIndex: 0, endIndex: 0 }],
  );
}
