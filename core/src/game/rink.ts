import type { Side } from './side';

/** IIHF dimensions in metres. Lines and end-zone spots are measured from the end boards. */
export const RINK = {
  length: 60,
  width: 30,
  cornerRadius: 8.5,
  goalLineDistance: 4,
  blueLineDistance: 22.5,
  endZoneSpotDistance: 10,
  neutralSpotDistance: 24,
  /** From the long axis. */
  spotOffset: 7,
  circleRadius: 4.5,
  creaseRadius: 1.83,
  netWidth: 1.83,
  netDepth: 1.12,
} as const;

/** 0 to 1 over the whole rink. We attack toward x = 1, and y = 0 is then on our left. */
export interface RinkLocation {
  x: number;
  y: number;
}

/** 0 to 1 over the half rink that is being shot at, drawn with its net at the top. */
export interface HalfRinkPoint {
  left: number;
  top: number;
}

export function getEventLocation({
  x,
  y,
}: {
  x: number | null;
  y: number | null;
}): RinkLocation | null {
  return x === null || y === null ? null : { x, y };
}

export function convertToRinkLocation(point: HalfRinkPoint, shootingSide: Side): RinkLocation {
  const left = Math.min(Math.max(point.left, 0), 1);
  // The upper bound keeps a tap on the centre line inside the half that is shown.
  const top = Math.min(Math.max(point.top, 0), 0.998);
  const { x, y } =
    shootingSide === 'us' ? { x: 1 - top / 2, y: left } : { x: top / 2, y: 1 - left };
  return { x: Number(x.toFixed(3)), y: Number(y.toFixed(3)) };
}

export function convertToHalfRinkPoint({ x, y }: RinkLocation, shootingSide: Side): HalfRinkPoint {
  return shootingSide === 'us' ? { left: y, top: (1 - x) * 2 } : { left: 1 - y, top: x * 2 };
}
