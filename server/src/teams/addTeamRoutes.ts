import { getCaller } from '../auth/sessions';
import { addRoute } from '../http/addRoute';
import type { ServerContext } from '../ServerContext';
import { listTeams } from './listTeams';
import { assertOwner, runTeamTransaction } from './teamAccess';
import { createTeam, eraseTeam } from './teamLifecycle';

export function addTeamRoutes(context: ServerContext): void {
  const { database } = context;

  addRoute(
    context,
    'listTeams',
    (_input, request) => listTeams(database, getCaller(request).sessionId),
    { isSessionCheckedByHandler: true },
  );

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
