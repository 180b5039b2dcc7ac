import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** Each is pressed with Alt. None is a browser menu's key or a dead key for an accent on macOS. */
const SHORTCUTS = {
  unreadable: { key: 'K', label: 'K' },
  wrongField: { key: 'W', label: 'W' },
  falsePositive: { key: 'X', label: 'X' },
  undo: { key: 'Z', label: 'Z' },
  rotate: { key: 'R', label: 'R' },
  zoomIn: { key: 'ArrowUp', label: '↑' },
  zoomOut: { key: 'ArrowDown', label: '↓' },
};

interface ShortcutButtonProps {
  action: keyof typeof SHORTCUTS;
  isPressed?: boolean;
  onActivate: () => void;
}

/** On macOS, Option turns a letter into a symbol, and then the key's position identifies it. */
function matchesKey(event: KeyboardEvent, key: string): boolean {
  return /^[a-z]$/i.test(event.key) ? event.key.toUpperCase() === key : event.code.replace(/^Key/, '') === key;
}

/** A button whose shortcut works wherever the focus is. A click leaves the focus in the text input. */
export function ShortcutButton({ action, isPressed, onActivate }: ShortcutButtonProps): ReactElement {
  const { t } = useTranslation();
  const { key, label } = SHORTCUTS[action];
  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!event.altKey || event.ctrlKey || event.metaKey || event.isComposing || !matchesKey(event, key)) return;
    event.preventDefault();
    if (!event.repeat) onActivate();
  });
  useEffect(() => {
    addEventListener('keydown', handleKeyDown);
    return () => removeEventListener('keydown', handleKeyDown);
  }, []);
  return (
    <button
      type="button"
      aria-keyshortcuts={`Alt+${key}`}
      aria-pressed={isPressed}
      onMouseDown={(event) => event.preventDefault()}
      onClick={onActivate}
    >
      {t(`task.${action}`)}
      <kbd aria-hidden>Alt {label}</kbd>
    </button>
  );
}
