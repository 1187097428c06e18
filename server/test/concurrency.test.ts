import { randomUUID } from 'node:crypto';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { buildPlayerRecord, PASSWORD, registerOwner, sendRequest } from './support/httpClient';
import { setUpServer } from './support/setUpServer';
import { connectToDatabase } from './support/testDatabase';

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await registerOwner(server.url);
});

/** Holds the locks of `statement` until the returned connection commits. */
async function beginTransaction(statement) {
  const connection = await connectToDatabase(server.getEnvironment().DATABASE_URL);
  onTestFinished(() => connection.end());
  await connection.query(`BEGIN; ${statement}`);
  return connection;
}

async function waitForBlockedQueries(expectedCount) {
  const statement = `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await server.runSql(statement)).length === expectedCount, 10_000);
}

test('a slow push is pulled even though a fast one and a pull were started during it', async () => {
  const connection = await beginTransaction('LOCK TABLE player IN EXCLUSIVE MODE');
  const slowPush = owner.pushRecords([buildPlayerRecord()]);
  await waitForBlockedQueries(1);
  const fields = { name: '2026/27', startDate: null, endDate: null };
  const fastPush = owner.pushRecords([
    { type: 'season', id: randomUUID(), updatedAt: 1, deleted: false, fields },
  ]);
  await waitForBlockedQueries(2);
  const firstPage = (await owner.pullRecords(0)).body;

  await connection.query('COMMIT');
  await Promise.all([slowPush, fastPush]);
  const secondPage = (await owner.pullRecords(firstPage.cursor)).body;

  expect([...firstPage.records, ...secondPage.records].map(({ type }) => type)).toEqual([
    'player',
    'season',
  ]);
});

test('a member who is removed while their push waits for the lock writes nothing', async () => {
  const connection = await beginTransaction('SELECT FROM team_state FOR UPDATE');
  const push = owner.pushRecords([buildPlayerRecord()]);
  await waitForBlockedQueries(1);

  await connection.query('DELETE FROM membership WHERE "teamId" = $1', [owner.teamId]);
  await connection.query('COMMIT');

  expect((await push).body.code).toBe('not_a_member');
});

test('a sign-in with the old password during a password change gets no session', async () => {
  const connection = await beginTransaction(`UPDATE account SET "passwordHash" = 'changed'`);
  const signIn = owner.sendRequest('POST /auth/login', {
    username: owner.username,
    password: PASSWORD,
  });
  await waitForBlockedQueries(1);

  await connection.query('DELETE FROM session; COMMIT');

  expect((await signIn).body.code).toBe('invalid_credentials');
});

test('a pull has no record that was stored after its access check', async () => {
  await owner.pushRecords([buildPlayerRecord()]);
  const connection = await beginTransaction('LOCK TABLE player');
  const pull = owner.pullRecords(0);
  await waitForBlockedQueries(1);

  await connection.query('UPDATE player SET version = 2 WHERE "teamId" = $1', [owner.teamId]);
  await connection.query('COMMIT');

  expect((await pull).body).toEqual({ records: [], cursor: 1, hasMore: false });
});

test('a shutdown answers the request in progress and then ends', { timeout: 20_000 }, async () => {
  const replica = await server.startReplica();
  const connection = await beginTransaction('LOCK TABLE membership');
  const request = sendRequest(replica.url, 'GET /teams', owner);
  await waitForBlockedQueries(1);

  const shutdown = replica.stop();
  await connection.query('COMMIT');
  await shutdown;

  expect((await request).status).toBe(200);
});

test('the server keeps serving after its connections are cut during a push', async () => {
  const connection = await beginTransaction('LOCK TABLE player IN EXCLUSIVE MODE');
  const push = owner.pushRecords([buildPlayerRecord()]);
  await waitForBlockedQueries(1);

  await connection.query(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid(); COMMIT`);

  expect((await push).status).toBe(500);
  expect((await owner.pushRecords([buildPlayerRecord()])).body).toEqual({
    rejected: [],
    previousVersion: 0,
    version: 1,
  });
});
