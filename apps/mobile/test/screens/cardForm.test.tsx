import { cardEndpoints } from '@deckle/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { setOnline } from '../support/device';
import { renderApp } from '../support/renderApp';
import { expectText, fillInputs, pressControl, setUpMember } from './steps';

async function openEditor() {
  const member = await setUpMember();
  const card = member.database.addCard(member.user, {
    fullName: 'Priya Raman',
    company: 'Kite Labs',
    title: 'Analyst',
  });
  await renderApp(`cards/${card.id}`);
  await pressControl('Edit');
  return { ...member, card };
}

test('manual entry validates each field and stores normalised values', async () => {
  const { database } = await setUpMember();
  await renderApp();
  await pressControl('Enter manually');
  await fillInputs({ 'E-mail': 'priya@', Phone: 'call me', Website: 'kite.example' });
  await pressControl('Save');
  for (const message of [/Enter a name or a company/, /Enter an e-mail address/, /Use only digits/, /starts with http/])
    await expectText(message);

  await fillInputs({ Name: ' Priya  Raman ', 'E-mail': '', Phone: '０３.５５５０.０１３４', Website: '' });
  await pressControl('Save');
  await expectText('Add memo');
  await waitFor(() =>
    expect([...database.cards.values()].map(({ fields }) => fields)).toEqual([
      { fullName: 'Priya Raman', phone: '03-5550-0134' },
    ]),
  );
});

test("an edit keeps typed text when another device's change arrives, and sends only what changed", async () => {
  const { server, database, card } = await openEditor();
  await fillInputs({ Department: 'Product', 'Job title': '' });
  await act(async () => setOnline(server, false));
  database.updateCard(card, { fields: { ...card.fields, company: 'Kite Group' } });
  await act(async () => setOnline(server, true));
  expect(await screen.findByDisplayValue('Kite Group')).toBeOnTheScreen();

  await pressControl('Save');
  await waitFor(() =>
    expect(card.fields).toEqual({ fullName: 'Priya Raman', company: 'Kite Group', department: 'Product' }),
  );
  expect(server.getRequests(cardEndpoints.updateCard).map(({ body }) => body.fields)).toEqual([
    { department: 'Product', title: null },
  ]);
});

test('an offline edit shows as pending until it is sent', async () => {
  const { server, card } = await openEditor();
  await act(async () => setOnline(server, false));
  await fillInputs({ 'Job title': 'Director' });
  await pressControl('Save');
  await expectText('Director');
  await expectText('Pending');

  await act(async () => setOnline(server, true));
  await waitFor(() => expect(screen.queryAllByText('Pending')).toHaveLength(0));
  expect(card.fields.title).toBe('Director');
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await fillInputs({ 'Job title': 'Director' });
  await pressControl('Back');
  await pressControl('Keep editing');
  expect(screen.getByLabelText('Job title')).toHaveDisplayValue('Director');

  await pressControl('Back');
  await pressControl('Discard');
  await expectText('Analyst');
});
