import type { FieldKey } from '@deckle/shared';

export type CardSide = 'front' | 'back';

/** Pixel coordinates `[x, y]`. */
export type Point = [number, number];

/** Four corners, clockwise from the top left. */
export type Quad = [Point, Point, Point, Point];

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Interleaved 8-bit RGB pixels. */
export interface RasterImage {
  data: Uint8Array;
  width: number;
  height: number;
}

export interface OcrCharacter {
  /** One code point. Spaces are characters too. */
  text: string;
  /** Probability, from 0 to 1, that `text` is what is printed. */
  confidence: number;
  /** Approximate centre along the reading direction in image pixels: x, or y in a vertical line. */
  center: number;
  /** Other plausible readings, most probable first. One may be empty, or have a further character that was missed. */
  alternatives?: { text: string; confidence: number }[];
}

export interface OcrLine {
  /** The concatenation of `characters`. */
  text: string;
  characters: OcrCharacter[];
  /** Probability, from 0 to 1, that `text` is exactly what is printed. */
  confidence: number;
  box: Box;
  isVertical: boolean;
  /** Other plausible readings of the whole line, most probable first. */
  alternativeTexts: string[];
}

export interface OcrPage {
  /** Clockwise rotation in degrees that makes the input upright. Boxes refer to the rotated image. */
  rotation: 0 | 90 | 180 | 270;
  lines: OcrLine[];
}

export interface OcrEngine {
  /** A quick, coarse search for lines of text at any angle. The first side of each quad runs along its line. */
  locateText(image: RasterImage): Promise<Quad[]>;
  /** Reads a rectified page, which may be rotated by any multiple of 90 degrees. */
  recognizePage(image: RasterImage): Promise<OcrPage>;
  close(): Promise<void>;
}

/** The text of one side of a card. Coordinates refer to the rectified, upright image. */
export interface RecognizedSide {
  side: CardSide;
  width: number;
  height: number;
  lines: OcrLine[];
  /** The payloads of the QR codes on this side. */
  qrTexts: string[];
}

export interface DigitizedSide extends RecognizedSide {
  /** The rectified, upright card. */
  image: RasterImage;
  /** The outline in the photo after EXIF orientation, or `null` when the whole photo was used. */
  corners: Quad | null;
}

/** The characters from `startIndex` up to, and excluding, `endIndex` of one line. */
export interface TextSpan {
  side: CardSide;
  lineIndex: number;
  startIndex: number;
  endIndex: number;
}

export interface RecognizedField {
  value: string;
  /** Calibrated probability that both the reading and the assignment are right. */
  confidence: number;
  /** The printed text of `value` in reading order, without labels. Empty for a value from a QR code. */
  spans: TextSpan[];
}

export interface UnassignedText {
  text: string;
  span: TextSpan;
  /** Set when this text may be a field that was not found. That key is then in `reviewFields`. */
  suspectedFieldKey?: FieldKey;
}

export interface FieldAssignment {
  fields: Partial<Record<FieldKey, RecognizedField>>;
  /** The fields that a person should check: doubtful values, and fields that were probably missed. */
  reviewFields: FieldKey[];
  unassigned: UnassignedText[];
  /** What an operator must be able to read. `en` stands for every language in Latin script. */
  language: 'en' | 'ja' | 'zh' | 'other';
}

export interface DigitizedCard extends FieldAssignment {
  /** The front, then the back if there is one. */
  sides: DigitizedSide[];
}
