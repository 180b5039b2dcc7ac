import type { SharedBook } from '@deckle/shared';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section, SettingsRow, useConfirm, useToast } from '..';
import { useDeleteBook, useRemoveBookMember, useRenameBook } from '../../api/books';
import { useCurrentUser } from '../../hooks/useSession';
import { BookNameDialog } from './BookNameDialog';

export function BookCommands({ book, isAdmin }: { book: SharedBook; isAdmin: boolean }): ReactElement {
  const { t } = useTranslation('books', { keyPrefix: 'book' });
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const user = useCurrentUser();
  const renameBook = useRenameBook();
  const deleteBook = useDeleteBook();
  const removeMember = useRemoveBookMember();
  const [isRenaming, setIsRenaming] = useState(false);
  const bookId = book.id;

  async function runExitCommand(command: 'leave' | 'delete'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${command}.title`, { book: book.name }),
      message: t(command === 'leave' && isAdmin ? 'leave.adminMessage' : `${command}.message`),
      confirmLabel: t(`${command}.confirm`),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (command === 'delete') await deleteBook.mutateAsync({ bookId });
    else await removeMember.mutateAsync({ bookId, userId: user.id });
    showToast(t(`${command}.done`, { book: book.name }));
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Books' }));
  }

  return (
    <>
      <Section>
        <SettingsRow
          icon="share-outline"
          title={t('export')}
          onPress={() => navigation.navigate('Export', { bookId })}
        />
        {isAdmin && <SettingsRow icon="create-outline" title={t('rename')} onPress={() => setIsRenaming(true)} />}
        {book.memberCount > 1 && (
          <ListRow
            icon="exit-outline"
            title={t('leave.label')}
            isDestructive
            isDisabled={removeMember.isPending}
            onPress={() => runExitCommand('leave').catch(showError)}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="trash-outline"
            title={t('delete.label')}
            isDestructive
            isDisabled={deleteBook.isPending}
            onPress={() => runExitCommand('delete').catch(showError)}
          />
        )}
      </Section>
      {isRenaming && (
        <BookNameDialog
          currentName={book.name}
          onSubmit={(name) => renameBook.mutateAsync({ bookId, name })}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
