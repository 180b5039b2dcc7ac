import { LANGUAGES, PERSONAL_BOOK_ID } from '@deckle/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { z } from 'zod';

const STORAGE_KEY = 'deckle.preferences';

export const APPEARANCE_OPTIONS = ['system', 'light', 'dark'] as const;
export const LANGUAGE_OPTIONS = ['system', ...LANGUAGES] as const;
export const SORT_ORDERS = ['newest', 'name', 'company', 'unchecked'] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCE_OPTIONS).catch('system'),
  language: z.enum(LANGUAGE_OPTIONS).catch('system'),
  sortOrder: z.enum(SORT_ORDERS).catch('newest'),
  selectedBookId: z.string().catch(PERSONAL_BOOK_ID),
  areShortcutsEnabled: z.boolean().catch(true),
});

type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesContextValue extends Preferences {
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const DEFAULT_PREFERENCES = preferencesSchema.parse({});

const PreferencesContext = createContext<PreferencesContextValue>({
  ...DEFAULT_PREFERENCES,
  updatePreferences: () => undefined,
});

/** Holds the display preferences, which belong to the device and survive a sign-out. Renders once they are loaded. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const [preferences, setPreferences] = useState<Preferences>();

  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .then((json) => preferencesSchema.parse(JSON.parse(json ?? '{}')))
      .then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, []);

  const contextValue = useMemo(
    () =>
      preferences && {
        ...preferences,
        updatePreferences: (changes: Partial<Preferences>) => {
          const nextPreferences = { ...preferences, ...changes };
          setPreferences(nextPreferences);
          void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(nextPreferences));
        },
      },
    [preferences],
  );

  return contextValue && <PreferencesContext value={contextValue}>{children}</PreferencesContext>;
}

export function usePreferences(): PreferencesContextValue {
  return use(PreferencesContext);
}
