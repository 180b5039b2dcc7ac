import { test } from 'node:test';
import { createManualCard } from '../apps/api/test/support/cards';
import { createTeam } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getVisibleText, openApp, selectTab } from './support/app';
import { expect, launchBrowser } from './support/browser';

const server = await startTestServer();
const browser = await launchBrowser();

test('a removed member loses the book on refresh, and the card that they added stays in it', async () => {
  const { book, members } = await createTeam(server);
  const [admin, colleague] = members;
  const card = await createManualCard(colleague, { fullName: 'Priya Raman' }, book.id);
  const colleaguePage = await openApp(browser, server, colleague);
  await selectTab(colleaguePage, book.name);
  await expect(getCardRows(colleaguePage)).toHaveText([/Priya Raman/]);

  const adminPage = await openApp(browser, server, admin, { path: `books/${book.id}` });
  await getButton(adminPage, 'Remove Member 2').click();
  await getButton(adminPage, 'Remove').click();
  await expect(getVisibleText(adminPage, '1 card · 1 member', { exact: true })).toBeVisible();

  await colleaguePage.reload();
  await expect(getVisibleText(colleaguePage, 'No cards yet')).toBeVisible();
  await expect(colleaguePage.getByRole('tab', { name: book.name })).toHaveCount(0);
  await colleaguePage.getByRole('searchbox').fill('priya');
  await expect(getVisibleText(colleaguePage, 'No cards match')).toBeVisible();
  await colleaguePage.goto(`${server.url}/app/cards/${card.id}`);
  await expect(getVisibleText(colleaguePage, 'This card isn’t here')).toBeVisible();
});
