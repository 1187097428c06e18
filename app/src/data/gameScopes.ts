import { deriveGameStatus } from '@hockey/core/game/gameLog';
import type { Game, GameStatus } from '@hockey/core/records/game';
import type { ScopeFilter } from '@hockey/core/statistics/scope';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from './database/database';
import type { Schema } from './database/schema';
import { selectTournaments } from './tournaments';

/** A team's games, optionally limited to one season or one tournament. */
export interface GameScope extends ScopeFilter {
  teamId: string;
}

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

/** Returns the ids of the games that have one of `statuses`. It needs no box score. */
export async function listGameIds(
  database: Database,
  teamId: string,
  statuses: GameStatus[],
): Promise<string[]> {
  const rows = await selectGames(database, { teamId })
    .select(({ exists, selectFrom }) => [
      'id',
      exists(
        selectFrom('game_result as result')
          .select('result.id')
          .where('result.teamId', '=', teamId)
          .whereRef('result.id', '=', 'game.id')
          .where('result.deleted', '=', false),
      )
        .$castTo<boolean>()
        .as('hasResult'),
      exists(
        selectFrom('game_clock as clock')
          .select('clock.id')
          .where('clock.teamId', '=', teamId)
          .whereRef('clock.gameId', '=', 'game.id')
          .where('clock.deleted', '=', false),
      )
        .$castTo<boolean>()
        .as('hasClock'),
    ])
    .execute();
  return rows.filter((row) => statuses.includes(deriveGameStatus(row))).map((row) => row.id);
}
