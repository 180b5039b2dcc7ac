import AxeBuilder from '@axe-core/playwright';
import { STAFF_IDLE_TIMEOUT_MINUTES } from '@deckle/shared';
import { afterEach, test } from 'node:test';
import { MINUTE_MS } from '../apps/api/src/lib/time';
import { getCard } from '../apps/api/test/support/cards';
import { createMember, provisionStaff } from '../apps/api/test/support/clients';
import { getButton } from './support/app';
import { DESKTOP, expect, launchBrowser, openPage } from './support/browser';
import {
  addCardInReview,
  getCrop,
  getShownTask,
  openConsole,
  startReviewServer,
  submitStaffSignIn,
  typeAnswer,
} from './support/console';

const server = await startReviewServer({ allowsSoleOperator: true });
const browser = await launchBrowser();
const member = await createMember(server);

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  for (const table of ['staffSessions', 'cards']) await server.context.db.deleteFrom(table).execute();
});

async function openTask(reviewFields, options) {
  const cardId = await addCardInReview(server, member, 'english-desk', reviewFields);
  const page = await openConsole(browser, server, options);
  await expect(page.getByRole('textbox')).toBeFocused();
  return { page, input: page.getByRole('textbox'), pollCard: () => expect.poll(() => getCard(member, cardId)) };
}

async function expectAccessible(page) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.map(({ id, nodes }) => [id, nodes[0].html])).toEqual([]);
  }
}

/** Resolves, once the frame after the next Enter is drawn, with the milliseconds since that key event. */
function measureNextPaint(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) =>
        addEventListener('keydown', ({ key, timeStamp }) => {
          if (key === 'Enter') requestAnimationFrame(() => setTimeout(() => resolve(performance.now() - timeStamp)));
        }),
      ),
  );
}

test('sign-in shows its errors, keeps the input, and the page breaks no content security rule', async () => {
  const page = await openPage(browser, 'about:blank', DESKTOP);
  const problems = [];
  page.on('request', (request) => request.url().startsWith(server.url) || problems.push(request.url()));
  await page.exposeFunction('reportViolation', (directive) => problems.push(directive));
  await page.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) => window.reportViolation(event.violatedDirective)),
  );
  await page.goto(`${server.url}/ops`);
  await getButton(page, 'Sign in').click();
  await expect(page.getByText('Enter the six-digit code.')).toBeVisible();

  const login = await provisionStaff(server);
  await submitStaffSignIn(page, server, { ...login, password: 'wrong password' });
  await expect(page.getByRole('alert')).toHaveText('The e-mail address, password or code is wrong.');
  await expect(page.getByLabel('E-mail')).toHaveValue(login.email);
  await expectAccessible(page);

  await submitStaffSignIn(page, server, login);
  await expect(page.getByRole('heading')).toHaveText('The queue is empty');
  await expectAccessible(page);
  expect(problems).toEqual([]);
});

test('the next crop shows without the network, an answer can be undone, and none is lost', async (context) => {
  const { page, input, pollCard } = await openTask(['fullName']);
  await expect
    .poll(() => page.evaluate(() => performance.getEntries().filter(({ name }) => name.endsWith('/crop')).length))
    .toBe(2);
  await page.context().setOffline(true);
  const paint = measureNextPaint(page);
  const task = await typeAnswer(page, server, 'Typo');
  const [nextSource, paintMs] = await Promise.all([getCrop(page).getAttribute('src'), paint]);
  await page.keyboard.press('Alt+z');
  expect(nextSource).not.toContain(task.id);
  context.diagnostic(`The next crop was painted ${Math.round(paintMs)} ms after Enter`);
  await expect(input).toHaveValue('Typo');

  await input.clear();
  await typeAnswer(page, server);
  await typeAnswer(page, server);
  await expect(page.getByRole('alert')).toContainText("Can't connect");
  await page.context().setOffline(false);
  await pollCard().toMatchObject({
    fields: { fullName: 'Isadore Monahan' },
    fieldStates: { fullName: { verification: 'verified' } },
  });
});

