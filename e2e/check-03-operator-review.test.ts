import { test } from 'node:test';
import { getCard } from '../apps/api/test/support/cards';
import { createMember, waitUntil } from '../apps/api/test/support/clients';
import { getVisibleText, openApp } from './support/app';
import { expect, launchBrowser } from './support/browser';
import { addCardInReview, getCrop, openConsole, startReviewServer, typeAnswer } from './support/console';

const EXPECTED_FIELDS = {
  fullName: 'Isadore Monahan',
  company: 'Oakhythe Capital',
  email: 'i.monahan@oakhythe.com.sg',
};

const server = await startReviewServer({ allowsSoleOperator: false });
const browser = await launchBrowser();

test('three operators complete the tasks of a card in review, and its owner sees it become ready', async () => {
  const member = await createMember(server);
  const consoles = await Promise.all([1, 2, 3].map(() => openConsole(browser, server)));
  const cardId = await addCardInReview(server, member, 'english-desk', Object.keys(EXPECTED_FIELDS));
  expect((await getCard(member, cardId)).status).toBe('review');
  const app = await openApp(browser, server, member, { path: `cards/${cardId}` });
  await expect(getVisibleText(app, 'Being checked').first()).toBeVisible();

  await waitUntil(async () => {
    for (const page of consoles) if (await getCrop(page).isVisible()) await typeAnswer(page, server);
    return (await getCard(member, cardId)).status !== 'review';
  });

  const card = await getCard(member, cardId);
  expect(card).toMatchObject({ status: 'ready', fields: EXPECTED_FIELDS });
  await expect(getVisibleText(app, 'Being checked')).toHaveCount(0);
  for (const [fieldKey, value] of Object.entries(EXPECTED_FIELDS)) {
    expect(card.fieldStates[fieldKey]).toMatchObject({ source: 'operator', verification: 'verified' });
    await expect(getVisibleText(app, value, { exact: true }).first()).toBeVisible();
  }
  for (const page of consoles) await expect(page.getByRole('heading')).toHaveText('The queue is empty');
});
