import type { LinkingOptions } from '@react-navigation/native';
import { Platform } from 'react-native';
import { API_URL } from '../api/apiUrl';
import { ROUTES_BY_STAGE } from './routes';
import { TABS } from './tabs';
import type { RootParamList } from './types';

const routePaths = Object.values(ROUTES_BY_STAGE)
  .flatMap((routes) => Object.entries(routes))
  .map(([name, { path }]) => [name, path]);

const tabPaths = TABS.map(({ name, path }, index) => [name, { path, alias: index === 0 ? [''] : [] }]);

export const linking: LinkingOptions<RootParamList> = {
  prefixes: ['deckle://', `${API_URL}/app`, API_URL],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    screens: { ...Object.fromEntries(routePaths), Tabs: { screens: Object.fromEntries(tabPaths) } },
  },
};
