import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '..';
import { useCurrentUser } from '../../hooks/useSession';

/** Says what the sign-in address needs from the user, if anything. */
export function EmailNotice(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'email' });
  const { navigate } = useNavigation();
  const { email, pendingEmail, isEmailVerified, mustChangeEmail } = useCurrentUser();
  const actions = [{ label: t('enterCode'), onPress: () => navigate('VerifyEmail') }];

  if (pendingEmail)
    return <Banner tone="warning" message={t('pendingNotice', { email: pendingEmail })} actions={actions} />;
  if (mustChangeEmail)
    return (
      <Banner
        tone="danger"
        message={t('takenNotice', { email })}
        actions={[{ label: t('change'), onPress: () => navigate('ChangeEmail') }]}
      />
    );
  return !isEmailVerified && <Banner tone="warning" message={t('unverifiedNotice', { email })} actions={actions} />;
}
