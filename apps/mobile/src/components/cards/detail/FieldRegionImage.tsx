import type { CardSnapshot, FieldKey } from '@deckle/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type DimensionValue } from 'react-native';
import { useMediaUri } from '../../../hooks/useMediaUri';
import { createStyles } from '../../../theme';

/** The context shown around the text, as a fraction of the region's shorter side. */
const MARGIN_RATIO = 0.25;
const MAX_SHORT_SIDE = 56;
/** Tall enough for a vertical address to be legible. */
const MAX_HEIGHT = 320;

function toPercent(part: number, whole: number): DimensionValue {
  return `${(part / whole) * 100}%`;
}

/** The part of the card's image that a field was read from. */
export function FieldRegionImage({ card, fieldKey }: { card: CardSnapshot; fieldKey: FieldKey }): ReactNode {
  const { t } = useTranslation(['cardDetail', 'common']);
  const styles = useStyles();
  const region = card.fieldStates[fieldKey]?.region;
  const uri = useMediaUri(region?.imagePath);
  if (!region || !uri) return null;

  const margin = Math.min(region.width, region.height) * MARGIN_RATIO;
  const width = region.width + 2 * margin;
  const height = region.height + 2 * margin;
  const aspectRatio = width / height;
  const maxWidth = aspectRatio >= 1 ? MAX_SHORT_SIDE * aspectRatio : Math.min(MAX_SHORT_SIDE, MAX_HEIGHT * aspectRatio);
  const imageBounds = {
    left: toPercent(margin - region.left, width),
    top: toPercent(margin - region.top, height),
    width: toPercent(region.imageWidth, width),
    height: toPercent(region.imageHeight, height),
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t('images.region', { field: t(`common:fields.${fieldKey}`) })}
      style={[styles.frame, { aspectRatio, maxWidth }]}
    >
      <Image source={{ uri }} resizeMode="stretch" style={[styles.image, imageBounds]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.sm / 2,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  image: { position: 'absolute' },
}));
