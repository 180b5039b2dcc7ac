import type { SharedBook } from '@deckle/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Row, Section, Text, Touchable } from '..';
import { useCards } from '../../hooks/useCards';
import { spacing } from '../../theme';
import { CardThumbnail } from '../cards/CardThumbnail';
import { useBookSummary } from './useBookSummary';

const PREVIEW_COUNT = 3;

/** A shared book with its newest cards. */
export function BookTile({ book, onPress }: { book: SharedBook; onPress: () => void }): ReactElement {
  const summary = useBookSummary()(book);
  const newestCards = useCards(book.id).slice(0, PREVIEW_COUNT);
  return (
    <Section>
      <Touchable onPress={onPress} style={styles.tile}>
        <Row>
          <Column gap="none" isFlexible>
            <Text variant="heading">{book.name}</Text>
            <Text variant="small" color="textMuted">
              {summary}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </Row>
        {newestCards.length > 0 && (
          <Row gap="sm" isWrapping>
            {newestCards.map((card) => (
              <CardThumbnail key={card.id} card={card} />
            ))}
          </Row>
        )}
      </Touchable>
    </Section>
  );
}

const styles = StyleSheet.create({ tile: { gap: spacing.md, padding: spacing.lg } });
