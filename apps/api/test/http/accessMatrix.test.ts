import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ROUTES } from '../../src/routes';
import { createBlankPhoto, createManualCard } from '../support/cards';
import { createClient, createMember, createStaff, createTeam } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { MEMBER_ROUTES, PUBLIC_ROUTES, RESOURCE_ROUTES, STAFF_ROUTES } from './accessRules';

const SECRET_NAME = 'Confidential Contact';
const server = await startTestServer();
const photo = await createBlankPhoto();
const { members, domain } = await createTeam(server, 3);
const [owner, removedMember, anotherMember] = members;
const anonymous = { api: createClient(server) };
const operator = await createStaff(server);

function getRouteKey({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

function sendRequest({ api }, { method, path }, { params = {}, query = {}, body, file } = {}) {
  const request = api[method](path.replace(/:(\w+)/g, (_match, name) => params[name] ?? randomUUID())).query(query);
  return file ? request.field(body).attach(...file, 'upload') : request.send(body);
}

/** Sends the request as each of `actors`, none of whom may see the secret name. */
async function getStatuses(actors, endpoint, request) {
  const responses = await Promise.all(actors.map((actor) => sendRequest(actor, endpoint, request)));
  for (const { text } of responses) assert.ok(!text?.includes(SECRET_NAME));
  return responses.map(({ status }) => status);
}

/** Creates a book of the owner, with cards that `contributor` added before being removed. */
async function createFixture(contributor) {
  const { body: book } = await owner.api.post('/books').send({ name: 'Matrix' }).expect(201);
  await owner.api.post(`/books/${book.id}/members`).send({ userId: contributor.id }).expect(201);
  const [card, otherCard] = await Promise.all(
    [1, 2].map(() => createManualCard(contributor, { fullName: SECRET_NAME }, book.id)),
  );
  await owner.api.delete(`/books/${book.id}/members/${contributor.id}`).expect(204);
  return { owner, removedMember, anotherMember, book, card, otherCard, photo };
}

async function checkPublicRoute(endpoint) {
  const statuses = await getStatuses([anonymous, anotherMember, removedMember, operator], endpoint);
  assert.equal(endpoint.access, 'public');
  assert.equal(new Set(statuses).size, 1, 'A session changed the answer of a public route');
}

async function checkMemberRoute(endpoint) {
  assert.deepEqual(await getStatuses([anonymous, operator], endpoint), [401, 401]);
  // Some of these routes end the caller's session or membership, so each gets members of its own.
  const callers = [await createMember(server, { domain }), await createMember(server, { domain })];
  for (const { api } of callers) await api.post('/organisation').send({ name: 'Acme' }).expect(200);
  await owner.api.delete(`/cards/${(await createFixture(callers[0])).card.id}`).expect(204);
  for (const status of await getStatuses(callers, endpoint))
    assert.ok(status < 500 && status !== 401, `Unexpected status ${status}`);
}

async function checkStaffRoute(endpoint, expected) {
  const request = endpoint.body && { body: { isUnreadable: true, isEnabled: true } };
  assert.deepEqual(await getStatuses([anonymous, anotherMember, removedMember], endpoint, request), [401, 401, 401]);
  const staff = [await createStaff(server), await createStaff(server, { role: 'supervisor' })];
  assert.deepEqual(await getStatuses(staff, endpoint, request), expected);
}

async function checkResourceRoute(endpoint, { createRequest, deniedStatus, ownerStatus }) {
  const request = await createRequest(await createFixture(removedMember));
  const statuses = await getStatuses([anonymous, anotherMember, removedMember, operator], endpoint, request);
  assert.deepEqual(statuses, [401, deniedStatus, deniedStatus, 401]);
  await sendRequest(owner, endpoint, request).expect(ownerStatus ?? endpoint.status ?? (endpoint.response ? 200 : 204));
}

for (const { endpoint } of ROUTES) {
  const key = getRouteKey(endpoint);
  test(key, async () => {
    if (PUBLIC_ROUTES.includes(key)) await checkPublicRoute(endpoint);
    else if (MEMBER_ROUTES.includes(key)) await checkMemberRoute(endpoint);
    else if (key in STAFF_ROUTES) await checkStaffRoute(endpoint, STAFF_ROUTES[key]);
    else if (key in RESOURCE_ROUTES) await checkResourceRoute(endpoint, RESOURCE_ROUTES[key]);
    else assert.fail(`${key} has no entry in accessRules.ts`);
  });
}

test('every rule names an existing route, once', () => {
  const keys = [...PUBLIC_ROUTES, ...MEMBER_ROUTES, ...Object.keys(STAFF_ROUTES), ...Object.keys(RESOURCE_ROUTES)];
  assert.deepEqual(keys.sort(), ROUTES.map(({ endpoint }) => getRouteKey(endpoint)).sort());
});
