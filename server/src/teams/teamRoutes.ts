import type { RemoteTeam } from '@hockey/core/sync/teams';
import { getCaller } from '../auth/sessions';
import { addRoute } from '../http/addRoute';
import { describeInvitations } from '../members/describeInvitations';
import type { ServerContext } from '../ServerContext';
import { assertOwner, runTeamTransaction } from './teamAccess';
import { createTeam, eraseTeam } from './teamLifecycle';

export function addTeamRoutes(context: ServerContext): void {
  const { database } = context;

  addRoute(context, 'listTeams', async (_input, request) => {
    const { userId } = getCaller(request);
    const rows = await database
      .selectFrom('membership')
      .innerJoin('team_state', 'team_state.teamId', 'membership.teamId')
      .select(['team_state.teamId', 'teamState', 'epoch', 'version', 'ownerId', 'isAccepted'])
      .where('userId', '=', userId)
      .orderBy('team_state.teamId')
      .execute();
    const teams = rows
      .filter((row) => row.isAccepted)
      .map(({ ownerId, isAccepted, ...team }): RemoteTeam => ({
        ...team,
        role: ownerId === userId ? 'owner' : 'member',
      }));
    const invitedTeamIds = rows.filter((row) => !row.isAccepted).map((row) => row.teamId);
    return { teams, invitations: await describeInvitations(database, invitedTeamIds) };
  });

  addRoute(context, 'createTeam', async ({ teamId, shouldReactivate }, request) => ({
    epoch: await createTeam(database, { ...getCaller(request), teamId }, { shouldReactivate }),
  }));

  addRoute(context, 'deleteTeam', ({ teamId }, request) =>
    runTeamTransaction(database, { ...getCaller(request), teamId }, async (transaction, access) => {
      assertOwner(access);
      await eraseTeam(transaction, teamId, 'deleted');
      return {};
    }),
  );
}
