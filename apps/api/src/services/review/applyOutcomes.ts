import type { CardContent, FieldKey } from '@deckle/shared';
import type { TranscriptionTask } from '../../models/transcriptionTasks';
import { listOutcomes, type Outcome } from './outcomes';

/** Moves the value of `fieldKey`, if it has one, to the unassigned text, where the owner can still find it. */
function clearField(content: CardContent, fieldKey: FieldKey): void {
  content.unassignedText = content.unassignedText.concat(content.fields[fieldKey] ?? []);
  delete content.fields[fieldKey];
  delete content.fieldStates[fieldKey];
}

function storeReading(
  content: CardContent,
  { targetKey, reading, candidate }: Pick<Outcome, 'targetKey' | 'reading' | 'candidate'>,
): void {
  if (!targetKey || !reading) return;
  content.fields[targetKey] = reading.value;
  content.fieldStates[targetKey] = reading.state;
  content.unassignedText = content.unassignedText.filter((text) => text !== candidate.text);
}

function releaseField(content: CardContent, fieldKey: FieldKey): void {
  const state = content.fieldStates[fieldKey];
  if (state?.verification === 'pending') content.fieldStates[fieldKey] = { ...state, verification: 'unverified' };
}

/** Ends the review of one field, given the outcomes of its candidates that the operators left in it. */
function settleField(content: CardContent, fieldKey: FieldKey, keptOutcomes: Outcome[]): void {
  const [chosenOutcome, ...rivalOutcomes] = keptOutcomes.filter(({ reading }) => reading);
  if (keptOutcomes.length === 0) return clearField(content, fieldKey);
  if (!chosenOutcome?.reading) return releaseField(content, fieldKey);
  storeReading(content, chosenOutcome);
  if (rivalOutcomes.length > 0)
    content.fieldStates[fieldKey] = { ...chosenOutcome.reading.state, verification: 'unverified' };
}

/** Applies the "wrong field" answers. They never replace a verified value, nor fill a field that a user cleared. */
function moveReadings(content: CardContent, outcomes: Outcome[], clearedKeys: FieldKey[]): void {
  const refusedOutcomes: Outcome[] = [];
  for (const outcome of outcomes) {
    const { fieldKey, targetKey, reading } = outcome;
    if (!targetKey || targetKey === fieldKey) continue;
    if (reading && !clearedKeys.includes(targetKey) && content.fieldStates[targetKey]?.verification !== 'verified') {
      clearField(content, targetKey);
      storeReading(content, outcome);
    } else {
      refusedOutcomes.push(outcome);
    }
  }
  // A fragment is easily taken for another field. If its text cannot go there, it stays, for the owner to check.
  for (const { fieldKey, candidate, isWhole } of refusedOutcomes) {
    if (isWhole || candidate.isUnassigned || content.fields[fieldKey]) continue;
    const state = { source: 'ocr', verification: 'unverified', region: candidate.region } as const;
    storeReading(content, { candidate, targetKey: fieldKey, reading: { value: candidate.text, state } });
  }
}

/**
 * Returns `card` with the results of its finished `tasks`. A field whose text the operators confirmed is settled at
 * once. Corrections of the assignment wait until no task is open, because two fields may have to be exchanged.
 */
export function applyOutcomes<Card extends CardContent>(card: Card, tasks: TranscriptionTask[]): Card {
  const content = { ...card, fields: { ...card.fields }, fieldStates: { ...card.fieldStates } };
  const outcomes = listOutcomes(tasks);
  const isFinished = outcomes.every(({ isOpen }) => !isOpen);
  for (const fieldKey of new Set(outcomes.map((outcome) => outcome.fieldKey))) {
    const fieldOutcomes = outcomes.filter((outcome) => outcome.fieldKey === fieldKey);
    const keptOutcomes = fieldOutcomes.filter(({ isOpen, targetKey }) => !isOpen && targetKey === fieldKey);
    if (isFinished || keptOutcomes.length === fieldOutcomes.length) settleField(content, fieldKey, keptOutcomes);
  }
  const clearedKeys = (tasks[0]?.content.recognizedFieldKeys ?? []).filter((fieldKey) => !card.fieldStates[fieldKey]);
  if (isFinished) moveReadings(content, outcomes, clearedKeys);
  return content;
}
