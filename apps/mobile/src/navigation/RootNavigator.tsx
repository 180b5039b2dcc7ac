import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { useToast } from '../components';
import { useSession } from '../hooks/useSession';
import { useIsDesktop, useTheme, type Theme } from '../theme';
import { linking } from './linking';
import { ROUTES_BY_STAGE, type SessionStage } from './routes';
import { SignedInLayout } from './SignedInLayout';
import { SignUpContext } from './SignUpContext';

// Without this, the web build leaves the controls of inactive tabs in the keyboard's focus order.
if (Platform.OS === 'web') enableScreens();

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border, accent } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, card: surface, text, border, notification: accent },
  };
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const isDesktop = useIsDesktop();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { user } = useSession();
  const [isSigningUp, setIsSigningUp] = useState(false);
  const { hideActionToast } = useToast();
  // An Undo must not outlive the account that it was offered to.
  useEffect(() => hideActionToast(), [user?.id, hideActionToast]);

  let stage: SessionStage = 'signedOut';
  if (user) stage = isSigningUp && !user.isEmailVerified ? 'verifying' : 'signedIn';

  return (
    <SignUpContext value={setIsSigningUp}>
      <StatusBar style={isDesktop && !theme.isDark ? 'dark' : 'light'} />
      <NavigationContainer
        linking={linking}
        theme={navigationTheme}
        documentTitle={{
          formatter: (options) => [...new Set([options?.title, t('appName')])].filter(Boolean).join(' · '),
        }}
        onReady={hideSplashScreen}
      >
        <Stack.Navigator
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
          screenOptions={{ headerShown: false }}
          layout={({ state, children }) =>
            stage === 'signedIn' ? <SignedInLayout state={state}>{children}</SignedInLayout> : <>{children}</>
          }
        >
          {Object.entries(ROUTES_BY_STAGE[stage]).map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} options={options} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </SignUpContext>
  );
}
