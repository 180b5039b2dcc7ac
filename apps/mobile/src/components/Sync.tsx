import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { useAppSelector } from '../store/DataProvider';
import { useTheme } from '../theme';
import { ErrorState, LoadingState } from './States';

/** Withholds an empty state until the first sync has shown that there really is nothing. */
export function FirstSyncGate({ children }: PropsWithChildren): ReactNode {
  const { errorMessage, syncNow } = useSyncStatus();
  const hasSynced = useAppSelector(({ sync }) => sync.hasSynced);
  if (hasSynced) return children;
  return errorMessage ? <ErrorState error={errorMessage} onRetry={syncNow} /> : <LoadingState />;
}

/** Returns the pull-to-refresh control of a list that shows synced data. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { syncNow } = useSyncStatus();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    await syncNow();
    setIsRefreshing(false);
  }

  return <RefreshControl refreshing={isRefreshing} onRefresh={refreshData} tintColor={colors.primary} />;
}
