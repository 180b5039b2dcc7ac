import { cardFormSchema, mapFieldKeys, type CardFields, type FieldKey } from '@deckle/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column } from '../Stack';
import { TextField } from '../TextField';
import type { TextInputProps } from '../TextInput';

export type CardFormValues = Record<FieldKey, string>;

/** The keypad and shape of each field's input, in the order of the form. */
export const FIELD_INPUTS: Record<FieldKey, Pick<TextInputProps, 'kind' | 'multiline' | 'placeholder'>> = {
  fullName: { kind: 'name' },
  company: { kind: 'name' },
  department: { kind: 'name' },
  title: { kind: 'name' },
  email: { kind: 'email' },
  phone: { kind: 'phone' },
  mobile: { kind: 'phone' },
  fax: { kind: 'phone' },
  website: { kind: 'url', placeholder: 'https://' },
  address: { multiline: true },
  nameReading: { kind: 'name' },
  companyReading: { kind: 'name' },
};

const FORM_FIELD_KEYS = Object.keys(FIELD_INPUTS) as FieldKey[];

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
      {FORM_FIELD_KEYS.map((fieldKey, index) => {
        const nextFieldKey = FIELD_INPUTS[fieldKey].multiline ? undefined : FORM_FIELD_KEYS[index + 1];
        return (
          <TextField
            key={fieldKey}
            control={form.control}
            label={t(`fields.${fieldKey}`)}
            hint={hints?.[fieldKey]}
            onFocus={() => onFocusField?.(fieldKey)}
            name={fieldKey}
            {...FIELD_INPUTS[fieldKey]}
            onNext={nextFieldKey && (() => form.setFocus(nextFieldKey))}
          />
        );
      })}
    </Column>
  );
}
