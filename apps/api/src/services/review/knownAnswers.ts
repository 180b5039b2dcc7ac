import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE_MS } from '../../lib/time';
import { NO_LEASE, type TranscriptionTask } from '../../models/transcriptionTasks';
import { isSameReading } from '../../pipeline/crops/fragments';
import { generateKnownText } from '../../pipeline/crops/known/generateKnownText';
import { renderKnownCrop } from '../../pipeline/crops/known/renderKnownCrop';
import { IDENTIFYING_FIELD_KEYS } from '../../pipeline/crops/planReview';
import type { ServiceContext } from '../context';
import type { Answer } from './agreement';
import { stageCrop } from './taskCreation';

/** Shorter than the lifetime of a staged media object, so the crop need not be retained. */
const KNOWN_ANSWER_LIFETIME_MS = 30 * MINUTE_MS;

/** Generates and stores a crop that resembles those of `template`, and returns its unsaved task. */
export async function stageKnownAnswerTask(
  context: ServiceContext,
  template: Pick<TranscriptionTask, 'fieldKey' | 'language' | 'partitionNumber'>,
): Promise<TranscriptionTask> {
  const { fieldKey, language, partitionNumber } = template;
  const id = randomUUID();
  const text = generateKnownText(fieldKey, language, partitionNumber);
  const createdAt = context.getNow();
  const deadlineAt = addMilliseconds(createdAt, KNOWN_ANSWER_LIFETIME_MS);
  return {
    ...NO_LEASE,
    ...{ id, fieldKey, language, partitionNumber, createdAt, deadlineAt },
    cardId: null,
    cropPath: await stageCrop(context, id, await renderKnownCrop(text)),
    state: 'open',
    timeoutAt: deadlineAt,
    content: {
      candidate: { index: 0, text, isUnassigned: false },
      fragmentIndex: 0,
      fragmentCount: IDENTIFYING_FIELD_KEYS.includes(fieldKey) ? 2 : 1,
      separator: '',
      ocrText: text,
      operatorTexts: [],
      recognizedFieldKeys: [],
    },
  };
}

/** Returns 1 if `answer` is the known answer of `task`, and otherwise 0. */
export function scoreKnownAnswer({ fieldKey, content }: TranscriptionTask, answer: Answer): number {
  return Number(answer.type === 'text' && isSameReading(fieldKey, answer.text, content.ocrText));
}
