import { ApiError } from '@hockey/core/sync/ApiError';
import type { RouteOutput } from '@hockey/core/sync/routes';
import type { RemoteTeam } from '@hockey/core/sync/teams';
import { CompiledQuery } from 'kysely';
import type { Database } from '../database/schema';
import { describeInvitations } from '../members/describeInvitations';

/** Returns no row for an ended session, and one row of nulls for a user without a membership. */
const SELECT_MEMBERSHIPS = `
  select "teamId", "teamState", epoch, version, "isAccepted",
    case when "ownerId" = "userId" then 'owner' else 'member' end as role
  from session left join membership using ("userId") left join team_state using ("teamId")
  where session.id = $1
  order by "teamId"`;

/** Phones poll this, so its one query also checks the session. */
export async function listTeams(
  database: Database,
  sessionId: string,
): Promise<RouteOutput<'listTeams'>> {
  const { rows } = await database.executeQuery<RemoteTeam & { isAccepted: boolean | null }>(
    CompiledQuery.raw(SELECT_MEMBERSHIPS, [sessionId]),
  );
  if (rows.length === 0) throw new ApiError('unauthorized', 'The session has ended');
  const teams = rows.filter((row) => row.isAccepted).map(({ isAccepted, ...team }) => team);
  const invitedTeamIds = rows.filter((row) => row.isAccepted === false).map((row) => row.teamId);
  return { teams, invitations: await describeInvitations(database, invitedTeamIds) };
}
