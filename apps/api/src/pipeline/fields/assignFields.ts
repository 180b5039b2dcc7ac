import { FIELD_KEYS, PRIMARY_FIELD_KEYS, type CardFields, type FieldKey } from '@deckle/shared';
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
const MIN_CLEAR_SCORE = 1.5;

/** The Latin name on the back of a card with a CJK name is that name's reading. */
function addReadingFromTranslation(drafts: FieldDrafts, { fullName }: Fields): FieldDrafts {
  const isTranslation = fullName && drafts.fullName && hasCjk(fullName.value) && !hasCjk(drafts.fullName.value);
  return isTranslation ? { ...drafts, nameReading: drafts.fullName } : drafts;
}

/** Whether any of `fields` holds `value`, compared as a value of `fieldKey`. */
function hasValue(fields: Fields, fieldKey: FieldKey, value: string): boolean {
  return Object.values(fields).some((field) => compareValues(fieldKey, field.value, value) === 1);
}

/** Fills the empty `fields` from one side. Returns the side's text that neither filled nor repeated a field. */
function fillFields(fields: Fields, { side }: RecognizedSide, sideDraft: SideDraft): Segment[] {
  const drafts = addReadingFromTranslation(sideDraft.drafts, fields);
  const earlierFields = { ...fields };
  const usedDrafts: FieldDraft[] = [];
  for (const fieldKey of FIELD_KEYS) {
    const draft = drafts[fieldKey];
    if (!draft) continue;
    const isRepeated = hasValue(earlierFields, fieldKey, draft.value);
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

/** A QR code confirms a value or corrects a doubtful reading. Print that differs slightly from it goes to review. */
function checkAgainstQrValue(fieldKey: FieldKey, printed: RecognizedField, value: string): RecognizedField {
  const similarity = compareValues(fieldKey, printed.value, value);
  if (similarity < MIN_QR_SIMILARITY) return printed;
  if (similarity === 1) return { ...printed, confidence: QR_CONFIDENCE };
  return printed.confidence < REVIEW_THRESHOLD
    ? { ...printed, value }
    : { ...printed, confidence: CONFLICT_CONFIDENCE };
}

function mergeQrFields(fields: Fields, qrFields: CardFields): void {
  const earlierFields = { ...fields };
  for (const fieldKey of FIELD_KEYS) {
    const [printed, value] = [fields[fieldKey], qrFields[fieldKey]];
    if (!value) continue;
    if (printed) fields[fieldKey] = checkAgainstQrValue(fieldKey, printed, value);
    else if (!hasValue(earlierFields, fieldKey, value))
      fields[fieldKey] = { value, confidence: QR_CONFIDENCE, spans: [] };
  }
}

/** A memo or a sign has text but nothing that marks a card. A card with only a logo has next to no other text. */
function hasCardEvidence({ drafts, leftovers, locale }: SideDraft): boolean {
  const hasClearField = Object.values(drafts).some(({ score = Infinity }) => score >= MIN_CLEAR_SCORE);
  return hasClearField || locale.language === 'other' || leftovers.length <= 1;
}

/** Assigns the recognised text of a card to fields. A later side fills gaps and overwrites nothing. */
export function assignFields(sides: RecognizedSide[]): FieldAssignment {
  const fields: Fields = {};
  const draftedSides = sides.map((side) => ({ side, draft: draftSide(side) }));
  const isCard = draftedSides.some(({ draft }) => hasCardEvidence(draft));
  const results = draftedSides
    .map(({ side, draft }) => ({ side, draft: isCard ? draft : { ...draft, drafts: {}, suspects: [] } }))
    .map(({ side, draft }) => ({ side: side.side, draft, leftovers: fillFields(fields, side, draft) }));
  for (const qrText of sides.flatMap(({ qrTexts }) => qrTexts)) mergeQrFields(fields, readQrFields(qrText));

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
