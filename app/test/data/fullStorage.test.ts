import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { isStorageFullError, retryReadOnFullStorage } from '../../src/data/database/fullStorage';
import { recordGameEvent } from '../../src/data/gameEvents';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { seedGame, seedTeam } from '../support/seed';

const GOAL = { actionTypeId: 'goal', period: 1, clockSeconds: 60 };
const SHOT = { ...GOAL, actionTypeId: 'shot_on_goal' };

let database, team, cachedGameKey, writeError, rowCountsBeforeError;

/** SQLite raises a limit below the current size to that size. */
function setMaxPageCount(pageCount) {
  return sql.raw(`PRAGMA max_page_count = ${pageCount}`).execute(database.sql);
}

async function countRows() {
  const { rows } = await sql`select (select count(*) from event) as event,
    (select count(*) from outbox) as outbox, (select count(*) from undo_entry) as undo`.execute(
    database.sql,
  );
  return rows[0];
}

async function readScores(transaction) {
  return (await listGameSummaries(transaction, team)).map((game) => game.scoreFor);
}

function readScoresWithRetry() {
  return readScores(database).catch((error) => retryReadOnFullStorage(error, database, readScores));
}

// Only the first game has a cached box score when the database fills up.
beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
  cachedGameKey = await seedGame(database, team, { events: [GOAL] });
  await readScores(database);
  for (let index = 0; index < 8; index += 1) await seedGame(database, team, { events: [GOAL] });
  const gameKey = await seedGame(database, team, { events: [GOAL] });

  await setMaxPageCount(1);
  writeError = null;
  while (!writeError) {
    rowCountsBeforeError = await countRows();
    await recordGameEvent(database, gameKey, SHOT).catch((error) => (writeError = error));
  }
});

test('a save fails with the storage-full error', () => {
  expect(isStorageFullError(writeError)).toBe(true);
});

test('a failed save leaves no row behind', async () => {
  expect(await countRows()).toEqual(rowCountsBeforeError);
});

test('scores are read although their cache cannot be written', async () => {
  await expect(readScores(database)).rejects.toSatisfy(isStorageFullError);

  expect(await readScoresWithRetry()).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
});

test('a goal that is saved after space is freed invalidates the stored cache', async () => {
  await readScoresWithRetry();
  await setMaxPageCount(10_000);

  await recordGameEvent(database, cachedGameKey, GOAL);

  expect((await sql`select gameId from main.box_score_cache`.execute(database.sql)).rows).toEqual(
    [],
  );
});
