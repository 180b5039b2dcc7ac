import type { Point } from '../types';

/** The extent of a set of pixels along one direction. */
export interface ClusterAxis {
  center: Point;
  /** Clockwise from the x axis, in radians. */
  angle: number;
  length: number;
}

/**
 * Collects the pixels that are 8-connected to `seedIndex` through pixels that are set in `mask` and accepted by
 * `acceptPixel`, and clears them in `mask`. The border pixels of `mask` must be clear.
 */
export function takeCluster(
  mask: Uint8Array,
  width: number,
  seedIndex: number,
  acceptPixel: (pixelIndex: number) => boolean = () => true,
): number[] {
  const pixelIndexes = [seedIndex];
  mask[seedIndex] = 0;
  for (const pixelIndex of pixelIndexes) {
    for (let rowCenter = pixelIndex - width; rowCenter <= pixelIndex + width; rowCenter += width) {
      for (let neighbor = rowCenter - 1; neighbor <= rowCenter + 1; neighbor++) {
        if (!mask[neighbor] || !acceptPixel(neighbor)) continue;
        mask[neighbor] = 0;
        pixelIndexes.push(neighbor);
      }
    }
  }
  return pixelIndexes;
}

/** Measures a cluster along the line through its centroid at `fixedAngle`, or else along its least-squares line. */
export function measureCluster(pixelIndexes: number[], width: number, fixedAngle?: number): ClusterAxis {
  let [sumX, sumY, sumXX, sumYY, sumXY] = [0, 0, 0, 0, 0];
  for (const pixelIndex of pixelIndexes) {
    const x = pixelIndex % width;
    const y = (pixelIndex - x) / width;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }
  const [meanX, meanY] = [sumX / pixelIndexes.length, sumY / pixelIndexes.length];
  const angle = fixedAngle ?? Math.atan2(2 * (sumXY - sumX * meanY), sumXX - sumX * meanX - sumYY + sumY * meanY) / 2;
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  let [start, end] = [0, 0];
  for (const pixelIndex of pixelIndexes) {
    const position = ((pixelIndex % width) - meanX) * cosine + (Math.floor(pixelIndex / width) - meanY) * sine;
    start = Math.min(start, position);
    end = Math.max(end, position);
  }
  const middle = (start + end) / 2;
  return { center: [meanX + 0.5 + middle * cosine, meanY + 0.5 + middle * sine], angle, length: end - start + 1 };
}
