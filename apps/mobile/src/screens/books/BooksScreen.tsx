import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useCreateBook } from '../../api/books';
import { EmptyState, Fab, FAB_CLEARANCE, Screen, Section } from '../../components';
import { BookNameDialog } from '../../components/books/BookNameDialog';
import { BookTile } from '../../components/books/BookTile';
import { OrganisationRow } from '../../components/books/OrganisationRow';
import { FirstSyncGate, useSyncRefreshControl } from '../../components/Sync';
import { useBooks } from '../../hooks/useBooks';
import { useCurrentUser } from '../../hooks/useSession';
import { spacing } from '../../theme';

export function BooksScreen(): ReactElement {
  const { t } = useTranslation('books');
  const { navigate } = useNavigation();
  const { orgId } = useCurrentUser();
  const books = useBooks();
  const createBook = useCreateBook();
  const refreshControl = useSyncRefreshControl();
  const [isCreating, setIsCreating] = useState(false);

  async function submitName(name: string): Promise<void> {
    const book = await createBook.mutateAsync({ name });
    navigate('Book', { bookId: book.id });
  }

  if (!orgId && books.length === 0) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="people-outline"
          title={t('needsOrganisation.title')}
          message={t('needsOrganisation.message')}
          action={{ label: t('needsOrganisation.action'), onPress: () => navigate('Organisation') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title={t('title')} isScrollable={false}>
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
        <Section>
          <OrganisationRow />
        </Section>
        {books.length > 0 ? (
          books.map((book) => (
            <BookTile key={book.id} book={book} onPress={() => navigate('Book', { bookId: book.id })} />
          ))
        ) : (
          <FirstSyncGate>
            <EmptyState icon="people-outline" title={t('empty.title')} message={t('empty.message')} />
          </FirstSyncGate>
        )}
      </ScrollView>
      <Fab icon="add" label={t('create')} onPress={() => setIsCreating(true)} />
      {isCreating && <BookNameDialog onSubmit={submitName} onClose={() => setIsCreating(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: FAB_CLEARANCE },
});
