import type { Side } from './side';

/** The actions that a team can configure, in their default order. The key is the constant id. */
export const BUILT_IN_ACTION_IDS = [
  'goal',
  'goal_against',
  'shot_on_goal',
  'save',
  'faceoff_won',
  'faceoff_lost',
  'penalty',
  'opponent_penalty',
  'shot_missed',
  'blocked_shot',
  'assist',
  'hit',
  'takeaway',
  'giveaway',
] as const;
export type BuiltInActionId = (typeof BUILT_IN_ACTION_IDS)[number];

export const SHOOTOUT_ACTION_IDS = [
  'shootout_goal',
  'shootout_goal_against',
  'shootout_miss',
  'shootout_save',
] as const;

/** Includes the actions that are entered from the scoreboard, which cannot be disabled. */
const STANDARD_ACTION_IDS = [
  ...BUILT_IN_ACTION_IDS,
  'goalie_change',
  ...SHOOTOUT_ACTION_IDS,
] as const;
export type StandardActionId = (typeof STANDARD_ACTION_IDS)[number];

/** An assist is stored on its goal and is never an event. */
export const EVENT_ACTION_IDS = STANDARD_ACTION_IDS.filter((actionId) => actionId !== 'assist');

export function isStandardAction(actionId: string): actionId is StandardActionId {
  return STANDARD_ACTION_IDS.some((standardId) => standardId === actionId);
}

export function isShootoutAction(actionId: string): boolean {
  return SHOOTOUT_ACTION_IDS.some((shootoutId) => shootoutId === actionId);
}

/** True when the event's player is the goalie who faced the shot. */
export function isGoalieAction(actionId: string): boolean {
  return ['save', 'goal_against', 'shootout_save', 'shootout_goal_against'].includes(actionId);
}

export function getScoringSide(actionId: string): Side | null {
  if (actionId === 'goal') return 'us';
  return actionId === 'goal_against' ? 'opponent' : null;
}

export function getPenalizedSide(actionId: string): Side | null {
  if (actionId === 'penalty') return 'us';
  return actionId === 'opponent_penalty' ? 'opponent' : null;
}

/** Returns null for an action that is not a shot and therefore has no location. */
export function getShootingSide(actionId: string): Side | null {
  if (actionId === 'shot_on_goal' || actionId === 'shot_missed') return 'us';
  return actionId === 'save' ? 'opponent' : getScoringSide(actionId);
}
