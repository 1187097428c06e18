import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { openMemoryDatabase } from '../../dev/standIns/openMemoryDatabase';
import { warmBoxScoreCache } from '../../src/data/boxScoreCache';
import { isStorageFullError } from '../../src/data/database/fullStorage';
import { recordGameEvent } from '../../src/data/gameEvents';
import { listGameSummaries } from '../../src/data/gameSummaries';
import { findScopeDetail } from '../../src/data/scopeDetails';
import { seedGame, seedTeam } from '../support/seed';

const GOAL = { actionTypeId: 'goal', period: 1, clockSeconds: 60 };
const SHOT = { ...GOAL, actionTypeId: 'shot_on_goal' };
const FINISHED_GAME = { status: 'finished', events: [GOAL] };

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

async function readScores() {
  const { games } = await findScopeDetail(database, team.teamId);
  return games.map(({ boxScore }) => boxScore.scoreFor);
}

// Only the first game has a cached box score when the database fills up.
beforeEach(async () => {
  database = await openMemoryDatabase();
  team = await seedTeam(database);
  cachedGameKey = await seedGame(database, team, FINISHED_GAME);
  await readScores();
  for (let index = 0; index < 8; index += 1) await seedGame(database, team, FINISHED_GAME);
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

test('statistics are read although their cache cannot be written', async () => {
  await expect(warmBoxScoreCache(database)).rejects.toSatisfy(isStorageFullError);

  expect(await readScores()).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1]);
});

test('a game list is read', async () => {
  const games = await listGameSummaries(database, team);

  expect(games.map((game) => game.scoreFor)).toEqual([1, 1, 1, 1, 1, 1, 1, 1, 1, 1]);
});

test('statistics include a goal that is saved after space is freed', async () => {
  await readScores();
  await setMaxPageCount(10_000);

  await recordGameEvent(database, cachedGameKey, GOAL);

  expect(await readScores()).toEqual([2, 1, 1, 1, 1, 1, 1, 1, 1]);
});
