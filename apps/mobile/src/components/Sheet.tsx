import BottomSheet, { BottomSheetScrollView, type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, spacing, useIsDesktop } from '../theme';
import { Backdrop, Dialog, ModalHeader, type ModalProps } from './Dialog';
import { Overlay } from './Overlay';

const MAX_HEIGHT_RATIO = 0.85;

// The library's own handle and background expose an untranslated slider to screen readers.
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

/** A bottom sheet on a phone and a dialog on desktop. Use `Dialog` for content that needs the keyboard. */
export function Sheet({ isPadded = false, ...props }: ModalProps & { isPadded?: boolean }): ReactNode {
  const { isOpen, title, onClose, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  if (useIsDesktop()) return <Dialog {...props} isPadded={isPadded} />;
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <Backdrop onPress={onClose} />
      {/* Takes a browser's initial focus, which would otherwise scroll to the sheet while it slides in. */}
      <View tabIndex={-1} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
        handleComponent={SheetHandle}
        backgroundComponent={SheetBackground}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <ModalHeader title={title} onClose={onClose} />
          <View style={[isPadded && styles.padded, { paddingBottom: insets.bottom + spacing.lg }]}>{children}</View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  background: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl, backgroundColor: colors.surface },
  handleArea: { alignItems: 'center', paddingVertical: spacing.sm },
  handle: { width: 36, height: 4, borderRadius: radius.pill, backgroundColor: colors.inputBorder },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
