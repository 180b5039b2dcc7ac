import type { FieldKey } from '@deckle/shared';
import type { Segment } from './text/segments';

/** A field of one side before its confidence is known. */
export interface FieldDraft {
  value: string;
  segment: Segment;
  /** Uncalibrated probability that `segment` is this field, whether or not it was read correctly. */
  assignmentProbability: number;
}

export type FieldDrafts = Partial<Record<FieldKey, FieldDraft>>;

/** Text that may be a field for which no value was found. */
export interface Suspect {
  fieldKey: FieldKey;
  segment: Segment;
}
