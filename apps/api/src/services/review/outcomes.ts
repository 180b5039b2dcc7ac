import type { FieldKey, FieldState } from '@deckle/shared';
import type { TaskContent, TranscriptionTask } from '../../models/transcriptionTasks';
import { isSameReading, joinFragments } from '../../pipeline/crops/fragments';

/** What the operators made of one candidate. */
export interface Outcome {
  /** The field that the tasks asked for. */
  fieldKey: FieldKey;
  candidate: TaskContent['candidate'];
  isOpen: boolean;
  /** The field that the text belongs in, or null if it is no field. */
  targetKey: FieldKey | null;
  /** One operator saw all of the text. */
  isWhole: boolean;
  /** The operators' reading, if they gave one that is valid for `targetKey`. */
  reading?: { value: string; state: FieldState };
}

type Siblings = [TranscriptionTask, ...TranscriptionTask[]];

function getTargetKey(siblings: Siblings): FieldKey | null {
  for (const { content } of siblings) {
    if (content.verdict?.type === 'falsePositive') return null;
    if (content.verdict?.type === 'wrongField') return content.verdict.fieldKey;
  }
  return siblings[0].fieldKey;
}

function isConfirmed({ verdict, ocrText }: TaskContent): boolean {
  if (verdict?.type === 'wrongField') return isSameReading(verdict.fieldKey, verdict.text, ocrText);
  return verdict?.type === 'verified';
}

function getVerdictText({ verdict }: TaskContent): string | undefined {
  return verdict && 'text' in verdict ? verdict.text : undefined;
}

function joinReading(targetKey: FieldKey, siblings: Siblings): Outcome['reading'] {
  const contents = siblings
    .map((task) => task.content)
    .sort((first, second) => first.fragmentIndex - second.fragmentIndex);
  if (siblings.some(({ state }) => state === 'unreadable') || !contents.some(getVerdictText)) return undefined;
  const fragments = contents.map((content) => ({ ...content, text: getVerdictText(content) ?? content.ocrText }));
  const value = joinFragments(targetKey, fragments);
  if (!value) return undefined;
  const { text, region } = siblings[0].content.candidate;
  // A mark at a cut may have been typed on the other side of it, which changes both fragments but not the value.
  if (contents.every(isConfirmed) || (value === text && contents.every(getVerdictText)))
    return { value, state: { source: 'operator', verification: 'verified', region } };
  const provenance =
    value === text ? ({ source: 'ocr' } as const) : ({ source: 'operator', ocrText: text || undefined } as const);
  return { value, state: { ...provenance, verification: 'unverified', region } };
}

/** Returns one outcome per candidate of a card's `tasks`, in the order of the candidates. */
export function listOutcomes(tasks: TranscriptionTask[]): Outcome[] {
  const siblingsByIndex: Siblings[] = [];
  for (const task of tasks) {
    const { index } = task.content.candidate;
    siblingsByIndex[index] = [task, ...(siblingsByIndex[index] ?? [])];
  }
  return Object.values(siblingsByIndex).map((siblings) => {
    const [{ fieldKey, content }] = siblings;
    const targetKey = getTargetKey(siblings);
    return {
      fieldKey,
      candidate: content.candidate,
      isOpen: siblings.some(({ state }) => state === 'open'),
      targetKey,
      isWhole: siblings.length === 1,
      reading: targetKey ? joinReading(targetKey, siblings) : undefined,
    };
  });
}
