import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOOPBACK_POLICY } from '../../../../dev/outboundPolicy';
import { createManualCard } from '../support/cards';
import { createMember } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { startCardDavStandIn, startHttpServer } from './cardDavStandIn';

const server = await startTestServer({ outboundPolicy: LOOPBACK_POLICY });
const { credentials, vCardsByPath } = await startCardDavStandIn();

test('an account is stored encrypted, receives cards without memos, and can be disconnected', async () => {
  const member = await createMember(server);
  const { api } = member;
  const card = await createManualCard(member);
  await api.post('/memos').send({ cardId: card.id, text: 'Confidential' }).expect(201);
  await api.put('/carddav-account').send(credentials).expect(200);
  const { password, ...account } = credentials;
  await api.get('/carddav-account').expect(200, { account: { ...account, addressBookName: 'Contacts' } });
  const [row] = await server.context.db.selectFrom('carddavAccounts').selectAll().execute();
  assert.ok(!row.contentEncrypted.includes(password));

  await api.put(`/cards/${card.id}/online-contact`).expect(204);
  assert.match(vCardsByPath.get(`/dav/${card.id}.vcf`), /^FN:Ada Byron/m);
  assert.doesNotMatch(vCardsByPath.get(`/dav/${card.id}.vcf`), /Confidential/);

  await api.delete('/carddav-account').expect(204);
  assert.equal((await api.put(`/cards/${card.id}/online-contact`)).body.code, 'carddav_not_connected');
});

test('a failed connection names its cause and stores nothing', async () => {
  const { api } = await createMember(server);
  const getServerUrl = async (handleRequest) => `http://127.0.0.1:${await startHttpServer(handleRequest)}`;
  const overridesByCode = {
    carddav_credentials_rejected: { password: 'wrong' },
    carddav_address_book_missing: { serverUrl: await getServerUrl((_request, response) => response.end('<html>')) },
    carddav_unreachable: { serverUrl: await getServerUrl((request) => request.socket.destroy()) },
  };
  for (const [code, overrides] of Object.entries(overridesByCode)) {
    assert.equal((await api.put('/carddav-account').send({ ...credentials, ...overrides })).body.code, code);
  }
  await api.get('/carddav-account').expect(200, { account: null });
});

test('the production policy is the default', async () => {
  const { api } = await createMember(await startTestServer());
  assert.equal((await api.put('/carddav-account').send(credentials)).body.code, 'carddav_address_refused');
});
