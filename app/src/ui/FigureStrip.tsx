import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { GRID_FONT_SCALE, SPACING } from './theme';

/** A row of headline figures in a scoreboard-coloured header. */
export function FigureStrip({
  figures,
}: {
  figures: { label: string; value: string }[];
}): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.figure}
        >
          <Text
            variant="digits"
            color="onScoreboard"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {value}
          </Text>
          <Text
            variant="label"
            color="onScoreboardMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={GRID_FONT_SCALE}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
