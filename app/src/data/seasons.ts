import { sortSeasons, type Season } from '@hockey/core/records/season';
import { runWriteTransaction, type Database } from './database/database';
import { saveRecord } from './records/saveRecord';

/** Latest first. */
export async function listSeasons(database: Database, teamId: string): Promise<Season[]> {
  return sortSeasons(
    await database.sql
      .selectFrom('season')
      .selectAll()
      .where('teamId', '=', teamId)
      .where('deleted', '=', false)
      .execute(),
  );
}

export async function findSeason(
  database: Database,
  teamId: string,
  seasonId: string,
): Promise<Season | null> {
  return (await listSeasons(database, teamId)).find((season) => season.id === seasonId) ?? null;
}

/** Creates a season with one tournament, so that it can hold a game at once. */
export function createSeason(
  database: Database,
  season: Pick<Season, 'teamId' | 'name' | 'startDate' | 'endDate'>,
  tournamentName: string,
): Promise<{ seasonId: string; tournamentId: string }> {
  return runWriteTransaction(database, async (transaction) => {
    const seasonId = transaction.generateId();
    const tournamentId = transaction.generateId();
    await saveRecord(transaction, 'season', { ...season, id: seasonId });
    await saveRecord(transaction, 'tournament', {
      teamId: season.teamId,
      id: tournamentId,
      seasonId,
      name: tournamentName,
      type: '',
    });
    return { seasonId, tournamentId };
  });
}
