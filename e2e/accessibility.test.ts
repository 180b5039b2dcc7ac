import { AxeBuilder } from '@axe-core/playwright';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../apps/api/test/support/testServer';
import { openApp } from './support/app';
import { DESKTOP, expect, launchBrowser, openPage } from './support/browser';
import { doubleTextSize, findOverflowingContent, openView, seedViews, SIGNED_OUT_VIEWS } from './support/views';

const DEVICES = {
  '320 px': { viewport: { width: 320, height: 640 }, reducedMotion: 'reduce' },
  desktop: DESKTOP,
};

const server = await startTestServer();
const browser = await launchBrowser();
const { member, views } = await seedViews(server);

async function findSeriousViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveCSS('color-scheme', colorScheme);
  // The app has no frames, so axe needs no second page to merge results in.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`));
}

async function checkViews(testContext, page, viewsToCheck) {
  testContext.after(() => page.context().close());
  for (const view of viewsToCheck) {
    await testContext.test([view.path, ...(view.buttons ?? [])].join(' > '), async () => {
      await openView(page, server, view);
      const violations = [
        ...(await findSeriousViolations(page, 'light')),
        ...(await findSeriousViolations(page, 'dark')),
      ];
      await doubleTextSize(page);
      assert.deepEqual({ violations, overflow: await findOverflowingContent(page) }, { violations: [], overflow: [] });
    });
  }
}

for (const [deviceName, device] of Object.entries(DEVICES)) {
  test(`signed-out screens pass axe in both themes and hold double-size text at ${deviceName}`, async (testContext) => {
    await checkViews(testContext, await openPage(browser, `${server.url}/app`, device), SIGNED_OUT_VIEWS);
  });

  test(`signed-in screens pass axe in both themes and hold double-size text at ${deviceName}`, async (testContext) => {
    await checkViews(testContext, await openApp(browser, server, member, { device }), views);
  });
}
