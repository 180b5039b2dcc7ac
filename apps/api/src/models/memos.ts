import { defineEncryptedColumn } from '../db/encryptedColumn';
import type { Store } from '../db/store';
import type { Tables } from '../db/tables';
import { compareNewestFirst } from '../lib/pagination';

type MemoRow = Tables['memos'];

export interface StoredMemo extends Omit<MemoRow, 'textEncrypted'> {
  text: string;
}

const textColumn = defineEncryptedColumn<string>('memos', 'text');

function encodeMemo(store: Store, { text, ...memo }: StoredMemo): MemoRow {
  return { ...memo, textEncrypted: textColumn.encrypt(store, memo.id, text) };
}

function decodeMemo(store: Store, { textEncrypted, ...row }: MemoRow): StoredMemo {
  return { ...row, text: textColumn.decrypt(store, row.id, textEncrypted) };
}

export async function insertMemos(store: Store, memos: StoredMemo[]): Promise<void> {
  if (memos.length === 0) return;
  await store.db
    .insertInto('memos')
    .values(memos.map((memo) => encodeMemo(store, memo)))
    .execute();
}

export async function findMemo(store: Store, memoId: string): Promise<StoredMemo | undefined> {
  const row = await store.db.selectFrom('memos').selectAll().where('id', '=', memoId).executeTakeFirst();
  return row && decodeMemo(store, row);
}

/** Returns the memos of `cardIds`, newest first, without those that are private to another user. */
export async function listVisibleMemos(store: Store, cardIds: string[], userId: string): Promise<StoredMemo[]> {
  if (cardIds.length === 0) return [];
  const rows = await store.db
    .selectFrom('memos')
    .selectAll()
    .where('cardId', 'in', cardIds)
    .where((where) => where('privateUserId', 'is', null).or('privateUserId', '=', userId))
    .execute();
  return rows.map((row) => decodeMemo(store, row)).sort(compareNewestFirst);
}

export async function updateMemoText(store: Store, memo: StoredMemo): Promise<void> {
  const { textEncrypted, updatedAt } = encodeMemo(store, memo);
  await store.db.updateTable('memos').set({ textEncrypted, updatedAt }).where('id', '=', memo.id).execute();
}

export async function deleteMemoRow(store: Store, memoId: string): Promise<void> {
  await store.db.deleteFrom('memos').where('id', '=', memoId).execute();
}

export async function reassignMemos(store: Store, sourceCardId: string, targetCardId: string): Promise<void> {
  await store.db.updateTable('memos').set({ cardId: targetCardId }).where('cardId', '=', sourceCardId).execute();
}

/** Makes the memos of a card that `userId` sees private to that user, or visible to the whole book. */
export async function setMemoPrivacy(store: Store, cardId: string, userId: string, isPrivate: boolean): Promise<void> {
  await store.db
    .updateTable('memos')
    .set({ privateUserId: isPrivate ? userId : null })
    .where('cardId', '=', cardId)
    .where('privateUserId', '<=>', isPrivate ? null : userId)
    .execute();
}
