import { describe, expect, test } from 'vitest';
import { parseClockText } from '../src/game/clockText';
import { computeManpower } from '../src/game/manpower/computeManpower';
import { listManpowerPhases } from '../src/game/manpower/listManpowerPhases';
import { getGoalStrength } from '../src/statistics/getGoalStrength';
import {
  buildBoxScore,
  buildEvent,
  buildLog,
  buildOpponentPenalty,
  buildPenalty,
} from './builders';

function getManpower(events, elapsedTime, { period = 1, ...game } = {}) {
  const log = buildLog({ events, game });
  return computeManpower(log.game, log.events, {
    period,
    clockSeconds: parseClockText(elapsedTime),
  });
}

function formatSkaterCounts(events, elapsedTime, options) {
  const { us, opponent } = getManpower(events, elapsedTime, options).skaterCounts;
  return `${us} on ${opponent}`;
}

function countOpportunities(events) {
  return buildBoxScore(events).sides.us.powerPlayOpportunities;
}

describe('listManpowerPhases', () => {
  function listPhases(events, clockSeconds) {
    const log = buildLog({ events });
    return listManpowerPhases(log.game, log.events, { period: 1, clockSeconds });
  }

  test('two overlapping minors give a phase for each expiry', () => {
    expect(
      listPhases([buildOpponentPenalty('1:00', 2), buildOpponentPenalty('1:30', 2)], 90),
    ).toEqual([
      { skaterCounts: { us: 5, opponent: 3 }, endClockSeconds: 180 },
      { skaterCounts: { us: 5, opponent: 4 }, endClockSeconds: 210 },
    ]);
  });

  test('a penalty that carries over ends after the period', () => {
    expect(listPhases([buildOpponentPenalty('19:00', 2)], 1140)).toEqual([
      { skaterCounts: { us: 5, opponent: 4 }, endClockSeconds: 1260 },
    ]);
  });
});

describe('penalty length', () => {
  test.each([
    [2, 120],
    [4, 240],
    [5, 300],
  ])('%i minutes give a power play of %i seconds', (minutes, seconds) => {
    expect(getManpower([buildOpponentPenalty('1:00', minutes)], '1:00').secondsUntilChange).toBe(
      seconds,
    );
  });

  test.each([10, 20])('%i minutes take no skater off the ice', (minutes) => {
    expect(formatSkaterCounts([buildPenalty('1:00', minutes)], '1:30')).toBe('5 on 5');
  });

  test('a penalty carries into the next period', () => {
    expect(getManpower([buildPenalty('19:30', 2)], '0:00', { period: 2 }).secondsUntilChange).toBe(
      90,
    );
  });

  test('the format sets the length of a minor', () => {
    expect(formatSkaterCounts([buildPenalty('1:00', 2)], '2:30', { minorPenaltySeconds: 90 })).toBe(
      '5 on 5',
    );
  });

  test('the format sets the length of a major', () => {
    expect(
      formatSkaterCounts([buildPenalty('1:00', 5)], '4:00', { majorPenaltySeconds: 180 }),
    ).toBe('5 on 5');
  });
});

describe('penalties at one stoppage', () => {
  test('equal majors cancel', () => {
    expect(
      formatSkaterCounts([buildPenalty('1:00', 5), buildOpponentPenalty('1:00', 5)], '1:30'),
    ).toBe('5 on 5');
  });

  test('a minor cancels half of a double minor', () => {
    const events = [buildPenalty('1:00', 2), buildOpponentPenalty('1:00', 4)];

    expect(getManpower(events, '1:00')).toMatchObject({
      skaterCounts: { us: 5, opponent: 4 },
      secondsUntilChange: 120,
    });
  });

  test('a minor does not cancel a major', () => {
    expect(
      formatSkaterCounts([buildPenalty('1:00', 2), buildOpponentPenalty('1:00', 5)], '1:30'),
    ).toBe('4 on 4');
  });

  test('cancelled penalties still count as penalty minutes', () => {
    expect(
      buildBoxScore([buildPenalty('1:00', 5), buildOpponentPenalty('1:00', 5)]).sides.us
        .penaltyMinutes,
    ).toBe(5);
  });
});

describe('one minor for each team', () => {
  const minors = [buildPenalty('1:00', 2), buildOpponentPenalty('1:00', 2)];

  test('both run at full strength', () => {
    expect(formatSkaterCounts(minors, '1:30')).toBe('4 on 4');
  });

  test('they cancel when the format option is off', () => {
    expect(formatSkaterCounts(minors, '1:30', { shouldRunCoincidentalMinors: false })).toBe(
      '5 on 5',
    );
  });

  test('they cancel while another penalty is running', () => {
    expect(formatSkaterCounts([buildPenalty('0:30', 2), ...minors], '1:30')).toBe('4 on 5');
  });

  test('they cancel in four-a-side overtime', () => {
    const overtimeMinors = minors.map((penalty) => ({ ...penalty, period: 4 }));

    expect(formatSkaterCounts(overtimeMinors, '1:30', { period: 4, overtimeSkaterCount: 4 })).toBe(
      '4 on 4',
    );
  });

  test('a power-play goal ends a later minor instead of either', () => {
    const events = [...minors, buildOpponentPenalty('1:30', 2), buildEvent('goal', '2:00')];

    expect(formatSkaterCounts(events, '3:10')).toBe('5 on 5');
  });

  test('neither is a power-play opportunity', () => {
    expect(countOpportunities(minors)).toBe(0);
  });
});

