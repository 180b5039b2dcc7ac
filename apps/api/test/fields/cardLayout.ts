import { assignFields } from '../../src/pipeline/fields/assignFields';
import { getFieldValues } from '../../src/pipeline/getFieldValues';
import type { CardSide, OcrCharacter, OcrLine, RecognizedSide } from '../../src/pipeline/types';

/** A line of a test card. By default it is set in body size below the previous line. */
export interface LineLayout {
  text: string;
  size?: number;
  left?: number;
  top?: number;
  isVertical?: boolean;
  confidence?: number;
  alternativeTexts?: string[];
  /** Overrides for single characters, by index. */
  characters?: Record<number, Partial<OcrCharacter>>;
}

/** An empty string leaves a gap between blocks. */
export type CardLayout = (string | LineLayout)[];

const BODY_SIZE = 24;

function getAdvance(character: string, size: number, isVertical: boolean) {
  if (character === ' ') return 0.3 * size;
  return isVertical || character > '\u2E80' ? size : 0.5 * size;
}

function createLine(layout: LineLayout & { top: number }): OcrLine {
  const { text, size = BODY_SIZE, left = 60, top, isVertical = false, confidence = 1 } = layout;
  let length = 0;
  const characters = [...text].map((character, index) => {
    const advance = getAdvance(character, size, isVertical);
    length += advance;
    const center = (isVertical ? top : left) + length - advance / 2;
    return { text: character, confidence, center, ...layout.characters?.[index] };
  });
  const box = { left, top, width: isVertical ? size : length, height: isVertical ? length : size };
  return { text, characters, confidence, box, isVertical, alternativeTexts: layout.alternativeTexts ?? [] };
}

export function createSide(layout: CardLayout, side: CardSide = 'front', qrTexts: string[] = []): RecognizedSide {
  const lines: OcrLine[] = [];
  let top = 40;
  for (const entry of layout) {
    if (entry === '') {
      top += 3 * BODY_SIZE;
      continue;
    }
    const line = createLine({ top, ...(typeof entry === 'string' ? { text: entry } : entry) });
    lines.push(line);
    top = line.box.top + line.box.height + 8;
  }
  return { side, width: 1050, height: 600, lines, qrTexts };
}

export function assignCard(layout: CardLayout) {
  return assignFields([createSide(layout)]);
}

export function readCard(layout: CardLayout) {
  return getFieldValues(assignCard(layout));
}
