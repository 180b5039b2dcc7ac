import { accountEndpoints, accountErrors, authEndpoints, commonErrors, type User } from '@deckle/shared';
import { HttpError } from './HttpError';
import type { MemoryServer } from './MemoryServer';

export const TEST_VERIFICATION_CODE = '123456';
export const TEST_RESET_CODE = 'ABCD2345EFGH';

export function addAccountRoutes(server: MemoryServer) {
  const { database } = server;
  const findUser = (email: string) => [...database.users.values()].find((user) => user.email === email);
  let resettingUser: User | undefined;

  function checkPassword(user: User, password: string) {
    if (database.passwords.get(user.id) !== password) throw new HttpError(accountErrors.wrong_password);
  }

  server.route(authEndpoints.signUp, ({ body: { password, ...user } }) => {
    if (findUser(user.email)?.isEmailVerified) throw new HttpError(accountErrors.email_taken);
    return server.createSession(database.addUser({ ...user, isEmailVerified: false }, password));
  });
  server.route(authEndpoints.signIn, ({ body }) => {
    const user = findUser(body.email);
    if (!user || database.passwords.get(user.id) !== body.password)
      throw new HttpError(accountErrors.invalid_credentials);
    return server.createSession(user);
  });
  server.route(authEndpoints.refreshSession, ({ body: { refreshToken = '' } }) => {
    const user = database.users.get(server.refreshTokens.get(refreshToken) ?? '');
    if (!user) throw new HttpError(commonErrors.unauthenticated);
    server.refreshTokens.delete(refreshToken);
    return server.createSession(user);
  });
  server.route(authEndpoints.signOut, ({ body }) => void server.refreshTokens.delete(body.refreshToken ?? ''));
  server.route(authEndpoints.signOutEverywhere, ({ user }) => server.endSessions(user));
  server.route(authEndpoints.resendCode, () => undefined);
  server.route(authEndpoints.verifyEmail, ({ user, body }) => {
    if (body.code !== TEST_VERIFICATION_CODE) throw new HttpError(accountErrors.invalid_code);
    if (user.pendingWorkEmail) return Object.assign(user, { workEmail: user.pendingWorkEmail, pendingWorkEmail: null });
    return Object.assign(user, {
      email: user.pendingEmail ?? user.email,
      pendingEmail: null,
      isEmailVerified: true,
      mustChangeEmail: false,
    });
  });
  server.route(authEndpoints.requestPasswordReset, ({ body }) => void (resettingUser = findUser(body.email)));
  server.route(authEndpoints.resetPassword, ({ body }) => {
    if (!resettingUser || body.code !== TEST_RESET_CODE) throw new HttpError(accountErrors.invalid_code);
    database.passwords.set(resettingUser.id, body.password);
    server.endSessions(resettingUser);
  });

  server.route(accountEndpoints.getAccount, ({ user }) => user);
  server.route(accountEndpoints.updateAccount, ({ user, body }) => Object.assign(user, body));
  server.route(accountEndpoints.changeEmail, ({ user, body }) => {
    checkPassword(user, body.password);
    return Object.assign(user, { pendingEmail: body.email });
  });
  server.route(accountEndpoints.changeWorkEmail, ({ user, body }) =>
    Object.assign(user, { pendingWorkEmail: body.email }),
  );
  server.route(accountEndpoints.removeWorkEmail, ({ user }) =>
    Object.assign(user, { workEmail: null, pendingWorkEmail: null }),
  );
  server.route(accountEndpoints.changePassword, ({ user, body }) => {
    checkPassword(user, body.password);
    database.passwords.set(user.id, body.newPassword);
  });
  server.route(accountEndpoints.deleteAccount, ({ user, body }) => {
    checkPassword(user, body.password);
    database.users.delete(user.id);
  });
}
