import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createManualCard, scanCard } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getInput, getVisibleText, openApp, selectTab } from './support/app';
import { DESKTOP, expect, launchBrowser } from './support/browser';

const NAMES = ['Dana Cruz', 'Chen Wei', 'Bea Holm', 'Ari Levi'];

const server = await startTestServer();
const browser = await launchBrowser();

/** Opens a book that lists `NAMES` in order. */
async function openCardBook(testContext) {
  const member = await createMember(server);
  for (const fullName of NAMES.toReversed()) await createManualCard(member, { fullName });
  const page = await openApp(browser, server, member, { device: DESKTOP });
  testContext.after(() => page.context().close());
  await expect(getCardRows(page)).toHaveText(NAMES.map((name) => new RegExp(name)));
  return { page, member };
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function assertIsLeftOf(leftLocator, rightLocator) {
  const [left, right] = [await leftLocator.boundingBox(), await rightLocator.boundingBox()];
  assert.ok(left.x + left.width <= right.x, `The right edge ${left.x + left.width} exceeds the left edge ${right.x}`);
}

test('the list stays beside the open card, and Back, Forward and reload work with no other host', async (testContext) => {
  const { page } = await openCardBook(testContext);
  const origins = new Set();
  page.on('request', (request) => request.url().startsWith('http') && origins.add(new URL(request.url()).origin));

  await getCardRows(page).nth(0).click();
  await getCardRows(page).nth(2).click();
  await assertIsLeftOf(getCardRows(page).nth(2), getHeading(page, NAMES[2]));

  await page.goBack();
  await expect(getHeading(page, NAMES[0])).toBeVisible();
  await page.goForward();
  await expect(getHeading(page, NAMES[2])).toBeVisible();
  await page.reload();
  await expect(getHeading(page, NAMES[2])).toBeVisible();
  await expect(getCardRows(page).nth(2)).toHaveAttribute('aria-current', 'true');

  await selectTab(page, 'Books');
  await selectTab(page, 'Settings');
  await expect(page).toHaveURL(`${server.url}/app/settings`);
  await expect(page).toHaveTitle('Settings · Deckle');
  await page.goBack();
  await expect(getHeading(page, 'Shared Books')).toBeVisible();
  assert.deepEqual([...origins], [server.url]);
});

test('the keyboard alone opens, edits, annotates and searches cards', async (testContext) => {
  const { page } = await openCardBook(testContext);

  for (const [key, name] of [
    ['j', NAMES[0]],
    ['j', NAMES[1]],
    ['k', NAMES[0]],
  ]) {
    await page.keyboard.press(key);
    await expect(getHeading(page, name)).toBeVisible();
  }

  await page.keyboard.press('m');
  await expect(getInput(page, 'Memo')).toBeFocused();
  await page.keyboard.type('Send the deck');
  for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(getVisibleText(page, 'Send the deck')).toHaveCount(1);

  await page.keyboard.press('e');
  await getInput(page, 'Name').press('Enter');
  await expect(getInput(page, 'Company')).toBeFocused();
  await page.keyboard.type('Jensen');
  await getButton(page, 'Save').press('Space');
  await expect(getCardRows(page).first()).toContainText('Jensen');

  await page.keyboard.press('/');
  await page.keyboard.type('jensen');
  await expect(getCardRows(page)).toHaveCount(1);
});

test('Shift and Control clicks select cards, and their deletion can be undone', async (testContext) => {
  const { page } = await openCardBook(testContext);

  await getCardRows(page).nth(0).click();
  await getCardRows(page)
    .nth(2)
    .click({ modifiers: ['Shift'] });
  await expect(getHeading(page, '3 selected')).toBeVisible();
  await getCardRows(page)
    .nth(0)
    .click({ modifiers: ['ControlOrMeta'] });
  await expect(getHeading(page, '2 selected')).toBeVisible();
  await page.keyboard.press('Delete');
  await expect(getCardRows(page)).toHaveText([new RegExp(NAMES[0]), new RegExp(NAMES[3])]);

  await getButton(page, 'Undo').click();
  await expect(getCardRows(page)).toHaveCount(NAMES.length);
});

test('the image is beside the edit form, and leaving with unsaved changes asks first', async (testContext) => {
  const { page, member } = await openCardBook(testContext);
  const card = await scanCard(server, member);
  await page.goto(`${server.url}/app/cards/${card.id}`);
  await getButton(page, 'Edit').click();
  await getInput(page, 'Department').fill('Research');
  await assertIsLeftOf(getButton(page, 'View Front in full screen'), getInput(page, 'Department'));

  await page.goBack();
  await getButton(page, 'Keep editing').click();
  await expect(getInput(page, 'Department')).toHaveValue('Research');

  await selectTab(page, 'Settings');
  await getButton(page, 'Discard').click();
  await expect(getHeading(page, 'Settings')).toBeVisible();
});

test('an unknown address says so and leads to the cards', async (testContext) => {
  const { page } = await openCardBook(testContext);
  await page.goto(`${server.url}/app/no/such/page`);
  await expect(getHeading(page, 'Page not found')).toBeVisible();
  await getButton(page, 'Go to your cards').click();
  await expect(getCardRows(page)).toHaveCount(NAMES.length);
});

test('the error of a field at the bottom edge of a form scrolls into view', async (testContext) => {
  const { page } = await openCardBook(testContext);
  await page.setViewportSize({ ...DESKTOP.viewport, height: 600 });
  await page.keyboard.press('n');
  await getInput(page, 'Name').fill('Pat Doe');
  await getInput(page, 'Website').fill('not a web address');
  await getInput(page, 'Website').evaluate((input) => input.scrollIntoView({ block: 'end' }));
  await getButton(page, 'Save').click();
  await expect(getVisibleText(page, /^Enter a web address/)).toBeInViewport({ ratio: 0.9 });
});

test('search results that fill several screens scroll to the last one', async (testContext) => {
  const { page, member } = await openCardBook(testContext);
  for (let number = 1; number <= 30; number++) await createManualCard(member, { fullName: `Guest ${number}.` });
  await page.reload();
  await getInput(page, 'Search cards').fill('guest');
  await expect(getVisibleText(page, '30 cards')).toBeVisible();
  await getCardRows(page).first().hover();
  await expect
    .poll(() => page.mouse.wheel(0, 1000).then(() => getCardRows(page).last().textContent()))
    .toContain('Guest 1.');
});
