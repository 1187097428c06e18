import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { MAX_CLOCK_SECONDS, MAX_PERIOD } from '../game/gameTime';
import { baseRecordSchema, idSchema, timestampSchema } from './fields';

/** One device's clock for one game. */
export const gameClockSchema = baseRecordSchema.extend({
  gameId: idSchema,
  deviceId: idSchema,
  period: z.int().min(1).max(MAX_PERIOD),
  /** Time elapsed in the period before `startedAt`. */
  elapsedMs: z
    .int()
    .min(0)
    .max(MAX_CLOCK_SECONDS * 1000),
  /** Null while the clock is stopped. */
  startedAt: timestampSchema.nullable(),
  /** True during the shootout that follows `period`. */
  isShootout: z.boolean(),
});

export type GameClock = z.infer<typeof gameClockSchema>;

export function getGameClockId(gameId: string, deviceId: string): string {
  return createUuidV5(deviceId, gameId);
}
