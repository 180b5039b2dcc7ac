// Renders every icon from the logo's paths. Run `npx tsx apps/mobile/assets/generateIcons.mts` after changing them.
import { join } from 'node:path';
import sharp from 'sharp';
import { LOGO_PATHS, LOGO_TRANSFORM } from '../src/theme/logo';
import { lightTheme } from '../src/theme/tokens';

const { appBar, surface, accent } = lightTheme.colors;
const { card, lines, dot } = LOGO_PATHS;

const COLOR_MARK = `<path d="${card}" fill="${surface}"/><path d="${lines}" fill="${appBar}"/><path d="${dot}" fill="${accent}"/>`;
const MONOCHROME_MARK = `<path d="${card}${lines}${dot}" fill-rule="evenodd"/>`;

/** An icon without `cornerRadius` has no background. A `scale` of 0.58 fits Android's circular safe zone. */
const ICONS = [
  { path: 'icon.png', size: 1024, scale: 0.8, cornerRadius: 0 },
  { path: 'adaptive-icon.png', size: 1024, scale: 0.58 },
  { path: 'monochrome-icon.png', size: 1024, scale: 0.58, mark: MONOCHROME_MARK },
  { path: 'favicon.png', size: 96, scale: 0.92, cornerRadius: 22 },
  { path: '../public/icons/icon-192.png', size: 192, scale: 0.8, cornerRadius: 22 },
  { path: '../public/icons/icon-512.png', size: 512, scale: 0.8, cornerRadius: 22 },
  { path: '../public/icons/icon-maskable-512.png', size: 512, scale: 0.7, cornerRadius: 0 },
  { path: '../public/icons/apple-touch-icon.png', size: 180, scale: 0.8, cornerRadius: 0 },
];

for (const { path, size, scale, cornerRadius, mark = COLOR_MARK } of ICONS) {
  const background =
    cornerRadius === undefined ? '' : `<rect width="100" height="100" rx="${cornerRadius}" fill="${appBar}"/>`;
  const transform = `translate(50 50) scale(${scale}) translate(-50 -50) ${LOGO_TRANSFORM}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${background}<g transform="${transform}">${mark}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(join(import.meta.dirname, path));
}
