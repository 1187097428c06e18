import type { GameChartModel } from '@hockey/core/statistics/summaryModels';
import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import type { EChartsCoreOption } from 'echarts/core';
import { FONTS, type ColorName, type Colors } from '../theme';

export const AXIS_WIDTH = 28;

export function getSeriesColor({ kind }: GameChartModel, seriesIndex: number): ColorName {
  if (seriesIndex === 0) return 'primary';
  return kind === 'goals' ? 'opponent' : 'rinkBlue';
}

/** Points are stacked bars, goals against are negative bars, and save% is a line. */
export function buildGameChartOption(chart: GameChartModel, colors: Colors): EChartsCoreOption {
  const series = chart.series.map(({ values }, seriesIndex): BarSeriesOption | LineSeriesOption => {
    const color = colors[getSeriesColor(chart, seriesIndex)];
    if (chart.kind === 'savePercentage') {
      return {
        type: 'line',
        silent: true,
        data: values,
        color,
        symbol: 'circle',
        symbolSize: 6,
        showAllSymbol: true,
      };
    }
    const isDownward = chart.kind === 'goals' && seriesIndex > 0;
    return {
      type: 'bar',
      silent: true,
      stack: 'game',
      barMaxWidth: 16,
      barCategoryGap: '30%',
      itemStyle: { color, borderRadius: 2 },
      data: isDownward ? values.map((value) => -value) : values,
    };
  });
  return {
    grid: { left: AXIS_WIDTH, right: 0, top: 8, bottom: 8 },
    xAxis: { type: 'category', show: false, data: chart.dates.map((_, index) => index) },
    yAxis: {
      type: 'value',
      scale: chart.kind === 'savePercentage',
      max: chart.kind === 'savePercentage' ? 100 : undefined,
      minInterval: 1,
      splitNumber: 4,
      splitLine: { lineStyle: { color: colors.border } },
      axisLabel: {
        color: colors.textMuted,
        fontFamily: FONTS.regular,
        fontSize: 11,
        formatter: (value: number) => String(Math.abs(value)),
      },
    },
    series,
  };
}
