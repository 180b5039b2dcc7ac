import { accountEndpoints } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeEmail } from '../../api/account';
import { FormScreen, Text, TextField, useUnsavedChangesGuard } from '../../components';
import { useCurrentUser } from '../../hooks/useSession';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../navigation/types';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const { email } = useCurrentUser();
  const changeEmail = useChangeEmail();
  const form = useSubmitForm({
    schema: accountEndpoints.changeEmail.body,
    defaultValues: { email: '', password: '' },
    errorFields: { wrong_password: 'password', email_taken: 'email', email_already_verified: 'email' },
    onSubmit: async (values): Promise<void> => {
      await changeEmail.mutateAsync(values);
      disableGuard();
      navigation.replace('VerifyEmail');
    },
  });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <FormScreen
      title={t('email.title')}
      submitLabel={t('email.sendCode')}
      onSubmit={form.submitForm}
      isSubmitting={form.isSubmitting}
      error={form.error}
    >
      <Text color="textMuted">{t('email.current', { email })}</Text>
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t('email.newAddress')}
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="password"
        label={t('auth:password')}
        onSubmitEditing={form.submitForm}
      />
    </FormScreen>
  );
}
