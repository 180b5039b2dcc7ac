import assert from 'node:assert/strict';
import { test } from 'node:test';
import { takeMail } from '../apps/api/test/support/clients';
import { createExpert, createProfileMember } from '../apps/api/test/support/profiles';
import { startTestServer } from '../apps/api/test/support/testServer';
import { getButton, getCardRows, getInput, getVisibleText, openApp } from './support/app';
import { DESKTOP, expect, launchBrowser } from './support/browser';

const server = await startTestServer({ hasWorker: true });
const browser = await launchBrowser();

test("a member finds an expert, the expert accepts, and each has the other's linked card", async () => {
  await createExpert(server, { skills: ['Welding'] }, { fields: { fullName: 'Ana Núñez' } });
  const expert = await createProfileMember(server);
  const requester = await createProfileMember(server, { fields: { fullName: 'Omar Aziz' }, allowLinking: false });

  const expertPage = await openApp(browser, server, expert, { path: 'experts/profile', device: DESKTOP });
  await expertPage.getByRole('switch', { name: 'List me in the directory' }).click();
  await getInput(expertPage, 'Skills').fill('Customs, Incoterms');
  await getButton(expertPage, 'Save').click();
  await expect(getButton(expertPage, /^Sarah Miller/)).toBeVisible();

  const requesterPage = await openApp(browser, server, requester, { path: 'experts' });
  await expect(getVisibleText(requesterPage, 'Ana Núñez')).toBeVisible();
  await getInput(requesterPage, 'Search experts').fill('incoterm');
  await expect(getVisibleText(requesterPage, 'Ana Núñez')).toHaveCount(0);
  for (const name of [/^Sarah Miller/, 'Request card exchange', 'Turn on'])
    await getButton(requesterPage, name).click();
  await getInput(requesterPage, 'Message (optional)').fill('About a shipment');
  await getButton(requesterPage, 'Send request').click();
  await expect(getVisibleText(requesterPage, 'Request sent')).toBeVisible();
  assert.ok(!(await requesterPage.content()).includes(expert.email));

  await expertPage.goto((await takeMail(server, expert.email)).text.match(/http\S+/)[0]);
  await expect(getVisibleText(expertPage, 'About a shipment')).toBeVisible();
  await getButton(expertPage, 'Accept: Omar Aziz').click();
  await expect(getVisibleText(expertPage, 'Accepted')).toBeVisible();

  for (const [page, counterpart] of [
    [expertPage, requester],
    [requesterPage, expert],
  ]) {
    await page.goto(`${server.url}/app/cards`);
    await getCardRows(page).click();
    await expect(getVisibleText(page, counterpart.email)).toBeVisible();
    await expect(getVisibleText(page, 'Linked member').first()).toBeVisible();
  }
});
