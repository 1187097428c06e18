import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Session, User } from '@hockey/core/sync/accounts';
import { ApiError } from '@hockey/core/sync/ApiError';
import type { FastifyRequest } from 'fastify';
import { v4 as createUuidV4 } from 'uuid';
import type { Database } from '../database/schema';
import type { ServerContext } from '../ServerContext';
import { getUser } from './users';

const ACCESS_TOKEN_LIFETIME = '15m';
/** Counted from the last refresh, and longer than an off-season. */
const SESSION_LIFETIME_MS = 365 * 24 * 3600 * 1000;

interface Caller {
  userId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Null without a valid access token. */
    caller: Caller | null;
  }
}

export async function readAccessToken(request: FastifyRequest): Promise<Caller | null> {
  try {
    const { sub, sid } = await request.jwtVerify<{ sub: string; sid: string }>();
    return { userId: sub, sessionId: sid };
  } catch {
    return null;
  }
}

export function getCaller(request: FastifyRequest): Caller {
  if (!request.caller)
    throw new ApiError('unauthorized', 'The access token is missing, invalid or expired');
  return request.caller;
}

/** Makes a sign-out or a password change take effect before the access token expires. */
export async function assertActiveSession(
  database: Database,
  { sessionId }: Caller,
): Promise<void> {
  const session = await database
    .selectFrom('session')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirst();
  if (!session) throw new ApiError('unauthorized', 'The session has ended');
}

export async function createSession(context: ServerContext, user: User): Promise<Session> {
  const id = createUuidV4();
  await context.database
    .insertInto('session')
    .values({ id, userId: user.id, generation: 0, expiresAt: getSessionExpiry() })
    .execute();
  return issueTokens(context, user, id, 0);
}

/**
 * Returns the successor of `refreshToken`. The previous generation gets the same successor again,
 * so a lost response can be retried. A generation above the stored one follows a database restore.
 * An older one is a replay and ends the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Session> {
  const { sessionId, generation } = parseRefreshToken(context, refreshToken);
  const session = await context.database
    .updateTable('session')
    .set({ generation: generation + 1, expiresAt: getSessionExpiry() })
    .where('id', '=', sessionId)
    .where('generation', '<=', generation + 1)
    .where('expiresAt', '>', new Date())
    .returning('userId')
    .executeTakeFirst();
  if (!session) {
    await deleteSession(context, refreshToken);
    throw new ApiError('unauthorized', 'The session has ended');
  }
  return issueTokens(
    context,
    await getUser(context.database, session.userId),
    sessionId,
    generation + 1,
  );
}

export async function deleteSession(context: ServerContext, refreshToken: string): Promise<void> {
  const { sessionId } = parseRefreshToken(context, refreshToken);
  await context.database.deleteFrom('session').where('id', '=', sessionId).execute();
}

export function signText({ config }: ServerContext, text: string): string {
  return createHmac('sha256', config.TOKEN_SECRET).update(text).digest('base64url');
}

function issueTokens(
  context: ServerContext,
  user: User,
  sessionId: string,
  generation: number,
): Session {
  return {
    accessToken: context.app.jwt.sign(
      { sub: user.id, sid: sessionId },
      { expiresIn: ACCESS_TOKEN_LIFETIME },
    ),
    refreshToken: createRefreshToken(context, sessionId, generation),
    user,
  };
}

function createRefreshToken(context: ServerContext, sessionId: string, generation: number): string {
  return `${sessionId}.${generation}.${signText(context, `refresh:${sessionId}:${generation}`)}`;
}

function parseRefreshToken(
  context: ServerContext,
  refreshToken: string,
): { sessionId: string; generation: number } {
  const [sessionId = '', generationText] = refreshToken.split('.');
  const generation = Number(generationText);
  const expected = Buffer.from(createRefreshToken(context, sessionId, generation));
  const actual = Buffer.from(refreshToken);
  if (actual.length !== expected.length || !timingSafeEqual(actual, expected)) {
    throw new ApiError('unauthorized', 'refreshToken is invalid');
  }
  return { sessionId, generation };
}

function getSessionExpiry(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}
