import { DECODING_FAILED_CODE, MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, PERSONAL_BOOK_ID } from '@deckle/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/errors';
import { useImportCards } from '../../api/imports';
import { FormScreen, RadioGroup, Section, SettingsRow, Text, useToast } from '../../components';
import { ImportSummary } from '../../components/exchange/ImportSummary';
import { useBookOptions } from '../../hooks/useSelectedBook';
import { pickDocument, type PickedDocument } from '../../lib/documentPicker';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';

const ENCODINGS = ['shift_jis', 'windows-1252', 'utf-16'] as const;

interface ImportSource extends PickedDocument {
  /** Set once the file has failed to decode as UTF-8. */
  needsEncoding?: boolean;
  encoding?: string;
}

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation(['exchange', 'common']);
  const { showError } = useToast();
  const goBack = useGoBack();
  const bookOptions = useBookOptions();
  const importMutation = useImportCards();
  const [bookId, setBookId] = useState(route.params?.bookId ?? PERSONAL_BOOK_ID);
  const [source, setSource] = useState<ImportSource>();

  function replaceSource(nextSource?: ImportSource): void {
    if (importMutation.isPending) return;
    importMutation.reset();
    setSource(nextSource);
  }

  function chooseFile(): void {
    pickDocument().then((document) => document && replaceSource(document), showError);
  }

  function submitSource(): void {
    if (!source) return;
    importMutation.mutate(
      { file: source.file, encoding: source.encoding, bookId },
      {
        onError: (error) => hasErrorCode(error, DECODING_FAILED_CODE) && setSource({ ...source, needsEncoding: true }),
      },
    );
  }

  if (importMutation.data) {
    return (
      <FormScreen
        title={t('import.title')}
        submitLabel={t('common:actions.done')}
        onSubmit={goBack}
        secondaryAction={{ label: t('import.again'), onPress: replaceSource }}
      >
        <ImportSummary {...importMutation.data} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={t('import.title')}
      submitLabel={t('import.submit')}
      onSubmit={submitSource}
      isSubmitting={importMutation.isPending}
      isSubmitDisabled={!source || (source.needsEncoding && !source.encoding)}
      error={importMutation.error}
    >
      {!source?.needsEncoding && <Text color="textMuted">{t('import.introduction')}</Text>}
      <Section
        title={t('import.file')}
        footer={t('import.limits', { megabytes: MAX_IMPORT_BYTES / 2 ** 20, rows: MAX_IMPORT_ROWS })}
      >
        <SettingsRow
          icon={source ? 'document-text-outline' : 'folder-open-outline'}
          title={source?.name ?? t('import.chooseFile')}
          subtitle={t(source ? 'import.changeFile' : 'import.formats')}
          isDisabled={importMutation.isPending}
          onPress={chooseFile}
        />
      </Section>
      {source?.needsEncoding && (
        <Section title={t('import.encoding')}>
          <RadioGroup
            label={t('import.encoding')}
            options={ENCODINGS.map((value) => ({
              value,
              label: t(`import.encodings.${value}.label`),
              description: t(`import.encodings.${value}.description`),
            }))}
            value={source.encoding}
            onChange={(encoding) => replaceSource({ ...source, encoding })}
          />
        </Section>
      )}
      {bookOptions.length > 1 && (
        <Section title={t('import.book')}>
          <RadioGroup label={t('import.book')} options={bookOptions} value={bookId} onChange={setBookId} />
        </Section>
      )}
    </FormScreen>
  );
}
