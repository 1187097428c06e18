import type { Game, GameStatus } from '@hockey/core/records/game';
import type { ScopeFilter } from '@hockey/core/statistics/scope';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from './database/database';
import type { Schema } from './database/schema';
import { selectTournaments } from './tournaments';

/** A team's games, optionally limited to one season or one tournament. */
export interface GameScope extends ScopeFilter {
  teamId: string;
}

/** `getGameStatus` for the row `game` of a query. */
export const GAME_STATUS = sql<GameStatus>`case
  when exists (select 1 from game_result as result
    where result.teamId = game.teamId and result.id = game.id and not result.deleted)
    then 'finished'
  when exists (select 1 from game_clock as clock
    where clock.teamId = game.teamId and clock.gameId = game.id and not clock.deleted)
    then 'live'
  else 'draft' end`;

/** Leaves out deleted games, and the games of deleted tournaments and seasons. */
export function selectGames(
  database: Database,
  { teamId, seasonId, tournamentId }: GameScope,
): SelectQueryBuilder<Schema, 'game', object> {
  let tournamentIds = selectTournaments(database, teamId).select('tournament.id');
  if (seasonId) tournamentIds = tournamentIds.where('tournament.seasonId', '=', seasonId);
  if (tournamentId) tournamentIds = tournamentIds.where('tournament.id', '=', tournamentId);
  return database.sql
    .selectFrom('game')
    .where('game.teamId', '=', teamId)
    .where('game.tournamentId', 'in', tournamentIds)
    .where('game.deleted', '=', false);
}

export async function findLastCreatedGame(
  database: Database,
  teamId: string,
): Promise<Game | null> {
  // UUIDv7 ids sort by creation time.
  const game = await selectGames(database, { teamId })
    .selectAll()
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return game ?? null;
}

export async function countGames(database: Database, scope: GameScope): Promise<number> {
  const { gameCount } = await selectGames(database, scope)
    .select(({ fn }) => fn.countAll<number>().as('gameCount'))
    .executeTakeFirstOrThrow();
  return gameCount;
}
