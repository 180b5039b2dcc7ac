import { useCallback } from 'react';
import type { CardPhotos } from '../lib/photos';
import { useAppSelector, useDataLayer } from '../store/DataProvider';
import { discardScan, queueScan, retryScan, type ScanOptions } from '../store/scanQueue';
import { selectScans } from '../store/selectors';
import type { QueuedScan } from '../store/types';

interface ScanQueueView {
  waitingCount: number;
  /** Scans uploaded since the queue was last idle. */
  uploadedCount: number;
  isRateLimited: boolean;
  failedScans: QueuedScan[];
  retryScan: (scan: QueuedScan) => void;
  discardScan: (scan: QueuedScan) => Promise<void>;
}

/** Returns the function that queues one scan per item of `cards` and resolves to the card IDs. */
export function useQueueScans(): (cards: CardPhotos[], options?: ScanOptions) => Promise<string[]> {
  const { store } = useDataLayer();
  return useCallback(
    async (cards, options = {}) => {
      const cardIds: string[] = [];
      for (const photos of cards) cardIds.push(await queueScan(store, photos, options));
      return cardIds;
    },
    [store],
  );
}

export function useScanQueue(): ScanQueueView {
  const { store } = useDataLayer();
  const scans = useAppSelector(selectScans);
  const failedScans = scans.filter(({ errorMessage }) => errorMessage);
  return {
    waitingCount: scans.length - failedScans.length,
    uploadedCount: useAppSelector(({ status }) => status.uploadedCount),
    isRateLimited: scans.some(({ uploadState }) => uploadState === 'rateLimited'),
    failedScans,
    retryScan: (scan) => retryScan(store, scan),
    discardScan: (scan) => discardScan(store, scan),
  };
}
