import { ApiError } from '@hockey/core/sync/ApiError';
import { requiresAccessToken, ROUTES, type RouteName } from '@hockey/core/sync/routes';
import { bindRoutes, type ServerApi, type TokenStore } from '../../../src/api/ServerApi';
import { createFakeAuthHandlers } from './createFakeAuthHandlers';
import { createFakeSyncHandlers } from './createFakeSyncHandlers';
import type { FakeServerState, FakeUser } from './FakeServerState';

/** Runs `work` on the server's state, or throws to simulate a failure of the network. */
type WithServerState = (work: (state: FakeServerState) => object) => object | Promise<object>;

/** An in-memory `AuthApi` and `SyncApi`. It has no rate limit, size limit or token expiry. */
export function createFakeApi(withServerState: WithServerState, tokenStore: TokenStore): ServerApi {
  return bindRoutes(async (name, input) => {
    const accessToken = (await tokenStore.readTokens())?.accessToken ?? '';
    return withServerState((state) => handleFakeRequest(state, name, input, accessToken));
  });
}

/** The route's output schema removes the fields that are not part of the protocol. */
export function handleFakeRequest(
  state: FakeServerState,
  name: RouteName,
  input: object,
  accessToken: string,
): object {
  function getCaller(): FakeUser {
    const caller = state.users.find(({ tokens }) => tokens.includes(accessToken));
    if (!caller) throw new ApiError('unauthorized');
    return caller;
  }

  if (requiresAccessToken(name)) getCaller();
  const { data } = ROUTES[name].input.safeParse(input);
  if (!data) throw new ApiError('invalid_request');
  const request = { state, accessToken, getCaller };
  const handlers = { ...createFakeAuthHandlers(request), ...createFakeSyncHandlers(request) };
  return ROUTES[name].output.parse(handlers[name](data as never) ?? {});
}
