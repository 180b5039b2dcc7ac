import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY_MS } from '../../src/lib/time';
import { createBlankPhoto } from '../support/cards';
import { createClient, createMember } from '../support/clients';
import { DEFAULT_LINES } from '../support/fakeOcrEngine';
import { createProfileMember, updateProfile } from '../support/profiles';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function scanOwnCard(member, lines = DEFAULT_LINES) {
  server.engine.lines = lines;
  const { body: scan } = await member.api
    .post('/profile-card/scans')
    .attach('image', await createBlankPhoto(), 'card.jpg')
    .expect(202);
  assert.equal(scan.status, 'processing');
  await server.runJobs();
  return (await member.api.get(`/profile-card/scans/${scan.id}`).expect(200)).body;
}

function listMediaRows(member) {
  return server.context.db.selectFrom('mediaObjects').select('id').where('userId', '=', member.id).execute();
}

test('a new member has no online card and has not consented to linking', async () => {
  const member = await createMember(server);
  const { body } = await member.api.get('/profile-card').expect(200);
  assert.deepEqual(
    [body.fields, body.slug, body.url, body.allowLinking, body.hasSeenSetup],
    [{}, null, null, false, false],
  );
  assert.equal((await updateProfile(member, { hasSeenSetup: true })).slug, null);
  await member.api.post('/profile-card/slug').expect(409);
  await member.api.post('/profile-card/background').expect(409);
});

test('the first fields issue a public ten-character slug', async () => {
  const profile = await updateProfile(await createMember(server), { fields: { company: 'Kite Labs' } });
  assert.match(profile.slug, /^[A-Za-z\d]{10}$/);
  assert.deepEqual(
    [profile.url, profile.isPublic, profile.allowLinking],
    [`${server.url}/c/${profile.slug}`, true, false],
  );
});

test('a PUT changes only what it names, and null or an empty string clears a field', async () => {
  const member = await createProfileMember(server);
  await updateProfile(member, { isPublic: false });
  await updateProfile(member, {});
  const profile = await updateProfile(member, { fields: { company: null, title: '', mobile: '０９０ １２３４' } });
  assert.deepEqual(profile, {
    ...member.profile,
    isPublic: false,
    fields: { fullName: 'Sarah Miller', email: member.email, mobile: '090 1234' },
  });
});

test('concurrent first saves share one slug and lose no field', async () => {
  const member = await createMember(server);
  const updates = [{ fullName: 'Ada Byron' }, { company: 'Kite Labs' }];
  const [first, second] = await Promise.all(updates.map((fields) => updateProfile(member, { fields })));
  assert.equal(first.slug, second.slug);
  assert.deepEqual((await member.api.get('/profile-card')).body.fields, Object.assign({}, ...updates));
});

test('invalid fields are refused by name and change nothing', async () => {
  const member = await createProfileMember(server);
  for (const fields of [{ website: 'kitelabs.example' }, { fullName: null, company: ' ' }]) {
    const { body } = await member.api.put('/profile-card').send({ fields, isPublic: false }).expect(400);
    assert.deepEqual(Object.keys(body.fieldErrors), [Object.keys(fields)[0]]);
  }
  await member.api.get('/profile-card').expect(200, member.profile);
});

test("a scan of one's own card returns its fields to that member alone and creates no card", async () => {
  const member = await createMember(server);
  const scan = await scanOwnCard(member);
  assert.deepEqual(
    [scan.status, scan.fields.fullName, scan.fields.email],
    ['ready', 'Sarah Miller', 'sarah.miller@kitelabs.com'],
  );
  for (const path of ['/cards', '/trash']) await member.api.get(path).expect(200, { items: [], nextCursor: null });
  assert.equal((await member.api.get('/profile-card')).body.slug, null);

  const otherMember = await createMember(server);
  await otherMember.api.get(`/profile-card/scans/${scan.id}`).expect(404);
  await otherMember.api.put('/profile-card').send({ photoScanId: scan.id }).expect(404);
});

test('a scan with no text fails and cannot become the photo', async () => {
  const member = await createMember(server);
  const scan = await scanOwnCard(member, []);
  assert.equal(scan.status, 'failed');
  await member.api.put('/profile-card').send({ photoScanId: scan.id }).expect(404);
});

test('a portrait is served square and without metadata, and a replaced or removed one is deleted', async () => {
  const member = await createProfileMember(server);
  const photoPath = `/c/${member.profile.slug}/photo.jpg`;
  await member.api.put('/profile-card/photo').attach('image', Buffer.from('<svg/>'), 'me.svg').expect(415);
  for (const name of ['first.jpg', 'second.jpg'])
    await member.api
      .put('/profile-card/photo')
      .attach('image', await createBlankPhoto(), name)
      .expect(200);
  const { body: jpeg } = await createClient(server).get(photoPath).expect('Content-Type', 'image/jpeg');
  const { width, height, exif } = await sharp(jpeg).metadata();
  assert.deepEqual([width, height, exif], [480, 480, undefined]);

  await member.api.delete('/profile-card/photo').expect(200);
  await createClient(server).get(photoPath).expect(404);
  await server.runJobs();
  assert.deepEqual(await listMediaRows(member), []);
});

test('a scan expires after a day, and the photo that was taken from it stays', async () => {
  const member = await createMember(server);
  const scan = await scanOwnCard(member);
  const { slug, photo } = await updateProfile(member, { fields: scan.fields, photoScanId: scan.id });
  server.advanceClock(DAY_MS);
  await server.runJobs();
  assert.deepEqual(await server.context.db.selectFrom('profileScans').select('id').execute(), []);
  assert.deepEqual(await listMediaRows(member), [{ id: photo.path }]);
  await createClient(server).get(`/c/${slug}/photo.jpg`).expect(200);
});
