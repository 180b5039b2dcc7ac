import { warpQuad } from '../../image/raster';
import type { RasterImage } from '../../types';
import { getRegionQuad, type TextRegion } from './textRegion';

const ROW_COUNT = 18;
const MAX_COLUMN_COUNT = 1200;
/** Includes some paper on both sides of the line, so that a stem shows as contrast and a long rule does not. */
const SEARCH_THICKNESS = 1.25;
const MIN_RELATIVE_CONTRAST = 0.3;
const MIN_CONTRAST = 14;

/** An interval along a line, measured from the centre of its region. */
export interface InkRun {
  start: number;
  end: number;
}

function measureColumnContrasts({ data, width }: RasterImage): Uint8Array {
  const contrasts = new Uint8Array(width);
  for (let firstOffset = 0; firstOffset < 3 * width; firstOffset++) {
    let darkest = 255;
    let lightest = 0;
    for (let offset = firstOffset; offset < data.length; offset += 3 * width) {
      darkest = Math.min(darkest, data[offset]!);
      lightest = Math.max(lightest, data[offset]!);
    }
    const column = Math.floor(firstOffset / 3);
    contrasts[column] = Math.max(contrasts[column]!, lightest - darkest);
  }
  return contrasts;
}

/** Lists the marks along `region` and within `reach` pixels beyond its ends. Marks that run on further are left out. */
export function findInkRuns(image: RasterImage, region: TextRegion, reach: number): InkRun[] {
  const [length, thickness] = [region.length + 2 * reach, SEARCH_THICKNESS * region.thickness];
  const width = Math.min(MAX_COLUMN_COUNT, Math.ceil((ROW_COUNT * length) / thickness));
  const band = warpQuad(image, getRegionQuad({ ...region, length, thickness }), { width, height: ROW_COUNT });
  const contrasts = measureColumnContrasts(band);
  const marginWidth = Math.floor((width * reach) / length);
  const lineContrasts = contrasts.slice(marginWidth, width - marginWidth).sort();
  const threshold = Math.max(
    MIN_CONTRAST,
    MIN_RELATIVE_CONTRAST * lineContrasts[Math.floor(0.9 * lineContrasts.length)]!,
  );
  const pattern = Array.from(contrasts, (contrast) => (contrast > threshold ? '#' : ' ')).join('');
  return Array.from(pattern.matchAll(/(?<= )#+(?= )/g), ({ 0: run, index }) => ({
    start: (index / width - 0.5) * length,
    end: ((index + run.length) / width - 0.5) * length,
  }));
}
