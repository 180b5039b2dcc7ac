import type { CardOutline } from '@deckle/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type DimensionValue } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { Size } from '../../lib/cropGeometry';
import { createStyles, useTheme } from '../../theme';
import { Text, Touchable } from '..';

const STROKE_WIDTH_RATIO = 0.006;

interface OutlineOverlayProps {
  photoSize: Size;
  outlines: CardOutline[];
  selectedOutlines: CardOutline[];
  onToggle: (outline: CardOutline) => void;
}

function getCenterOffset(outline: CardOutline, axis: 0 | 1): DimensionValue {
  return `${(outline.reduce((sum, point) => sum + point[axis], 0) / outline.length) * 100}%`;
}

/** Draws each outline over its photo, with a numbered toggle at its centre. */
export function OutlineOverlay({
  photoSize: { width, height },
  outlines,
  selectedOutlines,
  onToggle,
}: OutlineOverlayProps): ReactElement {
  const { t } = useTranslation('scan');
  const { colors } = useTheme();
  const styles = useStyles();
  const items = outlines.map((outline, index) => ({
    outline,
    number: index + 1,
    isSelected: selectedOutlines.includes(outline),
  }));
  return (
    <>
      <Svg aria-hidden viewBox={`0 0 ${width} ${height}`} style={StyleSheet.absoluteFill}>
        {items.map(({ outline, number, isSelected }) => (
          <Polygon
            key={number}
            points={outline.map(([x, y]) => `${x * width},${y * height}`).join(' ')}
            fill={isSelected ? 'none' : colors.scrim}
            stroke={isSelected ? colors.accent : 'none'}
            strokeWidth={Math.max(width, height) * STROKE_WIDTH_RATIO}
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {items.map(({ outline, number, isSelected }) => (
        <Touchable
          key={number}
          role="checkbox"
          aria-checked={isSelected}
          aria-label={t('outlines.cardNumber', { number })}
          feedback="opacity"
          onPress={() => onToggle(outline)}
          style={[
            styles.toggle,
            isSelected && styles.selectedToggle,
            { left: getCenterOffset(outline, 0), top: getCenterOffset(outline, 1) },
          ]}
        >
          <Text
            variant="bodyStrong"
            color={isSelected ? 'onAccent' : 'onAppBar'}
            style={!isSelected && styles.excludedNumber}
          >
            {number}
          </Text>
        </Touchable>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  toggle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    margin: -sizes.touchTarget / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.viewer,
  },
  selectedToggle: { backgroundColor: colors.accent },
  excludedNumber: { textDecorationLine: 'line-through' },
}));
