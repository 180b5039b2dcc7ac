import { Input, InputField } from '@gluestack-ui/themed';
import { useEffect, useId, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Platform,
  type TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  type View,
} from 'react-native';
import { createStyles, useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Column } from './Stack';
import { Text } from './Text';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const INPUT_KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...VERBATIM, inputMode: 'email' },
  phone: { ...VERBATIM, inputMode: 'tel' },
  url: { ...VERBATIM, inputMode: 'url' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, NativeTextInputProps>;

export interface TextInputProps extends Omit<NativeTextInputProps, 'style'> {
  label: string;
  /** Selects the keypad, capitalisation and autofill. */
  kind?: keyof typeof INPUT_KINDS;
  hint?: string;
  errorMessage?: string;
  /** Makes the return key a "next" key that keeps the keyboard open. */
  onNext?: () => void;
  ref?: Ref<NativeTextInput>;
}

/** A browser scrolls only a focused input itself into view, which can leave its error behind a form's footer. */
function useScrollIntoView(isEnabled: boolean): Ref<View> {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (isEnabled && Platform.OS === 'web' && viewRef.current instanceof HTMLElement)
      viewRef.current.scrollIntoView({ block: 'nearest' });
  }, [isEnabled]);
  return viewRef;
}

/** A labelled input. In a react-hook-form form, use `TextField`. */
export function TextInput({
  label,
  kind = 'text',
  hint,
  errorMessage,
  onFocus,
  onBlur,
  onNext,
  ref,
  ...props
}: TextInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const descriptionId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';
  const isInvalid = Boolean(errorMessage);
  const activeColor = isInvalid ? colors.danger : colors.primary;
  const description = errorMessage ?? hint;
  const containerRef = useScrollIntoView(isFocused && isInvalid);

  return (
    <Column ref={containerRef} gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Input
        isInvalid={isInvalid}
        style={[
          styles.frame,
          (isFocused || isInvalid) && { borderColor: activeColor },
          isFocused && { boxShadow: `0 0 0 1px ${activeColor}` },
        ]}
      >
        <InputField
          autoComplete="off"
          {...INPUT_KINDS[kind]}
          {...(onNext && { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...props}
          // gluestack declares the ref as the input's props, although it forwards the input itself.
          ref={ref as Ref<never>}
          aria-label={label}
          aria-describedby={description ? descriptionId : undefined}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.textMuted}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(isRevealed ? 'actions.hidePassword' : 'actions.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Input>
      {description ? (
        <Text
          id={descriptionId}
          variant="small"
          color={isInvalid ? 'danger' : 'textMuted'}
          role={isInvalid ? 'alert' : undefined}
        >
          {description}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createStyles(({ colors, spacing, radius, sizes, fonts, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  input: {
    ...fonts.regular,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 96, maxHeight: 240, paddingVertical: spacing.md, textAlignVertical: 'top' },
}));
