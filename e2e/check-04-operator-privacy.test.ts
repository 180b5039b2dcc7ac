import { PRIMARY_FIELD_KEYS } from '@deckle/shared';
import { test } from 'node:test';
import { createOperator } from '../apps/api/test/review/scenario';
import { getCard } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { recognizeCrop } from '../bench/review/auditCrops';
import { expect, launchBrowser } from './support/browser';
import { addCardInReview, getCrop, getShownTask, openConsole, startReviewServer, typeAnswer } from './support/console';

const server = await startReviewServer({ allowsSoleOperator: false });
const browser = await launchBrowser();

test('an open task shows neither the uploader nor any other field, on screen or in its traffic', async () => {
  const member = await createMember(server, { displayName: 'Ada Byron' });
  await Promise.all([createOperator(server), createOperator(server)]);
  const page = await openConsole(browser, server);
  const responses = [];
  page.on('response', (response) => responses.push(response));
  const card = await getCard(member, await addCardInReview(server, member, 'german-desk', [...PRIMARY_FIELD_KEYS]));

  const task = await getShownTask(page, server);
  await expect(page.locator('img')).toHaveCount(1);
  await expect(page.getByRole('textbox')).toHaveValue('');

  const traffic = await Promise.all(
    responses.map(async (response) => [
      response.url(),
      await response.allHeaders(),
      response.status() === 200 && (await response.text()),
    ]),
  );
  const receivedText = JSON.stringify([await page.content(), traffic, await page.context().storageState()]);
  expect(receivedText).toContain(task.id);
  const secrets = [card.id, card.createdAt, member.id, member.email, 'Ada Byron', ...Object.values(card.fields)];
  expect(secrets.filter((secret) => receivedText.includes(secret))).toEqual([]);

  const shownText = await recognizeCrop(server.engine, await getCrop(page).screenshot());
  expect(shownText).not.toBe('');
  const shownKeys = Object.keys(card.fields).filter((fieldKey) => shownText.includes(card.fields[fieldKey]));
  expect(shownKeys.filter((fieldKey) => fieldKey !== task.fieldKey || task.content.fragmentCount > 1)).toEqual([]);

  await typeAnswer(page, server);
  await expect(page.getByText('The remaining work is waiting for other operators.')).toBeVisible();
});
