import { cardEndpoints } from '@deckle/shared';
import * as Sentry from '@sentry/react-native';
import { screen } from '@testing-library/react-native';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { runInThisContext } from 'node:vm';
import { callApi } from '../../src/api/client';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { initCrashReporting, reportError } from '../../src/lib/crashReporting';
import { startServer, storeSession } from '../support/device';
import { renderWithProviders } from '../support/render';

jest.unmock('@sentry/react-native');

const nodeFetch = runInThisContext('fetch');
const PRIVATE_VALUES = {
  field: 'Wilhelmina Okonkwo',
  searchText: 'okonkwo',
  slug: 'Xk3mQ9vTb2',
  image: 'data:image/jpeg;base64,/9j/4AAQSkZJRg',
};

const envelopes: string[] = [];
const mockSentry = createServer(async (request, response) => {
  envelopes.push(await text(request));
  response.setHeader('Connection', 'close').end('{}');
});
let sentryHost;

/** Signs in. Only requests to the mock Sentry reach a socket. */
async function signIn() {
  const server = startServer();
  const user = server.database.addUser();
  server.database.addCard(user, { fullName: PRIVATE_VALUES.field });
  await storeSession(server, user);
  globalThis.fetch = (url, init) => (new URL(url).host === sentryHost ? nodeFetch : server.fetch)(url, init);
  return { server, user };
}

function initAsRelease() {
  // In development the SDK sends each stack trace to Metro first.
  const devFlag = jest.replaceProperty(globalThis, '__DEV__', false);
  initCrashReporting(`http://key@${sentryHost}/1`);
  devFlag.restore();
}

beforeAll(async () => {
  await once(mockSentry.listen(0, '127.0.0.1'), 'listening');
  sentryHost = `127.0.0.1:${mockSentry.address().port}`;
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterAll(async () => {
  mockSentry.close();
  await Sentry.close();
});

test('without a DSN the SDK is not started', () => {
  initCrashReporting();
  reportError(new Error('Unreported'));
  expect(Sentry.getClient()).toBeUndefined();
});

test('a crash is reported with no field, image, search text, slug or token', async () => {
  const { server, user } = await signIn();
  initAsRelease();
  const secrets = [
    ...Object.values(PRIVATE_VALUES),
    user.email,
    ...server.accessTokens.keys(),
    ...server.refreshTokens.keys(),
  ];

  await callApi(cardEndpoints.listCards, { query: { q: PRIVATE_VALUES.searchText } });
  await fetch(`https://api.deckle.test/c/${PRIVATE_VALUES.slug}`);
  console.error(...secrets);
  reportError({ [PRIVATE_VALUES.field]: secrets });
  reportError(secrets.join());
  function BrokenScreen() {
    throw new RangeError(secrets.join('\n'), {
      cause: new Error(`at ${PRIVATE_VALUES.field} (https://api.deckle.test/c/${PRIVATE_VALUES.slug}:1:1)`),
    });
  }
  await renderWithProviders(
    <ErrorBoundary>
      <BrokenScreen />
    </ErrorBoundary>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await Sentry.flush();

  const sentText = envelopes.join('\n');
  for (const expectedText of ['"type":"RangeError"', 'BrokenScreen', 'GET /cards'])
    expect(sentText).toContain(expectedText);
  expect(secrets.filter((secret) => sentText.includes(secret))).toEqual([]);
});

test('the app carries on when Sentry drops every connection', async () => {
  await signIn();
  initAsRelease();
  const dropConnection = jest.fn((socket) => socket.resetAndDestroy());
  mockSentry.on('connection', dropConnection);
  reportError(new TypeError('Undeliverable'));
  await Sentry.flush();
  expect(dropConnection).toHaveBeenCalled();
  expect((await callApi(cardEndpoints.listCards, { query: {} })).items).toHaveLength(1);
});
