import { PHONE_FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { getLatinWords } from '../fields/text/scripts';
import type { FieldAssignment, RecognizedSide } from '../types';
import { cutFragments, getPrintedText } from './fragments';
import { findSpelledRanges, inferSpellings, listNameSpellings, type NameSpelling } from './nameSpellings';
import { assignPartitions, getMailbox } from './partitions';
import { listSpanCharacters } from './spans';
import type { Partition, ReviewCandidate } from './types';

type RecognizedCard = FieldAssignment & { sides: RecognizedSide[] };
type CandidateText = Omit<ReviewCandidate, 'fragments'>;

/** Each of these identifies a person on its own, so no crop shows all of it. */
export const IDENTIFYING_FIELD_KEYS: readonly FieldKey[] = ['fullName', 'nameReading', 'email', ...PHONE_FIELD_KEYS];

const MAX_UNASSIGNED_CANDIDATES = 3;
/** Two words, or one that is long enough to be two names. */
const TWO_PART_MAILBOX = /\p{L}{2}\P{L}+\p{L}{2}|\p{L}{11}/u;
/** An address such as miller@miller.com, of which one fragment would lack only the top-level domain. */
const NEARLY_WHOLE_ADDRESS = /^[^@]+@[^.]+\.$/;
const PARTITION_SUBSETS: Partition[][] = [[1, 2, 3], [1, 2], [1, 3], [2, 3], [3], [1], [2]];

function listCandidateTexts({ fields, unassigned }: FieldAssignment, fieldKey: FieldKey): CandidateText[] {
  const field = fields[fieldKey];
  if (field) return [{ fieldKey, text: field.value, spans: field.spans, isUnassigned: false }];
  return unassigned
    .filter(({ suspectedFieldKey }) => suspectedFieldKey === fieldKey)
    .slice(0, MAX_UNASSIGNED_CANDIDATES)
    .map(({ text, span }) => ({ fieldKey, text, spans: [span], isUnassigned: true }));
}

function listTexts(card: FieldAssignment, fieldKey: FieldKey): string[] {
  return listCandidateTexts(card, fieldKey).map(({ text }) => text);
}

function hasNonLatinName(card: FieldAssignment): boolean {
  return listTexts(card, 'fullName').some((name) => getLatinWords(name).length === 0);
}

/** Collects the spellings of the name from the name itself, its reading, a romanised line and the local part. */
function collectSpellings(card: FieldAssignment): NameSpelling[] {
  const spellings = listTexts(card, 'fullName').flatMap(listNameSpellings);
  for (const reading of listTexts(card, 'nameReading')) {
    const inferredSpellings = inferSpellings(reading, spellings);
    spellings.push(...(inferredSpellings.length > 0 ? inferredSpellings : listNameSpellings(reading)));
  }
  if (!hasNonLatinName(card)) return spellings;
  const mailboxes = listTexts(card, 'email').map(getMailbox);
  const romanizedTexts = [...mailboxes, ...card.unassigned.map(({ text }) => text)];
  return [...spellings, ...romanizedTexts.flatMap((text) => inferSpellings(text, spellings))];
}

/**
 * If the name is under review in another script and nothing tells which word of the local part spells which part of
 * it, a guess could show one operator both parts.
 */
function hasUnknownNameOrder(card: FieldAssignment, address: string, spellings: NameSpelling[]): boolean {
  const mailbox = getMailbox(address);
  return (
    card.reviewFields.includes('fullName') &&
    hasNonLatinName(card) &&
    TWO_PART_MAILBOX.test(mailbox) &&
    findSpelledRanges(mailbox, spellings, 'compound').length === 0
  );
}

function planCandidate(card: RecognizedCard, candidate: CandidateText, spellings: NameSpelling[]): ReviewCandidate[] {
  const { fieldKey, spans } = candidate;
  const side = card.sides.find(({ side }) => side === spans[0]?.side);
  if (!side || (fieldKey === 'email' && hasUnknownNameOrder(card, candidate.text, spellings))) return [];
  const printed = { ...candidate, text: getPrintedText(candidate.text, listSpanCharacters(side, spans)) };
  const fragments = cutFragments(side, printed, assignPartitions(printed, spellings));
  const minFragmentCount = IDENTIFYING_FIELD_KEYS.includes(fieldKey) || candidate.isUnassigned ? 2 : 1;
  const isReviewable = fragments.length >= minFragmentCount && fragments.every((fragment) => fragment.spans.length > 0);
  return isReviewable && !NEARLY_WHOLE_ADDRESS.test(fragments[0]?.text ?? '') ? [{ ...candidate, fragments }] : [];
}

/** Cuts the text of `card.reviewFields` into fragments. Text that cannot be cut safely is left out. */
export function planReview(card: RecognizedCard): ReviewCandidate[] {
  const spellings = collectSpellings(card);
  return card.reviewFields
    .flatMap((fieldKey) => listCandidateTexts(card, fieldKey))
    .flatMap((candidate) => planCandidate(card, candidate, spellings));
}

/** Returns the most `candidates` whose fragments lie in at most `partitionCount` partitions. */
export function limitPartitions(candidates: ReviewCandidate[], partitionCount: number): ReviewCandidate[] {
  return PARTITION_SUBSETS.filter((subset) => subset.length <= partitionCount)
    .map((subset) =>
      candidates.filter(({ fragments }) => fragments.every(({ partition }) => subset.includes(partition))),
    )
    .reduce((best, selection) => (selection.length > best.length ? selection : best), []);
}
