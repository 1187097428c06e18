import { z } from 'zod';
import { EVENT_ACTION_IDS, isShootoutAction } from '../game/builtInActions';
import { MAX_CLOCK_SECONDS, MAX_PERIOD, SHOOTOUT_PERIOD } from '../game/gameTime';
import { baseRecordSchema, idSchema, timestampSchema } from './fields';

export const PENALTY_MINUTES = [2, 4, 5, 10, 20] as const;
export type PenaltyMinutes = (typeof PENALTY_MINUTES)[number];

/** Strength is that of the team that scored. */
export const STRENGTHS = ['even', 'power_play', 'short_handed'] as const;
export type Strength = (typeof STRENGTHS)[number];

const coordinateSchema = z.number().min(0).max(1).nullable();

const eventDetailsSchema = z.object({
  /** For a save, a goal against or a goalie change, this is our goalie. */
  playerId: idSchema.nullable(),
  x: coordinateSchema,
  y: coordinateSchema,
  penaltyMinutes: z.literal(PENALTY_MINUTES).nullable(),
  assist1Id: idSchema.nullable(),
  assist2Id: idSchema.nullable(),
  onIceIds: z.array(idSchema).max(12),
  /** On a goal: the `shot_on_goal` event that records the same shot. */
  shotEventId: idSchema.nullable(),
  strengthOverride: z.enum(STRENGTHS).nullable(),
  isPenaltyShot: z.boolean(),
  isEmptyNet: z.boolean(),
  isBenchPenalty: z.boolean(),
  /** The user has decided that another device's similar event records a different play. */
  isConfirmedDistinct: z.boolean(),
});

export type EventDetails = z.infer<typeof eventDetailsSchema>;

export const EMPTY_EVENT_DETAILS: EventDetails = {
  playerId: null,
  x: null,
  y: null,
  penaltyMinutes: null,
  assist1Id: null,
  assist2Id: null,
  onIceIds: [],
  shotEventId: null,
  strengthOverride: null,
  isPenaltyShot: false,
  isEmptyNet: false,
  isBenchPenalty: false,
  isConfirmedDistinct: false,
};

export const gameEventSchema = baseRecordSchema
  .extend({
    gameId: idSchema,
    actionTypeId: z.union([z.enum(EVENT_ACTION_IDS), idSchema]),
    period: z.int().min(1),
    /** Time elapsed in the period. */
    clockSeconds: z.int().min(0).max(MAX_CLOCK_SECONDS),
    createdAt: timestampSchema,
    /** The device on which the event was entered. Null for a generated event. */
    deviceId: idSchema.nullable(),
    ...eventDetailsSchema.shape,
  })
  .refine(
    ({ actionTypeId, period }) =>
      isShootoutAction(actionTypeId) ? period === SHOOTOUT_PERIOD : period <= MAX_PERIOD,
    { path: ['period'], error: 'period is out of range for actionTypeId' },
  );

export type GameEvent = z.infer<typeof gameEventSchema>;

/** Computes changed fields from an event's current state, so that quick taps build on each other. */
export type EventUpdate = (event: GameEvent) => Partial<GameEvent>;