describe('stacked penalties', () => {
  test('a third penalty starts when the first one ends', () => {
    const events = [buildPenalty('1:00', 2), buildPenalty('1:10', 2), buildPenalty('1:20', 2)];

    expect(getManpower(events, '3:10')).toMatchObject({
      skaterCounts: { us: 4, opponent: 5 },
      secondsUntilChange: 110,
    });
  });

  test('penalties of one stoppage start shortest first', () => {
    const events = [buildPenalty('1:00', 5), buildPenalty('1:00', 2), buildPenalty('1:00', 2)];

    expect(getManpower(events, '3:00').secondsUntilChange).toBe(300);
  });

  test('a penalty in three-a-side overtime gives the other team a fourth skater', () => {
    expect(
      formatSkaterCounts([buildPenalty('1:00', 2, { period: 4 })], '1:30', { period: 4 }),
    ).toBe('3 on 4');
  });
});

describe('goal strength', () => {
  const log = buildLog({ events: [buildOpponentPenalty('1:00', 2)] });

  test('our goal during an opponent penalty is a power-play goal', () => {
    expect(getGoalStrength(log, buildEvent('goal', '2:59'))).toBe('power_play');
  });

  test('a goal by the penalized team is short-handed', () => {
    expect(getGoalStrength(log, buildEvent('goal_against', '2:00'))).toBe('short_handed');
  });

  test('a goal in the second in which the penalty expires is at even strength', () => {
    expect(getGoalStrength(log, buildEvent('goal', '3:00'))).toBe('even');
  });

  test('a goal precedes a penalty of the same second', () => {
    expect(getGoalStrength(log, buildEvent('goal', '1:00'))).toBe('even');
  });

  test('an override wins over the computed strength', () => {
    expect(getGoalStrength(log, buildEvent('goal', '2:00', { strengthOverride: 'even' }))).toBe(
      'even',
    );
  });

  test('a penalty-shot goal takes the current strength', () => {
    expect(getGoalStrength(log, buildEvent('goal', '2:00', { isPenaltyShot: true }))).toBe(
      'power_play',
    );
  });

  test('a pulled goalie does not change the strength', () => {
    const emptyNetLog = buildLog({ events: [buildEvent('goalie_change', '1:00')] });

    expect(getGoalStrength(emptyNetLog, buildEvent('goal', '2:00'))).toBe('even');
  });
});

describe('a power-play goal', () => {
  test('ends the minor with the least time left', () => {
    const events = [
      buildOpponentPenalty('1:00', 2),
      buildOpponentPenalty('2:00', 2),
      buildEvent('goal', '2:30'),
    ];

    expect(getManpower(events, '2:30').secondsUntilChange).toBe(90);
  });

  test('ends only the first half of a double minor', () => {
    expect(
      getManpower([buildOpponentPenalty('1:00', 4), buildEvent('goal', '1:30')], '1:30')
        .secondsUntilChange,
    ).toBe(120);
  });

  test('does not end a major', () => {
    expect(
      formatSkaterCounts([buildOpponentPenalty('1:00', 5), buildEvent('goal', '1:30')], '2:00'),
    ).toBe('5 on 4');
  });

  test('ends nothing when it is a penalty shot', () => {
    expect(
      formatSkaterCounts(
        [buildOpponentPenalty('1:00', 2), buildEvent('goal', '1:30', { isPenaltyShot: true })],
        '2:00',
      ),
    ).toBe('5 on 4');
  });
});

describe('power-play opportunities', () => {
  test('a double minor counts twice', () => {
    expect(countOpportunities([buildOpponentPenalty('1:00', 4)])).toBe(2);
  });

  test('a penalty at the end of the game does not count', () => {
    expect(countOpportunities([buildOpponentPenalty('20:00', 2, { period: 3 })])).toBe(0);
  });

  test('a minor that never causes a deficit does not count', () => {
    expect(countOpportunities([buildPenalty('1:00', 5), buildOpponentPenalty('2:00', 2)])).toBe(0);
  });

  test('the later of two running penalties causes a deficit of one', () => {
    expect(
      countOpportunities([
        buildPenalty('1:00', 5),
        buildOpponentPenalty('3:30', 2),
        buildOpponentPenalty('5:00', 2),
      ]),
    ).toBe(1);
  });

  test('a major counts again after a power-play goal', () => {
    expect(countOpportunities([buildOpponentPenalty('1:00', 5), buildEvent('goal', '2:00')])).toBe(
      2,
    );
  });

  test('a major counts again when it resumes after even strength', () => {
    expect(countOpportunities([buildOpponentPenalty('1:00', 5), buildPenalty('2:00', 2)])).toBe(2);
  });

  test('a goal marked as a power-play goal implies an opportunity', () => {
    expect(
      countOpportunities([buildEvent('goal', '2:00', { strengthOverride: 'power_play' })]),
    ).toBe(1);
  });
});
