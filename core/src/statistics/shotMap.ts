import { getScoringSide, getShootingSide } from '../game/builtInActions';
import { mergeLinkedShots } from '../game/linkedShots';
import { getEventLocation, RINK, type RinkLocation } from '../game/rink';
import type { Side } from '../game/side';
import type { GameEvent } from '../records/gameEvent';

/** Keeps a game's first few shots from being drawn at full density. */
const MIN_PEAK_SHOT_COUNT = 3;

const BIN_METRES = 3;
const BIN_ROW_COUNT = RINK.width / BIN_METRES + 1;

/** A map marks at most this many shots, the latest ones. One game has fewer. */
export const MAX_MARKER_COUNT = 200;

export interface ShotMarker extends RinkLocation {
  actionId: string;
  side: Side;
  isGoal: boolean;
  period: number;
  playerId: string | null;
}

/** The mean location of the shots in one square of the rink. */
export interface DensityBin extends RinkLocation {
  /** The shot count as a fraction of the largest bin's. */
  density: number;
}

/** Returns one marker for each shot that has a location. */
export function listShotMarkers(events: GameEvent[]): ShotMarker[] {
  return mergeLinkedShots(events).flatMap((event) => {
    const { actionTypeId: actionId, period, playerId } = event;
    const side = getShootingSide(actionId);
    const location = getEventLocation(event);
    if (!side || !location) return [];
    return {
      ...location,
      actionId,
      side,
      isGoal: getScoringSide(actionId) !== null,
      period,
      playerId,
    };
  });
}

export function computeShotDensity(locations: RinkLocation[]): DensityBin[] {
  const sumsByBin = new Map<number, RinkLocation & { shotCount: number }>();
  for (const { x, y } of locations) {
    const columnIndex = Math.floor((x * RINK.length) / BIN_METRES);
    const rowIndex = Math.floor((y * RINK.width) / BIN_METRES);
    const key = columnIndex * BIN_ROW_COUNT + rowIndex;
    const sum = sumsByBin.get(key) ?? { x: 0, y: 0, shotCount: 0 };
    sumsByBin.set(key, { x: sum.x + x, y: sum.y + y, shotCount: sum.shotCount + 1 });
  }
  const sums = [...sumsByBin.values()];
  const peakShotCount = Math.max(MIN_PEAK_SHOT_COUNT, ...sums.map((sum) => sum.shotCount));
  return sums.map(({ x, y, shotCount }) => ({
    x: x / shotCount,
    y: y / shotCount,
    density: shotCount / peakShotCount,
  }));
}
