import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import type { GameChartModel } from '@hockey/core/statistics/summaryModels';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme';
import { buildGameChartOption } from './buildGameChartOption';
import { Chart } from './Chart';

const CHART_HEIGHT = 140;

export function GameChart({ chart }: { chart: GameChartModel }): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const option = useMemo(() => buildGameChartOption(chart, colors), [chart, colors]);
  const seriesLabels = chart.series.map(
    ({ label, values }) => `${label}: ${values.map(Math.round).join(', ')}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={[chart.title, ...seriesLabels].join('. ')}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <View style={[StyleSheet.absoluteFill, styles.chart]}>
        {width > 0 && <Chart option={option} width={width} height={CHART_HEIGHT} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: CHART_HEIGHT },
  chart: { pointerEvents: 'none' },
});
