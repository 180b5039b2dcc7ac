import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { VerificationForm } from '../../components/auth/VerificationForm';
import { useCurrentUser } from '../../hooks/useSession';
import { SignUpContext } from '../../navigation/SignUpContext';

export function VerifySignUpScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useCurrentUser();
  const setIsSigningUp = use(SignUpContext);
  return (
    <AuthLayout title={t('verify.title')} message={t('verify.message', { email })}>
      <VerificationForm kind="account" onVerified={() => setIsSigningUp(false)} />
      <Button variant="text" isCompact label={t('common:actions.skip')} onPress={() => setIsSigningUp(false)} />
    </AuthLayout>
  );
}
