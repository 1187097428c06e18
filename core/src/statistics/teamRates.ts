import type { BuiltInActionId } from '../game/builtInActions';
import { areActionsEnabled } from '../game/teamActions';
import type { BoxScore } from './boxScore';
import { computePercentage } from './rates';
import type { ScopeGames } from './scope';
import { sumSides } from './sumBoxScores';

export interface TeamRate {
  id: 'shotShare' | 'powerPlay' | 'penaltyKill' | 'faceoffs';
  actionIds: BuiltInActionId[];
  count: number;
  total: number;
  percentage: number | null;
}

/** The shots of the two teams are comparable only when both were entered. */
export function hasShotsOfBothSides(boxScore: BoxScore): boolean {
  return boxScore.hasShots && boxScore.hasSaves;
}

/** Returns the team's rates whose actions are enabled. */
export function listTeamRates({ games, actions }: ScopeGames): TeamRate[] {
  const boxScores = games.map((game) => game.boxScore);
  const { us, opponent } = sumSides(boxScores);
  const shotSides = sumSides(boxScores.filter(hasShotsOfBothSides));
  const rates: Omit<TeamRate, 'percentage'>[] = [
    {
      id: 'shotShare',
      actionIds: ['shot_on_goal', 'save'],
      count: shotSides.us.shotsOnGoal,
      total: shotSides.us.shotsOnGoal + shotSides.opponent.shotsOnGoal,
    },
    {
      id: 'faceoffs',
      actionIds: ['faceoff_won', 'faceoff_lost'],
      count: us.faceoffsWon,
      total: us.faceoffsWon + opponent.faceoffsWon,
    },
    {
      id: 'powerPlay',
      actionIds: ['goal', 'opponent_penalty'],
      count: us.timedPowerPlayGoals,
      total: us.powerPlayOpportunities,
    },
    {
      id: 'penaltyKill',
      actionIds: ['goal_against', 'penalty'],
      count: opponent.powerPlayOpportunities - opponent.timedPowerPlayGoals,
      total: opponent.powerPlayOpportunities,
    },
  ];
  return rates
    .filter((rate) => areActionsEnabled(actions, rate.actionIds))
    .map((rate) => ({ ...rate, percentage: computePercentage(rate.count, rate.total) }));
}
