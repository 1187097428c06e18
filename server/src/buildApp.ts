import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@hockey/core/sync/ApiError';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { addAccountRoutes } from './auth/addAccountRoutes';
import { addPasswordResetRoutes } from './auth/addPasswordResetRoutes';
import { addSessionRoutes } from './auth/addSessionRoutes';
import { readAccessToken } from './auth/sessions';
import type { Config } from './readConfig';
import type { Database } from './database/schema';
import { addJsonParser } from './http/addJsonParser';
import { sendError, serializeError } from './http/errors';
import { createMailer } from './mail/createMailer';
import { addMemberRoutes } from './members/addMemberRoutes';
import { addSyncRoutes } from './sync/addSyncRoutes';
import { addTeamRoutes } from './teams/addTeamRoutes';

const DEFAULT_BODY_LIMIT_BYTES = 16_000;
const REQUEST_TIMEOUT_MS = 60_000;
const SESSION_REQUESTS_PER_MINUTE = 1200;
/** A whole arena can share one address, so this applies only to requests without a valid token. */
const ADDRESS_REQUESTS_PER_MINUTE = 6000;

export async function buildApp(config: Config, database: Database): Promise<FastifyInstance> {
  const app = Fastify({
    logger: { level: config.LOG_LEVEL, serializers: { err: serializeError } },
    logController: new LogController({ disableRequestLogging: config.LOG_LEVEL !== 'debug' }),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route has this method and path');
  });
  addJsonParser(app);

  await app.register(helmet);
  if (config.CORS_ORIGIN) {
    await app.register(cors, {
      origin: config.CORS_ORIGIN,
      methods: 'GET,POST,PUT,DELETE',
      maxAge: 3600,
    });
  }
  await app.register(jwt, { secret: config.TOKEN_SECRET, verify: { algorithms: ['HS256'] } });
  app.decorateRequest('caller', null);
  app.addHook('onRequest', async (request, reply) => {
    void reply.header('cache-control', 'no-store');
    request.caller = await readAccessToken(request);
  });
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: (request) => request.caller?.sessionId ?? request.ip,
    max: (request) => (request.caller ? SESSION_REQUESTS_PER_MINUTE : ADDRESS_REQUESTS_PER_MINUTE),
  });

  app.get('/health', { config: { rateLimit: false } }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
  const context = { app, config, database, sendMail: createMailer(app, config) };
  addSessionRoutes(context);
  addPasswordResetRoutes(context);
  addAccountRoutes(context);
  addTeamRoutes(context);
  addMemberRoutes(context);
  addSyncRoutes(context);
  return app;
}
