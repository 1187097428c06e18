import { describe, expect, test } from 'vitest';
import { getNetState, listReassignedShots } from '../src/game/goalies';
import { computeGoalsAgainstAverage, computeSavePercentage } from '../src/statistics/rates';
import { sumBoxScores } from '../src/statistics/sumBoxScores';
import { buildBoxScore, buildEvent, buildLog, getTotals } from './builders';

const starter = { playerId: 'starter' };
const backup = { playerId: 'backup' };
const save = buildEvent('save', '1:00', starter);
const goalAgainst = buildEvent('goal_against', '2:00', starter);

describe('shots faced', () => {
  test('a save belongs to the goalie stored on it', () => {
    expect(getTotals(buildBoxScore([buildEvent('save', '1:00', backup)]), 'backup').saves).toBe(1);
  });

  test('an empty-net goal is charged to no goalie', () => {
    expect(
      getTotals(
        buildBoxScore([buildEvent('goal_against', '2:00', { isEmptyNet: true })]),
        'starter',
      ).goalsAgainst,
    ).toBe(0);
  });

  test('an empty-net goal is a team shot against', () => {
    expect(
      buildBoxScore([buildEvent('goal_against', '2:00', { isEmptyNet: true })]).sides.opponent
        .shotsOnGoal,
    ).toBe(1);
  });

  test('a game without a save stays out of save%', () => {
    const season = sumBoxScores([buildBoxScore([save, goalAgainst]), buildBoxScore([goalAgainst])]);

    expect(computeSavePercentage(getTotals(season, 'starter'))).toBe(50);
  });
});

describe('the goalie in net', () => {
  test('without a chosen starter, it is the goalie who made the first save', () => {
    const log = buildLog({
      game: { startingGoalieId: null },
      events: [buildEvent('save', '1:00', backup)],
    });

    expect(getNetState(log, { period: 1, clockSeconds: 90 }).goalieId).toBe('backup');
  });

  test('a late change can reassign the shots up to the next change', () => {
    const change = buildEvent('goalie_change', '1:30', backup);
    const events = [
      save,
      change,
      goalAgainst,
      buildEvent('goalie_change', '3:00', starter),
      buildEvent('save', '4:00', starter),
    ];

    expect(listReassignedShots(buildLog({ events }))).toEqual([{ ...goalAgainst, ...backup }]);
  });

  test('a corrected starting goalie can take over the shots', () => {
    const log = buildLog({ events: [save], game: { startingGoalieId: 'backup' } });

    expect(listReassignedShots(log)).toEqual([{ ...save, ...backup }]);
  });

  test('a goal entered as an empty-net goal is not reassigned', () => {
    const log = buildLog({ events: [buildEvent('goal_against', '2:00', { isEmptyNet: true })] });

    expect(listReassignedShots(log)).toEqual([]);
  });

  test('a pulled goalie is back in net from the next save', () => {
    const events = [buildEvent('goalie_change', '5:00'), buildEvent('save', '6:00', starter)];

    expect(getTotals(buildBoxScore(events), 'starter').secondsInNet).toBe(3540);
  });
});

describe('time in net', () => {
  const getStarterSeconds = (events, options) =>
    getTotals(buildBoxScore(events, options), 'starter').secondsInNet;

  test('ends at a goalie change', () => {
    expect(getStarterSeconds([buildEvent('goalie_change', '5:00', { ...backup, period: 2 })])).toBe(
      1500,
    );
  });

  test('leaves out the time with an empty net', () => {
    expect(
      getStarterSeconds([
        buildEvent('goalie_change', '5:00'),
        buildEvent('goalie_change', '5:40', starter),
      ]),
    ).toBe(3560);
  });

  test('ends at the overtime goal', () => {
    expect(
      getStarterSeconds([buildEvent('goal', '1:10', { period: 4 })], { result: { endPeriod: 4 } }),
    ).toBe(3670);
  });

  test('includes the whole overtime before a shootout', () => {
    expect(getStarterSeconds([save], { result: { endPeriod: 4, shootoutWinner: 'us' } })).toBe(
      3900,
    );
  });

  test('ends at the clock’s time in a game that is ended early', () => {
    expect(getStarterSeconds([save], { result: { endPeriod: 2, endClockSeconds: 600 } })).toBe(
      1800,
    );
  });

  test('GAA scales goals against to the regulation length', () => {
    const boxScore = buildBoxScore(
      [goalAgainst, buildEvent('goalie_change', '0:00', { ...backup, period: 2 })],
      { game: { periodMinutes: 15 } },
    );

    expect(computeGoalsAgainstAverage(getTotals(boxScore, 'starter'))).toBe(3);
  });
});

describe('decisions', () => {
  const change = buildEvent('goalie_change', '10:00', backup);

  test('the win goes to the goalie in net at the winning goal', () => {
    expect(
      getTotals(
        buildBoxScore([buildEvent('goal', '5:00'), change, buildEvent('goal', '15:00')]),
        'starter',
      ).wins,
    ).toBe(1);
  });

  test('a loss on an empty-net goal goes to the last goalie in net', () => {
    const events = [
      change,
      buildEvent('goalie_change', '18:00'),
      buildEvent('goal_against', '19:00', { isEmptyNet: true }),
    ];

    expect(getTotals(buildBoxScore(events), 'backup').losses).toBe(1);
  });

  test('a tie goes to the last goalie in net', () => {
    expect(getTotals(buildBoxScore([change]), 'backup').ties).toBe(1);
  });

  test('one goalie and no goal against is a shutout', () => {
    expect(getTotals(buildBoxScore([save]), 'starter').shutouts).toBe(1);
  });

  test('two goalies who concede nothing get no shutout', () => {
    expect(buildBoxScore([change]).players.map((row) => row.totals.shutouts)).toEqual([
      0, 0, 0, 0, 0,
    ]);
  });

  test('a game with only a final score gives no shutout', () => {
    expect(
      getTotals(
        buildBoxScore([], { result: { finalScoreFor: 5, finalScoreAgainst: 0 } }),
        'starter',
      ).shutouts,
    ).toBe(0);
  });
});
