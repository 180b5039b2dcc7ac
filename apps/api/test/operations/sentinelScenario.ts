import { LOOPBACK_POLICY } from '../../../../dev/outboundPolicy';
import { findTask } from '../../src/models/transcriptionTasks';
import { DEFAULT_REVIEW_POLICY } from '../../src/services/context';
import { registerActiveKey } from '../../src/services/operations/keyRegistry';
import { startCardDavStandIn } from '../exchange/cardDavStandIn';
import { importFile } from '../exchange/steps';
import { createBlankPhoto, createManualCard, scanCard } from '../support/cards';
import { createClient, createMember, createStaff, PASSWORD, takeMail, waitUntil } from '../support/clients';
import { updateProfile } from '../support/profiles';
import { startTestServer } from '../support/testServer';

// Every personal value below contains "sentinel", or is PHONE_NUMBER. Generated secrets are collected in `secrets`.
const PHONE_NUMBER = '+1 415 555 0199';
const DOMAIN = 'sentinel-corp.example';
const FIELDS = {
  fullName: 'Maria Sentinel',
  nameReading: 'センチネル マリア',
  company: 'Sentinel Trading',
  department: 'Sentinel Sales',
  title: 'Sentinel Director',
  phone: PHONE_NUMBER,
  email: 'maria@sentinel-trading.example',
  address: '1 Sentinel Street',
  website: 'https://sentinel-trading.example',
};
const DOUBTFUL_LINES = [
  { text: 'Sentinel Labs Inc.', height: 40, confidence: 0.4 },
  { text: 'Sarah Sentinel', height: 56 },
  `Tel: ${PHONE_NUMBER}`,
  'sarah.sentinel@kitelabs.com',
];

async function createTeamBook({ owner, colleague }) {
  for (const { api } of [owner, colleague]) await api.post('/organisation').send({ name: 'Sentinel Corp' }).expect(200);
  const { body: book } = await owner.api.post('/books').send({ name: 'Sentinel leads' }).expect(201);
  await owner.api.post(`/books/${book.id}/members`).send({ userId: colleague.id }).expect(201);
  return book;
}

async function useCards({ server, owner, colleague, photo }, bookId) {
  const card = await createManualCard(owner, FIELDS);
  await owner.api
    .patch(`/cards/${card.id}`)
    .send({ fields: { title: 'Sentinel President' } })
    .expect(200);
  await owner.api.post('/memos').send({ cardId: card.id, text: 'Sentinel memo' }).expect(201);
  const cardIds = [card.id, (await scanCard(server, owner, { photo })).id];
  await owner.api.post('/cards/transfer').send({ cardIds, bookId, mode: 'copy', includeMemos: true }).expect(200);
  await owner.api.delete(`/cards/${(await createManualCard(owner, { company: 'Sentinel Trash' })).id}`).expect(204);
  await colleague.api.get('/cards').query({ q: 'sentinel' }).expect(200);
  await colleague.api.post('/sync').send({}).expect(200);
  return card;
}

async function useExchange({ server, owner, secrets, paths }, card, bookId) {
  await importFile(owner, 'Name,Company,Notes\nIvan Sentinel,Sentinel Imports,Sentinel note\n', { bookId }).expect(200);
  for (const format of ['csv', 'vcf', 'xlsx']) {
    const { body } = await owner.api
      .post('/exports')
      .send({ bookIds: ['personal', bookId], format })
      .expect(202);
    await server.runJobs();
    await waitUntil(async () => (await owner.api.get(`/exports/${body.id}`)).body.state === 'done');
    paths.push(`/exports/${body.id}`);
  }
  await owner.api
    .post(`/cards/${card.id}/share-email`)
    .send({ email: `recipient@${DOMAIN}` })
    .expect(204);
  const { pathname } = new URL((await owner.api.post(`/cards/${card.id}/share-links`).send({}).expect(201)).body.url);
  await createClient(server).get(pathname).expect(200);
  secrets.push(pathname.split('/').at(-1));
}

