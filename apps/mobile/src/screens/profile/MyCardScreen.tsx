import type { ProfileCard } from '@deckle/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfileCard } from '../../api/profile';
import { Banner, Column, QueryView, Screen, type IconButtonProps } from '../../components';
import { CardFace } from '../../components/profile/CardFace';
import { ContactSection } from '../../components/profile/ContactSection';
import { MyCardIntroduction } from '../../components/profile/MyCardIntroduction';
import { OnlineCardLink } from '../../components/profile/OnlineCardLink';
import { SharingSection } from '../../components/profile/SharingSection';
import { useMediaUri } from '../../hooks/useMediaUri';
import { useAppSelector } from '../../store/DataProvider';
import { sizes, useIsDesktop } from '../../theme';

export function MyCardScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { navigate } = useNavigation();
  const isDesktop = useIsDesktop();
  const { data, error, isPaused, refetch } = useProfileCard();
  const cachedProfile = useAppSelector(({ profile }) => profile.card ?? undefined);
  const query = { data: data ?? cachedProfile, error, isPaused, refetch };
  const actions: IconButtonProps[] = [
    { icon: 'camera-outline', label: t('setup.scan'), onPress: () => navigate('ScanMyCard') },
    { icon: 'create-outline', label: t('form.title'), onPress: () => navigate('EditMyCard') },
  ];
  return (
    <Screen
      title={t('title')}
      actions={query.data?.url ? actions : []}
      maxWidth={isDesktop ? sizes.wideContentWidth : sizes.formWidth}
    >
      <QueryView query={query}>
        {(profile) => (profile.url ? <IssuedCard profile={profile} url={profile.url} /> : <MyCardIntroduction />)}
      </QueryView>
    </Screen>
  );
}

function IssuedCard({ profile, url }: { profile: ProfileCard; url: string }): ReactElement {
  const { t } = useTranslation('profile');
  const isDesktop = useIsDesktop();
  const portraitUri = useMediaUri(profile.photo?.kind === 'portrait' ? profile.photo.path : null);
  return (
    <Column gap="xl" style={isDesktop && styles.sideBySide}>
      <Column gap="lg" isFlexible={isDesktop}>
        <CardFace fields={profile.fields} portraitUri={portraitUri} />
        {profile.isPublic ? (
          <OnlineCardLink url={url} />
        ) : (
          <Banner tone="warning" icon="eye-off-outline" message={t('link.private')} />
        )}
      </Column>
      <Column gap="lg" isFlexible={isDesktop}>
        <SharingSection profile={profile} />
        <ContactSection fields={profile.fields} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: 'row' } });
