import type { BuiltInActionId } from '../game/builtInActions';
import type { BoxScore } from './boxScore';
import {
  computePenaltyKillPercentage,
  computePercentage,
  computePowerPlayPercentage,
} from './rates';
import { areActionsEnabled, type ScopeGames } from './scope';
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
  const sides = sumSides(boxScores);
  const { us, opponent } = sides;
  const shotSides = sumSides(boxScores.filter(hasShotsOfBothSides));
  const shotCount = shotSides.us.shotsOnGoal + shotSides.opponent.shotsOnGoal;
  const faceoffCount = us.faceoffsWon + opponent.faceoffsWon;
  const rates: TeamRate[] = [
    {
      id: 'shotShare',
      actionIds: ['shot_on_goal', 'save'],
      count: shotSides.us.shotsOnGoal,
      total: shotCount,
      percentage: computePercentage(shotSides.us.shotsOnGoal, shotCount),
    },
    {
      id: 'faceoffs',
      actionIds: ['faceoff_won', 'faceoff_lost'],
      count: us.faceoffsWon,
      total: faceoffCount,
      percentage: computePercentage(us.faceoffsWon, faceoffCount),
    },
    {
      id: 'powerPlay',
      actionIds: ['goal', 'opponent_penalty'],
      count: us.timedPowerPlayGoals,
      total: us.powerPlayOpportunities,
      percentage: computePowerPlayPercentage(sides),
    },
    {
      id: 'penaltyKill',
      actionIds: ['goal_against', 'penalty'],
      count: opponent.powerPlayOpportunities - opponent.timedPowerPlayGoals,
      total: opponent.powerPlayOpportunities,
      percentage: computePenaltyKillPercentage(sides),
    },
  ];
  return rates.filter((rate) => areActionsEnabled(actions, rate.actionIds));
}
