import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './ChoiceProps';
import { layout } from './layout';
import { Text } from './Text';
import { GRID_FONT_SCALE, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

/** The tabs at the bottom edge of a scoreboard-coloured header. */
export function TabBar<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="tablist" aria-label={label} style={styles.bar}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.tab,
              layout.center,
              { borderColor: isSelected ? colors.scoreboardAccent : colors.transparent },
            ]}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onScoreboard' : 'onScoreboardMuted'}
              align="center"
              maxFontSizeMultiplier={GRID_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: { flex: 1, minHeight: 46, paddingHorizontal: SPACING.xs, borderBottomWidth: 3 },
});
