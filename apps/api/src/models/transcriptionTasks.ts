import type { FieldKey, FieldRegion } from '@deckle/shared';
import type { SelectQueryBuilder } from 'kysely';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

type TaskRow = Tables['transcriptionTasks'];
type TaskQuery = SelectQueryBuilder<Tables, 'transcriptionTasks', object>;

/** How a task ended. */
export type Verdict =
  | { type: 'verified' | 'unverified'; text: string }
  | { type: 'wrongField'; text: string; fieldKey: FieldKey }
  | { type: 'falsePositive' | 'unreadable' | 'unanswered' };

/** The part of a task that is stored encrypted. */
export interface TaskContent {
  /** The text that this task and its siblings were cut from. `index` is unique within the card's review. */
  candidate: { index: number; text: string; isUnassigned: boolean; region?: FieldRegion };
  fragmentIndex: number;
  fragmentCount: number;
  /** The white space that precedes this fragment in the joined value. */
  separator: string;
  /** For a generated crop, this is the known answer. */
  ocrText: string;
  /** The answers so far, oldest first. */
  operatorTexts: string[];
  verdict?: Verdict;
  /** The fields that had a state after OCR. One that has none now was cleared by a user. */
  recognizedFieldKeys: FieldKey[];
}

export type TranscriptionTask = Omit<TaskRow, 'contentEncrypted'> & { content: TaskContent };

export const NO_LEASE = { leaseHolderId: null, leaseExpiresAt: null };

const contentColumn = defineEncryptedColumn<TaskContent>('transcription_tasks', 'content');

function encodeTask(store: Store, { content, ...row }: TranscriptionTask): TaskRow {
  return { ...row, contentEncrypted: contentColumn.encrypt(store, row.id, content) };
}

async function selectTasks(store: Store, refineQuery: (query: TaskQuery) => TaskQuery): Promise<TranscriptionTask[]> {
  const rows = await refineQuery(store.db.selectFrom('transcriptionTasks')).selectAll().execute();
  return rows.map(({ contentEncrypted, ...row }) => ({
    ...row,
    content: contentColumn.decrypt(store, row.id, contentEncrypted),
  }));
}

export async function findTask(store: Store, taskId: string): Promise<TranscriptionTask | undefined> {
  return (await selectTasks(store, (query) => query.where('id', '=', taskId)))[0];
}

export function listCardTasks(store: Store, cardId: string): Promise<TranscriptionTask[]> {
  return selectTasks(store, (query) => query.where('cardId', '=', cardId));
}

/** Returns the tasks on which `operatorId` has an unexpired lease, in the order of leasing. */
export function listLeasedTasks(store: Store, operatorId: string): Promise<TranscriptionTask[]> {
  return selectTasks(store, (query) =>
    query
      .where('leaseHolderId', '=', operatorId)
      .where('leaseExpiresAt', '>', store.getNow())
      .orderBy('leaseExpiresAt'),
  );
}

export function listTimedOutTasks(store: Store): Promise<Pick<TaskRow, 'id' | 'cardId' | 'cropPath'>[]> {
  return store.db
    .selectFrom('transcriptionTasks')
    .select(['id', 'cardId', 'cropPath'])
    .where('timeoutAt', '<=', store.getNow())
    .execute();
}

export async function insertTasks(store: Store, tasks: TranscriptionTask[]): Promise<void> {
  await store.db
    .insertInto('transcriptionTasks')
    .values(tasks.map((task) => encodeTask(store, task)))
    .execute();
}

export async function updateTask(store: Store, task: TranscriptionTask): Promise<void> {
  await store.db.updateTable('transcriptionTasks').set(encodeTask(store, task)).where('id', '=', task.id).execute();
}

export async function setTaskLease(
  store: Store,
  taskId: string,
  leaseHolderId: string,
  leaseExpiresAt: Date,
): Promise<void> {
  await store.db
    .updateTable('transcriptionTasks')
    .set({ leaseHolderId, leaseExpiresAt })
    .where('id', '=', taskId)
    .execute();
}

export async function releaseLeases(store: Store, operatorId: string): Promise<void> {
  await store.db.updateTable('transcriptionTasks').set(NO_LEASE).where('leaseHolderId', '=', operatorId).execute();
}

export async function deleteTaskRows(store: Store, taskIds: string[]): Promise<void> {
  await store.db.deleteFrom('transcriptionTasks').where('id', 'in', taskIds).execute();
}
