import type { ShareLink } from '@deckle/shared';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { Button, Column, ErrorBanner, Row, Text } from '..';
import { useRevokeShareLink } from '../../api/shares';
import { formatDate } from '../../i18n';

export function ShareLinkRow({ link }: { link: ShareLink }): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const revokeMutation = useRevokeShareLink();
  const copyMutation = useMutation({ mutationFn: () => setStringAsync(link.url) });
  const shareMutation = useMutation({ mutationFn: () => Share.share({ message: link.url }) });
  const isCopied = copyMutation.data;

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{t('links.expires', { date: formatDate(link.expiresAt) })}</Text>
      <Text variant="small" color="textMuted" numberOfLines={1} selectable>
        {link.url}
      </Text>
      <Row gap="sm" isWrapping>
        {Platform.OS !== 'web' && (
          <Button
            isCompact
            variant="secondary"
            icon="share-outline"
            label={t('common:actions.share')}
            onPress={shareMutation.mutate}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon={isCopied ? 'checkmark' : 'copy-outline'}
          label={t(isCopied ? 'common:copied' : 'common:actions.copy')}
          onPress={copyMutation.mutate}
        />
        <Button
          isCompact
          variant="dangerText"
          label={t('links.revoke')}
          isLoading={revokeMutation.isPending}
          onPress={() => revokeMutation.mutate(link)}
        />
      </Row>
      <ErrorBanner error={revokeMutation.error ?? copyMutation.error ?? shareMutation.error} />
    </Column>
  );
}
