import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../src/lib/time';
import { SARAH } from '../crops/digitizedCard';
import { createStaff } from '../support/clients';
import { startScenario, startSoleOperatorScenario } from './scenario';

async function getStatistics(server) {
  const supervisor = await createStaff(server, { role: 'supervisor' });
  return (await supervisor.api.get('/ops/statistics').expect(200)).body;
}

test('known-answer crops pass for tasks, change no card and measure the operator', async () => {
  const {
    server,
    operators: [operator],
    addCard,
    getCard,
    listCropPaths,
  } = await startSoleOperatorScenario({ knownAnswerShare: 1 });
  assert.equal(await operator.leaseTask(), undefined);
  const card = await getCard(await addCard(SARAH, { reviewFields: ['company'] }));
  for (const body of [undefined, undefined, { text: 'Wrong' }, { isUnreadable: true }]) {
    const task = await operator.leaseTask();
    assert.deepEqual([task.fieldKey, task.stored.cardId], ['company', null]);
    await operator.api.get('/ops/tasks/next').expect(200, { id: task.id, fieldKey: 'company', cropUrl: task.cropUrl });
    await operator.fetchCrop(task).expect(200).expect('Content-Type', 'image/png');
    await operator.sendAnswer(task, body).expect(204);
    await operator.sendAnswer(task, body).expect(204);
  }
  await operator.leaseTask();
  const {
    operators: [{ answerCount, knownAnswerCount, correctAnswerCount }],
    queues,
  } = await getStatistics(server);
  assert.deepEqual([answerCount, knownAnswerCount, correctAnswerCount, queues[0].openTaskCount], [4, 4, 2, 1]);
  assert.deepEqual(await getCard(card.id), card);

  server.advanceClock(2 * HOUR_MS);
  assert.equal((await listCropPaths()).length, 1);
});

test('statistics report the queue and the throughput, and no card data', async () => {
  const { server, member, operators, addCard } = await startScenario(3);
  const cardId = await addCard(SARAH);
  await operators[0].answerNextTask();
  server.advanceClock(21 * HOUR_MS);
  await addCard({ company: '株式会社青葉' }, { language: 'ja' });

  const statistics = await getStatistics(server);
  assert.deepEqual(
    statistics.queues.map(({ openTaskCount }) => openTaskCount),
    [9, 1, 0, 0],
  );
  assert.deepEqual([Math.floor(statistics.oldestTaskAgeMinutes / 60), statistics.nearDeadlineCardCount], [21, 1]);
  assert.deepEqual(
    statistics.throughput
      .slice(0, 4)
      .map(({ answerCount }) => answerCount)
      .filter(Boolean),
    [1],
  );
  assert.doesNotMatch(JSON.stringify(statistics), new RegExp(`${cardId}|${member.id}|sarah|kite|青葉`, 'i'));
});

test("disabling an operator ends their session, frees their task and is audited with the operators' actions", async () => {
  const {
    server,
    operators: [first, second],
    addCard,
  } = await startScenario(2);
  const supervisor = await createStaff(server, { role: 'supervisor' });
  const cardId = await addCard({ company: 'Kite Labs' });
  const task = await first.leaseTask();
  await supervisor.api.patch(`/ops/operators/${supervisor.id}`).send({ isEnabled: false }).expect(404);
  await supervisor.api.patch(`/ops/operators/${first.id}`).send({ isEnabled: false }).expect(204);
  await first.fetchCrop(task).expect(401);
  assert.equal((await second.answerNextTask()).id, task.id);

  const events = await server.context.db.selectFrom('auditEvents').selectAll().orderBy('id').execute();
  assert.deepEqual(
    events.slice(-4).map(({ action, actorId, subjectId }) => [action, actorId, subjectId]),
    [
      ['task.leased', first.id, cardId],
      ['staff.disabled', supervisor.id, first.id],
      ['task.leased', second.id, cardId],
      ['task.answered', second.id, cardId],
    ],
  );
});
