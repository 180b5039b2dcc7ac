import { test } from 'node:test';
import { createOcrEngine } from '../apps/api/src/pipeline/ocr/createOcrEngine';
import { createEmailAddress, PASSWORD } from '../apps/api/test/support/clients';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getVisibleText, skipMyCardSetup, submitSignUp } from './support/app';
import { expect, openPage } from './support/browser';
import { launchBrowserWithCamera, scanWithCamera } from './support/scan';

// With no worker, the card stays in `processing` until the test runs the jobs.
const server = await startTestServer({ engine: await createOcrEngine() });
const browser = await launchBrowserWithCamera('english-desk');

test('a photographed card shows "Digitising…" and then the fields that the OCR engine read', async () => {
  const page = await openPage(browser, `${server.url}/app`);
  await submitSignUp(page, { displayName: 'Ada Byron', email: createEmailAddress(), password: PASSWORD });
  await getButton(page, 'Skip for now').click();
  await skipMyCardSetup(page);
  await expect(getVisibleText(page, 'No cards yet')).toBeVisible();

  const creation = page.waitForResponse(`${server.url}/cards`);
  const upload = page.waitForResponse('**/images');
  await scanWithCamera(page);
  expect(await (await creation).json()).toMatchObject({ status: 'processing' });
  expect((await upload).status()).toBe(201);
  await expect(getCardRows(page)).toContainText('Digitising…');

  await server.runJobs();
  await expect(getCardRows(page)).toContainText('Isadore Monahan');
  await expect(getCardRows(page)).not.toContainText('Digitising…');
  await getCardRows(page).click();
  await expect(getButton(page, 'Card actions')).toBeVisible();
  for (const value of ['Isadore Monahan', 'Oakhythe Capital', '6700 5788', 'i.monahan@oakhythe.com.sg']) {
    await expect(getVisibleText(page, value, { exact: true }).first()).toBeVisible();
  }
});
