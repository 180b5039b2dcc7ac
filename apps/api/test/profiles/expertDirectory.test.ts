import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMember } from '../support/clients';
import { createExpert, updateProfile } from '../support/profiles';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const viewer = await createMember(server);
const sarah = await createExpert(
  server,
  { fields: ['Logistics', 'Trade law'], skills: ['JavaScript'], bio: 'Cold\nchain audits' },
  { fields: { phone: '555 0142', address: '9 Wharf Road' } },
);
await createExpert(
  server,
  { fields: ['Logistics'], skills: ['Java', 'センサー'] },
  { fields: { fullName: '青木 由紀', nameReading: 'あおき ゆき' } },
);

async function searchNames(query) {
  return (await viewer.api.get('/experts').query(query).expect(200)).body.items.map(({ name }) => name).sort();
}

test('a keyword matches substrings, and a field or skill matches a whole tag', async () => {
  for (const [query, expectedNames] of [
    [{ q: '', field: '' }, ['Sarah Miller', '青木 由紀']],
    [{ q: 'CHAIN mill' }, ['Sarah Miller']],
    [{ q: 'aoki' }, ['青木 由紀']],
    [{ field: ' logistics ' }, ['Sarah Miller', '青木 由紀']],
    [{ skill: 'java' }, ['青木 由紀']],
    [{ skill: 'ｾﾝｻｰ' }, ['青木 由紀']],
    [{ field: 'Trade law', skill: 'Java' }, []],
  ]) {
    assert.deepEqual(await searchNames(query), expectedNames, JSON.stringify(query));
  }
});

test('the list is paged, and the tags are ranked by use', async () => {
  const { body: firstPage } = await viewer.api.get('/experts?limit=1');
  const { body: lastPage } = await viewer.api.get(`/experts?limit=1&cursor=${firstPage.nextCursor}`);
  assert.deepEqual(
    [firstPage.items[0].name, lastPage.items[0].name, lastPage.nextCursor],
    ['青木 由紀', 'Sarah Miller', null],
  );
  assert.deepEqual((await viewer.api.get('/expert-tags')).body.fields, ['Logistics', 'Trade law']);
});

test('contact details are neither shown nor searchable', async () => {
  const responses = [
    await viewer.api.get('/experts').expect(200),
    await viewer.api.get(`/experts/${sarah.id}`).expect(200),
  ];
  for (const detail of [sarah.email, '555 0142', 'Wharf', sarah.profile.slug]) {
    for (const { text } of responses) assert.ok(!text.includes(detail), detail);
    assert.deepEqual(await searchNames({ q: detail }), []);
  }
});

test('a change of either profile, and opting out, apply to the next search', async () => {
  const expert = await createExpert(server, { skills: ['Welding'] });
  assert.deepEqual(await searchNames({ skill: 'Welding' }), ['Sarah Miller']);
  await updateProfile(expert, { fields: { fullName: 'Sarah Jones' } });
  assert.deepEqual(await searchNames({ skill: 'Welding' }), ['Sarah Jones']);
  await expert.api
    .put('/expert-profile')
    .send({ skills: ['Brazing'] })
    .expect(200);
  assert.deepEqual(await searchNames({ skill: 'Brazing' }), ['Sarah Jones']);
  await expert.api.put('/expert-profile').send({ visible: false }).expect(200);
  assert.deepEqual(await searchNames({ skill: 'Brazing' }), []);
  await viewer.api.get(`/experts/${expert.id}`).expect(404);
});

test('a profile is hidden by default, needs My Card to be listed, and is validated', async () => {
  const { api } = await createMember(server);
  await api
    .put('/expert-profile')
    .send({ skills: [' SQL ', 'ｓｑｌ'] })
    .expect(200, { fields: [], skills: ['SQL'], bio: '', visible: false });
  await api.put('/expert-profile').send({ visible: true }).expect(409);
  const { body } = await api
    .put('/expert-profile')
    .send({ bio: 'x'.repeat(501), fields: [''], skills: [7] })
    .expect(400);
  assert.deepEqual(Object.keys(body.fieldErrors).sort(), ['bio', 'fields', 'skills']);
});
