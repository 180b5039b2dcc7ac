import { applyFieldChanges, cardEndpoints, commonErrors, memoEndpoints, syncEndpoints } from '@deckle/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { createCardActions } from '../../src/store/cardActions';
import { selectCard, selectCards, selectUnsentCount } from '../../src/store/selectors';
import { launchDataLayer, launchSignedIn, setOnline } from '../support/device';

const { createCard, updateCard, deleteCard, restoreCard } = cardEndpoints;
const { createMemo, updateMemo, deleteMemo } = memoEndpoints;
const ENDPOINTS = {
  createCard,
  updateCard,
  deleteCard,
  restoreCard,
  createMemo,
  updateMemo,
  deleteMemo,
  ...syncEndpoints,
};

const USER_ACTIONS = ['create', 'edit', 'clear', 'toggleDeletion', 'addMemo', 'updateMemo', 'deleteMemo'];
const DISRUPTIONS = ['toggleConnection', 'loseResponse', 'failRequest', 'expireAccessToken', 'restart', 'sync'];

const stepArbitrary = fc.record({
  name: fc.constantFrom(...USER_ACTIONS, ...DISRUPTIONS),
  cardIndex: fc.nat(2),
  fieldKey: fc.constantFrom('title', 'department'),
  endpointName: fc.constantFrom(...Object.keys(ENDPOINTS)),
});

function summarizeCards(cards) {
  return Object.fromEntries(
    cards.map(({ id, fields, memos }) => [id, { fields, memos: memos.map(({ text }) => text) }]),
  );
}

/** Performs one user action on the device and on `models`, the cards as a reliable local database would hold them. */
async function performUserAction(store, models, { name, cardIndex, fieldKey }, text) {
  const actions = createCardActions(store);
  const model = models[cardIndex % models.length];
  if (name === 'create' || !model) {
    const fields = { fullName: text };
    return models.push({ id: await actions.createCard({ fields }), fields, memos: [] });
  }
  if (model.undo) return (model.undo = await model.undo());
  if (name === 'toggleDeletion') return (model.undo = await actions.deleteCards([model.id]));
  if (name === 'edit' || name === 'clear') {
    const fields = { [fieldKey]: name === 'edit' ? text : null };
    model.fields = applyFieldChanges(model.fields, fields);
    return actions.editCard(model.id, { fields });
  }
  const memoId = selectCard(store.getState(), model.id).memos[0]?.id;
  if (name === 'addMemo' || !memoId) {
    model.memos.unshift({ text });
    return actions.addMemo([model.id], text);
  }
  model.memos.splice(0, 1, ...(name === 'updateMemo' ? [{ text }] : []));
  return name === 'updateMemo' ? actions.updateMemo(model.id, memoId, text) : actions.deleteMemo(model.id, memoId);
}

async function runSteps(steps) {
  await AsyncStorage.clear();
  const { server, user, device: firstDevice } = await launchSignedIn();
  let device = firstDevice;
  let models = [];
  const getExpectedCards = () => summarizeCards(models.filter(({ undo }) => !undo));

  for (const [index, step] of steps.entries()) {
    if (USER_ACTIONS.includes(step.name)) await performUserAction(device.store, models, step, `Text ${index}`);
    if (step.name === 'toggleConnection') setOnline(server, !server.isReachable);
    if (step.name === 'loseResponse') server.failNext(ENDPOINTS[step.endpointName], 'lostResponse');
    if (step.name === 'failRequest') server.failNext(ENDPOINTS[step.endpointName], commonErrors.unavailable);
    if (step.name === 'expireAccessToken') server.accessTokens.clear();
    if (step.name === 'sync') await device.syncNow();
    if (step.name === 'restart') {
      await device.stop();
      device = await launchDataLayer();
      // Undo is not offered after a restart.
      models = models.filter(({ undo }) => !undo);
    }
    expect(summarizeCards(selectCards(device.getState()))).toEqual(getExpectedCards());
  }

  setOnline(server, true);
  for (let attempt = 0; attempt <= steps.length; attempt++) await device.syncNow();
  await device.stop();
  const serverCards = server.database.listCards(user).filter(({ deletedAt }) => !deletedAt);
  expect(selectUnsentCount(device.getState())).toBe(0);
  expect(summarizeCards(selectCards(device.getState()))).toEqual(getExpectedCards());
  expect(summarizeCards(serverCards.map((card) => ({ ...card, memos: server.database.listMemos(card.id) })))).toEqual(
    getExpectedCards(),
  );
}

test('the device always shows every change, and the server ends with each applied once and in order', () =>
  fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { minLength: 5, maxLength: 40, size: 'max' }), runSteps), {
    seed: 6,
    numRuns: 100,
  }));
