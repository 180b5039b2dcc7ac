import { measureCluster, takeCluster, type ClusterAxis } from '../pixelCluster';
import type { GradientField } from './gradientField';

const MIN_GRADIENT = 1.2;
const MIN_PIECE_LENGTH = 10;
const MIN_SEGMENT_LENGTH = 20;
/** The cosine of twice the greatest angle, 20 degrees, between a pixel's edge direction and its segment's. */
const MIN_ALIGNMENT = Math.cos((2 * 20 * Math.PI) / 180);
const MAX_MERGE_OFFSET = 1.2;
const MAX_PARALLEL_SINE = 0.2;
const MAX_PARALLEL_SHARE = 0.7;

/** Ridge pixels of the gradient, each with the unit vector of twice its direction, which ignores polarity. */
interface EdgeMap {
  mask: Uint8Array;
  energies: Float32Array;
  cosines: Float32Array;
  sines: Float32Array;
}

interface Segment extends ClusterAxis {
  pixelIndexes: number[];
  /** Grows with length and contrast, so that a card's short side outranks the long, faint stripes of a desk. */
  prominence: number;
}

function findEdgePixels({ horizontal, vertical, width, height }: GradientField): EdgeMap {
  const pixelCount = width * height;
  const [energies, cosines, sines] = [
    new Float32Array(pixelCount),
    new Float32Array(pixelCount),
    new Float32Array(pixelCount),
  ];
  for (let index = 0; index < pixelCount; index++) {
    let cosine = 0;
    let sine = 0;
    for (let offset = 3 * index; offset < 3 * index + 3; offset++) {
      cosine += horizontal[offset]! * horizontal[offset]! - vertical[offset]! * vertical[offset]!;
      sine += 2 * horizontal[offset]! * vertical[offset]!;
    }
    energies[index] = Math.sqrt(cosine * cosine + sine * sine);
    cosines[index] = cosine / energies[index]!;
    sines[index] = sine / energies[index]!;
  }
  const mask = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const energy = energies[index]!;
    if (energy < 3 * MIN_GRADIENT ** 2) continue;
    const step = cosines[index]! > 0 ? 1 : width;
    if (energy > energies[index - step]! && energy >= energies[index + step]!) mask[index] = 1;
  }
  return { mask, energies, cosines, sines };
}

function tracePieces({ mask, energies, cosines, sines }: EdgeMap, width: number): Segment[] {
  const pieces: Segment[] = [];
  let [cosineSum, sineSum] = [0, 0];
  const acceptPixel = (index: number): boolean => {
    const alignment =
      (cosines[index]! * cosineSum + sines[index]! * sineSum) / Math.sqrt(cosineSum ** 2 + sineSum ** 2);
    if (alignment < MIN_ALIGNMENT) return false;
    cosineSum += cosines[index]!;
    sineSum += sines[index]!;
    return true;
  };
  for (let seedIndex = mask.indexOf(1); seedIndex >= 0; seedIndex = mask.indexOf(1, seedIndex)) {
    cosineSum = cosines[seedIndex]!;
    sineSum = sines[seedIndex]!;
    const pixelIndexes = takeCluster(mask, width, seedIndex, acceptPixel);
    if (pixelIndexes.length < MIN_PIECE_LENGTH) continue;
    const prominence = pixelIndexes.reduce((sum, index) => sum + energies[index]! ** 0.2, 0);
    pieces.push({ ...measureCluster(pixelIndexes, width), pixelIndexes, prominence });
  }
  return pieces;
}

function isContinuation(segment: Segment, piece: Segment): boolean {
  const offsetX = piece.center[0] - segment.center[0];
  const offsetY = piece.center[1] - segment.center[1];
  const along = Math.abs(offsetX * Math.cos(segment.angle) + offsetY * Math.sin(segment.angle));
  const across = Math.abs(offsetY * Math.cos(segment.angle) - offsetX * Math.sin(segment.angle));
  const endOffset = (Math.abs(Math.sin(piece.angle - segment.angle)) * piece.length) / 2;
  const gap = along - (segment.length + piece.length) / 2;
  return gap < segment.length / 2 && across + endOffset < MAX_MERGE_OFFSET * (1 + along / segment.length);
}

/** Returns the `maxCount` most prominent segments, but leaves room for other directions than the commonest. */
function selectProminent(segments: Segment[], maxCount: number): Segment[] {
  const selected: Segment[] = [];
  for (const segment of segments.toSorted((first, second) => second.prominence - first.prominence)) {
    if (selected.length === maxCount) break;
    const parallels = selected.filter(({ angle }) => Math.abs(Math.sin(angle - segment.angle)) < MAX_PARALLEL_SINE);
    if (parallels.length < MAX_PARALLEL_SHARE * maxCount) selected.push(segment);
  }
  return selected;
}

/** Returns the `maxCount` most prominent straight edges. Collinear pieces with short gaps count as one. */
export function findEdgeSegments(field: GradientField, maxCount: number): ClusterAxis[] {
  const segments: Segment[] = [];
  for (const piece of selectProminent(tracePieces(findEdgePixels(field), field.width), 4 * maxCount)) {
    const segment = segments.find((candidate) => isContinuation(candidate, piece));
    if (segment) {
      segment.pixelIndexes.push(...piece.pixelIndexes);
      segment.prominence += piece.prominence;
      Object.assign(segment, measureCluster(segment.pixelIndexes, field.width));
    } else {
      segments.push(piece);
    }
  }
  const longSegments = segments.filter(({ length }) => length >= MIN_SEGMENT_LENGTH);
  return selectProminent(longSegments, maxCount);
}
