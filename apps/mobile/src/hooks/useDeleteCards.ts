import { useTranslation } from 'react-i18next';
import { useToast } from '../components/Toast';
import { useCardActions } from './useCardActions';

/** Returns a function that moves cards to the trash and offers to undo that. */
export function useDeleteCards(): (cardIds: string[]) => Promise<void> {
  const { t } = useTranslation(['cards', 'common']);
  const { showToast, showError } = useToast();
  const { deleteCards } = useCardActions();
  return (cardIds) =>
    deleteCards(cardIds).then((undo) => {
      showToast(t('deleted', { count: cardIds.length }), {
        label: t('common:actions.undo'),
        onPress: () => undo().catch(showError),
      });
    }, showError);
}
