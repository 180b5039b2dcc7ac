import { createContext, use, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../api/errors';
import { createStyles, useIsDesktop } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar and the floating button on a phone, and a form's footer on desktop. */
const BOTTOM_OFFSETS = { phone: 148, desktop: 88 };

interface ToastMessage {
  text: string;
  action?: Action;
  isError?: boolean;
}

interface ToastControls {
  showToast: (text: string, action?: Action) => void;
  /** Shows a thrown value in the user's language. */
  showError: (error: unknown) => void;
  /** Hides the toast if it offers an action. */
  hideActionToast: () => void;
}

const ToastContext = createContext<ToastControls | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + BOTTOM_OFFSETS[useIsDesktop() ? 'desktop' : 'phone'];
  const [toast, setToast] = useState<ToastMessage>();
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: (text, action) => setToast({ text, action }),
      showError: (error) => setToast({ text: getErrorMessage(error), isError: true }),
      hideActionToast: () => setToast((currentToast) => (currentToast?.action ? undefined : currentToast)),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction(): void {
    setToast(undefined);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={controls}>
      {children}
      <View role="status" style={[styles.region, { bottom }]}>
        {toast && (
          <Row gap="sm" style={[styles.toast, !toast.action && styles.passive]}>
            {toast.isError && <Icon name="warning-outline" size={20} color="accent" />}
            <Text variant="label" color="onAppBar" style={styles.text}>
              {toast.text}
            </Text>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <Text variant="bodyStrong" color="accent">
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
          </Row>
        )}
      </View>
    </ToastContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastContext);
  if (!controls) throw new Error('useToast requires a ToastProvider');
  return controls;
}

const useStyles = createStyles(({ colors, spacing, radius, sizes, shadows, isDark }) => ({
  region: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    ...shadows.floating,
    flexShrink: 1,
    maxWidth: 480,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.md,
    backgroundColor: isDark ? colors.appBarRaised : colors.text,
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
  },
}));
