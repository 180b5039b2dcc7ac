import { authEndpoints, MIN_PASSWORD_LENGTH } from '@deckle/shared';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '../../api/auth';
import { Button, Column, ErrorBanner, TextField } from '../../components';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { SignUpContext } from '../../navigation/SignUpContext';
import type { ScreenProps } from '../../navigation/types';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation('auth');
  const setIsSigningUp = use(SignUpContext);
  const signUp = useSignUp();
  const form = useSubmitForm({
    schema: authEndpoints.signUp.body,
    defaultValues: { displayName: '', email: '', password: '' },
    errorFields: { email_taken: 'email' },
    onSubmit: (values) => {
      setIsSigningUp(true);
      return signUp.mutateAsync(values);
    },
  });

  return (
    <AuthLayout title={t('signUp.title')} message={t('signUp.message')}>
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        autoComplete="name"
        label={t('displayName')}
        onNext={() => form.setFocus('email')}
      />
      <TextField
        control={form.control}
        name="email"
        kind="email"
        autoComplete="email"
        label={t('email')}
        onNext={() => form.setFocus('password')}
      />
      <TextField
        control={form.control}
        name="password"
        kind="newPassword"
        label={t('password')}
        hint={t('passwordHint', { minLength: MIN_PASSWORD_LENGTH })}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.error} />
      <Column gap="sm">
        <Button label={t('signUp.submit')} onPress={form.submitForm} isLoading={form.isSubmitting} />
        <Button variant="text" isCompact label={t('signUp.signIn')} onPress={() => navigation.popTo('SignIn')} />
      </Column>
    </AuthLayout>
  );
}
