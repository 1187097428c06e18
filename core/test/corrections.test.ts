import { describe, expect, test } from 'vitest';
import { INITIAL_CLOCK } from '../src/game/clockState';
import { keepCountdownTimes } from '../src/game/findFormatConflict';
import { getPenaltyTime } from '../src/game/getPenaltyTime';
import { applyEventUpdate } from '../src/game/normalizeEvent';
import { buildBoxScore, buildEvent, buildLog, buildPenalty } from './builders';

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

describe('a penalty entered after one at 5:00', () => {
  const events = [buildPenalty('5:00', 2, { createdAt: 1000 })];

  test.each([
    ['shares its time when the clock kept running', 0, 305, 300],
    ['keeps its own time when the clock was restarted', 2000, 305, 305],
    ['keeps its own time half a minute later', 0, 330, 330],
  ])('%s', (_, startedAt, clockSeconds, expected) => {
    const time = getPenaltyTime(
      events,
      { ...INITIAL_CLOCK, startedAt },
      { period: 1, clockSeconds },
    );

    expect(time.clockSeconds).toBe(expected);
  });
});
