import type { IconName } from '../components';
import type { TabName } from './types';

export interface TabDefinition {
  name: TabName;
  path: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS: TabDefinition[] = [
  { name: 'Cards', path: 'cards', icon: 'albums-outline', activeIcon: 'albums' },
  { name: 'Books', path: 'books', icon: 'people-outline', activeIcon: 'people' },
  { name: 'Experts', path: 'experts', icon: 'ribbon-outline', activeIcon: 'ribbon' },
  { name: 'MyCard', path: 'my-card', icon: 'qr-code-outline', activeIcon: 'qr-code' },
  { name: 'Settings', path: 'settings', icon: 'settings-outline', activeIcon: 'settings' },
];
