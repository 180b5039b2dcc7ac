import type { Segment } from '../text/segments';

/** A phone number, e-mail address or URL that was found by its pattern. */
export interface Contact {
  value: string;
  /** The printed value. */
  segment: Segment;
  /** The printed value with its label. */
  labeledSegment: Segment;
}
