import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyles, radius, sizes } from '../../theme';
import { FittedBox } from './FittedBox';

const CARD_SIZE = { width: sizes.cardAspectRatio, height: 1 };
const STROKE_WIDTH = 4;
const CORNER_STYLES = [
  { top: 0, left: 0, borderTopWidth: STROKE_WIDTH, borderLeftWidth: STROKE_WIDTH, borderTopLeftRadius: radius.md },
  { top: 0, right: 0, borderTopWidth: STROKE_WIDTH, borderRightWidth: STROKE_WIDTH, borderTopRightRadius: radius.md },
  {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE_WIDTH,
    borderRightWidth: STROKE_WIDTH,
    borderBottomRightRadius: radius.md,
  },
  {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE_WIDTH,
    borderLeftWidth: STROKE_WIDTH,
    borderBottomLeftRadius: radius.md,
  },
];

/** The viewfinder's frame: the outline of one card or, with `isFullFrame`, the area for several. */
export function CardGuide({ isFullFrame }: { isFullFrame: boolean }): ReactElement {
  const styles = useStyles();
  const corners = CORNER_STYLES.map((cornerStyle, index) => <View key={index} style={[styles.corner, cornerStyle]} />);
  return (
    <View style={styles.area}>
      {isFullFrame ? (
        corners
      ) : (
        <FittedBox size={CARD_SIZE}>
          <View style={[StyleSheet.absoluteFill, styles.outline]} />
          {corners}
        </FittedBox>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  area: { position: 'absolute', top: '7%', right: '7%', bottom: '7%', left: '7%', pointerEvents: 'none' },
  outline: { margin: 1, borderWidth: 1, borderRadius: radius.md, borderColor: colors.onAppBar, opacity: 0.6 },
  corner: { position: 'absolute', width: 32, height: 32, borderColor: colors.accent },
}));
