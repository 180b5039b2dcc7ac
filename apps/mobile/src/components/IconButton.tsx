import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { radius, sizes, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'textMuted', isDisabled }: IconButtonProps): ReactElement {
  /** react-native-web has no prop for a browser's tooltip. */
  function setTooltip(element: unknown): void {
    if (Platform.OS === 'web' && element instanceof HTMLElement) element.title = label;
  }

  return (
    <Touchable
      ref={setTooltip}
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
