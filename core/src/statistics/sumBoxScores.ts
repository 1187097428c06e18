import { computeWinLossRecord, type Score, type WinLossRecord } from '../game/score';
import { SIDES, type Side } from '../game/side';
import { EMPTY_SIDE_TOTALS, type BoxScore, type PlayerRow, type SideTotals } from './boxScore';
import { getOrCreatePlayerRow, type PlayerRowsById } from './getOrCreatePlayerRow';
import { sumValues } from './sumValues';

export interface SummedBoxScores extends Score {
  gameCount: number;
  record: WinLossRecord;
  sides: Record<Side, SideTotals>;
  /** Players with at least one game played, with the number and position of their latest game. */
  players: PlayerRow[];
}

/** Sums the finished games of `boxScores`, which is ordered from oldest to latest. */
export function sumBoxScores(boxScores: BoxScore[]): SummedBoxScores {
  const finishedGames = boxScores.filter((boxScore) => boxScore.status === 'finished');
  const rows: PlayerRowsById = new Map();
  for (const boxScore of finishedGames) {
    for (const gameRow of boxScore.players) addPlayerRow(rows, gameRow);
  }
  return {
    gameCount: finishedGames.length,
    record: computeWinLossRecord(finishedGames),
    scoreFor: sumValues(finishedGames, (game) => game.scoreFor),
    scoreAgainst: sumValues(finishedGames, (game) => game.scoreAgainst),
    sides: sumSides(finishedGames),
    players: [...rows.values()].filter((row) => row.totals.gamesPlayed > 0),
  };
}

export function sumSides(boxScores: BoxScore[]): Record<Side, SideTotals> {
  const sides = { us: { ...EMPTY_SIDE_TOTALS }, opponent: { ...EMPTY_SIDE_TOTALS } };
  for (const boxScore of boxScores) {
    for (const side of SIDES) addCounts(sides[side], boxScore.sides[side]);
  }
  return sides;
}

/** Sums one player's `gameRows`, which are ordered from oldest to latest. */
export function sumPlayerRows(playerId: string, gameRows: PlayerRow[]): PlayerRow {
  const rows: PlayerRowsById = new Map();
  for (const gameRow of gameRows) addPlayerRow(rows, gameRow);
  return getOrCreatePlayerRow(rows, playerId);
}

function addPlayerRow(rows: PlayerRowsById, gameRow: PlayerRow): void {
  const row = getOrCreatePlayerRow(rows, gameRow.playerId);
  if (gameRow.position) {
    row.position = gameRow.position;
    row.number = gameRow.number;
  }
  addCounts(row.totals, gameRow.totals);
  addCounts(row.actionCounts, gameRow.actionCounts);
}

function addCounts(sums: Record<string, number>, counts: Record<string, number>): void {
  for (const key in counts) sums[key] = (sums[key] ?? 0) + (counts[key] ?? 0);
}
