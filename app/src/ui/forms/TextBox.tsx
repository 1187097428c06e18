import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONTS, useTheme } from '../theme';
import { useInputBoxStyle } from './Field';

interface TextBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  'aria-label': string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label. */
export function TextBox({ hasError = false, style, ...inputProps }: TextBoxProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isActive: isFocused, hasError });
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textMuted}
      {...inputProps}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[boxStyle, styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({ input: { fontFamily: FONTS.regular, fontSize: 16 } });
