import type { Team } from '@hockey/core/records/team';
import { runWriteTransaction, type Database } from '../database/database';
import type { TeamLink } from '../database/schema';
import { findTeam, listTeams, TEAM_CONTENT_TABLES } from '../teams';
import { findAccount } from './account';
import { clearOutbox, countRejectedRecords, queueAllRecords } from './outbox';
import { findTeamLink, linkTeam } from './teamLinks';

export interface TeamSharing {
  team: Team;
  /** Null for a team that was never uploaded. */
  link: TeamLink | null;
  /** True when the team has no copy on the server and waits for none. */
  isLocalOnly: boolean;
  rejectedCount: number;
  /** The jersey numbers of more than one active player. */
  duplicateNumbers: number[];
}

export async function findTeamSharing(
  database: Database,
  teamId: string,
): Promise<TeamSharing | null> {
  const team = await findTeam(database, teamId);
  return team && getTeamSharing(database, team);
}

async function getTeamSharing(database: Database, team: Team): Promise<TeamSharing> {
  const link = team.isSample ? null : await findTeamLink(database, team.id);
  return {
    team,
    link,
    isLocalOnly: !link || link.state === 'purged',
    rejectedCount: link?.state === 'active' ? await countRejectedRecords(database, team.id) : 0,
    duplicateNumbers: await listDuplicateNumbers(database, team.id),
  };
}

export async function listTeamSharing(database: Database): Promise<TeamSharing[]> {
  const sharings: TeamSharing[] = [];
  for (const team of await listTeams(database)) {
    sharings.push(await getTeamSharing(database, team));
  }
  return sharings;
}

/** Returns the teams that were made without an account. */
export async function listUnlinkedTeams(database: Database): Promise<Team[]> {
  const sharings = await listTeamSharing(database);
  return sharings.filter(({ team, link }) => !link && !team.isSample).map(({ team }) => team);
}

/** Binds a local-only team to the signed-in account and queues its records. */
export function requestTeamUpload(database: Database, teamId: string): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const account = await findAccount(transaction);
    const sharing = await findTeamSharing(transaction, teamId);
    if (!account || !sharing?.isLocalOnly || sharing.team.isSample) return;
    await linkTeam(transaction, account, { teamId, role: 'owner', state: 'pending' });
    await queueAllRecords(transaction, teamId);
  });
}

/** Moves a team's rows to a new id that no account or server knows, and returns that id. */
export function keepTeamAsOwnCopy(database: Database, oldTeamId: string): Promise<string> {
  return runWriteTransaction(database, async (transaction) => {
    const { sql } = transaction;
    const teamId = transaction.generateId();
    // An entry whose `recordId` is `oldTeamId` would have no row. An upload queues every record.
    await clearOutbox(transaction, oldTeamId);
    await sql.deleteFrom('team_link').where('teamId', '=', oldTeamId).execute();
    await sql
      .updateTable('team')
      .set({ teamId, id: teamId })
      .where('teamId', '=', oldTeamId)
      .execute();
    for (const tableName of TEAM_CONTENT_TABLES) {
      await sql.updateTable(tableName).set({ teamId }).where('teamId', '=', oldTeamId).execute();
    }
    await sql
      .updateTable('sent_report')
      .set({ scopeId: teamId })
      .where('teamId', '=', teamId)
      .where('scopeId', '=', oldTeamId)
      .execute();
    return teamId;
  });
}

/** Keeps every team of the signed-in account as a copy that needs no account. */
export function keepAccountTeamsAsOwnCopies(database: Database): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    for (const { team, link } of await listTeamSharing(transaction)) {
      if (link) await keepTeamAsOwnCopy(transaction, team.id);
    }
  });
}

async function listDuplicateNumbers(database: Database, teamId: string): Promise<number[]> {
  const rows = await database.sql
    .selectFrom('player')
    .select('number')
    .where('teamId', '=', teamId)
    .where('deleted', '=', false)
    .where('active', '=', true)
    .groupBy('number')
    .having(({ fn }) => fn.countAll(), '>', 1)
    .orderBy('number')
    .execute();
  return rows.flatMap((row) => row.number ?? []);
}
