import { TRASH_RETENTION_DAYS, type CardSnapshot } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useRestoreCard, useTrash } from '../../api/cards';
import { Button, EmptyState, QueryView, Row, Screen, Section, Text, useToast } from '../../components';
import { CardThumbnail } from '../../components/cards/CardThumbnail';
import { getCardTitle } from '../../lib/cardPresentation';
import { spacing } from '../../theme';

const DAY_MS = 24 * 60 * 60 * 1000;

function countRemainingDays({ deletedAt }: CardSnapshot): number {
  const elapsedDays = deletedAt ? Math.trunc((Date.now() - Date.parse(deletedAt)) / DAY_MS) : 0;
  return Math.max(1, TRASH_RETENTION_DAYS - elapsedDays);
}

export function TrashScreen(): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'trash' });
  const trash = useTrash();
  const message = t('message', { days: TRASH_RETENTION_DAYS });
  return (
    <Screen title={t('title')} isScrollable={false}>
      <QueryView query={trash}>
        {(cards) => (
          <FlatList
            data={cards}
            renderItem={({ item }) => <TrashRow card={item} />}
            ListHeaderComponent={
              cards.length > 0 ? (
                <Text variant="small" color="textMuted">
                  {message}
                </Text>
              ) : null
            }
            ListEmptyComponent={<EmptyState icon="trash-outline" title={t('empty')} message={message} />}
            onEndReached={() => trash.hasNextPage && !trash.isFetching && trash.fetchNextPage()}
            contentContainerStyle={styles.list}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function TrashRow({ card }: { card: CardSnapshot }): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'trash' });
  const { showToast, showError } = useToast();
  const restoreCard = useRestoreCard();
  const title = getCardTitle(card);
  return (
    <Section>
      <Row isWrapping style={styles.row}>
        <CardThumbnail card={card} />
        <View style={styles.text}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" color="textMuted">
            {t('daysLeft', { count: countRemainingDays(card) })}
          </Text>
        </View>
        <Button
          variant="secondary"
          isCompact
          label={t('restore')}
          accessibilityLabel={t('restoreCard', { card: title })}
          isLoading={restoreCard.isPending}
          onPress={() => restoreCard.mutateAsync({ cardId: card.id }).then(() => showToast(t('restored')), showError)}
        />
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: spacing.sm, padding: spacing.lg },
  row: { padding: spacing.md },
  text: { flexGrow: 1, flexBasis: 110 },
});
