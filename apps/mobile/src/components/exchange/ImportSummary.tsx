import type { ImportResult } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListRow, Section } from '..';

const ERRORS_PER_PAGE = 50;

export function ImportSummary({ importedCount, duplicateCount, errorCount, errors }: ImportResult): ReactElement {
  const { t } = useTranslation('exchange', { keyPrefix: 'import' });
  const [visibleCount, setVisibleCount] = useState(ERRORS_PER_PAGE);

  return (
    <>
      <Banner
        tone={importedCount > 0 ? 'success' : 'neutral'}
        title={t('imported', { count: importedCount })}
        message={duplicateCount > 0 ? t('duplicates', { count: duplicateCount }) : t('noDuplicates')}
      />
      {errorCount > 0 && (
        <Section
          title={t('problems', { count: errorCount })}
          footer={errorCount > errors.length ? t('truncated', { limit: errors.length }) : undefined}
        >
          {errors.slice(0, visibleCount).map(({ row, message }) => (
            <ListRow key={row + message} icon="alert-circle-outline" title={t('row', { row })} subtitle={message} />
          ))}
          {errors.length > visibleCount && (
            <Button
              variant="text"
              label={t('showMore')}
              onPress={() => setVisibleCount(visibleCount + ERRORS_PER_PAGE)}
            />
          )}
        </Section>
      )}
    </>
  );
}
