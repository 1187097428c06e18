import type { ActionType } from '../records/actionType';
import { BUILT_IN_ACTION_IDS, isStandardAction, type BuiltInActionId } from './builtInActions';

/** Enforced when an action is added. Phones that add actions before they sync can exceed it. */
export const MAX_CUSTOM_ACTIONS = 10;

/** Live entry shows these as large buttons, and all other actions as small ones. */
const LARGE_ACTION_IDS: string[] = ['goal', 'goal_against', 'shot_on_goal', 'save'];

const DISABLED_ACTION_IDS: BuiltInActionId[] = ['hit', 'takeaway', 'giveaway'];
const LOCATED_ACTION_IDS: BuiltInActionId[] = [
  'goal',
  'goal_against',
  'shot_on_goal',
  'shot_missed',
];
const INVERSE_ACTION_IDS: BuiltInActionId[] = [
  'goal_against',
  'penalty',
  'faceoff_lost',
  'giveaway',
];

/** A built-in or custom action with the team's settings applied. */
export interface TeamAction extends Omit<ActionType, 'teamId' | 'updatedAt' | 'deleted'> {
  builtIn: boolean;
}

/** Merges a team's stored rows with the built-in defaults, in display order. */
export function resolveTeamActions(storedActions: ActionType[]): TeamAction[] {
  const defaultActions = BUILT_IN_ACTION_IDS.map((id, sortOrder) => ({
    id,
    label: '',
    sortOrder,
    enabled: !DISABLED_ACTION_IDS.includes(id),
    hasLocationStep: LOCATED_ACTION_IDS.includes(id),
    isInverse: INVERSE_ACTION_IDS.includes(id),
  }));
  const storedIds = new Set(storedActions.map((action) => action.id));
  return [...defaultActions.filter((action) => !storedIds.has(action.id)), ...storedActions]
    .map((action) => ({ ...action, builtIn: isStandardAction(action.id) }))
    .sort((first, second) => first.sortOrder - second.sortOrder || (first.id < second.id ? -1 : 1));
}

/** False for a disabled action and for a deleted custom action. */
export function isActionEnabled(actions: TeamAction[], actionId: string): boolean {
  return actions.find((action) => action.id === actionId)?.enabled ?? isStandardAction(actionId);
}

export function areActionsEnabled(actions: TeamAction[], actionIds: readonly string[]): boolean {
  return actionIds.every((actionId) => isActionEnabled(actions, actionId));
}

export function hasLocationStep(actions: TeamAction[], actionId: string): boolean {
  return actions.some((action) => action.id === actionId && action.hasLocationStep);
}

export function isLargeAction(actionId: string): boolean {
  return LARGE_ACTION_IDS.includes(actionId);
}

export function listCustomActions(actions: TeamAction[]): TeamAction[] {
  return actions.filter((action) => !action.builtIn);
}

export function canAddCustomAction(actions: TeamAction[]): boolean {
  return listCustomActions(actions).length < MAX_CUSTOM_ACTIONS;
}

/**
 * Swaps an action with its neighbour of the same button size, and returns the actions whose
 * `sortOrder` changed. It renumbers the whole list, because a sync can leave equal values.
 */
export function reorderActions(
  actions: TeamAction[],
  actionId: string,
  offset: -1 | 1,
): TeamAction[] {
  const group = actions.filter(({ id }) => isLargeAction(id) === isLargeAction(actionId));
  const action = group.find(({ id }) => id === actionId);
  const neighbor = action && group[group.indexOf(action) + offset];
  if (!action || !neighbor) return [];
  const reorderedActions = [...actions];
  reorderedActions[actions.indexOf(action)] = neighbor;
  reorderedActions[actions.indexOf(neighbor)] = action;
  return reorderedActions.flatMap((item, sortOrder) =>
    item.sortOrder === sortOrder ? [] : { ...item, sortOrder },
  );
}
