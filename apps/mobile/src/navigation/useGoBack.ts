import { useNavigation } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';
import type { TabName } from './types';

/** The tab that the current screen belongs to. */
export const ActiveTabContext = createContext<TabName>('Cards');

/** Returns a function that closes the screen. A screen that was opened by its URL gives way to its tab. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const activeTab = use(ActiveTabContext);
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs', params: { screen: activeTab } }] });
  }, [navigation, activeTab]);
}
