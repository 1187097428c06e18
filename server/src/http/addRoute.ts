import { ApiError } from '@hockey/core/sync/ApiError';
import {
  isPathParameter,
  PROTOCOL_VERSION,
  PROTOCOL_VERSION_HEADER,
  requiresAccessToken,
  ROUTES,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@hockey/core/sync/routes';
import type { FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { assertActiveSession, getCaller } from '../auth/sessions';
import type { ServerContext } from '../ServerContext';

interface RouteOptions {
  bodyLimit?: number;
  isSessionCheckedByHandler?: boolean;
}

/** Serves a route of the protocol. The version and the session are checked before the body is read. */
export function addRoute<Name extends RouteName>(
  { app, database }: ServerContext,
  name: Name,
  handleRequest: (input: RouteInput<Name>, request: FastifyRequest) => Promise<RouteOutput<Name>>,
  { bodyLimit, isSessionCheckedByHandler }: RouteOptions = {},
): void {
  app.route({
    bodyLimit,
    method: ROUTES[name].method,
    url: ROUTES[name].path,
    schema: getRequestSchema(name),
    async preParsing(request) {
      if (request.headers[PROTOCOL_VERSION_HEADER] !== PROTOCOL_VERSION) {
        throw new ApiError(
          'upgrade_required',
          `${PROTOCOL_VERSION_HEADER} must be ${PROTOCOL_VERSION}`,
        );
      }
      if (requiresAccessToken(name) && !isSessionCheckedByHandler) {
        await assertActiveSession(database, getCaller(request));
      }
    },
    async preValidation(request) {
      if (request.body === undefined) request.body = {};
    },
    handler(request) {
      const input = Object.assign(
        {},
        request.method === 'GET' ? request.query : request.body,
        request.params,
      );
      return handleRequest(input as RouteInput<Name>, request);
    },
    exposeHeadRoute: false,
  });
}

function getRequestSchema(name: RouteName): FastifySchema {
  const { method, input } = ROUTES[name];
  const fields = Object.entries(input.shape);
  const params = z.object(Object.fromEntries(fields.filter(([key]) => isPathParameter(name, key))));
  const rest = z.object(Object.fromEntries(fields.filter(([key]) => !isPathParameter(name, key))));
  return method === 'GET' ? { params, querystring: rest } : { params, body: rest };
}
