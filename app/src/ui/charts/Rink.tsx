import { RINK } from '@hockey/core/game/rink';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';

const CENTRE_X = RINK.length / 2;
const CENTRE_Y = RINK.width / 2;
const BOARDS_WIDTH = 0.3;
const LINE_WIDTH = 0.16;
const ZONE_LINE_WIDTH = 0.45;
const SPOT_RADIUS = 0.35;

/** The goal line meets the boards in the rounded corner, this far from the side boards. */
const GOAL_LINE_INSET =
  RINK.cornerRadius -
  Math.sqrt(RINK.cornerRadius ** 2 - (RINK.cornerRadius - RINK.goalLineDistance) ** 2);

const OUTLINE = {
  x: BOARDS_WIDTH / 2,
  y: BOARDS_WIDTH / 2,
  width: RINK.length - BOARDS_WIDTH,
  height: RINK.width - BOARDS_WIDTH,
  rx: RINK.cornerRadius,
};

/** Fills its parent. `full` is 2:1. `half` is square, with its net at the top. */
export function Rink({ view }: { view: 'full' | 'half' }): ReactNode {
  const { colors } = useTheme();
  const isHalf = view === 'half';
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={isHalf ? `0 0 ${RINK.width} ${CENTRE_X}` : `0 0 ${RINK.length} ${RINK.width}`}
    >
      <G transform={isHalf ? `translate(${RINK.width} 0) rotate(90)` : undefined} fill="none">
        <Rect {...OUTLINE} fill={colors.ice} />
        <EndMarkings />
        <G transform={`translate(${RINK.length} 0) scale(-1 1)`}>
          <EndMarkings />
        </G>
        <Line
          x1={CENTRE_X}
          x2={CENTRE_X}
          y1={0}
          y2={RINK.width}
          stroke={colors.rinkRed}
          strokeWidth={ZONE_LINE_WIDTH}
        />
        <Circle
          cx={CENTRE_X}
          cy={CENTRE_Y}
          r={RINK.circleRadius}
          stroke={colors.rinkBlue}
          strokeWidth={LINE_WIDTH}
        />
        <Rect {...OUTLINE} stroke={colors.boards} strokeWidth={BOARDS_WIDTH} />
      </G>
    </Svg>
  );
}

function EndMarkings(): ReactNode {
  const { colors } = useTheme();
  const { goalLineDistance, blueLineDistance, creaseRadius, netDepth, netWidth } = RINK;
  const redLine = { stroke: colors.rinkRed, strokeWidth: LINE_WIDTH };
  return (
    <>
      <Line
        x1={blueLineDistance}
        x2={blueLineDistance}
        y1={0}
        y2={RINK.width}
        stroke={colors.rinkBlue}
        strokeWidth={ZONE_LINE_WIDTH}
      />
      <Path
        d={`M ${goalLineDistance} ${CENTRE_Y - creaseRadius} a ${creaseRadius} ${creaseRadius} 0 0 1 0 ${2 * creaseRadius}`}
        fill={colors.rinkBlue}
        fillOpacity={0.6}
        {...redLine}
      />
      <Line
        x1={goalLineDistance}
        x2={goalLineDistance}
        y1={GOAL_LINE_INSET}
        y2={RINK.width - GOAL_LINE_INSET}
        {...redLine}
      />
      <Rect
        x={goalLineDistance - netDepth}
        y={CENTRE_Y - netWidth / 2}
        width={netDepth}
        height={netWidth}
        {...redLine}
      />
      {[CENTRE_Y - RINK.spotOffset, CENTRE_Y + RINK.spotOffset].map((y) => (
        <G key={y}>
          <Circle cx={RINK.endZoneSpotDistance} cy={y} r={RINK.circleRadius} {...redLine} />
          <Circle cx={RINK.endZoneSpotDistance} cy={y} r={SPOT_RADIUS} fill={colors.rinkRed} />
          <Circle cx={RINK.neutralSpotDistance} cy={y} r={SPOT_RADIUS} fill={colors.rinkRed} />
        </G>
      ))}
    </>
  );
}
