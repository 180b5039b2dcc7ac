import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/ErrorBoundary';
import { initCrashReporting } from './lib/crashReporting';
import { RootNavigator } from './navigation/RootNavigator';
import { DataProvider } from './store/DataProvider';
import { FONT_SOURCES } from './theme/fontSources';

initCrashReporting();
void preventAutoHideAsync();

export function App(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <AppProviders>
      <ErrorBoundary>
        <DataProvider>{(areFontsLoaded || fontError) && <RootNavigator />}</DataProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
