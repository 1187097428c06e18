import type { ComparisonRow } from '@hockey/core/statistics/buildTeamComparison';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Column, layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme, type ColorName } from '../../ui/theme';

/** Our value on the left and the opponent's on the right, above bars in proportion. */
export function ComparisonCard({ rows }: { rows: ComparisonRow[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Card>
      {rows.map(({ label, us, opponent }) => (
        <Column
          key={label}
          gap="xs"
          accessible
          role="group"
          aria-label={`${label}: ${us.text}, ${opponent.text}`}
        >
          <Row>
            <Text variant="bodyStrong" isTabular style={styles.value}>
              {us.text}
            </Text>
            <Text variant="caption" color="textMuted" align="center" style={layout.fill}>
              {label}
            </Text>
            <Text variant="bodyStrong" align="right" isTabular style={styles.value}>
              {opponent.text}
            </Text>
          </Row>
          <Row gap="xs">
            <Bar share={us.value} color="primary" />
            <Bar share={opponent.value} color="opponent" />
            {us.value + opponent.value === 0 && <Bar share={1} color="surfaceRaised" />}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

function Bar({ share, color }: { share: number; color: ColorName }): ReactNode {
  const { colors } = useTheme();
  return (
    share > 0 && <View style={[styles.bar, { flex: share, backgroundColor: colors[color] }]} />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 48 }, bar: { height: 6, borderRadius: 3 } });
