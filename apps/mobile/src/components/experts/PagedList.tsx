import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ErrorState, LoadingState, QueryView } from '..';
import { spacing } from '../../theme';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

export function PagedList<Item>({ query, getKey, renderRow, emptyState, header }: PagedListProps<Item>): ReactElement {
  let footer: ReactElement | undefined;
  if (query.isFetchingNextPage) footer = <LoadingState />;
  else if (query.isFetchNextPageError) footer = <ErrorState error={query.error} onRetry={query.fetchNextPage} />;

  return (
    <QueryView query={query}>
      {(items) => (
        <FlatList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={header}
          ListEmptyComponent={emptyState}
          ListFooterComponent={footer}
          onEndReached={() => query.hasNextPage && !query.isError && query.fetchNextPage({ cancelRefetch: false })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg } });
