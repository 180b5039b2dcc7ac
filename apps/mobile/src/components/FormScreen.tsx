import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, useIsDesktop } from '../theme';
import { ErrorBanner } from './Banner';
import { Button, type Action } from './Button';
import { Screen, type ScreenLayoutProps } from './Screen';
import { Column } from './Stack';

interface FormScreenProps extends Omit<ScreenLayoutProps, 'footer' | 'isScrollable'> {
  onSubmit: () => void;
  /** Defaults to "Save". */
  submitLabel?: string;
  isSubmitting?: boolean;
  isSubmitDisabled?: boolean;
  isDestructive?: boolean;
  /** The failure of the last submission. It is shown above the button, where it cannot be scrolled out of view. */
  error?: unknown;
  secondaryAction?: Action;
}

export function FormScreen({
  onSubmit,
  submitLabel,
  isSubmitting,
  isSubmitDisabled,
  isDestructive,
  error,
  secondaryAction,
  ...screenProps
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const isDesktop = useIsDesktop();
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Column gap="xs" style={isDesktop && styles.desktopButtons}>
        <Button
          label={submitLabel ?? t('actions.save')}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={onSubmit}
          isLoading={isSubmitting}
          isDisabled={isSubmitDisabled}
          style={styles.submitButton}
        />
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </Column>
    </>
  );
  return <Screen maxWidth={sizes.formWidth} {...screenProps} footer={footer} />;
}

const styles = StyleSheet.create({
  desktopButtons: { flexDirection: 'row-reverse' },
  submitButton: { minWidth: 160 },
});
