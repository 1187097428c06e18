import { describe, expect, test } from 'vitest';
import { SHOOTOUT_PERIOD } from '../src/game/gameTime';
import { computeGoalsAgainstAverage, computeSavePercentage } from '../src/statistics/rates';
import { listTeamRates } from '../src/statistics/teamRates';
import {
  buildActions,
  buildBoxScore,
  buildEvent,
  buildOpponentPenalty,
  getTotals,
} from './builders';

describe('shootout', () => {
  const result = { endPeriod: 4, shootoutWinner: 'us' };
  const tiedEvents = [
    buildEvent('goal', '1:00', { playerId: 'centre' }),
    buildEvent('goal_against', '2:00'),
  ];

  test('the winner gains one goal', () => {
    expect(buildBoxScore(tiedEvents, { result })).toMatchObject({
      scoreFor: 2,
      scoreAgainst: 1,
      ending: 'shootout',
    });
  });

  test('attempts change no figure', () => {
    const attempts = [
      buildEvent('shootout_goal', '0:00', { period: SHOOTOUT_PERIOD, playerId: 'centre' }),
      buildEvent('shootout_save', '0:00', { period: SHOOTOUT_PERIOD, playerId: 'starter' }),
    ];

    expect(buildBoxScore([...tiedEvents, ...attempts], { result })).toEqual(
      buildBoxScore(tiedEvents, { result }),
    );
  });

  test('nobody gets a game-winning goal', () => {
    expect(getTotals(buildBoxScore(tiedEvents, { result }), 'centre').gameWinningGoals).toBe(0);
  });

  test('the extra goal is dropped when a correction breaks the tie', () => {
    expect(buildBoxScore([buildEvent('goal', '1:00')], { result }).scoreFor).toBe(1);
  });
});

test('the second goal wins a 3–1 game', () => {
  const events = [
    buildEvent('goal', '1:00', { playerId: 'centre' }),
    buildEvent('goal', '2:00', { playerId: 'winger' }),
    buildEvent('goal', '3:00', { playerId: 'defender' }),
    buildEvent('goal_against', '4:00'),
  ];

  expect(getTotals(buildBoxScore(events), 'winger').gameWinningGoals).toBe(1);
});

test('a game can hold only a final score', () => {
  expect(buildBoxScore([], { result: { finalScoreFor: 5, finalScoreAgainst: 0 } })).toMatchObject({
    scoreFor: 5,
    scoreAgainst: 0,
    status: 'finished',
  });
});

test('a custom action never changes the score', () => {
  expect(
    buildBoxScore([buildEvent('custom-action', '1:00', { playerId: 'centre' })]).scoreFor,
  ).toBe(0);
});

describe('a game whose clock was never started', () => {
  const boxScore = buildBoxScore(
    [
      buildOpponentPenalty('0:00', 5),
      buildEvent('goal', '0:00', { period: 2 }),
      buildEvent('save', '0:00', { playerId: 'starter' }),
      buildEvent('goal_against', '0:00', { playerId: 'starter' }),
    ],
    { game: { periodMinutes: 3 } },
  );

  test('has the right save%', () => {
    expect(computeSavePercentage(getTotals(boxScore, 'starter'))).toBe(50);
  });

  test('counts its goals at even strength', () => {
    expect(boxScore.sides.us).toMatchObject({ goals: 1, powerPlayGoals: 0 });
  });

  test('has no GAA', () => {
    expect(computeGoalsAgainstAverage(getTotals(boxScore, 'starter'))).toBeNull();
  });

  test('has no PP%', () => {
    const rates = listTeamRates({ games: [{ boxScore }], actions: buildActions() });

    expect(rates.find(({ id }) => id === 'powerPlay').percentage).toBeNull();
  });
});
