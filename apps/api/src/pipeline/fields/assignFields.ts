import { FIELD_KEYS, PRIMARY_FIELD_KEYS, type FieldKey } from '@deckle/shared';
import type { FieldAssignment, RecognizedField, RecognizedSide } from '../types';
import { estimateConfidence, REVIEW_THRESHOLD } from './confidence/estimateConfidence';
import { compareValues } from './crossChecks';
import type { FieldDraft, FieldDrafts, SideDraft } from './drafts';
import { draftSide } from './draftSide';
import { readQrFields } from './qrFields';
import { hasCjk } from './text/scripts';
import { getSpans, type Segment } from './text/segments';
import { listLeftovers, listUnassignedText } from './unassignedText';

type Fields = FieldAssignment['fields'];

const QR_CONFIDENCE = 0.999;
/** A printed value at least this similar to a QR code's is taken to be a reading of the same text. */
const MIN_QR_SIMILARITY = 0.75;
const CONFLICT_CONFIDENCE = 0.5;

/** The Latin name on the back of a card with a CJK name is that name's reading. */
function addReadingFromTranslation(drafts: FieldDrafts, { fullName }: Fields): FieldDrafts {
  const isTranslation = fullName && drafts.fullName && hasCjk(fullName.value) && !hasCjk(drafts.fullName.value);
  return isTranslation ? { ...drafts, nameReading: drafts.fullName } : drafts;
}

/** Fills the empty `fields` from one side. Returns the side's text that neither filled nor repeated a field. */
function fillFields(fields: Fields, { side }: RecognizedSide, sideDraft: SideDraft): Segment[] {
  const drafts = addReadingFromTranslation(sideDraft.drafts, fields);
  const earlierValues = Object.values(fields).map(({ value }) => value);
  const usedDrafts: FieldDraft[] = [];
  for (const fieldKey of FIELD_KEYS) {
    const draft = drafts[fieldKey];
    if (!draft) continue;
    const isRepeated = earlierValues.some((value) => compareValues(fieldKey, value, draft.value) === 1);
    if (isRepeated || !fields[fieldKey]) usedDrafts.push(draft);
    if (isRepeated) continue;
    fields[fieldKey] ??= {
      value: draft.value,
      confidence: estimateConfidence({ fieldKey, draft, side: sideDraft }),
      spans: getSpans(draft.segment, side),
    };
  }
  return listLeftovers(sideDraft.rows, usedDrafts);
}

/** A QR code fills a gap, confirms a value or corrects a doubtful reading. Clear print that differs goes to review. */
function mergeQrValue(fieldKey: FieldKey, printed: RecognizedField | undefined, value: string): RecognizedField {
  if (!printed) return { value, confidence: QR_CONFIDENCE, spans: [] };
  const similarity = compareValues(fieldKey, printed.value, value);
  if (similarity < MIN_QR_SIMILARITY) return printed;
  if (printed.confidence < REVIEW_THRESHOLD)
    return { ...printed, value, confidence: similarity === 1 ? QR_CONFIDENCE : printed.confidence };
  return { ...printed, confidence: similarity === 1 ? QR_CONFIDENCE : CONFLICT_CONFIDENCE };
}

/** Assigns the recognised text of a card to fields. A later side fills gaps and overwrites nothing. */
export function assignFields(sides: RecognizedSide[]): FieldAssignment {
  const fields: Fields = {};
  const results = sides.map((side) => {
    const draft = draftSide(side);
    return { side: side.side, draft, leftovers: fillFields(fields, side, draft) };
  });
  for (const qrFields of sides.flatMap(({ qrTexts }) => qrTexts.map(readQrFields))) {
    for (const fieldKey of FIELD_KEYS) {
      const value = qrFields[fieldKey];
      if (value) fields[fieldKey] = mergeQrValue(fieldKey, fields[fieldKey], value);
    }
  }

  const emptyFieldKeys = new Set<FieldKey>(PRIMARY_FIELD_KEYS.filter((fieldKey) => !fields[fieldKey]));
  const missedFieldKeys = new Set<FieldKey>();
  const unassigned = results.flatMap(({ side, draft, leftovers }) => {
    const suspects = draft.suspects.filter(
      ({ fieldKey }) => emptyFieldKeys.has(fieldKey) && !missedFieldKeys.has(fieldKey),
    );
    for (const { fieldKey } of suspects) missedFieldKeys.add(fieldKey);
    return listUnassignedText(leftovers, suspects, side);
  });
  return {
    fields,
    reviewFields: FIELD_KEYS.filter(
      (fieldKey) => missedFieldKeys.has(fieldKey) || (fields[fieldKey]?.confidence ?? 1) < REVIEW_THRESHOLD,
    ),
    unassigned,
    language: results.map(({ draft }) => draft.locale.language).find((language) => language !== 'en') ?? 'en',
  };
}
