import { ApolloLink } from '@apollo/client';
import { ApiError, isServerErrorCode } from '@hockey/core/sync/ApiError';
import {
  AUTH_ROUTES,
  isPathParameter,
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
  ROUTES,
  type RouteName,
} from '@hockey/core/sync/routes';
import { defer } from 'rxjs';
import { z } from 'zod';

const AUTH_TIMEOUT_MS = 10_000;
const SYNC_TIMEOUT_MS = 60_000;

const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface HttpOptions {
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/** The terminating link. It sends an operation to the REST route of the same name. */
export function createRouteLink({ serverUrl, fetch }: HttpOptions): ApolloLink {
  async function sendOperation(operation: ApolloLink.Operation): Promise<ApolloLink.Result> {
    const name = operation.operationName as RouteName;
    const { path, body } = encodeInput(name, operation.variables.input);
    const controller = new AbortController();
    const timeout = setTimeout(
      () => controller.abort(),
      name in AUTH_ROUTES ? AUTH_TIMEOUT_MS : SYNC_TIMEOUT_MS,
    );
    try {
      const response = await fetch(serverUrl + path, {
        method: ROUTES[name].method,
        headers: {
          ...operation.getContext().headers,
          'content-type': 'application/json',
          [PROTOCOL_VERSION_HEADER]: PROTOCOL_VERSION,
        },
        body,
        signal: controller.signal,
      });
      return { data: { result: parseResponse(name, response.status, await response.text()) } };
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new ApiError('unreachable', `${name} got no response`);
    } finally {
      clearTimeout(timeout);
    }
  }

  return new ApolloLink((operation) => defer(() => sendOperation(operation)));
}

export function encodeInput(
  name: RouteName,
  input: Record<string, unknown>,
): { path: string; body?: string } {
  const route = ROUTES[name];
  const encodeValue = (key: string): string => encodeURIComponent(String(input[key]));
  const path = route.path.replace(/:(\w+)/g, (_match, key: string) => encodeValue(key));
  const fields = Object.entries(input).filter(
    ([key, value]) => value !== undefined && !isPathParameter(name, key),
  );
  if (route.method === 'POST' || route.method === 'PUT') {
    return { path, body: JSON.stringify(Object.fromEntries(fields)) };
  }
  const query = fields.map(([key]) => `${key}=${encodeValue(key)}`).join('&');
  return { path: query ? `${path}?${query}` : path };
}

/** Trusts a status only with the server's own body, since a Wi-Fi login page can send any status. */
function parseResponse(name: RouteName, status: number, text: string): object {
  const body = parseJson(text);
  if (status === 200) {
    const output = ROUTES[name].output.safeParse(body);
    if (output.success) return output.data;
  }
  const error = errorBodySchema.safeParse(body).data;
  if (error && isServerErrorCode(error.code)) throw new ApiError(error.code, error.message);
  // A reverse proxy can have a lower body limit than the server.
  const code = status === 413 ? 'request_too_large' : 'invalid_response';
  throw new ApiError(code, `${name} got status ${status} with an unexpected body`);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
