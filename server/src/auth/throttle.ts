import { ApiError } from '@hockey/core/sync/ApiError';
import { sql } from 'kysely';
import type { Database } from '../database/schema';

const THROTTLES = {
  /** For one username at one address, so that attempts from elsewhere do not lock out the user. */
  passwordFromAddress: { maxAttempts: 10, windowMinutes: 15 },
  password: { maxAttempts: 100, windowMinutes: 15 },
  resetRequest: { maxAttempts: 5, windowMinutes: 60 },
  resetCode: { maxAttempts: 10, windowMinutes: 60 },
  invitation: { maxAttempts: 100, windowMinutes: 60 },
};

type ThrottleName = keyof typeof THROTTLES;

/** Counts an attempt in PostgreSQL, so that the limit holds across replicas. Throws above it. */
export async function countAttempt(
  database: Database,
  name: ThrottleName,
  subject: string,
): Promise<void> {
  const { maxAttempts, windowMinutes } = THROTTLES[name];
  const expiresAt = sql<Date>`now() + make_interval(mins => ${windowMinutes})`;
  const isExpired = sql`throttle."expiresAt" < now()`;
  const { attemptCount } = await database
    .insertInto('throttle')
    .values({ key: `${name}:${subject}`, attemptCount: 1, expiresAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        attemptCount: sql`case when ${isExpired} then 1 else throttle."attemptCount" + 1 end`,
        expiresAt: sql`case when ${isExpired} then ${expiresAt} else throttle."expiresAt" end`,
      }),
    )
    .returning('attemptCount')
    .executeTakeFirstOrThrow();
  if (attemptCount > maxAttempts) {
    throw new ApiError(
      'rate_limited',
      `More than ${maxAttempts} attempts in ${windowMinutes} minutes`,
    );
  }
}

export async function clearAttempts(
  database: Database,
  name: ThrottleName,
  subject: string,
): Promise<void> {
  await database.deleteFrom('throttle').where('key', '=', `${name}:${subject}`).execute();
}
