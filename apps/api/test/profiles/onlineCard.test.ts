import { mapFieldKeys, MAX_FIELD_LENGTH } from '@deckle/shared';
import fc from 'fast-check';
import ICAL from 'ical.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FAILED_LOOKUPS_PER_CLIENT } from '../../src/services/profiles/failedLookups';
import { renderCardPage } from '../../src/views/onlineCard/cardPage';
import { createBlankPhoto, createManualCard } from '../support/cards';
import { createClient, createMember } from '../support/clients';
import { createProfileMember, updateProfile } from '../support/profiles';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function fetchPublicResponses(slug) {
  const responses = await Promise.all(
    ['', '/contact.vcf', '/photo.jpg'].map((suffix) => createClient(server).get(`/c/${slug}${suffix}`)),
  );
  return responses.map(({ status, text, headers: { date, ...headers } }) => ({ status, text, headers }));
}

async function fetchVCard(slug) {
  const { text } = await createClient(server)
    .get(`/c/${slug}/contact.vcf`)
    .expect(200)
    .expect('Content-Type', 'text/vcard; charset=utf-8');
  for (const line of text.split('\r\n')) assert.ok(Buffer.byteLength(line) <= 75 && !line.includes('\ufffd'));
  const vCard = new ICAL.Component(ICAL.parse(text));
  return Object.fromEntries(vCard.getAllProperties().map((property) => [property.name, property.getFirstValue()]));
}

test('the page has the fields, preview tags and noindex, and neither a script nor the user ID', async () => {
  const { id, email, profile } = await createProfileMember(server, { fields: { phone: '+44 (0)20 7946 0321' } });
  const { text } = await createClient(server)
    .get(`/c/${profile.slug}`)
    .expect(200)
    .expect('X-Robots-Tag', /noindex/)
    .expect('Referrer-Policy', 'no-referrer')
    .expect('Content-Security-Policy', /default-src 'none'/);
  const expectedParts = [
    '<h1>Sarah Miller</h1>',
    `href="mailto:${email}"`,
    'href="tel:+442079460321"',
    `href="/c/${profile.slug}/contact.vcf"`,
    'property="og:title" content="Sarah Miller"',
    'property="og:description" content="Sales Director · Kite Labs"',
    `property="og:url" content="${profile.url}"`,
    'name="robots" content="noindex',
  ];
  for (const part of expectedParts) assert.ok(text.includes(part), part);
  for (const part of ['<script', id, 'Save to my card book']) assert.ok(!text.includes(part), part);
  await createClient(server)
    .get(`/c/${profile.slug}`)
    .set('Accept-Language', 'ja')
    .expect(/lang="ja".*連絡先に保存/s);
  assert.ok(!server.logLines.join('').includes(profile.slug));
});

test('the page stays under 30 KB when every field has its maximum length', async () => {
  const fields = mapFieldKeys(() => '𠮷'.repeat(MAX_FIELD_LENGTH));
  for (const fieldKey of ['phone', 'mobile', 'fax']) fields[fieldKey] = '1'.repeat(MAX_FIELD_LENGTH);
  fields.email = '@kite.example'.padStart(MAX_FIELD_LENGTH, 'a');
  fields.website = 'https://kite.example/'.padEnd(MAX_FIELD_LENGTH, 'a');
  const { profile } = await createProfileMember(server, { fields });
  const { text } = await createClient(server).get(`/c/${profile.slug}`).expect(200);
  assert.ok(Buffer.byteLength(text) < 30_000, `${Buffer.byteLength(text)} bytes`);
});

