import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type DefaultValues, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '../api/errors';

interface SubmitFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit: (values: NoInfer<Output>) => Promise<unknown>;
  /** The field that shows the message of each API error code. */
  errorFields?: Record<string, NoInfer<FieldPath<Values>>>;
}

interface SubmitForm<Values extends FieldValues, Output> extends UseFormReturn<Values, unknown, Output> {
  submitForm: () => void;
  isSubmitting: boolean;
  /** The failure of the last submission, unless a field shows it. */
  error: unknown;
}

/** A form that validates with an endpoint's schema and shows the server's errors beside the fields that they name. */
export function useSubmitForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: SubmitFormOptions<Values, Output>): SubmitForm<Values, Output> {
  const form = useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const [error, setError] = useState<unknown>();
  const { isSubmitting } = form.formState;

  function showError(cause: unknown): void {
    const fieldMessages = Object.entries(getFieldMessages(cause, errorFields)).filter(
      ([name]) => name in form.getValues(),
    );
    if (fieldMessages.length === 0) setError(cause);
    for (const [name, message] of fieldMessages)
      form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
  }

  function submitForm(): void {
    if (isSubmitting) return;
    setError(undefined);
    void form.handleSubmit((values) => onSubmit(values).catch(showError))();
  }

  return { ...form, submitForm, isSubmitting, error };
}

function getFieldMessages(error: unknown, errorFields: Record<string, string>): Record<string, string> {
  if (!(error instanceof ApiError)) return {};
  const fieldName = errorFields[error.code];
  return fieldName ? { [fieldName]: error.message } : (error.fieldErrors ?? {});
}
