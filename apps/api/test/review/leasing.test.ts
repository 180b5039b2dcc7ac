import { MAX_LEASES_PER_OPERATOR } from '@deckle/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LEASE_DURATION_MS } from '../../src/services/review/leasing';
import { ACTIVITY_WINDOW_MS, AVAILABILITY_WINDOW_MS } from '../../src/services/review/operatorPool';
import { storeRecognition } from '../../src/services/cards/digitization';
import { createDigitizedCard, SARAH } from '../crops/digitizedCard';
import { createClient } from '../support/clients';
import { createOperator, getField, startScenario, startSoleOperatorScenario } from './scenario';

function listSeenPartitions(tasks, operator) {
  return [...new Set(tasks.filter(({ operatorId }) => operatorId === operator.id).map((task) => task.partitionNumber))];
}

for (const allowsSoleOperator of [false, true]) {
  test(`three active operators get a partition each (allowsSoleOperator: ${allowsSoleOperator})`, async () => {
    const { operators, addCard, getCard, drainQueue, listTasks, listCropPaths } = await startScenario(3, {
      allowsSoleOperator,
    });
    const cardId = await addCard(SARAH);
    assert.equal((await getCard(cardId)).status, 'review');
    assert.deepEqual(getField(await getCard(cardId), 'email'), {
      value: SARAH.email,
      source: 'ocr',
      verification: 'pending',
    });

    const tasks = await drainQueue();
    assert.deepEqual(operators.map((operator) => listSeenPartitions(tasks, operator)).sort(), [[1], [2], [3]]);
    const card = await getCard(cardId);
    assert.equal(card.status, 'ready');
    for (const [fieldKey, value] of Object.entries(SARAH))
      assert.deepEqual(getField(card, fieldKey), { value, source: 'operator', verification: 'verified' });
    assert.deepEqual([await listTasks(cardId), await listCropPaths()], [[], []]);
  });
}

test('the only active operator takes every task under the development policy, oldest card first', async () => {
  const { addCard, getCard, drainQueue } = await startSoleOperatorScenario();
  const cardIds = [await addCard(SARAH), await addCard(SARAH)];
  const tasks = await drainQueue();
  assert.deepEqual(
    tasks.map(({ cardId }) => cardId),
    cardIds.flatMap((cardId) => Array(10).fill(cardId)),
  );
  assert.equal((await getCard(cardIds[1])).status, 'ready');
});

test('a second crop of a card waits while an active operator has seen nothing of it', async () => {
  const {
    server,
    operators: [first],
    addCard,
  } = await startScenario(3);
  await addCard(SARAH);
  const firstTask = await first.answerNextTask();
  assert.equal(await first.leaseTask(), undefined);
  await first.api.get('/ops/queue').expect(200, { hasTasksForOthers: true });

  server.advanceClock(ACTIVITY_WINDOW_MS);
  assert.equal((await first.leaseTask()).stored.partitionNumber, firstTask.stored.partitionNumber);
});

test("the oldest card comes first, and an operator's further crops of it are mixed with other cards", async () => {
  const { server, operators, addCard, drainQueue } = await startScenario(3);
  const cardIds = [];
  while (cardIds.length < 8) cardIds.push(await addCard(SARAH));
  server.advanceClock(ACTIVITY_WINDOW_MS);
  operators.splice(1);
  const cardIndexes = (await drainQueue()).map(({ cardId }) => cardIds.indexOf(cardId));
  assert.deepEqual([cardIndexes[0], new Set(cardIndexes).size], [0, cardIds.length]);
  assert.notDeepEqual(cardIndexes, cardIndexes.toSorted());
});

test('a reload and concurrent requests return the same task, and preloading is limited', async () => {
  const {
    operators: [operator],
    addCard,
  } = await startSoleOperatorScenario();
  await operator.api.get('/ops/queue').expect(200, { hasTasksForOthers: false });
  await addCard(SARAH);
  const tasks = await Promise.all([1, 2, 3].map(() => operator.leaseTask()));
  assert.equal(new Set(tasks.map(({ id }) => id)).size, 1);

  const heldTasks = [];
  for (let task; (task = await operator.leaseTask(heldTasks));) heldTasks.push(task);
  assert.equal(new Set(heldTasks.map(({ id }) => id)).size, MAX_LEASES_PER_OPERATOR);
  assert.equal((await operator.leaseTask()).id, tasks[0].id);
});

