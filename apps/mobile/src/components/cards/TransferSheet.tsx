import { PERSONAL_BOOK_ID, type CardSnapshot } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Column, Divider, ErrorBanner, RadioGroup, Sheet, SwitchRow, Text, useToast } from '..';
import { useTransferCards } from '../../api/cards';
import { useBookOptions } from '../../hooks/useSelectedBook';
import { spacing } from '../../theme';

interface TransferSheetProps {
  cards: CardSnapshot[];
  mode: 'move' | 'copy';
  onClose: () => void;
  onTransferred?: () => void;
}

/** Asks for the target book and whether the memos go along. It is open while mounted. */
export function TransferSheet({ cards: initialCards, mode, onClose, onTransferred }: TransferSheetProps): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'transfer' });
  const navigation = useNavigation();
  const { showToast } = useToast();
  const transferCards = useTransferCards();
  // A move changes the cards' book before the sheet closes, which must not change the options.
  const [cards] = useState(initialCards);
  const options = useBookOptions().filter(({ value }) =>
    cards.some((card) => (card.bookId ?? PERSONAL_BOOK_ID) !== value),
  );
  const [bookId, setBookId] = useState<string>();
  const [includeMemos, setIncludeMemos] = useState(false);
  const target = options.find(({ value }) => value === bookId) ?? options[0];
  const title = t(`${mode}.title`);

  function openBooks(): void {
    onClose();
    navigation.navigate('Tabs', { screen: 'Books' }, { pop: true });
  }

  if (!target) {
    return (
      <Sheet isOpen isPadded title={title} onClose={onClose}>
        <Text color="textMuted">{t('noBooks')}</Text>
        <Button label={t('openBooks')} onPress={openBooks} />
      </Sheet>
    );
  }

  const submitTransfer = (): void =>
    transferCards.mutate(
      { cardIds: cards.map(({ id }) => id), bookId: target.value, mode, includeMemos },
      {
        onSuccess: () => {
          showToast(t(`${mode}.done`, { book: target.label }));
          onClose();
          onTransferred?.();
        },
      },
    );
  const withMemosText = t(target.value === PERSONAL_BOOK_ID ? 'withMemosPersonal' : 'withMemos');

  return (
    <Sheet isOpen title={title} onClose={onClose}>
      <RadioGroup label={title} options={options} value={target.value} onChange={setBookId} />
      <Divider />
      <SwitchRow
        title={t('includeMemos')}
        subtitle={includeMemos ? withMemosText : t(`${mode}.withoutMemos`)}
        value={includeMemos}
        onValueChange={setIncludeMemos}
      />
      <Column style={styles.footer}>
        <ErrorBanner error={transferCards.error} />
        <Button
          label={t(`${mode}.submit`, { book: target.label })}
          isLoading={transferCards.isPending}
          onPress={submitTransfer}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({ footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm } });
