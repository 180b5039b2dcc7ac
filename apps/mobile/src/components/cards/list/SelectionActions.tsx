import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { Column, QuickActions, Text, useToast } from '../..';
import { useCanManageCard } from '../../../hooks/useBooks';
import { useCardActions } from '../../../hooks/useCardActions';
import type { CardSelection } from '../../../hooks/useCardSelection';
import { useDeleteCards } from '../../../hooks/useDeleteCards';
import { useKeyboardShortcuts } from '../../../hooks/useKeyboardShortcuts';
import { createStyles } from '../../../theme';
import { MemoDialog } from '../MemoDialog';
import { TransferSheet } from '../TransferSheet';

/** The commands for the selected cards. It is mounted only in selection mode. */
export function SelectionActions({
  selection: { selectedCards, setSelection },
}: {
  selection: CardSelection;
}): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'selection' });
  const styles = useStyles();
  const { showToast } = useToast();
  const { addMemo } = useCardActions();
  const deleteCards = useDeleteCards();
  const canManageCard = useCanManageCard();
  const [dialog, setDialog] = useState<'move' | 'copy' | 'memo'>();
  const cardIds = selectedCards.map(({ id }) => id);
  const isEmpty = cardIds.length === 0;
  const canManage = !isEmpty && selectedCards.every(canManageCard);
  const endSelection = (): void => setSelection(undefined);
  const closeDialog = (): void => setDialog(undefined);

  function deleteSelection(): void {
    endSelection();
    void deleteCards(cardIds);
  }

  async function submitMemo(text: string): Promise<void> {
    await addMemo(cardIds, text);
    showToast(t('memoAdded', { count: cardIds.length }));
    endSelection();
  }

  useKeyboardShortcuts(
    {
      Escape: endSelection,
      ...(!isEmpty && { m: () => setDialog('memo') }),
      ...(canManage && { Delete: deleteSelection }),
    },
    { hasPriority: true },
  );

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setSelection(undefined);
      return true;
    });
    return () => subscription.remove();
  }, [setSelection]);

  return (
    <Column gap="sm" role="toolbar" style={styles.bar}>
      {!isEmpty && !canManage && (
        <Text variant="caption" color="textMuted">
          {t('notPermitted')}
        </Text>
      )}
      <QuickActions
        actions={[
          { icon: 'arrow-redo-outline', label: t('move'), isDisabled: !canManage, onPress: () => setDialog('move') },
          { icon: 'copy-outline', label: t('copy'), isDisabled: isEmpty, onPress: () => setDialog('copy') },
          { icon: 'document-text-outline', label: t('memo'), isDisabled: isEmpty, onPress: () => setDialog('memo') },
          { icon: 'trash-outline', label: t('delete'), isDisabled: !canManage, onPress: deleteSelection },
        ]}
      />
      {dialog === 'memo' && <MemoDialog onSubmit={submitMemo} onClose={closeDialog} />}
      {(dialog === 'move' || dialog === 'copy') && (
        <TransferSheet cards={selectedCards} mode={dialog} onClose={closeDialog} onTransferred={endSelection} />
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: { padding: spacing.sm, borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
}));
