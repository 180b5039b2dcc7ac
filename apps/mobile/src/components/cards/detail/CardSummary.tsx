import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Text } from '../..';
import { getCardTitle, listCardImages } from '../../../lib/cardPresentation';
import type { LocalCard } from '../../../store/types';
import { spacing } from '../../../theme';
import { CardBadges } from '../CardBadges';
import { CardImages } from './CardImages';

/** The image and who the card belongs to: side by side where both fit, otherwise one above the other. */
export function CardSummary({ card }: { card: LocalCard }): ReactElement {
  const { fullName, nameReading, company, title, department } = card.fields;
  const position = [title, department].filter(Boolean).join(' · ');
  return (
    <Row gap="lg" isWrapping>
      {listCardImages(card).length > 0 && (
        <View style={styles.image}>
          <CardImages card={card} />
        </View>
      )}
      <View style={styles.identity}>
        {nameReading ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {nameReading}
          </Text>
        ) : null}
        <Text headingLevel={2} variant="display" numberOfLines={3}>
          {getCardTitle(card)}
        </Text>
        {fullName && company ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {company}
          </Text>
        ) : null}
        {position ? (
          <Text color="textMuted" numberOfLines={2}>
            {position}
          </Text>
        ) : null}
        <CardBadges card={card} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  image: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  identity: { flexGrow: 1, flexShrink: 1, flexBasis: 240, gap: 2, paddingHorizontal: spacing.xs },
});
