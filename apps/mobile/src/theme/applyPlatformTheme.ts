import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './tokens';

/** Applies `theme` to what the platform draws: the root view, the keyboard and system pickers. */
export function applyPlatformTheme(theme: Theme, isSystemScheme: boolean): void {
  const colorScheme = theme.isDark ? 'dark' : 'light';
  Appearance.setColorScheme(isSystemScheme ? 'unspecified' : colorScheme);
  void setBackgroundColorAsync(theme.colors.background);
}
