import { syncEndpoints } from '@deckle/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { loadImageUri } from '../../src/store/mediaCache';
import { selectBooks, selectCard, selectCardCounts, selectCards } from '../../src/store/selectors';
import { getPollingIntervalMs } from '../../src/store/sync';
import { launchDataLayer, launchSignedIn, listDeviceFiles, setOnline } from '../support/device';

test('the first sync pages through every card, and a later change rewrites one row of cards', async () => {
  const { server, user, device } = await launchSignedIn();
  const cards = Array.from({ length: 600 }, (_, index) =>
    server.database.addCard(user, { fullName: `Person ${index}` }),
  );
  await device.syncNow();
  await device.store.flush();
  expect(selectCards(device.getState()).map(({ id }) => id)).toEqual(cards.map(({ id }) => id).reverse());

  const multiSet = jest.mocked(AsyncStorage.multiSet).mockClear();
  const unchangedState = device.getState();
  await device.syncNow();
  expect(device.getState()).toBe(unchangedState);

  server.database.updateCard(cards[7], { fields: { fullName: 'Ada Byron' } });
  await device.syncNow();
  await device.store.flush();
  const writtenKeys = multiSet.mock.calls.flatMap(([rows]) => rows.map(([key]) => key));
  expect(writtenKeys).toEqual([expect.stringContaining('cards/'), expect.stringContaining('sync/')]);
});

test('cards, memos and thumbnails are available after a restart with no connection', async () => {
  const { server, user, device } = await launchSignedIn();
  const thumbnailPath = server.database.addMedia(Uint8Array.of(1, 2, 3));
  server.database.addMemo(
    user,
    server.database.addCard(user, { fullName: 'Ada Byron' }, { thumbnailPath }),
    'Met at the expo',
  );
  await device.syncNow();
  await waitFor(() => expect(listDeviceFiles()).toHaveLength(1));
  await device.stop();
  setOnline(server, false);

  const restarted = await launchDataLayer();
  expect(selectCards(restarted.getState())).toMatchObject([
    { fields: { fullName: 'Ada Byron' }, memos: [{ text: 'Met at the expo' }] },
  ]);
  expect([await loadImageUri(thumbnailPath, new AbortController().signal)]).toEqual(listDeviceFiles());
});

test('a card that moves between books stays in the cache once', async () => {
  const { server, user, device } = await launchSignedIn();
  const book = server.database.addBook(user, 'Sales');
  const card = server.database.addCard(user, { fullName: 'Ada Byron' });
  for (const bookId of [null, book.id, null]) {
    server.database.updateCard(card, { bookId });
    await device.syncNow();
    expect(selectCardCounts(device.getState())).toEqual({ [bookId ?? 'personal']: 1 });
  }
});

test('a lost book is dropped with its cards and images, and comes back whole', async () => {
  const { server, user, device } = await launchSignedIn();
  const admin = server.database.addUser();
  const book = server.database.addBook(admin, 'Sales', [user]);
  const [ownPath, sharedPath] = [1, 2].map((byte) => server.database.addMedia(Uint8Array.of(byte)));
  const ownCard = server.database.addCard(user, { fullName: 'Ada Byron' }, { thumbnailPath: ownPath });
  server.database.addCard(admin, { fullName: 'Grace Hopper' }, { bookId: book.id, thumbnailPath: sharedPath });
  await device.syncNow();
  await waitFor(() => expect(listDeviceFiles()).toHaveLength(2));

  book.memberIds = [admin.id];
  await device.syncNow();
  expect(selectBooks(device.getState())).toEqual([]);
  expect(selectCards(device.getState())).toMatchObject([{ id: ownCard.id }]);
  await waitFor(() => expect(listDeviceFiles()).toEqual([expect.stringContaining(ownPath)]));

  book.memberIds = [admin.id, user.id];
  await device.syncNow();
  expect(selectCards(device.getState())).toHaveLength(2);
});

test('fifty processing cards are polled through /sync alone until they are final', async () => {
  const { server, user, device } = await launchSignedIn();
  const cards = Array.from({ length: 50 }, () => server.database.addCard(user, {}, { status: 'processing' }));
  await device.syncNow();
  expect(getPollingIntervalMs(device.getState(), 0)).toBeLessThan(1000);
  expect(getPollingIntervalMs(device.getState(), 3_600_000)).toBe(25_000);

  server.requests.length = 0;
  for (const card of cards) server.database.updateCard(card, { status: 'ready', fields: { company: 'Kite Labs' } });
  await waitFor(() => expect(selectCard(device.getState(), cards[49].id)?.status).toBe('ready'));
  expect(server.requests.map(({ endpoint }) => endpoint)).toEqual([syncEndpoints.syncCards]);
  expect(getPollingIntervalMs(device.getState(), 0)).toBe(25_000);
});
