import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { listLineup } from '../../src/data/gameLogs';
import { findGameSetup } from '../../src/data/gameSetup';
import { addToLineup } from '../../src/data/lineups';
import { deletePlayer, listPlayers, savePlayer } from '../../src/data/players';
import { seedGame, seedTeam } from '../support/seed';

let database;
let team;

beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
});

async function listNumbers(gameKey) {
  return (await listLineup(database, gameKey)).map((entry) => entry.number);
}

test('a late player is appended, so that no other player moves', async () => {
  const gameKey = await seedGame(database, team, {
    playerIds: [team.playerIds[30], team.playerIds[17]],
  });

  await addToLineup(database, gameKey, team.playerIds[4]);

  expect(await listNumbers(gameKey)).toEqual([17, 30, 4]);
});

test.each([
  ['finished', 4],
  ['draft', 5],
])('after number 4 changes to 5, a %s game shows %i', async (status, expected) => {
  const gameKey = await seedGame(database, team, { status, playerIds: [team.playerIds[4]] });
  const [player] = await listPlayers(database, team.teamId);

  await savePlayer(database, { ...player, number: 5 });

  expect(await listNumbers(gameKey)).toEqual([expected]);
});

test('a deleted player leaves the games that have not started', async () => {
  const gameKey = await seedGame(database, team, { status: 'draft' });

  await deletePlayer(database, { teamId: team.teamId, id: team.playerIds[9] });

  expect(await listNumbers(gameKey)).toEqual([4, 17, 30, 35]);
});

test('a new game starts with the lineup and format of the last one', async () => {
  const playerIds = [team.playerIds[9], team.playerIds[30]];
  await seedGame(database, team, { playerIds, game: { periodMinutes: 15 } });

  const { initialValues } = await findGameSetup(database, { teamId: team.teamId });

  expect(initialValues).toMatchObject({ playerIds, periodMinutes: 15 });
});
