import { GluestackUIStyledProvider } from '@gluestack-ui/themed';
import { createContext, use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { applyPlatformTheme } from './applyPlatformTheme';
import { gluestackConfig } from './gluestackConfig';
import { usePreferences } from './preferences';
import { darkTheme, lightTheme, sizes, type Theme } from './tokens';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const { appearance } = usePreferences();
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? darkTheme : lightTheme;

  useEffect(() => applyPlatformTheme(theme, appearance === 'system'), [theme, appearance]);

  return (
    <ThemeContext value={theme}>
      <GluestackUIStyledProvider config={gluestackConfig} colorMode={theme.isDark ? 'dark' : 'light'}>
        {children}
      </GluestackUIStyledProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that provides the style sheet for the current theme. Each sheet is built once per theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  let darkStyles: Styles | undefined;
  const getDarkStyles = (): Styles => (darkStyles ??= StyleSheet.create(buildStyles(darkTheme)));
  return function useStyles() {
    return useTheme().isDark ? getDarkStyles() : lightStyles;
  };
}

export function useIsDesktop(): boolean {
  return useWindowDimensions().width >= sizes.desktopBreakpoint;
}
