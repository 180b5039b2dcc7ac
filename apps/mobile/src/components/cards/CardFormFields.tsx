import { cardFormSchema, mapFieldKeys, type CardFields, type FieldKey } from '@deckle/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../Stack';
import { TextField } from '../TextField';
import type { TextInputProps } from '../TextInput';

export type CardFormValues = Record<FieldKey, string>;

const FORM_FIELDS: ({ name: FieldKey } & Pick<TextInputProps, 'kind' | 'multiline' | 'placeholder'>)[] = [
  { name: 'fullName', kind: 'name' },
  { name: 'company', kind: 'name' },
  { name: 'department', kind: 'name' },
  { name: 'title', kind: 'name' },
  { name: 'email', kind: 'email' },
  { name: 'phone', kind: 'phone' },
  { name: 'mobile', kind: 'phone' },
  { name: 'fax', kind: 'phone' },
  { name: 'website', kind: 'url', placeholder: 'https://' },
  { name: 'address', multiline: true },
  { name: 'nameReading', kind: 'name' },
  { name: 'companyReading', kind: 'name' },
];

/** Returns a validated form over `fields`. When `fields` changes, inputs that the user has not edited follow it. */
export function useCardForm(fields: CardFields = {}): UseFormReturn<CardFormValues> {
  return useForm({
    resolver: zodResolver(cardFormSchema),
    values: mapFieldKeys((fieldKey) => fields[fieldKey] ?? ''),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  });
}

interface CardFormFieldsProps {
  form: UseFormReturn<CardFormValues>;
  hints?: CardFields;
  onFocusField?: (fieldKey: FieldKey) => void;
}

export function CardFormFields({ form, hints, onFocusField }: CardFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="lg">
      {FORM_FIELDS.map((field, index) => {
        const nextField = field.multiline ? undefined : FORM_FIELDS[index + 1];
        return (
          <TextField
            key={field.name}
            control={form.control}
            label={t(`fields.${field.name}`)}
            hint={hints?.[field.name]}
            onFocus={() => onFocusField?.(field.name)}
            {...field}
            {...(nextField && {
              enterKeyHint: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => form.setFocus(nextField.name),
            })}
          />
        );
      })}
    </Column>
  );
}
