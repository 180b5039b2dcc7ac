import type { OcrLine } from '../../types';
import { clampValue } from './geometry';
import { hasCjk } from './scripts';

/** The thickness of a Latin line without descenders, relative to one with them. */
const THICKNESS_WITHOUT_DESCENDERS = 0.87;
/** Letter spacing and condensed type make the length of a line unreliable beyond this factor. */
const MAX_LENGTH_CORRECTION = 1.2;

/** Returns the typical width of `character` in ems. */
function getAdvance(character: string): number {
  if (hasCjk(character)) return 1;
  if (/[iljtfrI .,:;'|()-]/.test(character)) return 0.3;
  if (/[mwMW@]/.test(character)) return 0.85;
  return /\p{Lu}/u.test(character) ? 0.66 : 0.54;
}

/** Estimates the font size in pixels from both the thickness and the length of `line`, which halves the error. */
export function estimateTextSize({ text, box, isVertical }: OcrLine): number {
  const [length, thickness] = isVertical ? [box.height, box.width] : [box.width, box.height];
  const hasFullHeight = hasCjk(text) || /[gjpqyçÇ@()|]/.test(text);
  const sizeFromThickness = Math.max(1, thickness / (hasFullHeight ? 1 : THICKNESS_WITHOUT_DESCENDERS));
  const sizeFromLength = length / [...text].reduce((sum, character) => sum + getAdvance(character), 0);
  const correction = clampValue(sizeFromLength / sizeFromThickness, 1 / MAX_LENGTH_CORRECTION, MAX_LENGTH_CORRECTION);
  return sizeFromThickness * Math.sqrt(correction);
}
