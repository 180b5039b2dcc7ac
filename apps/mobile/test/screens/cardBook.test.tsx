import { cardEndpoints } from '@deckle/shared';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { expectText, fillInputs, getRowTitles, pressControl, setSwitch, setUpMember } from './steps';

function expectRows(titles: string[]) {
  return waitFor(() => expect(getRowTitles()).toEqual(titles));
}

test('a failed first sync shows an error with Retry, never an empty book', async () => {
  const { server, database, user } = await setUpMember();
  database.addCard(user, { fullName: 'Priya Raman' });
  server.isReachable = false;
  await renderApp();
  await expectText("Can't connect, retry");
  expect(screen.queryByText(/No cards yet/)).toBeNull();

  server.isReachable = true;
  await pressControl('Retry');
  await expectRows(['Priya Raman']);
});

test('cards are listed newest first with their status, and can be sorted', async () => {
  const { database, user } = await setUpMember();
  database.addCard(
    user,
    { fullName: 'Ari Levi' },
    { fieldStates: { fullName: { source: 'ocr', verification: 'unverified' } } },
  );
  database.addCard(user, { fullName: 'Bea Holm' }, { linkedUserId: database.addUser().id });
  database.addCard(user, {}, { status: 'failed', failureReason: 'no_text' });
  database.addCard(user, {}, { status: 'processing' });
  await renderApp();
  await expectRows(['New card', 'Untitled card', 'Bea Holm', 'Ari Levi']);
  const expectedBadges = [/Digitising…/, /Couldn’t read/, /Linked member/, /1 field to check/];
  screen.getAllByTestId('card-row').forEach((row, index) => expect(row).toHaveTextContent(expectedBadges[index]));

  await pressControl('Sort by: Newest');
  await pressControl('Name', 'radio');
  expect(getRowTitles().slice(0, 2)).toEqual(['Ari Levi', 'Bea Holm']);
});

test('search covers every book, lists memo matches separately and can be limited to one book', async () => {
  const { database, user } = await setUpMember();
  const book = database.addBook(user, 'Sales');
  database.addCard(user, { fullName: 'Priya Raman', company: 'Kite Labs' }, { bookId: book.id });
  database.addCard(user, { fullName: 'Kate White' });
  database.addMemo(user, database.addCard(user, { fullName: 'Chen Wei' }), 'Flies a kite at weekends');
  await renderApp();
  await expectRows(['Chen Wei', 'Kate White']);

  await fillInputs({ 'Search cards': 'ＫＩＴＥ' });
  await expectRows(['Priya Raman', 'Chen Wei']);
  await expectText('In memos, e-mail addresses and phone numbers');
  expect(screen.getAllByTestId('search-match').map(({ props }) => props.children)).toEqual(['Kite', 'kite']);

  await pressControl('Sales', 'tab');
  await expectRows(['Priya Raman']);
  await fillInputs({ 'Search cards': 'kate' });
  await expectText('No cards match');
  await pressControl('Search all books');
  await expectRows(['Kate White']);
});

test('selected cards get one memo and move to a shared book with it', async () => {
  const { server, database, user } = await setUpMember();
  const book = database.addBook(user, 'Sales');
  const [, ...cards] = ['Ari Levi', 'Bea Holm', 'Chen Wei'].map((fullName) => database.addCard(user, { fullName }));
  await renderApp();
  async function selectCards() {
    fireEvent(await screen.findByText('Bea Holm'), 'longPress');
    await pressControl(/Chen Wei/, 'checkbox');
  }

  await selectCards();
  await pressControl('Memo');
  fireEvent.changeText(screen.getByPlaceholderText(/Where you met/), 'Met at the expo');
  await pressControl('Save');
  await waitFor(() => expect(cards.flatMap(({ id }) => database.listMemos(id))).toHaveLength(2));

  await selectCards();
  await pressControl('Move');
  await setSwitch('Include memos', true);
  await expectText('Everyone in the book can read them.');
  await pressControl('Move to Sales');
  await expectRows(['Ari Levi']);
  expect(server.getRequests(cardEndpoints.transferCards)).toMatchObject([
    { body: { bookId: book.id, mode: 'move', includeMemos: true } },
  ]);
});

test('a deletion can be undone, and a deleted card can be restored from the trash', async () => {
  const { database, user } = await setUpMember();
  const card = database.addCard(user, { fullName: 'Priya Raman' });
  await renderApp();
  async function deleteCard() {
    fireEvent(await screen.findByText('Priya Raman'), 'longPress');
    await pressControl('Delete');
    await waitFor(() => expect(card.deletedAt).not.toBeNull());
  }

  await deleteCard();
  await pressControl('Undo');
  await waitFor(() => expect(card.deletedAt).toBeNull());

  await deleteCard();
  await pressControl('More actions');
  await pressControl('Trash');
  await expectText('30 days left');
  await pressControl('Restore Priya Raman');
  await expectText('The trash is empty');
  await pressControl('Back');
  await expectRows(['Priya Raman']);
});

test("a member cannot move or delete a colleague's card", async () => {
  const { database, user } = await setUpMember();
  const admin = database.addUser();
  database.addCard(admin, { fullName: 'Priya Raman' }, { bookId: database.addBook(admin, 'Sales', [user]).id });
  await renderApp();
  await pressControl('Sales', 'tab');
  fireEvent(await screen.findByText('Priya Raman'), 'longPress');
  expect(screen.getByRole('button', { name: 'Move' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Copy' })).toBeEnabled();
});
