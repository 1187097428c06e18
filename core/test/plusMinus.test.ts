import { describe, expect, test } from 'vitest';
import { toggleAssist } from '../src/game/eventPlayers';
import { applyEventUpdate } from '../src/game/eventEdits';
import { createTranslator } from '../src/locales/translator';
import { listEntryNotes } from '../src/statistics/entryNotes';
import {
  buildBoxScore,
  buildEvent,
  buildLog,
  buildOpponentPenalty,
  buildPenalty,
  buildScope,
  getTotals,
} from './builders';

describe('plus-minus', () => {
  const onIce = { onIceIds: ['centre', 'starter'] };
  const goal = buildEvent('goal', '2:00', onIce);
  const goalAgainst = buildEvent('goal_against', '2:00', onIce);

  test.each([
    ['an even-strength goal', 1, [goal]],
    ['an even-strength goal against', -1, [goalAgainst]],
    ['a short-handed goal', 1, [buildPenalty('1:00', 2), goal]],
    ['a short-handed goal against', -1, [buildOpponentPenalty('1:00', 2), goalAgainst]],
    ['a power-play goal', 0, [buildOpponentPenalty('1:00', 2), goal]],
    ['a power-play goal against', 0, [buildPenalty('1:00', 2), goalAgainst]],
  ])('%s counts %i for a skater on the ice', (_, expected, events) => {
    expect(getTotals(buildBoxScore(events), 'centre').plusMinus).toBe(expected);
  });

  test('a goalie has no plus-minus', () => {
    expect(getTotals(buildBoxScore([goal]), 'starter').plusMinus).toBe(0);
  });

  test('a scorer gets nothing when the on-ice step was skipped', () => {
    expect(
      getTotals(buildBoxScore([buildEvent('goal', '2:00', { playerId: 'centre' })]), 'centre')
        .plusMinus,
    ).toBe(0);
  });

  test('a later assist gives nothing to a player who is not recorded as on the ice', () => {
    const assistedGoal = applyEventUpdate(goal, (event) => toggleAssist(event, 'winger'));

    expect(getTotals(buildBoxScore([assistedGoal]), 'winger')).toMatchObject({
      assists: 1,
      plusMinus: 0,
    });
  });
});

describe('on-ice players', () => {
  function buildGoal(onIceCount, fields = {}) {
    const onIceIds = Array.from({ length: onIceCount }, (_, index) => `skater-${index}`);
    return buildEvent('goal', '2:00', { onIceIds, ...fields });
  }

  test.each([0, 1, 2, 3, 4])('a goal at full strength with %i is incomplete', (onIceCount) => {
    expect(buildBoxScore([buildGoal(onIceCount)]).missingOnIceCount).toBe(1);
  });

  test('a goal with an overridden strength and 2 is incomplete', () => {
    expect(
      buildBoxScore([buildGoal(2, { strengthOverride: 'short_handed' })]).missingOnIceCount,
    ).toBe(1);
  });

  test.each([
    ['a goal at full strength with 5', [buildGoal(5)]],
    ['a goal with an extra attacker', [buildGoal(6)]],
    ['a short-handed goal with 4', [buildPenalty('1:00', 2), buildGoal(4)]],
    ['a goal in three-a-side overtime with 3', [buildGoal(3, { period: 4 })]],
    [
      'a goal with an overridden strength and 3',
      [buildGoal(3, { strengthOverride: 'short_handed' })],
    ],
    ['a penalty-shot goal with none', [buildGoal(0, { isPenaltyShot: true })]],
    ['a power-play goal with none', [buildOpponentPenalty('1:00', 2), buildGoal(0)]],
  ])('%s is complete', (_, events) => {
    expect(buildBoxScore(events).missingOnIceCount).toBe(0);
  });

  test('the note counts only the goals that enter plus-minus', () => {
    const events = [buildGoal(5), buildGoal(2), buildGoal(0, { strengthOverride: 'power_play' })];

    const [note] = listEntryNotes(
      buildScope([buildLog({ events })]),
      'skaters',
      createTranslator('en'),
    );

    expect(note.text).toBe('1 of 2 goals has no on-ice players or too few, so +/- is incomplete.');
  });
});
