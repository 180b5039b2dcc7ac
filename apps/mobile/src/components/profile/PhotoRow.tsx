import type { ProfilePhoto } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, SettingsRow, useToast, type SheetAction } from '..';
import { useSetProfilePhoto } from '../../api/profile';
import { pickLibraryPhotos } from '../../lib/photoPicker';

export function PhotoRow({ photo }: { photo: ProfilePhoto | null }): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  const { showError } = useToast();
  const { mutateAsync: setPhoto, isPending } = useSetProfilePhoto();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function choosePortrait(): Promise<void> {
    const [portrait] = await pickLibraryPhotos(false);
    if (portrait) await setPhoto(portrait);
  }

  const actions: SheetAction[] = [
    { icon: 'image-outline', label: t('photo.choose'), onPress: () => choosePortrait().catch(showError) },
    { icon: 'camera-outline', label: t('setup.scan'), onPress: () => navigate('ScanMyCard') },
  ];
  if (photo)
    actions.push({
      icon: 'trash-outline',
      label: t('photo.remove'),
      isDestructive: true,
      onPress: () => setPhoto(null).catch(showError),
    });

  return (
    <>
      <SettingsRow
        icon="image-outline"
        title={t('photo.title')}
        subtitle={t(`photo.${isPending ? 'saving' : (photo?.kind ?? 'none')}`)}
        isDisabled={isPending}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isOpen={isMenuOpen}
        title={t('photo.title')}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
