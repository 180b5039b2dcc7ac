import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Section, SettingsRow } from '../../components';
import { BookCommands } from '../../components/books/BookCommands';
import { BookMembers } from '../../components/books/BookMembers';
import { useBookSummary } from '../../components/books/useBookSummary';
import { FirstSyncGate } from '../../components/Sync';
import { useBook } from '../../hooks/useBooks';
import { useSelectedBook } from '../../hooks/useSelectedBook';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

export function BookScreen({ route, navigation }: ScreenProps<'Book'>): ReactElement {
  const { t } = useTranslation('books');
  const user = useCurrentUser();
  const book = useBook(route.params.bookId);
  const formatSummary = useBookSummary();
  const { selectBook } = useSelectedBook();

  function openCards(): void {
    selectBook(route.params.bookId);
    navigation.popTo('Tabs', { screen: 'Cards' });
  }

  if (!book) {
    return (
      <Screen title={t('title')}>
        <FirstSyncGate>
          <EmptyState icon="albums-outline" title={t('book.missing.title')} message={t('book.missing.message')} />
        </FirstSyncGate>
      </Screen>
    );
  }

  const isAdmin = book.adminId === user.id;
  return (
    <Screen title={book.name}>
      <Section>
        <SettingsRow
          icon="albums-outline"
          title={t('book.viewCards')}
          subtitle={formatSummary(book)}
          onPress={openCards}
        />
      </Section>
      <BookMembers bookId={book.id} isAdmin={isAdmin} />
      <BookCommands book={book} isAdmin={isAdmin} />
    </Screen>
  );
}
