import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { ApiError } from '@hockey/core/sync/ApiError';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { version } from '../../package.json';
import { createErrorReporter } from '../../src/api/createErrorReporter';

let server, endpoint, bodies;

beforeEach(async () => {
  bodies = [];
  server = createServer(async (request, response) => {
    bodies.push(await text(request));
    response.end('{"err":0}');
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  endpoint = `http://127.0.0.1:${server.address().port}/api/1/item/`;
});
afterEach(() => void server.close());

test('a sync error is reported with its code and the app version', async () => {
  await createErrorReporter('token', endpoint)(new ApiError('server_error'));

  expect(JSON.parse(bodies[0]).data).toMatchObject({
    code_version: version,
    body: { trace: { exception: { class: 'ApiError', message: 'server_error' } } },
  });
});

test('a report has the stack frames of the error', async () => {
  await createErrorReporter('token', endpoint)(new TypeError('x is undefined'));

  expect(JSON.parse(bodies[0]).data.body.trace.frames[0].filename).toContain(
    'errorReporter.test.ts',
  );
});

test.each([
  ['a message', new Error('Cannot save\n at Lindqvist')],
  ['a cause', new Error('Failed', { cause: new Error('Lindqvist') })],
  ['a thrown object', { lastName: 'Lindqvist' }],
])('a player’s name in %s is not sent', async (_description, error) => {
  await createErrorReporter('token', endpoint)(error);

  expect(bodies).toEqual([expect.not.stringContaining('Lindqvist')]);
});

test('nothing is sent without a token', async () => {
  await createErrorReporter(null, endpoint)(new Error());

  expect(bodies).toEqual([]);
});

test('a report is dropped when Rollbar is unreachable', async () => {
  server.on('connection', (socket) => socket.destroy());

  await expect(createErrorReporter('token', endpoint)(new Error())).resolves.toBeUndefined();
});
