import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { buildPlayerRecord, PASSWORD, registerOwner } from './support/httpClient';
import { spawnServerCommand, startServerProcess } from './support/spawnServerCommand';
import { createTestDatabase, runSql } from './support/testDatabase';

const TOKEN_SECRET = 'x'.repeat(32);
let database;

beforeAll(async () => {
  database = await createTestDatabase();
});
afterAll(() => database?.drop());

async function startProcess() {
  const { command, url } = await startServerProcess({
    DATABASE_URL: database.url,
    TOKEN_SECRET,
    LOG_LEVEL: 'debug',
  });
  onTestFinished(() => command.stop());
  return { command, url };
}

test('a missing setting stops the server with one line', async () => {
  const command = spawnServerCommand('main.ts', { DATABASE_URL: database.url });

  expect(await command.exitCode).toBe(1);
  expect(command.output).toBe('Cannot start the server: TOKEN_SECRET is required\n');
});

test('the server exits with 0 on SIGTERM', async () => {
  const { command, url } = await startProcess();
  // The signal handlers are installed after the URL is logged, and before the first response.
  await fetch(`${url}/health`);

  command.child.kill('SIGTERM');

  expect(await command.exitCode).toBe(0);
});

test('the log has no password, token or player name, even after a database error', async () => {
  const { command, url } = await startProcess();
  const owner = await registerOwner(url);
  await runSql(database.url, 'ALTER TABLE player ADD CHECK (number <> 17)');

  const response = await owner.pushRecords([
    buildPlayerRecord({ lastName: 'Lindqvist', number: 17 }),
  ]);
  await vi.waitUntil(() => command.output.includes('Request failed'));

  expect(response.body).toEqual({ code: 'server_error', message: 'Internal server error' });
  for (const secret of [PASSWORD, owner.accessToken, owner.refreshToken, 'Lindqvist']) {
    expect(command.output).not.toContain(secret);
  }
});
