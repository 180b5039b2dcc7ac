import { UNREADABLE_CHARACTER } from '../../ocr/recognition/alphabet';
import type { Box, CardSide, OcrCharacter, OcrLine, TextSpan } from '../../types';
import { ICON_CLASS } from './scripts';

export interface SourceCharacter extends OcrCharacter {
  line: OcrLine;
  lineIndex: number;
  characterIndex: number;
  /** The font size of `line`, in pixels. */
  textSize: number;
}

/** Text that remembers the OCR characters that it came from. A tab stands for a gap wider than a space. */
export interface Segment {
  text: string;
  /** One entry per UTF-16 code unit of `text`, so that string offsets index both. */
  characters: SourceCharacter[];
}

const CONTENT_CLASS = `\\p{L}\\p{N}${UNREADABLE_CHARACTER}`;
const CONTENT = new RegExp(`[${CONTENT_CLASS}]`, 'u');
const TRIMMED_TEXT = new RegExp(
  `(?=[${CONTENT_CLASS}${ICON_CLASS}(+#@&〒"“「]).*[${CONTENT_CLASS}).!?+&®"”」。](?:-$)?`,
  'su',
);

export function createSegment(characters: SourceCharacter[]): Segment {
  return {
    text: characters.map((character) => character.text).join(''),
    characters: characters.flatMap((character) => Array<SourceCharacter>(character.text.length).fill(character)),
  };
}

export function sliceSegment(segment: Segment, start: number, end?: number): Segment {
  return { text: segment.text.slice(start, end), characters: segment.characters.slice(start, end) };
}

/** Removes white space, bullets and separators from both ends, but not the hyphen at a line break. */
export function trimSegment(segment: Segment): Segment {
  const { 0: text = '', index = 0 } = TRIMMED_TEXT.exec(segment.text) ?? {};
  return sliceSegment(segment, index, index + text.length);
}

export function joinSegments(segments: Segment[], separator: ' ' | '\t' | '\n' | ''): Segment {
  return {
    text: segments.map((segment) => segment.text).join(separator),
    characters: segments.flatMap(({ characters }, index) => {
      const [first] = characters;
      return index > 0 && separator && first ? [createSeparator(first, separator), ...characters] : characters;
    }),
  };
}

/** Returns white space that was not recognised as a character, positioned at `neighbor`. */
export function createSeparator(neighbor: SourceCharacter, text: string): SourceCharacter {
  return { ...neighbor, text, confidence: 1, alternatives: [] };
}

/** Splits at each match of the global `separator` and drops the pieces that have no letter or digit. */
export function splitSegment(segment: Segment, separator: RegExp): Segment[] {
  const pieces: Segment[] = [];
  let start = 0;
  for (const match of segment.text.matchAll(separator)) {
    pieces.push(sliceSegment(segment, start, match.index));
    start = match.index + match[0].length;
  }
  return [...pieces, sliceSegment(segment, start)].map(trimSegment).filter(hasContent);
}

export function hasContent(segment: Segment): boolean {
  return CONTENT.test(segment.text);
}

export function getPrintedCharacters(segment: Segment): SourceCharacter[] {
  return [...new Set(segment.characters)].filter((character) => character.text.trim() !== '');
}

/** Returns the pieces of `segments` that remain when the characters of `removedSegments` are taken out. */
export function subtractSegments(segments: Segment[], removedSegments: Segment[]): Segment[] {
  const removedCharacters = new Set(removedSegments.flatMap(({ characters }) => characters));
  return segments.flatMap(({ text, characters }) => {
    const maskedText = characters
      .map((character, offset) => (removedCharacters.has(character) ? '\n' : text.charAt(offset)))
      .join('');
    return splitSegment({ text: maskedText, characters }, /\n+/g);
  });
}

/** Returns the first and last printed character of each OCR line that `segment` draws on, in reading order. */
function getLineRanges(segment: Segment): [SourceCharacter, SourceCharacter][] {
  const ranges = new Map<number, [SourceCharacter, SourceCharacter]>();
  for (const character of getPrintedCharacters(segment)) {
    ranges.set(character.lineIndex, [ranges.get(character.lineIndex)?.[0] ?? character, character]);
  }
  return [...ranges.values()];
}

export function getSpans(segment: Segment, side: CardSide): TextSpan[] {
  return getLineRanges(segment).map(([first, last]) => ({
    side,
    lineIndex: first.lineIndex,
    startIndex: first.characterIndex,
    endIndex: last.characterIndex + 1,
  }));
}

/** Returns one box per OCR line that `segment` draws on. */
export function getBoxes(segment: Segment): Box[] {
  return getLineRanges(segment).map(([first, last]) => {
    const { box, isVertical, characters } = first.line;
    const [lineStart, length, thickness] = isVertical
      ? [box.top, box.height, box.width]
      : [box.left, box.width, box.height];
    const start = first.characterIndex === 0 ? lineStart : first.center - thickness / 2;
    const end = last.characterIndex === characters.length - 1 ? lineStart + length : last.center + thickness / 2;
    return isVertical ? { ...box, top: start, height: end - start } : { ...box, left: start, width: end - start };
  });
}

/** Splits `segment` into one piece per OCR line. */
export function splitByLine(segment: Segment): Segment[] {
  return getLineRanges(segment)
    .map(([first, last]) =>
      sliceSegment(segment, segment.characters.indexOf(first), segment.characters.lastIndexOf(last) + 1),
    )
    .map(trimSegment)
    .filter(hasContent);
}

/** Returns the share of the printed characters that are more likely misread than not. */
export function measureIllegibility(segment: Segment): number {
  const characters = getPrintedCharacters(segment);
  return characters.filter(({ confidence }) => confidence < 0.5).length / Math.max(1, characters.length);
}
