import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { RequestError } from '../src/api/requestError';
import { POLL_INTERVAL_MS, TaskQueue, UNDO_WINDOW_MS } from '../src/operator/TaskQueue';

/** Starts a queue on a fake API with the tasks a, b and c, whose first answers fail with `errors`. */
async function startQueue(context, errors = []) {
  context.mock.timers.enable({ apis: ['setTimeout', 'setInterval'] });
  const answers = new Map();
  const queue = new TaskQueue({
    leaseTask: async (heldIds) =>
      [...'abc'].filter((id) => !heldIds.includes(id) && !answers.has(id)).map((id) => ({ id }))[0],
    loadCrop: async () => ({}),
    hasTasksForOthers: async () => false,
    async sendAnswer(taskId, { text }) {
      if (errors.length > 0) throw errors.shift();
      answers.set(taskId, text);
    },
  });
  queue.start();
  async function advanceTime(milliseconds) {
    context.mock.timers.tick(milliseconds);
    await setImmediate();
  }
  await advanceTime(0);
  return { queue, answers, advanceTime, listTaskIds: () => queue.getState().tasks.map(({ id }) => id) };
}

test('an answer shows the preloaded task at once, and is sent when its undo window ends', async (context) => {
  const { queue, answers, advanceTime, listTaskIds } = await startQueue(context);
  queue.submitAnswer({ text: 'first' });
  assert.deepEqual(listTaskIds(), ['b']);
  await advanceTime(UNDO_WINDOW_MS - 1);
  assert.deepEqual([answers.size, listTaskIds()], [0, ['b', 'c']]);
  await advanceTime(1);
  assert.deepEqual([...answers], [['a', 'first']]);
});

test('only the last answer can be undone, and it is never sent', async (context) => {
  const { queue, answers, advanceTime } = await startQueue(context);
  queue.submitAnswer({ text: 'first' });
  queue.submitAnswer({ text: 'second' });
  queue.undoAnswer();
  queue.undoAnswer();
  await advanceTime(UNDO_WINDOW_MS);
  assert.deepEqual([[...answers], queue.getState().tasks[0].draft], [[['a', 'first']], { text: 'second' }]);
});

test('an answer is repeated through an outage', async (context) => {
  const { queue, answers, advanceTime } = await startQueue(context, [new RequestError(503, 'Unavailable')]);
  queue.submitAnswer({ text: 'first' });
  await advanceTime(UNDO_WINDOW_MS);
  assert.equal(answers.size, 0);
  await advanceTime(POLL_INTERVAL_MS);
  assert.deepEqual([...answers], [['a', 'first']]);
});

test('a refused answer returns with its text and error, and a withdrawn one is reported', async (context) => {
  const { queue, advanceTime } = await startQueue(context, [
    new RequestError(400, 'Invalid'),
    new RequestError(404, 'Gone'),
  ]);
  queue.submitAnswer({ text: 'first' });
  queue.submitAnswer({ text: 'second' });
  await advanceTime(UNDO_WINDOW_MS);
  const { tasks, wasAnswerDiscarded, answeredCount } = queue.getState();
  const { draft, error } = tasks.find(({ id }) => id === 'a');
  assert.deepEqual([draft, error, wasAnswerDiscarded, answeredCount], [{ text: 'first' }, 'Invalid', true, 0]);
});
