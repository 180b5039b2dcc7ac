import { memo, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Icon, Row, Touchable, type TextProps } from '../..';
import type { useCardSearch } from '../../../hooks/useCardSearch';
import { getCardTitle } from '../../../lib/cardPresentation';
import type { LocalCard } from '../../../store/types';
import { createStyles } from '../../../theme';
import { CardBadges } from '../CardBadges';
import { CardThumbnail } from '../CardThumbnail';
import { HighlightedText } from './HighlightedText';

export type SearchResult = ReturnType<typeof useCardSearch>;

const MATCH_ICONS = { memo: 'document-text-outline', email: 'mail-outline', phone: 'call-outline' } as const;

export interface CardRowProps {
  card: LocalCard;
  otherMatch?: SearchResult['otherMatches'][number];
  /** Absent while there is no search text. */
  getMatchRanges?: SearchResult['getMatchRanges'];
  isOpen: boolean;
  /** Absent outside selection mode. */
  isSelected?: boolean;
  onPress: (cardId: string, event: GestureResponderEvent) => void;
  onLongPress: (cardId: string) => void;
}

export const CardRow = memo(function CardRow({
  card,
  otherMatch,
  getMatchRanges,
  isOpen,
  isSelected,
  onPress,
  onLongPress,
}: CardRowProps): ReactElement {
  const styles = useStyles();
  const { fullName, company, title, department, nameReading, companyReading } = card.fields;
  const isSelecting = isSelected !== undefined;
  const isTinted = isSelecting ? isSelected : isOpen;
  const matchedReadings = [nameReading, companyReading].filter(
    (reading) => reading && getMatchRanges?.(reading).length,
  );

  function renderLine(parts: (string | undefined)[], props: TextProps): ReactNode {
    const text = parts.filter(Boolean).join(' · ');
    return text ? (
      <HighlightedText text={text} ranges={(!otherMatch && getMatchRanges?.(text)) || []} {...props} />
    ) : null;
  }

  return (
    <Touchable
      testID="card-row"
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-current={isOpen || undefined}
      feedback={isTinted ? 'opacity' : 'background'}
      onPress={(event) => onPress(card.id, event)}
      onLongPress={() => onLongPress(card.id)}
      style={[styles.row, isTinted && styles.tinted]}
    >
      {isSelecting && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'primary' : 'inputBorder'}
        />
      )}
      <CardThumbnail card={card} />
      <View style={styles.text}>
        {renderLine([getCardTitle(card)], { variant: 'bodyStrong' })}
        {renderLine(matchedReadings, { variant: 'caption', color: 'textMuted' })}
        {renderLine([fullName && company], { variant: 'small' })}
        {renderLine([title, department], { variant: 'small', color: 'textMuted' })}
        {otherMatch && (
          <Row gap="xs">
            <Icon name={MATCH_ICONS[otherMatch.kind]} size={14} color="textMuted" />
            <HighlightedText
              text={otherMatch.text}
              ranges={getMatchRanges?.(otherMatch.text, otherMatch.kind) ?? []}
              variant="small"
              style={styles.text}
            />
          </Row>
        )}
        <CardBadges card={card} />
      </View>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    userSelect: 'none',
  },
  tinted: { backgroundColor: colors.primarySoft },
  text: { flex: 1 },
}));
