import { NEAR_DEADLINE_HOURS, type CardLanguage } from '@deckle/shared';
import { sql } from 'kysely';
import type { Store } from '../db/store';
import { addMilliseconds, HOUR_MS } from '../lib/time';

interface LanguageQueue {
  language: CardLanguage;
  openTaskCount: number;
}

export function countOpenTasksByLanguage({ db }: Store): Promise<LanguageQueue[]> {
  return db
    .selectFrom('transcriptionTasks')
    .select(['language', db.fn.count<number>('cardId').as('openTaskCount')])
    .where('state', '=', 'open')
    .groupBy('language')
    .execute();
}

export async function countOpenTasks(store: Store): Promise<number> {
  return (await countOpenTasksByLanguage(store)).reduce((sum, queue) => sum + queue.openTaskCount, 0);
}

/** Includes cards that are past their deadline. */
export async function countCardsNearDeadline({ db, getNow }: Store): Promise<number> {
  const { cardCount } = await db
    .selectFrom('transcriptionTasks')
    .select(db.fn.count<number>('cardId').distinct().as('cardCount'))
    .where('state', '=', 'open')
    .where('deadlineAt', '<', addMilliseconds(getNow(), NEAR_DEADLINE_HOURS * HOUR_MS))
    .executeTakeFirstOrThrow();
  return cardCount;
}

export async function findOldestTaskTime({ db }: Store): Promise<Date | null> {
  const { createdAt } = await db
    .selectFrom('transcriptionTasks')
    .select(db.fn.min<Date | null>('createdAt').as('createdAt'))
    .where('state', '=', 'open')
    .where('cardId', 'is not', null)
    .executeTakeFirstOrThrow();
  return createdAt;
}

/** `hourIndex` counts whole hours from `since`. */
export function countAnswersByHour(
  { db }: Store,
  since: Date,
): Promise<{ operatorId: string; hourIndex: number; answerCount: number }[]> {
  return db
    .selectFrom('answerRecords')
    .select([
      'operatorId',
      sql<number>`TIMESTAMPDIFF(HOUR, ${since}, answered_at)`.as('hourIndex'),
      db.fn.countAll<number>().as('answerCount'),
    ])
    .where('answeredAt', '>=', since)
    .groupBy(['operatorId', 'hourIndex'])
    .execute();
}

export function countKnownAnswersByScore(
  { db }: Store,
  since: Date,
): Promise<{ operatorId: string; score: number | null; answerCount: number }[]> {
  return db
    .selectFrom('answerRecords')
    .select(['operatorId', 'score', db.fn.countAll<number>().as('answerCount')])
    .where('score', 'is not', null)
    .where('answeredAt', '>=', since)
    .groupBy(['operatorId', 'score'])
    .execute();
}
