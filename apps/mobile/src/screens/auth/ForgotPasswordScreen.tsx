import { authEndpoints } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestPasswordReset } from '../../api/auth';
import { Button, Column, ErrorBanner, TextField } from '../../components';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';

export function ForgotPasswordScreen({ navigation }: ScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const requestPasswordReset = useRequestPasswordReset();
  const form = useSubmitForm({
    schema: authEndpoints.requestPasswordReset.body,
    defaultValues: { email: '' },
    onSubmit: async (values) => {
      await requestPasswordReset.mutateAsync(values);
      navigation.navigate('ResetPassword');
    },
  });

  return (
    <AuthLayout title={t('forgot.title')} message={t('forgot.message')}>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="email"
        label={t('email')}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.error} />
      <Column gap="sm">
        <Button label={t('forgot.submit')} onPress={form.submitForm} isLoading={form.isSubmitting} />
        <Button variant="secondary" label={t('forgot.haveCode')} onPress={() => navigation.navigate('ResetPassword')} />
        <Button variant="text" isCompact label={t('forgot.back')} onPress={() => navigation.popTo('SignIn')} />
      </Column>
    </AuthLayout>
  );
}
