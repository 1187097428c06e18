import type { RinkLocation } from '@hockey/core/game/rink';
import { SIDES } from '@hockey/core/game/side';
import { computeShotDensity, type ShotMarker } from '@hockey/core/statistics/shotMap';
import type { ScatterSeriesOption } from 'echarts/charts';
import { color as chartColor, type EChartsCoreOption } from 'echarts/core';
import type { Colors } from '../theme';

/** The diameter of one bin's gradient, as a fraction of the rink's length. */
const DENSITY_DIAMETER = 0.19;

/** Keeps a game's first few shots from being drawn at full density. */
const MIN_PEAK_SHOT_COUNT = 3;

export type MappedShot = Pick<ShotMarker, 'x' | 'y' | 'side' | 'isGoal' | 'actionId'>;

/** ECharts' heatmap needs a canvas, so density is drawn as symbols with a radial gradient. */
export function buildShotMapOption(
  shots: MappedShot[],
  colors: Colors,
  width: number,
): EChartsCoreOption {
  const sideSeries = SIDES.flatMap((side) => {
    const color = side === 'us' ? colors.primary : colors.opponent;
    const sideShots = shots.filter((shot) => shot.side === side);
    const missedShots = sideShots.filter((shot) => shot.actionId === 'shot_missed');
    const savedShots = sideShots.filter((shot) => !shot.isGoal && shot.actionId !== 'shot_missed');
    return [
      buildDensitySeries(sideShots, color, width * DENSITY_DIAMETER),
      buildMarkerSeries(missedShots, 4, { color: colors.ice, borderColor: color, borderWidth: 1 }),
      buildMarkerSeries(savedShots, 5, { color }),
    ];
  });
  const goalSeries = buildMarkerSeries(
    shots.filter((shot) => shot.isGoal),
    9,
    { color: colors.gold, borderColor: colors.onGold, borderWidth: 1.5 },
  );
  return {
    grid: { left: 0, right: 0, top: 0, bottom: 0 },
    xAxis: { type: 'value', min: 0, max: 1, show: false },
    yAxis: { type: 'value', min: 0, max: 1, show: false, inverse: true },
    series: [...sideSeries, goalSeries],
  };
}

function buildMarkerSeries(
  locations: RinkLocation[],
  symbolSize: number,
  itemStyle: ScatterSeriesOption['itemStyle'],
): ScatterSeriesOption {
  return {
    type: 'scatter',
    silent: true,
    progressive: 0,
    symbolSize,
    itemStyle: { opacity: 1, ...itemStyle },
    data: locations.map(({ x, y }) => [x, y]),
  };
}

function buildDensitySeries(
  locations: RinkLocation[],
  color: string,
  symbolSize: number,
): ScatterSeriesOption {
  const bins = computeShotDensity(locations);
  const peakShotCount = Math.max(MIN_PEAK_SHOT_COUNT, ...bins.map((bin) => bin.shotCount));
  const colorStops = [
    { offset: 0, color: chartColor.modifyAlpha(color, 0.62) },
    { offset: 0.45, color: chartColor.modifyAlpha(color, 0.3) },
    { offset: 1, color: chartColor.modifyAlpha(color, 0) },
  ];
  return {
    type: 'scatter',
    silent: true,
    symbolSize,
    itemStyle: { color: { type: 'radial', x: 0.5, y: 0.5, r: 0.5, colorStops } },
    data: bins.map(({ x, y, shotCount }) => ({
      value: [x, y],
      itemStyle: { opacity: shotCount / peakShotCount },
    })),
  };
}
