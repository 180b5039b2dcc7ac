import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../src/lib/time';
import { createClient, createMember, PASSWORD } from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function refreshSession(refreshToken) {
  return createClient(server).post('/auth/refresh').send({ refreshToken });
}

function getAccount(accessToken) {
  return createClient(server).get('/account').auth(accessToken, { type: 'bearer' });
}

test('an access token expires after 15 minutes, and the refresh token replaces it', async () => {
  const member = await createMember(server);
  server.advanceClock(16 * MINUTE_MS);
  await getAccount(member.accessToken).expect(401);
  const { body } = await refreshSession(member.refreshToken).expect(200);
  assert.notEqual(body.refreshToken, member.refreshToken);
  await getAccount(body.accessToken).expect(200);
});

test('a refresh whose response was lost can be repeated within the grace period', async () => {
  const { refreshToken } = await createMember(server);
  await refreshSession(refreshToken).expect(200);
  const { body } = await refreshSession(refreshToken).expect(200);
  await refreshSession(body.refreshToken).expect(200);
});

test('reuse of a refresh token after the grace period ends the session', async () => {
  const { refreshToken } = await createMember(server);
  const { body } = await refreshSession(refreshToken).expect(200);
  server.advanceClock(2 * MINUTE_MS);
  await refreshSession(refreshToken).expect(401);
  await refreshSession(body.refreshToken).expect(401);
  await getAccount(body.accessToken).expect(401);
});

test('reuse of a refresh token whose successor was used ends the session at once', async () => {
  const { refreshToken } = await createMember(server);
  const second = await refreshSession(refreshToken);
  const third = await refreshSession(second.body.refreshToken).expect(200);
  await refreshSession(refreshToken).expect(401);
  await refreshSession(third.body.refreshToken).expect(401);
});

test('sign-out ends one session, and sign-out everywhere ends all', async () => {
  const member = await createMember(server);
  const signIn = async () =>
    (await createClient(server).post('/auth/signin').send({ email: member.email, password: PASSWORD }).expect(200))
      .body;
  const [phone, laptop] = [await signIn(), await signIn()];
  await createClient(server).post('/auth/signout').send({ refreshToken: phone.refreshToken }).expect(204);
  await getAccount(phone.accessToken).expect(401);
  await getAccount(laptop.accessToken).expect(200);
  await member.api.post('/auth/signout-all').expect(204);
  await refreshSession(laptop.refreshToken).expect(401);
});

test('the cookie transport keeps the refresh token from page scripts', async () => {
  const { email } = await createMember(server);
  const browser = createClient(server);
  const post = (path) => browser.post(path).set('X-Session-Transport', 'cookie');
  const response = await post('/auth/signin').send({ email, password: PASSWORD }).expect(200);
  assert.equal(response.body.refreshToken, undefined);
  assert.match(response.headers['set-cookie'][0], /Path=\/auth;.*HttpOnly; SameSite=Strict/);
  await browser.post('/auth/refresh').expect(401);
  assert.equal((await post('/auth/refresh').expect(200)).body.refreshToken, undefined);
  await post('/auth/signout').expect(204);
  await post('/auth/refresh').expect(401);
});

test('expired sessions, tokens and codes are deleted', async () => {
  const { refreshToken } = await createMember(server, { isVerified: false });
  server.advanceClock(61 * DAY_MS);
  await refreshSession(refreshToken).expect(401);
  await server.runJobs();
  for (const table of ['sessions', 'refreshTokens', 'emailVerifications', 'rateLimits']) {
    assert.deepEqual(await server.context.db.selectFrom(table).selectAll().execute(), [], table);
  }
});
