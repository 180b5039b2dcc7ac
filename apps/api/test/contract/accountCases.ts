import { accountEndpoints, accountErrors, authEndpoints, commonErrors } from '@deckle/shared';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/clients';
import { assertFails } from './contractClient';

export function defineAccountCases({ call, createMember }) {
  test('sign-in returns the verified user, and wrong credentials are a 401', async () => {
    const { email, user } = await createMember();
    const session = await call(authEndpoints.signIn, { body: { email, password: PASSWORD } });
    assert.deepEqual(session.user, { ...user, isEmailVerified: true, pendingEmail: null });
    await assertFails(
      call(authEndpoints.signIn, { body: { email, password: 'wrong' } }),
      accountErrors.invalid_credentials,
    );
    await assertFails(call(accountEndpoints.getAccount), commonErrors.unauthenticated);
  });

  test('invalid input is reported by field', () =>
    assert.rejects(call(authEndpoints.signUp, { body: { email: 'ada', password: 'short', displayName: 'Ada' } }), {
      status: 400,
      fieldErrors: {
        email: 'Enter an e-mail address such as name@example.com.',
        password: 'Use at least 8 characters.',
      },
    }));

  test('a refresh rotates the token, and is a 401 after sign-out or with no token', async () => {
    const member = await createMember();
    const { refreshToken } = await call(authEndpoints.refreshSession, { body: { refreshToken: member.refreshToken } });
    assert.notEqual(refreshToken, member.refreshToken);
    await call(authEndpoints.signOut, { body: { refreshToken } });
    for (const body of [{ refreshToken }, {}])
      await assertFails(call(authEndpoints.refreshSession, { body }), commonErrors.unauthenticated);
  });

  test('settings change, and deleting the account takes the password', async () => {
    const member = await createMember();
    assert.equal(
      (await member.call(accountEndpoints.updateAccount, { body: { displayName: ' Ada  King ' } })).displayName,
      'Ada King',
    );
    await assertFails(
      member.call(accountEndpoints.deleteAccount, { body: { password: 'wrong' } }),
      accountErrors.wrong_password,
    );
    await member.call(accountEndpoints.deleteAccount, { body: { password: PASSWORD } });
    await assertFails(member.call(accountEndpoints.getAccount), commonErrors.unauthenticated);
  });
}
