import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { useMyCardOffer } from '../hooks/useMyCardOffer';
import { BooksScreen } from '../screens/books/BooksScreen';
import { CardBookScreen } from '../screens/cards/CardBookScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useIsDesktop } from '../theme';
import { profileTabScreens } from './routes/profile';
import { TabBar } from './TabBar';
import { TABS } from './tabs';
import type { TabName, TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS: Record<TabName, ComponentType> = {
  Cards: CardBookScreen,
  Books: BooksScreen,
  Settings: SettingsScreen,
  ...profileTabScreens,
};

export function MainTabs(): ReactElement {
  const isDesktop = useIsDesktop();
  useMyCardOffer();
  return (
    <Tab.Navigator
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isDesktop && <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TAB_SCREENS[name]} />
      ))}
    </Tab.Navigator>
  );
}
