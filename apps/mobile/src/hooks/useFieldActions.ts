import { getFieldUrl, type FieldKey } from '@deckle/shared';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../components/Toast';

interface FieldActions {
  copyText: (text: string) => void;
  /** Calls, mails or opens `value`, or copies it if it is none of those kinds. */
  openField: (fieldKey: FieldKey, value: string) => void;
}

export function useFieldActions(): FieldActions {
  const { t } = useTranslation(['cardDetail', 'common']);
  const { showToast, showError } = useToast();

  function copyText(text: string): void {
    setStringAsync(text).then(
      (isCopied) => (isCopied ? showToast(t('common:copied')) : showError(t('common:unexpectedError'))),
      showError,
    );
  }

  function openField(fieldKey: FieldKey, value: string): void {
    const url = getFieldUrl(fieldKey, value);
    if (url) Linking.openURL(url).catch(() => showError(t('actions.cannotOpen')));
    else copyText(value);
  }

  return { copyText, openField };
}
