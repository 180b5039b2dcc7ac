import type { FieldKey } from '@deckle/shared';
import { addMilliseconds, MINUTE_MS } from '../../lib/time';
import { NO_LEASE, type TranscriptionTask, type Verdict } from '../../models/transcriptionTasks';
import { isSameReading } from '../../pipeline/crops/fragments';

/** An operator's answer after validation. */
export type Answer =
  | { type: 'text'; text: string }
  | { type: 'wrongField'; text: string; fieldKey: FieldKey }
  | { type: 'falsePositive' | 'unreadable' };

const MAX_ANSWER_COUNT = 3;
/** How long an answer that matches nothing waits for another operator. */
export const SECOND_ANSWER_TIMEOUT_MS = 30 * MINUTE_MS;

function closeTask(task: TranscriptionTask, verdict: Verdict): TranscriptionTask {
  const state = verdict.type === 'unreadable' ? 'unreadable' : 'done';
  return { ...task, ...NO_LEASE, state, timeoutAt: task.deadlineAt, content: { ...task.content, verdict } };
}

/** Closes a task that will get no further answer. Its first answer, if it has one, stands unverified. */
export function closeWithoutAgreement(task: TranscriptionTask): TranscriptionTask {
  const [text] = task.content.operatorTexts;
  return closeTask(task, text === undefined ? { type: 'unanswered' } : { type: 'unverified', text });
}

/** Returns `task` after `answer`: closed, or open again for another operator. */
export function applyAnswer(task: TranscriptionTask, answer: Answer, now: Date): TranscriptionTask {
  const { ocrText, operatorTexts } = task.content;
  if (answer.type !== 'text') {
    // An earlier operator read this crop as its field, so the two disagree and the owner decides.
    return operatorTexts.length > 0 ? closeWithoutAgreement(task) : closeTask(task, answer);
  }
  const agreedText = [ocrText, ...operatorTexts].find((text) => isSameReading(task.fieldKey, text, answer.text));
  if (agreedText !== undefined) return closeTask(task, { type: 'verified', text: agreedText });
  const content = { ...task.content, operatorTexts: [...operatorTexts, answer.text] };
  if (content.operatorTexts.length === MAX_ANSWER_COUNT) return closeWithoutAgreement({ ...task, content });
  const timeoutAt = addMilliseconds(now, SECOND_ANSWER_TIMEOUT_MS);
  return { ...task, ...NO_LEASE, content, timeoutAt: timeoutAt < task.deadlineAt ? timeoutAt : task.deadlineAt };
}

/** Returns whether the verdict of `task` decides its whole candidate, so that its siblings need no answer. */
export function cancelsSiblings({ content: { verdict } }: TranscriptionTask): boolean {
  return verdict?.type === 'wrongField' || verdict?.type === 'falsePositive' || verdict?.type === 'unreadable';
}
