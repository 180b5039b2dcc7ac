import { createCardContent } from '@deckle/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runTransaction } from '../../src/db/store';
import { MINUTE_MS } from '../../src/lib/time';
import { buildCard } from '../../src/models/storedCard';
import { insertCards } from '../../src/services/cards/cardWrites';
import { LINK_BATCH_SIZE } from '../../src/services/linking/linkJobs';
import { createManualCard, getCard, scanCard } from '../support/cards';
import { createEmailAddress, createMember, createStaff, takeVerificationCode } from '../support/clients';
import { DEFAULT_LINES } from '../support/fakeOcrEngine';
import { createProfileMember, updateProfile, verifyWorkEmail } from '../support/profiles';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const viewer = await createMember(server);

function saveCardOf(email, fields = {}) {
  return createManualCard(viewer, { fullName: 'Sarah Miller', title: 'Intern', email, ...fields });
}

function buildCardOf(email, owner) {
  const content = createCardContent({ fullName: 'Sarah Miller', email }, 'imported');
  return buildCard(server.context.getNow(), { ...content, bookId: owner.id, ownerId: owner.id });
}

async function editCard(card, update) {
  return (await viewer.api.patch(`/cards/${card.id}`).send(update).expect(200)).body;
}

async function getSyncedCard(card) {
  await server.runJobs();
  return getCard(viewer, card.id);
}

function listPastValues(card) {
  return card.history.map(({ value }) => value);
}

test('a card saved after the member joined links at once and keeps what the profile lacks', async () => {
  const member = await createProfileMember(server);
  const card = await saveCardOf(member.email, { fullName: 'Sally Miller', fax: '555 0100' });
  assert.equal(card.linkedUserId, member.id);
  assert.deepEqual(card.fields, { ...member.profile.fields, fax: '555 0100' });
  assert.deepEqual(card.fieldStates.title, { source: 'linked', verification: 'verified' });
  assert.deepEqual(listPastValues(card), ['Sally Miller', 'Intern']);
});

test('a card saved before the member joined links once they consent, in any letter case', async () => {
  const email = createEmailAddress();
  const card = await saveCardOf(email.toUpperCase());
  const member = await createProfileMember(server, { email, allowLinking: false });
  assert.deepEqual(await getSyncedCard(card), card);
  await updateProfile(member, { allowLinking: true });
  const linkedCard = await getSyncedCard(card);
  assert.deepEqual([linkedCard.linkedUserId, linkedCard.fields], [member.id, member.profile.fields]);
});

test('an address links only to the member who has verified it', async () => {
  const member = await createProfileMember(server, { isVerified: false });
  const otherMember = await createProfileMember(server, { fields: { email: member.email } });
  assert.deepEqual([member.profile.isEmailVerified, otherMember.profile.isEmailVerified], [false, false]);
  const card = await saveCardOf(member.email);
  assert.equal((await getSyncedCard(card)).linkedUserId, null);
  await member.api
    .post('/auth/verify-email')
    .send({ code: await takeVerificationCode(server, member.email) })
    .expect(200);
  assert.equal((await getSyncedCard(card)).linkedUserId, member.id);
});

test('a job applies changed and removed fields, records the old values and leaves memos alone', async () => {
  const member = await createProfileMember(server, { fields: { mobile: '555 0199' } });
  const card = await saveCardOf(member.email);
  const { body: memo } = await viewer.api.post('/memos').send({ cardId: card.id, text: 'Met in Osaka' }).expect(201);
  const { fields } = await updateProfile(member, { fields: { title: 'CEO', mobile: null } });
  assert.deepEqual(await getCard(viewer, card.id), card);
  const updatedCard = await getSyncedCard(card);
  assert.deepEqual(updatedCard.fields, fields);
  assert.deepEqual(listPastValues(updatedCard), ['Sales Director', '555 0199', 'Intern']);
  assert.deepEqual((await viewer.api.get(`/memos?cardId=${card.id}`)).body.items, [memo]);
});

test("a viewer's edit lasts, also in a copy, until the member changes that field", async () => {
  const member = await createProfileMember(server);
  const card = await editCard(await saveCardOf(member.email), { fields: { title: 'Buyer', company: null } });
  assert.deepEqual([card.linkedUserId, card.fields.title, card.fields.company], [member.id, 'Buyer', undefined]);
  const { body: copies } = await viewer.api
    .post('/cards/transfer')
    .send({ cardIds: [card.id], bookId: 'personal', mode: 'copy' })
    .expect(200);
  assert.deepEqual([copies.items[0].linkedUserId, copies.items[0].fields], [member.id, card.fields]);
  await updateProfile(member, { fields: { department: 'Export' } });
  assert.deepEqual((await getSyncedCard(card)).fields, { ...card.fields, department: 'Export' });
  await updateProfile(member, { fields: { title: 'CEO' } });
  const updatedCard = await getSyncedCard(card);
  assert.deepEqual([updatedCard.fields.title, updatedCard.history[0].value], ['CEO', 'Buyer']);
});

test("changing a card's address decides its link again", async () => {
  const member = await createProfileMember(server);
  const otherMember = await createProfileMember(server, { fields: { fullName: 'Omar Aziz' } });
  const email = createEmailAddress();
  const card = await editCard(await saveCardOf(member.email), { fields: { email } });
  assert.deepEqual([card.linkedUserId, card.fields], [null, { ...member.profile.fields, email }]);
  const relinkedCard = await editCard(card, { fields: { email: otherMember.email } });
  assert.deepEqual([relinkedCard.linkedUserId, relinkedCard.fields], [otherMember.id, otherMember.profile.fields]);
});

