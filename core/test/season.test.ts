import { expect, test } from 'vitest';
import { findActiveSeason, getDefaultSeason } from '../src/records/season';

const getTimestamp = (date) => new Date(`${date}T12:00`).getTime();
const seasons = [
  { id: 'earlier', startDate: '2025-08-01', endDate: '2026-04-30' },
  { id: 'later', startDate: '2026-08-01', endDate: '2027-04-30' },
];

test.each([
  ['2027-07-31', '2026/27'],
  ['2027-08-01', '2027/28'],
])('the default season on %s is %s', (date, expected) => {
  expect(getDefaultSeason(getTimestamp(date)).name).toBe(expected);
});

test('the active season is the one that contains today', () => {
  expect(findActiveSeason(seasons, getTimestamp('2026-04-30')).id).toBe('earlier');
});

test('between seasons the latest one is active', () => {
  expect(findActiveSeason(seasons, getTimestamp('2026-06-01')).id).toBe('later');
});
