import { containsPoint } from '../image/geometry';
import type { RasterImage } from '../types';
import { findInkRuns, type InkRun } from './detection/findInkRuns';
import { fitRegionToInk } from './detection/fitRegionToInk';
import { convertToImagePoint, getRegionQuad, isColumn, resizeRegion, type TextRegion } from './detection/textRegion';
import { CJK_CHARACTER, CJK_TEXT, HAN_PLACEHOLDER, ICON_CHARACTERS } from './recognition/alphabet';
import { getLineText, type DecodedLine } from './recognition/decodeLine';

const PHONE_NUMBER = /^[+(]?\d[\d ()./-]{6}/;
const NUMBER_LABEL = new RegExp(`^(?:${Object.values(ICON_CHARACTERS).join('|')}|[cdfmopt][.:]?)$`, 'i');
const KANJI_NAME = new RegExp(`^${HAN_PLACEHOLDER}(?: ?[\\p{sc=Han}\\p{sc=Hiragana}]){0,6}$`, 'u');
const FURIGANA = /^(?:[\p{sc=Hiragana}\p{sc=Katakana}]ー? ?){2,}$/u;
const MAX_NAME_PART_LENGTH = 4;

/** Lengths in units of a line's thickness. */
const MARK_REACH = 3.8;
const MAX_LABEL_LENGTH = 2;
const MIN_MARK_LENGTH = 0.3;
const MAX_RUNNING_TEXT_GAP = 0.5;
const FURIGANA_BAND = [0.54, 0.98] as const;

/** A region where the detector often misses text, and what must be read there to accept it. */
interface Probe {
  region: TextRegion;
  pattern: RegExp;
  minConfidence: number;
  /** The line that the text belongs to, extended over `region`. It is read again if the probe succeeds. */
  extendedRegion?: TextRegion;
}

/** Returns the marks before and after `region` that are part of no line. */
function findUnreadMarks(image: RasterImage, region: TextRegion, lines: DecodedLine[]): [InkRun[], InkRun[]] {
  const lineQuads = lines.filter(({ glyphs }) => glyphs.length > 0).map((line) => getRegionQuad(line.region));
  const marks = findInkRuns(image, region, MARK_REACH * region.thickness).filter(({ start, end }) => {
    const center = convertToImagePoint(region, [(start + end) / 2, 0]);
    return !lineQuads.some((quad) => containsPoint(quad, center));
  });
  return [marks.filter(({ start }) => start < 0), marks.filter(({ start }) => start >= 0)];
}

function sliceRegion(region: TextRegion, start: number, end: number, thickness = region.thickness): TextRegion {
  return resizeRegion(region, [start, -thickness / 2, end, thickness / 2]);
}

function probeNumberLabel(image: RasterImage, { region }: DecodedLine, lines: DecodedLine[]): Probe[] {
  const [marks] = findUnreadMarks(image, region, lines);
  const end = marks.at(-1)?.end ?? 0;
  const start = marks.find((mark) => mark.start > end - MAX_LABEL_LENGTH * region.thickness)?.start ?? end;
  const label = sliceRegion(region, start, end, Math.max(region.thickness, 0.8 * (end - start)));
  return [{ region: label, pattern: NUMBER_LABEL, minConfidence: 0.6 }];
}

function probeCjkEnds(image: RasterImage, { region, glyphs }: DecodedLine, lines: DecodedLine[]): Probe[] {
  const halfLength = region.length / 2;
  return findUnreadMarks(image, region, lines).flatMap((marks, sideIndex) => {
    const [start, end] = [marks[0]?.start ?? 0, marks.at(-1)?.end ?? 0];
    const gap = (Math.max(start, -end) - halfLength) / region.thickness;
    // A mark that stands apart from a long line is more probably a logo.
    if (gap > MAX_RUNNING_TEXT_GAP && glyphs.length > MAX_NAME_PART_LENGTH) return [];
    if (!CJK_CHARACTER.test(glyphs.at(-sideIndex)?.text ?? '')) return [];
    const extendedRegion = sliceRegion(region, Math.min(start, -halfLength), Math.max(end, halfLength));
    return { region: sliceRegion(region, start, end), pattern: CJK_TEXT, minConfidence: 0.7, extendedRegion };
  });
}

function probeFurigana(image: RasterImage, { region }: DecodedLine, lines: DecodedLine[]): Probe[] {
  const { length, thickness } = region;
  const [near, far] = FURIGANA_BAND;
  const band = resizeRegion(region, [-length / 2, -far * thickness, length / 2, -near * thickness]);
  const isRead = lines.some(
    (line) => line.region.length > 0.8 * length && containsPoint(getRegionQuad(line.region), band.center),
  );
  const marks = isRead ? [] : findInkRuns(image, band, band.thickness);
  if (marks.length < 2) return [];
  const furigana = fitRegionToInk(image, sliceRegion(band, marks[0]!.start, marks.at(-1)!.end));
  return [{ region: furigana, pattern: FURIGANA, minConfidence: 0.6 }];
}

function listProbes(image: RasterImage, line: DecodedLine, lines: DecodedLine[]): Probe[] {
  const text = getLineText(line);
  const isLargest = lines.every(
    ({ region, glyphs }) => glyphs.length < 2 || 0.85 * region.thickness < line.region.thickness,
  );
  return [
    ...(PHONE_NUMBER.test(text) ? probeNumberLabel(image, line, lines) : []),
    ...(CJK_CHARACTER.test(text) ? probeCjkEnds(image, line, lines) : []),
    ...(isLargest && KANJI_NAME.test(text) ? probeFurigana(image, line, lines) : []),
  ].filter(({ region }) => region.length > (isColumn(region) ? 0 : MIN_MARK_LENGTH * region.thickness));
}

function isAccepted(line: DecodedLine, { pattern, minConfidence }: Probe): boolean {
  const confidenceSum = line.glyphs.reduce((sum, { variants }) => sum + (variants[0]?.confidence ?? 0), 0);
  return pattern.test(getLineText(line)) && confidenceSum >= minConfidence * line.glyphs.length;
}

/**
 * Adds the isolated marks that the detector misses or breaks up: the icon or letter before a phone number, simple
 * characters at the ends of a Japanese or Chinese line, and the furigana over a name.
 */
export async function addMissedText(
  image: RasterImage,
  detectedLines: DecodedLine[],
  recognizeLine: (region: TextRegion) => Promise<DecodedLine>,
): Promise<DecodedLine[]> {
  let lines = detectedLines;
  const pendingLines = [...detectedLines];
  for (const line of pendingLines) {
    for (const probe of listProbes(image, line, lines)) {
      if (!lines.includes(line)) break;
      const probed = await recognizeLine(probe.region);
      if (!isAccepted(probed, probe)) continue;
      const added = probe.extendedRegion ? await recognizeLine(probe.extendedRegion) : probed;
      lines = [...lines.filter(({ region }) => !containsPoint(getRegionQuad(added.region), region.center)), added];
      if (probe.extendedRegion && detectedLines.includes(line)) pendingLines.push(added);
    }
  }
  return lines;
}
