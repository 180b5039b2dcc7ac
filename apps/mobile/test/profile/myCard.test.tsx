import { commonErrors, onlineCardEndpoints, profileEndpoints, profileErrors } from '@deckle/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { randomUUID } from 'node:crypto';
import { Share } from 'react-native';
import { expectText, fillInputs, pressControl, setSwitch } from '../screens/steps';
import { setOnline } from '../support/device';
import { createPhotoFile, describePhoto } from '../support/native/imageManipulator';
import { renderApp } from '../support/renderApp';
import { HttpError } from '../support/server';
import { CARD_URL, ISSUED_PROFILE, setUpProfile } from './profileServer';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const LINKING_LABEL = 'Keep my card up to date for others';

/** `toBeChecked` does not know Android's native switch, whose value is the prop `on`. */
function getSwitchValue(label) {
  const { props } = screen.getByLabelText(label);
  return props.on ?? props.value;
}

async function scanOwnCard(server, result) {
  const scan = { id: randomUUID(), status: 'processing', fields: {}, reviewFields: [], imagePath: randomUUID() };
  server.route(profileEndpoints.createScan, () => scan);
  server.route(profileEndpoints.getScan, () => scan);
  await renderApp('my-card');
  for (const name of ['Scan my card', 'Take photo', 'Confirm']) await pressControl(name);
  await expectText('Reading your card…');
  Object.assign(scan, result);
}

test('My Card is offered once after the first sign-in and can be skipped', async () => {
  const { listBodies } = await setUpProfile({ hasSeenSetup: false });
  await renderApp();
  await pressControl('Skip for now');
  await expectText(/No cards yet/);
  expect(screen.queryByText('Your card, as a link')).toBeNull();
  expect(listBodies(profileEndpoints.updateProfileCard)).toEqual([{ hasSeenSetup: true }]);
});

test('the link and its QR code are shown after a start without a connection', async () => {
  const { server } = await setUpProfile(ISSUED_PROFILE);
  const { unmount } = await renderApp();
  await waitFor(async () =>
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(CARD_URL),
  );
  unmount();

  setOnline(server, false);
  await renderApp('my-card');
  await expectText(CARD_URL);
  expect(screen.getByLabelText('QR code of your online card')).toBeOnTheScreen();
});

test('the form starts from the account, survives a failed save, and leads to the link and its QR code', async () => {
  const { server, profile } = await setUpProfile();
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  server.failNext(profileEndpoints.updateProfileCard, commonErrors.unavailable);
  await renderApp('my-card');
  await pressControl('Enter manually');
  await fillInputs({ 'Job title': 'Buyer' });
  await pressControl('Save');
  await expectText(commonErrors.unavailable.en);
  await pressControl('Save');
  expect(await screen.findByLabelText('QR code of your online card')).toBeOnTheScreen();
  expect(profile.fields).toEqual(ISSUED_PROFILE.fields);
  await pressControl('Share');
  expect(shareSpy).toHaveBeenCalledWith({ message: CARD_URL });
});

test('a scan fills the form, marks doubtful fields, and sends only what changed', async () => {
  const { server, database, listBodies } = await setUpProfile(ISSUED_PROFILE);
  await scanOwnCard(server, {
    status: 'ready',
    fields: { fullName: 'Sarah Miller', company: 'Kite Labs' },
    reviewFields: ['company'],
  });
  await expectText('Check this against your card.');
  await fillInputs({ 'Job title': '' });
  await setSwitch('Show this image on my online card', false);
  await pressControl('Save');
  await expectText(CARD_URL);
  expect(listBodies(profileEndpoints.updateProfileCard)).toEqual([{ fields: { company: 'Kite Labs', title: '' } }]);
  expect(database.cards.size).toBe(0);
});

test('an unreadable scan leads to manual entry', async () => {
  const { server } = await setUpProfile();
  await scanOwnCard(server, { status: 'failed' });
  await expectText('We couldn’t read that card');
  await pressControl('Enter manually');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Sarah Miller');
});

test('the switch moves back when the online card could not be turned off', async () => {
  const { server } = await setUpProfile(ISSUED_PROFILE);
  server.failNext(profileEndpoints.updateProfileCard, commonErrors.unavailable);
  await renderApp('my-card');
  await setSwitch('Public online card', false);
  await expectText(commonErrors.unavailable.en);
  await waitFor(() => expect(getSwitchValue('Public online card')).toBe(true));
  await setSwitch('Public online card', false);
  await expectText(/Your online card is off/);
});

test('linking needs confirmed consent, and then names the address to verify', async () => {
  const { profile } = await setUpProfile({ ...ISSUED_PROFILE, isEmailVerified: false });
  await renderApp('my-card');
  await setSwitch(LINKING_LABEL, true);
  await expectText(/Every member who scans, imports or types in/);
  await pressControl('Cancel');
  expect(profile.allowLinking).toBe(false);
  await setSwitch(LINKING_LABEL, true);
  await pressControl('Turn on');
  await expectText(/^Verify sarah@kite\.example/);
  await setSwitch(LINKING_LABEL, false);
  await waitFor(() => expect(profile.allowLinking).toBe(false));
});

test('a portrait from the library is uploaded', async () => {
  const { server, database, profile } = await setUpProfile(ISSUED_PROFILE);
  server.route(profileEndpoints.uploadPhoto, ({ file }) =>
    Object.assign(profile, { photo: { kind: 'portrait', path: database.addMedia(file) } }),
  );
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets: [createPhotoFile('portrait')] });
  await renderApp('my-card');
  for (const name of [/Photo/, 'Choose a portrait']) await pressControl(name);
  await expectText('Portrait');
  expect(describePhoto(database.media.get(profile.photo.path)).label).toBe('portrait');
});

test('the meeting background goes to the share sheet as a PNG file', async () => {
  const { server, database } = await setUpProfile(ISSUED_PROFILE);
  const bytes = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);
  server.route(profileEndpoints.createBackground, () => ({ url: `/media/${database.addMedia(bytes)}?token=signed` }));
  await renderApp('my-card/background');
  await pressControl('Download image');
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\.png$/), expect.anything()));
  expect([...(await new File(jest.mocked(shareAsync).mock.calls[0][0]).bytes())]).toEqual([...bytes]);
});

test("another member's link is saved to the card book", async () => {
  const { server, database, user } = await setUpProfile();
  const fields = { fullName: 'Omar Aziz' };
  server.route(onlineCardEndpoints.getOnlineCard, () => ({ fields, photo: null }));
  server.route(onlineCardEndpoints.saveOnlineCard, () =>
    database.addCard(user, fields, { linkedUserId: randomUUID() }),
  );
  await renderApp('c/Zx9wVu8tSr');
  await pressControl('Save to my card book');
  await expectText('Linked member');
});

test('a link that is unavailable cannot be saved', async () => {
  const { server } = await setUpProfile();
  server.route(onlineCardEndpoints.getOnlineCard, () =>
    Promise.reject(new HttpError(profileErrors.online_card_unavailable)),
  );
  await renderApp('c/Zx9wVu8tSr');
  await expectText('This card is not available');
  expect(screen.queryByText('Save to my card book')).toBeNull();
});
