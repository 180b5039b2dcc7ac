import { exchangeErrors } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '..';
import { hasErrorCode } from '../../api/errors';
import { useSaveOnlineContact } from '../../api/onlineContacts';

/** Returns a function that saves the card to the CardDAV account, or offers to connect one. */
export function useSaveOnline(cardId: string): () => Promise<void> {
  const { t } = useTranslation('sharing', { keyPrefix: 'online' });
  const { showToast, showError } = useToast();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const saveMutation = useSaveOnlineContact(cardId);

  return async () => {
    if (saveMutation.isPending) return showToast(t('saving'));
    try {
      await saveMutation.mutateAsync();
      showToast(t('saved'));
    } catch (error) {
      if (!hasErrorCode(error, exchangeErrors.carddav_not_connected.code)) return showError(error);
      const prompt = { title: t('notConnectedTitle'), message: t('notConnectedMessage'), confirmLabel: t('connect') };
      if (await confirm(prompt)) navigation.navigate('OnlineContacts');
    }
  };
}
