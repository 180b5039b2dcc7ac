import { cardErrors, type Memo, type Page, type PageQuery } from '@deckle/shared';
import { randomUUID } from 'node:crypto';
import { runTransaction } from '../db/store';
import { ApiError } from '../lib/apiError';
import { slicePage } from '../lib/pagination';
import { recordBookChanges } from '../models/bookChanges';
import { findCard } from '../models/cards';
import {
  deleteMemoRow,
  findMemo,
  insertMemos,
  listVisibleMemos,
  updateMemoText,
  type StoredMemo,
} from '../models/memos';
import { findUsers, type StoredUser } from '../models/users';
import { requireAccess } from './accessPolicy';
import { getAccessibleCard } from './cards/cardAccess';
import type { ServiceContext } from './context';

function createMemoView({ privateUserId, ...memo }: StoredMemo, authors: StoredUser[]): Memo {
  return {
    ...memo,
    authorName: authors.find((author) => author.id === memo.authorId)?.settings.displayName ?? null,
    isPrivate: privateUserId !== null,
    createdAt: memo.createdAt.toISOString(),
    updatedAt: memo.updatedAt.toISOString(),
  };
}

/** Returns the memos that `userId` sees, newest first, by card. The caller has checked access to the cards. */
export async function getMemosByCard(
  context: ServiceContext,
  userId: string,
  cardIds: string[],
): Promise<Map<string, Memo[]>> {
  const memos = await listVisibleMemos(context, cardIds, userId);
  const authors = await findUsers(context, [...new Set(memos.flatMap((memo) => memo.authorId ?? []))]);
  const memosByCard = new Map<string, Memo[]>(cardIds.map((cardId) => [cardId, []]));
  for (const memo of memos) memosByCard.get(memo.cardId)?.push(createMemoView(memo, authors));
  return memosByCard;
}

export async function listMemos(
  context: ServiceContext,
  userId: string,
  query: PageQuery & { cardId: string },
): Promise<Page<Memo>> {
  const { id } = await getAccessibleCard(context, userId, query.cardId);
  return slicePage((await getMemosByCard(context, userId, [id])).get(id) ?? [], query);
}

export function createMemo(
  context: ServiceContext,
  userId: string,
  request: { id?: string; cardId: string; text: string },
): Promise<Memo> {
  const { id = randomUUID(), cardId, text } = request;
  return runTransaction(context, async (transaction) => {
    const card = await getAccessibleCard(transaction, userId, cardId);
    let memo = await findMemo(transaction, id);
    if (memo && (memo.authorId !== userId || memo.cardId !== cardId)) throw new ApiError(cardErrors.id_conflict);
    if (!memo) {
      const now = context.getNow();
      memo = { id, cardId, text, authorId: userId, privateUserId: null, createdAt: now, updatedAt: now };
      await insertMemos(transaction, [memo]);
      await recordBookChanges(transaction, [card]);
    }
    return createMemoView(memo, await findUsers(transaction, [userId]));
  });
}

/** Checks access to a memo, locks its card and records the card as changed. */
async function beginMemoChange(
  transaction: ServiceContext,
  userId: string,
  memoId: string,
  action: 'edit' | 'delete',
): Promise<StoredMemo> {
  const memo = await findMemo(transaction, memoId);
  const card = memo && (await findCard(transaction, memo.cardId, { forUpdate: true }));
  if (!memo || !card) throw new ApiError(cardErrors.memo_not_found);
  await requireAccess(transaction, userId, { type: 'memo', action, memo, card });
  await recordBookChanges(transaction, [card]);
  return memo;
}

export function updateMemo(context: ServiceContext, userId: string, memoId: string, text: string): Promise<Memo> {
  return runTransaction(context, async (transaction) => {
    const memo = { ...(await beginMemoChange(transaction, userId, memoId, 'edit')), text, updatedAt: context.getNow() };
    await updateMemoText(transaction, memo);
    return createMemoView(memo, await findUsers(transaction, [userId]));
  });
}

export function deleteMemo(context: ServiceContext, userId: string, memoId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await beginMemoChange(transaction, userId, memoId, 'delete');
    await deleteMemoRow(transaction, memoId);
  });
}
