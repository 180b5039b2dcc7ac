import type { NavigatorScreenParams } from '@react-navigation/native';
import { NotFoundScreen } from '../../screens/NotFoundScreen';
import { MainTabs } from '../MainTabs';
import type { RouteDefinition, TabParamList } from '../types';
import { authRoutes, verificationRoutes, type AuthParamList, type VerificationParamList } from './auth';
import { bookRoutes, type BooksParamList } from './books';
import { cardRoutes, type CardsParamList } from './cards';
import { exchangeRoutes, type ExchangeParamList } from './exchange';
import { profileRoutes, type ProfileParamList } from './profile';
import { scanRoutes, type ScanParamList } from './scan';
import { settingsRoutes, type SettingsParamList } from './settings';

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the route types from this namespace.
  namespace ReactNavigation {
    interface RootParamList
      extends
        AuthParamList,
        VerificationParamList,
        BooksParamList,
        CardsParamList,
        ExchangeParamList,
        ProfileParamList,
        ScanParamList,
        SettingsParamList {
      Tabs: NavigatorScreenParams<TabParamList> | undefined;
      NotFound: undefined;
    }
  }
}

export type SessionStage = 'signedOut' | 'verifying' | 'signedIn';

/** The routes that exist in each stage of a session. The first of each is its initial route. */
export const ROUTES_BY_STAGE: Record<SessionStage, Record<string, RouteDefinition>> = {
  signedOut: authRoutes,
  verifying: verificationRoutes,
  signedIn: {
    Tabs: { path: '', component: MainTabs },
    ...cardRoutes,
    ...scanRoutes,
    ...exchangeRoutes,
    ...bookRoutes,
    ...profileRoutes,
    ...settingsRoutes,
    NotFound: { path: '*', component: NotFoundScreen },
  },
};
