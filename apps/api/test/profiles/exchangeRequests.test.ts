import { EXCHANGE_COOLDOWN_DAYS } from '@deckle/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/time';
import { requestExchange, REQUESTS_PER_MEMBER } from '../../src/services/experts/exchangeRequests';
import { createMember, takeMail } from '../support/clients';
import { createExpert, createProfileMember, updateProfile } from '../support/profiles';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function sendRequest(requester, expert) {
  return requester.api.post('/exchange-requests').send({ expertId: expert.id, message: 'About customs' });
}

function sendAnswer(member, request, state) {
  return member.api.patch(`/exchange-requests/${request.id}`).send({ state });
}

async function listItems(member, path) {
  return (await member.api.get(path).expect(200)).body.items;
}

async function createPendingRequest() {
  const expert = await createExpert(server);
  const requester = await createExpert(server, {}, { fields: { fullName: 'Omar Aziz' } });
  const { body: request } = await sendRequest(requester, expert).expect(201);
  return { expert, requester, request };
}

test('a request notifies the expert once and reveals no contact details', async () => {
  const { expert, requester, request } = await createPendingRequest();
  await sendRequest(requester, expert).expect(201, request);
  assert.match((await takeMail(server, expert.email)).text, /^Omar Aziz/);
  assert.ok(!server.mails.some(({ to }) => to === expert.email));
  const member = { userId: requester.id, name: 'Omar Aziz', title: 'Sales Director', company: 'Kite Labs' };
  assert.deepEqual(await listItems(expert, '/exchange-requests?state=pending'), [
    { ...request, direction: 'received', member },
  ]);
  assert.deepEqual(await listItems(expert, '/exchange-requests?direction=sent'), []);
  assert.deepEqual((await requester.api.get(`/experts/${expert.id}`)).body.exchangeRequest, request);
  await sendRequest(expert, requester).expect(409, /exchange_request_received/);
});

test('an expert who turned exchange mail off gets none', async () => {
  const expert = await createExpert(server);
  await expert.api.patch('/account').send({ isExchangeMailEnabled: false }).expect(200);
  await sendRequest(await createProfileMember(server), expert).expect(201);
  await server.runJobs();
  assert.ok(!server.mails.some(({ to }) => to === expert.email));
});

test("accepting, even twice at once, gives each party the other's linked card once", async () => {
  const { expert, requester, request } = await createPendingRequest();
  await Promise.all([
    sendAnswer(expert, request, 'accepted').expect(200),
    sendAnswer(expert, request, 'accepted').expect(200),
  ]);
  for (const [owner, counterpart] of [
    [expert, requester],
    [requester, expert],
  ]) {
    const cards = await listItems(owner, '/cards');
    assert.deepEqual(
      cards.map((card) => [card.linkedUserId, card.fields]),
      [[counterpart.id, counterpart.profile.fields]],
    );
  }
  assert.match((await takeMail(server, requester.email)).subject, /accepted/);
});

test('only the expert answers, and only the requester withdraws', async () => {
  const { expert, requester, request } = await createPendingRequest();
  const otherMember = await createProfileMember(server);
  for (const member of [requester, otherMember]) await sendAnswer(member, request, 'accepted').expect(404);
  for (const member of [expert, otherMember]) await member.api.delete(`/exchange-requests/${request.id}`).expect(404);
  assert.deepEqual(await listItems(otherMember, '/exchange-requests'), []);
  await requester.api.delete(`/exchange-requests/${request.id}`).expect(204);
  await sendAnswer(expert, request, 'accepted').expect(404);
});

test('asking and accepting need My Card, consent and a visible expert other than oneself', async () => {
  const { expert, requester, request } = await createPendingRequest();
  await sendRequest(await createMember(server), expert).expect(409, /profile_card_required/);
  for (const options of [{ allowLinking: false }, { isVerified: false }])
    await sendRequest(await createProfileMember(server, options), expert).expect(409, /linking_required/);
  await sendRequest(requester, await createExpert(server, { visible: false })).expect(404);
  await sendRequest(expert, expert).expect(409, /own_card/);
  await updateProfile(expert, { allowLinking: false });
  await sendAnswer(expert, request, 'accepted').expect(409, /linking_required/);
  assert.deepEqual(await listItems(requester, '/cards'), []);
});

test('requests are limited per member, and their list is paged', async () => {
  const requester = await createProfileMember(server);
  for (let index = 0; index < REQUESTS_PER_MEMBER.maxCount; index++)
    await sendRequest(requester, await createExpert(server)).expect(201);
  await sendRequest(requester, await createExpert(server))
    .expect(429)
    .expect('Retry-After', /^\d+$/);
  const { items, nextCursor } = (await requester.api.get('/exchange-requests?limit=6')).body;
  const remainingItems = await listItems(requester, `/exchange-requests?cursor=${nextCursor}`);
  assert.deepEqual([...items, ...remainingItems], await listItems(requester, '/exchange-requests'));
});

test('withdrawing and asking again is limited per expert', async () => {
  const { expert, requester, request } = await createPendingRequest();
  await requester.api.delete(`/exchange-requests/${request.id}`).expect(204);
  const { body: secondRequest } = await sendRequest(requester, expert).expect(201);
  await requester.api.delete(`/exchange-requests/${secondRequest.id}`).expect(204);
  await sendRequest(requester, expert).expect(429);
});

test('declining shares nothing and blocks a new request until the cooldown ends', async () => {
  const { expert, requester, request } = await createPendingRequest();
  await sendAnswer(expert, request, 'declined').expect(200);
  await sendAnswer(expert, request, 'accepted').expect(409);
  for (const member of [expert, requester]) assert.deepEqual(await listItems(member, '/cards'), []);
  await requester.api.delete(`/exchange-requests/${request.id}`).expect(409);
  await sendRequest(requester, expert).expect(409, /exchange_cooldown/);
  server.advanceClock(EXCHANGE_COOLDOWN_DAYS * DAY_MS);
  const nextRequest = await requestExchange(server.context, { requesterId: requester.id, expertId: expert.id }, '');
  assert.equal(nextRequest.state, 'pending');
});
