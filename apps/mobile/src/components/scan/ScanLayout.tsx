import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme';
import { AppBar, type AppBarProps } from '../AppBar';

interface ScanLayoutProps extends AppBarProps {
  /** The controls under the picture. */
  footer: ReactNode;
  isPictureOnly?: boolean;
}

/** The frame of each step of a scan: an app bar, a dark area for the picture, and controls in the thumb's reach. */
export function ScanLayout({ footer, isPictureOnly, children, ...appBarProps }: ScanLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {!isPictureOnly && <AppBar {...appBarProps} />}
      <View style={styles.picture}>{children}</View>
      {!isPictureOnly && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  footer: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
