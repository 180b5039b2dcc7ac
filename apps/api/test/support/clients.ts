import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { TOTP } from 'otpauth';
import supertest from 'supertest';
import { provisionStaffMember } from '../../src/services/staff/staffAccounts';

export const PASSWORD = 'correct horse battery';

export function createEmailAddress(domain = 'acme.example') {
  return `user-${randomBytes(5).toString('hex')}@${domain}`;
}

/** Returns a supertest agent with its own cookie jar and, for rate limits, its own forwarded address. */
export function createClient(server) {
  const network = randomBytes(4).toString('hex').replace(/^.{4}/, '$&:');
  return supertest.agent(server.url, { ca: server.ca }).set('X-Forwarded-For', `2001:db8:${network}::1`);
}

/** Polls until `getValue` returns a truthy value, and returns it. */
export async function waitUntil(getValue, timeoutMs = 60_000) {
  for (const deadline = Date.now() + timeoutMs; ; await setTimeout(50)) {
    const value = await getValue();
    if (value) return value;
    assert.ok(Date.now() < deadline, `Timed out after ${timeoutMs} ms waiting for ${getValue}`);
  }
}

/** Removes and returns the newest mail to `address`. */
export async function takeMail(server, address) {
  await server.runJobs();
  const mail = await waitUntil(() => server.mails.find(({ to }) => to === address), 10_000);
  server.mails.splice(server.mails.indexOf(mail), 1);
  return mail;
}

export async function takeVerificationCode(server, address) {
  return (await takeMail(server, address)).text.match(/\d{6}/)[0];
}

/** Signs up a member. `api` is a client that carries their access token. */
export async function createMember(
  server,
  { domain, email = createEmailAddress(domain), displayName = 'Test Member', isVerified = true } = {},
) {
  const api = createClient(server);
  const { body: session } = await api.post('/auth/signup').send({ email, password: PASSWORD, displayName }).expect(201);
  api.set('Authorization', `Bearer ${session.accessToken}`);
  if (isVerified)
    await api
      .post('/auth/verify-email')
      .send({ code: await takeVerificationCode(server, email) })
      .expect(200);
  return { ...session, id: session.user.id, email, password: PASSWORD, api };
}

/** Creates an organisation and a shared book. The first of `members` is its admin. */
export async function createTeam(server, memberCount = 2) {
  const domain = `team-${randomBytes(4).toString('hex')}.example`;
  const members = [];
  for (let index = 1; index <= memberCount; index++) {
    const member = await createMember(server, { domain, displayName: `Member ${index}` });
    await member.api.post('/organisation').send({ name: 'Acme' }).expect(200);
    members.push(member);
  }
  const { body: book } = await members[0].api.post('/books').send({ name: 'Sales' }).expect(201);
  for (const { id } of members.slice(1))
    await members[0].api.post(`/books/${book.id}/members`).send({ userId: id }).expect(201);
  return { book, domain, members };
}

export function provisionStaff(server, { role = 'operator', languages = ['en', 'ja', 'zh', 'other'] } = {}) {
  return provisionStaffMember(server.context, { email: createEmailAddress('staff.example'), role, languages });
}

export function generateTotpCode(server, { totpSecret }) {
  return new TOTP({ secret: totpSecret }).generate({ timestamp: server.context.getNow().getTime() });
}

/** Creates and signs in an operator or a supervisor. `api` is a client that carries their cookie. */
export async function createStaff(server, options) {
  const login = await provisionStaff(server, options);
  const api = createClient(server).set('Origin', server.url);
  await api
    .post('/ops/auth/signin')
    .send({ ...login, totpCode: generateTotpCode(server, login) })
    .expect(200);
  return { ...login, api };
}

/** Replaces a member's access token, which expires when a test advances the clock. */
export async function renewAccessToken(member) {
  const { body } = await member.api
    .post('/auth/signin')
    .send({ email: member.email, password: member.password })
    .expect(200);
  member.api.set('Authorization', `Bearer ${body.accessToken}`);
}
