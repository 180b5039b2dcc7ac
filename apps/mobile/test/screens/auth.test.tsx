import { authEndpoints } from '@deckle/shared';
import { screen } from '@testing-library/react-native';
import { startServer } from '../support/device';
import { renderApp } from '../support/renderApp';
import { TEST_PASSWORD, TEST_RESET_CODE, TEST_VERIFICATION_CODE } from '../support/server';
import { expectText, fillInputs, pressControl, setUpMember } from './steps';

const EMPTY_BOOK_MESSAGE = 'No cards yet — tap Scan to add your first card.';

async function submitSignIn(email: string, password: string) {
  await fillInputs({ 'E-mail': email, Password: password });
  await pressControl('Sign in');
}

async function submitSignUp() {
  await renderApp('sign-up');
  await fillInputs({ 'Your name': 'Ada', 'E-mail': 'ada@kitelabs.example', Password: TEST_PASSWORD });
  await pressControl('Create account');
  await expectText('Check your e-mail');
}

test('invalid input is explained beside its field and is not sent', async () => {
  const server = startServer();
  await renderApp();
  await submitSignIn('ada', '');
  await expectText('Enter an e-mail address such as name@example.com.');
  await expectText('Fill in this field.');
  expect(server.getRequests(authEndpoints.signIn)).toEqual([]);
});

test('a wrong password and an unreachable API each show their message and keep the input', async () => {
  const server = startServer();
  const { email } = server.database.addUser();
  await renderApp();
  await submitSignIn(email, 'wrong password');
  await expectText('The e-mail address or password is wrong.');

  server.isReachable = false;
  await submitSignIn(email, TEST_PASSWORD);
  await expectText("Can't connect, retry");
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(email);

  server.isReachable = true;
  await pressControl('Sign in');
  await expectText(EMPTY_BOOK_MESSAGE);
});

test('a link that is opened while signed out opens after sign-in', async () => {
  const { database } = startServer();
  const user = database.addUser();
  const card = database.addCard(user, { fullName: 'Priya Raman', address: '1 Quay Street' });
  await renderApp(`cards/${card.id}`);
  await submitSignIn(user.email, TEST_PASSWORD);
  await expectText('1 Quay Street');
  await pressControl('Back');
  await expectText('Card Book');
});

test('sign-up asks for the code, refuses a wrong one and accepts the right one', async () => {
  const { database } = startServer();
  await submitSignUp();
  await fillInputs({ 'Verification code': '000000' });
  await pressControl('Verify');
  await expectText(/The code is wrong/);

  await fillInputs({ 'Verification code': TEST_VERIFICATION_CODE });
  await pressControl('Verify');
  await expectText(EMPTY_BOOK_MESSAGE);
  expect([...database.users.values()]).toMatchObject([{ isEmailVerified: true }]);
});

test('a skipped code can be entered later from Settings', async () => {
  const { database } = startServer();
  await submitSignUp();
  await pressControl('Skip for now');
  await pressControl('Settings', 'tab');
  await pressControl('Enter the code');
  await fillInputs({ 'Verification code': TEST_VERIFICATION_CODE });
  await pressControl('Verify');
  await expectText('Change password');
  expect([...database.users.values()]).toMatchObject([{ isEmailVerified: true }]);
});

test('a forgotten password is replaced with a mailed code', async () => {
  const { email } = startServer().database.addUser();
  await renderApp();
  await pressControl('Forgot your password?');
  await fillInputs({ 'E-mail': email });
  await pressControl('Send code');
  await fillInputs({ 'Reset code': TEST_RESET_CODE.toLowerCase(), 'New password': 'a new passphrase' });
  await pressControl('Change password');
  await submitSignIn(email, 'a new passphrase');
  await expectText(EMPTY_BOOK_MESSAGE);
});

test('an expired session leads to Sign-in with the address filled in', async () => {
  const { server, user } = await setUpMember();
  server.endSessions(user);
  await renderApp();
  await expectText(/Your session has expired/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(user.email);
});
