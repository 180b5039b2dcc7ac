import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useExchangeRequests } from '../../api/experts';
import { EmptyState, Screen, Tabs } from '../../components';
import { ExchangeRequestRow } from '../../components/experts/ExchangeRequestRow';
import { PagedList } from '../../components/experts/PagedList';
import type { ScreenProps } from '../../navigation/types';

const DIRECTIONS = ['received', 'sent'] as const;

export function ExchangeRequestsScreen({ route, navigation }: ScreenProps<'ExchangeRequests'>): ReactElement {
  const { t } = useTranslation('experts', { keyPrefix: 'requests' });
  const direction = route.params?.direction === 'sent' ? 'sent' : 'received';
  const requests = useExchangeRequests(direction);
  const options = DIRECTIONS.map((value) => ({ value, label: t(value) }));
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      header={
        <Tabs options={options} value={direction} onChange={(value) => navigation.setParams({ direction: value })} />
      }
    >
      <PagedList
        query={requests}
        getKey={(request) => request.id}
        renderRow={(request) => <ExchangeRequestRow request={request} />}
        emptyState={
          <EmptyState icon="swap-horizontal-outline" title={t('empty.title')} message={t(`empty.${direction}`)} />
        }
      />
    </Screen>
  );
}
