import { PERSONAL_BOOK_ID } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../..';
import { FirstSyncGate } from '../../Sync';
import { CardsIllustration } from '../CardsIllustration';

export function EmptyBookState({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation();
  return (
    <FirstSyncGate>
      <EmptyState
        illustration={<CardsIllustration />}
        title={t('empty')}
        message={bookId === PERSONAL_BOOK_ID ? undefined : t('emptyShared')}
        action={{
          label: t('enterManually'),
          variant: 'secondary',
          onPress: () => navigation.navigate('NewCard', { bookId }),
        }}
        secondaryAction={{
          label: t('importInstead'),
          isCompact: true,
          onPress: () => navigation.navigate('Import', { bookId }),
        }}
      />
    </FirstSyncGate>
  );
}

/** `onSearchAll` is given while a filter limits the search to one book. */
export function NoMatchState({ onSearchAll }: { onSearchAll?: () => void }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'search' });
  return (
    <EmptyState
      icon="search-outline"
      title={t('noMatch')}
      message={t('noMatchHint')}
      action={onSearchAll && { label: t('searchAll'), variant: 'secondary', onPress: onSearchAll }}
    />
  );
}
