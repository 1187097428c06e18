import {
  AUTH_ROUTES,
  SYNC_ROUTES,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@hockey/core/sync/routes';

/** One method for each route. A method rejects with an `ApiError`. */
type RouteMethods<Names extends RouteName> = {
  [Name in Names]: (input: RouteInput<Name>) => Promise<RouteOutput<Name>>;
};

export type AuthApi = RouteMethods<keyof typeof AUTH_ROUTES>;
export type SyncApi = RouteMethods<keyof typeof SYNC_ROUTES>;

export interface ServerApi {
  authApi: AuthApi;
  syncApi: SyncApi;
}

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  readTokens: () => Promise<Tokens | null>;
  /** Null removes the stored tokens. */
  writeTokens: (tokens: Tokens | null) => Promise<void>;
}

/** Returns a client that authorizes its requests with the tokens in `tokenStore`. */
export type CreateServerApi = (tokenStore: TokenStore) => ServerApi;

export function bindRoutes(
  sendRequest: (name: RouteName, input: object) => Promise<unknown>,
): ServerApi {
  const createMethods = (routes: object): object =>
    Object.fromEntries(
      (Object.keys(routes) as RouteName[]).map((name) => [
        name,
        (input: object) => sendRequest(name, input),
      ]),
    );
  return {
    authApi: createMethods(AUTH_ROUTES) as AuthApi,
    syncApi: createMethods(SYNC_ROUTES) as SyncApi,
  };
}
