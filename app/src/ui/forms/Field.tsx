import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { layout, Row } from '../layout';
import { Text } from '../Text';
import { RADII, useTheme } from '../theme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  return (
    <Row gap="xs" style={layout.alignTop}>
      <CircleAlert size={16 * fontScale} color={colors.negative} />
      <Text role="alert" aria-live="polite" variant="caption" color="negative" style={layout.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** The box of a text input, or of a button that looks like one. */
export function useInputBoxStyle({
  isActive,
  hasError,
}: {
  isActive: boolean;
  hasError: boolean;
}): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const normalBorderColor = isActive ? colors.primary : colors.boards;
  return [
    styles.box,
    {
      backgroundColor: colors.surface,
      borderColor: hasError ? colors.negative : normalBorderColor,
    },
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
