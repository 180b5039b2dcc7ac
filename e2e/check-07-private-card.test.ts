import { test } from 'node:test';
import { createProfileMember } from '../apps/api/test/support/profiles';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getVisibleText, openApp } from './support/app';
import { expect, launchBrowser, openPage } from './support/browser';

const server = await startTestServer();
const browser = await launchBrowser();

/** Navigates instead of reloading, so that the browser may use its cache. */
async function expectHeadingAt(page, url, heading) {
  await page.goto('about:blank');
  await page.goto(url);
  await expect(page.getByRole('heading')).toHaveText(heading);
}

test('turning the online card off, or replacing its link, makes the link unavailable', async () => {
  const member = await createProfileMember(server);
  const { url } = member.profile;
  const page = await openApp(browser, server, member, { path: 'my-card' });
  const visitorPage = await openPage(browser, url);
  const publicSwitch = page.getByRole('switch', { name: 'Public online card' });

  await publicSwitch.click();
  await expect(getVisibleText(page, 'Your online card is off')).toBeVisible();
  await expectHeadingAt(visitorPage, url, 'This card is not available');

  await publicSwitch.click();
  await expect(getVisibleText(page, url)).toBeVisible();
  await expectHeadingAt(visitorPage, url, 'Sarah Miller');

  await getButton(page, /^Replace link/).click();
  await getButton(page, 'Replace').click();
  const link = getVisibleText(page, `${server.url}/c/`);
  await expect(link).not.toHaveText(url);
  await expectHeadingAt(visitorPage, url, 'This card is not available');
  await expectHeadingAt(visitorPage, await link.textContent(), 'Sarah Miller');
});
