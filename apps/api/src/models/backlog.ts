import type { Store } from '../db/store';

export interface Backlog {
  name: string;
  count: number;
  oldestAt: Date;
}

export const UNFINISHED_STATUSES = ['processing', 'review'] as const;

/** Summarises, by queue, the jobs that are due and that no worker holds. */
export function summarizeDueJobs(store: Store): Promise<Backlog[]> {
  return store.db
    .selectFrom('jobs')
    .select(({ fn }) => ['queue as name', fn.countAll<number>().as('count'), fn.min('runAt').as('oldestAt')])
    .where('runAt', '<=', store.getNow())
    .groupBy('queue')
    .execute();
}

/** Summarises, by status, the cards that are not yet `ready` or `failed`. */
export function summarizeUnfinishedCards(store: Store): Promise<Backlog[]> {
  return store.db
    .selectFrom('cards')
    .select(({ fn }) => ['status as name', fn.countAll<number>().as('count'), fn.min('createdAt').as('oldestAt')])
    .where('status', 'in', UNFINISHED_STATUSES)
    .where('deletedAt', 'is', null)
    .groupBy('status')
    .execute();
}
