import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../components';
import { createStyles } from '../theme';
import { TABS } from './tabs';

/** Five labels share the screen's width, so they scale less than other text, as the platforms' own tab bars do. */
const MAX_LABEL_SCALE = 1.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, icon, activeIcon }, index) => {
        const isActive = index === state.index;
        const label = t(`tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isActive}
            aria-label={label}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            feedback="opacity"
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon name={isActive ? activeIcon : icon} size={20} color={isActive ? 'onPrimary' : 'textMuted'} />
            </View>
            <Text
              variant="caption"
              color={isActive ? 'primary' : 'textMuted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  activePill: { backgroundColor: colors.primary },
}));
