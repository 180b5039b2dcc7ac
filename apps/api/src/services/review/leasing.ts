import {
  MAX_LEASES_PER_OPERATOR,
  reviewErrors,
  type CardLanguage,
  type OperatorTask,
  type StaffMember,
} from '@deckle/shared';
import { randomInt } from 'node:crypto';
import { runTransaction } from '../../db/store';
import { ApiError } from '../../lib/apiError';
import { addMilliseconds, MINUTE_MS } from '../../lib/time';
import { recordAuditEvent } from '../../models/auditEvents';
import { lockStaffMember } from '../../models/staff';
import {
  hasTasksForOthers,
  insertAssignment,
  listAssignments,
  listLeasableTasks,
  lockCardRow,
  type LeasableTask,
  type LeaseFilter,
} from '../../models/taskQueue';
import {
  findTask,
  insertTasks,
  listLeasedTasks,
  setTaskLease,
  type TranscriptionTask,
} from '../../models/transcriptionTasks';
import type { ServiceContext } from '../context';
import { MissingMediaError, readMedia } from '../media';
import { stageKnownAnswerTask } from './knownAnswers';
import { listAvailableOperators } from './operatorPool';

export const LEASE_DURATION_MS = 5 * MINUTE_MS;
/** Further crops of a card are mixed with the tasks that are due this soon after it. */
const SHUFFLE_WINDOW_MS = 10 * MINUTE_MS;
/** An attempt fails only if another request took the card's tasks in the meantime. */
const MAX_LEASE_ATTEMPTS = 20;

type LeasedTask = Pick<TranscriptionTask, 'id' | 'cardId' | 'fieldKey'>;
type FilterFactory = (language: CardLanguage) => LeaseFilter;

interface LeaseRequest {
  operator: StaffMember;
  /** Held tasks that the caller already has. */
  excludedIds: string[];
}

async function createFilterFactory(context: ServiceContext, operatorId: string): Promise<FilterFactory> {
  const peers = (await listAvailableOperators(context)).filter(({ id, isActive }) => isActive && id !== operatorId);
  return (language) => {
    const peerIds = peers.filter(({ languages }) => languages.includes(language)).map(({ id }) => id);
    const ignoresPartitions = context.reviewPolicy.allowsSoleOperator && peerIds.length === 0;
    return { operatorId, language, peerIds, ignoresPartitions };
  };
}

/**
 * Returns one task per card at the head of the operator's queue, oldest deadline first. If the operator has seen the
 * oldest card, a random one of similar age comes first, so that consecutive crops need not share a card.
 */
async function listQueueHead(
  context: ServiceContext,
  operator: StaffMember,
  createFilter: FilterFactory,
): Promise<LeasableTask[]> {
  const queues = await Promise.all(
    operator.languages.map((language) => listLeasableTasks(context, createFilter(language))),
  );
  const tasksByCard = new Map(queues.flat().map((task) => [task.cardId, task]));
  const tasks = [...tasksByCard.values()].sort((first, second) => +first.deadlineAt - +second.deadlineAt);
  const [oldest] = tasks;
  if (!oldest?.assignedPartition || createFilter(oldest.language).ignoresPartitions) return tasks;
  const similarTasks = tasks.filter(({ deadlineAt }) => +deadlineAt - +oldest.deadlineAt < SHUFFLE_WINDOW_MS);
  return [...tasks.splice(randomInt(similarTasks.length), 1), ...tasks];
}

/** Locks the card of the first task whose card no other request is using. If all are in use, it waits for the first. */
async function lockFirstFreeCard(
  transaction: ServiceContext,
  tasks: LeasableTask[],
): Promise<LeasableTask | undefined> {
  for (const task of tasks) if (await lockCardRow(transaction, task.cardId, { skipsLocked: true })) return task;
  return tasks[0] && (await lockCardRow(transaction, tasks[0].cardId)) ? tasks[0] : undefined;
}

