import type { Store } from '../db/store';
import type { Tables } from '../db/tables';

export type AnswerRecord = Tables['answerRecords'];

export async function insertAnswerRecords(store: Store, records: AnswerRecord[]): Promise<void> {
  await store.db.insertInto('answerRecords').values(records).execute();
}

export async function listAnsweringOperatorIds(store: Store, taskId: string): Promise<string[]> {
  const rows = await store.db.selectFrom('answerRecords').select('operatorId').where('taskId', '=', taskId).execute();
  return rows.map((row) => row.operatorId);
}

export async function deleteAnswerRecords(store: Store, answeredBefore: Date): Promise<void> {
  await store.db.deleteFrom('answerRecords').where('answeredAt', '<', answeredBefore).execute();
}
