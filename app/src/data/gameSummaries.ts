import type { Game } from '@hockey/core/records/game';
import type { BoxScore } from '@hockey/core/statistics/boxScore';
import { parseBoxScore, parsePlayerRow } from '@hockey/core/statistics/boxScoreEncoding';
import type { CareerGame } from '@hockey/core/statistics/playerSummary';
import type { GameWithBoxScore } from '@hockey/core/statistics/scope';
import { sql, type SelectQueryBuilder } from 'kysely';
import { fillBoxScoreCache } from './boxScoreCache';
import { runTransaction, type Database } from './database/database';
import type { Schema } from './database/schema';
import { selectGames, type GameScope } from './gameScopes';

export type GameSummary = Game & Pick<BoxScore, 'status' | 'ending' | 'scoreFor' | 'scoreAgainst'>;

/** Returns the games with their scores, oldest first. */
export function listGameSummaries(database: Database, scope: GameScope): Promise<GameSummary[]> {
  return readCachedGames(database, scope, (games) =>
    games.selectAll('game').select(['status', 'ending', 'scoreFor', 'scoreAgainst']).execute(),
  );
}

/** Returns the finished games with their box scores, oldest first. Reads one row per game. */
export async function listFinishedGames(
  database: Database,
  scope: GameScope,
): Promise<GameWithBoxScore[]> {
  const rows = await readCachedGames(database, scope, (games) =>
    games.selectAll('game').select('boxScoreJson').where('status', '=', 'finished').execute(),
  );
  return rows.map(({ boxScoreJson, ...game }) => ({ game, boxScore: parseBoxScore(boxScoreJson) }));
}

/** Oldest first. SQLite extracts the player's row, so that JavaScript parses no other. */
export async function listCareerGames(
  database: Database,
  teamId: string,
  playerId: string,
): Promise<CareerGame[]> {
  const playerRowJson = sql<string | null>`(
    select value from json_each(boxScoreJson, '$.players')
    where json_extract(value, '$.playerId') = ${playerId})`;
  const rows = await readCachedGames(database, { teamId }, (games) =>
    games
      .select(['tournamentId', playerRowJson.as('rowJson')])
      .where('status', '=', 'finished')
      .execute(),
  );
  return rows.flatMap(({ tournamentId, rowJson }) =>
    rowJson ? { tournamentId, row: parsePlayerRow(rowJson) } : [],
  );
}

/** Passes `read` the games of `scope`, oldest first, joined with their current cache entries. */
function readCachedGames<Row>(
  database: Database,
  scope: GameScope,
  read: (games: SelectQueryBuilder<Schema, 'game' | 'box_score_cache', object>) => Promise<Row[]>,
): Promise<Row[]> {
  return runTransaction(database, async (transaction) => {
    await fillBoxScoreCache(transaction, scope);
    return read(
      selectGames(transaction, scope)
        .innerJoin('box_score_cache', (join) =>
          join
            .onRef('box_score_cache.teamId', '=', 'game.teamId')
            .onRef('box_score_cache.gameId', '=', 'game.id'),
        )
        .orderBy('game.startsAt')
        .orderBy('game.id'),
    );
  });
}
