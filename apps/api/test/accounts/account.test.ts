import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { importFile } from '../exchange/steps';
import { createManualCard, getCard, scanCard } from '../support/cards';
import {
  createClient,
  createEmailAddress,
  createMember,
  createTeam,
  PASSWORD,
  takeVerificationCode,
} from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function signIn(email, password = PASSWORD) {
  return createClient(server).post('/auth/signin').send({ email, password });
}

async function changeAddress(member, path, email) {
  await member.api.put(path).send({ email, password: PASSWORD }).expect(200);
  return member.api.post('/auth/verify-email').send({ code: await takeVerificationCode(server, email) });
}

test('a settings change keeps the other settings', async () => {
  const { api } = await createMember(server);
  await api.patch('/account').send({ language: 'ja' }).expect(200);
  const { body } = await api.patch('/account').send({ isReviewMailEnabled: false }).expect(200);
  assert.deepEqual([body.language, body.isReviewMailEnabled, body.isExchangeMailEnabled], ['ja', false, true]);
});

test('a new sign-in address needs the password, and applies once it is verified', async () => {
  const member = await createMember(server);
  const email = createEmailAddress();
  await member.api.put('/account/email').send({ email, password: 'wrong password' }).expect(403);
  const { body } = await member.api.put('/account/email').send({ email, password: PASSWORD }).expect(200);
  assert.deepEqual([body.email, body.pendingEmail], [member.email, email]);
  await signIn(email).expect(401);
  await member.api
    .post('/auth/verify-email')
    .send({ code: await takeVerificationCode(server, email) })
    .expect(200);
  await signIn(email).expect(200);
  await signIn(member.email).expect(401);
});

test('a work address joins an organisation, does not sign in, and stays while the membership needs it', async () => {
  const member = await createMember(server, { domain: 'gmail.com' });
  assert.equal(
    (await member.api.post('/organisation').send({ name: 'Gmail' }).expect(400)).body.code,
    'free_mail_domain',
  );
  const workEmail = createEmailAddress('kite.example');
  assert.equal((await changeAddress(member, '/account/work-email', workEmail)).body.workEmail, workEmail);
  assert.equal((await member.api.post('/organisation').send({ name: 'Kite' })).body.emailDomain, 'kite.example');
  await signIn(workEmail).expect(401);
  await member.api.delete('/account/work-email').expect(409);
  await member.api.delete('/organisation').expect(204);
  assert.equal((await member.api.delete('/account/work-email').expect(200)).body.workEmail, null);
});

test('moving the sign-in address out of the organisation keeps the old one as the work address', async () => {
  const { members, book } = await createTeam(server, 1);
  const { body } = await changeAddress(members[0], '/account/email', createEmailAddress('gmail.com'));
  assert.equal(body.workEmail, members[0].email);
  await members[0].api.get(`/books/${book.id}`).expect(200);
});

test('a password change ends the other sessions only', async () => {
  const member = await createMember(server);
  const { body: otherSession } = await signIn(member.email);
  await member.api.put('/account/password').send({ password: PASSWORD, newPassword: 'new password' }).expect(204);
  await member.api.get('/account').expect(200);
  await createClient(server).post('/auth/refresh').send(otherSession).expect(401);
  await signIn(member.email, 'new password').expect(200);
});

test('account deletion removes personal data and leaves what was added to shared books', async () => {
  const { book, members } = await createTeam(server);
  const [admin, colleague] = members;
  const personalCard = await scanCard(server, admin);
  const sharedCard = await createManualCard(admin, { fullName: 'Grace Hopper' });
  await admin.api.post('/memos').send({ cardId: sharedCard.id, text: 'private' }).expect(201);
  await admin.api.patch(`/cards/${sharedCard.id}`).send({ bookId: book.id }).expect(200);
  await admin.api.post('/memos').send({ cardId: sharedCard.id, text: 'shared' }).expect(201);

  await admin.api.delete('/account').send({ password: 'wrong password' }).expect(403);
  await admin.api.delete('/account').send({ password: PASSWORD }).expect(204);
  await admin.api.get('/account').expect(401);
  await signIn(admin.email).expect(401);
  assert.equal((await fetch(personalCard.frontImageUrl)).status, 404);
  await server.runJobs();
  assert.deepEqual(await readdir(server.mediaDirectory), []);

  assert.equal((await getCard(colleague, sharedCard.id)).ownerId, null);
  assert.equal((await colleague.api.get(`/books/${book.id}`)).body.adminId, colleague.id);
  const { body: memos } = await colleague.api.get('/memos').query({ cardId: sharedCard.id });
  assert.deepEqual(
    memos.items.map(({ text, authorName }) => [text, authorName]),
    [['shared', null]],
  );
  assert.equal((await server.context.db.selectFrom('memos').select('id').execute()).length, 1);
  await createMember(server, { email: admin.email });
});

test('account deletion gives every contributed card a new revision, across batches', async () => {
  const { book, members } = await createTeam(server);
  const [admin, contributor] = members;
  const names = Array.from({ length: 260 }, (_name, index) => `Person ${index}`);
  await importFile(contributor, ['Name', ...names].join('\n'), { bookId: book.id }).expect(200);
  await contributor.api.delete('/account').send({ password: PASSWORD }).expect(204);
  const { body } = await admin.api.get('/cards').query({ bookId: book.id, limit: 1000 });
  assert.deepEqual(
    body.items.map(({ fields, ownerId, revision }) => [fields.fullName, ownerId, revision]),
    names.map((name) => [name, null, 2]),
  );
});
