import { chromium, expect as baseExpect } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { after } from 'node:test';
import { createOcrEngine } from '../../apps/api/src/pipeline/ocr/createOcrEngine';
import { startTestServer } from '../../apps/api/test/support/testServer';

const TIMEOUT_MS = 45_000;
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true };
export const DESKTOP = { viewport: { width: 1360, height: 860 } };
export const expect = baseExpect.configure({ timeout: TIMEOUT_MS });

function findChromium() {
  const candidates = process.env.PATH.split(delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Starts the API with a worker and the real OCR engine. It serves the built web app and console. */
export async function startFullServer(options = {}) {
  return startTestServer({ engine: await createOcrEngine(), hasWorker: true, ...options });
}

/** Launches Chromium until the test file ends. */
export async function launchBrowser(args = []) {
  const browser = await chromium.launch({ executablePath: findChromium(), args });
  after(() => browser.close());
  return browser;
}

/** Opens a page in a context of its own, as a separate user or device. */
export async function openPage(browser, url, contextOptions = PHONE) {
  const context = await browser.newContext({ locale: 'en-US', ...contextOptions });
  context.setDefaultTimeout(TIMEOUT_MS);
  const page = await context.newPage();
  await page.goto(url);
  return page;
}
