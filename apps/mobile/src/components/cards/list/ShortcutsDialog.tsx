import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Dialog, Divider, Row, SwitchRow, Text, type ModalProps } from '../..';
import { createStyles, usePreferences } from '../../../theme';

export function ShortcutsDialog(props: Pick<ModalProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation('cards', { keyPrefix: 'shortcuts' });
  const styles = useStyles();
  const { areShortcutsEnabled, updatePreferences } = usePreferences();
  const shortcuts = [
    ['search', '/'],
    ['next', 'J'],
    ['previous', 'K'],
    ['scan', 'S'],
    ['create', 'N'],
    ['edit', 'E'],
    ['memo', 'M'],
    ['select', 'X'],
    ['range', t('rangeKeys')],
    ['delete', 'Delete'],
    ['help', '?'],
  ] as const;
  return (
    <Dialog {...props} title={t('title')} isPadded={false}>
      <Column gap="sm" style={styles.list}>
        {shortcuts.map(([name, keys]) => (
          <Row key={name}>
            <Text variant="small" style={styles.name}>
              {t(name)}
            </Text>
            <Text variant="caption" isCentered style={styles.keys}>
              {keys}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <SwitchRow
        title={t('enable')}
        value={areShortcutsEnabled}
        onValueChange={(isEnabled) => updatePreferences({ areShortcutsEnabled: isEnabled })}
      />
    </Dialog>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  name: { flex: 1 },
  keys: {
    minWidth: 28,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radius.sm,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
