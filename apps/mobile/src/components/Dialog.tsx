import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { createStyles } from '../theme';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Row } from './Stack';
import { Text } from './Text';

export interface ModalProps {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children?: ReactNode;
}

interface DialogProps extends ModalProps {
  /** In reading order, so the main action is last. A dialog without buttons gets a close button. */
  buttons?: ButtonProps[];
  /** False for rows that span the dialog's width. */
  isPadded?: boolean;
}

/** A centred dialog that stays above the keyboard, for confirmations and short forms. */
export function Dialog({ isOpen, title, onClose, buttons, isPadded = true, children }: DialogProps): ReactNode {
  const styles = useStyles();
  if (!isOpen) return null;
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Backdrop onPress={onClose} />
        <View style={styles.dialog}>
          <ModalHeader title={title} onClose={buttons ? undefined : onClose} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, isPadded && styles.padded]}
          >
            {children}
            {buttons && (
              <Row gap="sm" isWrapping style={styles.buttons}>
                {buttons.map((button) => (
                  <Button key={button.label} style={styles.button} {...button} />
                ))}
              </Row>
            )}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

/** Uses the responder system because a `Pressable` would take the modal's initial keyboard focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, useStyles().backdrop]}
    />
  );
}

export function ModalHeader({ title, onClose }: { title: string; onClose?: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.header}>
      <Text headingLevel={2} variant="heading" numberOfLines={3} style={styles.title}>
        {title}
      </Text>
      {onClose && <IconButton icon="close" label={t('actions.close')} onPress={onClose} />}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, shadows }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.lg },
  backdrop: { backgroundColor: colors.scrim },
  dialog: {
    ...shadows.floating,
    width: '100%',
    maxWidth: 440,
    maxHeight: '85%',
    overflow: 'hidden',
    paddingTop: spacing.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
  },
  header: { minHeight: 48, paddingRight: spacing.sm, paddingLeft: spacing.lg },
  title: { flex: 1, marginVertical: spacing.sm },
  content: { paddingBottom: spacing.lg },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  button: { minWidth: 88 },
  buttons: { justifyContent: 'flex-end', marginTop: spacing.sm },
}));
