import { translateIssueMessage } from '@deckle/shared';
import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useLanguage } from '../i18n';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'value' | 'onChangeText' | 'errorMessage' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextInput` bound to react-hook-form, with its validation message in the user's language. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const language = useLanguage();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState: { error } }) => (
        <TextInput
          {...props}
          ref={field.ref}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={error?.message && translateIssueMessage(error.message, language)}
        />
      )}
    />
  );
}
