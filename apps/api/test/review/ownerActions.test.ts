import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_NOTICE_DELAY_MS, NOTICE_DELAY_MS } from '../../src/services/review/notices';
import { storeRecognition } from '../../src/services/cards/digitization';
import { createDigitizedCard, SARAH } from '../crops/digitizedCard';
import { createManualCard, scanCard, startScan } from '../support/cards';
import { createMember } from '../support/clients';
import { DEFAULT_LINES } from '../support/fakeOcrEngine';
import { getField, startSoleOperatorScenario } from './scenario';

const {
  server,
  operators: [operator],
  addCard,
  getCard,
  listTasks,
  listCropPaths,
  drainQueue,
} = await startSoleOperatorScenario();

const OWNER_ACTIONS = {
  'an edit': ({ api }, cardId) =>
    api
      .patch(`/cards/${cardId}`)
      .send({ fields: { fullName: 'Sara Müller' } })
      .expect(200),
  'a confirmation': ({ api }, cardId) =>
    api
      .patch(`/cards/${cardId}`)
      .send({ confirmedFields: ['fullName'] })
      .expect(200),
  'a deletion': ({ api }, cardId) => api.delete(`/cards/${cardId}`).expect(204),
  'a merge': async (owner, cardId) => {
    const target = await createManualCard(owner);
    await owner.api.post(`/cards/${cardId}/merge`).send({ targetId: target.id }).expect(200);
  },
  'turning review off': ({ api }) => api.patch('/account').send({ isOperatorReviewEnabled: false }).expect(200),
  'an account deletion': ({ api, password }) => api.delete('/account').send({ password }).expect(204),
};

for (const [name, performAction] of Object.entries(OWNER_ACTIONS)) {
  test(`${name} in mid-review beats a late answer and removes the crops`, async () => {
    const owner = await createMember(server);
    const cardId = await addCard(SARAH, { reviewFields: ['fullName'] }, owner);
    const task = await operator.leaseTask();
    await performAction(owner, cardId);
    const card = await getCard(cardId);
    assert.notEqual(card?.status, 'review');

    await operator.fetchCrop(task).expect(404);
    await operator.sendAnswer(task, { text: 'Late' }).expect(404);
    assert.deepEqual([await getCard(cardId), await listTasks(cardId), await listCropPaths()], [card, [], []]);
    assert.equal(await server.context.mediaStore.getObject(task.stored.cropPath), undefined);
  });
}

test("an edit cancels only its own field's tasks", async () => {
  const owner = await createMember(server);
  const cardId = await addCard(SARAH, { reviewFields: ['fullName', 'title'] }, owner);
  await OWNER_ACTIONS['an edit'](owner, cardId);
  assert.deepEqual(
    (await drainQueue()).map(({ fieldKey }) => fieldKey),
    ['title'],
  );
  assert.deepEqual(getField(await getCard(cardId), 'fullName'), {
    value: 'Sara Müller',
    source: 'user_edited',
    verification: 'verified',
  });
});

test('a doubtful scan goes to review, unless its owner turned review off', async () => {
  const owner = await createMember(server);
  server.engine.lines = DEFAULT_LINES.map((line) => ({
    ...(typeof line === 'string' ? { text: line } : line),
    confidence: 0.6,
  }));
  assert.equal((await scanCard(server, owner)).status, 'review');
  await OWNER_ACTIONS['turning review off'](owner);
  const card = await scanCard(server, owner);
  assert.deepEqual([card.status, await listCropPaths()], ['ready', []]);
  assert.ok(Object.values(card.fieldStates).some(({ verification }) => verification === 'unverified'));
});

test('a card that is deleted during OCR gets no tasks', async () => {
  const owner = await createMember(server);
  const queuedCard = await getCard((await startScan(owner)).id);
  await OWNER_ACTIONS['a deletion'](owner, queuedCard.id);
  await storeRecognition(server.context, queuedCard, createDigitizedCard(SARAH));
  assert.deepEqual([(await getCard(queuedCard.id)).status, await listTasks(queuedCard.id)], ['ready', []]);
});

test('the owner gets one notice per batch, with no card data, unless they turned it off', async () => {
  const scenario = await startSoleOperatorScenario();
  async function takeMails(elapsedMs) {
    scenario.server.advanceClock(elapsedMs);
    await scenario.server.runJobs();
    return scenario.server.mails.splice(0);
  }
  async function reviewCard() {
    await scenario.addCard(SARAH, { reviewFields: ['company'] });
    await scenario.drainQueue();
  }
  const setMailEnabled = (isReviewMailEnabled) =>
    scenario.member.api.patch('/account').send({ isReviewMailEnabled }).expect(200);

  await reviewCard();
  await reviewCard();
  const mails = await takeMails(NOTICE_DELAY_MS);
  assert.deepEqual(
    mails.map(({ to, subject }) => [to, subject]),
    [[scenario.member.email, 'Your 2 cards are ready']],
  );
  assert.doesNotMatch(JSON.stringify(mails), /sarah|miller|kite/i);

  await setMailEnabled(false);
  await reviewCard();
  assert.deepEqual(await takeMails(NOTICE_DELAY_MS), []);

  await setMailEnabled(true);
  await reviewCard();
  await scenario.addCard(SARAH);
  assert.deepEqual(await takeMails(NOTICE_DELAY_MS), []);
  assert.deepEqual(
    (await takeMails(MAX_NOTICE_DELAY_MS)).map(({ subject }) => subject),
    ['Your card is ready'],
  );
});
