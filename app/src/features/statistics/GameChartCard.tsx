import type { GameChartModel } from '@hockey/core/statistics/summaryModels';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import { AXIS_WIDTH, getSeriesColor } from '../../ui/charts/buildGameChartOption';
import { GameChart } from '../../ui/charts/GameChart';
import { Column, layout, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { LegendItem } from './LegendItem';

export function GameChartCard({ chart }: { chart: GameChartModel }): ReactNode {
  const { title, series, dates, note } = chart;
  const hasBars = series.some(({ values }) => values.some((value) => value !== 0));
  if (chart.kind !== 'savePercentage' && !hasBars) return null;
  const axisLabels = dates.length === 1 ? dates : [dates[0], note, dates.at(-1)];
  return (
    <Card>
      <Row style={[layout.spaceBetween, layout.wrap]}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {chart.kind !== 'savePercentage' && (
          <Row style={[layout.wrap, layout.shrink]}>
            {series.map(({ label }, index) => (
              <LegendItem key={label} label={label} fill={getSeriesColor(chart, index)} />
            ))}
          </Row>
        )}
      </Row>
      <Column gap="xs">
        <GameChart chart={chart} />
        <Row style={[styles.axis, dates.length === 1 ? layout.center : layout.spaceBetween]}>
          {axisLabels.map((label, index) => (
            <Text key={index} variant="small" color="textMuted">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ axis: { paddingLeft: AXIS_WIDTH } });
