import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { runRestartableRead, warmBoxScoreCache } from '../../src/data/boxScoreCache';
import { recordGameEvent } from '../../src/data/gameEvents';
import { findGameSetup } from '../../src/data/gameSetup';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { listPlayers, savePlayer } from '../../src/data/players';
import { deleteTeam } from '../../src/data/teams';
import { yieldToEventLoop } from '../../src/data/yieldToEventLoop';
import { seedGame, seedTeam } from '../support/seed';

let database;
let teamId;
let latestGameKey;
let controller;

beforeEach(async () => {
  database = await openMemoryDatabase();
  const team = await seedTeam(database);
  teamId = team.teamId;
  for (let startsAt = 0; startsAt < 7; startsAt += 1) {
    latestGameKey = await seedGame(database, team, {
      status: 'finished',
      game: { startsAt },
      events: [{ actionTypeId: 'goal' }],
    });
  }
  controller = new AbortController();
});

async function countCachedGames() {
  return (await database.sql.selectFrom('box_score_cache').select('gameId').execute()).length;
}

async function readScores() {
  const games = await runRestartableRead(
    database,
    (transaction) => listGameSummaries(transaction, { teamId }),
    controller.signal,
  );
  return games.map((game) => game.scoreFor);
}

function recordGoal() {
  return recordGameEvent(database, latestGameKey, {
    actionTypeId: 'goal',
    period: 1,
    clockSeconds: 90,
  });
}

describe('a read of a cold cache', () => {
  test('returns every game', async () => {
    expect(await readScores()).toEqual([1, 1, 1, 1, 1, 1, 1]);
  });

  test('lets a later write finish first', async () => {
    const read = readScores().then(() => 'read');
    const write = recordGoal().then(() => 'write');

    expect(await Promise.race([read, write])).toBe('write');
  });

  test('includes a write to a game that it had already cached', async () => {
    const scores = readScores();
    await yieldToEventLoop();
    await recordGoal();

    expect(await scores).toEqual([1, 1, 1, 1, 1, 1, 2]);
  });

  test('caches nothing for a team that is deleted meanwhile', async () => {
    await Promise.all([readScores(), deleteTeam(database, teamId)]);

    expect(await countCachedGames()).toBe(0);
  });

  test('rejects when it is aborted', async () => {
    controller.abort();

    await expect(readScores()).rejects.toThrow('box_score_cache lacks 7 games');
  });
});

test('warming caches every game', async () => {
  await warmBoxScoreCache(database, controller.signal);

  expect(await countCachedGames()).toBe(7);
});

test('the New game form computes no box score', async () => {
  await findGameSetup(database, { teamId });

  expect(await countCachedGames()).toBe(0);
});

test('saving a player computes no box score', async () => {
  const [player] = await listPlayers(database, teamId);

  await savePlayer(database, { ...player, number: 99 });

  expect(await countCachedGames()).toBe(0);
});
