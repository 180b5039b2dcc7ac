import { createTextSchema, MAX_MEMO_LENGTH } from '@deckle/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBookOptions } from '../../hooks/useSelectedBook';
import { Chip, Dialog, OptionSheet, TextField } from '..';

const memoFormSchema = z.object({
  text: createTextSchema(MAX_MEMO_LENGTH, { isMultiline: true, isEmptyAllowed: true }),
});

interface OptionProps {
  value: string;
  onChange: (value: string) => void;
}

/** Chooses the book that scans go to. Renders nothing for a user with no shared book. */
export function TargetBookChip({ value, onChange }: OptionProps): ReactNode {
  const { t } = useTranslation('scan');
  const options = useBookOptions();
  const [isOpen, setIsOpen] = useState(false);
  const name = options.find((option) => option.value === value)?.label ?? '';
  if (options.length < 2) return null;
  return (
    <>
      <Chip
        label={name}
        accessibilityLabel={t('targetBookLabel', { name })}
        icon="albums-outline"
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('targetBook')}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** Edits the memo that goes on each card of the batch. */
export function BatchMemoChip({ value, onChange }: OptionProps): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({ resolver: zodResolver(memoFormSchema), values: { text: value } });
  const close = (): void => setIsOpen(false);
  const submitForm = handleSubmit(({ text }) => {
    onChange(text);
    close();
  });
  return (
    <>
      <Chip
        label={t('memo.field')}
        accessibilityLabel={value ? t('memo.label', { text: value }) : t('memo.add')}
        icon={value ? 'checkmark-circle' : 'document-text-outline'}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isOpen={isOpen}
        title={t('memo.title')}
        onClose={close}
        buttons={[
          { label: t('common:actions.cancel'), variant: 'text', onPress: close },
          { label: t('common:actions.save'), onPress: () => void submitForm() },
        ]}
      >
        <TextField control={control} name="text" label={t('memo.field')} hint={t('memo.hint')} multiline autoFocus />
      </Dialog>
    </>
  );
}
