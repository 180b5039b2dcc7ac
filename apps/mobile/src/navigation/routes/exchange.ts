import { ExportAccountScreen } from '../../screens/exchange/ExportAccountScreen';
import { ExportScreen } from '../../screens/exchange/ExportScreen';
import { ImportScreen } from '../../screens/exchange/ImportScreen';
import { OnlineContactsScreen } from '../../screens/exchange/OnlineContactsScreen';
import type { RouteTable } from '../types';

export type ExchangeParamList = {
  Export: { bookId?: string; format?: string } | undefined;
  Import: { bookId?: string } | undefined;
  ExportAccount: undefined;
  OnlineContacts: undefined;
};

export const exchangeRoutes: RouteTable<ExchangeParamList> = {
  Export: { path: 'export', tab: 'Cards', component: ExportScreen },
  Import: { path: 'import', tab: 'Cards', component: ImportScreen },
  ExportAccount: { path: 'settings/export', tab: 'Settings', component: ExportAccountScreen },
  OnlineContacts: { path: 'settings/online-contacts', tab: 'Settings', component: OnlineContactsScreen },
};
