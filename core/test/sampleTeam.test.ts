import { expect, test } from 'vitest';
import { sortEvents } from '../src/game/sortEvents';
import { RECORD_SCHEMAS } from '../src/records/recordSchemas';
import { buildSampleTeam } from './builders';

test('one seed gives one team', () => {
  expect(buildSampleTeam({ seed: 7, gamesPerSeason: 2 })).toEqual(
    buildSampleTeam({ seed: 7, gamesPerSeason: 2 }),
  );
});

test('every generated record is valid', () => {
  const sample = buildSampleTeam({
    seasonCount: 2,
    gamesPerSeason: 6,
    playerCount: 40,
    customActionCount: 10,
  });
  const recordsByType = {
    team: [sample.team],
    player: sample.players,
    action_type: sample.actionTypes,
    season: sample.seasons,
    tournament: sample.tournaments,
    game: sample.games.map((log) => log.game),
    game_result: sample.games.map((log) => log.result),
    lineup: sample.games.flatMap((log) => log.lineup),
    event: sample.games.flatMap((log) => log.events),
  };

  const invalidRecords = Object.entries(recordsByType).flatMap(([type, records]) =>
    records.filter((record) => !RECORD_SCHEMAS[type].safeParse(record).success),
  );

  expect(invalidRecords).toEqual([]);
});

test('a large roster has distinct numbers', () => {
  const { players } = buildSampleTeam({ playerCount: 99, gamesPerSeason: 0 });

  expect(new Set(players.map((player) => player.number)).size).toBe(99);
});

test('events are in game order', () => {
  const [{ events }] = buildSampleTeam({ gamesPerSeason: 1 }).games;

  expect(events).toEqual(sortEvents(events));
});

test('eventsPerGame sets the mean number of events', () => {
  const { games } = buildSampleTeam({ gamesPerSeason: 60, eventsPerGame: 300 });

  const meanEventCount = games.flatMap((log) => log.events).length / 60;

  expect(Math.abs(meanEventCount - 300)).toBeLessThan(10);
});

test.each(['2027-08-02', '2027-11-30', '2028-03-01'])('no game is later than %s', (today) => {
  const { games } = buildSampleTeam({ gamesPerSeason: 3 }, Date.parse(today));

  expect(games.at(-1).game.startsAt).toBeLessThan(Date.parse(today));
});
