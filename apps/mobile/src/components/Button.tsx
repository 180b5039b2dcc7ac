import { Button as GluestackButton } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, useTheme, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  text: 'primary',
  accent: 'onAccent',
  danger: 'onDanger',
  dangerText: 'danger',
} satisfies Record<string, ColorName>;

/** A labelled command, as states, banners, toasts and sheets take it. */
export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_COLORS;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  isDisabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <GluestackButton
      onPress={() => onPress()}
      isDisabled={isDisabled || isLoading}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, isDisabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text variant={isCompact ? 'label' : 'bodyStrong'} color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </GluestackButton>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.primarySoft },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  text: {},
  dangerText: {},
}));
