import { cardEndpoints, cardErrors, commonErrors } from '@deckle/shared';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { AppState, Image, Linking } from 'react-native';
import { expectText, pressControl } from '../screens/steps';
import { startServer, storeSession } from '../support/device';
import { camera } from '../support/native/camera';
import { createPhotoFile, describePhoto } from '../support/native/imageManipulator';
import { renderApp } from '../support/renderApp';
import { HttpError } from '../support/server';

async function pressControls(...labels) {
  for (const label of labels) {
    await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
    await act(async () => fireEvent.press(screen.getByLabelText(label)));
  }
}

async function openScan(seedDatabase?) {
  const server = startServer();
  const user = server.database.addUser();
  seedDatabase?.(server.database, user);
  await storeSession(server, user);
  await renderApp('scan');
  return server;
}

/** Waits until the server has `cardCount` cards with all their photos, and describes them, oldest first. */
async function waitForUploads({ database }, cardCount) {
  const listCards = () => [...database.cards.values()].filter(({ missingSides }) => missingSides.length === 0);
  await waitFor(() => expect(listCards()).toHaveLength(cardCount));
  const getLabel = (path) => path && describePhoto(database.media.get(path)).label;
  return listCards().map((card) => ({
    front: getLabel(card.frontImagePath),
    back: getLabel(card.backImagePath),
    bookName: database.books.get(card.bookId)?.name,
    memos: database.listMemos(card.id).map(({ text }) => text),
  }));
}

test('retake, back side and confirm put one card in the list as digitising', async () => {
  const server = await openScan();
  await pressControls('Take photo', 'Retake', 'Take photo', 'Add back', 'Take photo', 'Confirm');
  expect(await screen.findByText('Digitising…')).toBeOnTheScreen();
  expect(await waitForUploads(server, 1)).toMatchObject([{ front: 'picture 2', back: 'picture 3' }]);

  const [card] = server.database.cards.values();
  server.database.updateCard(card, { status: 'ready', fields: { fullName: 'Sarah Miller' } });
  expect(await screen.findByText('Sarah Miller')).toBeOnTheScreen();
});

test('a batch goes to the chosen book, and its memo reaches the cards scanned before and after it was typed', async () => {
  const server = await openScan((database, user) => database.addBook(user, 'Sales'));
  await pressControls('Save to: Personal');
  fireEvent.press(await screen.findByText('Sales'));
  await pressControls('Take photo', 'Scan next', 'Add memo');
  fireEvent.changeText(screen.getByLabelText('Memo'), 'Met at the expo');
  await pressControls('Save', 'Take photo', 'Scan next', 'Done (2)');
  const expectedCard = { bookName: 'Sales', memos: ['Met at the expo'] };
  expect(await waitForUploads(server, 2)).toMatchObject([expectedCard, expectedCard]);
});

test('the system camera and several library photos each become a card', async () => {
  const server = await openScan();
  jest.mocked(launchCameraAsync).mockResolvedValueOnce({ canceled: false, assets: [createPhotoFile('system')] });
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ canceled: false, assets: [createPhotoFile('first'), createPhotoFile('second')] });
  await pressControls('Use the camera app', 'Scan next', 'Choose photos', 'Choose photos', 'Add 2 cards');
  expect(await waitForUploads(server, 3)).toMatchObject([{ front: 'system' }, { front: 'first' }, { front: 'second' }]);
});

test('each selected outline of a photo of several cards becomes a card', async () => {
  const server = await openScan();
  const createOutline = (top) => [
    [0.2, top],
    [0.8, top],
    [0.8, top + 0.2],
    [0.2, top + 0.2],
  ];
  server.route(cardEndpoints.findOutlines, () => ({ outlines: [0.1, 0.4, 0.7].map(createOutline) }));
  await pressControls('Several cards', 'Take photo', 'Card 2', 'Add 2 cards');
  await waitForUploads(server, 2);
  expect(server.getRequests(cardEndpoints.uploadImage).map(({ body }) => body.outline.split(',').length)).toEqual([
    8, 8,
  ]);
});

test('a denied camera is explained, with settings and manual entry, and starts once it is allowed', async () => {
  camera.isGranted = false;
  await openScan();
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByLabelText('Enter manually')).toBeEnabled();
  await pressControls('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  camera.isGranted = true;
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')),
  );
  await pressControls('Take photo');
  expect(await screen.findByLabelText('Photo of the front')).toBeOnTheScreen();
});

test.each([
  [/^Slow down/, new HttpError(commonErrors.rate_limited, { 'Retry-After': '60' })],
  ['Photo too large', cardErrors.too_many_pixels],
])('the list says %s while the upload stays queued', async (expectedText, fault) => {
  const server = await openScan();
  server.failNext(cardEndpoints.uploadImage, ...Array(10).fill(fault));
  await pressControls('Take photo', 'Confirm');
  expect((await screen.findAllByText(expectedText))[0]).toBeOnTheScreen();
});

test('the card of a refused photo gives the reason and can be discarded', async () => {
  // The ImageLoader mock of jest-expo takes a callback, but React Native expects a promise.
  jest.spyOn(Image, 'getSize').mockImplementation((_uri, onSuccess) => onSuccess(1600, 1000));
  const server = await openScan();
  server.failNext(cardEndpoints.uploadImage, cardErrors.unsupported_image);
  await pressControls('Take photo', 'Confirm');
  await pressControl(/Not uploaded/);
  expect(await screen.findByLabelText('Card actions')).toBeOnTheScreen();
  expect(screen.queryByText(/The photo is safe/)).toBeNull();
  await expectText(/not a JPEG/);
  await pressControl('Discard');
  await expectText(/No cards yet/);
});
