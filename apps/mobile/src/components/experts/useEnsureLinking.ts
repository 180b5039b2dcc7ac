import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '..';
import type { Mutation } from '../../api/mutations';
import { useProfileCard, useUpdateProfileCard } from '../../api/profile';
import { useLinkingSetup } from '../profile/useLinkingSetup';

/** A mutation that runs `action` if the member can be linked or now consents, and otherwise leads to what is missing. */
export function useEnsureLinking(action: () => unknown): Mutation {
  const { t } = useTranslation('experts');
  const confirm = useConfirm();
  const { showError } = useToast();
  const profileQuery = useProfileCard();
  const { mutateAsync: updateProfile } = useUpdateProfileCard();
  const { confirmConsent, findUnmetRequirement } = useLinkingSetup();

  async function ensureLinking(): Promise<boolean> {
    const { data: profile, error } = profileQuery.data ? profileQuery : await profileQuery.refetch();
    if (!profile) throw error;
    const requirement = findUnmetRequirement(profile);
    if (requirement) {
      const {
        message,
        action: { label, onPress },
      } = requirement;
      if (await confirm({ title: t('prerequisite.title'), message, confirmLabel: label })) onPress();
      return false;
    }
    if (profile.allowLinking) return true;
    return (await confirmConsent()) && (await updateProfile({ allowLinking: true })).allowLinking;
  }

  return useMutation<void, Error>({
    async mutationFn() {
      if (await ensureLinking()) await action();
    },
    onError: showError,
  });
}
