import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { layout } from './layout';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADII, SPACING, TONES, useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 34;
const HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  /** Without it, the chip only displays `label`. */
  onPress?: () => void;
  accessibilityLabel?: string;
  tone?: Tone;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Makes the chip one option of a radio group. */
  isChecked?: boolean;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  tone = 'neutral',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isChecked,
  maxFontSizeMultiplier,
  style,
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[isChecked ? 'inverse' : tone];
  const chipStyle = [styles.chip, { backgroundColor: colors[background] }, style];
  const content = (
    <>
      {Icon && <Icon size={15} color={colors[foreground]} />}
      <Text
        variant="captionStrong"
        color={foreground}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={layout.shrink}
      >
        {label}
      </Text>
      {TrailingIcon && <TrailingIcon size={15} color={colors[foreground]} />}
    </>
  );
  if (!onPress) return <View style={chipStyle}>{content}</View>;
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP }}
      onPress={onPress}
      style={chipStyle}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
