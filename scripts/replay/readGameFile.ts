import { EVENT_ACTION_IDS } from '@hockey/core/game/builtInActions';
import { SIDES } from '@hockey/core/game/side';
import { PENALTY_MINUTES } from '@hockey/core/records/gameEvent';
import { positionSchema } from '@hockey/core/records/player';
import { readFile } from 'node:fs/promises';
import { z } from 'zod';

/** Players are referred to by jersey number. */
const gameFileSchema = z.object({
  team: z.string(),
  opponent: z.string(),
  startsAt: z.coerce.date(),
  isHome: z.boolean(),
  periodCount: z.int(),
  periodMinutes: z.int(),
  overtimeMinutes: z.int(),
  overtimeSkaterCount: z.int(),
  players: z.array(
    z.object({
      number: z.int(),
      firstName: z.string(),
      lastName: z.string(),
      position: positionSchema,
    }),
  ),
  startingGoalie: z.int().nullish(),
  events: z.array(
    z.object({
      period: z.int(),
      elapsedSeconds: z.int(),
      action: z.enum([...EVENT_ACTION_IDS, 'assist']),
      player: z.int().nullish(),
      assists: z.array(z.int()).max(2).default([]),
      onIce: z.array(z.int()).default([]),
      x: z.number().nullable().default(null),
      y: z.number().nullable().default(null),
      penaltyMinutes: z.literal(PENALTY_MINUTES).nullable().default(null),
      isPenaltyShot: z.boolean().default(false),
      isEmptyNet: z.boolean().default(false),
    }),
  ),
  shootout: z
    .object({
      winner: z.enum(SIDES),
      attempts: z.array(
        z.object({ side: z.enum(SIDES), player: z.int().nullish(), isGoal: z.boolean() }),
      ),
    })
    .nullish(),
  expected: z.unknown().optional(),
});

export type GameFile = z.infer<typeof gameFileSchema>;

export async function readGameFile(filePath: string): Promise<GameFile> {
  return gameFileSchema.parse(JSON.parse(new TextDecoder().decode(await readFile(filePath))));
}
