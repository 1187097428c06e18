import { describe, expect, test } from 'vitest';
import {
  getClockTime,
  INITIAL_CLOCK,
  selectClock,
  setClockTime,
  toggleClock,
} from '../src/game/clockState';
import { parseClockText, parseElapsedSeconds } from '../src/game/clockText';
import { getPenaltyTime } from '../src/game/getPenaltyTime';
import { sortEvents } from '../src/game/sortEvents';
import { DEFAULT_GAME_FORMAT as format } from '../src/records/game';
import { buildEvent, buildPenalty } from './builders';

describe('a clock started at timestamp 1,000', () => {
  const clock = toggleClock(format, INITIAL_CLOCK, 1000);

  test('derives its time from the start timestamp', () => {
    expect(getClockTime(format, clock, 76_500).clockSeconds).toBe(75);
  });

  test('stops at the end of the period', () => {
    expect(getClockTime(format, clock, 9_000_000).clockSeconds).toBe(1200);
  });

  test('keeps its time once stopped', () => {
    expect(getClockTime(format, toggleClock(format, clock, 11_000), 500_000).clockSeconds).toBe(10);
  });

  test('is never negative when the device clock moves back', () => {
    expect(getClockTime(format, clock, 0).clockSeconds).toBe(0);
  });

  test('keeps running after a correction', () => {
    const correctedClock = setClockTime(format, clock, { period: 1, clockSeconds: 300 }, 5000);

    expect(getClockTime(format, correctedClock, 7000).clockSeconds).toBe(302);
  });
});

describe('selectClock', () => {
  const clocks = [
    { deviceId: 'first', updatedAt: 1 },
    { deviceId: 'second', updatedAt: 2 },
  ];

  test('a device without a clock follows the latest one', () => {
    expect(selectClock(clocks, 'third').deviceId).toBe('second');
  });

  test('a device keeps its own clock', () => {
    expect(selectClock(clocks, 'first').deviceId).toBe('first');
  });
});

describe('time fields', () => {
  test.each([
    ['12:34', 754],
    ['1234', 754],
    ['12.34', 754],
    ['12,34', 754],
    [' 734 ', 454],
    ['45.3', 45],
    ['0:45.3', 45],
    ['7', 7],
  ])('"%s" is %i seconds', (text, expected) => {
    expect(parseClockText(text)).toBe(expected);
  });

  test.each(['', '12:60', '1:2', '-1:00', 'noon', '12345'])('"%s" is not a time', (text) => {
    expect(parseClockText(text)).toBeNull();
  });

  test('a countdown time is converted to elapsed time', () => {
    expect(parseElapsedSeconds('12:34', 1200, 'down')).toBe(446);
  });

  test('a time beyond the period is refused', () => {
    expect(parseElapsedSeconds('20:01', 1200, 'up')).toBeNull();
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

test('events are ordered by period, time, creation and id', () => {
  const events = [
    buildEvent('hit', '0:10', { id: 'a', period: 2, createdAt: 1 }),
    buildEvent('hit', '2:00', { id: 'b', createdAt: 1 }),
    buildEvent('hit', '1:00', { id: 'd', createdAt: 3 }),
    buildEvent('hit', '1:00', { id: 'c', createdAt: 3 }),
    buildEvent('hit', '1:00', { id: 'e', createdAt: 2 }),
  ];

  expect(sortEvents(events).map((event) => event.id)).toEqual(['e', 'c', 'd', 'b', 'a']);
});
