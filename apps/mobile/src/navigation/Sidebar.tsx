import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text, Touchable } from '../components';
import { ShortcutsDialog } from '../components/cards/list/ShortcutsDialog';
import { Logo } from '../components/Logo';
import { useKeyboardShortcuts } from '../hooks/useKeyboardShortcuts';
import { useSelectedBook } from '../hooks/useSelectedBook';
import { createStyles } from '../theme';
import { TABS } from './tabs';
import type { TabName } from './types';

export function Sidebar({ activeTab }: { activeTab: TabName }): ReactElement {
  const { t } = useTranslation(['common', 'cards']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { bookId } = useSelectedBook();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  useKeyboardShortcuts({ '?': () => setIsHelpOpen(true) });

  return (
    <View role="navigation" style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Logo />
        <Button
          variant="accent"
          icon="scan"
          label={t('cards:scan')}
          onPress={() => navigation.navigate('Scan', { bookId })}
        />
        <View role="tablist" aria-orientation="vertical" style={styles.tabs}>
          {TABS.map(({ name, icon, activeIcon }) => {
            const isActive = name === activeTab;
            const color = isActive ? 'onAppBar' : 'onAppBarMuted';
            return (
              <Touchable
                key={name}
                role="tab"
                aria-selected={isActive}
                feedback={isActive ? 'opacity' : 'background'}
                onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }))}
                style={[styles.item, isActive && styles.activeItem]}
              >
                <Icon name={isActive ? activeIcon : icon} size={20} color={color} />
                <Text variant="label" color={color} style={styles.label}>
                  {t(`tabs.${name}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        {Platform.OS === 'web' && (
          <Touchable onPress={() => setIsHelpOpen(true)} style={styles.item}>
            <Icon name="keypad-outline" size={18} color="onAppBarMuted" />
            <Text variant="caption" color="onAppBarMuted" style={styles.label}>
              {t('cards:shortcuts.title')}
            </Text>
          </Touchable>
        )}
      </ScrollView>
      <ShortcutsDialog isOpen={isHelpOpen} onClose={() => setIsHelpOpen(false)} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes }) => ({
  sidebar: { width: 216, backgroundColor: colors.appBar },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  tabs: { flexGrow: 1, gap: spacing.xs },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
  activeItem: { backgroundColor: colors.appBarRaised },
  label: { flex: 1 },
}));
