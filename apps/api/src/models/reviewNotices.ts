import type { Store } from '../db/store';

export async function insertReviewNotice(store: Store, cardId: string, userId: string): Promise<void> {
  await store.db
    .insertInto('reviewNotices')
    .values({ cardId, userId, createdAt: store.getNow() })
    .onDuplicateKeyUpdate({ userId })
    .execute();
}

/** Returns, for each user with notices, when the first and the last were recorded. */
export function listNoticeBatches({ db }: Store): Promise<{ userId: string; firstAt: Date; lastAt: Date }[]> {
  return db
    .selectFrom('reviewNotices')
    .select(({ fn }) => ['userId', fn.min('createdAt').as('firstAt'), fn.max('createdAt').as('lastAt')])
    .groupBy('userId')
    .execute();
}

export async function hasUnfinishedCards(store: Store, userId: string): Promise<boolean> {
  const row = await store.db
    .selectFrom('cards')
    .select('id')
    .where('ownerId', '=', userId)
    .where('status', 'in', ['processing', 'review'])
    .limit(1)
    .executeTakeFirst();
  return row !== undefined;
}

/** Deletes the notices of `userId`, and returns their card IDs. */
export async function takeReviewNotices(transaction: Store, userId: string): Promise<string[]> {
  const { db } = transaction;
  const rows = await db.selectFrom('reviewNotices').select('cardId').where('userId', '=', userId).forUpdate().execute();
  const cardIds = rows.map((row) => row.cardId);
  if (cardIds.length > 0) await db.deleteFrom('reviewNotices').where('cardId', 'in', cardIds).execute();
  return cardIds;
}
