import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStyles } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 64;

export interface QuickAction extends Required<Action> {
  isDisabled?: boolean;
}

/** A row of equal tiles, which wraps at large text sizes. */
export function QuickActions({ actions }: { actions: QuickAction[] }): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, onPress, isDisabled }) => (
        <Touchable
          key={label}
          aria-label={label}
          feedback="opacity"
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={icon} color="primary" />
          <Text variant="caption" color="primary" isCentered>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.primarySoft,
  },
}));
