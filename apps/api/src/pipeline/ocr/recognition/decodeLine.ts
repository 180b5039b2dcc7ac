import { convertToImagePoint, isColumn, type TextRegion } from '../detection/textRegion';
import { ALPHABET, HAN_PLACEHOLDER } from './alphabet';
import { listCharacterVariants, sumByText, type WeightedText } from './compareReadings';
import type { GlyphView, HanCandidate, HanClassifier } from './hanClassifier';
import type { LinePass } from './lineReader';
import type { Reading } from './searchReadings';

const HAN_CLASS = ALPHABET.indexOf(HAN_PLACEHOLDER);
const MIN_READING_SHARE = 0.002;
/** Spellings that look like far commoner ones: a small kana where none can stand, and Slovak ľ for l'. */
const IMPLAUSIBLE_SPELLING = /(?<![きぎしじちぢにひびぴみり] ?)[ゃゅょ]|^[っァィゥェォッャュョ]|[Ľľ]['AEÉHIOS]/;
const IMPLAUSIBLE_SPELLING_FACTOR = 0.02;

/** One character of a line before the page's writing system is known. */
export interface Glyph {
  /** An entry of `ALPHABET`. */
  text: string;
  center: number;
  /** What all readings have in this place, `text` included. */
  variants: WeightedText[];
  /** What `HAN_PLACEHOLDER` stands for in `variants`. */
  hanCandidates: HanCandidate[];
}

export interface DecodedLine {
  region: TextRegion;
  glyphs: Glyph[];
}

export function getLineText({ glyphs }: DecodedLine): string {
  return glyphs.reduce((text, glyph) => text + glyph.text, '').trim();
}

function weighReading({ classes, probability }: Reading): number {
  return probability * (IMPLAUSIBLE_SPELLING.test(convertClassesToText(classes)) ? IMPLAUSIBLE_SPELLING_FACTOR : 1);
}

function convertClassesToText(classes: string): string {
  return Array.from(classes, (unit) => ALPHABET[unit.charCodeAt(0)]).join('');
}

/** Returns the frame of `pass` that is most probably a Han character near `position`, a distance from the centre. */
function findHanView(pass: LinePass, position: number): GlyphView {
  const nearestFrame = Math.floor(position / pass.frameLength + pass.frameCount / 2);
  const getProbability = (frame: number): number => pass.classProbabilities[frame * ALPHABET.length + HAN_CLASS] ?? -1;
  const frame = [-1, 1, -2, 2]
    .map((step) => nearestFrame + step)
    .reduce((best, other) => (getProbability(other) > 2 * getProbability(best) ? other : best), nearestFrame);
  return { strip: pass, frame };
}

/** Combines the passes over one line. Each pass has an equal vote, so a disagreement lowers the confidence. */
export async function decodeLine(
  region: TextRegion,
  passes: LinePass[],
  hanClassifier: HanClassifier,
): Promise<DecodedLine> {
  const votes = passes.flatMap((pass) =>
    pass.readings.map((reading) => ({
      text: reading.classes,
      confidence: weighReading(reading),
      frames: reading.frames,
      pass,
    })),
  );
  const readings = sumByText(votes);
  const best = votes.find(({ text }) => text === readings[0]?.text);
  if (!best) return { region, glyphs: [] };

  const plausibleReadings = readings.filter(({ confidence }) => confidence >= MIN_READING_SHARE * best.confidence);
  const glyphs = listCharacterVariants(best.text, plausibleReadings).map((classVariants, index) => {
    const position = (best.frames[index]! + 0.5 - best.pass.frameCount / 2) * best.pass.frameLength;
    const [x, y] = convertToImagePoint(region, [position, 0]);
    const variants = classVariants.map((variant) => ({ ...variant, text: convertClassesToText(variant.text) }));
    return {
      text: convertClassesToText(best.text.charAt(index)),
      center: isColumn(region) ? y : x,
      variants,
      position,
    };
  });
  const hanGlyphs = glyphs.filter(({ variants }) => variants.some(({ text }) => text === HAN_PLACEHOLDER));
  const views = hanGlyphs.map(({ position }) => passes.map((pass) => findHanView(pass, position)));
  const candidates = await hanClassifier.classifyGlyphs(views);
  return {
    region,
    glyphs: glyphs.map((glyph) => ({ ...glyph, hanCandidates: candidates[hanGlyphs.indexOf(glyph)] ?? [] })),
  };
}
