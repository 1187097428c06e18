import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { warmBoxScoreCache } from '../../src/data/boxScoreCache';
import { recordGameEvent } from '../../src/data/gameEvents';
import { reopenGame } from '../../src/data/games';
import { findGameSetup } from '../../src/data/gameSetup';
import { listPlayers, savePlayer } from '../../src/data/players';
import { createSampleTeam } from '../../src/data/sampleTeam';
import { findPlayerDetail, findScopeDetail } from '../../src/data/scopeDetails';
import { listTeamOverviews } from '../../src/data/teamOverviews';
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
  const { games } = await findScopeDetail(database, teamId, {}, { signal: controller.signal });
  return games.map(({ boxScore }) => boxScore.scoreFor);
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

  test('includes a write to a game that it has not reached', async () => {
    const scores = readScores();
    await yieldToEventLoop();
    await recordGoal();

    expect(await scores).toEqual([1, 1, 1, 1, 1, 1, 2]);
  });

  test('leaves out a game that is reopened meanwhile', async () => {
    const [scores] = await Promise.all([readScores(), reopenGame(database, latestGameKey)]);

    expect(scores).toEqual([1, 1, 1, 1, 1, 1]);
  });

  test('caches nothing for a team that is deleted meanwhile', async () => {
    await Promise.all([readScores(), deleteTeam(database, teamId)]);

    expect(await countCachedGames()).toBe(0);
  });

  test('rejects when it is aborted', async () => {
    controller.abort();

    await expect(readScores()).rejects.toThrow('signal was aborted');
  });
});

test('warming caches every game', async () => {
  await warmBoxScoreCache(database, controller.signal);

  expect(await countCachedGames()).toBe(7);
});

test('warming does not cache a live game', async () => {
  await reopenGame(database, latestGameKey);

  await warmBoxScoreCache(database);

  expect(await countCachedGames()).toBe(6);
});

test('a write during warming leaves no stale entry', async () => {
  const warming = warmBoxScoreCache(database);
  await yieldToEventLoop();
  await Promise.all([recordGoal(), warming]);

  expect(await readScores()).toEqual([1, 1, 1, 1, 1, 1, 2]);
});

test('reads that share boxScoresByJson return the same box score object', async () => {
  await warmBoxScoreCache(database);
  const options = { boxScoresByJson: new Map() };

  const firstScope = await findScopeDetail(database, teamId, {}, options);
  const secondScope = await findScopeDetail(database, teamId, {}, options);

  expect(secondScope.games[0].boxScore).toBe(firstScope.games[0].boxScore);
});

test('a player page is the same with and without the cache', async () => {
  const sampleTeamId = await createSampleTeam(database, { seasonCount: 2, gamesPerSeason: 2 });
  const [player] = await listPlayers(database, sampleTeamId);
  const playerKey = { teamId: sampleTeamId, playerId: player.id };

  const uncachedDetail = await findPlayerDetail(database, playerKey);

  expect(await findPlayerDetail(database, playerKey)).toEqual(uncachedDetail);
});

test('Home computes no box score', async () => {
  await listTeamOverviews(database);

  expect(await countCachedGames()).toBe(0);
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
