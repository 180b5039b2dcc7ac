import { rotateImage } from '../image/raster';
import { traceStage } from '../traceStage';
import type { OcrEngine, OcrPage, RasterImage } from '../types';
import { addMissedText } from './addMissedText';
import { fitRegionToInk } from './detection/fitRegionToInk';
import { mergeRegions, removeCoveredRegions } from './detection/mergeRegions';
import { splitByTypeSize } from './detection/splitByTypeSize';
import { loadTextDetector } from './detection/textDetector';
import { getRegionQuad, type TextRegion } from './detection/textRegion';
import { findRotation, selectVotingRegions } from './findRotation';
import { CJK_TEXT } from './recognition/alphabet';
import { loadBackbone } from './recognition/backbone';
import { decodeLine, getLineText, type DecodedLine } from './recognition/decodeLine';
import { chooseSecondFraming, FIRST_FRAMING } from './recognition/framing';
import { loadHanClassifier } from './recognition/hanClassifier';
import { loadLineReader, type LinePass } from './recognition/lineReader';
import { resolveLines } from './recognition/resolveLines';

const LOCATION_PIXEL_COUNT = 106_000;
const DETECTION_PIXEL_COUNT = 260_000;

interface Page {
  image: RasterImage;
  regions: TextRegion[];
  /** The first passes that have already run, to find the rotation. */
  firstPasses: Map<TextRegion, LinePass>;
}

/** Runs one call at a time, which bounds the memory that recogniser passes hold. */
async function mapInSequence<Item, Result>(items: Item[], mapItem: (item: Item) => Promise<Result>): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}

/** Loads the models, all from local files. The engine runs on the calling thread. */
export async function createOcrEngine(): Promise<OcrEngine> {
  const detector = await loadTextDetector();
  const backbone = await loadBackbone();
  const reader = await loadLineReader(backbone);
  const hanClassifier = await loadHanClassifier(backbone.dictionary);

  async function detectPage(image: RasterImage): Promise<Page> {
    const detected = mergeRegions(await detector.detectRegions(image, DETECTION_PIXEL_COUNT));
    const regions = removeCoveredRegions(detected.map((region) => fitRegionToInk(image, region)));
    return { image, regions, firstPasses: new Map() };
  }

  function runFirstPass(image: RasterImage, region: TextRegion): Promise<LinePass> {
    return traceStage('read', () => reader.readLine(image, region, FIRST_FRAMING));
  }

  async function recognizeLine({ image, firstPasses }: Page, region: TextRegion): Promise<DecodedLine> {
    const firstPass = firstPasses.get(region) ?? (await runFirstPass(image, region));
    const passes = [firstPass];
    const framing = chooseSecondFraming(firstPass.readings[0], firstPass.frameCount);
    if (framing) passes.push(await traceStage('reread', () => reader.readLine(image, region, framing)));
    return traceStage('combine', () => decodeLine(region, passes, hanClassifier));
  }

  async function splitLine(page: Page, line: DecodedLine): Promise<DecodedLine[]> {
    const parts = CJK_TEXT.test(getLineText(line)) ? splitByTypeSize(page.image, line.region) : undefined;
    return parts ? mapInSequence(parts, (part) => recognizeLine(page, part)) : [line];
  }

  async function recognizePage(image: RasterImage): Promise<OcrPage> {
    let page = await traceStage('detect', () => detectPage(image));
    for (const region of selectVotingRegions(page.regions))
      page.firstPasses.set(region, await runFirstPass(image, region));
    const rotation = findRotation(page.firstPasses);
    if (rotation !== 0) page = await traceStage('detect', async () => detectPage(await rotateImage(image, rotation)));
    const detectedLines = await mapInSequence(page.regions, (region) => recognizeLine(page, region));
    const completeLines = await addMissedText(page.image, detectedLines, (region) => recognizeLine(page, region));
    const lines = (await mapInSequence(completeLines, (line) => splitLine(page, line))).flat();
    return { rotation, lines: resolveLines(lines).sort((first, second) => first.box.top - second.box.top) };
  }

  return {
    locateText: async (image) => (await detector.detectRegions(image, LOCATION_PIXEL_COUNT)).map(getRegionQuad),
    recognizePage,
    close: async () => {
      await Promise.all([detector, backbone, reader, hanClassifier].map((model) => model.close()));
    },
  };
}
