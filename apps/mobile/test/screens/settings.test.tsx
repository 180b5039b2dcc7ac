import { accountEndpoints, commonErrors } from '@deckle/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { darkTheme } from '../../src/theme';
import { setOnline } from '../support/device';
import { renderApp } from '../support/renderApp';
import { TEST_PASSWORD, TEST_VERIFICATION_CODE } from '../support/server';
import { expectText, fillInputs, pressControl, setSwitch, setUpMember } from './steps';

test('a switch saves its setting, and moves back with a message if that fails', async () => {
  const { server, user } = await setUpMember();
  await renderApp('settings');
  server.failNext(accountEndpoints.updateAccount, commonErrors.unavailable);
  await setSwitch('Operator review', false);
  await expectText(commonErrors.unavailable.en);
  await waitFor(() =>
    expect(screen.getByLabelText('Operator review')).toHaveProp(Platform.OS === 'android' ? 'on' : 'value', true),
  );

  await setSwitch('Operator review', false);
  await waitFor(() => expect(user.isOperatorReviewEnabled).toBe(false));
});

test('language and appearance apply at once and survive a restart', async () => {
  const { user } = await setUpMember();
  const app = await renderApp('settings');
  await pressControl(/Appearance/);
  await pressControl('Dark', 'radio');
  await pressControl(/Language/);
  await pressControl('日本語', 'radio');
  await expectText('外観');
  await waitFor(() => expect(user.language).toBe('ja'));

  app.unmount();
  await renderApp('settings');
  expect(await screen.findByText('外観')).toHaveStyle({ color: darkTheme.colors.text });
});

test('a new sign-in address needs the password and then its code', async () => {
  const { user } = await setUpMember();
  await renderApp('settings/email');
  await fillInputs({ 'New e-mail address': 'ada@example.com', Password: 'wrong password' });
  await pressControl('Send code');
  await expectText('The password is wrong.');

  await fillInputs({ Password: TEST_PASSWORD });
  await pressControl('Send code');
  await fillInputs({ 'Verification code': TEST_VERIFICATION_CODE });
  await pressControl('Verify');
  await expectText('ada@example.com');
  expect(user.email).toBe('ada@example.com');
});

test('a work address applies once verified', async () => {
  const { user } = await setUpMember();
  await renderApp('settings/work-email');
  await fillInputs({ 'Work e-mail address': 'ada@harbour.example' });
  await pressControl('Send code');
  await fillInputs({ 'Verification code': TEST_VERIFICATION_CODE });
  await pressControl('Verify');
  await expectText('ada@harbour.example');
  expect(user.workEmail).toBe('ada@harbour.example');
});

test('the password can be changed', async () => {
  const { database, user } = await setUpMember();
  await renderApp('settings/password');
  await fillInputs({ 'Current password': TEST_PASSWORD, 'New password': 'a new passphrase' });
  await pressControl('Save');
  await expectText('Password changed');
  expect(database.passwords.get(user.id)).toBe('a new passphrase');
});

test('sign-out warns about an unsent card', async () => {
  const { server } = await setUpMember();
  await renderApp();
  await pressControl('Enter manually');
  await act(async () => setOnline(server, false));
  await fillInputs({ Name: 'Priya Raman' });
  await pressControl('Save');
  await expectText('Add memo');
  await pressControl('Back');
  await pressControl('Settings', 'tab');

  await pressControl('Sign out');
  await expectText('1 scan or change on this device has not been sent. Signing out deletes it.');
  await pressControl('Delete and sign out');
  await expectText('Create an account');
});

test('signing out withdraws the offer to undo a deletion', async () => {
  const { database, user } = await setUpMember();
  const card = database.addCard(user, { fullName: 'Priya Raman' });
  await renderApp(`cards/${card.id}`);
  for (const name of ['Card actions', 'Delete card']) await pressControl(name);
  await expectText('Undo');
  await waitFor(() => expect(card.deletedAt).not.toBeNull());
  await pressControl('Settings', 'tab');
  await pressControl('Sign out');
  await expectText('Create an account');
  expect(screen.queryByText('Undo')).toBeNull();
});

test('deleting the account needs the password and a confirmation', async () => {
  const { database } = await setUpMember();
  await renderApp('settings/delete-account');
  await fillInputs({ Password: TEST_PASSWORD });
  await pressControl('Delete account');
  await pressControl('Cancel');
  expect(database.users.size).toBe(1);

  await pressControl('Delete account');
  await pressControl('Delete for good');
  await expectText('Create an account');
  expect(database.users.size).toBe(0);
});
