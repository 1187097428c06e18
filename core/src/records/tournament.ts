import type { z } from 'zod';
import { baseRecordSchema, idSchema, nameSchema, optionalNameSchema } from './fields';

export const tournamentSchema = baseRecordSchema.extend({
  seasonId: idSchema,
  name: nameSchema,
  type: optionalNameSchema,
});

export type Tournament = z.infer<typeof tournamentSchema>;
