import type { Role } from '@hockey/core/sync/teams';
import type { Database } from '../database/database';
import type { Account, LinkState, TeamLink } from '../database/schema';

export class ReadOnlyTeamError extends Error {}
export class NotTeamOwnerError extends Error {}

export async function findTeamLink(database: Database, teamId: string): Promise<TeamLink | null> {
  const link = await database.sql
    .selectFrom('team_link')
    .selectAll()
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  return link ?? null;
}

/** Returns the links of every account. A sample team's link is never used. */
export function listTeamLinks(database: Database): Promise<TeamLink[]> {
  const sampleTeamIds = database.sql
    .selectFrom('team')
    .select('teamId')
    .where('isSample', '=', true);
  return database.sql
    .selectFrom('team_link')
    .selectAll()
    .where('teamId', 'not in', sampleTeamIds)
    .execute();
}

export async function linkTeam(
  database: Database,
  account: Account,
  values: { teamId: string; role: Role; state: LinkState },
): Promise<TeamLink> {
  const link = {
    ...values,
    userId: account.id,
    username: account.username,
    epoch: null,
    cursor: 0,
  };
  await database.sql.replaceInto('team_link').values(link).execute();
  return link;
}

export async function updateTeamLink(
  database: Database,
  teamId: string,
  changes: Partial<TeamLink>,
): Promise<void> {
  await database.sql.updateTable('team_link').set(changes).where('teamId', '=', teamId).execute();
}

/** Makes the account's own teams local-only. */
export async function markOwnedTeamsPurged(database: Database, userId: string): Promise<void> {
  await database.sql
    .updateTable('team_link')
    .set({ state: 'purged' })
    .where('userId', '=', userId)
    .where('role', '=', 'owner')
    .where('state', 'in', ['pending', 'active'])
    .execute();
}

export async function hasTeamTombstone(database: Database, teamId: string): Promise<boolean> {
  const team = await database.sql
    .selectFrom('team')
    .select('deleted')
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  return team?.deleted ?? false;
}

export function isReadOnlyLink(link: TeamLink | null): boolean {
  return link?.state === 'revoked' || link?.state === 'deleted';
}

export async function isTeamReadOnly(database: Database, teamId: string): Promise<boolean> {
  return isReadOnlyLink(await findTeamLink(database, teamId));
}
