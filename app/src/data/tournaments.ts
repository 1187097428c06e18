import type { Tournament } from '@hockey/core/records/tournament';
import type { Database } from './database/database';

/** Returns the tournaments of the team's existing seasons, oldest first. */
export function listTournaments(database: Database, teamId: string): Promise<Tournament[]> {
  return database.sql
    .selectFrom('tournament')
    .innerJoin('season', (join) =>
      join
        .onRef('season.teamId', '=', 'tournament.teamId')
        .onRef('season.id', '=', 'tournament.seasonId'),
    )
    .selectAll('tournament')
    .where('tournament.teamId', '=', teamId)
    .where('tournament.deleted', '=', false)
    .where('season.deleted', '=', false)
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
