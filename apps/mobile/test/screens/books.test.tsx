import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { expectText, fillInputs, getRowTitles, pressControl, setUpMember } from './steps';

test('the first member of a domain names the organisation, creates a book and adds a colleague', async () => {
  const { database, user } = await setUpMember();
  await renderApp('books');
  await pressControl('Join your organisation');
  await fillInputs({ 'Organisation name': 'Kite Labs' });
  await pressControl('Create organisation');
  await pressControl('Shared Books');

  const colleague = database.addUser({ displayName: 'Ben Lindqvist' });
  database.joinOrganisation(colleague);
  await pressControl('New book');
  await fillInputs({ 'Book name': 'Sales' });
  await pressControl('Create');
  await pressControl('Add members');
  await pressControl('Add Ben Lindqvist');
  await waitFor(() => expect(screen.getAllByText('Member')).toHaveLength(2));
  expect([...database.books.values()]).toMatchObject([{ name: 'Sales', memberIds: [user.id, colleague.id] }]);
});

test('the admin renames and deletes a book, whose card returns to the personal book', async () => {
  const { database, user } = await setUpMember();
  const book = database.addBook(user, 'Sales');
  database.addCard(user, { fullName: 'Priya Raman' }, { bookId: book.id });
  await renderApp(`books/${book.id}`);
  await pressControl('Rename book');
  await fillInputs({ 'Book name': 'Partners' });
  await pressControl('Save');
  await expectText('Partners');

  await pressControl('Delete book');
  await pressControl('Delete');
  await pressControl('Cards', 'tab');
  await waitFor(() => expect(getRowTitles()).toEqual(['Priya Raman']));
});

test('a member can leave a book and has none of the admin commands', async () => {
  const { database, user } = await setUpMember();
  const admin = database.addUser();
  const book = database.addBook(admin, 'Sales', [user]);
  await renderApp(`books/${book.id}`);
  await expectText('Admin');
  expect(screen.queryByRole('button', { name: /Add members|Rename book|Delete book|Remove/ })).toBeNull();

  await pressControl('Leave book');
  await pressControl('Leave');
  await expectText('You left Sales');
  expect(book.memberIds).toEqual([admin.id]);
});
