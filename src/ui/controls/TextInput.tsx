import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState, type ReactNode, type Ref } from 'react';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { TextInput as NativeTextInput } from 'react-native-gesture-handler';
import { createThemedStyles, fonts, sizes, spacing, useTheme } from '@/theme';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { InputFrame } from './InputFrame';

export interface TextInputProps extends NativeTextInputProps {
  inputRef?: Ref<NativeTextInput>;
  icon?: IconName;
  prefix?: string;
  suffix?: string;
  /** A button at the right edge. */
  accessory?: ReactNode;
  isInvalid?: boolean;
}

export function TextInput({
  inputRef,
  icon,
  prefix,
  suffix,
  accessory,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...props
}: TextInputProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Inside a sheet, only the sheet's own input lifts it above the keyboard.
  const Input = useBottomSheetInternal(true) ? BottomSheetTextInput : NativeTextInput;
  return (
    <InputFrame icon={icon} isFocused={isFocused} isInvalid={isInvalid}>
      {!!prefix && (
        <Text weight="medium" color="muted" style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <Input
        ref={inputRef}
        placeholderTextColor={colors.muted}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={1.6}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, style]}
        {...props}
      />
      {!!suffix && (
        <Text weight="medium" color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {accessory}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  multiline: { minHeight: 104, paddingVertical: spacing.md, textAlignVertical: 'top' },
  prefix: { flexShrink: 0 },
  suffix: { flexShrink: 0, paddingRight: spacing.md + 2 },
}));
