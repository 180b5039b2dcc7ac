import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useAppSelector, useDataLayer } from '../store/DataProvider';
import { selectUnsentCount } from '../store/selectors';

interface SyncStatus {
  /** Why the last sync failed. */
  errorMessage: string | null;
  syncNow: () => Promise<void>;
}

/** Tells whether the network is up and the API answered the last sync. */
export function useIsOnline(): boolean {
  const isConnected = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  return useAppSelector(({ status }) => isConnected && !status.syncError?.isNetworkError);
}

export function useSyncStatus(): SyncStatus {
  const errorMessage = useAppSelector(({ status }) => status.syncError?.message ?? null);
  return { errorMessage, syncNow: useDataLayer().syncNow };
}

/** Returns the number of changes and scans that a sign-out would lose. */
export function useUnsentCount(): number {
  return useAppSelector(selectUnsentCount);
}
