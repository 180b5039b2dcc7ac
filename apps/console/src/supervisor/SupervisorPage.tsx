import type { StaffMember } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStatistics } from '../api/statistics';
import { Banner } from '../components/Banner';
import { QueryState } from '../components/QueryState';
import { SignedInLayout } from '../session/SignedInLayout';
import { OperatorTable } from './OperatorTable';
import { QueueDepthChart } from './QueueDepthChart';
import { SummaryTiles } from './SummaryTiles';
import { ThroughputChart } from './ThroughputChart';

export function SupervisorPage({ staff }: { staff: StaffMember }): ReactElement {
  const { t } = useTranslation();
  const query = useStatistics();
  const { data: statistics, error } = query;
  return (
    <SignedInLayout staff={staff}>
      {statistics ? (
        <>
          <h1>{t('supervisor.title')}</h1>
          {error && <Banner tone="danger">{error.message}</Banner>}
          <SummaryTiles statistics={statistics} />
          <div className="charts">
            <ThroughputChart throughput={statistics.throughput} />
            <QueueDepthChart queues={statistics.queues} />
          </div>
          <OperatorTable operators={statistics.operators} />
        </>
      ) : (
        <QueryState query={query} />
      )}
    </SignedInLayout>
  );
}
