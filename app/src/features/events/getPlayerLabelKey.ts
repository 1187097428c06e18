import { isGoalieAction } from '@hockey/core/game/builtInActions';

export function getPlayerLabelKey(actionId: string): 'scorer' | 'goalie' | 'player' {
  if (actionId === 'goal') return 'scorer';
  return isGoalieAction(actionId) || actionId === 'goalie_change' ? 'goalie' : 'player';
}
