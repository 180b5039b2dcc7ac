import type { BookMember } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, IconButton, ListRow, QueryView, Section, SettingsRow, useConfirm, useToast } from '..';
import { useBookMembers, useRemoveBookMember } from '../../api/books';
import { useCurrentUser } from '../../hooks/useSession';

export function BookMembers({ bookId, isAdmin }: { bookId: string; isAdmin: boolean }): ReactElement {
  const { t } = useTranslation(['books', 'common']);
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const { showError } = useToast();
  const user = useCurrentUser();
  const membersQuery = useBookMembers(bookId);
  const removeMember = useRemoveBookMember();

  async function confirmRemoval({ userId, displayName: name }: BookMember): Promise<void> {
    const isConfirmed = await confirm({
      title: t('book.remove.title', { name }),
      message: t('book.remove.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeMember.mutateAsync({ bookId, userId }).catch(showError);
  }

  function renderRemoveButton(member: BookMember): ReactNode {
    if (!isAdmin || member.role === 'admin') return null;
    return (
      <IconButton
        icon="person-remove-outline"
        label={t('book.remove.label', { name: member.displayName })}
        onPress={() => confirmRemoval(member)}
      />
    );
  }

  return (
    <QueryView query={membersQuery}>
      {(members) => (
        <Section title={t('book.members')}>
          {isAdmin && (
            <SettingsRow
              leading={<Avatar icon="add" />}
              title={t('book.addMembers')}
              onPress={() => navigate('AddMembers', { bookId })}
            />
          )}
          {members.map((member) => (
            <ListRow
              key={member.userId}
              leading={<Avatar name={member.displayName} />}
              title={member.userId === user.id ? t('book.you', { name: member.displayName }) : member.displayName}
              subtitle={member.email}
              badge={member.role === 'admin' ? { tone: 'success', label: t('admin') } : undefined}
              trailing={renderRemoveButton(member)}
            />
          ))}
        </Section>
      )}
    </QueryView>
  );
}
