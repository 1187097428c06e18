import type { Tournament } from '@hockey/core/records/tournament';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from './database/database';
import type { Schema } from './database/schema';

/** Leaves out deleted tournaments, and the tournaments of deleted seasons. */
export function selectTournaments(
  database: Database,
  teamId: string,
): SelectQueryBuilder<Schema, 'tournament' | 'season', object> {
  return database.sql
    .selectFrom('tournament')
    .innerJoin('season', (join) =>
      join
        .onRef('season.teamId', '=', 'tournament.teamId')
        .onRef('season.id', '=', 'tournament.seasonId'),
    )
    .where('tournament.teamId', '=', teamId)
    .where('tournament.deleted', '=', false)
    .where('season.deleted', '=', false);
}

/** Oldest first. */
export function listTournaments(database: Database, teamId: string): Promise<Tournament[]> {
  return selectTournaments(database, teamId)
    .selectAll('tournament')
    .orderBy('tournament.id')
    .execute();
}

export async function findTournament(
  database: Database,
  teamId: string,
  tournamentId: string,
): Promise<Tournament | null> {
  const tournaments = await listTournaments(database, teamId);
  return tournaments.find((tournament) => tournament.id === tournamentId) ?? null;
}
