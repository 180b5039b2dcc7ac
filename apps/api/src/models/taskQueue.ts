import type { CardLanguage, FieldKey } from '@deckle/shared';
import { sql } from 'kysely';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

export type PartitionAssignment = Tables['partitionAssignments'];

export interface LeasableTask {
  id: string;
  cardId: string;
  fieldKey: FieldKey;
  language: CardLanguage;
  partitionNumber: number;
  deadlineAt: Date;
  /** The operator's partition of the card, or null if they have seen nothing of it. */
  assignedPartition: number | null;
}

export interface LeaseFilter {
  operatorId: string;
  language: CardLanguage;
  /** The other active operators who read `language`. */
  peerIds: string[];
  ignoresPartitions: boolean;
  cardId?: string;
}

const MAX_QUEUE_HEAD_LENGTH = 32;

/**
 * Returns the open, unleased tasks that an operator may take, oldest deadline first: all of those of `cardId`, or else
 * the head of the queue. Of a card that the operator has seen, these are the tasks of their own partition that they
 * have not answered, and only once every peer has seen the card too.
 */
export async function listLeasableTasks(store: Store, filter: LeaseFilter): Promise<LeasableTask[]> {
  const { operatorId, language, ignoresPartitions, cardId } = filter;
  const activeIds = [operatorId, ...filter.peerIds];
  const now = store.getNow();
  const { rows } = await sql<LeasableTask>`
    SELECT task.id, task.card_id, task.field_key, task.language, task.partition_number, task.deadline_at,
      own.partition_number AS assigned_partition
    FROM transcription_tasks task FORCE INDEX (${sql.id(cardId ? 'tasks_card' : 'tasks_queue')})
    LEFT JOIN partition_assignments own ON own.card_id = task.card_id AND own.operator_id = ${operatorId}
    WHERE task.card_id ${cardId ? sql`= ${cardId}` : sql`IS NOT NULL`}
      AND task.state = 'open' AND task.language = ${language} AND task.deadline_at > ${now}
      AND (task.lease_expires_at IS NULL OR task.lease_expires_at <= ${now})
      AND (own.card_id IS NULL OR (
        (${ignoresPartitions} OR (
          own.partition_number = task.partition_number AND ${activeIds.length} = (
            SELECT COUNT(*) FROM partition_assignments
            WHERE card_id = task.card_id AND operator_id IN (${sql.join(activeIds)}))))
        AND NOT EXISTS (SELECT 1 FROM answer_records WHERE task_id = task.id AND operator_id = ${operatorId})))
    ${cardId ? sql`ORDER BY task.id` : sql`ORDER BY task.deadline_at LIMIT ${MAX_QUEUE_HEAD_LENGTH}`}
  `.execute(store.db);
  return rows;
}

/** Locks a card, which serialises every change to its tasks. Returns false if it is gone or, with `skipsLocked`, busy. */
export async function lockCardRow(store: Store, cardId: string, { skipsLocked = false } = {}): Promise<boolean> {
  const query = store.db.selectFrom('cards').select('id').where('id', '=', cardId).forUpdate();
  return (await (skipsLocked ? query.skipLocked() : query).executeTakeFirst()) !== undefined;
}

export function listAssignments(store: Store, cardId: string): Promise<PartitionAssignment[]> {
  return store.db.selectFrom('partitionAssignments').selectAll().where('cardId', '=', cardId).execute();
}

export async function insertAssignment(store: Store, assignment: PartitionAssignment): Promise<void> {
  await store.db.insertInto('partitionAssignments').values(assignment).execute();
}

export async function revokeAssignment(store: Store, cardId: string, operatorId: string): Promise<void> {
  await store.db
    .updateTable('partitionAssignments')
    .set({ partitionNumber: null })
    .where((where) => where.and({ cardId, operatorId }))
    .execute();
}

/** Returns whether any card has an open task that `operatorId` does not hold. */
export async function hasTasksForOthers(store: Store, operatorId: string): Promise<boolean> {
  const row = await store.db
    .selectFrom('transcriptionTasks')
    .select('id')
    .where('state', '=', 'open')
    .where('cardId', 'is not', null)
    .where((where) => where.not(where('leaseHolderId', '<=>', operatorId)))
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}
