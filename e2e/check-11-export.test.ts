import assert from 'node:assert/strict';
import { test } from 'node:test';
import ExcelJS from 'exceljs';
import { createManualCard } from '../apps/api/test/support/cards';
import { createTeam } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, openApp } from './support/app';
import { DESKTOP, launchBrowser } from './support/browser';

const server = await startTestServer({ hasWorker: true });
const browser = await launchBrowser();
const {
  book,
  members: [member, colleague],
} = await createTeam(server);
for (const fullName of ['髙橋 美咲', 'Noor Haddad']) await createManualCard(member, { fullName });
await createManualCard(colleague, { fullName: 'Priya Raman' }, book.id);

async function downloadNames(page, submitLabel) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, submitLabel).click()]);
  assert.match(download.suggestedFilename(), /\.xlsx$/);
  const [sheet] = (await new ExcelJS.Workbook().xlsx.readFile(await download.path())).worksheets;
  return sheet.getRows(2, sheet.rowCount - 1).map((row) => row.getCell('A').text);
}

test('exporting the personal book downloads a spreadsheet with its cards', async () => {
  const page = await openApp(browser, server, member);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Export').click();
  assert.deepEqual(await downloadNames(page, 'Export 2 cards'), ['Noor Haddad', '髙橋 美咲']);
});

test('exporting two books downloads one spreadsheet with the cards of both', async () => {
  const page = await openApp(browser, server, member, { path: 'export', device: DESKTOP });
  await page.getByRole('checkbox', { name: book.name }).click();
  assert.deepEqual(await downloadNames(page, 'Export 3 cards'), ['Noor Haddad', '髙橋 美咲', 'Priya Raman']);
});
