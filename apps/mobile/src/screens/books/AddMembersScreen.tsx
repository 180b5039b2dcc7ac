import type { OrganisationMember } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAddBookMember, useBookMembers } from '../../api/books';
import { useOrganisationMembers } from '../../api/organisation';
import { Avatar, Button, EmptyState, ListRow, QueryView, Screen, SearchBar, Section, useToast } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../navigation/types';

export function AddMembersScreen({ route }: ScreenProps<'AddMembers'>): ReactElement {
  const { t } = useTranslation('books');
  const { bookId } = route.params;
  const [searchText, setSearchText] = useState('');
  const colleaguesQuery = useOrganisationMembers(useDebouncedValue(searchText));
  const memberIds = new Set(useBookMembers(bookId).data?.map(({ userId }) => userId));

  return (
    <Screen
      title={t('book.addMembers')}
      header={<SearchBar label={t('picker.search')} value={searchText} onChangeText={setSearchText} />}
    >
      <QueryView query={colleaguesQuery}>
        {(colleagues) =>
          colleagues.length > 0 ? (
            <Section footer={t('picker.hint')}>
              {colleagues.map((colleague) => (
                <ColleagueRow
                  key={colleague.userId}
                  bookId={bookId}
                  colleague={colleague}
                  isMember={memberIds.has(colleague.userId)}
                />
              ))}
            </Section>
          ) : (
            <EmptyState icon="search-outline" title={t('picker.noMatch')} message={t('picker.hint')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

interface ColleagueRowProps {
  bookId: string;
  colleague: OrganisationMember;
  isMember: boolean;
}

function ColleagueRow({
  bookId,
  colleague: { userId, displayName, email },
  isMember,
}: ColleagueRowProps): ReactElement {
  const { t } = useTranslation('books', { keyPrefix: 'picker' });
  const { showError } = useToast();
  const addMember = useAddBookMember();
  const addButton = (
    <Button
      variant="secondary"
      isCompact
      label={t('add')}
      accessibilityLabel={t('addMember', { name: displayName })}
      isLoading={addMember.isPending}
      onPress={() => addMember.mutate({ bookId, userId }, { onError: showError })}
    />
  );
  return (
    <ListRow
      leading={<Avatar name={displayName} />}
      title={displayName}
      subtitle={email}
      badge={isMember ? { tone: 'success', icon: 'checkmark', label: t('added') } : undefined}
      trailing={!isMember && addButton}
    />
  );
}
