import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runTransaction } from '../../src/db/store';
import { defineJobHandler } from '../../src/jobs/jobHandler';
import { JOB_LEASE_MS, runNextJob } from '../../src/jobs/jobRunner';
import { MINUTE_MS } from '../../src/lib/time';
import { enqueueJob, leaseNextJob } from '../../src/models/jobs';
import { startTestServer } from '../support/testServer';

let time = Date.now();
const { context } = await startTestServer({ getNow: () => new Date(time) });
const QUEUE = 'recognition';
const definition = { type: 'test', queue: QUEUE };

async function drainQueue(run, options) {
  while (await runNextJob(context, [defineJobHandler(definition, run, options)], QUEUE));
}

test('a job exists only if its transaction commits', async (t) => {
  const run = t.mock.fn(async () => {});
  const transaction = runTransaction(context, async (store) => {
    await enqueueJob(store, definition, 1);
    throw new Error('rollback');
  });
  await assert.rejects(transaction, /rollback/);
  await drainQueue(run);
  assert.equal(run.mock.callCount(), 0);
});

test('concurrent workers run each job once', async () => {
  const expected = Array.from({ length: 40 }, (_, index) => index);
  for (const payload of expected) await enqueueJob(context, definition, payload);
  const payloads = [];
  await Promise.all([1, 2, 3, 4].map(() => drainQueue(async (_context, payload) => void payloads.push(payload))));
  assert.deepEqual(
    payloads.sort((left, right) => left - right),
    expected,
  );
});

test('a failed job runs again after a delay, until it succeeds', async (t) => {
  const run = t.mock.fn(
    async () => {},
    () => Promise.reject(new Error('outage')),
    { times: 1 },
  );
  await enqueueJob(context, definition, 1);
  for (const expectedCount of [1, 2, 2]) {
    await drainQueue(run);
    assert.equal(run.mock.callCount(), expectedCount);
    time += MINUTE_MS;
  }
});

test('a job whose worker dies three times is exhausted and not run again', async (t) => {
  const [run, onExhausted] = [t.mock.fn(async () => {}), t.mock.fn(async () => {})];
  await enqueueJob(context, definition, 'payload');
  for (let crashCount = 0; crashCount < 3; crashCount++) {
    assert.ok(await leaseNextJob(context, QUEUE, JOB_LEASE_MS));
    assert.equal(await leaseNextJob(context, QUEUE, JOB_LEASE_MS), undefined);
    time += JOB_LEASE_MS;
  }
  await drainQueue(run, { onExhausted });
  assert.equal(run.mock.callCount(), 0);
  assert.equal(onExhausted.mock.calls[0].arguments[1], 'payload');
});
