import type { ActionType } from '../records/actionType';
import { BUILT_IN_ACTION_IDS, isStandardAction, type BuiltInActionId } from './builtInActions';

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

export function hasLocationStep(actions: TeamAction[], actionId: string): boolean {
  return actions.some((action) => action.id === actionId && action.hasLocationStep);
}
