import { convertToHalfRinkPoint, type RinkLocation } from '@hockey/core/game/rink';
import { SIDES, type Side } from '@hockey/core/game/side';
import {
  computeShotDensity,
  MAX_MARKER_COUNT,
  type ShotMarker,
} from '@hockey/core/statistics/shotMap';
import type { ScatterSeriesOption } from 'echarts/charts';
import { color as chartColor, type EChartsCoreOption } from 'echarts/core';
import type { Colors } from '../theme';

/** `densityDiameter` is the diameter of one bin's gradient, as a fraction of the map's width. */
const VIEW_STYLES = {
  full: { densityDiameter: 0.19, markerScale: 1 },
  half: { densityDiameter: 0.3, markerScale: 1.2 },
};

export type MappedShot = Pick<ShotMarker, 'x' | 'y' | 'side' | 'isGoal' | 'actionId'>;

interface MapLayout {
  colors: Colors;
  width: number;
  view: keyof typeof VIEW_STYLES;
}

/** ECharts' heatmap needs a canvas, so density is drawn as symbols with a radial gradient. */
export function buildShotMapOption(shots: MappedShot[], mapLayout: MapLayout): EChartsCoreOption {
  const { colors, view } = mapLayout;
  const markedShots = shots.slice(-MAX_MARKER_COUNT);

  function buildMarkerSeries(
    markers: MappedShot[],
    size: number,
    itemStyle: ScatterSeriesOption['itemStyle'],
  ): ScatterSeriesOption {
    return {
      type: 'scatter',
      silent: true,
      progressive: 0,
      symbolSize: size * VIEW_STYLES[view].markerScale,
      itemStyle: { opacity: 1, ...itemStyle },
      data: markers.map((shot) => getChartPoint(shot, shot.side, view)),
    };
  }

  const sideSeries = SIDES.flatMap((side) => {
    const color = getSideColor(side, colors);
    const nonGoalShots = markedShots.filter((shot) => shot.side === side && !shot.isGoal);
    const missedShots = nonGoalShots.filter((shot) => shot.actionId === 'shot_missed');
    const savedShots = nonGoalShots.filter((shot) => shot.actionId !== 'shot_missed');
    return [
      buildDensitySeries(shots, side, mapLayout),
      buildMarkerSeries(missedShots, 4, { color: colors.ice, borderColor: color, borderWidth: 1 }),
      buildMarkerSeries(savedShots, 5, { color }),
    ];
  });
  const goalSeries = buildMarkerSeries(
    markedShots.filter((shot) => shot.isGoal),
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

function getSideColor(side: Side, colors: Colors): string {
  return side === 'us' ? colors.primary : colors.opponent;
}

function getChartPoint(location: RinkLocation, side: Side, view: MapLayout['view']): number[] {
  if (view === 'full') return [location.x, location.y];
  const { left, top } = convertToHalfRinkPoint(location, side);
  return [left, top];
}

function buildDensitySeries(
  shots: MappedShot[],
  side: Side,
  { colors, width, view }: MapLayout,
): ScatterSeriesOption {
  const color = getSideColor(side, colors);
  const bins = computeShotDensity(shots.filter((shot) => shot.side === side));
  const colorStops = [
    { offset: 0, color: chartColor.modifyAlpha(color, 0.62) },
    { offset: 0.45, color: chartColor.modifyAlpha(color, 0.3) },
    { offset: 1, color: chartColor.modifyAlpha(color, 0) },
  ];
  return {
    type: 'scatter',
    silent: true,
    symbolSize: width * VIEW_STYLES[view].densityDiameter,
    itemStyle: { color: { type: 'radial', x: 0.5, y: 0.5, r: 0.5, colorStops } },
    data: bins.map((bin) => ({
      value: getChartPoint(bin, side, view),
      itemStyle: { opacity: bin.density },
    })),
  };
}
