import { type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, SPACING } from '../theme';
import { Field, type FieldProps } from './Field';
import { TextBox } from './TextBox';

/** Makes the return key move to the next field without closing the keyboard. */
export const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;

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
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View>
        <TextBox
          aria-label={label}
          accessibilityHint={error ?? hint}
          returnKeyType="done"
          {...inputProps}
          hasError={Boolean(error)}
          style={Boolean(trailing) && styles.inputWithTrailing}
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
  inputWithTrailing: { paddingRight: MIN_TOUCH_SIZE + SPACING.xs },
  trailing: {
    position: 'absolute',
    top: 0,
    right: SPACING.xs,
    bottom: 0,
    justifyContent: 'center',
  },
});
