import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { usePreferences } from '../theme';

function isShortcutEvent(event: KeyboardEvent): boolean {
  const isTyping = event.target instanceof Element && event.target.matches('input, textarea');
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  return !event.defaultPrevented && !isTyping && !hasModifier && !document.querySelector('[aria-modal]');
}

interface ShortcutOptions {
  isEnabled?: boolean;
  /** Handles a key before, and instead of, any other binding of it. */
  hasPriority?: boolean;
}

/** Binds `handlers` by `KeyboardEvent.key` in a browser. They pause while the user types or a dialog is open. */
export function useKeyboardShortcuts(
  handlers: Record<string, (() => void) | undefined>,
  { isEnabled = true, hasPriority = false }: ShortcutOptions = {},
): void {
  const { areShortcutsEnabled } = usePreferences();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = handlers[event.key];
    if (!handler || !isShortcutEvent(event)) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isEnabled || !areShortcutsEnabled) return;
    const listener = (event: KeyboardEvent): void => handleKeyDown(event);
    document.addEventListener('keydown', listener, { capture: hasPriority });
    return () => document.removeEventListener('keydown', listener, { capture: hasPriority });
  }, [isEnabled, hasPriority, areShortcutsEnabled]);
}
