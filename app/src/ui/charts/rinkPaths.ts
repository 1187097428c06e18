import { RINK } from '@hockey/core/game/rink';

const CENTRE_X = RINK.length / 2;
const CENTRE_Y = RINK.width / 2;
const SPOT_RADIUS = 0.35;

/** The goal line meets the boards in the rounded corner, this far from the side boards. */
const GOAL_LINE_INSET =
  RINK.cornerRadius -
  Math.sqrt(RINK.cornerRadius ** 2 - (RINK.cornerRadius - RINK.goalLineDistance) ** 2);

/** SVG path data in metres. Each SVG element is a native view, so markings of one style share a path. */
export const RINK_PATHS = {
  centreLine: formatCrossLine(CENTRE_X),
  centreCircle: formatCircle(CENTRE_X, CENTRE_Y, RINK.circleRadius),
  blueLines: formatBothEnds(RINK.blueLineDistance, (x) => formatCrossLine(x)),
  creases: formatBothEnds(RINK.goalLineDistance, formatCrease),
  thinRedLines: [
    formatBothEnds(RINK.goalLineDistance, (x) => formatCrossLine(x, GOAL_LINE_INSET)),
    formatBothEnds(RINK.goalLineDistance, formatNet),
    formatBothEnds(RINK.endZoneSpotDistance, (x) => formatCirclePair(x, RINK.circleRadius)),
  ].join(' '),
  spots: [RINK.endZoneSpotDistance, RINK.neutralSpotDistance]
    .map((distance) => formatBothEnds(distance, (x) => formatCirclePair(x, SPOT_RADIUS)))
    .join(' '),
};

/** `distance` is from the end boards. `direction` is the sign of x from that end toward the centre. */
function formatBothEnds(
  distance: number,
  formatShape: (x: number, direction: 1 | -1) => string,
): string {
  return `${formatShape(distance, 1)} ${formatShape(RINK.length - distance, -1)}`;
}

function formatCrossLine(x: number, inset: number = 0): string {
  return `M ${x} ${inset} V ${RINK.width - inset}`;
}

function formatCircle(x: number, y: number, radius: number): string {
  const halfCircle = `a ${radius} ${radius} 0 0 0`;
  return `M ${x - radius} ${y} ${halfCircle} ${2 * radius} 0 ${halfCircle} ${-2 * radius} 0 Z`;
}

function formatCirclePair(x: number, radius: number): string {
  return [CENTRE_Y - RINK.spotOffset, CENTRE_Y + RINK.spotOffset]
    .map((y) => formatCircle(x, y, radius))
    .join(' ');
}

function formatCrease(x: number, direction: 1 | -1): string {
  const radius = RINK.creaseRadius;
  const sweepFlag = direction === 1 ? 1 : 0;
  return `M ${x} ${CENTRE_Y - radius} a ${radius} ${radius} 0 0 ${sweepFlag} 0 ${2 * radius}`;
}

function formatNet(x: number, direction: 1 | -1): string {
  return `M ${x} ${CENTRE_Y - RINK.netWidth / 2} h ${-direction * RINK.netDepth} v ${RINK.netWidth} H ${x}`;
}
