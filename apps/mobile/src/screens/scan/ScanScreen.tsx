import { PERSONAL_BOOK_ID } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../components';
import { BatchMemoChip, TargetBookChip } from '../../components/scan/BatchOptions';
import { CardCapture } from '../../components/scan/CardCapture';
import { useBook } from '../../hooks/useBooks';
import { useScanBatch } from '../../hooks/useScanBatch';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation('scan');
  const { showError } = useToast();
  const goBack = useGoBack();
  const retakeCardId = route.params?.retakeCardId;
  const [chosenBookId, setChosenBookId] = useState(route.params?.bookId);
  const bookId = useBook(chosenBookId)?.id ?? PERSONAL_BOOK_ID;
  const { cardCount, memoText, addCards, changeMemo } = useScanBatch({ bookId, retakeCardId });

  const options = (
    <>
      <TargetBookChip value={bookId} onChange={setChosenBookId} />
      <BatchMemoChip value={memoText} onChange={(text) => void changeMemo(text).catch(showError)} />
    </>
  );
  return (
    <CardCapture
      title={t(retakeCardId ? 'retakeTitle' : 'title')}
      isFrontOnly={retakeCardId !== undefined}
      batch={retakeCardId ? undefined : { cardCount, options, onAdd: addCards }}
      onConfirm={(photos) => addCards([photos]).then(goBack)}
      onClose={goBack}
      onEnterManually={() =>
        retakeCardId
          ? navigation.replace('EditCard', { cardId: retakeCardId })
          : navigation.replace('NewCard', { bookId })
      }
    />
  );
}
