import { Fab as GluestackFab } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { createStyles } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** The bottom padding that lets the last row of a list scroll clear of the floating button. */
export const FAB_CLEARANCE = 96;

export function Fab({
  label,
  icon,
  onPress,
  variant = 'primary',
}: Required<Action> & { variant?: 'primary' | 'accent' }): ReactElement {
  const styles = useStyles();
  const color = variant === 'accent' ? 'onAccent' : 'onPrimary';
  return (
    <GluestackFab aria-label={label} onPress={() => onPress()} style={[styles.fab, styles[variant]]}>
      <Icon name={icon} color={color} />
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </GluestackFab>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  fab: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.primary },
  accent: { backgroundColor: colors.accent },
}));
