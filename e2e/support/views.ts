import { createManualCard, scanCard } from '../../apps/api/test/support/cards';
import { createTeam } from '../../apps/api/test/support/clients';
import { DEFAULT_LINES } from '../../apps/api/test/support/fakeOcrEngine';
import { getButton, getVisibleText } from './app';
import { expect } from './browser';

const LONG_NAME = 'Wolfeschlegelsteinhausenbergerdorff-Featherstonehaugh Jr.';
const LONG_FIELDS = {
  fullName: LONG_NAME,
  company: 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerk International Holdings GmbH & Co. KGaA',
  title: '代表取締役社長兼最高経営責任者兼グローバル事業戦略統括本部長',
  email: 'wolfeschlegelsteinhausenbergerdorff@donaudampfschifffahrt.example',
  phone: '+49 30 555 0100',
  mobile: '+49 151 555 0100',
};

export const SIGNED_OUT_VIEWS = [
  { path: 'sign-in', buttons: ['Sign in'], text: 'Fill in this field.' },
  { path: 'sign-up', text: 'Create your account' },
  { path: 'forgot-password', text: 'Reset your password' },
  { path: 'reset-password', text: 'Choose a new password' },
];

async function seedCards(server, member, bookId) {
  const long = await createManualCard(member, LONG_FIELDS);
  await member.api.post('/memos').send({ cardId: long.id, text: LONG_FIELDS.company }).expect(201);
  await createManualCard(member, LONG_FIELDS, bookId);
  const deleted = await createManualCard(member, { company: LONG_FIELDS.company });
  await member.api.delete(`/cards/${deleted.id}`).expect(204);

  await scanCard(server, member);
  server.engine.lines = DEFAULT_LINES.with(2, { text: 'Sales Manager', confidence: 0.4 });
  const doubtful = await scanCard(server, member);
  server.engine.lines = [];
  return { long, doubtful, failed: await scanCard(server, member) };
}

/**
 * Seeds a member with very long names and cards in every state, and lists each screen and dialog that they can open.
 * A view is reached by opening `path` and pressing `buttons` in order, and has loaded once `text` is visible.
 */
export async function seedViews(server) {
  const { book, members } = await createTeam(server);
  const [member, colleague] = members;
  await member.api.patch(`/books/${book.id}`).send({ name: LONG_NAME }).expect(200);
  for (const { api, email } of members) {
    await api.patch('/account').send({ displayName: LONG_NAME }).expect(200);
    await api
      .put('/profile-card')
      .send({ fields: { ...LONG_FIELDS, email }, allowLinking: true })
      .expect(200);
    await api
      .put('/expert-profile')
      .send({ fields: ['Logistics'], skills: ['Customs'], visible: true })
      .expect(200);
  }
  await colleague.api.post('/exchange-requests').send({ expertId: member.id }).expect(201);
  const { slug } = (await colleague.api.get('/profile-card')).body;
  const cards = await seedCards(server, member, book.id);
  const [longPath, doubtfulPath] = [`cards/${cards.long.id}`, `cards/${cards.doubtful.id}`];

  const views = [
    { path: 'cards', text: 'Couldn’t read' },
    { path: 'cards', buttons: ['Select cards', 'Select all'], text: '4 selected' },
    { path: 'cards', buttons: ['More actions'], text: 'Trash' },
    { path: longPath, text: 'Add memo' },
    { path: longPath, buttons: ['Add memo'], text: '0 / 2,000' },
    { path: longPath, buttons: ['Card actions', 'Move to a book'], text: 'Include memos' },
    { path: longPath, buttons: ['Share'], text: /link/i },
    { path: doubtfulPath, text: 'Unverified' },
    { path: doubtfulPath, buttons: ['Fix Job title'], text: 'Cancel' },
    { path: doubtfulPath, buttons: ['View Front in full screen'], text: 'Original photo' },
    { path: `${doubtfulPath}/edit`, text: 'Check this against the card.' },
    { path: `cards/${cards.failed.id}`, text: 'Retake photo' },
    { path: 'cards/new', buttons: ['Save'], text: 'Enter a name or a company.' },
    { path: 'trash', text: 'Restore' },
    { path: 'scan', text: 'Enter manually' },
    { path: 'import', text: /file/i },
    { path: 'export', text: /Excel/ },
    { path: 'books', text: '2 members' },
    { path: `books/${book.id}`, text: 'Admin' },
    { path: `books/${book.id}`, buttons: ['Delete book'], text: 'No card is lost.' },
    { path: `books/${book.id}/add-members`, text: colleague.email },
    { path: 'organisation', text: 'Leave organisation' },
    { path: 'experts', text: LONG_NAME },
    { path: `experts/${colleague.id}`, text: 'Customs' },
    { path: 'experts/profile', text: 'Skills' },
    { path: 'experts/requests', text: LONG_NAME },
    { path: 'my-card', text: '/c/' },
    { path: 'my-card/setup', text: /card/i },
    { path: 'my-card/edit', text: 'Job title' },
    { path: 'my-card/background', text: /background/i },
    { path: `c/${slug}`, text: LONG_NAME },
    { path: 'settings', text: 'Acme' },
    { path: 'settings', buttons: [/Language/], text: '日本語' },
    { path: 'settings/email', text: 'Send code' },
    { path: 'settings/work-email', text: 'Send code' },
    { path: 'settings/verify-email', text: 'No address is waiting' },
    { path: 'settings/password', text: 'New password' },
    { path: 'settings/online-contacts', text: /Google/ },
    { path: 'settings/export', text: /memos/i },
    { path: 'settings/delete-account', text: 'Export everything first' },
    { path: 'no-such-page', text: 'Page not found' },
  ];
  return { member, views };
}

export async function openView(page, server, { path, buttons = [], text }) {
  await page.goto(`${server.url}/app/${path}`);
  for (const name of buttons) await getButton(page, name).click();
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading…' })).toHaveCount(0);
}

/** Doubles the size of all text except icons and tab bar labels, as a phone's largest text setting does. */
export function doubleTextSize(page) {
  return page.evaluate(() => {
    const sizes = [...document.querySelectorAll('[dir="auto"]')]
      .filter((element) => !element.closest('[aria-hidden="true"], [role="tab"][aria-label]'))
      .map((element) => [element, parseFloat(getComputedStyle(element).fontSize)]);
    for (const [element, size] of sizes) Object.assign(element.style, { fontSize: `${size * 2}px`, lineHeight: 1.35 });
  });
}

/** Returns the text and controls that are cut off at a side of the window, outside horizontally scrolling rows. */
export function findOverflowingContent(page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir="auto"], button, input')]
      .filter((element) => {
        for (let parent = element; parent; parent = parent.parentElement) {
          if (getComputedStyle(parent).overflow === 'auto hidden') return false;
        }
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.ariaLabel ?? element.textContent),
  );
}
