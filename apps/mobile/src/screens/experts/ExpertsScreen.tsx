import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExperts, usePendingRequestCount } from '../../api/experts';
import { Banner, Column, EmptyState, Row, Screen, SearchBar } from '../../components';
import { ExpertRow } from '../../components/experts/ExpertRow';
import { PagedList } from '../../components/experts/PagedList';
import { TagFilter } from '../../components/experts/TagFilter';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

const EMPTY_FILTER = { q: '', field: '', skill: '' };

export function ExpertsScreen(): ReactElement {
  const { t } = useTranslation('experts');
  const { navigate } = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const appliedFilter = { ...filter, q: useDebouncedValue(filter.q.trim()) };
  const experts = useExperts(appliedFilter);
  const pendingCount = usePendingRequestCount();
  const openRequests = (): void => navigate('ExchangeRequests');
  const profileAction = {
    icon: 'person-circle-outline',
    label: t('profile.title'),
    onPress: () => navigate('ExpertProfile'),
  } as const;

  const listHeader = (
    <Column gap="sm">
      {pendingCount > 0 && (
        <Banner
          tone="warning"
          icon="swap-horizontal-outline"
          message={t('requests.pendingCount', { count: pendingCount })}
          actions={[{ label: t('requests.view'), onPress: openRequests }]}
        />
      )}
      <Row gap="sm" isWrapping>
        <TagFilter kind="fields" value={filter.field} onChange={(field) => setFilter({ ...filter, field })} />
        <TagFilter kind="skills" value={filter.skill} onChange={(skill) => setFilter({ ...filter, skill })} />
      </Row>
    </Column>
  );
  const emptyState =
    Object.values(appliedFilter).some(Boolean) || experts.isPlaceholderData ? (
      <EmptyState
        icon="search-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        secondaryAction={{ label: t('noMatch.clear'), onPress: () => setFilter(EMPTY_FILTER) }}
      />
    ) : (
      <EmptyState icon="ribbon-outline" title={t('empty.title')} message={t('empty.message')} action={profileAction} />
    );

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={[{ icon: 'swap-horizontal-outline', label: t('requests.title'), onPress: openRequests }, profileAction]}
      header={<SearchBar label={t('search')} value={filter.q} onChangeText={(q) => setFilter({ ...filter, q })} />}
    >
      <PagedList
        query={experts}
        getKey={(expert) => expert.userId}
        renderRow={(expert) => <ExpertRow expert={expert} />}
        header={listHeader}
        emptyState={emptyState}
      />
    </Screen>
  );
}
