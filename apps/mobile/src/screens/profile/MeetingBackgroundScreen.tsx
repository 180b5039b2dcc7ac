import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { downloadMeetingBackground, useMeetingBackground } from '../../api/profile';
import { Button, ErrorBanner, QueryView, Screen, Text } from '../../components';
import { shareFile } from '../../lib/fileSharing';
import { createStyles } from '../../theme';

async function saveBackground(): Promise<void> {
  await shareFile({
    name: 'deckle-background.png',
    mediaType: 'image/png',
    content: await downloadMeetingBackground(),
  });
}

export function MeetingBackgroundScreen(): ReactElement {
  const { t } = useTranslation('profile', { keyPrefix: 'background' });
  const styles = useStyles();
  const background = useMeetingBackground();
  const download = useMutation({ mutationFn: saveBackground });
  return (
    <Screen title={t('title')}>
      <QueryView query={background}>
        {({ url }) => (
          <>
            <Image source={{ uri: url }} accessibilityLabel={t('preview')} style={styles.preview} />
            <Text color="textMuted">{t('message')}</Text>
            <ErrorBanner error={download.error} />
            <Button
              icon="download-outline"
              label={t('download')}
              isLoading={download.isPending}
              onPress={download.mutate}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  preview: { width: '100%', aspectRatio: 16 / 9, borderRadius: radius.md, backgroundColor: colors.surfaceMuted },
}));