test('a reload shows the same task, and leaving the page sends the held answer', async () => {
  const { page, pollCard } = await openTask(['company']);
  const task = await getShownTask(page, server);
  await page.reload();
  expect((await typeAnswer(page, server)).id).toBe(task.id);
  await page.goto('about:blank');
  await pollCard().toMatchObject({ status: 'ready' });
});

test('in Japanese, the Enter that confirms an IME conversion does not submit, and an invalid answer is explained', async () => {
  const { page, input } = await openTask(['phone'], { locale: 'ja-JP' });
  const task = await getShownTask(page, server);
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', { text: '６７', selectionStart: 2, selectionEnd: 2 });
  await page.keyboard.press('Enter');
  await page.keyboard.insertText('６７');
  await input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  expect((await getShownTask(page, server)).id).toBe(task.id);

  await typeAnswer(page, server, 'x');
  await expect(input).toHaveAccessibleDescription(/算用数字、スペース/);
  await expectAccessible(page);
  await getButton(page, 'English').click();
  await expect(page.getByRole('heading')).toHaveText('Phone');
});

test('shortcuts zoom, rotate and give the other answers', async () => {
  const { page, pollCard } = await openTask(['company', 'title', 'address']);
  const { width } = await getCrop(page).boundingBox();
  await page.keyboard.press('Alt+ArrowUp');
  await expect.poll(async () => (await getCrop(page).boundingBox()).width).toBeGreaterThan(width);
  await page.keyboard.press('Alt+r');
  await expect(getCrop(page)).toHaveCSS('rotate', '90deg');

  for (let taskCount = 1; taskCount <= 3; taskCount++) {
    const { fieldKey } = await getShownTask(page, server);
    if (fieldKey === 'title') {
      await page.keyboard.type('Managing Director');
      await page.keyboard.press('Alt+w');
      await expectAccessible(page);
      await page.keyboard.type('Dep');
    }
    await page.keyboard.press({ company: 'Alt+k', address: 'Alt+x', title: 'Enter' }[fieldKey]);
    await expect(page.getByText(`Answered: ${taskCount}`)).toBeVisible();
  }
  await getButton(page, 'Sign out').click();
  await expect(page.getByRole('heading')).toHaveText('Staff sign-in');
  await pollCard().toMatchObject({
    fields: { department: 'Managing Director' },
    fieldStates: { company: { verification: 'unverified' } },
    unassignedText: expect.arrayContaining([expect.stringContaining('Orchard Road')]),
  });
});

test('the console signs out after the idle timeout although it polls', async () => {
  const page = await openConsole(browser, server);
  const [cookie] = await page.context().cookies();
  await page.clock.setFixedTime(Date.now() + (STAFF_IDLE_TIMEOUT_MINUTES - 1) * MINUTE_MS);
  await expect(page.getByRole('alert')).toContainText('signed out in a minute');
  await page.clock.setFixedTime(Date.now() + STAFF_IDLE_TIMEOUT_MINUTES * MINUTE_MS);
  await expect(page.getByRole('alert')).toContainText('without input');
  const headers = { cookie: `${cookie.name}=${cookie.value}` };
  await expect.poll(async () => (await fetch(`${server.url}/ops/auth/session`, { headers })).status).toBe(401);
});

test('a supervisor sees the queue and no card data, and disables an operator', async () => {
  const { page: operatorPage } = await openTask(['company']);
  const email = await operatorPage.getByText('@staff.example').textContent();
  const page = await openConsole(browser, server, { role: 'supervisor' });
  await expect(page.getByRole('definition').first()).toHaveText('1');
  await expect(page.getByRole('img', { name: /answers in the last 24 hours/ })).toBeVisible();
  expect(await page.content()).not.toMatch(/oakhythe|monahan/i);
  await expectAccessible(page);

  const row = page.getByRole('row', { name: email });
  await getButton(row, 'Disable').click();
  await getButton(page.getByRole('dialog'), 'Disable').click();
  await expect(row).toContainText('Disabled');
  await expect(operatorPage.getByRole('alert')).toHaveText('Your session has ended. Sign in again.');
});
