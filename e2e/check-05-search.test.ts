import { test } from 'node:test';
import { createManualCard } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getVisibleText, openApp } from './support/app';
import { expect, launchBrowser } from './support/browser';

const server = await startTestServer();
const browser = await launchBrowser();

test('searching "kite" among three cards returns only the card of Kite Labs', async () => {
  const member = await createMember(server);
  await createManualCard(member, { fullName: 'Priya Raman', company: 'Kite Labs' });
  await createManualCard(member, { fullName: 'Kate White', company: 'Kit Systems' });
  await createManualCard(member, { fullName: '山田 太郎', nameReading: 'ヤマダ タロウ', company: 'みなと物産' });
  const page = await openApp(browser, server, member);
  const searchBox = page.getByRole('searchbox', { name: 'Search cards' });
  await expect(getCardRows(page)).toHaveCount(3);

  await searchBox.pressSequentially('kite');
  await expect(getCardRows(page)).toHaveText([/Priya Raman.*Kite Labs/]);
  await expect(page.getByTestId('search-match')).toHaveText(['Kite']);

  await searchBox.fill('yamada');
  await expect(getCardRows(page)).toHaveText([/山田 太郎/]);
  await expect(page.getByTestId('search-match')).toHaveText(['ヤマダ']);

  await searchBox.fill('kites');
  await expect(getVisibleText(page, 'No cards match')).toBeVisible();

  await getButton(page, 'Clear search').click();
  await expect(getCardRows(page)).toHaveCount(3);
});
