import { beforeEach, describe, expect, test } from 'vitest';
import { openMemoryConnection, openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import {
  openDatabase,
  runWriteTransaction,
  subscribeToCommits,
} from '../../src/data/database/database';
import { findGameDetail } from '../../src/data/gameDetails';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { deleteRecord, saveRecord } from '../../src/data/records/saveRecord';
import { deleteTeam, findTeam } from '../../src/data/teams';
import { seedGame, seedTeam } from '../support/seed';

let now;
let database;
let team;

beforeEach(async () => {
  now = 5000;
  database = await openMemoryDatabase(() => now);
  team = await seedTeam(database);
});

async function renameTeam(target, name) {
  await saveRecord(target, 'team', { ...(await findTeam(target, team.teamId)), name });
}

function listOutbox() {
  return database.sql.selectFrom('outbox').selectAll().orderBy('sequence').execute();
}

describe('saveRecord', () => {
  test('an edit moves the record’s one outbox entry to the end', async () => {
    await renameTeam(database, 'Polar Kings');

    const outbox = await listOutbox();
    expect(outbox.filter((entry) => entry.recordType === 'team')).toEqual([outbox.at(-1)]);
  });

  test('updatedAt increases when the device clock has moved back', async () => {
    now = 1000;

    await renameTeam(database, 'Polar Kings');

    expect((await findTeam(database, team.teamId)).updatedAt).toBe(5001);
  });

  test.each(['', 'x'.repeat(41), 'a\u0000b', 'half \ud83c'])(
    'the name %j is refused',
    async (name) => {
      await expect(renameTeam(database, name)).rejects.toMatchObject({
        issues: [{ path: ['name'] }],
      });
    },
  );

  test('a name with SQL, markup and an emoji is stored as typed', async () => {
    await renameTeam(database, `'); DROP TABLE team; <b>🏒`);

    expect((await findTeam(database, team.teamId)).name).toBe(`'); DROP TABLE team; <b>🏒`);
  });
});

describe('transactions', () => {
  test('a failure leaves neither the row nor its outbox entry changed', async () => {
    const outbox = await listOutbox();

    await expect(
      runWriteTransaction(database, async (transaction) => {
        await renameTeam(transaction, 'Polar Kings');
        throw new Error('interrupted');
      }),
    ).rejects.toThrow('interrupted');

    expect((await findTeam(database, team.teamId)).name).toBe('Ice Wolves');
    expect(await listOutbox()).toEqual(outbox);
  });

  test('nested writes notify listeners once', async () => {
    let notificationCount = 0;
    subscribeToCommits(database, () => (notificationCount += 1));

    await runWriteTransaction(database, (transaction) => seedGame(transaction, team));

    expect(notificationCount).toBe(1);
  });
});

describe('deletion', () => {
  test('a deleted season hides its games', async () => {
    const gameKey = await seedGame(database, team);

    await deleteRecord(database, 'season', { teamId: team.teamId, id: team.seasonId });

    expect(await listGameSummaries(database, { teamId: team.teamId })).toEqual([]);
    expect(await findGameDetail(database, gameKey)).toBeNull();
  });

  test('deleting a team erases its events and no other team’s', async () => {
    const otherTeam = await seedTeam(database);
    await seedGame(database, team, { events: [{ actionTypeId: 'goal' }] });
    await seedGame(database, otherTeam, { events: [{ actionTypeId: 'goal' }] });

    await deleteTeam(database, team.teamId);

    expect(await database.sql.selectFrom('event').select('teamId').execute()).toEqual([
      { teamId: otherTeam.teamId },
    ]);
  });
});

test('a reopened database keeps its device id', async () => {
  const connection = await openMemoryConnection();
  const { deviceId } = await openDatabase(connection, database);

  expect((await openDatabase(connection, database)).deviceId).toBe(deviceId);
});
