import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/useSyncStatus';
import { createStyles } from '../theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function OfflineNotice(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row gap="sm" role="status" style={styles.notice}>
      <Icon name="cloud-offline-outline" size={16} color="accentText" />
      <Text variant="caption" color="accentText" style={styles.text}>
        {t('offline')}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.accentSoft },
  text: { flex: 1 },
}));
