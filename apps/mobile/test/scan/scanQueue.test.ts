import { cardEndpoints, cardErrors, commonErrors, createFileTooLargeError, MAX_IMAGE_BYTES } from '@deckle/shared';
import { File } from 'expo-file-system';
import { createCardActions } from '../../src/store/cardActions';
import { discardScan, queueScans, retryScan, scanImageStore } from '../../src/store/scanQueue';
import { selectCards, selectScans } from '../../src/store/selectors';
import { launchDataLayer, launchSignedIn, setOnline } from '../support/device';
import { createPhotoFile, describePhoto } from '../support/native/imageManipulator';
import { HttpError } from '../support/server';

const { createCard, uploadImage } = cardEndpoints;

const listUploads = (server) => [...server.database.media.values()].map(describePhoto);
const listLabels = (server) => listUploads(server).map(({ label }) => label);
const queuePhoto = async (device, label, options = {}) =>
  (await queueScans(device.store, [{ front: createPhotoFile(label) }], options))[0];
const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

test('a scan made offline is listed at once, survives a restart and is uploaded once with its memo', async () => {
  const { server, device } = await launchSignedIn();
  setOnline(server, false);
  const photos = { front: createPhotoFile('front'), back: createPhotoFile('back') };
  const [cardId] = await queueScans(device.store, [photos]);
  await createCardActions(device.store).addMemo([cardId], 'Met at the expo');
  await device.stop();
  for (const { uri } of Object.values(photos)) new File(uri).delete();

  const restarted = await launchDataLayer();
  expect(selectCards(restarted.getState())).toMatchObject([
    { id: cardId, status: 'processing', uploadState: 'queued' },
  ]);
  server.failNext(createCard, 'lostResponse');
  server.failNext(uploadImage, 'lostResponse');
  setOnline(server, true);
  await advanceTime(30_000);

  expect([...server.database.cards.keys()]).toEqual([cardId]);
  expect(listLabels(server)).toEqual(['front', 'back']);
  expect(server.database.listMemos(cardId)).toMatchObject([{ text: 'Met at the expo' }]);
  expect(await scanImageStore.listKeys()).toEqual([]);
});

test('a stack enters the queue whole and uploads in order', async () => {
  const { server, device } = await launchSignedIn();
  const queueLengths = [];
  device.store.subscribe(() => queueLengths.push(selectScans(device.getState()).length));
  const labels = ['first', 'second', 'third'];
  await queueScans(
    device.store,
    labels.map((label) => ({ front: createPhotoFile(label) })),
  );
  expect(queueLengths.find((length) => length > 0)).toBe(3);
  await advanceTime(1000);
  expect(listLabels(server)).toEqual(labels);
});

test('a stack with a photo that cannot be stored queues nothing, so that a second attempt adds no duplicate', async () => {
  const { device } = await launchSignedIn();
  const cards = ['first', 'second'].map((label) => ({ front: createPhotoFile(label) }));
  new File(cards[1].front.uri).delete();
  await expect(queueScans(device.store, cards)).rejects.toThrow();
  expect(selectCards(device.getState())).toEqual([]);
  expect(await scanImageStore.listKeys()).toEqual([]);
});

test('a photo stays on the device while uploads fail, and attempts become rarer', async () => {
  const { server, device } = await launchSignedIn();
  server.failNext(uploadImage, ...Array(100).fill(commonErrors.unavailable));
  await queuePhoto(device, 'front');
  await advanceTime(16_000);
  expect(server.getRequests(uploadImage)).toHaveLength(5);
  expect(await scanImageStore.listKeys()).toHaveLength(1);
});

test('a 429 pauses the whole queue for Retry-After, even when more scans are added', async () => {
  const { server, device } = await launchSignedIn();
  server.failNext(uploadImage, new HttpError(commonErrors.rate_limited, { 'Retry-After': '40' }));
  await queuePhoto(device, 'first');
  await advanceTime(1000);
  await queuePhoto(device, 'second');
  await advanceTime(38_000);
  expect(server.getRequests(uploadImage)).toHaveLength(1);
  expect(selectScans(device.getState())).toMatchObject([{ uploadState: 'rateLimited' }, { uploadState: 'queued' }]);

  await advanceTime(2000);
  expect(listLabels(server)).toEqual(['first', 'second']);
});

test('a 413 is shown as too large, lets later scans pass, and is retried with a smaller photo', async () => {
  const { server, device } = await launchSignedIn();
  server.failNext(uploadImage, createFileTooLargeError(MAX_IMAGE_BYTES));
  await queuePhoto(device, 'large');
  await queuePhoto(device, 'small');
  await advanceTime();
  expect(selectScans(device.getState())).toMatchObject([{ uploadState: 'tooLarge' }]);

  await advanceTime(5000);
  expect(listUploads(server)).toMatchObject([{ label: 'small' }, { label: 'large', width: 1920, height: 2560 }]);
  expect(await scanImageStore.listKeys()).toEqual([]);
});

test('a refused photo waits for the user, and discarding it removes its empty card', async () => {
  const { server, device } = await launchSignedIn();
  server.failNext(uploadImage, cardErrors.corrupt_image);
  await queuePhoto(device, 'front');
  await advanceTime(600_000);
  const [scan] = selectScans(device.getState());
  expect(scan).toMatchObject({ uploadState: 'rejected', errorMessage: cardErrors.corrupt_image.en });
  expect(server.getRequests(uploadImage)).toHaveLength(1);

  await discardScan(device.store, scan);
  await advanceTime();
  expect(selectCards(device.getState())).toEqual([]);
  expect(server.database.cards.get(scan.id)?.deletedAt).not.toBeNull();
  expect(await scanImageStore.listKeys()).toEqual([]);
});

test('a scan whose card was deleted elsewhere becomes a new card when it is retried', async () => {
  const { server, device } = await launchSignedIn();
  server.failNext(uploadImage, commonErrors.unavailable);
  const cardId = await queuePhoto(device, 'front');
  await advanceTime();
  server.database.updateCard(server.database.cards.get(cardId), { deletedAt: new Date().toISOString() });
  await advanceTime(30_000);

  retryScan(device.store, selectScans(device.getState())[0]);
  await advanceTime();
  expect(listLabels(server)).toEqual(['front']);
  expect(selectCards(device.getState())).toMatchObject([{ id: expect.not.stringMatching(cardId) }]);
});

test('a scan that is deleted before its upload reaches the trash with its photo', async () => {
  const { server, device } = await launchSignedIn();
  setOnline(server, false);
  const cardId = await queuePhoto(device, 'front');
  await createCardActions(device.store).deleteCards([cardId]);
  expect(selectCards(device.getState())).toEqual([]);
  setOnline(server, true);
  await advanceTime();
  expect(server.database.cards.get(cardId)).toMatchObject({
    deletedAt: expect.any(String),
    frontImagePath: expect.any(String),
  });
});

test('a retake replaces the photo of the failed card', async () => {
  const { server, user, device } = await launchSignedIn();
  const card = server.database.addCard(user, {}, { status: 'failed', failureReason: 'no_text' });
  await queuePhoto(device, 'retake', { retakeCardId: card.id });
  await advanceTime();
  expect([...server.database.cards.values()]).toMatchObject([{ id: card.id, status: 'processing' }]);
  expect(listLabels(server)).toEqual(['retake']);
});
