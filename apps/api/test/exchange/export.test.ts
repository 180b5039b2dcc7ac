import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { BOOK_EXPORT_FORMATS } from '@deckle/shared';
import { parse } from 'csv-parse/sync';
import { fromBufferPromise } from 'yauzl';
import { fillPersonalBook } from '../../../../bench/support/fillBook';
import { runTransaction } from '../../src/db/store';
import { DAY_MS } from '../../src/lib/time';
import { findCard } from '../../src/models/cards';
import { replaceImages, stageCardImage } from '../../src/services/cards/cardImages';
import { saveCard } from '../../src/services/cards/cardWrites';
import { createBlankPhoto, createManualCard, startScan, uploadImage } from '../support/cards';
import { createMember, createTeam, renewAccessToken } from '../support/clients';
import { startTestServer } from '../support/testServer';
import { downloadFile, importFile, runExport } from './steps';

const server = await startTestServer();
const FIELDS = { fullName: '髙橋 美咲', nameReading: 'タカハシ ミサキ', company: '=青葉', phone: '+81-3-5550-0198' };

async function createCardWithMemo(member, text) {
  const card = await createManualCard(member, FIELDS);
  await member.api.post('/memos').send({ cardId: card.id, text }).expect(201);
  return card;
}

async function downloadArchive(file) {
  const zipFile = await fromBufferPromise(await downloadFile(file));
  const entries = {};
  for await (const entry of zipFile.eachEntry())
    entries[entry.fileName] = await buffer(await zipFile.openReadStreamPromise(entry));
  return entries;
}

/** Stores `bytes` as they are, where an upload would re-encode them to a few hundred kilobytes. */
async function storeFrontImage(cardId, bytes) {
  const frontImagePath = await stageCardImage(server.context, cardId, bytes);
  await runTransaction(server.context, async (transaction) => {
    const card = await findCard(transaction, cardId, { forUpdate: true });
    await saveCard(transaction, card, await replaceImages(transaction, card, { frontImagePath }));
  });
}

test('every format imports as the same card, and as a duplicate in its own book', async () => {
  const member = await createMember(server);
  const card = await createCardWithMemo(member, 'Met at the expo');
  await member.api.post('/memos').send({ cardId: card.id, text: 'Call in May' }).expect(201);
  for (const format of BOOK_EXPORT_FORMATS) {
    const bytes = await downloadFile((await runExport(server, member, format)).files[0]);
    assert.equal((await importFile(member, bytes)).body.duplicateCount, 1);
    const otherMember = await createMember(server);
    await importFile(otherMember, bytes).expect(200);
    assert.deepEqual((await otherMember.api.get('/cards')).body.items[0].fields, FIELDS);
  }
});

test("an export covers the chosen books, without the trash or others' private memos, while its books are readable", async () => {
  const {
    book,
    members: [admin, colleague],
  } = await createTeam(server);
  const movedCard = await createCardWithMemo(admin, 'Private remark');
  await admin.api.patch(`/cards/${movedCard.id}`).send({ bookId: book.id }).expect(200);
  await createCardWithMemo(colleague, 'Own remark');
  await colleague.api.delete(`/cards/${(await createManualCard(colleague)).id}`).expect(204);

  const { id, files } = await runExport(server, colleague, 'csv', ['personal', book.id, book.id]);
  const rows = parse(await downloadFile(files[0]), { bom: true, columns: true });
  assert.deepEqual(
    rows.map((row) => [row.Book, row['Memo count'], row['Memo text']]),
    [
      ['Personal', '1', 'Own remark'],
      ['Sales', '0', ''],
    ],
  );
  const events = await server.context.db.selectFrom('auditEvents').selectAll().where('subjectId', '=', id).execute();
  assert.deepEqual(events.map(({ bookId }) => bookId).sort(), [colleague.id, book.id].sort());
  await admin.api.get(`/exports/${id}`).expect(404);

  await admin.api.delete(`/books/${book.id}/members/${colleague.id}`).expect(204);
  await colleague.api.get(`/exports/${id}`).expect(404);
  assert.equal((await fetch(files[0].url)).status, 404);
  await colleague.api
    .post('/exports')
    .send({ bookIds: [book.id], format: 'csv' })
    .expect(403);
});

test('a second file starts at row 10,001 and no row is dropped', async () => {
  const member = await createMember(server);
  await fillPersonalBook(server.context, member.id, 10_001);
  const { files } = await runExport(server, member, 'csv');
  assert.deepEqual(
    files.map(({ rowCount }) => rowCount),
    [10_000, 1],
  );
  const rows = (await Promise.all(files.map(downloadFile))).flatMap((bytes) =>
    parse(bytes, { bom: true, columns: true }),
  );
  assert.equal(new Set(rows.map((row) => row['E-mail'])).size, 10_001);
});

test('the archive holds the account, memos and images', async () => {
  const member = await createMember(server);
  await createCardWithMemo(member, 'Met at the expo');
  await uploadImage(member, (await startScan(member)).id, await createBlankPhoto()).expect(201);
  const entries = await downloadArchive((await runExport(server, member, 'zip')).files[0]);

  assert.equal(JSON.parse(entries['account.json']).user.email, member.email);
  const [scannedCard, { memos }] = JSON.parse(entries['cards.json']);
  assert.deepEqual([memos[0].text, memos[0].authorName], ['Met at the expo', 'Test Member']);
  assert.equal(entries[scannedCard.images[0]].toString('hex', 0, 3), 'ffd8ff');
});

test('an archive starts a new part after 48 MB of images, and each part holds its own cards and images', async () => {
  const member = await createMember(server);
  const imagesByName = {
    Oldest: Buffer.alloc(8, 1),
    Older: Buffer.alloc(8, 2),
    Newer: Buffer.alloc(24 * 2 ** 20, 3),
    Newest: Buffer.alloc(24 * 2 ** 20, 4),
  };
  for (const [fullName, bytes] of Object.entries(imagesByName)) {
    await storeFrontImage((await createManualCard(member, { fullName })).id, bytes);
    server.advanceClock(1);
  }
  const { files } = await runExport(server, member, 'zip');
  const parts = [];
  for (const file of files) {
    const entries = await downloadArchive(file);
    const cards = JSON.parse(entries['cards.json']);
    for (const { fields, images } of cards) assert.ok(entries[images[0]].equals(imagesByName[fields.fullName]));
    assert.deepEqual(Object.keys(entries), [
      'account.json',
      'cards.json',
      'cards.csv',
      ...cards.flatMap(({ images }) => images),
    ]);
    parts.push([file.name.split('-').at(-1), file.rowCount, cards.map(({ fields }) => fields.fullName)]);
  }
  assert.deepEqual(parts, [
    ['part1.zip', 2, ['Newest', 'Newer']],
    ['part2.zip', 2, ['Older', 'Oldest']],
  ]);
});

test('an export and its files are deleted after a day', async () => {
  const member = await createMember(server);
  const { id, files } = await runExport(server, member, 'xlsx');
  const path = new URL(files[0].url).pathname.split('/').at(-1);
  assert.ok(await server.context.mediaStore.getObject(path));
  server.advanceClock(DAY_MS);
  await server.runJobs();
  await renewAccessToken(member);
  await member.api.get(`/exports/${id}`).expect(404);
  assert.equal(await server.context.mediaStore.getObject(path), undefined);
});
