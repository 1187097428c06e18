import type { RateFigure } from '@hockey/core/statistics/teamSummary';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/layout';
import { PercentageBar } from '../../ui/PercentageBar';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

/** Percentages in two columns, each with its counts and a bar. */
export function RatesCard({ rates }: { rates: RateFigure[] }): ReactNode {
  if (rates.length === 0) return null;
  return (
    <Card style={styles.card}>
      {rates.map(({ label, value, detail, percentage }) => (
        <Column
          key={label}
          gap="xs"
          accessible
          role="group"
          aria-label={`${label}: ${value}, ${detail}`}
          style={styles.rate}
        >
          <Text variant="captionStrong" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Row style={styles.values}>
            <Text variant="digits">{value}</Text>
            {percentage !== null && (
              <Text variant="small" color="textMuted" isTabular>
                {detail}
              </Text>
            )}
          </Row>
          <PercentageBar percentage={percentage ?? 0} />
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.lg },
  rate: { flexGrow: 1, flexBasis: '40%' },
  label: { flexGrow: 1 },
  values: { flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between', rowGap: 0 },
});
