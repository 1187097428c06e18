import { expect, test } from 'vitest';
import { createTranslator } from '../src/locales/translator';
import { describeEvent } from '../src/statistics/describeEvent';
import { buildActions, buildEvent, PLAYERS } from './builders';

function describeGoal(fields, disabledActionIds = []) {
  return describeEvent(
    { event: buildEvent('goal', '1:00', { playerId: 'centre', ...fields }), strength: 'even' },
    { players: PLAYERS, actions: buildActions({ disabledActionIds }) },
    createTranslator('en'),
  );
}

test('a goal names its assists', () => {
  expect(describeGoal({ assist1Id: 'winger', assist2Id: 'defender' }).detail).toBe(
    '17 Lindqvist, 4 Kovac',
  );
});

test('a goal without an assist is unassisted', () => {
  expect(describeGoal({}).detail).toBe('Unassisted');
});

test('a goal is not called unassisted while Assist is disabled', () => {
  expect(describeGoal({}, ['assist']).detail).toBe('');
});

test('a stored assist is left out while Assist is disabled', () => {
  expect(describeGoal({ assist1Id: 'winger' }, ['assist']).detail).toBe('');
});
