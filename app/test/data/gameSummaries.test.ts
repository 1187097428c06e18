import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { warmBoxScoreCache } from '../../src/data/boxScoreCache';
import { findGameDetail } from '../../src/data/gameDetails';
import { finishGame, reopenGame, updateGameClock } from '../../src/data/games';
import { GAME_STATUS, selectGames } from '../../src/data/gameScopes';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { createSampleTeam } from '../../src/data/sampleTeam';
import { seedGame, seedTeam } from '../support/seed';

let database;
let team;

beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
});

async function readSqlStatuses() {
  const rows = await selectGames(database, team).select(GAME_STATUS.as('status')).execute();
  return rows.map((row) => row.status);
}

test('the summary of an uncached game agrees with its box score', async () => {
  const periodArbitrary = fc.integer({ min: 3, max: 4 });
  const eventArbitrary = fc.record({
    actionTypeId: fc.constantFrom('goal', 'goal_against', 'faceoff_won'),
    period: periodArbitrary,
  });
  const resultArbitrary = fc.record({
    endPeriod: periodArbitrary,
    endClockSeconds: fc.constant(null),
    shootoutWinner: fc.constantFrom(null, 'us', 'opponent'),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { maxLength: 4 }),
      periodArbitrary,
      fc.option(resultArbitrary, { freq: 3 }),
      async (events, clockPeriod, result) => {
        const gameKey = await seedGame(database, team, { events });
        await updateGameClock(database, gameKey, (clock) => ({ ...clock, period: clockPeriod }));
        if (result) await finishGame(database, gameKey, result);
        const { status, ending, scoreFor, scoreAgainst } = computeBoxScore(
          await findGameDetail(database, gameKey),
        );

        const summaries = await listGameSummaries(database, team);

        expect(summaries.find(({ id }) => id === gameKey.gameId)).toMatchObject({
          status,
          ending,
          scoreFor,
          scoreAgainst,
        });
      },
    ),
    { seed: 8, numRuns: 50 },
  );
});

test('summaries are the same with and without the cache', async () => {
  const teamId = await createSampleTeam(database, { gamesPerSeason: 8 });
  const uncachedSummaries = await listGameSummaries(database, { teamId });

  await warmBoxScoreCache(database);

  expect(await listGameSummaries(database, { teamId })).toEqual(uncachedSummaries);
});

test.each(['draft', 'live', 'finished'])('GAME_STATUS recognizes a %s game', async (status) => {
  await seedGame(database, team, { status });

  expect(await readSqlStatuses()).toEqual([status]);
});

test('GAME_STATUS counts a reopened game as live', async () => {
  await reopenGame(database, await seedGame(database, team, { status: 'finished' }));

  expect(await readSqlStatuses()).toEqual(['live']);
});
