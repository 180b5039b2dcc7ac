import { containsPoint } from '../image/geometry';
import type { RasterImage } from '../types';
import { findInkRuns } from './detection/findInkRuns';
import { fitRegionToInk } from './detection/fitRegionToInk';
import { getRegionQuad, resizeRegion, type TextRegion } from './detection/textRegion';
import { HAN_PLACEHOLDER, ICON_CHARACTERS } from './recognition/alphabet';
import type { DecodedLine } from './recognition/decodeLine';

const PHONE_NUMBER = /^[+(]?\d[\d ()./-]{6}/;
const NUMBER_LABEL = new RegExp(`^(?:${Object.values(ICON_CHARACTERS).join('|')}|[cdfmopt][.:]?)$`, 'i');
const KANJI_NAME = new RegExp(`^${HAN_PLACEHOLDER}(?: ?[\\p{sc=Han}\\p{sc=Hiragana}]){1,6}$`, 'u');
const FURIGANA = /^(?:[\p{sc=Hiragana}\p{sc=Katakana}ー] ?){3,}$/u;
const MIN_MEAN_CONFIDENCE = 0.6;
/** Lengths in units of the annotated line's thickness. */
const LABEL_REACH = 3.6;
const MAX_LABEL_LENGTH = 2;
const FURIGANA_BAND = [0.54, 0.98] as const;

/** A place where the detector often misses text, and what must be read there to accept it. */
interface Probe {
  region: TextRegion;
  pattern: RegExp;
}

function getText({ glyphs }: DecodedLine): string {
  return glyphs
    .map(({ text }) => text)
    .join('')
    .trim();
}

function probeNumberLabel(image: RasterImage, { region }: DecodedLine, lines: DecodedLine[]): Probe[] {
  const { length, thickness } = region;
  const runs = findInkRuns(image, region, LABEL_REACH * thickness).filter(({ end }) => end < -length / 2);
  const end = runs.at(-1)?.end ?? 0;
  const start = runs.find((run) => run.start > end - MAX_LABEL_LENGTH * thickness)?.start ?? end;
  const halfThickness = Math.max(thickness, 0.8 * (end - start)) / 2;
  const label = resizeRegion(region, [start, -halfThickness, end, halfThickness]);
  const isRead = lines.some((line) => containsPoint(getRegionQuad(line.region), label.center));
  return isRead || label.length < 0.3 * thickness ? [] : [{ region: label, pattern: NUMBER_LABEL }];
}

function probeFurigana(image: RasterImage, { region }: DecodedLine, lines: DecodedLine[]): Probe[] {
  const { length, thickness } = region;
  const [near, far] = FURIGANA_BAND;
  const band = resizeRegion(region, [-length / 2, -far * thickness, length / 2, -near * thickness]);
  const isRead = lines.some(
    (line) => line.region.length > 0.8 * length && containsPoint(getRegionQuad(line.region), band.center),
  );
  const hasMarks = findInkRuns(image, band, band.thickness).length >= 3;
  return isRead || !hasMarks ? [] : [{ region: fitRegionToInk(image, band), pattern: FURIGANA }];
}

/**
 * Adds the isolated marks that the detector misses or breaks up: the icon or letter before a phone number, and the
 * furigana over a name.
 */
export async function addAnnotations(
  image: RasterImage,
  detectedLines: DecodedLine[],
  recognizeLine: (region: TextRegion) => Promise<DecodedLine>,
): Promise<DecodedLine[]> {
  const numbers = detectedLines.filter((line) => PHONE_NUMBER.test(getText(line)));
  const names = detectedLines.filter((line) => KANJI_NAME.test(getText(line)));
  const maxThickness = Math.max(
    ...detectedLines.filter(({ glyphs }) => glyphs.length > 1).map(({ region }) => region.thickness),
  );
  const probes = [
    ...numbers.flatMap((line) => probeNumberLabel(image, line, detectedLines)),
    ...names
      .filter(({ region }) => region.thickness > 0.85 * maxThickness)
      .flatMap((line) => probeFurigana(image, line, detectedLines)),
  ];
  let lines = detectedLines;
  for (const { region, pattern } of probes) {
    const annotation = await recognizeLine(region);
    const confidenceSum = annotation.glyphs.reduce((sum, { variants }) => sum + (variants[0]?.confidence ?? 0), 0);
    if (!pattern.test(getText(annotation)) || confidenceSum < MIN_MEAN_CONFIDENCE * annotation.glyphs.length) continue;
    lines = [...lines.filter((line) => !containsPoint(getRegionQuad(region), line.region.center)), annotation];
  }
  return lines;
}
