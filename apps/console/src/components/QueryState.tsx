import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatePanel } from './StatePanel';

/** Shows the loading or error state of a query that has no data. */
export function QueryState({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <StatePanel title={query.error?.message ?? t('loading')}>
      {query.error && (
        <button type="button" className="primary" onClick={() => void query.refetch()}>
          {t('retry')}
        </button>
      )}
    </StatePanel>
  );
}
