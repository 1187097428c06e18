import { once } from 'node:events';
import { ROUTES } from '@hockey/core/sync/routes';
import { beforeEach, describe, expect, test } from 'vitest';
import { openRequest, PASSWORD, registerOwner } from './support/httpClient';
import { setUpServer } from './support/setUpServer';

const ROUTE_NAMES = Object.keys(ROUTES);
const GET_ROUTE_NAMES = ROUTE_NAMES.filter((name) => ROUTES[name].method === 'GET');
const BODY_ROUTE_NAMES = ROUTE_NAMES.filter((name) => ROUTES[name].method !== 'GET');

const server = setUpServer();
let owner;

beforeEach(async () => {
  owner = await registerOwner(server.url);
});

describe('bodies', () => {
  const getBodyLimit = (name) => (name === 'pushRecords' ? 2_000_000 : 16_000);

  /** Never ends the request, so a status proves that the server did not wait for the whole body. */
  async function sendPartialBody(name, headers, partialBody) {
    const { accessToken } = owner;
    const clientRequest = openRequest(server.url, owner.getRoute(name), { accessToken, headers });
    clientRequest.write(partialBody);
    const [response] = await once(clientRequest, 'response');
    clientRequest.destroy();
    return response.statusCode;
  }

  test.each([
    ['truncated JSON', '{"teamId":', 'not valid JSON'],
    ['control characters', '\u0000\u001f\u008b', 'not valid JSON'],
    ['a __proto__ key', '{"__proto__":{"a":1}}', 'not valid JSON'],
    ['an array', '[]', 'expected object'],
    ['null', 'null', 'expected object'],
    ['5,000 nested arrays', `{"a":${'['.repeat(5000)}${']'.repeat(5000)}}`, 'exceeds 16 levels'],
    ['17 nested objects', `${'{"a":'.repeat(17)}1${'}'.repeat(17)}`, 'exceeds 16 levels'],
  ])('a body of %s gets 400 on every route', async (_description, body, expectedMessage) => {
    for (const name of BODY_ROUTE_NAMES) {
      expect(await owner.sendRequest(owner.getRoute(name), body), name).toMatchObject({
        status: 400,
        body: { message: expect.stringContaining(expectedMessage) },
      });
    }
  });

  test('a Content-Length above the limit gets 413 on every route before the body ends', async () => {
    for (const name of BODY_ROUTE_NAMES) {
      const headers = { 'content-length': getBodyLimit(name) + 1 };

      expect(await sendPartialBody(name, headers, '{'), name).toBe(413);
    }
  });

  test('a chunked body gets 413 on every route as soon as it exceeds the limit', async () => {
    for (const name of BODY_ROUTE_NAMES) {
      const body = ' '.repeat(getBodyLimit(name) + 1);

      expect(await sendPartialBody(name, { 'transfer-encoding': 'chunked' }, body), name).toBe(413);
    }
  });

  test.each(['text/plain', 'multipart/form-data', ';'])(
    'Content-Type "%s" gets 400 on every route before the body ends',
    async (contentType) => {
      const headers = { 'content-type': contentType, 'content-length': 2 };

      for (const name of BODY_ROUTE_NAMES) {
        expect(await sendPartialBody(name, headers, '{'), name).toBe(400);
      }
    },
  );

  test('any body gets 400 on every GET route before it ends', async () => {
    for (const name of GET_ROUTE_NAMES) {
      expect(await sendPartialBody(name, { 'content-length': 2 }, '{'), name).toBe(400);
    }
  });

  test.each([
    ['a million levels', `${'['.repeat(990_000)}${']'.repeat(990_000)}`, 'exceeds 16 levels'],
    ['a million records', JSON.stringify(Array(990_000).fill(1)), 'at most 1000 records'],
  ])('a push with %s is refused by the limit', async (_description, records, expectedMessage) => {
    const response = await owner.sendRequest('POST /sync/records', `{"records":${records}}`);

    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining(expectedMessage) },
    });
  });
});

describe('parameters', () => {
  /** Has the parameters of all routes. A route ignores those that it does not define. */
  function buildValidInput() {
    const { username, refreshToken, teamId, epoch, user } = owner;
    return {
      username,
      password: PASSWORD,
      newPassword: PASSWORD,
      email: user.email,
      code: '12345678',
      refreshToken,
      userId: user.id,
      teamId,
      epoch,
      records: [],
      since: 0,
    };
  }

  function sendInput({ method, path }, input) {
    const query = new URLSearchParams(
      Object.entries(input).map(([key, value]) => [
        key,
        typeof value === 'string' ? value : JSON.stringify(value),
      ]),
    );
    const url = path.replace(/:(\w+)/g, (_match, key) => encodeURIComponent(query.get(key)));
    return method === 'GET'
      ? owner.sendRequest(`GET ${url}?${query}`)
      : owner.sendRequest(`${method} ${url}`, input);
  }

  test.each([
    ['a NUL', 'a\u0000b'],
    ['an unpaired surrogate', 'a\ud83cb'],
    ['a long string', 'x'.repeat(300)],
    ['a number above every integer type', 1e308],
    ['an object', { toString: 1 }],
  ])('%s in any one parameter of any route gets a 4xx', async (_description, value) => {
    for (const [name, route] of Object.entries(ROUTES)) {
      for (const key of Object.keys(route.input.shape)) {
        const { status } = await sendInput(route, { ...buildValidInput(), [key]: value });

        // Any short text is a well-formed password or refresh token, and is refused as incorrect.
        expect(status, `${key} of ${name}`).toBeOneOf([400, 401, 403]);
      }
    }
  });
});
