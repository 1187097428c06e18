import { gameFormatSchema, gameSchema } from '@hockey/core/records/game';
import { z } from 'zod';

export const gameFormSchema = gameSchema
  .pick({ tournamentId: true, opponent: true, startsAt: true, home: true, startingGoalieId: true })
  .extend({ format: gameFormatSchema, playerIds: z.array(z.string()) });

export type GameFormValues = z.infer<typeof gameFormSchema>;
