import { accountEndpoints } from '@deckle/shared';
import { deleteAccount } from '../services/accounts/accountDeletion';
import { removeWorkEmail } from '../services/accounts/emailAddresses';
import { requestAddress } from '../services/accounts/emailVerification';
import { changePassword, requirePassword } from '../services/accounts/passwordChanges';
import { updateSettings } from '../services/accounts/settings';
import { getUserView } from '../services/accounts/userView';
import { defineMemberRoute } from './route';

export const accountRoutes = [
  defineMemberRoute(accountEndpoints.getAccount, ({ context, userId }) => getUserView(context, userId)),
  defineMemberRoute(accountEndpoints.updateAccount, ({ context, userId, body }) =>
    updateSettings(context, userId, body),
  ),
  defineMemberRoute(accountEndpoints.changeEmail, async ({ context, caller, userId, sessionId, body }) => {
    await requirePassword(context, { userId, sessionId }, body.password);
    return requestAddress(context, caller, { userId, kind: 'account', address: body.email });
  }),
  defineMemberRoute(accountEndpoints.changeWorkEmail, ({ context, caller, userId, body }) =>
    requestAddress(context, caller, { userId, kind: 'work', address: body.email }),
  ),
  defineMemberRoute(accountEndpoints.removeWorkEmail, ({ context, userId }) => removeWorkEmail(context, userId)),
  defineMemberRoute(accountEndpoints.changePassword, ({ context, userId, sessionId, body }) =>
    changePassword(context, { userId, sessionId }, body),
  ),
  defineMemberRoute(accountEndpoints.deleteAccount, ({ context, userId, sessionId, body }) =>
    deleteAccount(context, { userId, sessionId }, body.password),
  ),
];
