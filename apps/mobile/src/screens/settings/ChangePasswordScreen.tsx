import { accountEndpoints, MIN_PASSWORD_LENGTH } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '../../api/account';
import { FormScreen, Text, TextField, useToast } from '../../components';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { useGoBack } from '../../navigation/useGoBack';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const goBack = useGoBack();
  const { showToast } = useToast();
  const changePassword = useChangePassword();
  const form = useSubmitForm({
    schema: accountEndpoints.changePassword.body,
    defaultValues: { password: '', newPassword: '' },
    errorFields: { wrong_password: 'password' },
    onSubmit: async (values) => {
      await changePassword.mutateAsync(values);
      showToast(t('password.done'));
      goBack();
    },
  });

  return (
    <FormScreen
      title={t('password.title')}
      onSubmit={form.submitForm}
      isSubmitting={form.isSubmitting}
      error={form.error}
    >
      <Text color="textMuted">{t('password.message')}</Text>
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('password.current')}
        onNext={() => form.setFocus('newPassword')}
      />
      <TextField
        control={form.control}
        name="newPassword"
        kind="newPassword"
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
