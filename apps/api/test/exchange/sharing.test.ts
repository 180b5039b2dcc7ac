import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../src/lib/time';
import { SHARE_MAILS_PER_USER } from '../../src/services/exchange/cardSharing';
import { createManualCard } from '../support/cards';
import { createEmailAddress, createMember, createTeam, takeMail } from '../support/clients';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const {
  book,
  members: [admin, colleague],
} = await createTeam(server);
const card = await createManualCard(admin, { fullName: 'Ada Byron' }, book.id);
await admin.api.post('/memos').send({ cardId: card.id, text: 'Confidential' }).expect(201);

async function createLink(member, cardId = card.id) {
  return (await member.api.post(`/cards/${cardId}/share-links`).send({ lifetimeDays: 1 }).expect(201)).body;
}

async function assertLinkStatus(link, expectedStatus) {
  for (const url of [link.url, `${link.url}/contact.vcf`]) {
    const response = await fetch(url);
    const body = await response.text();
    assert.equal(response.status, expectedStatus);
    assert.match(body, expectedStatus === 200 ? /Ada Byron/ : /This card is not available/);
    assert.doesNotMatch(body, /Confidential/);
  }
}

test('a mail names its sender and carries the vCard without memos', async () => {
  const email = createEmailAddress();
  await admin.api.post(`/cards/${card.id}/share-email`).send({ email }).expect(204);
  const mail = await takeMail(server, email);
  assert.ok(mail.text.includes(admin.email));
  assert.match(mail.attachments[0].content, /^FN:Ada Byron/m);
  assert.doesNotMatch(JSON.stringify(mail), /Confidential/);
});

test('mail needs one valid recipient and a verified sender, and is rate-limited', async () => {
  const sendMail = ({ api }, cardId, email = createEmailAddress()) =>
    api.post(`/cards/${cardId}/share-email`).send({ email });
  await sendMail(colleague, card.id, 'a@acme.example, b@acme.example').expect(400);
  const unverifiedMember = await createMember(server, { isVerified: false });
  await sendMail(unverifiedMember, (await createManualCard(unverifiedMember)).id).expect(403);
  for (let count = 0; count < SHARE_MAILS_PER_USER.maxCount; count++) await sendMail(colleague, card.id).expect(204);
  await sendMail(colleague, card.id).expect(429);
});

test('only its creator lists and revokes a link, and its token is never logged', async () => {
  const link = await createLink(admin);
  await assertLinkStatus(link, 200);
  await admin.api.get(`/cards/${card.id}/share-links`).expect(200, { items: [link], nextCursor: null });
  await colleague.api.get(`/cards/${card.id}/share-links`).expect(200, { items: [], nextCursor: null });
  await colleague.api.delete(`/share-links/${link.id}`).expect(404);
  await admin.api.delete(`/share-links/${link.id}`).expect(204);
  await assertLinkStatus(link, 404);
  assert.ok(!server.logLines.join().includes(link.url.split('/').at(-1)));
});

test('a link ends when its card is deleted, its creator leaves the book, or it expires', async () => {
  const personalCard = await createManualCard(admin);
  const [deletedCardLink, colleagueLink, adminLink] = [
    await createLink(admin, personalCard.id),
    await createLink(colleague),
    await createLink(admin),
  ];
  await admin.api.delete(`/cards/${personalCard.id}`).expect(204);
  await assertLinkStatus(deletedCardLink, 404);
  await admin.api.delete(`/books/${book.id}/members/${colleague.id}`).expect(204);
  await assertLinkStatus(colleagueLink, 404);
  await assertLinkStatus(adminLink, 200);
  server.advanceClock(DAY_MS);
  await assertLinkStatus(adminLink, 404);
});
