import './global.css';
import type { Theme } from './tokens';

/** Applies `theme` to what the browser draws: the page background, scroll bars and focus rings. */
export function applyPlatformTheme(theme: Theme): void {
  const { style } = document.documentElement;
  style.colorScheme = theme.isDark ? 'dark' : 'light';
  style.backgroundColor = theme.colors.background;
}
