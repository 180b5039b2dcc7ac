import type { Reading } from './searchReadings';

/** How a line is cut out and scaled for the recogniser. */
export interface Framing {
  /** The height of the ink in the strip, in pixels. */
  inkHeight: number;
  /** The horizontal scale relative to the vertical one. */
  stretch: number;
  /** The margin at each end, in units of the line's thickness. */
  endMargin: number;
  /** The sigma, in pixels of the strip, of a blur that removes halftone dots and grain. */
  blurSigma?: number;
}

export const FIRST_FRAMING: Framing = { inkHeight: 28, stretch: 1, endMargin: 0.3 };

/** A line whose best reading is less probable than this is read again. */
const MIN_PROBABILITY = 0.8;
/** With too few frames per character, a repeated digit or a narrow letter can vanish at little cost in probability. */
const MIN_CROWDED_PROBABILITY = 0.95;
const CROWDED_FRAMES_PER_CHARACTER = 1.8;
const AMPLE_FRAMES_PER_CHARACTER = 2.35;
const MAX_STRETCH = 1.4;

/** Returns how to read a line again after `FIRST_FRAMING` gave `reading`, or `undefined` if there is no need. */
export function chooseSecondFraming(reading: Reading | undefined, frameCount: number): Framing | undefined {
  if (!reading?.classes) return undefined;
  const framesPerCharacter = frameCount / reading.classes.length;
  const isCrowded = framesPerCharacter < CROWDED_FRAMES_PER_CHARACTER;
  if (reading.probability >= (isCrowded ? MIN_CROWDED_PROBABILITY : MIN_PROBABILITY)) return undefined;
  const stretch = Math.max(1, Math.min(MAX_STRETCH, AMPLE_FRAMES_PER_CHARACTER / framesPerCharacter));
  return { inkHeight: 32, stretch, endMargin: 0.4, blurSigma: 1 };
}
