import { getDefaultSeason } from '@hockey/core/records/season';
import type { Team } from '@hockey/core/records/team';
import { runWriteTransaction, type Database } from './database/database';
import { deleteRecord, saveRecord } from './records/saveRecord';
import { createSeason } from './seasons';

export const TEAM_CONTENT_TABLES = [
  'player',
  'season',
  'tournament',
  'game',
  'game_clock',
  'game_result',
  'lineup',
  'action_type',
  'event',
  'sent_report',
  'outbox',
  'box_score_cache',
  'undo_entry',
] as const;

export function listTeams(database: Database): Promise<Team[]> {
  return database.sql
    .selectFrom('team')
    .selectAll()
    .where('deleted', '=', false)
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

export async function findTeam(database: Database, teamId: string): Promise<Team | null> {
  const team = await database.sql
    .selectFrom('team')
    .selectAll()
    .where('teamId', '=', teamId)
    .where('deleted', '=', false)
    .executeTakeFirst();
  return team ?? null;
}

/** Creates a team with the current season and one tournament. */
export function createTeam(
  database: Database,
  { name, category, tournamentName }: { name: string; category: string; tournamentName: string },
): Promise<{ teamId: string; seasonId: string; tournamentId: string }> {
  return runWriteTransaction(database, async (transaction) => {
    const teamId = transaction.generateId();
    const createdAt = transaction.getNow();
    await saveRecord(transaction, 'team', {
      teamId,
      id: teamId,
      name,
      category,
      isSample: false,
      createdAt,
    });
    const season = { teamId, ...getDefaultSeason(createdAt) };
    return { teamId, ...(await createSeason(transaction, season, tournamentName)) };
  });
}

/** Erases the team's rows. Only its tombstone and the tombstone's outbox entry remain. */
export function deleteTeam(database: Database, teamId: string): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    for (const tableName of TEAM_CONTENT_TABLES) {
      await transaction.sql.deleteFrom(tableName).where('teamId', '=', teamId).execute();
    }
    await deleteRecord(transaction, 'team', { teamId, id: teamId });
  });
}
