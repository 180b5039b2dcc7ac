import { test } from 'node:test';
import { createEmailAddress, PASSWORD, takeVerificationCode } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getInput, getVisibleText, skipMyCardSetup, submitSignUp } from './support/app';
import { expect, launchBrowser, openPage } from './support/browser';

const EMPTY_BOOK_MESSAGE = 'No cards yet — tap Scan to add your first card.';

const server = await startTestServer();
const browser = await launchBrowser();

test('a new account sees the empty Card Book and the Scan button, also after a reload', async () => {
  const email = createEmailAddress();
  const page = await openPage(browser, `${server.url}/app`);

  await submitSignUp(page, { displayName: 'Ada Byron', email, password: PASSWORD });
  await getInput(page, 'Verification code').fill(await takeVerificationCode(server, email));
  await getButton(page, 'Verify').click();
  await skipMyCardSetup(page);

  await expect(getVisibleText(page, EMPTY_BOOK_MESSAGE)).toBeVisible();
  await expect(getButton(page, 'Scan')).toBeInViewport({ ratio: 1 });

  await page.reload();
  await expect(getVisibleText(page, EMPTY_BOOK_MESSAGE)).toBeVisible();
});
