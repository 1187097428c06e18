import { expect, test } from 'vitest';
import { createTranslator } from '../src/locales/translator';
import { computeHighlights } from '../src/statistics/computeHighlights';
import { buildPlayerTable } from '../src/statistics/playerTable';
import { buildActions, buildBoxScore, buildEvent, PLAYERS } from './builders';

function listHighlights(values, { isInverse = false } = {}) {
  const cells = values.map((value) => ({ value, text: value?.toFixed(1) ?? '–' }));
  return computeHighlights(cells, { isInverse });
}

test('the maximum is best and the minimum is worst', () => {
  expect(listHighlights([2, 5, 0])).toEqual([null, 'best', 'worst']);
});

test('an inverse column swaps best and worst', () => {
  expect(listHighlights([2, 5, 0], { isInverse: true })).toEqual([null, 'worst', 'best']);
});

test('tied values are all highlighted', () => {
  expect(listHighlights([5, 5, 3, 1, 1])).toEqual(['best', 'best', null, 'worst', 'worst']);
});

test('values that display the same are tied', () => {
  expect(listHighlights([33.33, 33.31, 10])).toEqual(['best', 'best', 'worst']);
});

test('a column of zeros has no highlight', () => {
  expect(listHighlights([0, 0, null], { isInverse: true })).toEqual([null, null, null]);
});

test('equal values that are not zero are all best', () => {
  expect(listHighlights([4, 4])).toEqual(['best', 'best']);
});

test('"–" is never highlighted', () => {
  expect(listHighlights([null, 20, 10])).toEqual([null, 'best', 'worst']);
});

test('the highest count of a "more is worse" custom action is worst in the table', () => {
  const actionTypes = [{ id: 'icing', label: 'Icing', sortOrder: 20, isInverse: true }];
  const boxScore = buildBoxScore([buildEvent('icing', '1:00', { playerId: 'defender' })]);

  const table = buildPlayerTable(boxScore.players, PLAYERS, {
    group: 'skaters',
    span: 'several_games',
    actions: buildActions({ actionTypes }),
    translator: createTranslator('en'),
  });

  expect(table.rows.map((row) => row.cells.at(-1).highlight)).toEqual(['worst', 'best', 'best']);
});
