import type { KeyboardEvent, ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { createStyles } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** `opacity` suits an element with its own background colour. */
  feedback?: 'background' | 'opacity';
}

/** react-native-web activates only the button role with the space bar. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || event.target !== event.currentTarget) return;
  event.preventDefault();
  event.currentTarget.click();
}

/** A pressable area with hover, pressed and disabled states. It is light enough for the rows of long lists. */
export function Touchable({ style, feedback = 'background', role = 'button', ...props }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown: clickOnSpace })}
      {...props}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  backgroundHovered: { backgroundColor: colors.hovered },
  backgroundPressed: { backgroundColor: colors.pressed },
  opacityHovered: { opacity: 0.96 },
  opacityPressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
