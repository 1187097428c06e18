import { z } from 'zod';
import { baseRecordSchema, optionalNameSchema } from './fields';

export const POSITIONS = ['F', 'D', 'G'] as const;
export const positionSchema = z.enum(POSITIONS);
export type Position = z.infer<typeof positionSchema>;

const MAX_JERSEY_NUMBER = 99;
export const jerseyNumberSchema = z.int().min(0).max(MAX_JERSEY_NUMBER).nullable();

export const playerSchema = baseRecordSchema
  .extend({
    firstName: optionalNameSchema,
    lastName: optionalNameSchema,
    number: jerseyNumberSchema,
    position: positionSchema,
    active: z.boolean(),
  })
  .refine(hasName, { path: ['lastName'], error: 'firstName and lastName are both empty' });

export type Player = z.infer<typeof playerSchema>;

export interface PlayerName {
  firstName: string;
  lastName: string;
}

interface NumberedPlayer extends PlayerName {
  number: number | null;
}

export function hasName(player: PlayerName): boolean {
  return player.firstName !== '' || player.lastName !== '';
}

export function getFullName(player: PlayerName): string {
  return `${player.firstName} ${player.lastName}`.trim();
}

export function getShortName(player: PlayerName): string {
  return player.lastName || player.firstName;
}

/** Returns "17 Lindqvist", or the name alone when `number` is null. */
export function getNumberedName(player: NumberedPlayer): string {
  return `${player.number ?? ''} ${getShortName(player)}`.trim();
}

/** Orders by jersey number, then by name. Players without a number come last. */
export function comparePlayers(first: NumberedPlayer, second: NumberedPlayer): number {
  const fallbackNumber = MAX_JERSEY_NUMBER + 1;
  return (
    (first.number ?? fallbackNumber) - (second.number ?? fallbackNumber) ||
    getShortName(first).localeCompare(getShortName(second))
  );
}
