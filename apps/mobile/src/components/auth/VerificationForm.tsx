import { authEndpoints, type EmailKind } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ErrorBanner, TextField, useToast } from '..';
import { useResendCode, useVerifyEmail } from '../../api/auth';
import { useSubmitForm } from '../../hooks/useSubmitForm';

interface VerificationFormProps {
  kind: EmailKind;
  onVerified: () => void;
}

export function VerificationForm({ kind, onVerified }: VerificationFormProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'verify' });
  const { showToast, showError } = useToast();
  const verifyEmail = useVerifyEmail();
  const resendCode = useResendCode();
  const form = useSubmitForm({
    schema: authEndpoints.verifyEmail.body,
    defaultValues: { code: '' },
    errorFields: { invalid_code: 'code' },
    onSubmit: async (values) => {
      await verifyEmail.mutateAsync(values);
      showToast(t('verified'));
      onVerified();
    },
  });

  return (
    <>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        label={t('code')}
        autoFocus
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.error} />
      <Column gap="sm">
        <Button label={t('submit')} onPress={form.submitForm} isLoading={form.isSubmitting} />
        <Button
          variant="secondary"
          label={t('resend')}
          isLoading={resendCode.isPending}
          onPress={() => resendCode.mutate({ kind }, { onSuccess: () => showToast(t('resent')), onError: showError })}
        />
      </Column>
    </>
  );
}
