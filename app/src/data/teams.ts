import { getDefaultSeason } from '@hockey/core/records/season';
import type { Team } from '@hockey/core/records/team';
import { sql, type SelectQueryBuilder } from 'kysely';
import { runWriteTransaction, type Database } from './database/database';
import type { Schema } from './database/schema';
import { deleteRecord, saveRecord } from './records/saveRecord';
import { createSeason } from './seasons';
import { findAccount } from './sync/account';
import { findTeamLink, isReadOnlyLink, linkTeam, NotTeamOwnerError } from './sync/teamLinks';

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
  return selectVisibleTeams(database).orderBy('createdAt').orderBy('id').execute();
}

export async function findTeam(database: Database, teamId: string): Promise<Team | null> {
  const team = await selectVisibleTeams(database).where('teamId', '=', teamId).executeTakeFirst();
  return team ?? null;
}

/**
 * A team that is linked to an account is visible only to that account. After Delete remote data it
 * is local-only, and so also visible while nobody is signed in.
 */
function selectVisibleTeams(database: Database): SelectQueryBuilder<Schema, 'team', Team> {
  const hiddenTeamIds = sql<string>`(
    select teamId from team_link left join account
    where case when account.id is null then state <> 'purged' else userId <> account.id end)`;
  return database.sql
    .selectFrom('team')
    .selectAll()
    .where('deleted', '=', false)
    .where((where) => where('isSample', '=', true).or('teamId', 'not in', hiddenTeamIds));
}

/** Creates a team with the current season and one tournament. It syncs when a user is signed in. */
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
    const account = await findAccount(transaction);
    if (account) await linkTeam(transaction, account, { teamId, role: 'owner', state: 'pending' });
    const season = { teamId, ...getDefaultSeason(createdAt) };
    return { teamId, ...(await createSeason(transaction, season, tournamentName)) };
  });
}

/**
 * Erases the team's rows. Only its tombstone and the tombstone's outbox entry remain. A team that no
 * longer syncs is removed from this phone alone.
 */
export function deleteTeam(database: Database, teamId: string): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const link = await findTeamLink(transaction, teamId);
    if (isReadOnlyLink(link) || link?.state === 'purged')
      return removeTeamCopy(transaction, teamId);
    if (link?.role === 'member')
      throw new NotTeamOwnerError(`A member cannot delete team ${teamId}`);
    for (const tableName of TEAM_CONTENT_TABLES) {
      await transaction.sql.deleteFrom(tableName).where('teamId', '=', teamId).execute();
    }
    await deleteRecord(transaction, 'team', { teamId, id: teamId });
  });
}

/** Erases the team from this phone without a tombstone, so the server is not affected. */
export function removeTeamCopy(database: Database, teamId: string): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    for (const tableName of [...TEAM_CONTENT_TABLES, 'team', 'team_link'] as const) {
      await transaction.sql.deleteFrom(tableName).where('teamId', '=', teamId).execute();
    }
  });
}
