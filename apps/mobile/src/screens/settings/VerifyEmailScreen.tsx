import type { EmailKind, User } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Text } from '../../components';
import { VerificationForm } from '../../components/auth/VerificationForm';
import { useCurrentUser } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';
import { sizes } from '../../theme';

function getUnverifiedEmail(user: User, kind: EmailKind): string | null {
  if (kind === 'work') return user.pendingWorkEmail;
  return user.pendingEmail ?? (user.isEmailVerified ? null : user.email);
}

export function VerifyEmailScreen({ route }: ScreenProps<'VerifyEmail'>): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const goBack = useGoBack();
  const kind = route.params?.kind ?? 'account';
  const email = getUnverifiedEmail(useCurrentUser(), kind);
  return (
    <Screen title={t('email.verifyTitle')} maxWidth={sizes.formWidth}>
      {email ? (
        <>
          <Text color="textMuted">{t('auth:verify.message', { email })}</Text>
          <VerificationForm kind={kind} onVerified={goBack} />
        </>
      ) : (
        <EmptyState icon="checkmark-circle-outline" title={t('email.nothingPending')} />
      )}
    </Screen>
  );
}