test('no field value adds an element or an attribute to the page', () => {
  const getDelimiters = (value) => {
    const page = { fields: mapFieldKeys(() => value), pageUrl: server.url, vCardUrl: server.url };
    return renderCardPage(page, { language: 'en', isMember: false }).replace(/[^<>"']/g, '');
  };
  const markup = fc.string({
    minLength: 1,
    unit: fc.constantFrom('<b>', '</title>', '"', "'", '&', ' onload=', 'javascript:', 'x'),
  });
  fc.assert(
    fc.property(markup, (value) => getDelimiters(value) === getDelimiters('x')),
    { seed: 7 },
  );
});

test('an independent parser reads the vCard back, and its UID survives an edit and a new link', async () => {
  const company = `株式会社${'𠮷野'.repeat(30)}; A, B`;
  const member = await createProfileMember(server, {
    fields: { fullName: '𠮷田 花子', nameReading: 'よしだ はなこ', company, department: '営業部' },
  });
  const vCard = await fetchVCard(member.profile.slug);
  assert.deepEqual(
    [vCard.version, vCard.fn, vCard.n, vCard.org, vCard.email],
    ['3.0', '𠮷田 花子', ['𠮷田', '花子', '', '', ''], [company, '営業部'], member.email],
  );
  assert.deepEqual([vCard['x-phonetic-last-name'], vCard['x-phonetic-first-name']], ['よしだ', 'はなこ']);
  assert.notEqual(vCard.uid, member.id);

  await updateProfile(member, { fields: { title: '部長' } });
  const { body: profile } = await member.api.post('/profile-card/slug').expect(200);
  assert.deepEqual(await fetchVCard(profile.slug), { ...vCard, title: '部長' });
});

for (const [state, revokeSlug] of Object.entries({
  private: (member) => updateProfile(member, { isPublic: false }),
  replaced: (member) => member.api.post('/profile-card/slug').expect(200),
  deleted: (member) => member.api.delete('/account').send({ password: member.password }).expect(204),
})) {
  test(`a ${state} slug answers exactly as an unknown one, and nothing was cacheable`, async () => {
    const member = await createProfileMember(server);
    const { slug } = member.profile;
    await member.api
      .put('/profile-card/photo')
      .attach('image', await createBlankPhoto(), 'me.jpg')
      .expect(200);
    for (const { status, headers } of await fetchPublicResponses(slug))
      assert.deepEqual([status, headers['cache-control']], [200, 'no-store']);

    await revokeSlug(member);
    const responses = await fetchPublicResponses(slug);
    assert.deepEqual(responses, await fetchPublicResponses('unknown'));
    for (const { status, text } of responses) assert.ok(status === 404 && text.includes('This card is not available'));
    const viewer = await createMember(server);
    await viewer.api.get(`/online-cards/${slug}`).expect(404);
    await viewer.api.post(`/online-cards/${slug}/save`).expect(404);
  });
}

test('failed look-ups are limited per client, and real cards stay available at the same address', async () => {
  const { profile } = await createProfileMember(server);
  const client = createClient(server);
  for (let index = 0; index < FAILED_LOOKUPS_PER_CLIENT.maxCount; index++)
    await client.get(`/c/unknown${index}`).expect(404);
  await client.get('/c/unknown').expect(429).expect('Retry-After', /^\d+$/);
  await client.get(`/c/${profile.slug}`).expect(200);
  await createClient(server).get('/c/unknown').expect(404);
});

test('saving an online card twice gives one card, which is linked only with consent', async () => {
  for (const allowLinking of [true, false]) {
    const member = await createProfileMember(server, { allowLinking });
    const viewer = await createMember(server);
    const savePath = `/online-cards/${member.profile.slug}/save`;
    await Promise.all([viewer.api.post(savePath).expect(201), viewer.api.post(savePath).expect(201)]);
    const { items } = (await viewer.api.get('/cards')).body;
    assert.deepEqual(
      items.map((card) => [card.fields, card.linkedUserId]),
      [[member.profile.fields, allowLinking ? member.id : null]],
    );
    await member.api.post(savePath).expect(409);
  }
});

test('saving an online card offers to merge it with an older card of that person', async () => {
  const { profile } = await createProfileMember(server);
  const viewer = await createMember(server);
  const olderCard = await createManualCard(viewer, { fullName: 'Sarah Miller', company: 'Former Ltd' });
  const { body: card } = await viewer.api.post(`/online-cards/${profile.slug}/save`).expect(201);
  assert.equal(card.duplicateOfId, olderCard.id);
});
