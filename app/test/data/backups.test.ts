import { parseBackup } from '@hockey/core/backup/parseBackup';
import { RECORD_TYPES } from '@hockey/core/sync/syncRecords';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { exportBackup, restoreBackup } from '../../src/data/backups';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { listPlayers, savePlayer } from '../../src/data/players';
import { deleteTeam, listTeams } from '../../src/data/teams';
import { createSampleTeam } from '../../src/data/sampleTeam';
import { findScopeDetail } from '../../src/data/scopeDetails';
import { requestTeamUpload } from '../../src/data/sync/teamSharing';
import { buildFileName } from '../../src/services/buildFileName';
import { createEventArbitrary } from '../support/eventArbitrary';
import { seedGame, seedTeam } from '../support/seed';

/** Users keep such files for years. Never regenerate it. */
const VERSION_1_TEXT = readFileSync(
  new URL('../fixtures/backupVersion1.jsonl', import.meta.url),
  'utf8',
);

let database;

beforeEach(async () => {
  database = await openMemoryDatabase();
});

async function restoreText(text) {
  const teamId = database.generateId();
  await restoreBackup(database, await parseBackup(text, teamId));
  return teamId;
}

async function listBoxScores(teamId) {
  return (await findScopeDetail(database, teamId, {})).games.map((game) => game.boxScore);
}

async function countRows(tableName) {
  return (await database.sql.selectFrom(tableName).select('teamId').execute()).length;
}

/** Returns every record but the team's own, without `teamId`. */
async function listContentRecords(teamId) {
  const records = [];
  for (const type of RECORD_TYPES.filter((name) => name !== 'team')) {
    const query = database.sql.selectFrom(type).selectAll().where('teamId', '=', teamId);
    records.push(...(await query.orderBy('id').execute()));
  }
  return records.map((record) => ({ ...record, teamId: undefined }));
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

test('a team with several pages of events is restored field for field', async () => {
  const teamId = await createSampleTeam(database, { gamesPerSeason: 8, eventsPerGame: 300 });

  const restoredTeamId = await restoreText(await exportBackup(database, teamId));

  expect(await listContentRecords(restoredTeamId)).toEqual(await listContentRecords(teamId));
});

test.each(['O"Neil \\ Ивáнова 🏒', '[1]', 'null', '007', 'Line\u2028Separator'])(
  'the name %j is restored as text',
  async (lastName) => {
    const { teamId } = await seedTeam(database);
    const [player] = await listPlayers(database, teamId);
    await savePlayer(database, { ...player, lastName });

    const restoredTeamId = await restoreText(await exportBackup(database, teamId));

    expect((await listPlayers(database, restoredTeamId))[0].lastName).toBe(lastName);
  },
);

test('an export reports the fraction of records that it has read', async () => {
  const { teamId } = await seedTeam(database);
  const fractions = [];

  await exportBackup(database, teamId, async (fraction) => fractions.push(fraction));

  expect(fractions).toEqual([1 / 8, 6 / 8, 7 / 8, 1]);
});

test('a restore leaves the exported team unchanged', async () => {
  const { teamId } = await seedTeam(database);
  const expectedRecords = await listContentRecords(teamId);

  await restoreText(await exportBackup(database, teamId));

  expect(await listContentRecords(teamId)).toEqual(expectedRecords);
});

test('uploading a restored team queues all of its records', async () => {
  const teamId = await restoreText(VERSION_1_TEXT);
  await database.sql
    .insertInto('account')
    .values({ id: database.generateId(), username: 'coach' })
    .execute();

  await requestTeamUpload(database, teamId);

  expect(await countRows('outbox')).toBe(24);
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

  test('restores every record', async () => {
    await restoreText(VERSION_1_TEXT);

    const recordCounts = {};
    for (const type of RECORD_TYPES) recordCounts[type] = await countRows(type);
    expect(recordCounts).toEqual({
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

  test('can be exported again without loss', async () => {
    const teamId = await restoreText(VERSION_1_TEXT);

    const restoredTeamId = await restoreText(await exportBackup(database, teamId));

    expect(await listContentRecords(restoredTeamId)).toEqual(await listContentRecords(teamId));
  });
});

test('a file name keeps the letters of a team name and no path characters', () => {
  expect(buildFileName('../Волки 26/27 #1?', 'json')).toBe('Волки-26-27-1.json');
});
