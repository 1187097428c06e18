import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING, TONES, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  tone?: Tone;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  tone = 'primary',
  icon: Icon,
  isCompact,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  const [isPending, setIsPending] = useState(false);
  // State alone would let through a second press that arrives before the next render.
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  }

  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={handlePress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />
      ) : (
        Icon && <Icon size={20} color={colors[foreground]} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'heading'}
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
});
