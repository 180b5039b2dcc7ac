import type { RasterImage } from '../../types';

/** The gradient of each colour channel, interleaved as the image is, in levels per pixel. */
export interface GradientField {
  horizontal: Float32Array;
  vertical: Float32Array;
  width: number;
  height: number;
}

/** A logarithmic tone curve, so that an edge in shadow or between dark colours counts as much as a lit one. */
const TONE_CURVE = Float32Array.from({ length: 256 }, (_, level) => 240 * Math.log(1 + level / 80));

/** Applies the Sobel operator. The border pixels get no gradient. */
export function computeGradientField({ data, width, height }: RasterImage): GradientField {
  const tones = new Float32Array(data.length);
  for (let offset = 0; offset < data.length; offset++) tones[offset] = TONE_CURVE[data[offset]!]!;
  const horizontal = new Float32Array(data.length);
  const vertical = new Float32Array(data.length);
  const rowLength = 3 * width;
  for (let row = 1; row < height - 1; row++) {
    for (let offset = row * rowLength + 3; offset < (row + 1) * rowLength - 3; offset++) {
      const falling = tones[offset + rowLength + 3]! - tones[offset - rowLength - 3]!;
      const rising = tones[offset - rowLength + 3]! - tones[offset + rowLength - 3]!;
      horizontal[offset] = (falling + rising + 2 * (tones[offset + 3]! - tones[offset - 3]!)) / 8;
      vertical[offset] = (falling - rising + 2 * (tones[offset + rowLength]! - tones[offset - rowLength]!)) / 8;
    }
  }
  return { horizontal, vertical, width, height };
}
