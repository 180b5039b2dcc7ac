import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, useToast } from '..';
import { useScanQueue } from '../../hooks/useScanQueue';
import type { QueuedScan } from '../../store/types';

/** Says why `scan` was not uploaded, and offers to retry or discard it. */
export function FailedScanBanner({ scan, onDiscard }: { scan: QueuedScan; onDiscard?: () => void }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const { showError } = useToast();
  const { retryScan, discardScan } = useScanQueue();
  return (
    <Banner
      tone="danger"
      title={t(scan.uploadState === 'tooLarge' ? 'queue.tooLarge' : 'queue.notUploaded')}
      message={scan.errorMessage ?? ''}
      actions={[
        { label: t('common:actions.retry'), onPress: () => retryScan(scan) },
        {
          label: t('queue.discard'),
          variant: 'dangerText',
          onPress() {
            onDiscard?.();
            discardScan(scan).catch(showError);
          },
        },
      ]}
    />
  );
}
