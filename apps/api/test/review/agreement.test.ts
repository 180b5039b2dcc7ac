import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '../../src/lib/time';
import { SECOND_ANSWER_TIMEOUT_MS } from '../../src/services/review/agreement';
import { SARAH } from '../crops/digitizedCard';
import { getField, startScenario, startSoleOperatorScenario } from './scenario';

const MISREAD_CARD = { company: 'Klte Labs' };
const UNVERIFIED_ANSWER = { value: 'Kite Labs', source: 'operator', verification: 'unverified', ocrText: 'Klte Labs' };

test('an answer is verified by the OCR text or by another operator', async (context) => {
  const { operators, addCard, getCard } = await startScenario(4);
  const cases = [
    [[' Ｋｌｔｅ　 Labs'], { value: 'Klte Labs', source: 'operator', verification: 'verified' }],
    [['Kite Labs', 'Kite Labs'], { value: 'Kite Labs', source: 'operator', verification: 'verified' }],
    [['Kite Lbas', 'Klte Labs'], { value: 'Klte Labs', source: 'operator', verification: 'verified' }],
    [['Kite Lbas', 'Kite Labs', 'Kite Labs'], { value: 'Kite Labs', source: 'operator', verification: 'verified' }],
    [['Kite Labs', 'Kite Lbas', 'Kit Labs'], UNVERIFIED_ANSWER],
  ];
  for (const [texts, expected] of cases) {
    await context.test(texts.join(', '), async () => {
      const cardId = await addCard(MISREAD_CARD);
      for (const [index, text] of texts.entries()) {
        assert.equal((await getCard(cardId)).status, 'review');
        await operators[index].answerNextTask({ text });
      }
      assert.deepEqual(getField(await getCard(cardId), 'company'), expected);
    });
  }
});

test('a repeated answer counts once, and the first answer stands if no second comes in time', async () => {
  const {
    server,
    operators: [operator],
    addCard,
    getCard,
  } = await startScenario(2);
  const cardId = await addCard(MISREAD_CARD);
  const task = await operator.leaseTask();
  await Promise.all([1, 2, 3].map(() => operator.sendAnswer(task, { text: 'Kite Labs' }).expect(204)));
  assert.equal(await operator.leaseTask(), undefined);
  assert.equal((await getCard(cardId)).status, 'review');

  server.advanceClock(SECOND_ANSWER_TIMEOUT_MS);
  await server.runJobs();
  assert.deepEqual(getField(await getCard(cardId), 'company'), UNVERIFIED_ANSWER);
  await operator.renewSession();
  await operator.sendAnswer(task, { text: 'Kite Labs' }).expect(204);
});

test('the first answer stands as soon as every other operator belongs to another partition', async () => {
  const { addCard, getCard, drainQueue } = await startScenario(3);
  const cardId = await addCard({ email: 'sarab.mlller@kitelabs.corn' });
  await drainQueue({
    'sarab.': { text: 'sarah' },
    'mlller@': { text: 'miller@' },
    'kitelabs.corn': { text: 'kitelabs. com' },
  });
  assert.deepEqual(getField(await getCard(cardId), 'email'), {
    ...UNVERIFIED_ANSWER,
    value: SARAH.email,
    ocrText: 'sarab.mlller@kitelabs.corn',
  });
});

test('the deadline ends a review and leaves the open fields to the owner', async () => {
  const {
    server,
    operators: [operator],
    addCard,
    getCard,
    listCropPaths,
  } = await startScenario(3);
  const cardId = await addCard({ fullName: 'Sarah Miller' });
  const namelessCardId = await addCard({ title: 'Director' });
  await operator.answerNextTask();
  server.advanceClock(22 * HOUR_MS);
  await server.runJobs();
  assert.equal((await getCard(cardId)).status, 'review');

  server.advanceClock(HOUR_MS);
  assert.deepEqual(await listCropPaths(), []);
  assert.deepEqual(getField(await getCard(cardId), 'fullName'), {
    value: 'Sarah Miller',
    source: 'ocr',
    verification: 'unverified',
  });
  assert.deepEqual([(await getCard(cardId)).status, (await getCard(namelessCardId)).status], ['ready', 'failed']);
});

test('an invalid answer is refused with its cause, and the task stays leased', async () => {
  const {
    operators: [operator],
    addCard,
    getCard,
    drainQueue,
  } = await startSoleOperatorScenario();
  const cardId = await addCard(SARAH, { reviewFields: ['phone'] });
  const task = await operator.leaseTask();
  assert.match((await operator.sendAnswer(task, { text: 'O3' }).expect(400)).body.fieldErrors.text, /digits/);
  assert.match(
    (await operator.sendAnswer(task, { text: ' ' }).set('Accept-Language', 'ja').expect(400)).body.message,
    /入力/,
  );
  for (const body of [
    {},
    { text: '03', isUnreadable: true },
    { text: '03', fieldKey: 'age' },
    { text: '1'.repeat(501) },
  ])
    await operator.sendAnswer(task, body).expect(400);

  await drainQueue({ '03-5550-': { text: '０３ー５５５０' } });
  assert.deepEqual(getField(await getCard(cardId), 'phone'), {
    value: SARAH.phone,
    source: 'operator',
    verification: 'verified',
  });
});

test('answers that join to the OCR text are verified, wherever the mark at a cut was typed', async () => {
  const { addCard, getCard, drainQueue } = await startSoleOperatorScenario();
  const cardId = await addCard(SARAH, { reviewFields: ['email'] });
  await drainQueue({ 'sarah.': { text: 'sarah' }, 'miller@': { text: '.miller' } });
  assert.deepEqual(getField(await getCard(cardId), 'email'), {
    value: SARAH.email,
    source: 'operator',
    verification: 'verified',
  });
});

test('fragments that join to an invalid value leave the OCR text unverified', async () => {
  const { addCard, getCard, drainQueue } = await startSoleOperatorScenario();
  const cardId = await addCard(SARAH, { reviewFields: ['email'] });
  await drainQueue({ 'kitelabs.com': { text: 'kitelabs' } });
  assert.deepEqual(getField(await getCard(cardId), 'email'), {
    value: SARAH.email,
    source: 'ocr',
    verification: 'unverified',
  });
});

test('a corrected name finds its duplicate when the review ends', async () => {
  const { addCard, getCard, drainQueue } = await startSoleOperatorScenario();
  const originalId = await addCard({ fullName: 'Sarah Miller' }, { reviewFields: [] });
  const cardId = await addCard({ fullName: 'Sarah Mlller' });
  assert.equal((await getCard(cardId)).duplicateOfId, null);
  await drainQueue({ Mlller: { text: 'Miller' } });
  assert.equal((await getCard(cardId)).duplicateOfId, originalId);
});
