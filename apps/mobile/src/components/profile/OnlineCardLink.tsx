import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, Share, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QuickActions, Section, Text, useToast } from '..';
import { useFieldActions } from '../../hooks/useFieldActions';
import { lightTheme, radius, spacing } from '../../theme';

const QR_CODE_SIZE = 168;

/** Opens the system's share sheet, or a new e-mail in a browser that has none. */
async function shareLink(url: string): Promise<void> {
  if (Platform.OS === 'web' && !('share' in navigator))
    return Linking.openURL(`mailto:?body=${encodeURIComponent(url)}`);
  await Share.share({ message: url }).catch((error: Error) => {
    if (error.name !== 'AbortError') throw error;
  });
}

export function OnlineCardLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { navigate } = useNavigation();
  const { showError } = useToast();
  const { copyText, openField } = useFieldActions();
  return (
    <>
      <Section isPadded>
        <View accessible role="img" aria-label={t('link.qrCode')} style={styles.qrCode}>
          <QRCode value={url} size={QR_CODE_SIZE} color={lightTheme.colors.text} backgroundColor="transparent" />
        </View>
        <Text variant="label" isCentered selectable>
          {url}
        </Text>
      </Section>
      <QuickActions
        actions={[
          { icon: 'copy-outline', label: t('link.copy'), onPress: () => copyText(url) },
          { icon: 'share-outline', label: t('common:actions.share'), onPress: () => shareLink(url).catch(showError) },
          { icon: 'open-outline', label: t('link.open'), onPress: () => openField('website', url) },
          { icon: 'videocam-outline', label: t('link.background'), onPress: () => navigate('MeetingBackground') },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Scanners expect dark modules on a light ground, so the code ignores the dark theme.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: lightTheme.colors.surface,
  },
});
