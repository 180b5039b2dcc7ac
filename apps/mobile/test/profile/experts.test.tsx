import { commonErrors, expertEndpoints } from '@deckle/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { expectText, fillInputs, pressControl, setSwitch } from '../screens/steps';
import { renderApp } from '../support/renderApp';
import { createPage } from '../support/server';
import { ISSUED_PROFILE, setUpProfile } from './profileServer';

const MEMBER = { userId: randomUUID(), name: 'Omar Aziz', title: 'Broker', company: 'Harbourline' };
const EXPERT = { ...MEMBER, fields: ['Logistics'], skills: ['Customs'], bio: '' };

function createRequest(direction, message = '') {
  return {
    id: randomUUID(),
    direction,
    state: 'pending',
    member: MEMBER,
    message,
    createdAt: new Date().toISOString(),
  };
}

/** The directory holds `EXPERT`, whom no keyword matches. */
async function setUpDirectory(profileOverrides = { ...ISSUED_PROFILE, allowLinking: true }) {
  const member = await setUpProfile(profileOverrides);
  const { server } = member;
  const requests = [];
  server.route(expertEndpoints.listExperts, ({ query }) => createPage(query.q ? [] : [EXPERT], query));
  server.route(expertEndpoints.listExpertTags, () => EXPERT);
  server.route(expertEndpoints.getExpert, () => ({ ...EXPERT, exchangeRequest: requests[0] ?? null }));
  server.route(expertEndpoints.getExpertProfile, () => ({ fields: [], skills: [], bio: '', visible: false }));
  server.route(expertEndpoints.updateExpertProfile, ({ body }) => body);
  server.route(expertEndpoints.requestExchange, ({ body }) => (requests[0] = createRequest('sent', body.message)));
  server.route(expertEndpoints.answerExchangeRequest, ({ body }) => Object.assign(requests[0], body));
  server.route(expertEndpoints.withdrawExchangeRequest, () => void requests.pop());
  server.route(expertEndpoints.listExchangeRequests, ({ query }) =>
    createPage(
      requests.filter(({ direction, state }) => direction === query.direction && state === (query.state ?? state)),
      query,
    ),
  );
  return { ...member, requests };
}

test('the field filter and the keyword are combined, and no match offers to clear them', async () => {
  const { server } = await setUpDirectory();
  await renderApp('experts');
  await pressControl('Field');
  await pressControl('Logistics', 'radio');
  await fillInputs({ 'Search experts': ' welding ' });
  await expectText('No experts match');
  expect(server.getRequests(expertEndpoints.listExperts).at(-1).query).toMatchObject({
    q: 'welding',
    field: 'Logistics',
  });
  await pressControl('Show all experts');
  await expectText('Broker · Harbourline');
});

test('a member without My Card sets it up, returns to the expert, consents and sends the request', async () => {
  const { profile, requests } = await setUpDirectory({});
  await renderApp(`experts/${EXPERT.userId}`);
  for (const name of [
    'Request card exchange',
    'Set up My Card',
    'Save',
    'Request card exchange',
    'Turn on',
    'Send request',
  ])
    await pressControl(name);
  await expectText(/^Request sent/);
  expect([profile.allowLinking, requests.length]).toEqual([true, 1]);
});

test('a rate-limited request keeps its message, and a sent one can be withdrawn', async () => {
  const { server, requests } = await setUpDirectory();
  server.failNext(expertEndpoints.requestExchange, commonErrors.rate_limited);
  await renderApp(`experts/${EXPERT.userId}`);
  await pressControl('Request card exchange');
  await fillInputs({ 'Message (optional)': 'About a shipment' });
  await pressControl('Send request');
  await expectText(commonErrors.rate_limited.en);
  for (const name of ['Send request', 'View requests']) await pressControl(name);
  await expectText('About a shipment');
  await pressControl('Withdraw: Omar Aziz');
  await expectText('No requests');
  expect(requests).toEqual([]);
});

test.each([
  ['Accept', 'Accepted'],
  ['Decline', 'Declined'],
])('a received request is announced and answered with %s', async (action, expectedBadge) => {
  const { requests } = await setUpDirectory();
  requests.push(createRequest('received'));
  await renderApp('experts');
  await expectText('1 member wants to exchange cards with you.');
  for (const name of ['View requests', `${action}: Omar Aziz`]) await pressControl(name);
  await expectText(expectedBadge);
  expect(screen.queryByLabelText('Accept: Omar Aziz')).toBeNull();
});

test('the expert profile validates typed tags and splits them at Latin and Japanese commas', async () => {
  const { listBodies } = await setUpDirectory();
  await renderApp('experts/profile');
  await fillInputs({ Fields: 'x'.repeat(41), Skills: [...'abcdefghijklmnop'].join(',') });
  await pressControl('Save');
  await expectText('Use at most 40 characters.');
  await expectText('Enter at most 15.');
  await fillInputs({ Fields: '物流、貿易法務', Skills: 'SQL, sql,, Trade law, ' });
  await setSwitch('List me in the directory', true);
  await pressControl('Save');
  const expectedBody = { fields: ['物流', '貿易法務'], skills: ['SQL', 'Trade law'], bio: '', visible: true };
  await waitFor(() => expect(listBodies(expertEndpoints.updateExpertProfile)).toEqual([expectedBody]));
});
