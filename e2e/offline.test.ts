import { test } from 'node:test';
import { scanCard } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getInput, getVisibleText, openApp } from './support/app';
import { expect } from './support/browser';
import { launchBrowserWithCamera, listServerCards, scanWithCamera } from './support/scan';

const server = await startTestServer({ hasWorker: true });
const browser = await launchBrowserWithCamera('english-desk');

async function addMemo(page, text) {
  await getButton(page, 'Add memo').first().click();
  await getInput(page, 'Memo').fill(text);
  await getButton(page, 'Save').click();
  await expect(getInput(page, 'Memo')).toBeHidden();
}

async function listMemoTexts(member, cardId) {
  return (await member.api.get('/memos').query({ cardId }).expect(200)).body.items.map(({ text }) => text);
}

/** Returns, as text, everything that a script of the page can read from cookies and storage. */
function readPageStorage(page) {
  return page.evaluate(async () => {
    const values = [document.cookie, { ...localStorage }, { ...sessionStorage }];
    for (const { name } of await indexedDB.databases()) {
      const { result: database } = (await new Promise((resolve) => (indexedDB.open(name).onsuccess = resolve))).target;
      const [storeName] = database.objectStoreNames;
      for (const method of ['getAllKeys', 'getAll']) {
        const request = database.transaction(storeName).objectStore(storeName)[method]();
        await new Promise((resolve) => (request.onsuccess = resolve));
        values.push(request.result.filter((value) => !ArrayBuffer.isView(value)));
      }
    }
    return JSON.stringify(values);
  });
}

test('a scan, an edit and a memo made offline survive a reload and reach the server exactly once', async () => {
  const member = await createMember(server);
  const card = await scanCard(server, member);
  const page = await openApp(browser, server, member);
  const context = page.context();
  const acceptedWrites = [];
  context.on('response', (response) => {
    const route = `${response.request().method()} ${new URL(response.url()).pathname.replace(/[\da-f-]{36}/, ':id')}`;
    if (response.ok() && /^(POST|PATCH) \/(cards|memos)/.test(route)) acceptedWrites.push(route);
  });
  await expect(getCardRows(page).locator('img')).toHaveAttribute('src', /^blob:/);
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await context.setOffline(true);
  await scanWithCamera(page);
  await getCardRows(page).filter({ hasText: 'Sarah Miller' }).click();
  await addMemo(page, 'Met at the expo');
  await getButton(page, 'Edit').click();
  await getInput(page, 'Job title').fill('Director');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Card actions')).toBeVisible();

  await page.reload();
  await expect(getVisibleText(page, 'Met at the expo')).toBeVisible();
  await page.goto(`${server.url}/app`);
  await expect(getCardRows(page)).toContainText(['Digitising…', 'Pending']);
  await expect(getCardRows(page).locator('img[src^="blob:"]')).toHaveCount(2);
  await getInput(page, 'Search cards').fill('director');
  await expect(getCardRows(page)).toHaveText([/Sarah Miller/]);
  expect(acceptedWrites).toEqual([]);

  await context.setOffline(false);
  await expect(getCardRows(page)).not.toContainText('Pending');
  await expect
    .poll(() => listServerCards(member))
    .toMatchObject([{ status: 'ready' }, { fields: { title: 'Director' } }]);
  expect(await listMemoTexts(member, card.id)).toEqual(['Met at the expo']);
  expect(acceptedWrites.sort()).toEqual(['PATCH /cards/:id', 'POST /cards', 'POST /cards/:id/images', 'POST /memos']);
  await context.close();
});

test('two tabs share the session and the outbox, and signing out of one clears both', async () => {
  const member = await createMember(server);
  const card = await scanCard(server, member);
  const firstTab = await openApp(browser, server, member, { path: `cards/${card.id}` });
  const context = firstTab.context();
  const secondTab = await context.newPage();
  await expect(getButton(firstTab, 'Card actions')).toBeVisible();
  await Promise.all([firstTab.reload(), secondTab.goto(firstTab.url())]);
  await expect.poll(() => readPageStorage(secondTab)).toContain(card.thumbnailPath);

  const refreshCookie = (await context.cookies()).find(({ name }) => name.includes('refresh'));
  expect(refreshCookie.httpOnly).toBe(true);
  expect(await readPageStorage(firstTab)).not.toContain(refreshCookie.value);

  await context.setOffline(true);
  await addMemo(firstTab, 'From the first tab');
  await addMemo(secondTab, 'From the second tab');
  await expect(getVisibleText(firstTab, 'From the second tab')).toBeVisible();
  await context.setOffline(false);
  await expect.poll(() => listMemoTexts(member, card.id)).toEqual(['From the second tab', 'From the first tab']);
  await expect(getVisibleText(firstTab, 'Pending')).toHaveCount(0);

  await firstTab.goto(`${server.url}/app/settings`);
  await getButton(firstTab, 'Sign out').click();
  await expect(secondTab).toHaveURL(/\/sign-in/);
  await expect
    .poll(() => readPageStorage(secondTab))
    .not.toMatch(new RegExp(`Sarah|${member.email}|${card.thumbnailPath}`));
  await context.close();
});

test('the app has an installable manifest, requests no other host and breaks no security policy', async () => {
  const page = await openApp(browser, server, await createMember(server));
  const problems = [];
  page.on(
    'request',
    (request) => /^http/.test(request.url()) && !request.url().startsWith(server.url) && problems.push(request.url()),
  );
  page.on('pageerror', (error) => problems.push(error.message));
  await page.exposeFunction('reportViolation', (violation) => problems.push(violation));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) =>
      window.reportViolation(`${event.violatedDirective} ${event.blockedURI}`),
    ),
  );

  await page.reload();
  await scanWithCamera(page);
  await expect(getCardRows(page)).toContainText('Sarah Miller');
  expect(problems).toEqual([]);

  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Deckle', startUrl: `${server.url}/app/` },
  });
});
