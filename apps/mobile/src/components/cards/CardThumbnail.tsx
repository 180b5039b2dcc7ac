import type { CardSnapshot } from '@deckle/shared';
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '..';
import { useMediaUri } from '../../hooks/useMediaUri';
import { getInitials } from '../../lib/initials';
import { createStyles } from '../../theme';

/** The card's photo or, without one, a drawn card with its initials. */
export const CardThumbnail = memo(function CardThumbnail({ card }: { card: CardSnapshot }): ReactElement {
  const styles = useStyles();
  // The server withholds the images of a card in the trash.
  const uri = useMediaUri(card.deletedAt ? null : (card.thumbnailPath ?? card.frontImagePath));
  return (
    <View aria-hidden style={[styles.frame, !uri && styles.drawing]}>
      {uri ? (
        <Image
          source={{ uri }}
          resizeMode={card.frontRectifiedPath ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Text variant="bodyStrong" color="primary" allowFontScaling={false}>
            {getInitials(card.fields.fullName ?? card.fields.company ?? '')}
          </Text>
          <View style={styles.line} />
          <View style={[styles.line, styles.shortLine]} />
        </>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  frame: {
    width: 88,
    aspectRatio: sizes.cardAspectRatio,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  drawing: { justifyContent: 'flex-end', gap: 3, padding: spacing.sm, backgroundColor: colors.primarySoft },
  line: { width: '70%', height: 2, borderRadius: 1, opacity: 0.3, backgroundColor: colors.primary },
  shortLine: { width: '45%' },
}));
