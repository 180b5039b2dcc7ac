import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { LOOPBACK_POLICY } from '../../../dev/outboundPolicy';
import { readVCardFields } from '../src/formats/vCardReader';
import { createManualCard } from '../test/support/cards';
import { createMember } from '../test/support/clients';
import { startTestServer } from '../test/support/testServer';
import { createTemporaryDirectory, findFreePort, startProgram } from './support/programs';

const LOGIN = { username: 'ann', password: 'pässword 鍵' };
const HEADERS = { Authorization: `Basic ${Buffer.from(`${LOGIN.username}:${LOGIN.password}`).toString('base64')}` };
const ADDRESS_BOOK_XML = `<mkcol xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:carddav"><set><prop>
  <resourcetype><collection/><c:addressbook/></resourcetype><displayname>Clients</displayname>
</prop></set></mkcol>`;

async function startRadicale() {
  const directory = createTemporaryDirectory('radicale');
  const host = `127.0.0.1:${await findFreePort()}`;
  writeFileSync(join(directory, 'users'), `${LOGIN.username}:${LOGIN.password}\n`);
  const configuration = [
    `[server]\nhosts = ${host}`,
    `[auth]\ntype = htpasswd\nhtpasswd_filename = ${directory}/users\nhtpasswd_encryption = plain\ndelay = 0`,
    `[storage]\nfilesystem_folder = ${directory}`,
    '[logging]\nlevel = info',
  ];
  writeFileSync(join(directory, 'config'), configuration.join('\n'));
  await startProgram('radicale', ['--config', join(directory, 'config')]).waitForOutput('server ready');
  return { serverUrl: `http://${host}`, directory };
}

test('saving a card twice updates one Radicale contact and keeps what was added there', async () => {
  const { serverUrl, directory } = await startRadicale();
  const member = await createMember(await startTestServer({ outboundPolicy: LOOPBACK_POLICY }));
  const connectAccount = async (overrides) =>
    (await member.api.put('/carddav-account').send({ serverUrl, ...LOGIN, ...overrides })).body;
  assert.equal((await connectAccount({ password: 'wrong' })).code, 'carddav_credentials_rejected');
  assert.equal((await connectAccount()).code, 'carddav_address_book_missing');
  await fetch(`${serverUrl}/ann/clients/`, { method: 'MKCOL', headers: HEADERS, body: ADDRESS_BOOK_XML });
  assert.equal((await connectAccount()).addressBookName, 'Clients');

  const fields = {
    fullName: '𠮷田 美咲',
    nameReading: 'ヨシダ ミサキ',
    company: 'Marlow, Finch; Co.',
    title: '課長',
    mobile: '090-5550-0142',
    address: '105-0022 東京都港区海岸9-9-9\nみなと物流センタービルディング 12階',
  };
  const card = await createManualCard(member, fields);
  const contactUrl = `${serverUrl}/ann/clients/${card.id}.vcf`;
  const fetchContact = async () => (await fetch(contactUrl, { headers: HEADERS })).text();
  await member.api.put(`/cards/${card.id}/online-contact`).expect(204);
  assert.deepEqual(readVCardFields(await fetchContact()), fields);

  const body = (await fetchContact()).replace('END:VCARD', 'NOTE:Added on the phone\r\nEND:VCARD');
  await fetch(contactUrl, { method: 'PUT', headers: HEADERS, body });
  const changes = { title: '部長', mobile: '080-5550-0123' };
  await member.api.patch(`/cards/${card.id}`).send({ fields: changes }).expect(200);
  await member.api.put(`/cards/${card.id}/online-contact`).expect(204);
  assert.deepEqual(readVCardFields(await fetchContact()), { ...fields, ...changes });
  assert.match(await fetchContact(), /NOTE:Added on the phone/);
  const storedFiles = readdirSync(join(directory, 'collection-root/ann/clients'));
  assert.deepEqual(
    storedFiles.filter((name) => name.endsWith('.vcf')),
    [`${card.id}.vcf`],
  );
});
