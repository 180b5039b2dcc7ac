import { STAFF_IDLE_TIMEOUT_MINUTES } from '@deckle/shared';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '../../src/lib/time';
import { findStaffByEmail, recordStaffSignIn } from '../../src/models/staff';
import { ROUTES } from '../../src/routes';
import { changeStaffAccess, provisionStaffMember } from '../../src/services/staff/staffAccounts';
import { createClient, createMember, createStaff, generateTotpCode, provisionStaff } from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function signIn(login, changes = {}, api = createClient(server)) {
  const { email, password } = login;
  return api.post('/ops/auth/signin').send({ email, password, totpCode: generateTotpCode(server, login), ...changes });
}

function getStaleCode(login) {
  const totpCode = generateTotpCode(server, login);
  server.advanceClock(2 * MINUTE_MS);
  return { totpCode };
}

function resetAccount({ email }) {
  return provisionStaffMember(server.context, { email, role: 'operator', languages: ['en'] });
}

async function assertRouteStatus(api, accessLevels, expectedStatus) {
  const endpoints = ROUTES.map((route) => route.endpoint).filter(({ access }) => accessLevels.includes(access));
  assert.ok(endpoints.length > 0);
  for (const { method, path } of endpoints)
    await api[method](path.replace(/:\w+/g, randomUUID())).expect(expectedStatus);
}

test('sign-in sets a cookie that scripts and other sites cannot use', async () => {
  const login = await provisionStaff(server);
  const totpCode = generateTotpCode(server, login).replace(/^.../, '$& ');
  const { headers } = await signIn(login, { email: ` ${login.email.toUpperCase()}`, totpCode }).expect(200);
  assert.match(headers['set-cookie'][0], /^deckle_staff=[\w-]{40,}; Path=\/ops; HttpOnly; SameSite=Strict$/);
});

test('a wrong address, password or code and a disabled account get the same answer', async () => {
  const login = await provisionStaff(server);
  const responses = [];
  for (const changes of [{ email: 'nobody@staff.example' }, { password: 'wrong password' }, getStaleCode(login)])
    responses.push(await signIn(login, changes).expect(401));
  await changeStaffAccess(server.context, login.id, false);
  responses.push(await signIn(login).expect(401));
  assert.equal(new Set(responses.map(({ text }) => text)).size, 1);

  await changeStaffAccess(server.context, login.id, true);
  await signIn(login).expect(200);
});

test('a code works once, even in concurrent requests', async () => {
  const login = await provisionStaff(server);
  const totpCode = generateTotpCode(server, login);
  const responses = await Promise.all([1, 2, 3].map(() => signIn(login, { totpCode })));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 401, 401]);
});

test('wrong passwords lock out their client, and not the account', async () => {
  const login = await provisionStaff(server);
  const api = createClient(server);
  for (let count = 0; count < 5; count++) await signIn(login, { password: 'wrong password' }, api).expect(401);
  await signIn(login, {}, api).expect(429).expect('Retry-After', /^\d+$/);
  await signIn(login).expect(200);
});

test('wrong codes lock the account for every client, until it is reset', async () => {
  const login = await provisionStaff(server);
  const staleCode = getStaleCode(login);
  for (let count = 0; count < 5; count++) await signIn(login, staleCode).expect(401);
  await signIn(login).expect(429);
  await signIn(await resetAccount(login)).expect(200);
});

test('a reset keeps the ID, ends the sessions and fails a sign-in that had checked the old password', async () => {
  const staff = await createStaff(server);
  const { passwordHash } = await findStaffByEmail(server.context, staff.email);
  assert.equal((await resetAccount(staff)).id, staff.id);
  await staff.api.get('/ops/auth/session').expect(401);
  assert.equal(await recordStaffSignIn(server.context, staff.id, passwordHash, 1), false);
});

test('a session ends at sign-out, after the idle timeout, and after twelve hours of use', async () => {
  const [leavingStaff, idleStaff, busyStaff] = await Promise.all([1, 2, 3].map(() => createStaff(server)));
  await leavingStaff.api.post('/ops/auth/signout').expect(204);
  const sessions = await server.context.db
    .selectFrom('staffSessions')
    .selectAll()
    .where('staffId', '=', leavingStaff.id)
    .execute();
  assert.deepEqual(sessions, []);

  const stepMinutes = STAFF_IDLE_TIMEOUT_MINUTES - 1;
  for (let minutes = stepMinutes; minutes < 12 * 60 + stepMinutes; minutes += stepMinutes) {
    server.advanceClock(stepMinutes * MINUTE_MS);
    await busyStaff.api.get('/ops/auth/session').expect(minutes < 12 * 60 ? 200 : 401);
    if (minutes === 2 * stepMinutes) await idleStaff.api.get('/ops/auth/session').expect(401);
  }
});

test('a request from another origin is refused', async () => {
  const staff = await createStaff(server);
  for (const origin of ['https://other.example', 'null', `${server.url}.other.example`]) {
    await staff.api.post('/ops/auth/signout').set('Origin', origin).expect(403);
    await staff.api.get('/ops/tasks/next').set('Origin', origin).expect(403);
    await signIn(staff).set('Origin', origin).expect(403);
  }
  await staff.api.get('/ops/auth/session').expect(200);
});

test("a member's token opens no staff route, and a staff session no member route", async () => {
  const member = await createMember(server);
  await assertRouteStatus(
    member.api.set('Cookie', `deckle_staff=${member.accessToken}`),
    ['staff', 'operator', 'supervisor'],
    401,
  );

  const login = await provisionStaff(server);
  const [cookie] = (await signIn(login).expect(200)).headers['set-cookie'][0].split(';');
  const api = createClient(server)
    .set('Cookie', cookie)
    .set('Authorization', `Bearer ${cookie.split('=')[1]}`);
  await assertRouteStatus(api, ['member'], 401);
  await api.post('/auth/signin').send(login).expect(401);
});

test("operators and supervisors cannot use each other's routes", async () => {
  await assertRouteStatus((await createStaff(server)).api, ['supervisor'], 403);
  await assertRouteStatus((await createStaff(server, { role: 'supervisor' })).api, ['operator'], 403);
});
