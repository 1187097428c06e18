import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import {
  addCustomAction,
  countActionEvents,
  listTeamActions,
  moveTeamAction,
  updateTeamAction,
} from '../../src/data/actionTypes';
import { deleteRecord } from '../../src/data/records/saveRecord';
import { seedGame, seedTeam } from '../support/seed';

let database;
let team;
let teamId;

beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
  teamId = team.teamId;
});

async function listActionIds() {
  return (await listTeamActions(database, teamId)).map((action) => action.id);
}

test('an 11th custom action is rejected', async () => {
  const addAction = (label) => addCustomAction(database, teamId, { label, isInverse: false });
  for (let index = 0; index < 10; index += 1) await addAction(`Drill ${index}`);

  await expect(addAction('Icing')).rejects.toThrow('limit of 10 custom actions');
});

test('an action moves past a neighbour with the same sortOrder', async () => {
  await updateTeamAction(database, { teamId, id: 'goal_against' }, { sortOrder: 0 });

  await moveTeamAction(database, { teamId, id: 'goal' }, 1);

  expect((await listActionIds()).slice(0, 3)).toEqual(['goal_against', 'goal', 'shot_on_goal']);
});

test('the first small action does not move among the large ones', async () => {
  await moveTeamAction(database, { teamId, id: 'faceoff_won' }, -1);

  expect((await listActionIds()).slice(3, 5)).toEqual(['save', 'faceoff_won']);
});

test('the event count of an action leaves out deleted games', async () => {
  const events = [{ actionTypeId: 'hit' }];
  await seedGame(database, team, { events });
  const { gameId } = await seedGame(database, team, { events });
  await deleteRecord(database, 'game', { teamId, id: gameId });

  expect(await countActionEvents(database, { teamId, id: 'hit' })).toBe(1);
});
