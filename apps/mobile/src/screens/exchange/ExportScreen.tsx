import { BOOK_EXPORT_FORMATS, PERSONAL_BOOK_ID } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateExport } from '../../api/exports';
import { ChoiceRow, FormScreen, RadioGroup, Section } from '../../components';
import { ExportResult } from '../../components/exchange/ExportResult';
import { useCardCounts } from '../../hooks/useCards';
import { useBookOptions } from '../../hooks/useSelectedBook';
import type { ScreenProps } from '../../navigation/types';

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation(['exchange', 'common']);
  const bookOptions = useBookOptions();
  const cardCounts = useCardCounts();
  const exportMutation = useCreateExport();
  const [selection, setSelection] = useState({ [params?.bookId ?? PERSONAL_BOOK_ID]: true });
  const [format, setFormat] = useState(BOOK_EXPORT_FORMATS.find((value) => value === params?.format) ?? 'xlsx');
  const bookIds = bookOptions.map(({ value }) => value).filter((bookId) => selection[bookId]);
  const cardCount = bookIds.reduce((sum, bookId) => sum + (cardCounts[bookId] ?? 0), 0);

  if (exportMutation.data) {
    return (
      <ExportResult title={t('export.title')} exportId={exportMutation.data.id} onRestart={exportMutation.reset} />
    );
  }
  return (
    <FormScreen
      title={t('export.title')}
      submitLabel={bookIds.length > 0 ? t('export.submit', { count: cardCount }) : t('export.chooseBook')}
      onSubmit={() => exportMutation.mutate({ bookIds, format })}
      isSubmitting={exportMutation.isPending}
      isSubmitDisabled={cardCount === 0}
      error={exportMutation.error}
    >
      <Section title={t('export.books')}>
        {bookOptions.map(({ value, label }) => (
          <ChoiceRow
            key={value}
            role="checkbox"
            title={label}
            subtitle={t('common:cardCount', { count: cardCounts[value] ?? 0 })}
            isChecked={bookIds.includes(value)}
            onPress={() => setSelection({ ...selection, [value]: !selection[value] })}
          />
        ))}
      </Section>
      <Section title={t('export.format')} footer={t('export.memoNotice')}>
        <RadioGroup
          label={t('export.format')}
          options={BOOK_EXPORT_FORMATS.map((value) => ({
            value,
            label: t(`export.formats.${value}.label`),
            description: t(`export.formats.${value}.description`),
          }))}
          value={format}
          onChange={setFormat}
        />
      </Section>
    </FormScreen>
  );
}
