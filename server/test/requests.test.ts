import { randomUUID } from 'node:crypto';
import { requiresAccessToken, ROUTES } from '@hockey/core/sync/routes';
import { beforeEach, expect, test } from 'vitest';
import { registerOwner, sendRequest } from './support/httpClient';
import { setUpServer } from './support/setUpServer';

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await registerOwner(server.url);
});

test('the server answers the health check', async () => {
  expect(await (await fetch(`${server.url}/health`)).json()).toEqual({ status: 'ok' });
});

test('every route outside /auth refuses the access token of an ended session', async () => {
  await owner.sendRequest('POST /auth/logout', { refreshToken: owner.refreshToken });

  for (const name of Object.keys(ROUTES).filter(requiresAccessToken)) {
    expect((await owner.sendRequest(owner.getRoute(name))).status, name).toBe(401);
  }
});

test('every route outside /auth needs an access token', async () => {
  for (const name of Object.keys(ROUTES).filter(requiresAccessToken)) {
    expect((await sendRequest(server.url, owner.getRoute(name))).status, name).toBe(401);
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
    await Promise.all(Array.from({ length: 20 }, () => owner.sendRequest('GET /teams')));
  }

  expect(await owner.sendRequest('GET /teams')).toMatchObject({
    status: 429,
    body: { code: 'rate_limited' },
  });
  expect((await otherOwner.sendRequest('GET /teams')).status).toBe(200);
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
