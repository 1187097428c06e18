import type { Figure } from '@hockey/core/statistics/summaryModels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReportTranslator } from '../../state/SettingsProvider';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useHasLargeText } from '../../ui/useHasLargeText';

export function TotalsCard({ totals }: { totals: Figure[] }): ReactNode {
  const { t } = useReportTranslator();
  const width = useHasLargeText() ? '50%' : '33.3%';
  return (
    <Card>
      <Text role="heading" variant="heading">
        {t('player.totals')}
      </Text>
      <View style={styles.grid}>
        {totals.map(({ label, value }, index) => (
          <View
            key={index}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={[styles.figure, { width }]}
          >
            <Text variant="digitsSmall">{value}</Text>
            <Text variant="small" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  figure: { paddingRight: SPACING.sm },
});