test('a crop and its task belong to the lease holder until the lease expires', async () => {
  const {
    server,
    member,
    operators: [first, second],
    addCard,
  } = await startScenario(2);
  await addCard({ company: 'Kite Labs' });
  const task = await first.leaseTask();
  await first.fetchCrop(task).expect(200).expect('Content-Type', 'image/png').expect('Cache-Control', 'no-store');
  assert.equal(await second.leaseTask(), undefined);
  await second.fetchCrop(task).expect(404);
  await second.sendAnswer(task).expect(404);
  for (const api of [member.api, createClient(server)]) await api.get(new URL(task.cropUrl).pathname).expect(401);

  server.advanceClock(LEASE_DURATION_MS);
  await first.fetchCrop(task).expect(404);
  assert.equal((await second.leaseTask()).id, task.id);
  await first.sendAnswer(task).expect(404);
  await second.sendAnswer(task).expect(204);
  await second.fetchCrop(task).expect(404);
});

test('no response, header or image names the card, its owner, the upload time or the OCR text', async () => {
  const {
    server,
    member,
    operators: [operator],
    addCard,
    getCard,
  } = await startSoleOperatorScenario();
  const card = await getCard(await addCard(SARAH));
  const uploadTime = card.createdAt.toISOString();
  const secrets = [
    card.id,
    member.id,
    member.email,
    card.images.frontImagePath,
    uploadTime.slice(0, 10),
    String(+card.createdAt).slice(0, 9),
    'sarah',
    'miller',
    'kite',
  ];
  const headerNames = new Set();
  for (let task; (task = await operator.leaseTask());) {
    const responses = [
      await operator.api.get('/ops/tasks/next'),
      await operator.fetchCrop(task),
      await operator.sendAnswer(task),
    ];
    assert.deepEqual(responses[0].body, {
      id: task.id,
      fieldKey: task.fieldKey,
      cropUrl: `${server.url}/ops/tasks/${task.id}/crop`,
    });
    for (const { headers, text, body } of responses) {
      const content = `${JSON.stringify(headers)} ${text ?? body.toString('latin1')}`.toLowerCase();
      assert.deepEqual(
        secrets.filter((secret) => content.includes(secret)),
        [],
      );
      for (const name of Object.keys(headers)) headerNames.add(name);
    }
  }
  assert.ok(headerNames.has('content-type'));
  assert.deepEqual(
    ['last-modified', 'etag', 'content-disposition'].filter((name) => headerNames.has(name)),
    [],
  );
  assert.doesNotMatch(server.logLines.join(), /sarah|miller|kite/i);
});

test('tasks are created for as many partitions as there are available operators who read the card', async () => {
  const { server, addCard, getCard } = await startScenario(2);
  const japaneseReader = await createOperator(server, { languages: ['ja'] });
  const card = await getCard(await addCard(SARAH));
  assert.deepEqual(
    ['fullName', 'company', 'email'].map((fieldKey) => getField(card, fieldKey).verification),
    ['pending', 'unverified', 'unverified'],
  );
  assert.equal(await japaneseReader.leaseTask(), undefined);

  const japaneseCardId = await addCard(SARAH, { language: 'ja' });
  assert.equal(getField(await getCard(japaneseCardId), 'email').verification, 'pending');
  assert.equal((await japaneseReader.leaseTask()).stored.cardId, japaneseCardId);

  server.advanceClock(AVAILABILITY_WINDOW_MS);
  const unstaffedCard = await getCard(await addCard(SARAH));
  assert.deepEqual([unstaffedCard.status, getField(unstaffedCard, 'fullName').verification], ['ready', 'unverified']);
});

test('a second review of a card keeps each operator to their first partition', async () => {
  const { server, member, operators, addCard, getCard, drainQueue } = await startScenario(3);
  const cardId = await addCard(SARAH);
  const rejection = { isFalsePositive: true };
  const tasks = await drainQueue({ Sarah: rejection, Miller: rejection, 'Kite Labs': rejection });
  assert.equal((await getCard(cardId)).status, 'failed');

  await member.api.post(`/cards/${cardId}/retry`).expect(200);
  await storeRecognition(server.context, await getCard(cardId), createDigitizedCard(SARAH));
  operators.reverse();
  tasks.push(...(await drainQueue()));
  assert.equal((await getCard(cardId)).status, 'ready');
  for (const operator of operators) assert.equal(listSeenPartitions(tasks, operator).length, 1);
});

test('signing out returns the task to the queue', async () => {
  const {
    operators: [first, second],
    addCard,
  } = await startScenario(2);
  await addCard({ company: 'Kite Labs' });
  const task = await first.leaseTask();
  await first.api.post('/ops/auth/signout').expect(204);
  assert.equal((await second.leaseTask()).id, task.id);
});
