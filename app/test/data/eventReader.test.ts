import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { createEventReader } from '../../src/data/createEventReader';
import { runWriteTransaction } from '../../src/data/database/database';
import { recordGameEvent, updateGameEvent } from '../../src/data/gameEvents';
import { deleteRecord } from '../../src/data/records/saveRecord';
import { writeRows } from '../../src/data/records/writeRows';
import { seedGame, seedTeam } from '../support/seed';

let database;
let gameKey;
let readEvents;
let hit;
let goal;

beforeEach(async () => {
  database = await openMemoryDatabase(() => 1000);
  gameKey = await seedGame(database, await seedTeam(database), {
    events: [
      { actionTypeId: 'hit', clockSeconds: 10 },
      { actionTypeId: 'goal', clockSeconds: 20 },
    ],
  });
  readEvents = createEventReader();
  [hit, goal] = await readEvents(database, gameKey);
});

async function readClockSeconds() {
  return (await readEvents(database, gameKey)).map((event) => event.clockSeconds);
}

function recordHit(clockSeconds) {
  return recordGameEvent(database, gameKey, { actionTypeId: 'hit', period: 1, clockSeconds });
}

test('a new event is read in game order', async () => {
  await recordHit(15);

  expect(await readClockSeconds()).toEqual([10, 15, 20]);
});

test('an unchanged event keeps its identity', async () => {
  await recordHit(30);

  expect((await readEvents(database, gameKey))[0]).toBe(hit);
});

test('an edited event replaces its previous version', async () => {
  await updateGameEvent(database, hit, () => ({ clockSeconds: 25 }));

  expect(await readClockSeconds()).toEqual([20, 25]);
});

test('a deleted event is left out', async () => {
  await deleteRecord(database, 'event', goal);

  expect(await readClockSeconds()).toEqual([10]);
});

test('the last row is read again when a pull replaces it with an equal updatedAt', async () => {
  await runWriteTransaction(database, (transaction) =>
    writeRows(transaction, goal.teamId, 'event', [{ ...goal, clockSeconds: 21 }]),
  );

  expect(await readClockSeconds()).toEqual([10, 21]);
});

test('an event that reuses the rowid of an erased one is read', async () => {
  await database.sql.deleteFrom('event').execute();
  await recordHit(30);

  expect(await readClockSeconds()).toEqual([30]);
});
