import { RINK, type RinkLocation } from '../../game/rink';
import { SIDES, type Side } from '../../game/side';
import { computeShotDensity, MAX_MARKER_COUNT, type ShotMarker } from '../../statistics/shotMap';
import { escapeHtml, REPORT_COLORS } from './markup';

export const SIDE_COLORS = { us: REPORT_COLORS.primary, opponent: REPORT_COLORS.opponent };

const MAX_DENSITY_OPACITY = 0.4;
const DENSITY_RADIUS = 5;

/** Draws the whole rink in metres, with our shots on the right. */
export function renderShotMapSvg(shots: ShotMarker[], label: string): string {
  const { length, width, cornerRadius, circleRadius } = RINK;
  const { ice, boards, rinkRed, rinkBlue } = REPORT_COLORS;
  const outline = `width="${length}" height="${width}" rx="${cornerRadius}"`;
  const markedShots = shots.slice(-MAX_MARKER_COUNT);
  return [
    `<svg role="img" aria-label="${escapeHtml(label)}" viewBox="-.5 -.5 ${length + 1} ${width + 1}" width="100%" fill="none" stroke-width=".16">`,
    `<clipPath id="rink"><rect ${outline}/></clipPath>`,
    `<rect ${outline} fill="${ice}"/>`,
    '<g clip-path="url(#rink)">',
    renderEndMarkings(),
    `<g transform="translate(${length} 0) scale(-1 1)">${renderEndMarkings()}</g>`,
    `<path d="M${length / 2} 0v${width}" stroke="${rinkRed}" stroke-width=".45"/>`,
    `<circle cx="${length / 2}" cy="${width / 2}" r="${circleRadius}" stroke="${rinkBlue}"/>`,
    ...SIDES.map((side) => renderDensity(shots, side)),
    '</g>',
    `<rect ${outline} stroke="${boards}" stroke-width=".3"/>`,
    ...markedShots.filter((shot) => !shot.isGoal).map(renderMarker),
    ...markedShots.filter((shot) => shot.isGoal).map(renderMarker),
    '</svg>',
  ].join('');
}

function renderEndMarkings(): string {
  const { width, goalLineDistance, creaseRadius, netDepth, netWidth, spotOffset } = RINK;
  const { rinkRed, rinkBlue } = REPORT_COLORS;
  const centreY = width / 2;
  return [
    `<g stroke="${rinkRed}">`,
    `<path d="M${RINK.blueLineDistance} 0v${width}" stroke="${rinkBlue}" stroke-width=".45"/>`,
    `<path d="M${goalLineDistance} ${centreY - creaseRadius}a${creaseRadius} ${creaseRadius} 0 0 1 0 ${2 * creaseRadius}" fill="${rinkBlue}" fill-opacity=".6"/>`,
    `<path d="M${goalLineDistance} 0v${width}"/>`,
    `<rect x="${goalLineDistance - netDepth}" y="${centreY - netWidth / 2}" width="${netDepth}" height="${netWidth}"/>`,
    ...[centreY - spotOffset, centreY + spotOffset].flatMap((y) => [
      `<circle cx="${RINK.endZoneSpotDistance}" cy="${y}" r="${RINK.circleRadius}"/>`,
      ...[RINK.endZoneSpotDistance, RINK.neutralSpotDistance].map(
        (x) => `<circle cx="${x}" cy="${y}" r=".25" fill="${rinkRed}"/>`,
      ),
    ]),
    '</g>',
  ].join('');
}

function renderDensity(shots: ShotMarker[], side: Side): string {
  const bins = computeShotDensity(shots.filter((shot) => shot.side === side));
  const color = SIDE_COLORS[side];
  const circles = bins.map((bin) => {
    const opacity = (MAX_DENSITY_OPACITY * bin.density).toFixed(2);
    return renderCircle(bin, DENSITY_RADIUS, `fill="url(#${side})" opacity="${opacity}"`);
  });
  return `<radialGradient id="${side}"><stop stop-color="${color}"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>${circles.join('')}`;
}

function renderMarker(shot: ShotMarker): string {
  const color = SIDE_COLORS[shot.side];
  if (shot.isGoal)
    return renderCircle(shot, 0.55, `fill="${REPORT_COLORS.gold}" stroke="${REPORT_COLORS.text}"`);
  if (shot.actionId === 'shot_missed')
    return renderCircle(shot, 0.28, `fill="${REPORT_COLORS.ice}" stroke="${color}"`);
  return renderCircle(shot, 0.33, `fill="${color}"`);
}

function renderCircle({ x, y }: RinkLocation, radius: number, attributes: string): string {
  return `<circle cx="${(x * RINK.length).toFixed(1)}" cy="${(y * RINK.width).toFixed(1)}" r="${radius}" ${attributes}/>`;
}
