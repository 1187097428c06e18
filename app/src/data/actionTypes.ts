import {
  canAddCustomAction,
  MAX_CUSTOM_ACTIONS,
  reorderActions,
  resolveTeamActions,
  type TeamAction,
} from '@hockey/core/game/teamActions';
import type { RecordKey } from '@hockey/core/records/fields';
import { runWriteTransaction, type Database } from './database/database';
import { selectGames } from './gameScopes';
import { deleteRecord, saveRecord, saveRecords } from './records/saveRecord';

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

export function updateTeamAction(
  database: Database,
  { teamId, id }: RecordKey,
  changes: Partial<TeamAction>,
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const action = (await listTeamActions(transaction, teamId)).find((item) => item.id === id);
    if (!action) throw new Error(`No action with id ${id}`);
    await saveTeamActions(transaction, teamId, [{ ...action, ...changes }]);
  });
}

export function moveTeamAction(
  database: Database,
  { teamId, id }: RecordKey,
  offset: -1 | 1,
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const actions = await listTeamActions(transaction, teamId);
    await saveTeamActions(transaction, teamId, reorderActions(actions, id, offset));
  });
}

export function addCustomAction(
  database: Database,
  teamId: string,
  fields: Pick<TeamAction, 'label' | 'isInverse'>,
): Promise<void> {
  return runWriteTransaction(database, async (transaction) => {
    const actions = await listTeamActions(transaction, teamId);
    if (!canAddCustomAction(actions)) {
      throw new RangeError(
        `teamId ${teamId} has reached the limit of ${MAX_CUSTOM_ACTIONS} custom actions`,
      );
    }
    await saveRecord(transaction, 'action_type', {
      ...fields,
      teamId,
      id: transaction.generateId(),
      enabled: true,
      hasLocationStep: false,
      sortOrder: Math.max(...actions.map((action) => action.sortOrder)) + 1,
    });
  });
}

/** The action's events stay stored, and leave the statistics. */
export function deleteCustomAction(database: Database, action: RecordKey): Promise<void> {
  return deleteRecord(database, 'action_type', action);
}

/** Leaves out the events of deleted games, tournaments and seasons. */
export async function countActionEvents(
  database: Database,
  { teamId, id }: RecordKey,
): Promise<number> {
  const { eventCount } = await database.sql
    .selectFrom('event')
    .select(({ fn }) => fn.countAll<number>().as('eventCount'))
    .where('teamId', '=', teamId)
    .where('gameId', 'in', selectGames(database, { teamId }).select('game.id'))
    .where('actionTypeId', '=', id)
    .where('deleted', '=', false)
    .executeTakeFirstOrThrow();
  return eventCount;
}
