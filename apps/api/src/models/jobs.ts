import { randomUUID } from 'node:crypto';
import { defineEncryptedColumn } from '../db/encryptedColumn';
import { runTransaction, type Store } from '../db/store';
import { addMilliseconds } from '../lib/time';

/** Each queue has its own consumers, so that mail never waits behind OCR or an export. */
export const QUEUE_NAMES = ['default', 'recognition', 'bulk'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export interface JobDefinition<Payload> {
  type: string;
  queue: QueueName;
  /** Never set; carries the payload's type. */
  payloadType?: Payload;
}

export interface LeasedJob {
  id: string;
  type: string;
  leaseToken: string;
  /** Includes the current attempt. */
  attemptCount: number;
  crashCount: number;
  readPayload: () => unknown;
}

interface EnqueueOptions {
  delayMs?: number;
  /** While a job with this ID exists, no second one is enqueued. At most 36 ASCII characters. */
  id?: string;
}

const payloadColumn = defineEncryptedColumn<unknown>('jobs', 'payload');

/** Call this in the transaction that causes the job. */
export async function enqueueJob<Payload>(
  store: Store,
  { type, queue }: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
  { delayMs = 0, id = randomUUID() }: EnqueueOptions = {},
): Promise<void> {
  const createdAt = store.getNow();
  const payloadEncrypted = payloadColumn.encrypt(store, id, payload);
  await store.db
    .insertInto('jobs')
    .values({ id, type, queue, payloadEncrypted, createdAt, runAt: addMilliseconds(createdAt, delayMs) })
    .onDuplicateKeyUpdate({ id })
    .execute();
}

/** Costs an idle worker one statement per poll, where `leaseNextJob` would cost a transaction. */
export async function hasDueJob(store: Store, queue: QueueName): Promise<boolean> {
  const query = store.db
    .selectFrom('jobs')
    .select('id')
    .where('queue', '=', queue)
    .where('runAt', '<=', store.getNow());
  return (await query.limit(1).executeTakeFirst()) !== undefined;
}

/** Leases the job of `queue` that has been due longest. A job whose lease has expired is due again. */
export async function leaseNextJob(store: Store, queue: QueueName, leaseMs: number): Promise<LeasedJob | undefined> {
  return runTransaction(store, async ({ db }) => {
    const now = store.getNow();
    const row = await db
      .selectFrom('jobs')
      .selectAll()
      .where('queue', '=', queue)
      .where('runAt', '<=', now)
      .orderBy('runAt')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!row) return undefined;
    const lease = {
      leaseToken: randomUUID(),
      attemptCount: row.attemptCount + 1,
      crashCount: row.crashCount + (row.leaseToken === null ? 0 : 1),
    };
    await db
      .updateTable('jobs')
      .set({ ...lease, runAt: addMilliseconds(now, leaseMs) })
      .where('id', '=', row.id)
      .execute();
    return {
      id: row.id,
      type: row.type,
      ...lease,
      readPayload: () => payloadColumn.decrypt(store, row.id, row.payloadEncrypted),
    };
  });
}

async function updateLeasedJob(
  store: Store,
  job: LeasedJob,
  delayMs: number,
  changes: { leaseToken?: null; attemptCount?: number; crashCount?: number } = {},
): Promise<void> {
  await store.db
    .updateTable('jobs')
    .set({ ...changes, runAt: addMilliseconds(store.getNow(), delayMs) })
    .where('id', '=', job.id)
    .where('leaseToken', '=', job.leaseToken)
    .execute();
}

export function extendJobLease(store: Store, job: LeasedJob, leaseMs: number): Promise<void> {
  return updateLeasedJob(store, job, leaseMs);
}

export function scheduleJobRetry(store: Store, job: LeasedJob, delayMs: number): Promise<void> {
  return updateLeasedJob(store, job, delayMs, { leaseToken: null });
}

export function scheduleNextRun(store: Store, job: LeasedJob, intervalMs: number): Promise<void> {
  return updateLeasedJob(store, job, intervalMs, { leaseToken: null, attemptCount: 0, crashCount: 0 });
}

export async function deleteJob(store: Store, job: LeasedJob): Promise<void> {
  await store.db.deleteFrom('jobs').where('id', '=', job.id).where('leaseToken', '=', job.leaseToken).execute();
}
