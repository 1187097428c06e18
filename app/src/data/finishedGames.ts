import { getGameKey, type Game, type GameKey } from '@hockey/core/records/game';
import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { parseBoxScore, parsePlayerRow } from '@hockey/core/statistics/boxScoreEncoding';
import type { CareerGame } from '@hockey/core/statistics/playerSummary';
import type { GameWithBoxScore } from '@hockey/core/statistics/scope';
import { sql } from 'kysely';
import { loadBoxScore, selectGamesWithCache } from './boxScoreCache';
import type { Database } from './database/database';
import { GAME_STATUS, type GameScope } from './gameScopes';

// Statistics are read in two steps. A `list` function returns what is stored, and can share a
// transaction with other reads. A `load` function then adds the uncached games outside it.

export interface LoadOptions {
  /** Stops the loading before the next uncached game. */
  signal?: AbortSignal;
  /** Shared between reads, so that an unchanged box score is parsed once and keeps its identity. */
  boxScoresByJson?: Map<string, BoxScore>;
}

/** `boxScoreJson` is null for an uncached game. */
export type FinishedGameRow = Game & { boxScoreJson: string | null };

interface CareerRow extends GameKey {
  tournamentId: string;
  isCached: boolean;
  /** Null when the game is uncached or does not name the player. */
  playerRowJson: string | null;
}

/** Oldest first. */
export function listFinishedGameRows(
  database: Database,
  scope: GameScope,
): Promise<FinishedGameRow[]> {
  return selectGamesWithCache(database, scope)
    .selectAll('game')
    .select('boxScoreJson')
    .where(GAME_STATUS, '=', 'finished')
    .execute();
}

export async function loadFinishedGames(
  database: Database,
  rows: FinishedGameRow[],
  { signal, boxScoresByJson = new Map() }: LoadOptions = {},
): Promise<GameWithBoxScore[]> {
  const games: GameWithBoxScore[] = [];
  for (const { boxScoreJson, ...game } of rows) {
    const boxScore = boxScoreJson
      ? getOrParseBoxScore(boxScoresByJson, boxScoreJson)
      : await loadBoxScore(database, getGameKey(game), signal);
    if (boxScore) games.push({ game, boxScore });
  }
  return games;
}

/** Oldest first. SQLite extracts the player's row, so that JavaScript parses no other. */
export function listCareerRows(
  database: Database,
  teamId: string,
  playerId: string,
): Promise<CareerRow[]> {
  const playerRowJson = sql<string | null>`(
    select value from json_each(boxScoreJson, '$.players')
    where json_extract(value, '$.playerId') = ${playerId})`;
  return selectGamesWithCache(database, { teamId })
    .select([
      'game.teamId',
      'game.id as gameId',
      'tournamentId',
      sql<boolean>`cache.gameId is not null`.as('isCached'),
      playerRowJson.as('playerRowJson'),
    ])
    .where(GAME_STATUS, '=', 'finished')
    .execute();
}

export async function loadCareerGames(
  database: Database,
  rows: CareerRow[],
  playerId: string,
  { signal }: LoadOptions = {},
): Promise<CareerGame[]> {
  const games: CareerGame[] = [];
  for (const { teamId, gameId, tournamentId, isCached, playerRowJson } of rows) {
    if (playerRowJson) {
      games.push({ tournamentId, row: parsePlayerRow(playerRowJson) });
    } else if (!isCached) {
      const boxScore = await loadBoxScore(database, { teamId, gameId }, signal);
      const row = boxScore?.players.find((candidate) => candidate.playerId === playerId);
      if (row) games.push({ tournamentId, row });
    }
  }
  return games;
}

function getOrParseBoxScore(boxScoresByJson: Map<string, BoxScore>, json: string): BoxScore {
  const boxScore = boxScoresByJson.get(json) ?? parseBoxScore(json);
  boxScoresByJson.set(json, boxScore);
  return boxScore;
}
