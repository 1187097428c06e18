import initSqlJs from 'sql.js';
import { v7 as createUuidV7 } from 'uuid';
import { expect, test } from 'vitest';
import { createSqlJsConnection } from '../../dev/standIns/createSqlJsConnection';
import { compactDatabase } from '../../src/data/database/compactDatabase';
import { openDatabase } from '../../src/data/database/database';
import { deleteLocalData } from '../../src/data/deleteLocalData';
import { seedTeam } from '../support/seed';

test('the name of a deleted team leaves the database file', async () => {
  const sqlite = new (await initSqlJs()).Database();
  const database = await openDatabase(createSqlJsConnection(sqlite), {
    getNow: Date.now,
    generateId: createUuidV7,
  });
  await seedTeam(database);
  await deleteLocalData(database);
  expect(Buffer.from(sqlite.export()).includes('Ice Wolves')).toBe(true);

  await compactDatabase(database);

  expect(Buffer.from(sqlite.export()).includes('Ice Wolves')).toBe(false);
});
