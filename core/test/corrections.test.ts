import { describe, expect, test } from 'vitest';
import { findFormatConflict } from '../src/game/findFormatConflict';
import { keepCountdownTimes } from '../src/game/keepCountdownTimes';
import { applyEventUpdate } from '../src/game/eventEdits';
import { buildBoxScore, buildEvent, buildLog } from './builders';

describe('a corrected scorer', () => {
  test.each([
    ['replaces the previous scorer on the ice', ['centre', 'defender'], ['winger', 'defender']],
    ['changes nothing when both were on the ice', ['centre', 'winger'], ['centre', 'winger']],
    ['leaves a skipped on-ice step empty', [], []],
  ])('%s', (_, onIceIds, expected) => {
    const goal = buildEvent('goal', '1:00', { playerId: 'centre', onIceIds });

    expect(applyEventUpdate(goal, () => ({ playerId: 'winger' })).onIceIds).toEqual(expected);
  });
});

test('moving the overtime goal into regulation makes it a regulation win', () => {
  const boxScore = buildBoxScore([buildEvent('goal', '19:00', { period: 3 })], {
    result: { endPeriod: 4, endClockSeconds: 70 },
  });

  expect(boxScore.ending).toBe('regulation');
});

describe('changing the format of a recorded game', () => {
  const log = buildLog({ events: [buildEvent('goal', '16:00', { period: 3 })] });

  test.each([
    [{ periodMinutes: 15 }, 'periodMinutes'],
    [{ periods: 2 }, 'periods'],
    [{ periodMinutes: 16 }, null],
  ])('%o gives the conflict %s', (changes, expected) => {
    expect(findFormatConflict(log, { ...log.game, ...changes })).toBe(expected);
  });
});

describe('shortening the periods from 20 to 15 minutes', () => {
  function shortenPeriods(elapsedTime) {
    const log = buildLog({ events: [buildEvent('goal', elapsedTime)] });
    return keepCountdownTimes(log, { ...log.game, periodMinutes: 15 });
  }

  test('can keep 2:00 left on the scoreboard', () => {
    expect(shortenPeriods('18:00')).toMatchObject([{ clockSeconds: 780 }]);
  });

  test('cannot keep 16:00 left on the scoreboard', () => {
    expect(shortenPeriods('4:00')).toBeNull();
  });
});