async function useProfiles({ server, owner, colleague, photo, secrets, paths }) {
  for (const member of [owner, colleague]) {
    const { slug } = await updateProfile(member, {
      fields: { ...FIELDS, email: member.email },
      isPublic: true,
      allowLinking: true,
    });
    await createClient(server).get(`/c/${slug}`).expect(200);
    secrets.push(slug);
    paths.push(`/online-cards/${slug}`);
  }
  await owner.api.put('/profile-card/photo').attach('image', photo, 'sentinel.jpg').expect(200);
  const { body: scan } = await owner.api.post('/profile-card/scans').attach('image', photo, 'sentinel.jpg').expect(202);
  await server.runJobs();
  await waitUntil(async () => (await owner.api.get(`/profile-card/scans/${scan.id}`)).body.status === 'ready');
  await owner.api.post('/profile-card/background').expect(201);
  const expertise = { fields: ['Sentinel law'], skills: ['Sentinel audits'], bio: 'Sentinel bio', visible: true };
  await colleague.api.put('/expert-profile').send(expertise).expect(200);
  await owner.api.get('/experts').query({ q: 'sentinel' }).expect(200);
  const { body: request } = await owner.api
    .post('/exchange-requests')
    .send({ expertId: colleague.id, message: 'Sentinel greeting' })
    .expect(201);
  await colleague.api.patch(`/exchange-requests/${request.id}`).send({ state: 'accepted' }).expect(200);
}

async function useAccounts({ server, owner, colleague, secrets }) {
  const visitor = createClient(server);
  await visitor.post('/auth/signin').send({ email: owner.email, password: 'sentinel password' }).expect(401);
  await visitor.post('/auth/signin').type('json').send('{"email": sentinel').expect(400);
  await visitor.get('/c/sentinel').expect(404);
  await visitor.get('/sentinel?q=sentinel').expect(404);
  await visitor.post('/auth/forgot-password').send({ email: owner.email }).expect(204);
  secrets.push((await takeMail(server, owner.email)).text.match(/[A-Z\d-]{12,}/)[0].replaceAll('-', ''));
  await colleague.api
    .put('/account/work-email')
    .send({ email: `pending@${DOMAIN}` })
    .expect(200);
}

/** Uses the features that any running server offers to members. `paths` are further resources that `owner` can read. */
export async function runMemberScenario(server, photo) {
  const owner = await createMember(server, { domain: DOMAIN, displayName: 'Olive Sentinel' });
  const colleague = await createMember(server, { domain: DOMAIN, displayName: 'Colin Sentinel' });
  const secrets = [
    'sentinel',
    'センチネル',
    PHONE_NUMBER,
    '4155550199',
    PASSWORD,
    owner.accessToken,
    owner.refreshToken,
  ];
  const scenario = { server, owner, colleague, photo, secrets, paths: [] };
  await useAccounts(scenario);
  const book = await createTeamBook(scenario);
  scenario.card = await useCards(scenario, book.id);
  await useProfiles(scenario);
  await useExchange(scenario, scenario.card, book.id);
  return scenario;
}

/** Finishes the review of one card, and leaves another in review with a task leased. */
async function useOperatorReview({ server, owner, secrets }) {
  const operator = await createStaff(server);
  secrets.push(operator.email, operator.password, operator.totpSecret);
  const leaseTask = async () => (await operator.api.get('/ops/tasks/next')).body;
  server.engine.lines = DOUBTFUL_LINES;
  await scanCard(server, owner);
  for (let task = await leaseTask(); task.id; task = await leaseTask()) {
    const text =
      task.fieldKey === 'company' ? 'Sentinel Typed Inc.' : (await findTask(server.context, task.id)).content.ocrText;
    await operator.api.post(`/ops/tasks/${task.id}`).send({ text }).expect(204);
  }
  await scanCard(server, owner);
  await operator.api.get(new URL((await leaseTask()).cropUrl).pathname).expect(200);
  return operator;
}

/** Starts a test server and uses every feature, after which every table has a row. */
export async function runSentinelScenario(dependencies = {}) {
  const reviewPolicy = { ...DEFAULT_REVIEW_POLICY, allowsSoleOperator: true, knownAnswerShare: 0 };
  const server = await startTestServer({ reviewPolicy, outboundPolicy: LOOPBACK_POLICY, ...dependencies });
  await registerActiveKey(server.context);
  const scenario = await runMemberScenario(server, await createBlankPhoto());
  const { owner, card, secrets } = scenario;
  const { credentials } = await startCardDavStandIn();
  await owner.api.put('/carddav-account').send(credentials).expect(200);
  await owner.api.put(`/cards/${card.id}/online-contact`).expect(204);
  secrets.push(...Object.values(credentials));
  const operator = await useOperatorReview(scenario);
  // No job runs after this, so the mail stays in the queue.
  await owner.api
    .post(`/cards/${card.id}/share-email`)
    .send({ email: `queued@${DOMAIN}` })
    .expect(204);
  return { ...scenario, operator };
}
