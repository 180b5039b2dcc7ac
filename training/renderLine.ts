import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import { FRAME_WIDTH, STRIP_HEIGHT } from '../apps/api/src/pipeline/ocr/recognition/lineStrip';
import type { Icon } from './fonts';
import { drawBoolean, drawNumber, drawWeighted } from './random';

export interface LineSpecification {
  text: string;
  fontName: string;
  /** A column of text, turned a quarter turn anticlockwise so that it reads from left to right. */
  isVertical: boolean;
  isUpsideDown: boolean;
  icon?: Icon;
  /** Text that precedes `icon`. */
  prefix: string;
}

/** Ink coverage from 0 to 255, `STRIP_HEIGHT` rows high. */
export interface InkMask {
  data: Uint8Array;
  width: number;
}

/** A piece of a line. `paint` draws it from x = 0, centred on y = 0. */
interface Run {
  width: number;
  paint(): void;
}

const MAX_WIDTH = 2400;
const CJK_CHARACTER = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}〒㈱㈲０-９Ａ-ｚ、。]/u;
const canvas = createCanvas(MAX_WIDTH, STRIP_HEIGHT);
const context: SKRSContext2D = canvas.getContext('2d');

function createTextRun(text: string, font: string, letterSpacing: number, wordSpacing: number, drop = 0): Run {
  const style = { font, letterSpacing: `${letterSpacing}px`, wordSpacing: `${wordSpacing}px` };
  const metrics = Object.assign(context, style).measureText(text);
  const baseline = drop + (metrics.actualBoundingBoxAscent - metrics.actualBoundingBoxDescent) / 2;
  return { width: metrics.width, paint: () => Object.assign(context, style).fillText(text, 0, baseline) };
}

function createRowRuns(text: string, fontName: string, size: number, letterSpacing: number): Run[] {
  const wordSpacing = drawBoolean(0.15) ? size * drawNumber(0, 0.8) : 0;
  const createRun = (part: string, scale: number): Run =>
    createTextRun(part, `${size * scale}px ${fontName}`, letterSpacing, wordSpacing, 0.35 * size * (1 - scale));
  const hasSmallCapitals = /^\P{Ll}*\p{Lu}{4}\P{Ll}*$/u.test(text) && drawBoolean(0.15);
  if (!hasSmallCapitals) return [createRun(text, 1)];
  return text.split(/(?<=\p{Lu})(\p{Lu}+)/u).map((part, index) => createRun(part, index % 2 === 1 ? 0.78 : 1));
}

function createColumnRuns(text: string, font: string, size: number, letterSpacing: number): Run[] {
  const style = { font, letterSpacing: '0px', wordSpacing: '0px' };
  const isLatinUpright = drawBoolean(0.4);
  return [...text].map((character) => {
    const glyphWidth = Object.assign(context, style).measureText(character).width;
    const isUpright = CJK_CHARACTER.test(character) || (isLatinUpright && /\w/.test(character));
    const advance = isUpright ? size : glyphWidth;
    const shift = size * (/[、。]/.test(character) ? 0.55 : /[ァィゥェォッャュョっゃゅょ]/.test(character) ? 0.11 : 0);
    const paint = (): void => {
      Object.assign(context, style).translate(advance / 2, 0);
      if (isUpright) context.rotate(-Math.PI / 2);
      context.fillText(character, shift - glyphWidth / 2, 0.38 * size - shift);
    };
    return { width: advance + letterSpacing, paint };
  });
}

function createIconRun({ fontName, glyph }: Icon, textSize: number): Run {
  const size = textSize * drawNumber(0.75, 1.25);
  const hasDisc = drawBoolean(0.25);
  const glyphRun = createTextRun(glyph, `${size * (hasDisc ? 0.65 : 1)}px ${fontName}`, 0, 0);
  const paint = (): void => {
    context.globalAlpha = drawNumber(0.5, 1);
    if (hasDisc) {
      context.beginPath();
      context.roundRect(0, -size / 2, size, size, drawBoolean(0.7) ? size / 2 : size / 8);
      context.fill();
      Object.assign(context, { fillStyle: 'black', globalAlpha: 1 });
    }
    context.translate((size - glyphRun.width) / 2, 0);
    glyphRun.paint();
  };
  return { width: size + textSize * drawNumber(0.15, 0.9), paint };
}

