import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Called for Escape and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal layer above every screen. It traps focus for as long as it is mounted. */
export function Overlay({ label, onClose, children }: OverlayProps): ReactElement {
  const content = (
    <GestureHandlerRootView style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
      {children}
    </GestureHandlerRootView>
  );
  // iOS cannot present a dialog or the share sheet while the view controller of a `Modal` is being dismissed.
  if (Platform.OS === 'ios')
    return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{content}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {content}
    </Modal>
  );
}
