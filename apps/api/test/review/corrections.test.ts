import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SARAH } from '../crops/digitizedCard';
import { getField, startScenario, startSoleOperatorScenario } from './scenario';

const {
  server,
  member,
  operators: [operator],
  addCard,
  getCard,
  drainQueue,
} = await startSoleOperatorScenario();

async function reviewCard(values, options, answers) {
  const cardId = await addCard(values, options);
  const tasks = await drainQueue(answers);
  return { ...(await getCard(cardId)), taskCount: tasks.length };
}

test('"unreadable" leaves the OCR text unverified', async () => {
  const answer = { isUnreadable: true };
  const card = await reviewCard(SARAH, { reviewFields: ['fullName'] }, { Sarah: answer, Miller: answer });
  assert.deepEqual(getField(card, 'fullName'), { value: 'Sarah Miller', source: 'ocr', verification: 'unverified' });
  assert.deepEqual([card.status, card.taskCount], ['ready', 1]);
});

test('"not a field" moves the value to the unassigned text', async () => {
  const card = await reviewCard(SARAH, {}, { Director: { isFalsePositive: true } });
  assert.deepEqual([getField(card, 'title'), card.unassignedText], [{ value: undefined }, ['Director']]);
});

test('"wrong field" exchanges two fields', async () => {
  const answers = {
    Director: { text: 'Director', fieldKey: 'title' },
    Research: { text: 'Research', fieldKey: 'department' },
  };
  const card = await reviewCard({ ...SARAH, title: 'Research', department: 'Director' }, {}, answers);
  assert.deepEqual([card.fields, card.unassignedText], [SARAH, []]);
  assert.equal(getField(card, 'title').verification, 'verified');
});

test('"wrong field" does not replace a verified value', async () => {
  const card = await reviewCard(
    SARAH,
    { reviewFields: ['title'] },
    { Director: { text: 'Director', fieldKey: 'company' } },
  );
  assert.deepEqual(
    [card.fields.company, card.fields.title, card.unassignedText],
    ['Kite Labs', undefined, ['Director']],
  );
});

test('"wrong field" on a fragment cancels its siblings and moves the whole text, unverified', async () => {
  const answers = { Kite: { text: 'Kite', fieldKey: 'company' }, Labs: { text: 'Labs', fieldKey: 'company' } };
  const card = await reviewCard({ fullName: 'Kite Labs' }, {}, answers);
  assert.deepEqual([card.fields, card.taskCount], [{ company: 'Kite Labs' }, 1]);
  assert.equal(getField(card, 'company').verification, 'unverified');
});

test('a company stays if its fragment is taken for the name that the card already has', async () => {
  const values = { ...SARAH, company: 'Miller Design' };
  const card = await reviewCard(
    values,
    { reviewFields: ['company'] },
    { Miller: { text: 'Miller', fieldKey: 'fullName' } },
  );
  assert.deepEqual([card.fields, card.unassignedText], [values, []]);
  assert.equal(getField(card, 'company').verification, 'unverified');
});

test('unassigned text that the operators confirm fills the missing field', async () => {
  const options = {
    reviewFields: ['fullName'],
    unassigned: [
      ['Think Big', 'fullName'],
      ['Ada Byron', 'fullName'],
    ],
  };
  const card = await reviewCard({ title: 'Director' }, options, { Think: { isFalsePositive: true } });
  assert.deepEqual(getField(card, 'fullName'), { value: 'Ada Byron', source: 'operator', verification: 'verified' });
  assert.deepEqual([card.status, card.unassignedText], ['ready', ['Think Big']]);
  assert.equal(card.fieldStates.fullName.region.imagePath, card.images.frontRectifiedPath);
});

test('a waiting correction is applied when the owner removes the last open task, but not to a field they cleared', async () => {
  const cardId = await addCard(SARAH, { reviewFields: ['title', 'department'] });
  const task = await operator.leaseTask();
  const otherKey = task.fieldKey === 'title' ? 'department' : 'title';
  await operator.sendAnswer(task, { text: SARAH[task.fieldKey], fieldKey: otherKey }).expect(204);
  await member.api
    .patch(`/cards/${cardId}`)
    .send({ fields: { [otherKey]: null } })
    .expect(200);
  await server.runJobs();
  const card = await getCard(cardId);
  assert.deepEqual(
    [card.status, card.fields[otherKey], card.unassignedText],
    ['ready', undefined, [SARAH[task.fieldKey]]],
  );
});

test('an operator who reports a whole name under another label gets no more of that card', async () => {
  const scenario = await startScenario(1);
  await scenario.addCard({ company: 'Ada Byron', address: '12 Main Street' });
  await scenario.operators[0].answerNextTask({ text: 'Ada Byron', fieldKey: 'fullName' });
  assert.equal(await scenario.operators[0].leaseTask(), undefined);
});
