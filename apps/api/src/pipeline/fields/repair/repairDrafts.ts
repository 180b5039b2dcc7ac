import { FIELD_KEYS, type FieldKey } from '@deckle/shared';
import { distance } from 'fastest-levenshtein';
import { getDomain } from 'tldts';
import { CROSS_CHECKS } from '../crossChecks';
import type { AssignedTexts, FieldDrafts } from '../drafts';
import { formatValue, isWellFormed, toComparisonForm } from '../fieldValues';
import type { CardLocale } from '../locale';
import { listReadings, rankReadings, sumProbabilities, type Reading } from './readings';
import { rateAccents, rateSpelling } from './spelling';

interface ValueReading extends Reading {
  value: string;
}

type ReadingsByField = Map<FieldKey, ValueReading[]>;

/** Log prior of a value that has the form of its field. */
const WELL_FORMED_WEIGHT = 2.5;
/** Prior odds that two fields differ slightly in print rather than spell the same thing. */
const DISAGREEMENT_ODDS = 0.004;

/** The "E" or "w." of a label that was read without the space after it. */
const JOINED_LABEL = /^(?:E|[Ee]\.)(?=[a-z]{2}.*@)|(?<=\/\/)(?:W|[Ww]\.)(?!w[.w]|W)/;
const JOINED_LABEL_PROBABILITY = 0.02;
/** The share of the doubt about a reading that goes to one particular error outside its alternatives. */
const UNLISTED_ERROR_SHARE = 0.03;

/** Returns the log probability that the other fields' readings agree with `value`. */
function rateAgreement(fieldKey: FieldKey, value: string, readingsByField: ReadingsByField): number {
  const oddsBySubject = { person: DISAGREEMENT_ODDS, domain: DISAGREEMENT_ODDS };
  for (const { subject, otherFieldKey, compare } of CROSS_CHECKS.filter((check) => check.fieldKey === fieldKey)) {
    const otherReadings = readingsByField.get(otherFieldKey) ?? [];
    oddsBySubject[subject] += sumProbabilities(otherReadings.filter((other) => compare(value, other.value) === 'same'));
  }
  return Math.log(oddsBySubject.person * oddsBySubject.domain);
}

/** Returns readings of an e-mail address or URL that the OCR engine cannot offer, each with a small probability. */
function proposeReadings(fieldKey: FieldKey, readingsByField: ReadingsByField): ValueReading[] {
  const reading = readingsByField.get(fieldKey)?.[0];
  if (!reading || (fieldKey !== 'email' && fieldKey !== 'website')) return [];
  const { value, probability } = reading;
  const domain = getDomain(value) ?? '';
  const otherDomain =
    getDomain(readingsByField.get(fieldKey === 'email' ? 'website' : 'email')?.[0]?.value ?? '') ?? '';
  return [
    { value: value.replace(JOINED_LABEL, ''), probability: JOINED_LABEL_PROBABILITY * probability },
    {
      value: value.replace(domain, otherDomain),
      probability: distance(domain, otherDomain) === 1 ? UNLISTED_ERROR_SHARE * (1 - probability) * probability : 0,
    },
  ]
    .filter((proposal) => proposal.value !== value && proposal.probability > 0)
    .map((proposal) => ({ ...reading, ...proposal }));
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
      [...readings, ...proposeReadings(fieldKey, readingsByField)],
      ({ value }) =>
        rateSpelling(value) +
        rateAccents(value, locale.accents) +
        WELL_FORMED_WEIGHT * Number(isWellFormed(fieldKey, value, locale)) +
        rateAgreement(fieldKey, value, readingsByField),
    );
    const value = ranked[0]?.value ?? '';
    const comparisonForm = toComparisonForm(fieldKey, value);
    const sumEquivalents = (items: ValueReading[]): number =>
      sumProbabilities(items.filter((reading) => toComparisonForm(fieldKey, reading.value) === comparisonForm));
    const text = texts[fieldKey];
    if (text) {
      drafts[fieldKey] = {
        ...text,
        value,
        ocrProbability: sumEquivalents(readings),
        readingProbability: sumEquivalents(ranked),
      };
    }
  }
  return drafts;
}
