import { useAppSelector, useDataLayer } from '../store/DataProvider';
import { discardScan, retryScan } from '../store/scanQueue';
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
