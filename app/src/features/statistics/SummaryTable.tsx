import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider, RowCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

const MIN_LABEL_WIDTH = 96;
const VALUE_WIDTH = 42;

interface SummaryTableProps {
  title: string;
  headings: string[];
  rows: { id: string; label: string; values: (string | number)[] }[];
}

/** A small table in a card. Its last column is emphasized. It scrolls sideways when it must. */
export function SummaryTable({ title, headings, rows }: SummaryTableProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const valueStyle = { width: VALUE_WIDTH * fontScale };
  const labelStyle = [styles.label, { width: MIN_LABEL_WIDTH * fontScale }];
  return (
    <RowCard>
      <ScrollView horizontal bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <View style={styles.row}>
            <Text role="heading" variant="captionStrong" color="textMuted" style={labelStyle}>
              {title}
            </Text>
            {headings.map((heading) => (
              <Text
                key={heading}
                variant="smallStrong"
                color="textMuted"
                align="center"
                style={valueStyle}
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
                <Text style={labelStyle}>{label}</Text>
                {values.map((value, index) => (
                  <Text
                    key={headings[index]}
                    variant={index === values.length - 1 ? 'bodyStrong' : 'body'}
                    align="center"
                    isTabular
                    style={valueStyle}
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
