import { cardEndpoints, cardErrors, memoEndpoints } from '@deckle/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { createId } from '../../src/lib/ids';
import { renderApp } from '../support/renderApp';
import { JPEG_SIGNATURE } from '../support/server';
import { expectText, fillInputs, pressControl, setUpMember } from './steps';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

async function openCard(fields, overrides = {}) {
  const member = await setUpMember();
  const card = member.database.addCard(member.user, fields, overrides);
  await renderApp(`cards/${card.id}`);
  return { ...member, card };
}

test('a tap on a value calls, mails, opens or copies it', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openCard({
    fullName: 'Priya Raman',
    phone: '+44 (0)20 7946 0018',
    email: 'priya@kitelabs.example',
    website: 'https://kite.example',
    address: '1 Quay Street',
  });
  for (const name of [/7946/, /priya@/, /https:/, /Quay/]) await pressControl(name);
  expect(openUrl.mock.calls.flat()).toEqual([
    'tel:+442079460018',
    'mailto:priya@kitelabs.example',
    'https://kite.example',
  ]);
  expect(setStringAsync).toHaveBeenCalledWith('1 Quay Street');
});

test('provisional values show their source and are confirmed or fixed in place', async () => {
  const { database, user } = await setUpMember();
  const imagePath = database.addMedia(Uint8Array.from(JPEG_SIGNATURE));
  const region = { imagePath, imageWidth: 1000, imageHeight: 600, left: 100, top: 200, width: 400, height: 40 };
  const fieldStates = {
    fullName: { source: 'ocr', verification: 'pending', region },
    company: { source: 'operator', verification: 'unverified', ocrText: 'Kite Labs' },
  };
  const card = database.addCard(
    user,
    { fullName: 'Priya Raman', company: 'Kite Lbas' },
    { status: 'review', fieldStates },
  );
  await renderApp(`cards/${card.id}`);
  expect(await screen.findByLabelText('Name as printed on the card')).toBeOnTheScreen();
  await expectText('Automatic reading: Kite Labs');

  await pressControl('Confirm Name');
  await pressControl('Fix Company');
  await pressControl('Use “Kite Labs”');
  await pressControl('Save');

  await waitFor(() => expect(card.fields.company).toBe('Kite Labs'));
  expect(card.fieldStates).toMatchObject({
    fullName: { source: 'ocr', verification: 'verified' },
    company: { source: 'user_edited', verification: 'verified' },
  });
  expect(screen.queryByText('To check')).toBeNull();
});

test('unassigned text can become the value of a field', async () => {
  const { card } = await openCard({ fullName: 'Priya Raman' }, { unassignedText: ['Growth Studio'] });
  await pressControl('Growth Studio');
  await pressControl('Use as Department');
  await pressControl('Save');
  await waitFor(() => expect(card.fields.department).toBe('Growth Studio'));
  expect(screen.queryByText('Other text on the card')).toBeNull();
});

test('a memo is added within its length limit, edited and deleted', async () => {
  const { database, card } = await openCard({ fullName: 'Priya Raman' });
  const expectMemos = (texts: string[]) =>
    waitFor(() => expect(database.listMemos(card.id).map(({ text }) => text)).toEqual(texts));

  await pressControl('Add memo');
  await fillInputs({ Memo: 'x'.repeat(2001) });
  await pressControl('Save');
  await expectText('Use at most 2000 characters.');
  await fillInputs({ Memo: 'Wants a demo' });
  await pressControl('Save');
  await expectMemos(['Wants a demo']);
  await expectText(/^You · /);

  await pressControl('Memo actions');
  await pressControl('Edit memo');
  await fillInputs({ Memo: 'Wants a demo in March' });
  await pressControl('Save');
  await expectMemos(['Wants a demo in March']);

  await pressControl('Memo actions');
  await pressControl('Delete memo');
  await pressControl('Delete');
  await expectMemos([]);
});

test('a rejected memo is shown with its text and can be retried', async () => {
  const { server, database, card } = await openCard({ fullName: 'Priya Raman' });
  server.failNext(memoEndpoints.createMemo, cardErrors.id_conflict);
  await pressControl('Add memo');
  await fillInputs({ Memo: 'Wants a demo' });
  await pressControl('Save');
  await expectText('A change to Priya Raman wasn’t saved');
  await expectText(/Wants a demo/);

  await pressControl('Retry');
  await waitFor(() => expect(database.listMemos(card.id)).toHaveLength(1));
});

test('merging a duplicate opens the merged card with the replaced value in its history', async () => {
  const { server, database, user } = await setUpMember();
  const earlierCard = database.addCard(user, { fullName: 'Priya Raman', title: 'Analyst' });
  const card = database.addCard(
    user,
    { fullName: 'Priya Raman', title: 'Director' },
    { duplicateOfId: earlierCard.id },
  );
  await renderApp(`cards/${card.id}`);
  await expectText('Possible duplicate');
  const requestCount = server.getRequests(cardEndpoints.getCard).length;
  await pressControl('Merge');
  await expectText(/Job title · Replaced by a newer card/);
  await expectText('Analyst');
  expect([...database.cards.values()]).toMatchObject([{ id: earlierCard.id, fields: { title: 'Director' } }]);
  expect(server.getRequests(cardEndpoints.getCard)).toHaveLength(requestCount);
});

test('a card whose duplicate has been deleted has no duplicate badge', async () => {
  await openCard({ fullName: 'Priya Raman' }, { duplicateOfId: createId() });
  await expectText('Priya Raman');
  expect(screen.queryByText('Possible duplicate')).toBeNull();
});

test('a failed card gives its reason and becomes ready when entered manually', async () => {
  const { card } = await openCard({}, { status: 'failed', failureReason: 'no_text' });
  await expectText('No text was found in the photo.');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await pressControl('Enter manually');
  await fillInputs({ Company: 'Kite Labs' });
  await pressControl('Save');
  await waitFor(() => expect(card).toMatchObject({ status: 'ready', fields: { company: 'Kite Labs' } }));
});
