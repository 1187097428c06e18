import { z } from 'zod';
import { MAX_CLOCK_SECONDS, MAX_PERIOD } from '../game/gameTime';
import { SIDES } from '../game/side';
import { baseRecordSchema } from './fields';

export const finalScoreSchema = z.int().min(0).max(99);

/** Marks a game as finished. Its `id` is the game's id. */
export const gameResultSchema = baseRecordSchema.extend({
  endPeriod: z.int().min(1).max(MAX_PERIOD),
  /** Null when `endPeriod` was played to its end. */
  endClockSeconds: z.int().min(0).max(MAX_CLOCK_SECONDS).nullable(),
  /** Applies only while the recorded goals are tied. */
  shootoutWinner: z.enum(SIDES).nullable(),
  /** Set only for a game that holds a final score in place of events. */
  finalScoreFor: finalScoreSchema.nullable(),
  finalScoreAgainst: finalScoreSchema.nullable(),
});

export type GameResult = z.infer<typeof gameResultSchema>;
