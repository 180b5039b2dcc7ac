import { cardEndpoints, cardErrors, commonErrors, memoEndpoints } from '@deckle/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeRetried } from '../../src/store/actions';
import { createCardActions } from '../../src/store/cardActions';
import { selectCard, selectCards, selectRejectedEntries, selectUnsentCount } from '../../src/store/selectors';
import { launchDataLayer, launchSignedIn, setOnline } from '../support/device';

async function launchWithCard() {
  const { server, user, device } = await launchSignedIn();
  const card = server.database.addCard(user, { fullName: 'Ada Byron', title: 'Analyst' });
  await device.syncNow();
  return { server, user, device, card, actions: createCardActions(device.store) };
}

test('offline changes show as pending, survive a restart and merge with edits from another device', async () => {
  const { server, device, card, actions } = await launchWithCard();
  setOnline(server, false);
  await actions.editCard(card.id, { fields: { title: 'Director' } });
  await actions.addMemo([card.id], 'Met at the expo');
  server.database.updateCard(card, { fields: { ...card.fields, company: 'Kite Labs' } });
  await device.stop();

  const restarted = await launchDataLayer();
  expect(selectCard(restarted.getState(), card.id)).toMatchObject({
    fields: { title: 'Director' },
    isPending: true,
    pendingFieldKeys: ['title'],
    memos: [{ text: 'Met at the expo', isPending: true }],
  });

  setOnline(server, true);
  await restarted.syncNow();
  const expectedFields = { fullName: 'Ada Byron', title: 'Director', company: 'Kite Labs' };
  expect(card.fields).toEqual(expectedFields);
  expect(selectCard(restarted.getState(), card.id)).toMatchObject({
    fields: expectedFields,
    memos: [{ text: 'Met at the expo' }],
  });
  expect(selectCard(restarted.getState(), card.id)).not.toHaveProperty('isPending');
});

test("an edit whose response was lost does not overwrite another device's later edit", async () => {
  const { server, device, card, actions } = await launchWithCard();
  server.isReachable = false;
  await actions.editCard(card.id, { fields: { title: 'Director' } });
  await device.syncNow();
  server.isReachable = true;
  server.failNext(cardEndpoints.updateCard, 'lostResponse');
  await device.syncNow();
  server.database.updateCard(card, { fields: { ...card.fields, title: 'President' } });

  await device.syncNow();
  expect(server.getRequests(cardEndpoints.updateCard)).toHaveLength(2);
  expect(selectCard(device.getState(), card.id)?.fields.title).toBe('President');
});

test('a rejected edit is kept with its reason, blocks nothing, and can be retried', async () => {
  const { server, device, card, actions } = await launchWithCard();
  server.database.updateCard(card, { deletedAt: new Date().toISOString() });
  await actions.editCard(card.id, { fields: { title: 'Director' } });
  await actions.createCard({ fields: { company: 'Kite Labs' } });
  await device.syncNow();

  const [entry] = selectRejectedEntries(device.getState());
  expect(entry).toMatchObject({
    cardLabel: 'Ada Byron',
    errorMessage: cardErrors.card_not_found.en,
    change: { fields: { title: 'Director' } },
  });
  expect(server.database.cards.size).toBe(2);

  server.database.updateCard(card, { deletedAt: null });
  device.store.dispatch(changeRetried(entry.id));
  await device.syncNow();
  expect(card.fields.title).toBe('Director');
  expect(selectUnsentCount(device.getState())).toBe(0);
});

test('a change that keeps causing a server error is shown as rejected', async () => {
  const { server, device, card, actions } = await launchWithCard();
  server.failNext(memoEndpoints.createMemo, ...Array(5).fill(commonErrors.internal_error));
  await actions.addMemo([card.id], 'Met at the expo');
  await actions.editCard(card.id, { fields: { title: 'Director' } });
  for (let attempt = 0; attempt < 5; attempt++) await device.syncNow();
  expect(selectRejectedEntries(device.getState())).toMatchObject([{ change: { text: 'Met at the expo' } }]);
  expect(card.fields.title).toBe('Director');
});

test('undo shows the card with its memos at once, even offline after the deletion was sent', async () => {
  const { server, device, card, actions } = await launchWithCard();
  await actions.addMemo([card.id], 'Met at the expo');
  await device.syncNow();
  const undo = await actions.deleteCards([card.id]);
  await device.syncNow();
  expect(card.deletedAt).not.toBeNull();
  expect(selectCards(device.getState())).toEqual([]);

  setOnline(server, false);
  await undo();
  expect(selectCards(device.getState())).toMatchObject([{ id: card.id, memos: [{ text: 'Met at the expo' }] }]);
  setOnline(server, true);
  await device.syncNow();
  expect(card.deletedAt).toBeNull();
});

test('a card for a book that the user has lost is saved to the personal book', async () => {
  const { server, user, device, actions } = await launchWithCard();
  const book = server.database.addBook(server.database.addUser(), 'Sales');
  const cardId = await actions.createCard({ fields: { company: 'Kite Labs' }, bookId: book.id });
  await device.syncNow();
  expect(server.database.cards.get(cardId)).toMatchObject({ bookId: null, ownerId: user.id });
});

test('a change that cannot be written to the device is reported to the caller', async () => {
  const { server, device, card, actions } = await launchWithCard();
  setOnline(server, false);
  await device.store.flush();
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await expect(actions.addMemo([card.id], 'Met at the expo')).rejects.toThrow('SQLITE_FULL');

  await actions.addMemo([card.id], 'Met at the expo');
  setOnline(server, true);
  await device.syncNow();
  expect(server.database.memos.size).toBe(1);
});
