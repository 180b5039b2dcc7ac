import { FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { CROSS_CHECKS } from '../crossChecks';
import type { AssignedTexts, FieldDrafts } from '../drafts';
import { formatValue, isWellFormed, toComparisonForm } from '../fieldValues';
import type { CardLocale } from '../locale';
import { listReadings, rankReadings, sumProbabilities, type Reading } from './readings';
import { rateSpelling } from './spelling';

interface ValueReading extends Reading {
  value: string;
}

type ReadingsByField = Map<FieldKey, ValueReading[]>;

/** Log prior of a value that has the form of its field. */
const WELL_FORMED_WEIGHT = 2.5;
/** Prior odds that two fields differ slightly in print rather than spell the same thing. */
const DISAGREEMENT_ODDS = 0.004;

/** Returns the log probability that the other fields' readings agree with `value`. */
function rateAgreement(fieldKey: FieldKey, value: string, readingsByField: ReadingsByField): number {
  return CROSS_CHECKS.filter((check) => check.fieldKey === fieldKey).reduce((sum, { otherFieldKey, compare }) => {
    const agreeing =
      readingsByField.get(otherFieldKey)?.filter((other) => compare(value, other.value) === 'same') ?? [];
    return sum + Math.log(DISAGREEMENT_ODDS + sumProbabilities(agreeing));
  }, 0);
}

/** Chooses each field's value among the OCR alternatives, by spelling, format and agreement with the other fields. */
export function repairDrafts(texts: AssignedTexts, locale: CardLocale): FieldDrafts {
  const readingsByField: ReadingsByField = new Map();
  for (const fieldKey of FIELD_KEYS) {
    const characters = [...new Set(texts[fieldKey]?.segment.characters)];
    if (characters.length === 0) continue;
    readingsByField.set(
      fieldKey,
      listReadings(characters).map((reading) => ({ ...reading, value: formatValue(fieldKey, reading.text) })),
    );
  }
  const drafts: FieldDrafts = {};
  for (const [fieldKey, readings] of readingsByField) {
    const ranked = rankReadings(
      readings,
      ({ value }) =>
        rateSpelling(value) +
        WELL_FORMED_WEIGHT * Number(isWellFormed(fieldKey, value, locale)) +
        rateAgreement(fieldKey, value, readingsByField),
    );
    const value = ranked[0]?.value ?? '';
    const equivalents = ranked.filter(
      (reading) => toComparisonForm(fieldKey, reading.value) === toComparisonForm(fieldKey, value),
    );
    const assignedText = texts[fieldKey];
    if (assignedText) drafts[fieldKey] = { ...assignedText, value, readingProbability: sumProbabilities(equivalents) };
  }
  return drafts;
}
