import { resolveTeamActions, type TeamAction } from '@hockey/core/game/teamActions';
import type { Database } from './database/database';
import { saveRecords } from './records/saveRecord';

export async function listTeamActions(database: Database, teamId: string): Promise<TeamAction[]> {
  return resolveTeamActions(
    await database.sql
      .selectFrom('action_type')
      .selectAll()
      .where('teamId', '=', teamId)
      .where('deleted', '=', false)
      .execute(),
  );
}

export function saveTeamActions(
  database: Database,
  teamId: string,
  actions: TeamAction[],
): Promise<void> {
  return saveRecords(
    database,
    'action_type',
    actions.map((action) => ({ ...action, teamId })),
  );
}
