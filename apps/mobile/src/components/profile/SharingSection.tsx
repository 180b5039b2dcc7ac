import type { ProfileCard } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Section, useConfirm, useToast } from '..';
import { useReplaceSlug } from '../../api/profile';
import { LinkingConsentRow } from './LinkingConsentRow';
import { PhotoRow } from './PhotoRow';
import { ProfileSwitchRow } from './ProfileSwitchRow';

export function SharingSection({ profile }: { profile: ProfileCard }): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'options' });
  const confirm = useConfirm();
  const { showToast, showError } = useToast();
  const replaceSlug = useReplaceSlug();

  async function confirmReplacement(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('replaceTitle'),
      message: t('replaceMessage'),
      confirmLabel: t('replaceConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await replaceSlug.mutateAsync().then(() => showToast(t('replaced')), showError);
  }

  return (
    <Section title={t('title')}>
      <ProfileSwitchRow
        setting="isPublic"
        icon="globe-outline"
        title={t('isPublic')}
        subtitle={t('isPublicDescription')}
      />
      <LinkingConsentRow />
      <PhotoRow photo={profile.photo} />
      <ListRow
        icon="refresh-outline"
        title={t('replace')}
        subtitle={t('replaceDescription')}
        isDisabled={replaceSlug.isPending}
        onPress={confirmReplacement}
      />
    </Section>
  );
}
