import { accountEndpoints, authEndpoints, commonErrors } from '@deckle/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { resolveApiUrl } from '../../src/api/apiUrl';
import { callApi } from '../../src/api/client';
import { i18n } from '../../src/i18n';
import { createCardActions } from '../../src/store/cardActions';
import { queueScans, scanImageStore } from '../../src/store/scanQueue';
import { selectCards, selectUnsentCount, selectUser } from '../../src/store/selectors';
import { launchSignedIn, listDeviceFiles, setOnline } from '../support/device';
import { createPhotoFile } from '../support/native/imageManipulator';
import { secureValues } from '../support/native/secureStore';

async function dumpAsyncStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('tokens are held in the secure store only', async () => {
  const { server, device } = await launchSignedIn();
  await device.store.flush();
  for (const token of [...server.accessTokens.keys(), ...server.refreshTokens.keys()]) {
    expect([...secureValues.values()].join()).toContain(token);
    expect(await dumpAsyncStorage()).not.toContain(token);
  }
});

test('tokens that the secure store cannot decrypt lead to Sign-in and keep the outbox', async () => {
  const { server, user, device } = await launchSignedIn();
  secureValues.set('tokens', new Error('Could not decrypt the value'));
  await createCardActions(device.store).createCard({ fields: { fullName: 'Ada Byron' } });
  await waitFor(() => expect(selectUser(device.getState())).toBeNull());

  await device.signIn(server, user);
  await waitFor(() => expect(server.database.listCards(user)).toHaveLength(1));
});

test('concurrent 401 responses share one refresh and are each retried', async () => {
  const { server, user } = await launchSignedIn();
  server.accessTokens.clear();
  const users = await Promise.all([1, 2, 3].map(() => callApi(accountEndpoints.getAccount)));
  expect(users).toEqual([user, user, user]);
  expect(server.getRequests(authEndpoints.refreshSession)).toHaveLength(1);
});

test.each([
  ['a server error', commonErrors.unavailable],
  ["a proxy's 401", new Response('<h1>Log in to the hotel network</h1>', { status: 401 })],
])('%s during the refresh does not end the session', async (_name, fault) => {
  const { server, user, device } = await launchSignedIn();
  server.accessTokens.clear();
  server.failNext(authEndpoints.refreshSession, fault);
  await expect(callApi(accountEndpoints.getAccount)).rejects.toMatchObject({ status: 503 });
  expect(selectUser(device.getState())).toEqual(user);
  expect(await callApi(accountEndpoints.getAccount)).toEqual(user);
});

test('an expired session keeps its queues, hidden from another account, until its user signs in again', async () => {
  const { server, user, device } = await launchSignedIn();
  server.endSessions(user);
  await createCardActions(device.store).createCard({ fields: { fullName: 'Ada Byron' } });
  await queueScans(device.store, [{ front: createPhotoFile('front') }]);
  await waitFor(() => expect(selectUser(device.getState())).toBeNull());

  await device.signIn(server, server.database.addUser());
  await device.syncNow();
  expect(selectCards(device.getState())).toEqual([]);
  expect(server.database.cards.size).toBe(0);
  await device.signOut();

  await device.signIn(server, user);
  await waitFor(() => expect(selectUnsentCount(device.getState())).toBe(0));
  expect(server.database.listCards(user)).toHaveLength(2);
  expect(server.database.media.size).toBe(1);
});

test('sign-out without a connection clears the device, and revokes the session after reconnecting', async () => {
  const { server, user, device } = await launchSignedIn();
  server.database.addCard(
    user,
    { fullName: 'Ada Byron' },
    { thumbnailPath: server.database.addMedia(Uint8Array.of(1)) },
  );
  await device.syncNow();
  await waitFor(() => expect(listDeviceFiles()).toHaveLength(1));
  setOnline(server, false);
  await queueScans(device.store, [{ front: createPhotoFile('front') }]);
  expect(await scanImageStore.listKeys()).toHaveLength(1);
  expect(await dumpAsyncStorage()).toContain('Ada Byron');

  await device.signOut();
  expect(await dumpAsyncStorage()).not.toMatch(new RegExp(`Ada|${user.id}|${user.email}`));
  expect(secureValues.size).toBe(0);
  await waitFor(() => expect(listDeviceFiles()).toEqual([]));

  expect(server.refreshTokens.size).toBe(1);
  setOnline(server, true);
  await waitFor(() => expect(server.refreshTokens.size).toBe(0));
});

test('errors arrive in the language of the app', async () => {
  const { server } = await launchSignedIn();
  const signIn = () => callApi(authEndpoints.signIn, { body: { email: 'a@example.com', password: 'wrong' } });
  await i18n.changeLanguage('ja');
  await expect(signIn()).rejects.toThrow('メールアドレスまたはパスワードが正しくありません。');
  await i18n.changeLanguage('en');
  server.isReachable = false;
  await expect(signIn()).rejects.toThrow("Can't connect, retry");
  expect(server.getRequests(authEndpoints.refreshSession)).toEqual([]);
});

test('a release build accepts only an HTTPS address', () => {
  expect(resolveApiUrl('https://cards.example.com/', true)).toBe('https://cards.example.com');
  expect(resolveApiUrl('http://192.0.2.1:3000', false)).toBe('http://192.0.2.1:3000');
  expect(() => resolveApiUrl('http://cards.example.com', true)).toThrow('must use HTTPS');
  expect(() => resolveApiUrl(undefined, true)).toThrow('EXPO_PUBLIC_API_URL is not set');
});
