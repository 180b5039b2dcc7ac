import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, OptionSheet, Row, Text } from '../..';
import { useCurrentUser } from '../../../hooks/useSession';
import { createStyles, SORT_ORDERS, usePreferences } from '../../../theme';
import { ScanQueueBanner } from '../../scan/ScanQueueBanner';
import { EmailNotice } from '../../settings/EmailNotice';
import { RejectedChanges } from '../RejectedChanges';

const ListNotices = memo(function ListNotices(): ReactElement {
  const styles = useStyles();
  const { mustChangeEmail } = useCurrentUser();
  return (
    <>
      {mustChangeEmail && (
        <View style={styles.notice}>
          <EmailNotice />
        </View>
      )}
      <RejectedChanges style={styles.notice} />
      <ScanQueueBanner />
    </>
  );
});

const SortButton = memo(function SortButton(): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'sort' });
  const { sortOrder, updatePreferences } = usePreferences();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        isCompact
        icon="swap-vertical"
        label={t(sortOrder)}
        accessibilityLabel={t('button', { order: t(sortOrder) })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('title')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(value) }))}
        value={sortOrder}
        onChange={(value) => updatePreferences({ sortOrder: value })}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
});

/** The notices above the list, then the number of cards and their order. A keystroke renders only the number. */
export function CardListHeader({ cardCount }: { cardCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <ListNotices />
      {cardCount > 0 && (
        <Row isWrapping style={styles.summary}>
          <Text role="status" variant="label" color="textMuted">
            {t('cardCount', { count: cardCount })}
          </Text>
          <SortButton />
        </Row>
      )}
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
