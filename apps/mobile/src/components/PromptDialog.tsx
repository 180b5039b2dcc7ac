import type { ReactElement, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useSubmitForm } from '../hooks/useSubmitForm';
import { ErrorBanner } from './Banner';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { Row } from './Stack';
import type { Option } from './Tabs';
import { TextField } from './TextField';
import type { TextInputProps } from './TextInput';
import { useConfirmDiscard } from './useUnsavedChangesGuard';

interface PromptDialogProps {
  title: string;
  input: Pick<TextInputProps, 'label' | 'kind' | 'multiline' | 'placeholder'>;
  schema: z.ZodType<string, string>;
  initialValue?: string;
  /** A value that one tap puts into the input. */
  suggestion?: Option<string>;
  getHint?: (value: string) => string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** The dialog closes when this resolves, and shows the error when it rejects. */
  onSubmit: (value: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** A dialog with one validated input. It is open while mounted, and asks before it discards typed text. */
export function PromptDialog({
  title,
  input,
  schema,
  initialValue = '',
  suggestion,
  getHint,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: PromptDialogProps): ReactElement {
  const { t } = useTranslation();
  const confirmDiscard = useConfirmDiscard();
  const form = useSubmitForm({
    schema: z.object({ value: schema }),
    defaultValues: { value: initialValue },
    onSubmit: (values) => onSubmit(values.value).then(onClose),
  });
  const value = useWatch({ control: form.control, name: 'value' });

  async function requestClose(): Promise<void> {
    if (value === initialValue || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      isOpen
      title={title}
      onClose={requestClose}
      buttons={[
        { label: t('actions.cancel'), variant: 'text', onPress: requestClose },
        { label: submitLabel ?? t('actions.save'), isLoading: form.isSubmitting, onPress: form.submitForm },
      ]}
    >
      {children}
      <TextField
        control={form.control}
        name="value"
        {...input}
        hint={getHint?.(value)}
        autoFocus
        onSubmitEditing={input.multiline ? undefined : form.submitForm}
      />
      {suggestion && suggestion.value !== value && (
        <Row>
          <Chip label={suggestion.label} onPress={() => form.setValue('value', suggestion.value)} />
        </Row>
      )}
      <ErrorBanner error={form.error} />
    </Dialog>
  );
}
