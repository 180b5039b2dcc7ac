import { authEndpoints, MIN_PASSWORD_LENGTH } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResetPassword } from '../../api/auth';
import { Button, Column, ErrorBanner, TextField, useToast } from '../../components';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';

export function ResetPasswordScreen({ navigation }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation('auth');
  const { showToast } = useToast();
  const resetPassword = useResetPassword();
  const form = useSubmitForm({
    schema: authEndpoints.resetPassword.body,
    defaultValues: { code: '', password: '' },
    errorFields: { invalid_code: 'code' },
    onSubmit: async (values) => {
      await resetPassword.mutateAsync(values);
      showToast(t('reset.done'));
      navigation.popTo('SignIn');
    },
  });

  return (
    <AuthLayout title={t('reset.title')} message={t('reset.message')}>
      <TextField
        control={form.control}
        name="code"
        kind="code"
        inputMode="text"
        autoCapitalize="characters"
        label={t('reset.code')}
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('newPassword')}
        hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.error} />
      <Column gap="sm">
        <Button label={t('reset.submit')} onPress={form.submitForm} isLoading={form.isSubmitting} />
        <Button variant="secondary" label={t('verify.resend')} onPress={() => navigation.popTo('ForgotPassword')} />
        <Button
          variant="text"
          isCompact
          label={t('forgot.back')}
          onPress={() => navigation.reset({ routes: [{ name: 'SignIn' }] })}
        />
      </Column>
    </AuthLayout>
  );
}
