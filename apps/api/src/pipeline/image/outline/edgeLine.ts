import type { Point } from '../../types';
import type { ClusterAxis } from '../pixelCluster';
import type { GradientField } from './gradientField';

/** Gradients are averaged over this many pixels each way along the line, which cancels texture and keeps faint edges. */
const SMOOTHING_RADIUS = 3;
const NOISE_GRADIENT = 0.6;
const CLEAR_GRADIENT = 2.5;
const STRONG_GRADIENT = 15;
/** The evidence of a position beyond the photo's border, where an edge can be neither seen nor ruled out. */
const UNSEEN_EVIDENCE = 0.4;

/** Returns 0.8 for any clear edge, and up to 1 for a strong one, so that a card's edge outranks wood grain. */
function rateGradient(gradient: number): number {
  const clarity = Math.max(0, Math.min(1, (gradient - NOISE_GRADIENT) / (CLEAR_GRADIENT - NOISE_GRADIENT)));
  return clarity * (0.8 + 0.2 * Math.min(1, gradient / STRONG_GRADIENT));
}

/** The unbounded line through an edge segment. A position is a signed distance from the segment's centre. */
export class EdgeLine {
  private readonly cosine: number;
  private readonly sine: number;
  private readonly reach: number;
  private readonly cumulativeEvidence: Float32Array;

  constructor(
    readonly segment: ClusterAxis,
    field: GradientField,
  ) {
    this.cosine = Math.cos(segment.angle);
    this.sine = Math.sin(segment.angle);
    this.reach = Math.ceil(Math.hypot(field.width, field.height));
    this.cumulativeEvidence = this.accumulateEvidence(field);
  }

  getPoint(position: number): Point {
    return [this.segment.center[0] + position * this.cosine, this.segment.center[1] + position * this.sine];
  }

  /** Returns the sine of the angle from this line to `other`. */
  computeSine(other: EdgeLine): number {
    return this.cosine * other.sine - this.sine * other.cosine;
  }

  findIntersection(other: EdgeLine): number {
    const [from, to] = [this.segment.center, other.segment.center];
    return ((to[0] - from[0]) * other.sine - (to[1] - from[1]) * other.cosine) / this.computeSine(other);
  }

  /** Returns the mean evidence, from 0 to 1, that an edge runs between two positions. */
  measureSupport(start: number, end: number): number {
    const startIndex = Math.max(0, Math.min(2 * this.reach, Math.round(start + this.reach)));
    const endIndex = Math.max(0, Math.min(2 * this.reach, Math.round(end + this.reach)));
    return (this.cumulativeEvidence[endIndex]! - this.cumulativeEvidence[startIndex]!) / (endIndex - startIndex || 1);
  }

  private accumulateEvidence({ horizontal, vertical, width, height }: GradientField): Float32Array {
    const offsets = new Int32Array(2 * this.reach);
    for (let index = 0; index < offsets.length; index++) {
      const x = Math.floor(this.segment.center[0] + (index - this.reach) * this.cosine);
      const y = Math.floor(this.segment.center[1] + (index - this.reach) * this.sine);
      if (x >= 0 && x < width && y >= 0 && y < height) offsets[index] = 3 * (y * width + x);
    }
    const cumulative = new Float32Array(offsets.length + 1);
    for (let index = 0; index < offsets.length; index++) {
      let acrossEnergy = 0;
      let alongEnergy = 0;
      for (let channel = 0; channel < 3 && offsets[index]; channel++) {
        let sumX = 0;
        let sumY = 0;
        for (let neighbor = index - SMOOTHING_RADIUS; neighbor <= index + SMOOTHING_RADIUS; neighbor++) {
          sumX += horizontal[offsets[neighbor]! + channel]!;
          sumY += vertical[offsets[neighbor]! + channel]!;
        }
        acrossEnergy += (sumY * this.cosine - sumX * this.sine) ** 2;
        alongEnergy += (sumX * this.cosine + sumY * this.sine) ** 2;
      }
      const gradient = (Math.sqrt(acrossEnergy / 3) - 2 * Math.sqrt(alongEnergy / 3)) / (2 * SMOOTHING_RADIUS + 1);
      cumulative[index + 1] = cumulative[index]! + (offsets[index] ? rateGradient(gradient) : UNSEEN_EVIDENCE);
    }
    return cumulative;
  }
}
