import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createStyles, useTheme } from '../../theme';
import type { Action } from '../Button';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ShutterBarProps {
  isReady: boolean;
  isBusy: boolean;
  onShutterPress: () => void;
  leadingAction: Required<Action>;
  trailingAction: Required<Action>;
}

function SideButton({ label, icon, onPress }: Required<Action>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.sideButton}>
      <Icon name={icon} color="primary" />
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function ShutterBar({
  isReady,
  isBusy,
  onShutterPress,
  leadingAction,
  trailingAction,
}: ShutterBarProps): ReactElement {
  const { t } = useTranslation('scan');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row>
      <SideButton {...leadingAction} />
      <Touchable
        aria-label={t('takePhoto')}
        feedback="opacity"
        disabled={!isReady || isBusy}
        onPress={() => onShutterPress()}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>{isBusy && <ActivityIndicator color={colors.onAccent} aria-hidden />}</View>
      </Touchable>
      <SideButton {...trailingAction} />
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing, radius }) => ({
  sideButton: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm, borderRadius: radius.md },
  shutterRing: { padding: spacing.xs, borderWidth: 3, borderRadius: radius.pill, borderColor: colors.primary },
  shutter: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 62,
    height: 62,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
