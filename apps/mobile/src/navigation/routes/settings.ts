import type { EmailKind } from '@deckle/shared';
import { ChangeEmailScreen } from '../../screens/settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { VerifyEmailScreen } from '../../screens/settings/VerifyEmailScreen';
import { WorkEmailScreen } from '../../screens/settings/WorkEmailScreen';
import type { RouteTable } from '../types';

export type SettingsParamList = {
  ChangeEmail: undefined;
  WorkEmail: undefined;
  VerifyEmail: { kind?: EmailKind } | undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  ChangeEmail: { path: 'settings/email', tab: 'Settings', component: ChangeEmailScreen },
  WorkEmail: { path: 'settings/work-email', tab: 'Settings', component: WorkEmailScreen },
  VerifyEmail: { path: 'settings/verify-email', tab: 'Settings', component: VerifyEmailScreen },
  ChangePassword: { path: 'settings/password', tab: 'Settings', component: ChangePasswordScreen },
  DeleteAccount: { path: 'settings/delete-account', tab: 'Settings', component: DeleteAccountScreen },
};