function paintRuns(runs: Run[], left: number, middle: number): void {
  for (const run of runs) {
    context.save();
    context.translate(left, middle);
    run.paint();
    context.restore();
    left += run.width;
  }
}

/** Paints the parts of neighbouring lines and rules that a loose crop includes. */
function paintSurroundings(runs: Run[], size: number, width: number): void {
  for (const direction of [-1, 1]) {
    if (drawBoolean(0.3)) paintRuns(runs, drawNumber(-0.5, 0.3) * width, direction * size * drawNumber(1.05, 1.4));
    else if (drawBoolean(0.04)) context.fillRect(0, direction * size * drawNumber(0.55, 0.75), width, drawNumber(1, 3));
  }
}

export function renderLine(line: LineSpecification): InkMask | undefined {
  const { text, fontName, isVertical, isUpsideDown, icon, prefix } = line;
  const isCjk = CJK_CHARACTER.test(text);
  const size = isCjk ? drawNumber(28, 40) : drawNumber(27, 43);
  const spacing = drawWeighted([
    [7, () => drawNumber(-0.02, 0.03)],
    [2, () => drawNumber(0.03, 0.2)],
    [text.length < 24 ? 1 : 0.1, () => drawNumber(0.2, 0.45)],
    [/^[ぁ-ん ]{2,9}$/.test(text) ? 6 : 0.001, () => drawNumber(0.8, 2.6)],
    [isCjk && text.length < 8 ? 3 : 0.01, () => drawNumber(0.3, 1.1)],
  ]);
  const font = `${size}px ${fontName}`;
  const textRuns = isVertical
    ? createColumnRuns(text, font, size, spacing * size)
    : createRowRuns(text, fontName, size, spacing * size);
  const prefixRuns = prefix ? createRowRuns(`${prefix}  `, fontName, size, spacing * size) : [];
  const runs = icon ? [...prefixRuns, createIconRun(icon, size), ...textRuns] : textRuns;
  const stretch = isCjk ? drawNumber(0.8, 1.15) : drawNumber(0.78, 1.2);
  const left = drawNumber(2, 20);
  const contentWidth = runs.reduce((sum, run) => sum + run.width, left + drawNumber(2, 16) - (spacing * size) / 2);
  const width = FRAME_WIDTH * Math.max(3, Math.ceil((contentWidth * stretch) / FRAME_WIDTH));
  if (width > MAX_WIDTH) return undefined;

  context.reset();
  context.fillRect(0, 0, width, STRIP_HEIGHT);
  context.fillStyle = 'white';
  if (isUpsideDown) context.transform(-1, 0, 0, -1, width, STRIP_HEIGHT);
  const [leftOffset, rightOffset] = [drawNumber(-3.5, 3.5), drawNumber(-3.5, 3.5)];
  const slope = (rightOffset - leftOffset) / Math.max(contentWidth, 150);
  context.transform(
    stretch,
    slope,
    drawBoolean(0.3) ? drawNumber(-0.15, 0.15) : 0,
    1,
    0,
    STRIP_HEIGHT / 2 + leftOffset,
  );
  if (drawBoolean(0.04)) {
    const [shadowOffsetX, shadowOffsetY] = [drawNumber(0, 3), drawNumber(0, 3)];
    Object.assign(context, { shadowColor: '#999', shadowBlur: drawNumber(1, 4), shadowOffsetX, shadowOffsetY });
  }
  paintSurroundings(textRuns, size, contentWidth);
  paintRuns(runs, left, 0);
  const pixels = context.getImageData(0, 0, width, STRIP_HEIGHT).data;
  return { data: new Uint8Array(new Uint32Array(pixels.buffer)), width };
}
