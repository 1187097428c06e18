import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './startTestServer';

/** Runs one server for the enclosing suite. The returned object is empty until its first test. */
export function setUpServer(startServer = startTestServer) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  afterAll(() => server.stop?.());
  return server;
}
