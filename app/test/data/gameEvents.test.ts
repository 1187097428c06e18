import { computeBoxScore } from '@hockey/core/statistics/computeBoxScore';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { warmBoxScoreCache } from '../../src/data/boxScoreCache';
import { findGameDetail } from '../../src/data/gameDetails';
import { recordAssist, recordGameEvent, updateGameEvent } from '../../src/data/gameEvents';
import { listGameEvents } from '../../src/data/gameLogs';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { undoLastEntry } from '../../src/data/undoEntries';
import { createEventArbitrary } from '../support/eventArbitrary';
import { seedGame, seedTeam } from '../support/seed';

let database;
let team;

beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
});

async function listActionIds(gameKey) {
  return (await listGameEvents(database, gameKey)).map((event) => event.actionTypeId);
}

async function readBoxScore(gameKey) {
  return computeBoxScore(await findGameDetail(database, gameKey));
}

function seedShotAndGoal() {
  const playerId = team.playerIds[17];
  return seedGame(database, team, {
    events: [
      { actionTypeId: 'shot_on_goal', playerId },
      { actionTypeId: 'goal', playerId },
    ],
  });
}

test('a time beyond the period is refused', async () => {
  await expect(
    seedGame(database, team, { events: [{ actionTypeId: 'goal', clockSeconds: 1201 }] }),
  ).rejects.toThrow('clockSeconds 1201 exceeds periodSeconds 1200');
});

test('a new event replaces the cached score', async () => {
  const gameKey = await seedGame(database, team, { status: 'finished' });
  await warmBoxScoreCache(database);

  await recordGameEvent(database, gameKey, { actionTypeId: 'goal', period: 1, clockSeconds: 5 });

  expect(await listGameSummaries(database, team)).toMatchObject([{ scoreFor: 1 }]);
});

test('correcting a scorer also corrects the linked shot', async () => {
  const gameKey = await seedShotAndGoal();
  const [goal] = await listGameEvents(database, gameKey, ['goal']);
  const playerId = team.playerIds[9];

  await updateGameEvent(database, goal, () => ({ playerId }));

  expect(await listGameEvents(database, gameKey)).toMatchObject([{ playerId }, { playerId }]);
});

describe('recordAssist', () => {
  test('needs a goal', async () => {
    expect(await recordAssist(database, await seedGame(database, team), team.playerIds[9])).toBe(
      'noGoal',
    );
  });

  test.each([
    [17, 'isScorer'],
    [9, 'alreadyAssisted'],
    [30, 'assistsFull'],
  ])('refuses number %i with %s', async (number, expected) => {
    const { playerIds } = team;
    const gameKey = await seedGame(database, team, {
      events: [
        {
          actionTypeId: 'goal',
          playerId: playerIds[17],
          assist1Id: playerIds[9],
          assist2Id: playerIds[4],
        },
      ],
    });

    expect(await recordAssist(database, gameKey, playerIds[number])).toBe(expected);
  });
});

describe('undo', () => {
  test('reverts the last entry, even when it has an earlier game time', async () => {
    const gameKey = await seedGame(database, team, {
      events: [
        { actionTypeId: 'goal', clockSeconds: 600 },
        { actionTypeId: 'save', clockSeconds: 30 },
      ],
    });

    await undoLastEntry(database, gameKey);

    expect(await listActionIds(gameKey)).toEqual(['goal']);
  });

  test('after Assist it clears only that assist', async () => {
    const gameKey = await seedGame(database, team, {
      events: [{ actionTypeId: 'goal', assist1Id: team.playerIds[9] }],
    });
    await recordAssist(database, gameKey, team.playerIds[4]);

    await undoLastEntry(database, gameKey);

    expect(await listGameEvents(database, gameKey)).toMatchObject([
      { assist1Id: team.playerIds[9], assist2Id: null },
    ]);
  });

  test('undoing a goal leaves its linked shot', async () => {
    const gameKey = await seedShotAndGoal();

    await undoLastEntry(database, gameKey);

    expect(await listActionIds(gameKey)).toEqual(['shot_on_goal']);
  });
});

describe('properties', () => {
  const options = { seed: 20270109, numRuns: 40 };

  test('recording and then undoing restores every figure', async () => {
    const eventsArbitrary = fc.array(createEventArbitrary(Object.values(team.playerIds)), {
      maxLength: 15,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(eventsArbitrary, eventsArbitrary, async (events, addedEvents) => {
        const gameKey = await seedGame(database, team, { status: 'finished', events });
        const expected = await readBoxScore(gameKey);

        for (const event of addedEvents) await recordGameEvent(database, gameKey, event);
        for (let count = 0; count < addedEvents.length; count += 1) {
          await undoLastEntry(database, gameKey);
        }

        expect(await readBoxScore(gameKey)).toEqual(expected);
      }),
      options,
    );
  });

  test('events with distinct times give the same box score in any entry order', async () => {
    // Whether a goal shares its shot is the recorder's choice, so it is part of the input.
    const eventArbitrary = createEventArbitrary(Object.values(team.playerIds)).map((event) => ({
      ...event,
      shotEventId: null,
    }));
    const twoOrdersArbitrary = fc
      .uniqueArray(eventArbitrary, {
        maxLength: 25,
        size: 'max',
        selector: (event) => `${event.period} ${event.clockSeconds}`,
      })
      .chain((events) =>
        fc.tuple(fc.constant(events), fc.shuffledSubarray(events, { minLength: events.length })),
      );

    await fc.assert(
      fc.asyncProperty(twoOrdersArbitrary, async ([events, shuffledEvents]) => {
        const firstGame = await seedGame(database, team, { status: 'finished', events });
        const secondGame = await seedGame(database, team, {
          status: 'finished',
          events: shuffledEvents,
        });

        expect(await readBoxScore(secondGame)).toEqual(await readBoxScore(firstGame));
      }),
      options,
    );
  });
});
