import { z } from 'zod';
import { BUILT_IN_ACTION_IDS } from '../game/builtInActions';
import { baseRecordSchema, idSchema, optionalNameSchema, sortOrderSchema } from './fields';

/** A custom action, or a team's change to a built-in action. */
export const actionTypeSchema = baseRecordSchema.extend({
  id: z.union([z.enum(BUILT_IN_ACTION_IDS), idSchema]),
  /** Empty for a built-in action, whose name is translated. */
  label: optionalNameSchema,
  enabled: z.boolean(),
  sortOrder: sortOrderSchema,
  hasLocationStep: z.boolean(),
  /** True when a higher count is worse. */
  isInverse: z.boolean(),
});

export type ActionType = z.infer<typeof actionTypeSchema>;
