import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCard, getCard } from '../support/cards';
import {
  createClient,
  createEmailAddress,
  createMember,
  PASSWORD,
  takeMail,
  takeVerificationCode,
} from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function signUp(email, password = PASSWORD, client = createClient(server)) {
  return client.post('/auth/signup').send({ email, password, displayName: 'Ada' });
}

function signIn(email, password = PASSWORD, client = createClient(server)) {
  return client.post('/auth/signin').send({ email, password });
}

test('sign-up returns tokens and mails a code that verifies the address as it is typed', async () => {
  const member = await createMember(server, { isVerified: false });
  assert.equal(member.user.isEmailVerified, false);
  const code = await takeVerificationCode(server, member.email);
  const fullWidthCode = code.replace(/\d/g, (digit) => String.fromCharCode(0xff10 + Number(digit)) + ' ');
  const { body: user } = await member.api.post('/auth/verify-email').send({ code: fullWidthCode }).expect(200);
  assert.equal(user.isEmailVerified, true);
  await member.api.post('/auth/verify-email').send({ code }).expect(400);
});

test('invalid sign-up input is reported by field, in the language of the request', async () => {
  const request = () => createClient(server).post('/auth/signup').send({ email: 'ada@', password: 'short' });
  assert.deepEqual((await request().expect(400)).body.fieldErrors, {
    email: 'Enter an e-mail address such as name@example.com.',
    password: 'Use at least 8 characters.',
    displayName: 'Fill in this field.',
  });
  assert.equal(
    (await request().set('Accept-Language', 'ja-JP')).body.fieldErrors.password,
    '8文字以上で入力してください。',
  );
});

test('the address matches whatever its case, width and surrounding spaces', async () => {
  const member = await createMember(server);
  const { body } = await signIn(` ${member.email.toUpperCase().replace('@', '＠')} `).expect(200);
  assert.equal(body.user.id, member.id);
});

test('a wrong password and an unknown address get the same 401', async () => {
  const member = await createMember(server);
  const wrongPassword = await signIn(member.email, 'wrong password').expect(401);
  const unknownAddress = await signIn(createEmailAddress()).expect(401);
  assert.deepEqual(wrongPassword.body, unknownAddress.body);
});

test('failed sign-ins limit that client and do not lock the owner out', async () => {
  const member = await createMember(server);
  const stranger = createClient(server);
  for (let index = 0; index < 10; index++) await signIn(member.email, 'wrong password', stranger).expect(401);
  const limited = await signIn(member.email, PASSWORD, stranger).expect(429);
  assert.ok(Number(limited.headers['retry-after']) > 0);
  const owner = createClient(server);
  for (let index = 0; index < 12; index++) await signIn(member.email, PASSWORD, owner).expect(200);
});

test('a repeated sign-up returns the same account, and a verified address cannot sign up again', async () => {
  const email = createEmailAddress();
  const first = await signUp(email).expect(201);
  const member = await createMember(server, { email });
  assert.equal(member.id, first.body.user.id);
  assert.equal((await signUp(email, 'another password').expect(409)).body.code, 'email_taken');
});

test("signing up with someone else's address gains nothing and does not keep the owner out", async () => {
  const email = createEmailAddress();
  const impostor = { api: createClient(server) };
  impostor.api.set(
    'Authorization',
    `Bearer ${(await signUp(email, 'impostor password').expect(201)).body.accessToken}`,
  );
  const impostorCard = await createManualCard(impostor);
  const impostorCode = await takeVerificationCode(server, email);

  const owner = await createMember(server, { email });
  assert.deepEqual((await owner.api.get('/cards')).body.items, []);
  assert.equal((await signIn(email).expect(200)).body.user.id, owner.id);
  await impostor.api.post('/auth/verify-email').send({ code: impostorCode }).expect(409);
  assert.equal((await signIn(email, 'impostor password').expect(200)).body.user.mustChangeEmail, true);
  assert.equal((await getCard(impostor, impostorCard.id)).id, impostorCard.id);
});

test('concurrent sign-ups with one address can each sign in', async () => {
  const email = createEmailAddress();
  const passwords = ['first password', 'second password', 'third password'];
  const accounts = await Promise.all(passwords.map((password) => signUp(email, password).expect(201)));
  for (const [index, password] of passwords.entries()) {
    assert.equal((await signIn(email, password).expect(200)).body.user.id, accounts[index].body.user.id);
  }
});

test('code guesses and code mails are limited', async () => {
  const member = await createMember(server, { isVerified: false });
  const code = await takeVerificationCode(server, member.email);
  const wrongCode = code === '000000' ? '000001' : '000000';
  for (let index = 0; index < 10; index++)
    await member.api.post('/auth/verify-email').send({ code: wrongCode }).expect(400);
  await member.api.post('/auth/verify-email').send({ code }).expect(429);
  for (let index = 0; index < 7; index++) await member.api.post('/auth/resend-code').expect(204);
  await member.api.post('/auth/resend-code').expect(429);
});

test('an address that many accounts claim gets a longer code, which its owner can still use', async () => {
  const email = createEmailAddress();
  for (let index = 0; index < 12; index++) await signUp(email, `impostor ${index}`).expect(201);
  await server.runJobs();
  const owner = await createMember(server, { email, isVerified: false });
  const [code] = (await takeMail(server, email)).text.match(/\d+/);
  assert.equal(code.length, 12);
  await owner.api.post('/auth/verify-email').send({ code }).expect(200);
});

test('a reset code sets the password once and ends every session', async () => {
  const member = await createMember(server);
  const client = createClient(server);
  await client.post('/auth/forgot-password').send({ email: member.email }).expect(204);
  const [code] = (await takeMail(server, member.email)).text.match(/\w{4}-\w{4}-\w{4}/);
  await client.post('/auth/reset-password').send({ code: code.toLowerCase(), password: 'new password' }).expect(204);
  await client.post('/auth/reset-password').send({ code, password: 'other password' }).expect(400);
  await member.api.get('/account').expect(401);
  await signIn(member.email).expect(401);
  await signIn(member.email, 'new password').expect(200);
});

test('a reset request for an unknown or unverified address looks the same and mails nothing', async () => {
  const { email } = await createMember(server, { isVerified: false });
  await takeMail(server, email);
  for (const address of [email, createEmailAddress()]) {
    await createClient(server).post('/auth/forgot-password').send({ email: address }).expect(204);
    await server.runJobs();
    assert.equal(
      server.mails.some(({ to }) => to === address),
      false,
    );
  }
});
