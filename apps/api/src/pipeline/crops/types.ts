import type { FieldKey } from '@deckle/shared';
import type { TextSpan } from '../types';

/** The groups of a card's fragments. No operator sees two of them. */
export const PARTITIONS = [1, 2, 3] as const;
export type Partition = (typeof PARTITIONS)[number];

/** The text from the offset `start` up to, and excluding, `end` belongs to `partition`. */
export interface PartitionRange {
  start: number;
  end: number;
  partition: Partition;
}

export interface FragmentText {
  text: string;
  /** The white space between the previous fragment and this one. */
  separator: string;
}

/** The text of one crop. */
export interface Fragment extends FragmentText {
  partition: Partition;
  spans: TextSpan[];
}

/** Text that may be the value of `fieldKey`: its doubtful reading, or unassigned text if the field has none. */
export interface ReviewCandidate {
  fieldKey: FieldKey;
  text: string;
  isUnassigned: boolean;
  spans: TextSpan[];
  fragments: Fragment[];
}
