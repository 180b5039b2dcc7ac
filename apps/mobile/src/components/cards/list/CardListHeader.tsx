import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, OptionSheet, Row, Text } from '../..';
import { useCurrentUser } from '../../../hooks/useSession';
import { createStyles, SORT_ORDERS, usePreferences } from '../../../theme';
import { ScanQueueBanner } from '../../scan/ScanQueueBanner';
import { EmailNotice } from '../../settings/EmailNotice';
import { RejectedChanges } from '../RejectedChanges';

/** The notices above the list, then the number of cards and their order. */
export function CardListHeader({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const styles = useStyles();
  const { sortOrder, updatePreferences } = usePreferences();
  const { mustChangeEmail } = useCurrentUser();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortLabel = t(`sort.${sortOrder}`);
  return (
    <>
      {mustChangeEmail && (
        <View style={styles.notice}>
          <EmailNotice />
        </View>
      )}
      <RejectedChanges style={styles.notice} />
      <ScanQueueBanner />
      {cardCount > 0 && (
        <Row isWrapping style={styles.summary}>
          <Text role="status" variant="label" color="textMuted">
            {t('common:cardCount', { count: cardCount })}
          </Text>
          <Button
            variant="text"
            isCompact
            icon="swap-vertical"
            label={sortLabel}
            accessibilityLabel={t('sort.button', { order: sortLabel })}
            onPress={() => setIsSortOpen(true)}
          />
        </Row>
      )}
      <OptionSheet
        isOpen={isSortOpen}
        title={t('sort.title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={sortOrder}
        onChange={(value) => updatePreferences({ sortOrder: value })}
        onClose={() => setIsSortOpen(false)}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  summary: {
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
