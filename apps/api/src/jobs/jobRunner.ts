import { setTimeout } from 'node:timers/promises';
import { addMilliseconds, HOUR_MS, MINUTE_MS, SECOND_MS } from '../lib/time';
import {
  deleteJob,
  enqueueJob,
  extendJobLease,
  hasDueJob,
  leaseNextJob,
  scheduleJobRetry,
  scheduleNextRun,
  type LeasedJob,
  type QueueName,
} from '../models/jobs';
import { reportError, type ServiceContext } from '../services/context';
import type { JobHandler } from './jobHandler';

export const JOB_LEASE_MS = 30 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const POLL_INTERVAL_MS = 200;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;
/** With the backoff below, a job outlasts an outage of about twelve hours. */
const MAX_ATTEMPT_COUNT = 150;
const MAX_CRASH_COUNT = 3;
const JOB_TIMEOUTS_MS: Record<QueueName, number> = {
  default: 15 * MINUTE_MS,
  recognition: 5 * MINUTE_MS,
  bulk: 12 * HOUR_MS,
};

type JobOutcome = 'completed' | 'exhausted' | 'failed' | 'deferred';
/** Wraps the execution of a job, whose lease is renewed meanwhile. */
type JobSupervisor = (job: LeasedJob, execute: () => Promise<JobOutcome>) => Promise<JobOutcome>;

export interface JobRunner {
  /** Whether a job has exceeded its queue's timeout. It cannot be cancelled, so the process should be killed. */
  hasTimedOutJob(): boolean;
  /** Resolves when the jobs in progress have ended. */
  stop(): Promise<void>;
}

async function executeJob(context: ServiceContext, handlers: JobHandler[], job: LeasedJob): Promise<JobOutcome> {
  const handler = handlers.find(({ type }) => type === job.type);
  if (!handler) throw new Error(`No handler is registered for job type ${job.type}`);
  const isExhausted = job.attemptCount > MAX_ATTEMPT_COUNT || job.crashCount >= MAX_CRASH_COUNT;
  if (isExhausted) context.logger.error({ jobId: job.id, jobType: job.type }, 'Job exhausted its attempts');
  await (isExhausted ? handler.onExhausted : handler.run)?.(context, job.readPayload());
  if (handler.intervalMs !== undefined && job.id === job.type) await scheduleNextRun(context, job, handler.intervalMs);
  else await deleteJob(context, job);
  return isExhausted ? 'exhausted' : 'completed';
}

/** Runs one due job of `queue`, and returns false if there was none. */
export async function runNextJob(
  context: ServiceContext,
  handlers: JobHandler[],
  queue: QueueName,
  superviseJob: JobSupervisor = (_job, execute) => execute(),
): Promise<boolean> {
  const job = await leaseNextJob(context, queue, JOB_LEASE_MS);
  if (!job) return false;
  const logProperties = { jobId: job.id, jobType: job.type, attemptCount: job.attemptCount };
  const heartbeat = setInterval(() => {
    extendJobLease(context, job, JOB_LEASE_MS).catch((error) =>
      reportError(context, error, 'Lease renewal failed', logProperties),
    );
  }, HEARTBEAT_INTERVAL_MS);
  const stopTimer = context.metrics.jobDuration.startTimer({ type: job.type });
  const outcome = await superviseJob(job, () => executeJob(context, handlers, job)).catch((error): JobOutcome => {
    reportError(context, error, 'Job failed', logProperties);
    return 'failed';
  });
  clearInterval(heartbeat);
  stopTimer({ outcome });
  if (outcome === 'failed' || outcome === 'deferred') {
    await scheduleJobRetry(context, job, Math.min(2 ** (job.attemptCount - 1) * SECOND_MS, MAX_RETRY_DELAY_MS));
  }
  return true;
}

/** Ensures that each periodic job has its one row, whose ID is its type. */
export async function schedulePeriodicJobs(context: ServiceContext, handlers: JobHandler[]): Promise<void> {
  for (const handler of handlers)
    if (handler.intervalMs !== undefined) await enqueueJob(context, handler, null, { id: handler.type });
}

/** Consumes each queue that `handlers` name, one job at a time per queue. */
export async function startJobRunner(context: ServiceContext, handlers: JobHandler[]): Promise<JobRunner> {
  await schedulePeriodicJobs(context, handlers);
  const runningJobs = new Map<QueueName, { crashCount: number; deadline: Date }>();
  let isStopping = false;

  async function consumeQueue(queue: QueueName): Promise<void> {
    const superviseJob: JobSupervisor = async ({ crashCount }, execute) => {
      // A crash counts against every leased job. Their retries never overlap, so only its cause is counted again.
      if (crashCount > 0 && [...runningJobs.values()].some((job) => job.crashCount > 0)) return 'deferred';
      runningJobs.set(queue, { crashCount, deadline: addMilliseconds(context.getNow(), JOB_TIMEOUTS_MS[queue]) });
      return execute().finally(() => runningJobs.delete(queue));
    };
    while (!isStopping) {
      try {
        const hasRunJob =
          (await hasDueJob(context, queue)) && (await runNextJob(context, handlers, queue, superviseJob));
        if (!hasRunJob) await setTimeout(POLL_INTERVAL_MS);
      } catch (error) {
        reportError(context, error, 'The job queue is unreachable', { queue });
        await setTimeout(SECOND_MS);
      }
    }
  }

  const consumers = [...new Set(handlers.map((handler) => handler.queue))].map(consumeQueue);
  return {
    hasTimedOutJob: () => [...runningJobs.values()].some(({ deadline }) => deadline < context.getNow()),
    async stop() {
      isStopping = true;
      await Promise.all(consumers);
    },
  };
}
