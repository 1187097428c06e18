import { describe, expect, test } from 'vitest';
import { findDuplicatePairs, mergeEvents } from '../src/sync/duplicateEvents';
import { buildEvent } from './builders';

/** An event that was entered as its game time passed. */
function buildEntry(deviceId, actionTypeId, elapsedTime, fields = {}) {
  const event = buildEvent(actionTypeId, elapsedTime);
  return { ...event, deviceId, createdAt: event.clockSeconds * 2000, ...fields };
}

test.each([
  [
    'a goal with different scorers',
    ['a', 'goal', '5:00', { playerId: 'centre' }],
    ['b', 'goal', '5:20', { playerId: 'winger' }],
    1,
  ],
  [
    'a goal on clocks that differ, entered at one moment',
    ['a', 'goal', '5:00', { createdAt: 0 }],
    ['b', 'goal', '7:00', { createdAt: 9000 }],
    1,
  ],
  [
    'a penalty with and without its player',
    ['a', 'penalty', '5:00', { playerId: 'centre' }],
    ['b', 'penalty', '5:02'],
    1,
  ],
  ['two quick goals from one phone', ['a', 'goal', '5:00'], ['a', 'goal', '5:08'], 0],
  ['two goals a minute apart', ['a', 'goal', '5:00'], ['b', 'goal', '6:00'], 0],
  ['a goal and a goal against', ['a', 'goal', '5:00'], ['b', 'goal_against', '5:00'], 0],
  [
    'penalties of two players',
    ['a', 'penalty', '5:00', { playerId: 'centre' }],
    ['b', 'penalty', '5:00', { playerId: 'winger' }],
    0,
  ],
  [
    'two goals without a clock, minutes apart',
    ['a', 'goal', '0:00'],
    ['b', 'goal', '0:00', { createdAt: 300_000 }],
    0,
  ],
])('%s: the expected number of pairs is found', (_description, first, second, expectedCount) => {
  expect(findDuplicatePairs([buildEntry(...first), buildEntry(...second)])).toHaveLength(
    expectedCount,
  );
});

test('an event is paired with its nearest match only', () => {
  const events = [
    buildEntry('a', 'goal', '5:00'),
    buildEntry('a', 'goal', '5:20'),
    buildEntry('b', 'goal', '5:21'),
  ];

  expect(
    findDuplicatePairs(events)
      .flat()
      .map((event) => event.clockSeconds)
      .sort(),
  ).toEqual([320, 321]);
});

describe('merging', () => {
  const selectedEvent = buildEvent('goal', '5:00', { playerId: 'centre' });

  test('keeps what the selected entry has', () => {
    const otherEvent = buildEvent('goal', '5:02', { playerId: 'winger' });

    expect(mergeEvents(selectedEvent, otherEvent)).toMatchObject({
      playerId: 'centre',
      clockSeconds: 300,
    });
  });

  test.each([
    ['location', { x: 0.9, y: 0.5 }],
    ['assist', { assist1Id: 'winger' }],
    ['on-ice players', { onIceIds: ['centre', 'winger'] }],
    ['strength override', { strengthOverride: 'power_play' }],
  ])('adds the other entry’s %s', (_, details) => {
    expect(mergeEvents(selectedEvent, buildEvent('goal', '5:02', details))).toMatchObject(details);
  });

  test('adds no assist by the selected scorer', () => {
    const otherEvent = buildEvent('goal', '5:02', { playerId: 'winger', assist1Id: 'centre' });

    expect(mergeEvents(selectedEvent, otherEvent).assist1Id).toBeNull();
  });
});
