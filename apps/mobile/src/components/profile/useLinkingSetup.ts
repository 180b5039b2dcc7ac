import type { ProfileCard } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm, type Action } from '..';
import { useCurrentUser } from '../../hooks/useSession';

interface LinkingRequirement {
  message: string;
  action: Action;
}

interface LinkingSetup {
  /** Says who will receive the profile, and resolves to the member's answer. */
  confirmConsent: () => Promise<boolean>;
  /** Returns what `profile` lacks for linking, consent aside. */
  findUnmetRequirement: (profile: ProfileCard) => LinkingRequirement | undefined;
}

export function useLinkingSetup(): LinkingSetup {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const user = useCurrentUser();

  return {
    confirmConsent: () =>
      confirm({
        title: t('linking.confirmTitle'),
        message: t('linking.confirmMessage'),
        confirmLabel: t('linking.confirm'),
      }),
    findUnmetRequirement({ slug, fields: { email }, isEmailVerified }) {
      if (isEmailVerified) return undefined;
      if (!email) {
        const onPress = (): void => navigate('EditMyCard', { returnTo: 'previous' });
        return { message: t('linking.noEmail'), action: { label: t(slug ? 'form.title' : 'setup.title'), onPress } };
      }
      const onPress = (): void => navigate(email.toLowerCase() === user.email ? 'VerifyEmail' : 'WorkEmail');
      return { message: t('linking.unverifiedEmail', { email }), action: { label: t('linking.verify'), onPress } };
    },
  };
}
