import type { ExchangeRequest } from '@deckle/shared';
import { ExchangeRequestsScreen } from '../../screens/experts/ExchangeRequestsScreen';
import { ExpertProfileScreen } from '../../screens/experts/ExpertProfileScreen';
import { ExpertScreen } from '../../screens/experts/ExpertScreen';
import { ExpertsScreen } from '../../screens/experts/ExpertsScreen';
import { EditMyCardScreen } from '../../screens/profile/EditMyCardScreen';
import { MeetingBackgroundScreen } from '../../screens/profile/MeetingBackgroundScreen';
import { MyCardScreen } from '../../screens/profile/MyCardScreen';
import { MyCardSetupScreen } from '../../screens/profile/MyCardSetupScreen';
import { SaveOnlineCardScreen } from '../../screens/profile/SaveOnlineCardScreen';
import { ScanMyCardScreen } from '../../screens/profile/ScanMyCardScreen';
import type { RouteTable } from '../types';

export type ProfileParamList = {
  MyCardSetup: undefined;
  ScanMyCard: undefined;
  /** Saving opens the My Card tab, unless `returnTo` is given. */
  EditMyCard: { scanId?: string; returnTo?: 'previous' } | undefined;
  MeetingBackground: undefined;
  SaveOnlineCard: { slug: string };
  Expert: { expertId: string };
  ExpertProfile: undefined;
  ExchangeRequests: { direction?: ExchangeRequest['direction'] } | undefined;
};

export const profileRoutes: RouteTable<ProfileParamList> = {
  MyCardSetup: { path: 'my-card/setup', tab: 'MyCard', component: MyCardSetupScreen },
  ScanMyCard: { path: 'my-card/scan', tab: 'MyCard', component: ScanMyCardScreen },
  EditMyCard: { path: 'my-card/edit', tab: 'MyCard', component: EditMyCardScreen },
  MeetingBackground: { path: 'my-card/background', tab: 'MyCard', component: MeetingBackgroundScreen },
  SaveOnlineCard: { path: 'c/:slug', tab: 'Cards', component: SaveOnlineCardScreen },
  Expert: { path: 'experts/:expertId', tab: 'Experts', component: ExpertScreen },
  ExpertProfile: { path: 'experts/profile', tab: 'Experts', component: ExpertProfileScreen },
  ExchangeRequests: { path: 'experts/requests', tab: 'Experts', component: ExchangeRequestsScreen },
};

export const profileTabScreens = { Experts: ExpertsScreen, MyCard: MyCardScreen };
