import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider, ToastProvider } from './components';
import { LanguageProvider } from './i18n/LanguageProvider';
import { PreferencesProvider, ThemeProvider } from './theme';

/** Everything that the components need above them, apart from data and navigation. */
export function AppProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PreferencesProvider>
          <LanguageProvider>
            <ThemeProvider>
              <ToastProvider>
                <ConfirmProvider>{children}</ConfirmProvider>
              </ToastProvider>
            </ThemeProvider>
          </LanguageProvider>
        </PreferencesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
