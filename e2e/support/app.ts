import { expect, openPage, PHONE } from './browser';

/** Screens that are covered stay in the document, so text locators must exclude them. */
export function getVisibleText(page, text, options = {}) {
  return page.getByText(text, options).filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getInput(page, label) {
  return page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible'));
}

export function getCardRows(page) {
  return page.getByTestId('card-row').filter({ visible: true });
}

/** Selects a tab of the tab bar or the sidebar, or a book's tab. */
export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function submitSignIn(page, { email, password }) {
  await page.locator('input[autocomplete="email"]').fill(email);
  const passwordInput = page.locator('input[autocomplete="current-password"]');
  await passwordInput.fill(password);
  await Promise.all([page.waitForResponse('**/sync'), passwordInput.press('Enter')]);
  await expect(page).not.toHaveURL(/\/sign-in/);
}

/** Signs `member` in on a new device, with the offer of My Card already declined, and opens `path` under /app. */
export async function openApp(browser, server, member, { path = 'cards', device = PHONE } = {}) {
  await member.api.put('/profile-card').send({ hasSeenSetup: true }).expect(200);
  const page = await openPage(browser, `${server.url}/app/${path}`, device);
  await expect(page).toHaveURL(/\/sign-in/);
  await submitSignIn(page, member);
  return page;
}

/** Signs up from the Sign-in screen, and stops at the question for the e-mail code. */
export async function submitSignUp(page, { displayName, email, password }) {
  await getButton(page, 'Create an account').click();
  await getInput(page, 'Your name').fill(displayName);
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
}

export async function skipMyCardSetup(page) {
  await expect(page).toHaveURL(/\/my-card\/setup/);
  await getButton(page, 'Skip for now').click();
}
