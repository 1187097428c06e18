import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from '../layout';
import { Text } from '../Text';
import { SPACING, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { useInputBoxStyle } from './Field';

interface InputButtonProps {
  label: string;
  text: string;
  icon: LucideIcon;
  onPress: () => void;
  isActive?: boolean;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Looks like a text input and opens a picker. */
export function InputButton({
  label,
  text,
  icon: Icon,
  onPress,
  isActive = false,
  hasError = false,
  style,
}: InputButtonProps): ReactNode {
  const { colors } = useTheme();
  const boxStyle = useInputBoxStyle({ isActive, hasError });
  return (
    <Touchable
      role="button"
      aria-label={`${label}, ${text}`}
      onPress={onPress}
      style={[boxStyle, styles.button, style]}
    >
      <Text numberOfLines={2} style={[layout.fill, styles.text]}>
        {text}
      </Text>
      <Icon size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { fontSize: 16 },
});
