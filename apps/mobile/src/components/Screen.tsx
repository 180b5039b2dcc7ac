import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '../navigation/useGoBack';
import { createStyles, sizes, spacing, useIsDesktop } from '../theme';
import { AppBar } from './AppBar';
import type { IconButtonProps } from './IconButton';
import { OfflineNotice } from './OfflineNotice';

export interface ScreenLayoutProps {
  title: string;
  actions?: IconButtonProps[];
  /** Defaults to true, except on the screen of a tab. */
  hasBackButton?: boolean;
  /** Drawn in the app bar, under the title. */
  header?: ReactNode;
  /** Fixed under the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a `FlatList`. That content gets no padding. */
  isScrollable?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

/** The frame of a route: app bar, offline notice, safe areas, keyboard avoidance and the browser tab's title. */
export function Screen({
  title,
  actions,
  hasBackButton,
  header,
  footer,
  isScrollable = true,
  maxWidth = sizes.contentWidth,
  children,
}: ScreenLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const backAction: IconButtonProps = { icon: 'chevron-back', label: t('actions.back'), onPress: goBack };

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <AppBar title={title} actions={actions} leadingAction={(hasBackButton ?? !isTab) ? backAction : undefined}>
        {header}
      </AppBar>
      {!isDesktop && <OfflineNotice />}
      {isScrollable ? (
        <ScrollView
          // A screen with no control in its content must still scroll by keyboard.
          {...(Platform.OS === 'web' && { tabIndex: 0 })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.scrollContent,
            { maxWidth, paddingBottom: spacing.xl + contentInset },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fixedContent, { maxWidth, paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={[styles.column, styles.footerContent, { maxWidth }]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  scrollContent: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
  fixedContent: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
