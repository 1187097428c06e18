import type { PlayerRow } from '@hockey/core/statistics/boxScore';
import type { Database } from '../../app/src/data/database/database';
import { findScopeDetail } from '../../app/src/data/scopeDetails';

/** Reads the box score of a team's only game, in the shape of a game file's `expected`. */
export async function readOfficialValues(database: Database, teamId: string): Promise<object> {
  const finishedGame = (await findScopeDetail(database, teamId, {}))?.games[0];
  if (!finishedGame) throw new Error(`No finished game for teamId ${teamId}`);
  const { scoreFor, scoreAgainst, sides, periods, players } = finishedGame.boxScore;
  const skaters = players.filter((row) => row.position !== 'G');
  const goalies = players.filter((row) => row.position === 'G' || row.totals.gamesInNet > 0);
  return {
    scoreFor,
    scoreAgainst,
    team: {
      shotsOnGoal: sides.us.shotsOnGoal,
      shotsAgainst: sides.opponent.shotsOnGoal,
      powerPlayGoals: sides.us.powerPlayGoals,
      powerPlayOpportunities: sides.us.powerPlayOpportunities,
      powerPlayGoalsAgainst: sides.opponent.powerPlayGoals,
      timesShorthanded: sides.opponent.powerPlayOpportunities,
      penaltyMinutes: sides.us.penaltyMinutes,
    },
    periods: periods.map(({ period, goalsFor, goalsAgainst, shotsFor, shotsAgainst }) => ({
      period,
      goalsFor,
      goalsAgainst,
      shotsFor,
      shotsAgainst,
    })),
    skaters: Object.fromEntries(skaters.map((row) => [String(row.number), getSkaterValues(row)])),
    goalies: Object.fromEntries(goalies.map((row) => [String(row.number), getGoalieValues(row)])),
  };
}

function getSkaterValues({ totals, actionCounts }: PlayerRow): Record<string, number> {
  const getCount = (actionId: string): number => actionCounts[actionId] ?? 0;
  return {
    goals: totals.goals,
    assists: totals.assists,
    plusMinus: totals.plusMinus,
    penaltyMinutes: totals.penaltyMinutes,
    shotsOnGoal: totals.shotsOnGoal,
    powerPlayGoals: totals.powerPlayGoals,
    shorthandedGoals: totals.shorthandedGoals,
    hits: getCount('hit'),
    blockedShots: getCount('blocked_shot'),
    faceoffsWon: getCount('faceoff_won'),
    faceoffsTaken: getCount('faceoff_won') + getCount('faceoff_lost'),
    giveaways: getCount('giveaway'),
    takeaways: getCount('takeaway'),
  };
}

function getGoalieValues({ totals }: PlayerRow): Record<string, number> {
  return {
    saves: totals.saves,
    goalsAgainst: totals.goalsAgainst,
    timeOnIceSeconds: totals.secondsInNet,
  };
}
