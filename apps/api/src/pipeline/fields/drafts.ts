import type { FieldKey } from '@deckle/shared';
import type { CardLocale } from './locale';
import type { Segment } from './text/segments';

/** The text that was chosen for a field. */
export interface AssignedText {
  segment: Segment;
  /** `segment` with its label, if it has one. */
  labeledSegment?: Segment;
  /** Uncalibrated probability that `segment` is this field, whether or not it was read correctly. */
  assignmentProbability: number;
  /** The score of the text on its own, which is low when it won only for lack of a rival. Contacts have none. */
  score?: number;
}

/** A field of one side before its confidence is known. */
export interface FieldDraft extends AssignedText {
  value: string;
  /** The probability of `value` according to the OCR engine alone. */
  ocrProbability: number;
  /** The same after spelling, format and cross-checks are taken into account. */
  readingProbability: number;
}

export type AssignedTexts = Partial<Record<FieldKey, AssignedText>>;
export type FieldDrafts = Partial<Record<FieldKey, FieldDraft>>;

/** A field without a value that the card probably has. */
export interface Suspect {
  fieldKey: FieldKey;
  /** The text that may be the field, if any was detected. */
  segment?: Segment;
}

export interface SideDraft {
  locale: CardLocale;
  rows: Segment[];
  drafts: FieldDrafts;
  /** The text of `rows` that is in no draft. */
  leftovers: Segment[];
  /** Likeliest first within each field. */
  suspects: Suspect[];
}
