import { findTask } from '../../apps/api/src/models/transcriptionTasks';
import { digitizeCard } from '../../apps/api/src/pipeline/digitizeCard';
import { DEFAULT_REVIEW_POLICY } from '../../apps/api/src/services/context';
import { readCardFixture } from '../../apps/api/test/support/cards';
import { generateTotpCode, provisionStaff } from '../../apps/api/test/support/clients';
import { addRecognizedCard } from '../../dev/recognizedCard';
import { DESKTOP, expect, openPage, startFullServer } from './browser';

export function startReviewServer({ allowsSoleOperator }) {
  return startFullServer({ reviewPolicy: { ...DEFAULT_REVIEW_POLICY, knownAnswerShare: 0, allowsSoleOperator } });
}

/** Reads a fixture with the real OCR engine, sends `reviewFields` to the operators, and returns the card's ID. */
export async function addCardInReview(server, member, fixtureName, reviewFields) {
  const front = await readCardFixture(fixtureName);
  const result = await digitizeCard(server.engine, { front });
  return addRecognizedCard(server.context, member.id, front, { ...result, reviewFields });
}

export async function submitStaffSignIn(page, server, login) {
  await page.locator('[name=email]').fill(login.email);
  await page.locator('[name=password]').fill(login.password);
  await page.locator('[name=totpCode]').fill(generateTotpCode(server, login));
  await page.keyboard.press('Enter');
}

/** Creates a staff member and signs them in to the console. */
export async function openConsole(browser, server, { role, ...contextOptions } = {}) {
  const login = await provisionStaff(server, { role });
  const page = await openPage(browser, `${server.url}/ops`, { ...DESKTOP, ...contextOptions });
  await submitStaffSignIn(page, server, login);
  await expect(page.getByRole('banner')).toContainText(login.email);
  return page;
}

export function getCrop(page) {
  return page.locator('main img');
}

/** Returns the stored task whose crop is on screen, from which a test knows what to type. */
export async function getShownTask(page, server) {
  return findTask(server.context, (await getCrop(page).getAttribute('src')).split('/').at(-2));
}

/** Types `text`, by default the OCR text, with the keyboard alone, and returns the task. */
export async function typeAnswer(page, server, text) {
  const task = await getShownTask(page, server);
  await page.keyboard.type(text ?? task.content.ocrText);
  await page.keyboard.press('Enter');
  return task;
}
