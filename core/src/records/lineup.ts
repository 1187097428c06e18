import { v5 as createUuidV5 } from 'uuid';
import { z } from 'zod';
import { baseRecordSchema, idSchema, sortOrderSchema } from './fields';
import { jerseyNumberSchema, positionSchema } from './player';

/** One dressed player, with the number and position of that game. */
export const lineupEntrySchema = baseRecordSchema.extend({
  gameId: idSchema,
  playerId: idSchema,
  number: jerseyNumberSchema,
  position: positionSchema,
  /** Index in the player picker. A late player is appended, so that no other index changes. */
  sortOrder: sortOrderSchema,
});

export type LineupEntry = z.infer<typeof lineupEntrySchema>;

/** Deterministic, so that two phones that dress the same player write the same record. */
export function getLineupEntryId(gameId: string, playerId: string): string {
  return createUuidV5(playerId, gameId);
}
