import { RINK } from '@hockey/core/game/rink';
import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { RINK_PATHS } from './rinkPaths';

const BOARDS_WIDTH = 0.3;
const LINE_WIDTH = 0.16;
const ZONE_LINE_WIDTH = 0.45;

const OUTLINE = {
  x: BOARDS_WIDTH / 2,
  y: BOARDS_WIDTH / 2,
  width: RINK.length - BOARDS_WIDTH,
  height: RINK.width - BOARDS_WIDTH,
  rx: RINK.cornerRadius,
};

/** Fills its parent. `full` is 2:1. `half` is square, with its net at the top. */
export const Rink = memo(function Rink({ view }: { view: 'full' | 'half' }): ReactNode {
  const { ice, boards, rinkRed, rinkBlue } = useTheme().colors;
  const isHalf = view === 'half';
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={isHalf ? `0 0 ${RINK.width} ${RINK.length / 2}` : `0 0 ${RINK.length} ${RINK.width}`}
    >
      <G transform={isHalf ? `translate(${RINK.width} 0) rotate(90)` : undefined} fill="none">
        <Rect {...OUTLINE} fill={ice} />
        <Path d={RINK_PATHS.blueLines} stroke={rinkBlue} strokeWidth={ZONE_LINE_WIDTH} />
        <Path
          d={RINK_PATHS.creases}
          fill={rinkBlue}
          fillOpacity={0.6}
          stroke={rinkRed}
          strokeWidth={LINE_WIDTH}
        />
        <Path d={RINK_PATHS.thinRedLines} stroke={rinkRed} strokeWidth={LINE_WIDTH} />
        <Path d={RINK_PATHS.spots} fill={rinkRed} />
        <Path d={RINK_PATHS.centreLine} stroke={rinkRed} strokeWidth={ZONE_LINE_WIDTH} />
        <Path d={RINK_PATHS.centreCircle} stroke={rinkBlue} strokeWidth={LINE_WIDTH} />
        <Rect {...OUTLINE} stroke={boards} strokeWidth={BOARDS_WIDTH} />
      </G>
    </Svg>
  );
});
