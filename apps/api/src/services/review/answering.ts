import { findAnswerError, normalizeAnswerText, reviewErrors, type Language, type TaskAnswer } from '@deckle/shared';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { insertAnswerRecords, listAnsweringOperatorIds } from '../../models/answerRecords';
import { recordAuditEvent } from '../../models/auditEvents';
import { findCard } from '../../models/cards';
import { lockStaffMember } from '../../models/staff';
import { revokeAssignment } from '../../models/taskQueue';
import { findTask, updateTask, type TranscriptionTask } from '../../models/transcriptionTasks';
import { joinFragments, restoreTrailingMark } from '../../pipeline/crops/fragments';
import { IDENTIFYING_FIELD_KEYS } from '../../pipeline/crops/planReview';
import type { ServiceContext } from '../context';
import { applyAnswer, type Answer } from './agreement';
import { scoreKnownAnswer } from './knownAnswers';
import { settleLockedCard } from './settlement';
import { deleteTasks } from './taskCleanup';

interface AnswerRequest {
  operatorId: string;
  taskId: string;
  body: TaskAnswer;
  /** The language of a validation message. */
  language: Language;
}

function validateAnswer(task: TranscriptionTask, { body, language }: AnswerRequest): Answer {
  if (body.isUnreadable) return { type: 'unreadable' };
  if (body.isFalsePositive) return { type: 'falsePositive' };
  const { fieldKey = task.fieldKey } = body;
  const { ocrText, fragmentIndex, fragmentCount } = task.content;
  const typedText = normalizeAnswerText(fieldKey, body.text ?? '');
  // A message about a joined value would tell the operator something of the other fragments.
  const isInvalidValue = fragmentCount === 1 && !joinFragments(fieldKey, [{ text: typedText, separator: '' }]);
  const error = findAnswerError(fieldKey, typedText) ?? (isInvalidValue ? reviewErrors.answer_incomplete : undefined);
  if (error) throw new ApiError(error, { fieldErrors: { text: error[language] } });
  const text = fragmentIndex < fragmentCount - 1 ? restoreTrailingMark(ocrText, typedText) : typedText;
  return fieldKey === task.fieldKey ? { type: 'text', text } : { type: 'wrongField', text, fieldKey };
}

/** Returns whether the operator reports having seen a whole name, e-mail address or number under another label. */
function revealsIdentity(task: TranscriptionTask, answer: Answer): boolean {
  return (
    answer.type === 'wrongField' && task.content.fragmentCount === 1 && IDENTIFYING_FIELD_KEYS.includes(answer.fieldKey)
  );
}

/** Records an answer. It is accepted after the lease has expired, as long as no other operator has leased the task. */
export function answerTask(context: ServiceContext, request: AnswerRequest): Promise<void> {
  const { operatorId, taskId } = request;
  return runTransaction(context, async (transaction) => {
    await lockStaffMember(transaction, operatorId);
    if ((await listAnsweringOperatorIds(transaction, taskId)).includes(operatorId)) return;
    const cardId = (await findTask(transaction, taskId))?.cardId;
    const card = cardId ? await findCard(transaction, cardId, { forUpdate: true }) : undefined;
    // The task may have changed before the card was locked.
    const task = await findTask(transaction, taskId);
    if (task?.leaseHolderId !== operatorId) throw new ApiError(reviewErrors.task_not_found);

    const answer = validateAnswer(task, request);
    const answeredAt = context.getNow();
    const score = card ? null : scoreKnownAnswer(task, answer);
    await insertAnswerRecords(transaction, [{ taskId, operatorId, score, answeredAt }]);
    await recordAuditEvent(transaction, {
      action: 'task.answered',
      actorId: operatorId,
      subjectId: card?.id ?? taskId,
    });
    if (!card) return deleteTasks(transaction, [task]);
    if (revealsIdentity(task, answer)) await revokeAssignment(transaction, card.id, operatorId);
    await updateTask(transaction, applyAnswer(task, answer, answeredAt));
    await settleLockedCard(transaction, card);
  });
}
