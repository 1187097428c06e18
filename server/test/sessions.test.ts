import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { PASSWORD, registerOwner, sendRequest } from './support/httpClient';
import { setUpServer } from './support/setUpServer';
import { startTestServer } from './support/startTestServer';

const server = setUpServer(() => startTestServer({ TRUSTED_PROXIES: '127.0.0.1' }));
let owner;

beforeEach(async () => {
  owner = await registerOwner(server.url);
});

function refreshSession(refreshToken) {
  return sendRequest(server.url, 'POST /auth/refresh', { body: { refreshToken } });
}

function logIn(password, { serverUrl = server.url, address = '192.0.2.1' } = {}) {
  return sendRequest(serverUrl, 'POST /auth/login', {
    body: { username: owner.username, password },
    headers: { 'x-forwarded-for': address },
  });
}

test('a password is stored as an Argon2id hash', async () => {
  const [{ passwordHash }] = await server.runSql('SELECT "passwordHash" FROM account LIMIT 1');

  expect(passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
});

test('an access token expires after 15 minutes', async () => {
  vi.setSystemTime(Date.now() + 16 * 60_000);
  onTestFinished(() => void vi.useRealTimers());

  expect((await owner.sendRequest('GET /teams')).status).toBe(401);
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

test('ten wrong passwords block that address on every replica', async () => {
  const replica = await server.startReplica();
  onTestFinished(replica.stop);

  for (let attempt = 0; attempt < 10; attempt += 1) await logIn('wrong');

  expect((await logIn(PASSWORD, { serverUrl: replica.url })).status).toBe(429);
});

test('ten wrong passwords do not block another address', async () => {
  for (let attempt = 0; attempt < 10; attempt += 1) await logIn('wrong');

  expect((await logIn(PASSWORD, { address: '192.0.2.2' })).status).toBe(200);
});

test('an expired reset code is refused', async () => {
  const { username } = owner;
  await owner.sendRequest('POST /auth/reset-code', { username });
  const mail = await vi.waitUntil(
    () => server.mails.find(({ to }) => to === owner.user.email),
    10_000,
  );
  await server.runSql(`UPDATE reset_code SET "expiresAt" = now() - interval '1 second'`);

  const response = await owner.sendRequest('POST /auth/reset-password', {
    username,
    code: mail.text.match(/^\d{8}\b/m)[0],
    newPassword: 'new password',
  });

  expect(response.body.code).toBe('invalid_reset_code');
});
