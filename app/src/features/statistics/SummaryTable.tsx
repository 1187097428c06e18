import type { SummaryTableModel } from '@hockey/core/statistics/summaryModels';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, RowCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { GRID_FONT_SCALE, SPACING } from '../../ui/theme';

const MIN_LABEL_WIDTH = 72;
const MAX_LABEL_WIDTH = 150;
const MIN_VALUE_WIDTH = 38;
const CHARACTER_WIDTH = 9.5;
const HEADING_CHARACTER_WIDTH = 7.5;
const VALUE_PADDING = 14;

interface SummaryTableProps extends SummaryTableModel {
  /** Emphasizes the last column. Defaults to true. */
  hasTotalColumn?: boolean;
}

/** A small table in a card. It scrolls sideways when it must. */
export function SummaryTable({
  title,
  headings,
  rows,
  hasTotalColumn = true,
}: SummaryTableProps): ReactNode {
  const fontScale = Math.min(useWindowDimensions().fontScale, GRID_FONT_SCALE);
  const valueStyles = headings.map((heading, index) => {
    const valueLength = Math.max(...rows.map((row) => String(row.values[index]).length));
    const textWidth = Math.max(
      heading.length * HEADING_CHARACTER_WIDTH,
      valueLength * CHARACTER_WIDTH,
    );
    return { width: Math.max(MIN_VALUE_WIDTH, textWidth + VALUE_PADDING) * fontScale };
  });
  // The label column fits its longest word, so that lines break only between words.
  const wordLength = Math.max(
    ...rows.flatMap(({ label }) => label.split(' ').map((word) => word.length)),
  );
  const labelWidth = Math.max(
    MIN_LABEL_WIDTH,
    Math.min(MAX_LABEL_WIDTH, wordLength * CHARACTER_WIDTH + SPACING.xs),
  );
  const labelStyle = [styles.label, { width: labelWidth * fontScale }];
  return (
    <RowCard>
      <ScrollView horizontal bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <View style={styles.row}>
            <Text
              role="heading"
              variant="captionStrong"
              color="textMuted"
              maxFontSizeMultiplier={GRID_FONT_SCALE}
              style={labelStyle}
            >
              {title}
            </Text>
            {headings.map((heading, index) => (
              <Text
                key={heading}
                variant="smallStrong"
                color="textMuted"
                align="center"
                maxFontSizeMultiplier={GRID_FONT_SCALE}
                style={valueStyles[index]}
              >
                {heading}
              </Text>
            ))}
          </View>
          {rows.map(({ id, label, values }) => (
            <View
              key={id}
              accessible
              role="group"
              aria-label={`${label}: ${values.map((value, index) => `${headings[index]} ${value}`).join(', ')}`}
            >
              <Divider />
              <View style={styles.row}>
                <Text maxFontSizeMultiplier={GRID_FONT_SCALE} style={labelStyle}>
                  {label}
                </Text>
                {values.map((value, index) => (
                  <Text
                    key={headings[index]}
                    variant={hasTotalColumn && index === values.length - 1 ? 'bodyStrong' : 'body'}
                    align="center"
                    isTabular
                    maxFontSizeMultiplier={GRID_FONT_SCALE}
                    style={valueStyles[index]}
                  >
                    {value}
                  </Text>
                ))}
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  label: { flexGrow: 1 },
  row: {
    ...layout.row,
    minHeight: 42,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
