import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { QueryView, Screen } from '..';

/** Stands in for a form until `query` has the form's values. */
export function PendingScreen({ title, query }: { title: string; query: UseQueryResult }): ReactElement {
  return (
    <Screen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
