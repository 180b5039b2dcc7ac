import { createSegment, getBoxes, type SourceCharacter } from '../fields/text/segments';
import { estimateTextSize } from '../fields/text/textSize';
import type { Box, RecognizedSide, TextSpan } from '../types';

/** Returns the characters of those `spans` that lie on `side`, without white space. */
export function listSpanCharacters({ side, lines }: RecognizedSide, spans: TextSpan[]): SourceCharacter[] {
  return spans.flatMap(({ lineIndex, startIndex, endIndex, ...span }) => {
    const line = lines[lineIndex];
    if (!line || span.side !== side) return [];
    const textSize = estimateTextSize(line);
    return line.characters
      .map((character, characterIndex) => ({ ...character, line, lineIndex, characterIndex, textSize }))
      .slice(startIndex, endIndex)
      .filter(({ text }) => text.trim() !== '');
  });
}

/** Returns the smallest box with integer coordinates that contains `boxes`. */
export function uniteBoxes(boxes: Box[]): Box {
  const left = Math.floor(Math.min(...boxes.map((box) => box.left)));
  const top = Math.floor(Math.min(...boxes.map((box) => box.top)));
  const width = Math.ceil(Math.max(...boxes.map((box) => box.left + box.width))) - left;
  const height = Math.ceil(Math.max(...boxes.map((box) => box.top + box.height))) - top;
  return { left, top, width, height };
}

/** Returns the box of the characters of `spans`, which excludes the rest of their lines. */
export function findSpanBox(side: RecognizedSide, spans: TextSpan[]): Box | undefined {
  const boxes = getBoxes(createSegment(listSpanCharacters(side, spans)));
  return boxes.length > 0 ? uniteBoxes(boxes) : undefined;
}
