import { expect, test } from 'vitest';
import { openMemoryConnection, openNodeDatabase } from '../../dev/standIns/openMemoryDatabase';
import { MIGRATIONS, NewerDatabaseError } from '../../src/data/database/migrateDatabase';
import { listTeams } from '../../src/data/teams';

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

/** Returns a connection to a database of `version` that holds the Ice Wolves. */
async function openStoredDatabase(version) {
  const connection = await openMemoryConnection();
  const statements = [
    ...MIGRATIONS.slice(0, version).flat(),
    `PRAGMA user_version = ${version}`,
    `INSERT INTO team (teamId, id, updatedAt, deleted, name, category, isSample, createdAt)
     VALUES ('a', 'a', 1, 0, 'Ice Wolves', '', 0, 1)`,
  ];
  for (const statement of statements) await connection.execute(statement, []);
  return connection;
}

function readSchema(connection) {
  return connection.execute('SELECT sql, user_version FROM sqlite_schema, pragma_user_version', []);
}

test.each(VERSIONS)('a database of version %i opens with its team', async (version) => {
  const database = await openNodeDatabase(await openStoredDatabase(version));

  expect(await listTeams(database)).toMatchObject([{ name: 'Ice Wolves' }]);
});

test('a database of a newer version is refused', async () => {
  const connection = await openStoredDatabase(MIGRATIONS.length + 1);

  await expect(openNodeDatabase(connection)).rejects.toThrow(NewerDatabaseError);
});

test('a failed migration leaves the database unchanged', async () => {
  const connection = await openStoredDatabase(1);
  await connection.execute('CREATE TABLE team_link (id)', []);
  const expectedSchema = await readSchema(connection);

  await expect(openNodeDatabase(connection)).rejects.toThrow('team_link already exists');

  expect(await readSchema(connection)).toEqual(expectedSchema);
});
