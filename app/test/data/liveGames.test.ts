import { toggleClock } from '@hockey/core/game/clockState';
import { DEFAULT_GAME_FORMAT } from '@hockey/core/records/game';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { recordGameEvent, updateGameEvent } from '../../src/data/gameEvents';
import { updateGameClock } from '../../src/data/games';
import { applyRecordedEvent, applyUpdatedEvent, findLiveGame } from '../../src/data/liveGames';
import { createEventArbitrary } from '../support/eventArbitrary';
import { seedGame, seedTeam } from '../support/seed';

let database;
let team;

beforeEach(async () => {
  let now = 0;
  database = await openMemoryDatabase(() => (now += 1000));
  team = await seedTeam(database);
});

test('applying a recorded event equals reading the game again', async () => {
  const eventsArbitrary = fc.array(createEventArbitrary(Object.values(team.playerIds)));

  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (inputs) => {
      const gameKey = await seedGame(database, team);
      let liveGame = await findLiveGame(database, gameKey);

      for (const input of inputs) {
        liveGame = applyRecordedEvent(liveGame, await recordGameEvent(database, gameKey, input));
      }

      expect(liveGame).toEqual(await findLiveGame(database, gameKey));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('applying an updated event equals reading the game again', async () => {
  const gameKey = await seedGame(database, team, {
    events: [{ actionTypeId: 'goal' }, { actionTypeId: 'hit' }],
  });
  const liveGame = await findLiveGame(database, gameKey);

  const goal = await updateGameEvent(database, liveGame.detail.events[0], () => ({
    assist1Id: team.playerIds[9],
  }));

  expect(applyUpdatedEvent(liveGame, goal)).toEqual(await findLiveGame(database, gameKey));
});

test('two reads are equal while the clock runs', async () => {
  const gameKey = await seedGame(database, team);
  await updateGameClock(database, gameKey, (clock) =>
    toggleClock(DEFAULT_GAME_FORMAT, clock, database.getNow()),
  );

  expect(await findLiveGame(database, gameKey)).toEqual(await findLiveGame(database, gameKey));
});
