import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, MIN_TOUCH_SIZE, SPACING, useTheme } from '../theme';
import { Field, useInputBoxStyle, type FieldProps } from './Field';

interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<TextInput>;
  /** An icon button inside the box, at its end. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  style,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle({ isActive: isFocused, hasError: Boolean(error) });
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            boxStyle,
            styles.input,
            Boolean(trailing) && styles.inputWithTrailing,
            { color: colors.text },
          ]}
        />
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
    </Field>
  );
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shown when the schema rejects the value. An error set with type `conflict` has its own text. */
  invalidMessage: string;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const message = error?.type === 'conflict' ? error.message : invalidMessage;
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={error && message}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONTS.regular, fontSize: 16 },
  inputWithTrailing: { paddingRight: MIN_TOUCH_SIZE + SPACING.xs },
  trailing: {
    position: 'absolute',
    top: 0,
    right: SPACING.xs,
    bottom: 0,
    justifyContent: 'center',
  },
});
