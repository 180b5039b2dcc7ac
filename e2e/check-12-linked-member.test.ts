import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../apps/api/src/lib/time';
import { createManualCard } from '../apps/api/test/support/cards';
import { createMember } from '../apps/api/test/support/clients';
import { createProfileMember } from '../apps/api/test/support/profiles';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getInput, getVisibleText, openApp } from './support/app';
import { expect, launchBrowser } from './support/browser';

const server = await startTestServer({ hasWorker: true });
const browser = await launchBrowser();

test("a linked member's new title reaches a viewer's open app within a minute, and the memo stays", async () => {
  const member = await createProfileMember(server, { allowLinking: false });
  const viewer = await createMember(server);
  const card = await createManualCard(viewer, { fullName: 'Sarah Miller', email: member.email });
  const { body: memo } = await viewer.api.post('/memos').send({ cardId: card.id, text: 'Met in Osaka' }).expect(201);

  const memberPage = await openApp(browser, server, member, { path: 'my-card' });
  await memberPage.getByRole('switch', { name: 'Keep my card up to date for others' }).click();
  await getButton(memberPage, 'Turn on').click();
  const viewerPage = await openApp(browser, server, viewer, { path: `cards/${card.id}` });
  await expect(getVisibleText(viewerPage, 'Linked member')).toBeVisible();

  await getButton(memberPage, 'Edit My Card').click();
  await getInput(memberPage, 'Job title').fill('Chief Executive');
  await getButton(memberPage, 'Save').click();
  await expect(getVisibleText(viewerPage, 'Chief Executive').first()).toBeVisible({ timeout: MINUTE_MS });
  await expect(getVisibleText(viewerPage, 'Job title · Updated by the member')).toBeVisible();
  await expect(getVisibleText(viewerPage, 'Sales Director')).toBeVisible();
  await expect(getVisibleText(viewerPage, memo.text)).toBeVisible();
  assert.deepEqual((await viewer.api.get(`/memos?cardId=${card.id}`)).body.items, [memo]);
});
