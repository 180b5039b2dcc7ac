import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createManualCard } from '../apps/api/test/support/cards';
import { createMember, takeMail } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getInput, getVisibleText, openApp } from './support/app';
import { expect, launchBrowser, openPage } from './support/browser';

const server = await startTestServer();
const browser = await launchBrowser();

async function importSample(page, name) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, /Choose a file/).click()]);
  await chooser.setFiles(fileURLToPath(new URL(`../apps/api/test/formats/samples/${name}`, import.meta.url)));
  await getButton(page, 'Import').click();
}

test('import offers encodings after a decoding failure, and lists bad rows by number', async () => {
  const page = await openApp(browser, server, await createMember(server), { path: 'import' });
  await importSample(page, 'japanese-shift-jis.csv');
  await expect(page.getByRole('alert')).toContainText('encoding is not UTF-8');
  await page.getByRole('radio', { name: 'Shift_JIS' }).click();
  await getButton(page, 'Import').click();
  await getButton(page, 'Import another file').click();
  await importSample(page, 'typed-semicolons.csv');
  await expect(getVisibleText(page, /^Row \d+$/)).toHaveText(['Row 6', 'Row 7']);
  await getButton(page, 'Done').click();
  await expect(getCardRows(page)).toHaveText([/Amélie Fournier/, /Tom Weller/, /小野寺 健/]);
});

test('a card is downloaded as a vCard, mailed, and shared by a link until that is revoked', async () => {
  const member = await createMember(server);
  const card = await createManualCard(member, { fullName: 'Noor Haddad' });
  const page = await openApp(browser, server, member, { path: `cards/${card.id}` });
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Download vCard').click()]);
  assert.match(await readFile(await download.path(), 'utf8'), /^N:Haddad;Noor;;;/m);

  await getButton(page, 'Share').click();
  await getButton(page, /Send by e-mail/).click();
  await getInput(page, 'Recipient’s e-mail').fill('friend@kite.example');
  await getButton(page, 'Send').click();
  await expect(getVisibleText(page, 'Sending to friend@kite.example')).toBeVisible();
  assert.match((await takeMail(server, 'friend@kite.example')).text, /Noor Haddad/);

  await getButton(page, 'Share').click();
  await getButton(page, /Share a link/).click();
  await getButton(page, 'Create link').click();
  const visitorPage = await openPage(browser, await getVisibleText(page, `${server.url}/s/`).textContent());
  await expect(visitorPage.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible();
  await getButton(page, 'Revoke').click();
  await expect(getVisibleText(page, 'This card has no active links.')).toBeVisible();
  await visitorPage.reload();
  await expect(visitorPage.getByRole('heading', { name: 'This card is not available' })).toBeVisible();
});
