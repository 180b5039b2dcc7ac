import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCard } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getInput, getVisibleText, openApp, selectTab } from './support/app';
import { expect, launchBrowser } from './support/browser';

const server = await startTestServer();
const browser = await launchBrowser();

test('a colleague who is added to a book sees its cards, and a user of another organisation cannot be added', async () => {
  const admin = await createMember(server, { domain: 'harbour.example', displayName: 'Maya Okafor' });
  const colleague = await createMember(server, { domain: 'harbour.example', displayName: 'Ben Lindqvist' });
  const outsider = await createMember(server, { domain: 'rival.example', displayName: 'Olga Petrova' });
  await colleague.api.post('/organisation').send({ name: 'Harbour' }).expect(200);
  await outsider.api.post('/organisation').send({ name: 'Rival' }).expect(200);
  const card = await createManualCard(admin, { fullName: 'Priya Raman', company: 'Kite Labs' });
  await admin.api.post('/memos').send({ cardId: card.id, text: 'Asked about a job' }).expect(201);

  const page = await openApp(browser, server, admin);
  await selectTab(page, 'Books');
  await getButton(page, 'Join your organisation').click();
  await getButton(page, 'Join').click();
  await getButton(page, 'Shared Books').click();
  await getButton(page, 'New book').click();
  await getInput(page, 'Book name').fill('Expo leads');
  await getButton(page, 'Create').click();
  await getButton(page, 'Add members').click();
  await getButton(page, 'Add Ben Lindqvist').click();
  await expect(getVisibleText(page, 'Member', { exact: true })).toHaveCount(2);

  await page.getByRole('searchbox', { name: 'Search colleagues' }).fill('Olga');
  await expect(getVisibleText(page, 'No colleagues match')).toBeVisible();
  const [book] = (await admin.api.get('/books').expect(200)).body.items;
  const refusal = await admin.api.post(`/books/${book.id}/members`).send({ userId: outsider.id });
  assert.equal(refusal.body.code, 'different_organisation');

  await page.goto(`${server.url}/app/cards/${card.id}`);
  await getButton(page, 'Card actions').click();
  await getButton(page, 'Move to a book').click();
  await expect(getVisibleText(page, 'Your memos stay private.')).toBeVisible();
  await getButton(page, 'Move to Expo leads').click();
  await expect(getVisibleText(page, 'Only you')).toBeVisible();

  const colleaguePage = await openApp(browser, server, colleague, { path: 'books' });
  await colleaguePage.getByRole('button', { name: 'Expo leads' }).click();
  await colleaguePage.getByRole('button', { name: 'View cards' }).click();
  await expect(getCardRows(colleaguePage)).toHaveText([/Priya Raman/]);
  await getCardRows(colleaguePage).click();
  await expect(getButton(colleaguePage, 'Add memo')).toBeVisible();
  await expect(colleaguePage.getByText('Asked about a job')).toHaveCount(0);
});
