import type { User } from '@deckle/shared';
import { Directory, Paths } from 'expo-file-system';
import { setImmediate } from 'node:timers/promises';
import { startSession } from '../../src/api/session';
import { writeTokens } from '../../src/lib/tokenStore';
import { sessionStarted } from '../../src/store/actions';
import { createAppStore, type AppStore } from '../../src/store/createStore';
import { createDataLayer } from '../../src/store/dataLayer';
import { setConnected } from './native/netInfo';
import { createMemoryServer, type MemoryServer } from './server';

const stopFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  for (const stop of stopFunctions.splice(0)) await stop();
});

/** Starts an in-memory server that receives the app's requests for the rest of the test. */
export function startServer() {
  const server = createMemoryServer();
  globalThis.fetch = server.fetch as typeof fetch;
  return server;
}

/** Switches the device's connection. Wrap the call in `act` while components are mounted. */
export function setOnline(server: MemoryServer, isOnline: boolean) {
  server.isReachable = isOnline;
  setConnected(isOnline);
}

function waitForRehydration({ persistor }: AppStore) {
  return new Promise<void>((resolve) => persistor.subscribe(() => persistor.getState().bootstrapped && resolve()));
}

/** Leaves a session of `user` on the device, as an earlier sign-in would have. */
export async function storeSession(server: MemoryServer, user: User) {
  const store = createAppStore();
  await waitForRehydration(store);
  await writeTokens(server.createSession(user));
  store.dispatch(sessionStarted({ ...user }));
  await store.flush();
}

/** Launches the app's data layer with no UI. Launching again after `stop` is a restart of the app. */
export async function launchDataLayer() {
  const dataLayer = createDataLayer();
  await waitForRehydration(dataLayer.store);
  const stopBackgroundWork = dataLayer.start();
  async function stop() {
    stopBackgroundWork();
    await dataLayer.store.persistor.flush();
    dataLayer.store.persistor.pause();
  }
  stopFunctions.push(stop);
  const signIn = (server: MemoryServer, user: User) => startSession(async () => server.createSession({ ...user }));
  return { ...dataLayer, getState: dataLayer.store.getState, signIn, stop };
}

/** Starts a server and a data layer on which a new user has signed in and synced. */
export async function launchSignedIn() {
  const server = startServer();
  const user = server.database.addUser();
  const device = await launchDataLayer();
  await device.signIn(server, user);
  await device.syncNow();
  // Lets the other start-up requests finish.
  await setImmediate();
  return { server, user, device };
}

/** Returns the URI of each file in the app's directories. */
export function listDeviceFiles(directories = [Paths.document, Paths.cache]): string[] {
  return directories
    .flatMap((directory) => directory.list())
    .flatMap((entry) => (entry instanceof Directory ? listDeviceFiles([entry]) : entry.uri));
}
