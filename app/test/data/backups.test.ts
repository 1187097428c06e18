import { INITIAL_CHECKSUM, updateChecksum } from '@hockey/core/backup/backupFile';
import { parseBackup } from '@hockey/core/backup/parseBackup';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { exportBackup, restoreBackup } from '../../src/data/backups';
import { listFinishedGames, listGameSummaries } from '../../src/data/gameSummaries';
import { listPlayers } from '../../src/data/players';
import { deleteTeam, listTeams } from '../../src/data/teams';
import { createSampleTeam } from '../../src/data/sampleTeam';
import { yieldToEventLoop } from '../../src/data/yieldToEventLoop';
import { buildFileName } from '../../src/services/buildFileName';
import { createEventArbitrary } from '../support/eventArbitrary';
import { seedGame, seedTeam } from '../support/seed';

/** Users keep such files for years. Never regenerate it. */
const VERSION_1_TEXT = readFileSync(
  new URL('../fixtures/backupVersion1.json', import.meta.url),
  'utf8',
);

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
});

async function restoreText(text) {
  const teamId = database.generateId();
  await restoreBackup(database, await parseBackup(text, teamId, yieldToEventLoop));
  return teamId;
}

async function listBoxScores(teamId) {
  return (await listFinishedGames(database, { teamId })).map((game) => game.boxScore);
}

test('a restored team has the statistics of the exported one', async () => {
  const team = await seedTeam(database);
  const eventsArbitrary = fc.array(createEventArbitrary(Object.values(team.playerIds)), {
    maxLength: 40,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(eventsArbitrary, async (events) => {
      await seedGame(database, team, { status: 'finished', events });

      const restoredTeamId = await restoreText(await exportBackup(database, team.teamId));

      expect(await listBoxScores(restoredTeamId)).toEqual(await listBoxScores(team.teamId));
    }),
    { seed: 5, numRuns: 15 },
  );
});

test('a team with several pages of events is restored whole', async () => {
  const teamId = await createSampleTeam(database, { gamesPerSeason: 8, eventsPerGame: 300 });

  const restoredTeamId = await restoreText(await exportBackup(database, teamId));

  expect(await listBoxScores(restoredTeamId)).toEqual(await listBoxScores(teamId));
});

test('a restore leaves the exported team unchanged', async () => {
  const { teamId } = await seedTeam(database);
  const text = await exportBackup(database, teamId);

  await restoreText(text);

  expect(JSON.parse(await exportBackup(database, teamId)).tables).toEqual(JSON.parse(text).tables);
});

test('a restore brings back a deleted team', async () => {
  const { teamId } = await seedTeam(database);
  const text = await exportBackup(database, teamId);
  await deleteTeam(database, teamId);

  expect(await listPlayers(database, await restoreText(text))).toHaveLength(5);
});

test('a restore that fails at its last table stores nothing', async () => {
  await database.sql.schema.dropTable('sent_report').execute();

  await expect(restoreText(VERSION_1_TEXT)).rejects.toThrow('no such table');

  expect(await listTeams(database)).toEqual([]);
});

describe('a version 1 backup', () => {
  test('restores its game with the score', async () => {
    const teamId = await restoreText(VERSION_1_TEXT);

    expect(await listGameSummaries(database, { teamId })).toMatchObject([
      { opponent: 'River Hawks', status: 'finished', scoreFor: 2, scoreAgainst: 1 },
    ]);
  });

  test('restores every record and queues it for sync', async () => {
    await restoreText(VERSION_1_TEXT);

    const rows = await database.sql
      .selectFrom('outbox')
      .select(({ fn }) => ['recordType', fn.countAll().as('recordCount')])
      .groupBy('recordType')
      .execute();
    expect(Object.fromEntries(rows.map((row) => [row.recordType, row.recordCount]))).toEqual({
      team: 1,
      player: 5,
      season: 1,
      tournament: 1,
      game: 1,
      game_clock: 1,
      game_result: 1,
      lineup: 5,
      action_type: 2,
      event: 5,
      sent_report: 1,
    });
  });
});

test.each([
  ['a roster', '9;Anna;Novak;F', 'notBackup'],
  ['other JSON', '{"version": 7}', 'notBackup'],
  ['a truncated backup', VERSION_1_TEXT.slice(0, 2000), 'damaged'],
  ['a backup with a changed letter', VERSION_1_TEXT.replace('Novak', 'Nowak'), 'damaged'],
  [
    'a backup from a newer version',
    '{"format": "hockey-stats-backup", "version": 999}',
    'newerVersion',
  ],
])('%s is refused', async (_, text, refusal) => {
  expect(await parseBackup(text, database.generateId(), yieldToEventLoop)).toEqual({ refusal });
});

test('an invalid record is refused even when the checksum matches', async () => {
  const file = JSON.parse(VERSION_1_TEXT.replace('River Hawks', ''));
  const checksum = file.tables
    .flatMap(({ type, columns, rows }) => [[type, ...columns], ...rows])
    .map((row) => JSON.stringify(row))
    .reduce(updateChecksum, INITIAL_CHECKSUM);
  const text = JSON.stringify({ ...file, checksum });

  expect(await parseBackup(text, database.generateId(), yieldToEventLoop)).toEqual({
    refusal: 'damaged',
  });
});

test('a file name keeps the letters of a team name and no path characters', () => {
  expect(buildFileName('../Волки 26/27 #1?', 'json')).toBe('Волки-26-27-1.json');
});