test('the save that links a card keeps the other values that it typed', async () => {
  const member = await createProfileMember(server);
  const card = await editCard(await saveCardOf(createEmailAddress()), {
    fields: { email: member.email, title: 'Buyer' },
  });
  assert.deepEqual([card.linkedUserId, card.fields], [member.id, { ...member.profile.fields, title: 'Buyer' }]);
});

test('a scan links, unless its address is doubtful, which waits for confirmation', async () => {
  const member = await createProfileMember(server, { email: 'sarah.miller@kitelabs.com' });
  assert.equal((await scanCard(server, viewer)).linkedUserId, member.id);
  server.engine.lines = DEFAULT_LINES.map((line) => (line === member.email ? { text: line, confidence: 0.6 } : line));
  const card = await scanCard(server, viewer);
  assert.deepEqual([card.fields.email, card.fieldStates.email.verification], [member.email, 'unverified']);
  await updateProfile(member, { fields: { title: 'CEO' } });
  assert.equal((await getSyncedCard(card)).linkedUserId, null);
  assert.equal((await editCard(card, { confirmedFields: ['email'] })).linkedUserId, member.id);
});

test('operators get no task for a doubtful field that the link supplies', async () => {
  const operator = await createStaff(server);
  const email = 's.miller@kitelabs.com';
  server.engine.lines = DEFAULT_LINES.with(2, { text: 'Sales Manager', confidence: 0.4 }).with(4, email);
  const card = await scanCard(server, viewer);
  assert.equal(card.status, 'review');
  await createProfileMember(server, { email });
  assert.equal((await getSyncedCard(card)).status, 'ready');
  assert.equal((await scanCard(server, viewer)).status, 'ready');
  server.advanceClock(5 * MINUTE_MS);
  await operator.api.get('/ops/tasks/next').expect(204);
});

test('a shared address links only while the card does not name someone else', async () => {
  const email = 'info@shared.example';
  const earlierCard = await saveCardOf(email, { fullName: 'Omar Aziz' });
  const member = await createProfileMember(server, { email });
  assert.equal((await getSyncedCard(earlierCard)).linkedUserId, null);
  assert.equal((await saveCardOf(email, { fullName: 'Omar Aziz' })).linkedUserId, null);
  const card = await saveCardOf(email);
  await updateProfile(member, { fields: { fullName: 'Sarah Jones' } });
  assert.equal((await getSyncedCard(card)).fields.fullName, 'Sarah Jones');
  assert.equal((await editCard(card, { fields: { fullName: 'Omar Aziz' } })).linkedUserId, null);
});

test('a link follows the member to a new address, which viewers get only once it is verified', async () => {
  const member = await createProfileMember(server);
  const card = await saveCardOf(member.email);
  const email = createEmailAddress('new-employer.example');
  await updateProfile(member, { fields: { email, company: 'New Employer' } });
  assert.deepEqual((await getSyncedCard(card)).fields, { ...card.fields, company: 'New Employer' });
  await verifyWorkEmail(server, member, email);
  const updatedCard = await getSyncedCard(card);
  assert.deepEqual([updatedCard.linkedUserId, updatedCard.fields.email], [member.id, email]);

  await member.api.delete('/account/work-email').expect(200);
  assert.equal((await saveCardOf(email)).linkedUserId, null);
  await createProfileMember(server, { email, fields: { fullName: 'Omar Aziz' } });
  assert.deepEqual(await getSyncedCard(card), updatedCard);
});

for (const [cause, endLinking] of Object.entries({
  'withdrawing consent': (member) => updateProfile(member, { allowLinking: false, fields: { title: 'Private' } }),
  'deleting the account': (member) => member.api.delete('/account').send({ password: member.password }).expect(204),
})) {
  test(`${cause} unlinks in a new revision and leaves the last values`, async () => {
    const member = await createProfileMember(server);
    const card = await saveCardOf(member.email);
    await endLinking(member);
    assert.equal((await saveCardOf(member.email)).linkedUserId, null);
    const { linkedUserId, revision, fields, history } = await getSyncedCard(card);
    assert.deepEqual([linkedUserId, revision, fields, history], [null, card.revision + 1, card.fields, card.history]);
  });
}

test('an update reaches every card when there are more than two batches', async () => {
  const member = await createProfileMember(server);
  const owner = await createMember(server);
  const cards = Array.from({ length: 2 * LINK_BATCH_SIZE + 1 }, () => buildCardOf(member.email, owner));
  await runTransaction(server.context, (transaction) => insertCards(transaction, owner.id, cards));
  await updateProfile(member, { fields: { title: 'President' } });
  await server.runJobs();
  assert.equal((await owner.api.get('/cards?q=president&limit=1000')).body.items.length, cards.length);
});

test('a card that commits just after the consent job has run is linked by the second pass', async () => {
  const member = await createProfileMember(server, { allowLinking: false });
  const card = buildCardOf(member.email, viewer);
  await runTransaction(server.context, async (transaction) => {
    await insertCards(transaction, viewer.id, [card]);
    await updateProfile(member, { allowLinking: true });
    await server.runJobs();
  });
  server.advanceClock(MINUTE_MS);
  assert.equal((await getSyncedCard(card)).linkedUserId, member.id);
});
