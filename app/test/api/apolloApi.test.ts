import { delay, http } from 'msw';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { createMemoryTokenStore } from '../../dev/standIns/createStorageTokenStore';
import { createFakeServerState } from '../../dev/standIns/fakeServer/FakeServerState';
import { createApolloApi } from '../../src/api/createApolloApi';
import { createMswServer, MSW_SERVER_URL } from '../support/createMswServer';

const CREDENTIALS = { username: 'coach', password: 'correct horse' };
const mswServer = createMswServer(createFakeServerState());

beforeAll(() => mswServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => {
  mswServer.resetHandlers();
  vi.useRealTimers();
});
afterAll(() => mswServer.close());

test('concurrent requests with an expired token share one refresh', async () => {
  const tokenStore = createMemoryTokenStore();
  const fetchSpy = vi.fn(fetch);
  const { authApi, syncApi } = createApolloApi(
    { serverUrl: MSW_SERVER_URL, fetch: fetchSpy },
    tokenStore,
  );
  const { user, refreshToken } = await authApi.register(CREDENTIALS);
  await tokenStore.writeTokens({ userId: user.id, refreshToken, accessToken: 'expired' });

  await Promise.all([syncApi.listTeams({}), syncApi.listTeams({}), authApi.getAccount({})]);

  expect(fetchSpy.mock.calls.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('a sign-in times out after 10 seconds', async () => {
  mswServer.use(http.post(`${MSW_SERVER_URL}/auth/login`, () => delay('infinite')));
  const { authApi } = createApolloApi(
    { serverUrl: MSW_SERVER_URL, fetch },
    createMemoryTokenStore(),
  );
  const handleError = vi.fn();
  vi.useFakeTimers();

  const login = authApi.login(CREDENTIALS).catch(handleError);
  await vi.advanceTimersByTimeAsync(9900);
  expect(handleError).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(200);
  await login;

  expect(handleError.mock.calls).toMatchObject([[{ code: 'unreachable' }]]);
});
