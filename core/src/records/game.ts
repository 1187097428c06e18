import { z } from 'zod';
import { baseRecordSchema, idSchema, nameSchema, timestampSchema } from './fields';

export const gameFormatSchema = z.object({
  periods: z.int().min(1).max(5),
  periodMinutes: z.int().min(1).max(60),
  overtimeMinutes: z.int().min(1).max(60),
  overtimeSkaterCount: z.int().min(3).max(5),
  minorPenaltySeconds: z.int().min(30).max(600),
  majorPenaltySeconds: z.int().min(30).max(600),
  /** Whether one minor for each team at full strength is played four against four. */
  shouldRunCoincidentalMinors: z.boolean(),
});

export type GameFormat = z.infer<typeof gameFormatSchema>;

export const DEFAULT_GAME_FORMAT: GameFormat = {
  periods: 3,
  periodMinutes: 20,
  overtimeMinutes: 5,
  overtimeSkaterCount: 3,
  minorPenaltySeconds: 120,
  majorPenaltySeconds: 300,
  shouldRunCoincidentalMinors: true,
};

export const gameSchema = baseRecordSchema.extend({
  tournamentId: idSchema,
  opponent: nameSchema,
  startsAt: timestampSchema,
  home: z.boolean(),
  startingGoalieId: idSchema.nullable(),
  ...gameFormatSchema.shape,
});

export type Game = z.infer<typeof gameSchema>;

export interface GameKey {
  teamId: string;
  gameId: string;
}

export function getGameKey(game: Game): GameKey {
  return { teamId: game.teamId, gameId: game.id };
}

/** Derived: `draft` without a clock, `live` with one, `finished` with a result. */
export type GameStatus = 'draft' | 'live' | 'finished';
