import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm } from './Confirm';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation('common', { keyPrefix: 'unsavedChanges' });
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('discard'),
      cancelLabel: t('keepEditing'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen or the browser tab closes while `isDirty` is true.
 * Returns `disableGuard`, to call between a successful save and the navigation that follows it.
 */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isDisabledRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  return () => {
    isDisabledRef.current = true;
  };
}
