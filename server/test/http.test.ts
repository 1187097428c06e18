import { randomUUID } from 'node:crypto';
import { requiresAccessToken, ROUTES } from '@hockey/core/sync/routes';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { buildPlayerRecord, PASSWORD, registerOwner, sendRequest } from './support/httpClient';
import { startTestServer } from './support/startTestServer';
import { connectToDatabase } from './support/testDatabase';

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer({ TRUSTED_PROXIES: '127.0.0.1' });
});
afterAll(() => server?.stop());
beforeEach(async () => {
  owner = await registerOwner(server.url);
});

function getRoute(name) {
  return `${ROUTES[name].method} ${ROUTES[name].path.replace(/:\w+/g, owner.teamId)}`;
}

function refreshSession(refreshToken) {
  return sendRequest(server.url, 'POST /auth/refresh', { body: { refreshToken } });
}

function logIn(password, { serverUrl = server.url, address = '192.0.2.1' } = {}) {
  return sendRequest(serverUrl, 'POST /auth/login', {
    body: { username: owner.username, password },
    headers: { 'x-forwarded-for': address },
  });
}

describe('requests', () => {
  const bodyRouteNames = Object.keys(ROUTES).filter((name) => ROUTES[name].method !== 'GET');

  test.each([
    ['malformed', '{"teamId":', 400],
    ['not an object', '[]', 400],
    ['arrays nested too deeply', `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, 400],
    ['null', 'null', 400],
    ['not text', '\u0000\u001f\u008b', 400],
    ['objects nested too deeply', `${'{"a":'.repeat(2000)}1${'}'.repeat(2000)}`, 400],
    ['an attempt to set a prototype', '{"__proto__":{"a":1}}', 400],
    ['too large', JSON.stringify({ text: 'x'.repeat(2_000_000) }), 413],
  ])('a body that is %s is refused on every route', async (_description, body, expectedStatus) => {
    for (const name of bodyRouteNames) {
      expect((await owner.send(getRoute(name), body)).status, name).toBe(expectedStatus);
    }
  });

  test.each([
    ['a string of NULs', '\u0000'.repeat(300)],
    ['a huge number', 1e308],
    ['an object', { toString: 1 }],
  ])('%s in every parameter is refused on every route', async (_description, value) => {
    const text = encodeURIComponent(JSON.stringify(value));
    for (const [name, { method, path, input }] of Object.entries(ROUTES)) {
      const keys = Object.keys(input.shape);
      if (keys.length === 0) continue;
      const url = `${path.replace(/:\w+/g, text)}?${keys.map((key) => `${key}=${text}`).join('&')}`;
      const body =
        method === 'GET' ? undefined : Object.fromEntries(keys.map((key) => [key, value]));

      expect((await owner.send(`${method} ${url}`, body)).status, name).toBe(400);
    }
  });

  test.each([
    ['a million levels', `${'['.repeat(990_000)}${']'.repeat(990_000)}`, 'exceeds 16 levels'],
    ['a million records', JSON.stringify(Array(990_000).fill(1)), 'at most 1000 records'],
  ])('a push with %s is refused by the limit', async (_description, records, expectedMessage) => {
    const response = await owner.send('POST /sync/records', `{"records":${records}}`);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedMessage) },
    });
  });

  test('every route outside /auth refuses the access token of an ended session', async () => {
    await owner.send('POST /auth/logout', { refreshToken: owner.refreshToken });

    for (const name of Object.keys(ROUTES).filter(requiresAccessToken)) {
      expect((await owner.send(getRoute(name))).status, name).toBe(401);
    }
  });

  test('every route outside /auth needs an access token', async () => {
    for (const name of Object.keys(ROUTES).filter(requiresAccessToken)) {
      expect((await sendRequest(server.url, getRoute(name))).status, name).toBe(401);
    }
  });

  test('another protocol version gets 426', async () => {
    const response = await sendRequest(server.url, 'GET /teams', {
      accessToken: owner.accessToken,
      headers: { 'x-protocol-version': '0' },
    });

    expect(response).toMatchObject({ status: 426, body: { code: 'upgrade_required' } });
  });

  test('a session that exceeds its rate does not affect another at the same address', async () => {
    const otherOwner = await registerOwner(server.url);
    for (let batchIndex = 0; batchIndex < 60; batchIndex += 1) {
      await Promise.all(Array.from({ length: 20 }, () => owner.send('GET /account')));
    }

    expect(await owner.send('GET /teams')).toMatchObject({
      status: 429,
      body: { code: 'rate_limited' },
    });
    expect((await otherOwner.send('GET /teams')).status).toBe(200);
  });

  test('a pulled page stays within 2 MB', async () => {
    const fields = {
      scope: 'game',
      scopeId: randomUUID(),
      language: 'ru',
      sentAt: 1,
      subject: '',
      bodyText: '',
      bodyHtml: 'я'.repeat(400_000),
    };
    for (let index = 0; index < 3; index += 1) {
      await owner.pushRecords([
        { type: 'sent_report', id: randomUUID(), updatedAt: 1, deleted: false, fields },
      ]);
    }

    const { body } = await owner.pullRecords(0);

    expect([body.records.length, body.hasMore]).toEqual([2, true]);
  });
});

describe('sessions', () => {
  test('a password is stored as an Argon2id hash', async () => {
    const [{ passwordHash }] = await server.runSql('SELECT "passwordHash" FROM account LIMIT 1');

    expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  test('an access token expires after 15 minutes', async () => {
    vi.setSystemTime(Date.now() + 16 * 60_000);
    onTestFinished(() => void vi.useRealTimers());

    expect((await owner.send('GET /teams')).status).toBe(401);
  });

  test('a repeated refresh returns the same successor', async () => {
    const first = await refreshSession(owner.refreshToken);
    const second = await refreshSession(owner.refreshToken);

    expect(second).toMatchObject({ status: 200, body: { refreshToken: first.body.refreshToken } });
  });

  test('a refresh token two generations old revokes the session', async () => {
    const first = await refreshSession(owner.refreshToken);
    const second = await refreshSession(first.body.refreshToken);

    await refreshSession(owner.refreshToken);

    expect((await refreshSession(second.body.refreshToken)).status).toBe(401);
  });

  test('a refresh token with an edited generation is refused', async () => {
    expect((await refreshSession(owner.refreshToken.replace('.0.', '.1.'))).status).toBe(401);
  });

  test('ten wrong passwords block that address on every replica, and no other address', async () => {
    const replica = await server.startReplica();
    onTestFinished(replica.stop);

    for (let attempt = 0; attempt < 10; attempt += 1) await logIn('wrong');

    expect((await logIn(PASSWORD, { serverUrl: replica.url })).status).toBe(429);
    expect((await logIn(PASSWORD, { address: '192.0.2.2' })).status).toBe(200);
  });

  test('an expired reset code is refused', async () => {
    const { username } = owner;
    await owner.send('POST /auth/reset-code', { username });
    const mail = await vi.waitUntil(
      () => server.mails.find(({ to }) => to === owner.user.email),
      10_000,
    );
    await server.runSql(`UPDATE reset_code SET "expiresAt" = now() - interval '1 second'`);

    const response = await owner.send('POST /auth/reset-password', {
      username,
      code: mail.text.match(/^\d{8}\b/m)[0],
      newPassword: 'new password',
    });

    expect(response.body.code).toBe('invalid_reset_code');
  });
});

describe('concurrency', () => {
  /** Holds the locks of `statement` until the returned connection commits. */
  async function beginTransaction(statement) {
    const connection = await connectToDatabase(server.getEnvironment().DATABASE_URL);
    onTestFinished(() => connection.end());
    await connection.query(`BEGIN; ${statement}`);
    return connection;
  }

  async function waitForBlockedQueries(expectedCount) {
    const statement = `SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await vi.waitUntil(
      async () => (await server.runSql(statement)).length === expectedCount,
      10_000,
    );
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
    const signIn = logIn(PASSWORD);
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

  test(
    'a shutdown answers the request in progress and then ends',
    { timeout: 20_000 },
    async () => {
      const replica = await server.startReplica();
      const connection = await beginTransaction('LOCK TABLE membership');
      const request = sendRequest(replica.url, 'GET /teams', owner);
      await waitForBlockedQueries(1);

      const shutdown = replica.stop();
      await connection.query('COMMIT');
      await shutdown;

      expect((await request).status).toBe(200);
    },
  );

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
});
