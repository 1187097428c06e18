import { randomUUID } from 'node:crypto';
import { requiresAccessToken, ROUTES } from '@hockey/core/sync/routes';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { registerOwner, sendRequest } from './support/httpClient';
import { startTestServer } from './support/startTestServer';

let server;
let owner;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server?.stop());
beforeEach(async () => {
  owner = await registerOwner(server.url);
});

function getRoute(name) {
  return `${ROUTES[name].method} ${ROUTES[name].path.replace(/:\w+/g, owner.teamId)}`;
}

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
    const body = method === 'GET' ? undefined : Object.fromEntries(keys.map((key) => [key, value]));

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
