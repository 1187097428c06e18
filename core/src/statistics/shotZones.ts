import { RINK } from '../game/rink';
import type { Side } from '../game/side';
import type { BoxScore } from './boxScore';
import { decodeShots } from './boxScoreEncoding';
import type { ScopeGames } from './scope';
import type { ShotMarker } from './shotMap';

export const SHOT_ZONES = ['slot', 'circles', 'point'] as const;
export type ShotZone = (typeof SHOT_ZONES)[number];

/** In metres from the long axis. */
const SLOT_HALF_WIDTH = 4;

/** By default goals against have a location and saves have none, which would give a save% of 0. */
const MIN_LOCATED_SHARE = 0.8;

export interface ScopeShots {
  /** Every located shot of an enabled action, oldest first. */
  markers: ShotMarker[];
  /** The shots on goal that enter rates by zone: those of games in which most have a location. */
  rated: Record<Side, ShotMarker[]>;
}

/** The slot runs from the goal line to the top of the circles. The point is everything above it. */
export function getShotZone({ x, y, side }: Pick<ShotMarker, 'x' | 'y' | 'side'>): ShotZone {
  const endBoardsDistance = (side === 'us' ? 1 - x : x) * RINK.length;
  const axisDistance = Math.abs(y - 0.5) * RINK.width;
  if (endBoardsDistance > RINK.endZoneSpotDistance + RINK.circleRadius) return 'point';
  return endBoardsDistance >= RINK.goalLineDistance && axisDistance <= SLOT_HALF_WIDTH
    ? 'slot'
    : 'circles';
}

export function listScopeShots({ games, actions }: ScopeGames): ScopeShots {
  const enabledIds = new Set(actions.filter((action) => action.enabled).map(({ id }) => id));
  const markers: ShotMarker[] = [];
  const rated: ScopeShots['rated'] = { us: [], opponent: [] };
  for (const { boxScore } of games) {
    const shots = decodeShots(boxScore);
    markers.push(...shots.filter((shot) => enabledIds.has(shot.actionId)));
    if (boxScore.hasShots) rated.us.push(...listRatedShots(shots, boxScore, 'us'));
    if (boxScore.hasSaves) rated.opponent.push(...listRatedShots(shots, boxScore, 'opponent'));
  }
  return { markers, rated };
}

function listRatedShots(gameShots: ShotMarker[], boxScore: BoxScore, side: Side): ShotMarker[] {
  const { goals, shotsOnGoal } = boxScore.sides[side];
  const shots = gameShots.filter((shot) => shot.side === side && shot.actionId !== 'shot_missed');
  const savedCount = countSavedShots(shots);
  const isMapped =
    savedCount >= (shotsOnGoal - goals) * MIN_LOCATED_SHARE &&
    shots.length - savedCount >= goals * MIN_LOCATED_SHARE;
  return isMapped ? shots : [];
}

export function countSavedShots(shotsOnGoal: ShotMarker[]): number {
  return shotsOnGoal.filter((shot) => !shot.isGoal).length;
}

export function filterByZone(shots: ShotMarker[], zone: ShotZone): ShotMarker[] {
  return shots.filter((shot) => getShotZone(shot) === zone);
}
