import { AxeBuilder } from '@axe-core/playwright';
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { readQrCodes } from '../apps/api/src/pipeline/image/readQrCodes';
import { createBlankPhoto } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { createProfileMember } from '../apps/api/test/support/profiles';
import { getButton, getInput, getVisibleText, openApp, selectTab, submitSignIn } from './support/app';
import { expect, openPage, PHONE, startFullServer } from './support/browser';
import { launchBrowserWithCamera } from './support/scan';

const server = await startFullServer();
const browser = await launchBrowserWithCamera('english-dark');

async function downloadFile(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

async function decodeImage(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, ...info };
}

test('a scanned My Card gives a link that a signed-out browser without JavaScript can view and save', async () => {
  const page = await openPage(browser, `${server.url}/app`, {
    ...PHONE,
    permissions: ['camera', 'clipboard-read', 'clipboard-write'],
  });
  await submitSignIn(page, await createMember(server));
  for (const name of ['Scan my card', 'Take photo', 'Confirm']) await getButton(page, name).click();
  await expect(getInput(page, 'E-mail')).toHaveValue('shirley@kelbrook.co.uk');
  await getInput(page, 'Name').fill('Shirley Adams');
  await getButton(page, 'Save').click();

  const url = await getVisibleText(page, /\/c\/\w{10}$/).textContent();
  const qrCode = page.getByRole('img', { name: 'QR code of your online card' });
  assert.deepEqual(await readQrCodes(await decodeImage(await qrCode.screenshot())), [url]);
  await getButton(page, 'Copy link').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(url);
  await selectTab(page, 'Cards');
  await expect(getVisibleText(page, 'No cards yet')).toBeVisible();

  const visitorPage = await openPage(browser, url, { ...PHONE, javaScriptEnabled: false });
  await expect(visitorPage.getByRole('heading', { name: 'Shirley Adams' })).toBeVisible();
  await expect(visitorPage.getByRole('img', { name: 'The paper card' })).not.toHaveJSProperty('naturalWidth', 0);
  await expect(visitorPage.getByText('Save to my card book')).toHaveCount(0);
  const vCard = await downloadFile(visitorPage, visitorPage.getByRole('link', { name: 'Save contact' }));
  assert.equal(vCard.name, 'Shirley Adams.vcf');
  assert.match(vCard.bytes.toString(), /^N:Adams;Shirley;.*shirley@kelbrook\.co\.uk/ms);
});

test('the meeting background downloads at 1920x1080 with the QR code of the link', async () => {
  const member = await createProfileMember(server);
  const page = await openApp(browser, server, member, { path: 'my-card' });
  await getButton(page, 'Meeting background').click();
  const image = await decodeImage((await downloadFile(page, getButton(page, 'Download image'))).bytes);
  assert.deepEqual([image.width, image.height, await readQrCodes(image)], [1920, 1080, [member.profile.url]]);
});

test('a signed-in member saves an online card to their card book', async () => {
  const { profile } = await createProfileMember(server);
  const page = await openApp(browser, server, await createMember(server));
  await page.goto(profile.url);
  await page.getByRole('link', { name: 'Save to my card book' }).click();
  await getButton(page, 'Save to my card book').click();
  await expect(page).toHaveURL(/\/app\/cards\/[\da-f-]{36}$/);
  await expect(getVisibleText(page, 'Linked member')).toBeVisible();
});

test('a signed-out member returns to the online card after their first sign-in', async () => {
  const { profile } = await createProfileMember(server);
  const page = await openPage(browser, profile.url);
  await page.getByRole('link', { name: 'Open in Deckle' }).click();
  await submitSignIn(page, await createMember(server));
  await getButton(page, 'Save to my card book').click();
  await expect(getVisibleText(page, 'Linked member')).toBeVisible();
});

test('the page passes axe in both themes, fits 320 px and requests only its own photo', async () => {
  const { api, profile } = await createProfileMember(server, {
    fields: { fullName: 'W'.repeat(60), website: `https://kite.example/${'w'.repeat(80)}` },
  });
  await api
    .put('/profile-card/photo')
    .attach('image', await createBlankPhoto(), 'me.jpg')
    .expect(200);
  for (const colorScheme of ['light', 'dark']) {
    const page = await openPage(browser, profile.url, { viewport: { width: 320, height: 640 }, colorScheme });
    const resourceUrls = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name));
    assert.deepEqual(resourceUrls, [`${profile.url}/photo.jpg`]);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
    assert.deepEqual((await new AxeBuilder({ page }).analyze()).violations, []);
  }
});
