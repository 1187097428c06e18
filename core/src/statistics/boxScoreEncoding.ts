import { EMPTY_PLAYER_TOTALS, type BoxScore, type PlayerRow } from './boxScore';
import type { ShotMarker } from './shotMap';

const SHOT_TYPES = [
  { actionId: 'goal', side: 'us', isGoal: true },
  { actionId: 'shot_on_goal', side: 'us', isGoal: false },
  { actionId: 'shot_missed', side: 'us', isGoal: false },
  { actionId: 'goal_against', side: 'opponent', isGoal: true },
  { actionId: 'save', side: 'opponent', isGoal: false },
] as const;

/** Entry stores locations with three decimals. */
const COORDINATE_SCALE = 1000;

/** `playerIndex` is an index into the box score's `players`, or -1. */
type ShotTuple = [typeIndex: number, playerIndex: number, period: number, x: number, y: number];

/** Returns one string, so that reading a box score for a table does not parse its shots. */
export function encodeShots(shots: ShotMarker[], players: PlayerRow[]): string {
  return JSON.stringify(
    shots.map((shot): ShotTuple => [
      SHOT_TYPES.findIndex(({ actionId }) => actionId === shot.actionId),
      players.findIndex(({ playerId }) => playerId === shot.playerId),
      shot.period,
      Math.round(shot.x * COORDINATE_SCALE),
      Math.round(shot.y * COORDINATE_SCALE),
    ]),
  );
}

export function decodeShots({ encodedShots, players }: BoxScore): ShotMarker[] {
  return (JSON.parse(encodedShots) as ShotTuple[]).map(([typeIndex, playerIndex, period, x, y]) => {
    const type = SHOT_TYPES[typeIndex];
    if (!type) throw new RangeError(`typeIndex ${typeIndex} is not an index of SHOT_TYPES`);
    return {
      actionId: type.actionId,
      side: type.side,
      isGoal: type.isGoal,
      playerId: players[playerIndex]?.playerId ?? null,
      period,
      x: x / COORDINATE_SCALE,
      y: y / COORDINATE_SCALE,
    };
  });
}

/** Omits the players' totals that are 0, which most are. */
export function serializeBoxScore(boxScore: BoxScore): string {
  const players = boxScore.players.map((row) => ({
    ...row,
    totals: Object.fromEntries(Object.entries(row.totals).filter(([, value]) => value !== 0)),
  }));
  return JSON.stringify({ ...boxScore, players });
}

export function parseBoxScore(json: string): BoxScore {
  const boxScore = JSON.parse(json) as BoxScore;
  boxScore.players.forEach(restoreZeroTotals);
  return boxScore;
}

/** Parses one element of a serialized box score's `players`. */
export function parsePlayerRow(json: string): PlayerRow {
  const row = JSON.parse(json) as PlayerRow;
  restoreZeroTotals(row);
  return row;
}

function restoreZeroTotals(row: PlayerRow): void {
  row.totals = { ...EMPTY_PLAYER_TOTALS, ...row.totals };
}
