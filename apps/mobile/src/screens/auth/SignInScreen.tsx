import { authEndpoints } from '@deckle/shared';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../../api/auth';
import { Banner, Button, Column, ErrorBanner, TextField } from '../../components';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { useSession } from '../../hooks/useSession';
import { useSubmitForm } from '../../hooks/useSubmitForm';
import { SignUpContext } from '../../navigation/SignUpContext';
import type { ScreenProps } from '../../navigation/types';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const { expiredEmail } = useSession();
  const setIsSigningUp = use(SignUpContext);
  const signIn = useSignIn();
  const form = useSubmitForm({
    schema: authEndpoints.signIn.body,
    defaultValues: { email: expiredEmail ?? '', password: '' },
    onSubmit: (values) => {
      setIsSigningUp(false);
      return signIn.mutateAsync(values);
    },
  });

  return (
    <AuthLayout title={t('signIn.title')}>
      {expiredEmail ? <Banner tone="warning" message={t('signIn.sessionExpired')} /> : null}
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
        kind="password"
        label={t('password')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <ErrorBanner error={form.error} />
      <Column gap="sm">
        <Button label={t('signIn.submit')} onPress={form.submitForm} isLoading={form.isSubmitting} />
        <Button variant="secondary" label={t('signIn.signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          variant="text"
          isCompact
          label={t('signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword')}
        />
      </Column>
    </AuthLayout>
  );
}
