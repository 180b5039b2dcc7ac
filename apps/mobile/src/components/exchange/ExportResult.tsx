import { EXPORT_RETENTION_HOURS, type ExportJob } from '@deckle/shared';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  Banner,
  Button,
  Column,
  EmptyState,
  ErrorBanner,
  ErrorState,
  FormScreen,
  ListRow,
  LoadingState,
  QueryView,
  Section,
} from '..';
import { isRejection } from '../../api/errors';
import { useExport, useShareExportFile } from '../../api/exports';
import { useGoBack } from '../../navigation/useGoBack';

function ExportFiles({ id, files }: ExportJob): ReactElement {
  const { t } = useTranslation(['exchange', 'common']);
  const { mutate: shareExportFile, isPending, variables: activeIndex, error } = useShareExportFile(id);
  const actionLabel = t(Platform.OS === 'web' ? 'export.download' : 'common:actions.share');
  const isSingleFile = files.length === 1;

  useEffect(() => {
    if (isSingleFile) shareExportFile(0);
  }, [isSingleFile, shareExportFile]);

  return (
    <>
      <Banner
        tone="success"
        title={t('export.ready')}
        message={t('export.expiry', { hours: EXPORT_RETENTION_HOURS })}
      />
      <ErrorBanner error={error} />
      <Section title={t('export.files')}>
        {files.map(({ name, rowCount }, index) => (
          <ListRow
            key={name}
            title={name}
            subtitle={t('common:cardCount', { count: rowCount })}
            trailing={
              <Button
                isCompact
                variant="secondary"
                label={actionLabel}
                accessibilityLabel={`${actionLabel} ${name}`}
                isLoading={isPending && index === activeIndex}
                isDisabled={isPending}
                onPress={() => shareExportFile(index)}
              />
            }
          />
        ))}
      </Section>
    </>
  );
}

interface ExportResultProps {
  title: string;
  exportId: string;
  onRestart: () => void;
}

/** The screen of a started export: its progress, then its files. */
export function ExportResult({ title, exportId, onRestart }: ExportResultProps): ReactElement {
  const { t } = useTranslation(['exchange', 'common']);
  const goBack = useGoBack();
  const exportQuery = useExport(exportId);

  function renderJob(job: ExportJob): ReactElement {
    if (isRejection(exportQuery.error)) return <ErrorState error={exportQuery.error} onRetry={onRestart} />;
    if (job.state === 'failed') return <ErrorBanner error={t('export.failed')} />;
    if (job.state === 'done') return <ExportFiles {...job} />;
    return (
      <EmptyState
        title={t('export.preparing')}
        illustration={
          <Column>
            <LoadingState />
          </Column>
        }
      />
    );
  }

  return (
    <FormScreen
      title={title}
      submitLabel={t('common:actions.done')}
      isSubmitDisabled={exportQuery.data?.state !== 'done'}
      onSubmit={goBack}
      secondaryAction={{ label: t('export.restart'), onPress: onRestart }}
    >
      <QueryView query={exportQuery}>{renderJob}</QueryView>
    </FormScreen>
  );
}
