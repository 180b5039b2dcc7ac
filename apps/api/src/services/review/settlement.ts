import { isDeepStrictEqual } from 'node:util';
import { runTransaction } from '../../db/store';
import { listAnsweringOperatorIds } from '../../models/answerRecords';
import { findCard } from '../../models/cards';
import { insertReviewNotice } from '../../models/reviewNotices';
import type { StoredCard } from '../../models/storedCard';
import { listAssignments } from '../../models/taskQueue';
import { listCardTasks, listTimedOutTasks, updateTask, type TranscriptionTask } from '../../models/transcriptionTasks';
import { applyCardEvent } from '../cards/cardStatus';
import { saveCard } from '../cards/cardWrites';
import { findDuplicateId } from '../cards/duplicates';
import { reportError, type ServiceContext } from '../context';
import { cancelsSiblings, closeWithoutAgreement } from './agreement';
import { applyOutcomes } from './applyOutcomes';
import { listAvailableOperators } from './operatorPool';
import { deleteTasks } from './taskCleanup';

/** Returns whether an operator who has not answered `task` could lease it without seeing a second partition. */
async function hasEligibleOperator(
  transaction: ServiceContext,
  cardId: string,
  task: TranscriptionTask,
): Promise<boolean> {
  const assignments = await listAssignments(transaction, cardId);
  const excludedIds = assignments
    .filter(({ partitionNumber }) => partitionNumber !== task.partitionNumber)
    .map(({ operatorId }) => operatorId)
    .concat(await listAnsweringOperatorIds(transaction, task.id));
  return (await listAvailableOperators(transaction, task.language)).some(
    ({ id, isActive }) => !excludedIds.includes(id) && (isActive || !transaction.reviewPolicy.allowsSoleOperator),
  );
}

async function shouldStayOpen(
  transaction: ServiceContext,
  cardId: string,
  task: TranscriptionTask,
  tasks: TranscriptionTask[],
): Promise<boolean> {
  const now = transaction.getNow();
  const siblings = tasks.filter(({ content }) => content.candidate.index === task.content.candidate.index);
  if (task.deadlineAt <= now || siblings.some(cancelsSiblings)) return false;
  const isLeased = task.leaseExpiresAt !== null && task.leaseExpiresAt > now;
  if (isLeased || task.content.operatorTexts.length === 0) return true;
  return task.timeoutAt > now && hasEligibleOperator(transaction, cardId, task);
}

async function closeStalledTasks(transaction: ServiceContext, cardId: string): Promise<TranscriptionTask[]> {
  const tasks = await listCardTasks(transaction, cardId);
  for (const [index, task] of tasks.entries()) {
    if (task.state !== 'open' || (await shouldStayOpen(transaction, cardId, task, tasks))) continue;
    const closedTask = closeWithoutAgreement(task);
    await updateTask(transaction, closedTask);
    tasks[index] = closedTask;
  }
  return tasks;
}

/** Brings a locked card up to date with its tasks. */
export async function settleLockedCard(transaction: ServiceContext, card: StoredCard): Promise<void> {
  const tasks = await closeStalledTasks(transaction, card.id);
  const hasOpenTask = tasks.some(({ state }) => state === 'open');
  const next = applyCardEvent(applyOutcomes(card, tasks), { type: hasOpenTask ? 'fieldsChanged' : 'reviewEnded' });
  if (isDeepStrictEqual(next, card)) return;
  if (next.status === 'ready' && next.ownerId) await insertReviewNotice(transaction, card.id, next.ownerId);
  const duplicateOfId = hasOpenTask ? card.duplicateOfId : await findDuplicateId(transaction, next);
  await saveCard(transaction, card, { ...next, duplicateOfId });
}

export function settleReview(context: ServiceContext, cardId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const card = await findCard(transaction, cardId, { forUpdate: true });
    if (card?.status === 'review') await settleLockedCard(transaction, card);
  });
}

/** Enforces the deadlines and the wait for a second answer. A card that fails does not hold up the others. */
export async function settleTimedOutReviews(context: ServiceContext): Promise<void> {
  const tasks = await listTimedOutTasks(context);
  for (const cardId of new Set(tasks.flatMap((task) => task.cardId ?? []))) {
    await settleReview(context, cardId).catch((error) =>
      reportError(context, error, 'Settling a review failed', { cardId }),
    );
  }
  const generatedTasks = tasks.filter(({ cardId }) => cardId === null);
  await runTransaction(context, (transaction) => deleteTasks(transaction, generatedTasks));
}
