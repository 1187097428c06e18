import {
  ApiError,
  ERROR_STATUSES,
  isServerErrorCode,
  type ServerErrorCode,
} from '@hockey/core/sync/ApiError';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const code = getResponseCode(error);
  const isInternal = code === 'server_error';
  if (isInternal)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  void reply
    .status(ERROR_STATUSES[code])
    .send({ code, message: isInternal ? 'Internal server error' : error.message });
}

/** Omits the message and the detail, in which PostgreSQL and SMTP servers quote users' values. */
export function serializeError(error: FastifyError): {
  type: string;
  message: string;
  stack: string;
} {
  const frames = (error.stack ?? '').replace(error.message, '').split('\n').slice(1);
  return { type: error.constructor.name, message: error.code ?? '', stack: frames.join('\n') };
}

function getResponseCode(error: FastifyError): ServerErrorCode {
  if (error instanceof ApiError && isServerErrorCode(error.code)) return error.code;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return 'request_too_large';
  if (statusCode === 429) return 'rate_limited';
  return statusCode < 500 ? 'invalid_request' : 'server_error';
}
