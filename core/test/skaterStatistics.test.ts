import { describe, expect, test } from 'vitest';
import { getDefaultShotEventId } from '../src/game/linkedShots';
import { computeShotPercentage } from '../src/statistics/rates';
import { listShotMarkers } from '../src/statistics/shotMap';
import { sumBoxScores } from '../src/statistics/sumBoxScores';
import { buildBoxScore, buildEvent, buildPenalty, getTotals } from './builders';

const centre = { playerId: 'centre' };

describe('shots', () => {
  const shot = buildEvent('shot_on_goal', '1:00', { ...centre, x: 0.8, y: 0.4 });
  const linkedGoal = buildEvent('goal', '1:02', { ...centre, shotEventId: shot.id });

  test('a goal is a shot on goal', () => {
    expect(
      getTotals(buildBoxScore([shot, buildEvent('goal', '2:00', centre)]), 'centre').shotsOnGoal,
    ).toBe(2);
  });

  test('a missed shot is not a shot on goal', () => {
    expect(buildBoxScore([buildEvent('shot_missed', '1:00', centre)]).sides.us.shotsOnGoal).toBe(0);
  });

  test('a goal and its linked shot count as one shot', () => {
    expect(getTotals(buildBoxScore([shot, linkedGoal]), 'centre').shotsOnGoal).toBe(1);
  });

  test('a goal and its linked shot have one map marker', () => {
    expect(listShotMarkers([shot, linkedGoal])).toMatchObject([{ x: 0.8, y: 0.4, isGoal: true }]);
  });

  test('a goal is linked by default to its scorer’s shot 10 seconds earlier', () => {
    expect(getDefaultShotEventId([shot], buildEvent('goal', '1:10', centre))).toBe(shot.id);
  });

  test('a goal is not linked by default to a shot 11 seconds earlier', () => {
    expect(getDefaultShotEventId([shot], buildEvent('goal', '1:11', centre))).toBeNull();
  });

  test('a goal is not linked to another player’s shot', () => {
    expect(
      getDefaultShotEventId([shot], buildEvent('goal', '1:02', { playerId: 'winger' })),
    ).toBeNull();
  });

  test('shot% is null without a shot', () => {
    expect(computeShotPercentage(getTotals(buildBoxScore([shot]), 'winger'))).toBeNull();
  });

  test('a game in which only goals were entered stays out of shot%', () => {
    const goal = buildEvent('goal', '5:00', centre);

    const season = sumBoxScores([buildBoxScore([shot, goal]), buildBoxScore([goal])]);

    expect(computeShotPercentage(getTotals(season, 'centre'))).toBe(50);
  });
});

describe('entries without a player', () => {
  const benchPenalty = buildPenalty('1:00', 2, { isBenchPenalty: true });

  test('a bench penalty counts for the team', () => {
    expect(buildBoxScore([benchPenalty]).sides.us.penaltyMinutes).toBe(2);
  });

  test('a bench penalty counts for no player', () => {
    const { players } = buildBoxScore([benchPenalty]);

    expect(players.map((row) => row.totals.penaltyMinutes)).toEqual([0, 0, 0, 0, 0]);
  });

  test('a goal with no scorer yet counts in the score', () => {
    expect(buildBoxScore([buildEvent('goal', '1:00')]).scoreFor).toBe(1);
  });
});

test('games played counts only finished games', () => {
  const liveGame = buildBoxScore([], { result: null, clockTime: { period: 1, clockSeconds: 5 } });

  expect(getTotals(sumBoxScores([buildBoxScore([]), liveGame]), 'centre').gamesPlayed).toBe(1);
});
