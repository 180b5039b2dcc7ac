import type { CardSnapshot } from '@deckle/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Chip, Column, Icon, Row, Touchable } from '../..';
import { listCardImages } from '../../../lib/cardPresentation';
import { createStyles } from '../../../theme';
import { ImageViewer } from './ImageViewer';
import { useCardImage } from './useCardImage';

/** One image of the card at a time, with a choice of side. A tap opens it in full screen. */
export function CardImages({ card, maxHeight = 260 }: { card: CardSnapshot; maxHeight?: number }): ReactNode {
  const { t } = useTranslation('cardDetail');
  const styles = useStyles();
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const images = listCardImages(card);
  const sides = images.filter(({ isOriginal }) => !isOriginal);
  const image = sides[index] ?? sides[0];
  const { uri, aspectRatio } = useCardImage(image);
  if (!image) return null;

  return (
    <Column gap="xs" style={styles.container}>
      <Touchable
        aria-label={t('images.open', { image: image.label })}
        feedback="opacity"
        onPress={() => setIsViewerOpen(true)}
        style={[styles.frame, { aspectRatio, maxWidth: maxHeight * aspectRatio }]}
      >
        {uri ? (
          <Image source={{ uri }} style={[StyleSheet.absoluteFill, styles.image]} />
        ) : (
          <Icon name="image-outline" size={32} color="textMuted" />
        )}
      </Touchable>
      {sides.length > 1 && (
        <Row gap="sm" isWrapping>
          {sides.map((side, sideIndex) => (
            <Chip key={side.path} label={side.label} isSelected={side === image} onPress={() => setIndex(sideIndex)} />
          ))}
        </Row>
      )}
      {isViewerOpen && <ImageViewer images={images} initialPath={image.path} onClose={() => setIsViewerOpen(false)} />}
    </Column>
  );
}

const useStyles = createStyles(({ colors, radius, shadows }) => ({
  container: { alignItems: 'center' },
  frame: {
    ...shadows.card,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.surfaceMuted,
  },
  image: { borderRadius: radius.sm },
}));