/** Chooses a task of a card of `queueHead`. The operator's first one assigns them to the least staffed partition. */
async function assignTask(
  transaction: ServiceContext,
  queueHead: LeasableTask[],
  createFilter: FilterFactory,
): Promise<LeasedTask | undefined> {
  const headTask = await lockFirstFreeCard(transaction, queueHead);
  if (!headTask) return undefined;
  const { cardId, language } = headTask;
  const filter = { ...createFilter(language), cardId };
  const tasks = await listLeasableTasks(transaction, filter);
  const assignments = await listAssignments(transaction, cardId);
  const countOperators = (task: LeasableTask): number =>
    assignments.filter(({ partitionNumber }) => partitionNumber === task.partitionNumber).length;
  const [task] = tasks.sort((first, second) => countOperators(first) - countOperators(second));
  if (task && !assignments.some(({ operatorId }) => operatorId === filter.operatorId))
    await insertAssignment(transaction, {
      cardId,
      operatorId: filter.operatorId,
      partitionNumber: task.partitionNumber,
    });
  return task;
}

/** Returns a held task that the caller does not have, or else leases the task that `chooseTask` returns. */
function leaseTask(
  context: ServiceContext,
  { operator, excludedIds }: LeaseRequest,
  chooseTask: (transaction: ServiceContext) => Promise<LeasedTask | undefined>,
): Promise<LeasedTask | 'limitReached' | undefined> {
  return runTransaction(context, async (transaction) => {
    await lockStaffMember(transaction, operator.id);
    const heldTasks = await listLeasedTasks(transaction, operator.id);
    const heldTask = heldTasks.find(({ id }) => !excludedIds.includes(id));
    if (heldTask || heldTasks.length >= MAX_LEASES_PER_OPERATOR) return heldTask ?? 'limitReached';
    const task = await chooseTask(transaction);
    if (!task) return undefined;
    await setTaskLease(transaction, task.id, operator.id, addMilliseconds(context.getNow(), LEASE_DURATION_MS));
    await recordAuditEvent(transaction, {
      action: 'task.leased',
      actorId: operator.id,
      subjectId: task.cardId ?? task.id,
    });
    return task;
  });
}

/** Returns the task that the operator holds, or leases the next one. */
export async function getNextTask(context: ServiceContext, request: LeaseRequest): Promise<OperatorTask | undefined> {
  const createFilter = await createFilterFactory(context, request.operator.id);
  const usesKnownAnswer = Math.random() < context.reviewPolicy.knownAnswerShare;
  for (let attemptCount = 0; attemptCount < MAX_LEASE_ATTEMPTS; attemptCount++) {
    const queueHead = await listQueueHead(context, request.operator, createFilter);
    // A generated crop takes the field and the language of a real task that it precedes.
    const generatedTask = usesKnownAnswer && queueHead[0] && (await stageKnownAnswerTask(context, queueHead[0]));
    const task = await leaseTask(context, request, async (transaction) => {
      if (!generatedTask) return assignTask(transaction, queueHead, createFilter);
      await insertTasks(transaction, [generatedTask]);
      return generatedTask;
    });
    if (task === 'limitReached' || (!task && queueHead.length === 0)) return undefined;
    if (task)
      return { id: task.id, fieldKey: task.fieldKey, cropUrl: `${context.publicUrl}/ops/tasks/${task.id}/crop` };
  }
  return undefined;
}

export async function readTaskCrop(context: ServiceContext, operatorId: string, taskId: string): Promise<Buffer> {
  const task = await findTask(context, taskId);
  if (task?.leaseHolderId !== operatorId || !task.leaseExpiresAt || task.leaseExpiresAt <= context.getNow())
    throw new ApiError(reviewErrors.task_not_found);
  return readMedia(context, task.cropPath).catch((error) => {
    throw error instanceof MissingMediaError ? new ApiError(reviewErrors.task_not_found) : error;
  });
}

export async function getQueueStatus(
  context: ServiceContext,
  operatorId: string,
): Promise<{ hasTasksForOthers: boolean }> {
  return { hasTasksForOthers: await hasTasksForOthers(context, operatorId) };
}
