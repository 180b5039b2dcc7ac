import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateExport } from '../../api/exports';
import { FormScreen, ListRow, Section, Text } from '../../components';
import { ExportResult } from '../../components/exchange/ExportResult';
import { useBookOptions } from '../../hooks/useSelectedBook';

export function ExportAccountScreen(): ReactElement {
  const { t } = useTranslation('exchange', { keyPrefix: 'archive' });
  const bookOptions = useBookOptions();
  const exportMutation = useCreateExport();

  if (exportMutation.data) {
    return <ExportResult title={t('title')} exportId={exportMutation.data.id} onRestart={exportMutation.reset} />;
  }
  return (
    <FormScreen
      title={t('title')}
      submitLabel={t('submit')}
      onSubmit={() => exportMutation.mutate({ bookIds: bookOptions.map(({ value }) => value), format: 'zip' })}
      isSubmitting={exportMutation.isPending}
      error={exportMutation.error}
    >
      <Text color="textMuted">{t('introduction')}</Text>
      <Section title={t('contents')}>
        <ListRow
          icon="albums-outline"
          title={t('cards')}
          subtitle={bookOptions.map(({ label }) => label).join(' · ')}
        />
        <ListRow icon="document-text-outline" title={t('memos')} subtitle={t('memosDetail')} />
        <ListRow icon="image-outline" title={t('images')} subtitle={t('imagesDetail')} />
        <ListRow icon="person-outline" title={t('account')} subtitle={t('accountDetail')} />
      </Section>
    </FormScreen>
  );
}
