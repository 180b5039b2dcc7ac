import { MAX_SCANS_PER_MINUTE } from '@deckle/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useScanQueue } from '../../hooks/useScanQueue';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { Column, ProgressBar, Text } from '..';
import { FailedScanBanner } from './FailedScanBanner';

/** The progress of the scan queue, and the first scan that needs the user's decision. */
export function ScanQueueBanner(): ReactNode {
  const { t } = useTranslation('scan');
  const isOnline = useIsOnline();
  const { waitingCount, uploadedCount, isRateLimited, failedScans } = useScanQueue();
  const [failedScan] = failedScans;
  const total = uploadedCount + waitingCount;
  // The row of a single scan already says that it is in progress.
  const hasProgress = waitingCount > 0 && (total > 1 || isRateLimited || !isOnline);
  if (!hasProgress && !failedScan) return null;

  return (
    <Column gap="sm" style={styles.container}>
      {hasProgress && (
        <>
          <Text variant="label">
            {isOnline
              ? t('queue.uploading', { position: uploadedCount + 1, total })
              : t('queue.waiting', { count: waitingCount })}
          </Text>
          {isOnline && <ProgressBar label={t('queue.progressLabel')} progress={uploadedCount / total} />}
          {isOnline && isRateLimited && (
            <Text role="status" variant="small" color="textMuted">
              {t('queue.rateLimited', { limit: MAX_SCANS_PER_MINUTE })}
            </Text>
          )}
        </>
      )}
      {failedScan && <FailedScanBanner scan={failedScan} />}
      {failedScans.length > 1 && (
        <Text variant="small" color="textMuted">
          {t('queue.moreFailures', { count: failedScans.length - 1 })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
