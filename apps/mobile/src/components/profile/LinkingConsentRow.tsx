import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner, ListRow } from '..';
import { getErrorMessage } from '../../api/errors';
import { useProfileCard } from '../../api/profile';
import { spacing } from '../../theme';
import { ProfileSwitchRow } from './ProfileSwitchRow';
import { useLinkingSetup } from './useLinkingSetup';

export function LinkingConsentRow(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'linking' });
  const { data: profile, error, refetch } = useProfileCard();
  const { confirmConsent, findUnmetRequirement } = useLinkingSetup();
  const rowProps = { icon: 'link-outline', title: t('title') } as const;
  // A switch would show consent as off while it is unknown.
  if (!profile && error) return <ListRow {...rowProps} subtitle={getErrorMessage(error)} onPress={refetch} />;

  const requirement = profile?.allowLinking ? findUnmetRequirement(profile) : undefined;
  return (
    <View>
      <ProfileSwitchRow
        {...rowProps}
        setting="allowLinking"
        subtitle={t('description')}
        confirmEnabling={confirmConsent}
      />
      {requirement && (
        <View style={styles.notice}>
          <Banner tone="warning" message={requirement.message} actions={[requirement.action]} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md } });
