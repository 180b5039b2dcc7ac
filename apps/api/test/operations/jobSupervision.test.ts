import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineJobHandler } from '../../src/jobs/jobHandler';
import { JOB_LEASE_MS, startJobRunner } from '../../src/jobs/jobRunner';
import { MINUTE_MS } from '../../src/lib/time';
import { enqueueJob, leaseNextJob } from '../../src/models/jobs';
import { waitUntil } from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { context } = server;
await context.db.deleteFrom('jobs').execute();

/** Enqueues one job per queue. Each adds a function to `finishers` when it starts, and runs until that is called. */
async function enqueueBlockingJobs(queues) {
  const finishers = [];
  const handlers = queues.map((queue) =>
    defineJobHandler({ type: queue, queue }, () => new Promise((resolve) => finishers.push(resolve))),
  );
  for (const handler of handlers) await enqueueJob(context, handler, null);
  return { handlers, finishers };
}

test('jobs that were interrupted by one crash are retried one at a time, and the waiting one holds no lease', async () => {
  const queues = ['recognition', 'bulk'];
  const { handlers, finishers } = await enqueueBlockingJobs(queues);
  for (const queue of queues) await leaseNextJob(context, queue, JOB_LEASE_MS);
  server.advanceClock(JOB_LEASE_MS);
  const runner = await startJobRunner(context, handlers);
  const waitingJob = context.db
    .selectFrom('jobs')
    .select('id')
    .where('crashCount', '=', 1)
    .where('leaseToken', 'is', null);
  await waitUntil(() => finishers.length > 0 && waitingJob.executeTakeFirst());
  const startedCount = finishers.length;
  for (const index of [0, 1]) (await waitUntil(() => finishers[index]))();
  await runner.stop();
  assert.equal(startedCount, 1);
});

test('a job that exceeds its timeout is reported until it ends', async () => {
  const { handlers, finishers } = await enqueueBlockingJobs(['recognition']);
  const runner = await startJobRunner(context, handlers);
  const finishJob = await waitUntil(() => finishers[0]);
  const reports = [runner.hasTimedOutJob()];
  server.advanceClock(6 * MINUTE_MS);
  reports.push(runner.hasTimedOutJob());
  finishJob();
  await runner.stop();
  assert.deepEqual([...reports, runner.hasTimedOutJob()], [false, true, false]);
});
