import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import { sumBoxScores } from '@hockey/core/statistics/sumBoxScores';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import {
  openMemoryConnection,
  openMemoryDatabase,
  openNodeDatabase,
} from '../../dev/standIns/openMemoryDatabase';
import { listTeamActions, saveTeamActions } from '../../src/data/actionTypes';
import { findGameDetail } from '../../src/data/gameDetails';
import { recordGameEvent, updateGameEvent } from '../../src/data/gameEvents';
import { finishGame, reopenGame, saveFinalScore, saveGame } from '../../src/data/games';
import { deleteRecord } from '../../src/data/records/saveRecord';
import { createSampleTeam } from '../../src/data/sampleTeam';
import { findScopeDetail } from '../../src/data/scopeDetails';
import { createEventArbitrary } from '../support/eventArbitrary';
import { seedGame, seedTeam } from '../support/seed';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 25 };

let database;
let team;
let playerIds;

beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
  playerIds = Object.values(team.playerIds);
});

async function readCachedBoxScores() {
  return (await findScopeDetail(database, team.teamId)).games.map((game) => game.boxScore);
}

function deleteGame({ teamId, gameId }) {
  return deleteRecord(database, 'game', { teamId, id: gameId });
}

test('a season equals the sum of its games', async () => {
  const eventsArbitrary = fc.array(createEventArbitrary(playerIds), { maxLength: 12, size: 'max' });

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventsArbitrary, { minLength: 1, maxLength: 4 }),
      async (eventLists) => {
        const gameKeys = [];
        const boxScores = [];
        for (const events of eventLists) {
          gameKeys.push(await seedGame(database, team, { status: 'finished', events }));
          boxScores.push(computeBoxScore(await findGameDetail(database, gameKeys.at(-1))));
        }
        const expected = {};
        for (const [name, count] of boxScores.flatMap(listNamedCounts))
          expected[name] = (expected[name] ?? 0) + count;

        const season = sumBoxScores(await readCachedBoxScores());
        for (const gameKey of gameKeys) await deleteGame(gameKey);

        expect(Object.fromEntries(listNamedCounts(season))).toEqual(expected);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

/** Returns every count of a game or a season as [name, count]. */
function listNamedCounts({ scoreFor, scoreAgainst, sides, players }) {
  const groups = [
    ['score', { scoreFor, scoreAgainst }],
    ...Object.entries(sides),
    ...players.map((row) => [row.playerId, { ...row.totals, ...row.actionCounts }]),
  ];
  return groups.flatMap(([owner, counts]) =>
    Object.entries(counts).map(([field, count]) => [`${owner} ${field}`, count]),
  );
}

/** Each receives a game and a generated event. */
const CHANGES = {
  addEvent: ({ gameKey, event }) => recordGameEvent(database, gameKey, event),
  editEvent: ({ events, event }) => events[0] && updateGameEvent(database, events[0], () => event),
  deleteEvent: ({ events }) => events[0] && deleteRecord(database, 'event', events[0]),
  changeLineup: ({ game, event }) => saveGame(database, game, event.onIceIds),
  changeFormat: ({ game }) => saveGame(database, { ...game, periodMinutes: 25 }, playerIds),
  reopenGame: ({ gameKey }) => reopenGame(database, gameKey),
  finishGame: ({ gameKey }) =>
    finishGame(database, gameKey, { endPeriod: 3, endClockSeconds: null, shootoutWinner: 'us' }),
  saveFinalScore: ({ gameKey }) =>
    saveFinalScore(database, gameKey, { scoreFor: 5, scoreAgainst: 0 }),
  deleteGame: ({ gameKey }) => deleteGame(gameKey),
  async toggleAction({ event }) {
    const actions = (await listTeamActions(database, team.teamId)).filter(
      ({ id }) => id === event.actionTypeId,
    );
    await saveTeamActions(
      database,
      team.teamId,
      actions.map((action) => ({ ...action, enabled: !action.enabled })),
    );
  },
};

async function recomputeBoxScores(gameKeys) {
  const boxScores = [];
  for (const gameKey of gameKeys) {
    const detail = await findGameDetail(database, gameKey);
    if (detail?.result) boxScores.push(computeBoxScore(detail));
  }
  return boxScores;
}

test('cached figures equal recomputed ones after any sequence of changes', async () => {
  const eventArbitrary = createEventArbitrary(playerIds);
  const changeArbitrary = fc.record({
    name: fc.constantFrom(...Object.keys(CHANGES)),
    gameIndex: fc.nat(2),
    event: eventArbitrary,
  });

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { minLength: 3, maxLength: 6 }),
      fc.array(changeArbitrary, { minLength: 8, maxLength: 16 }),
      async (events, changes) => {
        const gameKeys = [];
        for (const startsAt of [1, 2, 3])
          gameKeys.push(
            await seedGame(database, team, { status: 'finished', events, game: { startsAt } }),
          );
        await readCachedBoxScores();

        try {
          for (const { name, gameIndex, event } of changes) {
            const gameKey = gameKeys[gameIndex];
            const detail = await findGameDetail(database, gameKey);
            if (detail) await CHANGES[name]({ ...detail, gameKey, event });

            expect(await readCachedBoxScores()).toEqual(await recomputeBoxScores(gameKeys));
          }
        } finally {
          for (const gameKey of gameKeys) await deleteGame(gameKey);
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('opening a season reads one more row for each more game', async () => {
  const connection = await openMemoryConnection();
  let rowCount = 0;
  async function execute(sql, parameters) {
    const rows = await connection.execute(sql, parameters);
    rowCount += rows.length;
    return rows;
  }
  const countingDatabase = await openNodeDatabase({ execute });
  async function countRowsRead(gamesPerSeason) {
    const teamId = await createSampleTeam(countingDatabase, { gamesPerSeason });
    await findScopeDetail(countingDatabase, teamId);
    rowCount = 0;
    await findScopeDetail(countingDatabase, teamId);
    return rowCount;
  }

  expect((await countRowsRead(6)) - (await countRowsRead(0))).toBe(6);
});

test('a filter without ids covers all seasons', async () => {
  const teamId = await createSampleTeam(database, { seasonCount: 3, gamesPerSeason: 1 });

  expect((await findScopeDetail(database, teamId, {})).games).toHaveLength(3);
});

test('a deleted tournament falls back to its season', async () => {
  const { teamId, seasonId, tournamentId } = team;
  await deleteRecord(database, 'tournament', { teamId, id: tournamentId });

  expect(await findScopeDetail(database, teamId, { seasonId, tournamentId })).toMatchObject({
    season: { id: seasonId },
    tournament: null,
  });
});

test('creating the sample team queues nothing for sync', async () => {
  const teamId = await createSampleTeam(database, { gamesPerSeason: 1 });

  expect(
    await database.sql.selectFrom('outbox').selectAll().where('teamId', '=', teamId).execute(),
  ).toEqual([]);
});
