import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBadgeStyle } from './getBadgeStyle';
import { layout } from './layout';
import { Text } from './Text';
import { GRID_FONT_SCALE, RADII, SPACING, TONES, useTheme, type Tone } from './theme';

export function IconBadge({
  icon: Icon,
  tone = 'primaryTint',
  size = 36,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View aria-hidden style={[getBadgeStyle(size), { backgroundColor: colors[background] }]}>
      <Icon size={size * 0.53} color={colors[foreground]} />
    </View>
  );
}

/** A jersey number, or a dash for a player without one. */
export function NumberBadge({
  number,
  tone = 'neutral',
}: {
  number: number | string | null;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.number, layout.center, { backgroundColor: colors[background] }]}>
      <Text variant="digitsSmall" color={foreground} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {number ?? '–'}
      </Text>
    </View>
  );
}

/** A short marker beside a title, such as "PP". */
export function Tag({ label, tone = 'warningTint' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="smallStrong" color={foreground} maxFontSizeMultiplier={GRID_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: 36, minHeight: 36, paddingHorizontal: SPACING.xs, borderRadius: RADII.badge },
  tag: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: 6 },
});
