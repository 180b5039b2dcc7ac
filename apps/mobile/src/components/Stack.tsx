import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../theme';

interface StackProps extends ViewProps {
  ref?: Ref<View>;
  gap?: keyof typeof spacing | 'none';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'md', isFlexible, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gap !== 'none' && { gap: spacing[gap] }, isFlexible && styles.flexible, style]} />;
}

export function Row({ isWrapping, style, ...props }: StackProps & { isWrapping?: boolean }): ReactElement {
  return <Column {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
