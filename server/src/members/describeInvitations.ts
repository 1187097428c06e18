import type { Invitation } from '@hockey/core/sync/teams';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

export async function describeInvitations(
  database: Database,
  teamIds: string[],
): Promise<Invitation[]> {
  if (teamIds.length === 0) return [];
  return database
    .selectFrom('team_state')
    .innerJoin('account', 'account.id', 'team_state.ownerId')
    .leftJoin('team', 'team.teamId', 'team_state.teamId')
    .select(['team_state.teamId', 'team.name as teamName', 'username as ownerUsername'])
    .where('team_state.teamId', '=', sql<string>`any(${teamIds})`)
    .orderBy('team_state.teamId')
    .execute();
}
