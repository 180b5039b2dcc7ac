import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useIsDesktop, type ColorName } from '../theme';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export interface AppBarProps {
  title: string;
  /** Back or Close. A bar without it has a large title. */
  leadingAction?: IconButtonProps;
  actions?: IconButtonProps[];
  /** Drawn under the title, on the bar's colour: a search bar or tabs. */
  children?: ReactNode;
}

/** The bar is ink green on a phone. On desktop the sidebar has that colour and the bar is a plain surface. */
export function AppBar({ title, leadingAction, actions = [], children }: AppBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const color: ColorName = isDesktop ? 'text' : 'onAppBar';
  return (
    <View style={[isDesktop ? styles.desktopBar : styles.phoneBar, { paddingTop: insets.top }]}>
      <View style={styles.titleRow}>
        {leadingAction && <IconButton color={color} {...leadingAction} />}
        <Text
          headingLevel={1}
          variant={leadingAction ? 'heading' : 'title'}
          color={color}
          numberOfLines={1}
          style={[styles.title, !leadingAction && styles.largeTitle]}
        >
          {title}
        </Text>
        {actions.map((action) => (
          <IconButton key={action.label} color={color} {...action} />
        ))}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  phoneBar: { backgroundColor: colors.appBar },
  desktopBar: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  titleRow: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: spacing.xs },
  title: { flex: 1, marginHorizontal: spacing.xs },
  largeTitle: { marginLeft: spacing.md },
}));
